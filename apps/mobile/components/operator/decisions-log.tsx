import type { Decision } from '@city-market/core/api/audit';
import type { DecisionAction } from '@city-market/core/decisions';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { IconDisc } from '@/components/ui/icon-disc';
import { PagedList } from '@/components/ui/paged-list';
import { Price } from '@/components/ui/price';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { Tint } from '@/components/ui/tones';
import { useDecisions } from '@/hooks/verification';
import { operatorMessages } from '@/i18n/messages/operator';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

const looks: Record<DecisionAction, { name: IconName; tint: Tint }> = {
  seller_verified: { name: 'shield-checkmark', tint: 'brand' },
  seller_rejected: { name: 'close-circle', tint: 'danger' },
  seller_suspended: { name: 'ban', tint: 'danger' },
  seller_made_gold: { name: 'ribbon', tint: 'gold' },
  seller_made_standard: { name: 'ribbon-outline', tint: 'neutral' },
  refund_approved: { name: 'arrow-undo', tint: 'brand' },
  refund_rejected: { name: 'arrow-undo', tint: 'danger' },
  refund_repaid: { name: 'swap-horizontal', tint: 'info' },
  refund_moved_to_wallet: { name: 'wallet', tint: 'info' },
  order_cancelled: { name: 'close-circle', tint: 'warning' },
};

function DecisionCard({ decision }: { decision: Decision }): ReactNode {
  const t = useMessages(operatorMessages);
  const format = useFormat();
  const { action, amountMinor, currency, note } = decision;
  return (
    <Card className="flex-row gap-3">
      <IconDisc {...looks[action]} />
      <View className="flex-1 gap-0.5">
        <Text bold>{t(action)}</Text>
        <Text variant="label">{decision.subjectLabel}</Text>
        {amountMinor !== null && currency !== null && (
          <Price minor={amountMinor} currency={currency} size="sm" tone="ink" />
        )}
        {note ? (
          <Text variant="label" tone="muted">
            {note}
          </Text>
        ) : null}
        <Text variant="caption" tone="muted">
          {t('madeBy', { name: decision.operatorName, time: format.dateTime(decision.at) })}
        </Text>
      </View>
    </Card>
  );
}

export function DecisionsLog(): ReactNode {
  const t = useMessages(operatorMessages);
  return (
    <Screen title={t('decisions')} scroll={false}>
      <PagedList
        query={useDecisions()}
        renderItem={(decision) => <DecisionCard decision={decision} />}
        empty={
          <EmptyState icon="list-outline" title={t('noDecisions')} hint={t('noDecisionsHint')} />
        }
      />
    </Screen>
  );
}
