import { doublePrecision, pgTable, uuid } from 'drizzle-orm/pg-core';
import { column } from '../../platform/database/columns';
import { orders } from '../orders/tables';

/** Only the latest position is kept, and only while the order is out for delivery. */
export const courierPings = pgTable('courier_pings', {
  orderId: uuid()
    .primaryKey()
    .references(() => orders.id),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  at: column.instant().notNull(),
});
