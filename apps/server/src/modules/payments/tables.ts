import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { column } from '../../platform/database/columns';
import { checkouts, orders } from '../orders/tables';

const isUndecided = sql`status in ('open', 'processing')`;

/** One hosted page. A checkout gets another each time a card fails. */
export const cardPayments = pgTable(
  'card_payments',
  {
    id: column.id(),
    checkoutId: uuid()
      .notNull()
      .references(() => checkouts.id),
    country: column.country().notNull(),
    provider: text().notNull(),
    reference: text().notNull(),
    url: text().notNull(),
    amountMinor: column.amount().notNull(),
    /** What each order's part of the amount was when the page was made. Empty for a top-up. */
    shares: jsonb().$type<Record<string, number>>().notNull(),
    status: text({ enum: ['open', 'processing', 'failed', 'paid', 'wrong_amount'] }).notNull(),
    detail: text(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    index().on(table.checkoutId),
    uniqueIndex('card_payments_one_undecided').on(table.checkoutId).where(isUndecided),
    index('card_payments_wrong_amount')
      .on(table.createdAt, table.id)
      .where(sql`status = 'wrong_amount'`),
  ],
);

/** A refund owed to a card. Its id is the id of the refund that the shopper sees. */
export const cardRefunds = pgTable(
  'card_refunds',
  {
    id: uuid().primaryKey(),
    paymentId: uuid()
      .notNull()
      .references(() => cardPayments.id),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    amountMinor: column.amount().notNull(),
    /** `owed` is known to be unpaid. `sent` may have been paid, so it is never sent again. */
    status: text({ enum: ['owed', 'sent', 'paid', 'moved_to_wallet'] }).notNull(),
    attempts: integer().notNull().default(0),
    sentAt: column.instant(),
    failure: text(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    index('card_refunds_failing')
      .on(table.createdAt, table.id)
      .where(sql`status in ('owed', 'sent')`),
    check('card_refunds_positive', sql`amount_minor > 0`),
  ],
);

const statementLines = [
  'card',
  'wallet',
  'cash',
  'instant_transfer',
  'points',
  'refund',
  'transfer_refund',
] as const;

/** Written as money moves and never changed, so a statement that was paid out stays as it was. */
export const statementEntries = pgTable(
  'statement_entries',
  {
    id: column.id(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    sellerId: uuid().notNull(),
    country: column.country().notNull(),
    line: text({ enum: statementLines }).notNull(),
    amountMinor: column.amount().notNull(),
    at: column.instant().notNull(),
  },
  (table) => [index().on(table.sellerId, table.at), index().on(table.country, table.at)],
);

export type CardPaymentRow = typeof cardPayments.$inferSelect;
export type CardRefundRow = typeof cardRefunds.$inferSelect;
export type StatementLine = (typeof statementLines)[number];
