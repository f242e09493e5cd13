import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { column } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { orderItems } from '../orders/tables';

export const reviews = pgTable(
  'reviews',
  {
    id: column.id(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    orderItemId: uuid()
      .notNull()
      .unique('reviews_one_per_item')
      .references(() => orderItems.id),
    orderId: uuid().notNull(),
    sellerId: uuid().notNull(),
    /** Null for a booking or tickets, which rate only their seller. */
    productId: uuid(),
    country: column.country().notNull(),
    rating: smallint().notNull(),
    text: text().notNull(),
    /** What it paid, and so what deleting it can take back. */
    points: integer().notNull().default(0),
    createdAt: column.instant().notNull(),
    editedAt: column.instant(),
  },
  (table) => [
    index().on(table.orderId),
    index().on(table.userId, table.createdAt, table.id),
    // The rating rides along so that the distribution is counted from the index alone.
    index().on(table.productId, table.createdAt, table.id, table.rating),
    index().on(table.sellerId, table.createdAt, table.id, table.rating),
    check('reviews_rating_in_range', sql`${table.rating} between 1 and 5`),
  ],
);

export type Review = typeof reviews.$inferSelect;
