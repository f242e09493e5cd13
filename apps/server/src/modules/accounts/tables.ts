import { languages } from '@city-market/core/language';
import { roles } from '@city-market/core/sign-in';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { column } from '../../platform/database/columns';

export const users = pgTable('users', {
  id: column.id(),
  role: text({ enum: roles }).notNull().default('shopper'),
  phone: text().unique(),
  email: text().unique(),
  name: text().notNull().default(''),
  country: column.country().notNull(),
  lang: text({ enum: languages }).notNull(),
  /** Their business, kept here so that checking a session needs no further join. */
  sellerId: uuid(),
  createdAt: column.instant().notNull(),
  /** A deleted account keeps its row, emptied of personal details, for the orders and ledgers. */
  deletedAt: column.instant(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: column.id(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull(),
    lastUsedAt: column.instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.tokenHash), index().on(table.userId)],
);

/** The one code that is live for a phone or an email address, which appears only as a hash. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    key: text().primaryKey(),
    codeHash: text().notNull(),
    lang: text({ enum: languages }).notNull(),
    guesses: integer().notNull().default(0),
    expiresAt: column.instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

/** Counts code requests and guesses in the database, so that every server shares the limits. */
export const signInCounters = pgTable(
  'sign_in_counters',
  {
    key: text().primaryKey(),
    count: integer().notNull(),
    expiresAt: column.instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

export const addresses = pgTable(
  'addresses',
  {
    id: column.id(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    label: text().notNull(),
    line: text().notNull(),
    city: text().notNull(),
    country: column.country().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    pinned: boolean().notNull().default(true),
    phone: text().notNull(),
    isDefault: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex('addresses_one_default')
      .on(table.userId)
      .where(sql`${table.isDefault}`),
  ],
);

export type UserRow = typeof users.$inferSelect;
export type AddressRow = typeof addresses.$inferSelect;
