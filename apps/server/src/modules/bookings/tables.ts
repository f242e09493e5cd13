import { serviceTypes } from '@city-market/core/service-types';
import type { WeeklyHours } from '@city-market/core/slots';
import type { Day } from '@city-market/core/zoned-time';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { column } from '../../platform/database/columns';
import { sellers } from '../sellers/tables';

export const services = pgTable(
  'services',
  {
    id: column.id(),
    sellerId: uuid()
      .notNull()
      .references(() => sellers.id),
    country: column.country().notNull(),
    title: text().notNull(),
    description: text().notNull(),
    type: text({ enum: serviceTypes }).notNull(),
    durationMin: integer().notNull(),
    priceMinor: column.amount().notNull(),
    capacity: integer().notNull(),
    hours: jsonb().$type<WeeklyHours>().notNull(),
    closedDates: jsonb().$type<Day[]>().notNull(),
    atHome: boolean().notNull(),
    photos: text().array().notNull(),
    searchText: text().notNull(),
    active: boolean().notNull().default(true),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    index().on(table.country, table.createdAt, table.id),
    index().on(table.country, table.type, table.createdAt, table.id),
    index().on(table.sellerId, table.createdAt, table.id),
    index().using('gin', table.searchText.op('gin_trgm_ops')),
    check(
      'services_positive',
      sql`${table.priceMinor} > 0 and ${table.capacity} > 0 and ${table.durationMin} > 0`,
    ),
  ],
);

/** A slot has a row only once somebody has reserved it. */
export const slots = pgTable(
  'slots',
  {
    id: uuid().primaryKey(),
    serviceId: uuid()
      .notNull()
      .references(() => services.id),
    start: column.instant().notNull(),
    end: column.instant().notNull(),
    booked: integer().notNull(),
    /** The service's capacity at the latest reservation. */
    capacity: integer().notNull(),
  },
  (table) => [
    index().on(table.serviceId, table.start),
    check('slots_within_capacity', sql`${table.booked} between 0 and ${table.capacity}`),
  ],
);

export type ServiceRow = typeof services.$inferSelect;
