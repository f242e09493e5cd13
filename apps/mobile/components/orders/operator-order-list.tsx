import { orderRules } from '@city-market/core/orders';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { useOperatorOrders } from '@/hooks/operator-orders';
import { operatorOrderMessages } from '@/i18n/messages/operator-orders';
import { useMessages } from '@/i18n/use-messages';
import { IconLine } from './icon-line';
import { OrderActions } from './order-actions';
import { OrderCard } from './order-card';

/** The order with this reference or, given none, the stuck ones. */
export function OperatorOrderList({ reference }: { reference: string }): ReactElement {
  const t = useMessages(operatorOrderMessages);
  const empty = reference ? (
    <EmptyState icon="search-outline" title={t('noMatch')} hint={t('noMatchHint')} />
  ) : (
    <EmptyState
      icon="checkmark-done-outline"
      title={t('noneStuck')}
      hint={t('noneStuckHint', { days: orderRules.stuckDays })}
    />
  );
  return (
    <PagedList
      query={useOperatorOrders(reference)}
      empty={empty}
      renderItem={(order) => (
        <OrderCard order={order}>
          {order.shopperName !== '' && (
            <IconLine icon="person-outline" text={t('shopper', { name: order.shopperName })} />
          )}
          <OrderActions key={order.id} order={order} role="operator" size="sm" />
        </OrderCard>
      )}
    />
  );
}
