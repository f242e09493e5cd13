import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { useOperatorOrders } from '@/hooks/operator-orders';
import { useRefundQueue } from '@/hooks/refunds';
import { useApplicants } from '@/hooks/verification';
import { operatorMessages } from '@/i18n/messages/operator';
import { useMessages } from '@/i18n/use-messages';
import { refresh } from '@/services/query-client';

/** Counts a queue's first page, which its own screen then opens with. */
function Waiting({ queue }: { queue: { items: unknown[]; hasNextPage: boolean } }): ReactNode {
  if (queue.items.length === 0) return null;
  return (
    <Badge solid tint="warning" label={`${queue.items.length}${queue.hasNextPage ? '+' : ''}`} />
  );
}

export function OperatorHub(): ReactNode {
  const t = useMessages(operatorMessages);
  const applicants = useApplicants('pending');
  const refunds = useRefundQueue('requested');
  const stuck = useOperatorOrders('');
  return (
    <Screen
      title={t('title')}
      onRefresh={() => refresh('seller', 'operator', 'refunds', 'orders', 'support')}
    >
      <ListGroup title={t('queues')}>
        <ListRow
          icon="shield-checkmark"
          title={t('sellers')}
          subtitle={t('sellersHint')}
          end={<Waiting queue={applicants} />}
          onPress={() => router.push('/operator/sellers')}
        />
        <ListRow
          icon="arrow-undo"
          tint="warning"
          title={t('refunds')}
          subtitle={t('refundsHint')}
          end={<Waiting queue={refunds} />}
          onPress={() => router.push('/operator/refunds')}
        />
        <ListRow
          icon="chatbubbles"
          tint="info"
          title={t('support')}
          subtitle={t('supportHint')}
          onPress={() => router.push('/operator/support')}
        />
        <ListRow
          icon="alert-circle"
          tint="danger"
          title={t('orders')}
          subtitle={t('ordersHint')}
          end={<Waiting queue={stuck} />}
          onPress={() => router.push('/operator/orders')}
        />
      </ListGroup>
      <ListGroup title={t('records')}>
        <ListRow
          icon="sparkles"
          tint="gold"
          title={t('points')}
          onPress={() => router.push('/operator/points')}
        />
        <ListRow
          icon="stats-chart"
          tint="accent"
          title={t('statement')}
          onPress={() => router.push('/operator/statement')}
        />
        <ListRow
          icon="list"
          tint="neutral"
          title={t('decisions')}
          onPress={() => router.push('/operator/decisions')}
        />
      </ListGroup>
    </Screen>
  );
}
