import { isCalledOff } from '@city-market/core/orders';
import { pointsMovedByRefund, type PointsMoves } from '@city-market/core/points';
import { refundChannel } from '@city-market/core/refunds';
import { announceOrder, saveOrder, type OrderRow } from '../../modules/orders';
import { enterReturn, oweCardRefund } from '../../modules/payments';
import { movePointsForRefund } from '../../modules/points';
import { grantRefund, recordPayout, type Refund } from '../../modules/refunds';
import { refundToWallet } from '../../modules/wallet';
import type { Work } from '../../platform/database/transaction';
import { ApiError, found } from '../../platform/http/api-error';
import { holderOf } from './holder';
import { followPayment, paidInFull } from './receive-payment';

/** On a cancelled order this counts a transfer that the shopper says was sent. */
export function refundableMinor(order: OrderRow): number {
  const claimed = isCalledOff(order.status) && order.transferSentAt !== null;
  return (claimed ? order.totalMinor : order.paidMinor) - order.refundedMinor;
}

/** Sends a refund's money on its way. A transfer is repaid outside the app, so nothing moves. */
async function payOut(
  work: Work,
  order: OrderRow,
  refund: Refund,
  points: PointsMoves,
): Promise<Refund> {
  const { id, orderId, amountMinor } = refund;
  const channel = refundChannel(order, refund.to);
  if (channel === 'wallet') {
    await refundToWallet(work, holderOf(order), { orderId, refundId: id, amountMinor });
  }
  if (channel === 'card') {
    await oweCardRefund(work, { id, orderId, amountMinor, paymentId: found(order.cardPaymentId) });
  }
  const moved = { pointsReturned: points.returned, pointsReversed: points.reversed };
  return recordPayout(work, id, { channel, ...moved });
}

/**
 * Pays an approved refund of a locked order, and moves its points in proportion. Every refund of
 * an order's payment passes through here, which keeps their sum within that payment.
 */
export async function payBack(
  work: Work,
  locked: OrderRow,
  approved: Refund,
): Promise<{ order: OrderRow; refund: Refund }> {
  const { amountMinor } = approved;
  if (amountMinor > refundableMinor(locked)) throw new ApiError('refund_exceeds_paid');

  // Approving a claimed transfer is the operator's word that it did arrive.
  const paid =
    locked.paidMinor > 0
      ? locked
      : await followPayment(work, await saveOrder(work, locked, paidInFull(locked)));

  const points = pointsMovedByRefund(paid, amountMinor);
  const refundedMinor = paid.refundedMinor + amountMinor;
  const order = await saveOrder(work, paid, {
    refundedMinor,
    paymentStatus: refundedMinor === paid.paidMinor ? 'refunded' : 'partially_refunded',
    pointsReturned: paid.pointsReturned + points.returned,
    pointsReversed: paid.pointsReversed + points.reversed,
  });
  const source = { orderId: order.id, refundId: approved.id };
  await movePointsForRefund(work, holderOf(order), { ...source, ...points });

  const refund = await payOut(work, order, approved, points);
  const byTransfer = refund.channel === 'transfer';
  await enterReturn(work, order, { amountMinor, points: points.returned, byTransfer });
  announceOrder(work, order, 'refund', 'system');
  return { order, refund };
}

/** Refunds whatever is left of a cancelled order's card or wallet payment. */
export async function payBackTheRest(work: Work, order: OrderRow): Promise<OrderRow> {
  const owed = { cause: 'cancellation', amountMinor: refundableMinor(order) } as const;
  const paidBack = await payBack(work, order, await grantRefund(work, order, owed));
  return paidBack.order;
}

/** Returns a card payment that the order had no use for. The order's own figures do not change. */
export async function returnSurplus(
  work: Work,
  order: OrderRow,
  { paymentId, amountMinor }: { paymentId: string; amountMinor: number },
): Promise<void> {
  const refund = await grantRefund(work, order, { cause: 'late_payment', amountMinor });
  const asCharged = { ...order, paymentMethod: 'card', cardPaymentId: paymentId } as const;
  await payOut(work, asCharged, refund, { returned: 0, reversed: 0 });
}
