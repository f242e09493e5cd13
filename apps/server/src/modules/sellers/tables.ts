import {
  defaultDeliveryMinutes,
  sellerKinds,
  sellerStatuses,
  sellerTiers,
} from '@city-market/core/sellers';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { column } from '../../platform/database/columns';
import { users } from '../accounts/tables';

export const sellers = pgTable(
  'sellers',
  {
    id: column.id(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    /** The name as search spells it. */
    searchKey: text().notNull(),
    kind: text({ enum: sellerKinds }).notNull(),
    category: text().notNull(),
    description: text().notNull().default(''),
    logoPath: text(),
    country: column.country().notNull(),
    city: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    phone: text(),
    docPaths: text().array().notNull(),
    status: text({ enum: sellerStatuses }).notNull().default('pending'),
    reason: text(),
    tier: text({ enum: sellerTiers }).notNull().default('standard'),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    rating: doublePrecision()
      .notNull()
      .generatedAlwaysAs(sql`round(rating_sum::numeric / greatest(rating_count, 1), 2)::float8`),
    deliveryFeeMinor: column.amount().notNull(),
    freeDeliveryFromMinor: column.amount(),
    deliveryRadiusKm: doublePrecision(),
    deliveryMinutes: integer().notNull().default(defaultDeliveryMinutes),
    paused: boolean().notNull().default(false),
    transferAlias: text(),
    appliedAt: column.instant().notNull(),
    /** Set when the owner deletes their account. The business stays suspended for good. */
    closedAt: column.instant(),
  },
  (table) => [
    uniqueIndex().on(table.ownerId),
    index('sellers_ranking')
      .on(table.country, sql`(tier = 'gold')`, table.rating, table.id)
      .where(sql`status = 'verified'`),
    index().on(table.status, table.appliedAt, table.id),
    check('sellers_fee_not_negative', sql`${table.deliveryFeeMinor} >= 0`),
  ],
);

export type SellerRow = typeof sellers.$inferSelect;
