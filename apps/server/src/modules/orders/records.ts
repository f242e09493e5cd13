import { and, eq, inArray, or } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import type { Work } from '../../platform/database/transaction';
import { found } from '../../platform/http/api-error';
import {
  isActive,
  isUnfinished,
  orderItems,
  orders,
  type OrderItemRow,
  type OrderRow,
} from './tables';

export type OrderChanges = Partial<OrderRow>;

export async function findOrder(db: Database, id: string): Promise<OrderRow | undefined> {
  const [order] = await db.select().from(orders).where(eq(orders.id, id));
  return order;
}

/** Every change to an order starts here, so of two racing changes the second sees the first. */
export async function lockOrder(work: Work, id: string): Promise<OrderRow> {
  const [order] = await work.db.select().from(orders).where(eq(orders.id, id)).for('no key update');
  return found(order);
}

/** The order must be locked. */
export async function saveOrder(
  work: Work,
  order: OrderRow,
  changes: OrderChanges,
): Promise<OrderRow> {
  await work.db.update(orders).set(changes).where(eq(orders.id, order.id));
  return { ...order, ...changes };
}

export async function itemsOf(db: Database, of: readonly OrderRow[]): Promise<OrderItemRow[]> {
  if (of.length === 0) return [];
  const ids = of.map((order) => order.id);
  return db
    .select()
    .from(orderItems)
    .where(inArray(orderItems.orderId, ids))
    .orderBy(orderItems.id);
}

export async function unfinishedOrdersOfEvent(db: Database, eventId: string): Promise<string[]> {
  const rows = await db
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.eventId, eventId), isUnfinished));
  return rows.map((row) => row.id);
}

/** Orders still under way that a person has a part in, as shopper or as seller. */
export function countOpenOrders(
  db: Database,
  { userId, sellerId }: { userId: string; sellerId: string | null },
): Promise<number> {
  const sold = sellerId === null ? undefined : eq(orders.sellerId, sellerId);
  return db.$count(orders, and(isActive, or(eq(orders.shopperId, userId), sold)));
}

/** Takes a deleted account's personal details out of its orders. The figures stay. */
export async function eraseOrderDetails(work: Work, userId: string): Promise<void> {
  await work.db
    .update(orders)
    .set({ address: null, addressId: null, note: null, cancelReason: null })
    .where(eq(orders.shopperId, userId));
}
