import type { PointsEntry } from '@city-market/core/api/points';
import type { Href } from 'expo-router';
import { pointsMessages } from '@/i18n/messages/points';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import type { LedgerLine } from './ledger-list';

const looks = {
  purchase: { icon: 'bag-check-outline', tint: 'brand' },
  review: { icon: 'star-outline', tint: 'brand' },
  spent: { icon: 'pricetag-outline', tint: 'gold' },
  cancelled: { icon: 'arrow-undo-outline', tint: 'info' },
  refundReturn: { icon: 'arrow-undo-outline', tint: 'info' },
  refundReversal: { icon: 'remove-circle-outline', tint: 'danger' },
  reviewDeleted: { icon: 'remove-circle-outline', tint: 'danger' },
} satisfies Record<string, Pick<LedgerLine, 'icon' | 'tint'>>;

function causeOf({ effect, reviewId, refundId }: PointsEntry): keyof typeof looks {
  switch (effect) {
    case 'earn':
      return reviewId ? 'review' : 'purchase';
    case 'spend':
      return 'spent';
    case 'return':
      return refundId ? 'refundReturn' : 'cancelled';
    case 'reverse':
      return reviewId ? 'reviewDeleted' : 'refundReversal';
  }
}

/** `own` is false for an operator, who can open the order but has no page for the review. */
export function useLedgerLine(own: boolean): (entry: PointsEntry) => LedgerLine {
  const t = useMessages(pointsMessages);
  const format = useFormat();
  return (entry) => {
    const cause = causeOf(entry);
    const { balanceAfter, delta } = entry;
    const href: Href =
      own && cause === 'review' ? `/reviews?id=${entry.reviewId}` : `/order/${entry.orderId}`;
    return {
      ...looks[cause],
      href,
      title: t(`why_${cause}`),
      subject: entry.itemTitle ?? entry.sellerName,
      amount: format.signed(delta),
      gain: delta > 0,
      after:
        balanceAfter < 0
          ? t('owedAfter', { owed: -balanceAfter })
          : t('balanceAfter', { balance: balanceAfter }),
    };
  };
}
