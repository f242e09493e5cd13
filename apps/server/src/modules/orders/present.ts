import type { order as orderShape } from '@city-market/core/api/order-shapes';
import type { Held } from '@city-market/core/api/route';
import { completionTime, nextTimer } from '@city-market/core/order-timers';
import { isCalledOff } from '@city-market/core/orders';
import { pointsKept, pointsValueMinor } from '@city-market/core/points';
import type { Database } from '../../platform/database/connection';
import { itemsOf } from './records';
import type { OrderItemRow, OrderRow } from './tables';

export type OrderReply = Held<typeof orderShape>;

/** When an unfinished order's points are due: exact once it is delivered, an estimate before. */
export function expectedCompletion(
  order: Pick<OrderRow, 'status' | 'deliveredAt' | 'eta' | 'dueAt'>,
): Date | null {
  if (order.status === 'completed' || isCalledOff(order.status)) return null;
  return completionTime(order.deliveredAt ?? order.eta ?? order.dueAt);
}

function cashToCollect(order: OrderRow): number {
  const inCash = order.paymentMethod === 'cash' && !isCalledOff(order.status);
  return inCash ? order.totalMinor - order.paidMinor : 0;
}

function transferDetails(order: OrderRow): OrderReply['transfer'] {
  if (order.paymentMethod !== 'instant_transfer' || order.transferAlias === null) return null;
  return { alias: order.transferAlias, reference: order.reference };
}

/** `items` may hold other orders' items too. */
export function presentOrder(order: OrderRow, items: readonly OrderItemRow[]): OrderReply {
  const {
    sellerOwnerId,
    history,
    roundingMinor,
    cardPaymentId,
    transferAlias,
    dueAt,
    completedAt,
    ...shown
  } = order;
  const timer = nextTimer(order);
  const completesAt = expectedCompletion(order);
  return {
    ...shown,
    items: items.filter((item) => item.orderId === order.id),
    toCollectMinor: cashToCollect(order),
    transfer: transferDetails(order),
    pointsValueMinor: pointsValueMinor(order.pointsUsed, order.country),
    pointsOwedMinor: pointsValueMinor(order.pointsUsed - order.pointsReturned, order.country),
    pointsToEarn: completesAt ? pointsKept(order) : 0,
    expiresAt: timer?.step === 'cancel' ? timer.at : null,
    completesAt,
  };
}

export async function presentOrders(db: Database, rows: OrderRow[]): Promise<OrderReply[]> {
  const items = await itemsOf(db, rows);
  return rows.map((order) => presentOrder(order, items));
}
