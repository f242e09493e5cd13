import { pointsEffects } from '@city-market/core/points';
import { sql } from 'drizzle-orm';
import { check, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { column } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { orders } from '../orders/tables';

/** Kept by the trigger on `points_entries`. The ledger's sum is `earned - spent`. */
export const pointsBalances = pgTable(
  'points_balances',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    country: column.country().notNull(),
    /** Net of reversals. */
    earned: column.amount().notNull(),
    /** Net of returns. */
    spent: column.amount().notNull(),
    entryCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.country] })],
);

export const spendWithinBalance = 'points_spend_within_balance';

/** Append-only. A trigger sets `position` and `balanceAfter` as it moves the balance. */
export const pointsEntries = pgTable(
  'points_entries',
  {
    id: column.id(),
    userId: uuid().notNull(),
    country: column.country().notNull(),
    position: integer().notNull().default(0),
    delta: column.amount().notNull(),
    balanceAfter: column.amount().notNull().default(0),
    effect: text({ enum: pointsEffects }).notNull(),
    reason: text({ enum: ['purchase', 'review', 'redeem', 'reversal'] }).notNull(),
    /** The order, the refund, or for a review its order item, which outlives the review. */
    sourceId: uuid().notNull(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    refundId: uuid(),
    reviewId: uuid(),
    at: column.instant().notNull(),
  },
  (table) => [
    unique('points_entries_in_line').on(table.userId, table.country, table.position),
    unique('points_entries_once').on(table.sourceId, table.effect),
    check(
      'points_sign_matches_effect',
      sql`${table.delta} <> 0 and (${table.delta} > 0) = (${table.effect} in ('earn', 'return'))`,
    ),
    check(spendWithinBalance, sql`${table.effect} <> 'spend' or ${table.balanceAfter} >= 0`),
  ],
);
