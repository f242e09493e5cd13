import { and, eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import type { Work } from '../../platform/database/transaction';
import { found } from '../../platform/http/api-error';
import { checkouts, orders, type CheckoutRow, type OrderRow } from './tables';

export async function checkoutWithKey(
  db: Database,
  shopperId: string,
  key: string,
): Promise<CheckoutRow> {
  const [checkout] = await db
    .select()
    .from(checkouts)
    .where(and(eq(checkouts.shopperId, shopperId), eq(checkouts.idempotencyKey, key)));
  return found(checkout);
}

export async function findCheckout(db: Database, id: string): Promise<CheckoutRow | undefined> {
  const [checkout] = await db.select().from(checkouts).where(eq(checkouts.id, id));
  return checkout;
}

/** In the order of the cart. */
export function ordersOfCheckout(db: Database, checkoutId: string): Promise<OrderRow[]> {
  return db.select().from(orders).where(eq(orders.checkoutId, checkoutId)).orderBy(orders.id);
}

/** Whatever touches a checkout's card payment takes turns on these locks. */
export async function lockCheckout(
  work: Work,
  id: string,
): Promise<{ checkout: CheckoutRow; orders: OrderRow[] }> {
  const [checkout] = await work.db
    .select()
    .from(checkouts)
    .where(eq(checkouts.id, id))
    .for('no key update');
  const locked = await work.db
    .select()
    .from(orders)
    .where(eq(orders.checkoutId, id))
    .orderBy(orders.id)
    .for('no key update');
  return { checkout: found(checkout), orders: locked };
}
