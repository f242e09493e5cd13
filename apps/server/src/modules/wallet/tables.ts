import { sql } from 'drizzle-orm';
import { check, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { column } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { orders } from '../orders/tables';

/** Kept by the trigger on `wallet_entries`. */
export const walletBalances = pgTable(
  'wallet_balances',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    country: column.country().notNull(),
    balanceMinor: column.amount().notNull(),
    entryCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.country] })],
);

export const neverOverdrawn = 'wallet_never_overdrawn';

/** Append-only. A trigger sets `position` and `balanceAfterMinor` as it moves the balance. */
export const walletEntries = pgTable(
  'wallet_entries',
  {
    id: column.id(),
    userId: uuid().notNull(),
    country: column.country().notNull(),
    position: integer().notNull().default(0),
    deltaMinor: column.amount().notNull(),
    balanceAfterMinor: column.amount().notNull().default(0),
    reason: text({ enum: ['refund', 'payment', 'topup'] }).notNull(),
    /** The refund, the order or the top-up. */
    sourceId: uuid().notNull(),
    orderId: uuid().references(() => orders.id),
    at: column.instant().notNull(),
  },
  (table) => [
    unique('wallet_entries_in_line').on(table.userId, table.country, table.position),
    unique('wallet_entries_once').on(table.sourceId, table.reason),
    check(
      'wallet_sign_matches_reason',
      sql`${table.deltaMinor} <> 0 and (${table.deltaMinor} < 0) = (${table.reason} = 'payment')`,
    ),
    check(neverOverdrawn, sql`${table.balanceAfterMinor} >= 0`),
  ],
);
