import { categoryIds, conditionIds, subcategoryIds } from '@city-market/core/taxonomy';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { column } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { sellers } from '../sellers/tables';

const classification = () => ({
  category: text({ enum: categoryIds }).notNull(),
  subcategory: text({ enum: subcategoryIds }),
  condition: text({ enum: conditionIds }).notNull(),
});

/** What sellers write. No index holds `stock`, so a sale rewrites this row and nothing else. */
export const products = pgTable(
  'products',
  {
    id: column.id(),
    sellerId: uuid()
      .notNull()
      .references(() => sellers.id),
    title: text().notNull(),
    description: text().notNull().default(''),
    ...classification(),
    priceMinor: column.amount().notNull(),
    salePriceMinor: column.amount(),
    effectivePriceMinor: column
      .amount()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(sale_price_minor, price_minor)`),
    stock: integer().notNull(),
    photos: text().array().notNull(),
    active: boolean().notNull().default(true),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    ratingHundredths: smallint()
      .notNull()
      .generatedAlwaysAs(sql`round(rating_sum * 100.0 / greatest(rating_count, 1))`),
    createdAt: column.instant().notNull(),
    titleKey: text().notNull(),
    searchWords: text().array().notNull(),
  },
  (table) => [
    index().on(table.sellerId, table.id),
    check('products_price_positive', sql`${table.priceMinor} > 0`),
    check(
      'products_sale_below_price',
      sql`${table.salePriceMinor} > 0 AND ${table.salePriceMinor} < ${table.priceMinor}`,
    ),
    check('products_stock_not_negative', sql`${table.stock} >= 0`),
  ],
);

export type ProductRow = typeof products.$inferSelect;

const filterable = () => ({
  /** The effective price. */
  price: column.amount().notNull(),
  onSale: boolean().notNull(),
  inStock: boolean().notNull(),
  country: column.country().notNull(),
  city: text().notNull(),
  ...classification(),
});

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/**
 * One row for each product that shoppers may find. Triggers keep it, in the transaction that
 * changes the product or its seller. They and its indexes are in the catalogue's migration.
 */
export const listings = pgTable('listings', {
  productId: uuid().primaryKey(),
  sellerId: uuid().notNull(),
  /** Orders by rating, then by the number of reviews. */
  ratingRank: integer().notNull(),
  /** Hundredths of a percent off. */
  saving: smallint().notNull(),
  ...filterable(),
  titleKey: text().notNull(),
  words: tsvector().notNull(),
});

/** Listings that came (+1) or went (-1) and are not in `listing_counts` yet. Writers only append. */
export const listingChanges = pgTable('listing_changes', {
  ...filterable(),
  delta: smallint().notNull(),
});

/** How many listings each combination of filters has, by price. An empty city or shelf means all. */
export const listingCounts = pgTable(
  'listing_counts',
  {
    country: column.country().notNull(),
    city: text().notNull(),
    shelf: text().notNull(),
    condition: text({ enum: conditionIds }).notNull(),
    onSale: boolean().notNull(),
    inStock: boolean().notNull(),
    /** No counted price lies outside these. */
    lowest: column.amount().notNull(),
    highest: column.amount().notNull(),
    firstBucket: integer().notNull(),
    /** Running totals over the price buckets, from `firstBucket` on. */
    running: integer().array().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'listing_counts_pk',
      columns: [
        table.country,
        table.city,
        table.shelf,
        table.condition,
        table.onSale,
        table.inStock,
      ],
    }),
    index().on(table.country, table.shelf),
  ],
);

export const favourites = pgTable(
  'favourites',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.productId] }),
    index().on(table.userId, table.createdAt, table.productId),
  ],
);
