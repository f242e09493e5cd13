import {
  awaitsTransfer,
  orderRules,
  type CancelCause,
  type Moment,
  type OrderFacts,
} from './orders';

/** What happens to an order by itself if nobody acts first. */
type OrderTimer =
  { step: 'cancel'; at: Date; cause: CancelCause } | { step: 'deliver' | 'complete'; at: Date };

export function minutesAfter(moment: Moment, minutes: number): Date {
  return new Date(new Date(moment).getTime() + minutes * 60_000);
}

export function cardPaymentDeadline(checkedOutAt: Moment): Date {
  return minutesAfter(checkedOutAt, orderRules.cardPaymentMinutes);
}

export function completionTime(deliveredAt: Moment): Date {
  return minutesAfter(deliveredAt, orderRules.completionHours * 60);
}

function answerDeadline(order: OrderFacts): Date {
  const dayLater = minutesAfter(order.placedAt ?? order.createdAt, orderRules.answerHours * 60);
  const start = order.startsAt === null ? dayLater : new Date(order.startsAt);
  return start < dayLater ? start : dayLater;
}

function timerAtTheShop(order: OrderFacts): OrderTimer | null {
  if (order.status === 'placed' && order.kind !== 'tickets') {
    return { step: 'cancel', at: answerDeadline(order), cause: 'unanswered' };
  }
  if (awaitsTransfer(order)) {
    return { step: 'cancel', at: answerDeadline(order), cause: 'transfer_missing' };
  }
  // Only the seller knows whether a booking paid in cash took place.
  const over = order.endsAt ?? order.startsAt;
  return over !== null && order.paidMinor > 0 ? { step: 'deliver', at: new Date(over) } : null;
}

/** An order has at most one timer running, and its state alone says which. */
export function nextTimer(order: OrderFacts): OrderTimer | null {
  switch (order.status) {
    case 'pending_payment':
      return { step: 'cancel', at: cardPaymentDeadline(order.createdAt), cause: 'payment_expired' };
    case 'placed':
    case 'accepted':
    case 'ready':
      return timerAtTheShop(order);
    case 'delivered':
      return { step: 'complete', at: completionTime(order.deliveredAt ?? order.createdAt) };
    default:
      return null;
  }
}
