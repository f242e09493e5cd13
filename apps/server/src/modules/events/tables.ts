import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { column } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { orders } from '../orders/tables';
import { sellers } from '../sellers/tables';

export const events = pgTable(
  'events',
  {
    id: column.id(),
    sellerId: uuid()
      .notNull()
      .references(() => sellers.id),
    country: column.country().notNull(),
    title: text().notNull(),
    description: text().notNull(),
    venue: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    startsAt: column.instant().notNull(),
    photos: text().array().notNull(),
    searchText: text().notNull(),
    active: boolean().notNull().default(true),
    cancelledAt: column.instant(),
  },
  (table) => [
    index().on(table.country, table.startsAt, table.id),
    index().on(table.sellerId, table.startsAt, table.id),
  ],
);

export const ticketTypes = pgTable(
  'ticket_types',
  {
    id: column.id(),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    position: integer().notNull(),
    name: text().notNull(),
    priceMinor: column.amount().notNull(),
    quantity: integer().notNull(),
    /** Seats paid for, and seats held for a payment that is under way. */
    sold: integer().notNull().default(0),
    /** A removed type keeps its row for the cancelled orders that name it. */
    active: boolean().notNull().default(true),
  },
  (table) => [
    index().on(table.eventId),
    check('ticket_types_never_oversold', sql`${table.sold} between 0 and ${table.quantity}`),
    check('ticket_types_price_positive', sql`${table.priceMinor} > 0`),
  ],
);

export const tickets = pgTable(
  'tickets',
  {
    id: column.id(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    shopperId: uuid()
      .notNull()
      .references(() => users.id),
    ticketTypeId: uuid()
      .notNull()
      .references(() => ticketTypes.id),
    code: text().notNull().unique(),
    issuedAt: column.instant().notNull(),
    usedAt: column.instant(),
    voidedAt: column.instant(),
  },
  (table) => [
    index().on(table.orderId),
    index().on(table.shopperId, table.issuedAt, table.id),
    index().on(table.ticketTypeId),
  ],
);

export type EventRow = typeof events.$inferSelect;
export type TicketTypeRow = typeof ticketTypes.$inferSelect;
