import type { Order } from '@city-market/core/api/order-shapes';
import { orderRules } from '@city-market/core/orders';
import { sumOf } from '@city-market/core/pricing';
import type { ReactNode } from 'react';
import { receiptMessages } from '@/i18n/messages/receipt';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { PointsNote } from './points-note';
import { usePointsText } from './use-points-text';

interface PointsArrivalProps {
  orders: readonly Order[];
  /** An open refund request holds back completion, and the points with it. */
  held?: boolean;
}

/** What these orders will earn, and when the last of it is due. */
export function PointsArrival({ orders, held }: PointsArrivalProps): ReactNode {
  const t = useMessages(receiptMessages);
  const format = useFormat();
  const pointsText = usePointsText();
  const earning = orders.filter((order) => order.pointsToEarn > 0);
  if (earning.length === 0) return null;

  function when(): string | undefined {
    if (held) return t('arrives_refund_decision');
    const dates = earning.flatMap((order) => order.completesAt ?? []);
    const last = dates.sort().at(-1);
    if (!last) return undefined;
    return earning.every((order) => order.deliveredAt)
      ? t('arrives', { date: format.day(last) })
      : t('arrives_delivery', { date: format.day(last), hours: orderRules.completionHours });
  }

  const points = pointsText(sumOf(earning, (order) => order.pointsToEarn));
  return <PointsNote title={t('onTheWay', { points })} detail={when()} />;
}
