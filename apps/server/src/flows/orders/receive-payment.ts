import { issueTickets } from '../../modules/events';
import {
  itemsOf,
  sellerAlertOf,
  takeStep,
  type OrderChanges,
  type OrderRow,
} from '../../modules/orders';
import { enterPayment } from '../../modules/payments';
import type { Work } from '../../platform/database/transaction';
import { schedule } from '../../platform/deadlines/schedule';
import { seatsIn } from '../checkout/selection';

export function paidInFull({ totalMinor }: { totalMinor: number }): OrderChanges {
  return { paymentStatus: 'paid', paidMinor: totalMinor };
}

/** What follows from an order having just been paid, by any method. */
export async function followPayment(work: Work, order: OrderRow): Promise<OrderRow> {
  await enterPayment(work, order);
  if (order.kind !== 'tickets' || order.status !== 'placed') return order;
  const items = seatsIn(await itemsOf(work.db, [order]));
  await issueTickets(work, { orderId: order.id, shopperId: order.shopperId, items });
  return takeStep(work, order, { step: 'accept', by: 'system' });
}

/** Hands the seller an order that was waiting for a card. Its delivery time counts from now. */
export async function placePending(
  work: Work,
  order: OrderRow,
  payment: OrderChanges,
): Promise<OrderRow> {
  const waitedMs = work.now.getTime() - order.createdAt.getTime();
  const eta = order.eta && new Date(order.eta.getTime() + waitedMs);
  const changes = { ...payment, placedAt: work.now, eta, dueAt: eta ?? order.dueAt };
  const placed = await takeStep(work, order, { step: 'place', by: 'system', changes });
  await schedule(work, ...sellerAlertOf(placed));
  return placed.paidMinor > 0 ? followPayment(work, placed) : placed;
}
