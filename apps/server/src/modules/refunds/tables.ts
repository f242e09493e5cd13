import {
  refundCauses,
  refundChannels,
  refundDestinations,
  refundStatuses,
} from '@city-market/core/refunds';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { column } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { orders } from '../orders/tables';

export const refunds = pgTable(
  'refunds',
  {
    id: column.id(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    userId: uuid().notNull(),
    sellerId: uuid().notNull(),
    country: column.country().notNull(),
    currency: column.currency().notNull(),
    cause: text({ enum: refundCauses }).notNull(),
    reason: text().notNull().default(''),
    requestedMinor: column.amount().notNull(),
    amountMinor: column.amount().notNull(),
    status: text({ enum: refundStatuses }).notNull(),
    to: text({ enum: refundDestinations }).notNull(),
    channel: text({ enum: refundChannels }),
    decidedBy: uuid().references(() => users.id),
    note: text(),
    pointsReturned: column.amount().notNull().default(0),
    pointsReversed: column.amount().notNull().default(0),
    failedAttempts: integer().notNull().default(0),
    createdAt: column.instant().notNull(),
    decidedAt: column.instant(),
    paidAt: column.instant(),
  },
  (table) => [
    index().on(table.orderId),
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.sellerId, table.paidAt),
    index().on(table.createdAt, table.id),
    index('refunds_queue')
      .on(table.createdAt, table.id)
      .where(sql`${table.status} in ('requested', 'approved')`),
    uniqueIndex('refunds_one_open_request')
      .on(table.orderId)
      .where(sql`${table.status} = 'requested'`),
    check('refunds_amount_positive', sql`${table.amountMinor} > 0`),
  ],
);

export type Refund = typeof refunds.$inferSelect;
