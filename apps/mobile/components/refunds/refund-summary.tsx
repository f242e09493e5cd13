import type { Refund } from '@city-market/core/api/refunds';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePointsText } from '@/components/points/use-points-text';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import type { Tint } from '@/components/ui/tones';
import { refundMessages } from '@/i18n/messages/refunds';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

const tints = {
  requested: 'warning',
  approved: 'info',
  paid: 'brand',
  rejected: 'danger',
  closed: 'neutral',
} satisfies Record<string, Tint>;

/** A request that its order's cancellation closed was never refused by anyone. */
function standingOf(refund: Refund): keyof typeof tints {
  return refund.status === 'rejected' && !refund.decidedBy ? 'closed' : refund.status;
}

function useProgress(refund: Refund): string | null {
  const t = useMessages(refundMessages);
  const format = useFormat();
  const standing = standingOf(refund);
  const { channel, paidAt } = refund;
  if (standing === 'requested' || standing === 'closed') return t(`progress_${standing}`);
  if (channel && paidAt) return t(`progress_paid_${channel}`, { date: format.date(paidAt) });
  return channel && channel !== 'wallet' ? t(`progress_approved_${channel}`) : null;
}

function PointsMoved({ pointsReturned, pointsReversed }: Refund): ReactNode {
  const t = useMessages(refundMessages);
  const pointsText = usePointsText();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {pointsReturned > 0 && (
        <Badge
          tint="gold"
          icon="sparkles"
          label={t('pointsReturned', { points: pointsText(pointsReturned) })}
        />
      )}
      {pointsReversed > 0 && (
        <Badge
          icon="remove-circle-outline"
          label={t('pointsReversed', { points: pointsText(pointsReversed) })}
        />
      )}
    </View>
  );
}

interface RefundSummaryProps {
  refund: Refund;
  /** Leaves out what the shopper is told while they wait for the operator. */
  forOperator?: boolean;
}

/** A refund's amount, status and reason, and what it did to points. */
export function RefundSummary({ refund, forOperator }: RefundSummaryProps): ReactNode {
  const t = useMessages(refundMessages);
  const format = useFormat();
  const progress = useProgress(refund);
  const standing = standingOf(refund);
  const { amountMinor, requestedMinor, currency, cause, note } = refund;
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="heading">{format.money(amountMinor, currency)}</Text>
        <Text variant="caption" tone="muted" className="grow">
          {amountMinor < requestedMinor &&
            t('ofRequested', { amount: format.money(requestedMinor, currency) })}
        </Text>
        <Badge tint={tints[standing]} label={t(`status_${standing}`)} />
      </View>
      <Text variant="label">{cause === 'request' ? refund.reason : t(`cause_${cause}`)}</Text>
      {note ? (
        <View className="rounded-xl bg-raised px-3 py-2">
          <Text variant="label">{t('ourNote', { note })}</Text>
        </View>
      ) : null}
      {progress && !(forOperator && standing === 'requested') && (
        <Text variant="caption" tone="muted">
          {progress}
        </Text>
      )}
      {refund.pointsReturned + refund.pointsReversed > 0 && <PointsMoved {...refund} />}
    </View>
  );
}
