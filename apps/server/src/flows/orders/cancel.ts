import type { Actor, Step } from '@city-market/core/order-transitions';
import type { CancelCause } from '@city-market/core/orders';
import { itemsOf, saveOrder, takeStep, type OrderRow } from '../../modules/orders';
import { enterReturn } from '../../modules/payments';
import { returnPoints } from '../../modules/points';
import { closeOpenRefund, queueTransferCase } from '../../modules/refunds';
import { forgetCourier } from '../../modules/tracking';
import type { Work } from '../../platform/database/transaction';
import { found } from '../../platform/http/api-error';
import { releaseHoldings } from '../checkout/selection';
import { holderOf } from './holder';
import { payBackTheRest, refundableMinor } from './pay-back';

interface Cancellation {
  cause: CancelCause;
  reason?: string | null;
  /** The server's own `cancel`, unless a person did it. */
  move?: { step: Step; by: Actor };
}

async function returnMoney(work: Work, order: OrderRow): Promise<OrderRow> {
  const amountMinor = refundableMinor(order);
  if (amountMinor === 0) return order;
  if (order.paymentMethod !== 'instant_transfer') return payBackTheRest(work, order);
  const cause = order.paidMinor > 0 ? 'cancelled_transfer' : 'claimed_transfer';
  await queueTransferCase(work, order, { cause, amountMinor });
  return order;
}

async function returnRemainingPoints(work: Work, order: OrderRow): Promise<OrderRow> {
  const points = order.pointsUsed - order.pointsReturned;
  if (points === 0) return order;
  await returnPoints(work, holderOf(order), { orderId: order.id, points });
  if (order.paidMinor > 0) await enterReturn(work, order, { points });
  return saveOrder(work, order, { pointsReturned: order.pointsUsed });
}

async function callOff(work: Work, order: OrderRow, why: Cancellation): Promise<OrderRow> {
  const changes = { cancelCause: why.cause, cancelReason: why.reason || null, eta: null };
  const move = why.move ?? { step: 'cancel', by: 'system' };
  const ended = await takeStep(work, order, { ...move, changes });
  if (order.status === 'out_for_delivery') await forgetCourier(work, order.id);
  await closeOpenRefund(work, order.id);
  return returnRemainingPoints(work, await returnMoney(work, ended));
}

/**
 * The one way that locked orders of a checkout end early, whoever or whatever ends them. Their
 * stock is released together and last, which is the order that checking out takes its locks in.
 */
export async function cancelOrders(
  work: Work,
  orders: OrderRow[],
  why: Cancellation,
): Promise<OrderRow[]> {
  const ended: OrderRow[] = [];
  for (const order of orders) ended.push(await callOff(work, order, why));
  await releaseHoldings(work, await itemsOf(work.db, ended));
  return ended;
}

export async function cancelOrder(
  work: Work,
  order: OrderRow,
  why: Cancellation,
): Promise<OrderRow> {
  const [ended] = await cancelOrders(work, [order], why);
  return found(ended);
}
