import { getTableColumns, getTableName, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Database } from '../../platform/database/connection';
import { statement } from '../../platform/database/statement';
import type { Work } from '../../platform/database/transaction';
import {
  checkouts,
  orderItems,
  orders,
  type CheckoutRow,
  type OrderItemRow,
  type OrderRow,
} from './tables';

// Every checkout runs these, so they are fixed SQL that is neither built nor planned again.

/** Inserts whole rows from a JSON array, which makes it one statement for any number of them. */
function insertFromJson(table: Table, parameter: string): string {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([key]) => toSnakeCase(key));
  const fields = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  return `INSERT INTO ${getTableName(table)} (${names.join()})
    SELECT * FROM json_to_recordset(${parameter}::json) AS given (${fields.join()})`;
}

const insertCheckout = statement<{ rows: string }, { id: string }>(
  { rows: 'text' },
  `${insertFromJson(checkouts, '$rows')} ON CONFLICT DO NOTHING RETURNING id`,
);

/**
 * Stores a checkout unless its key is taken. While another transaction holds the key this waits,
 * and gets the key only if that one rolls back.
 */
export async function claimCheckout(work: Work, checkout: CheckoutRow): Promise<boolean> {
  const claimed = await insertCheckout(work.db, { rows: JSON.stringify([checkout]) });
  return claimed.length > 0;
}

const insertOrders = statement<{ orders: string; items: string }, never>(
  { orders: 'text', items: 'text' },
  `WITH made AS (${insertFromJson(orders, '$orders')}) ${insertFromJson(orderItems, '$items')}`,
);

export async function addOrders(
  work: Work,
  rows: { orders: OrderRow[]; items: OrderItemRow[] },
): Promise<void> {
  await insertOrders(work.db, {
    orders: JSON.stringify(rows.orders),
    items: JSON.stringify(rows.items),
  });
}

const countHolds = statement<{ shopperId: string; sellerIds: string[] }, { held: number }>(
  { shopperId: 'uuid', sellerIds: 'uuid[]' },
  `SELECT count(*)::int AS held FROM orders
   WHERE shopper_id = $shopperId AND status IN ('pending_payment', 'placed') AND paid_minor = 0
     AND (payment_method <> 'cash' OR seller_id = ANY ($sellerIds))`,
);

/**
 * Orders that keep stock from other shoppers with nothing paid and nobody having agreed to them.
 * A shop can reject cash orders on sight, so those count only at the shops being ordered from.
 */
export async function countUnpaidHolds(
  db: Database,
  shopperId: string,
  sellerIds: string[],
): Promise<number> {
  const [counted] = await countHolds(db, { shopperId, sellerIds });
  return counted?.held ?? 0;
}
