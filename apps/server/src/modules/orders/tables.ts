import type { OrderAddress } from '@city-market/core/api/order-shapes';
import {
  cancelCauses,
  orderKinds,
  orderStatuses,
  paymentMethods,
  paymentStatuses,
  type OrderStatus,
} from '@city-market/core/orders';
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
import { users } from '../accounts/tables';
import { sellers } from '../sellers/tables';

// Partial indexes apply only to queries that repeat their condition, so both read it from here.
export const isActive = sql`status in ('pending_payment', 'placed', 'accepted', 'ready', 'out_for_delivery')`;
export const isUnderWay = sql`status in ('accepted', 'ready', 'out_for_delivery')`;
export const isUnfinished = sql`status not in ('completed', 'cancelled', 'rejected')`;

/** One press of Confirm, or one wallet top-up: the thing that a card payment pays for. */
export const checkouts = pgTable(
  'checkouts',
  {
    id: column.id(),
    shopperId: uuid()
      .notNull()
      .references(() => users.id),
    country: column.country().notNull(),
    idempotencyKey: text(),
    requestHash: text(),
    topUpMinor: column.amount(),
    createdAt: column.instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.shopperId, table.idempotencyKey)],
);

export const orders = pgTable(
  'orders',
  {
    id: column.id(),
    reference: text().notNull(),
    checkoutId: uuid()
      .notNull()
      .references(() => checkouts.id),
    shopperId: uuid()
      .notNull()
      .references(() => users.id),
    sellerId: uuid()
      .notNull()
      .references(() => sellers.id),
    sellerOwnerId: uuid().notNull(),
    sellerName: text().notNull(),
    kind: text({ enum: orderKinds }).notNull(),
    status: text({ enum: orderStatuses }).notNull(),
    history: jsonb().$type<{ status: OrderStatus; at: string }[]>().notNull(),
    serviceId: uuid(),
    eventId: uuid(),
    addressId: uuid(),
    address: jsonb().$type<OrderAddress>(),
    note: text(),

    country: column.country().notNull(),
    currency: column.currency().notNull(),
    paymentMethod: text({ enum: paymentMethods }).notNull(),
    paymentStatus: text({ enum: paymentStatuses }).notNull(),
    subtotalMinor: column.amount().notNull(),
    deliveryFeeMinor: column.amount().notNull(),
    discountMinor: column.amount().notNull(),
    /** The part of the discount that only a card payment gets. */
    roundingMinor: column.amount().notNull().default(0),
    totalMinor: column.amount().notNull(),
    paidMinor: column.amount().notNull().default(0),
    refundedMinor: column.amount().notNull().default(0),
    cardPaymentId: uuid(),
    transferAlias: text(),

    pointsUsed: column.amount().notNull().default(0),
    pointsEarned: column.amount().notNull().default(0),
    pointsReturned: column.amount().notNull().default(0),
    pointsReversed: column.amount().notNull().default(0),

    createdAt: column.instant().notNull(),
    placedAt: column.instant(),
    transferSentAt: column.instant(),
    startsAt: column.instant(),
    endsAt: column.instant(),
    /** When it was promised. Unlike the ETA, this does not follow the courier. */
    dueAt: column.instant().notNull(),
    eta: column.instant(),
    deliveredAt: column.instant(),
    completedAt: column.instant(),
    cancelCause: text({ enum: cancelCauses }),
    cancelReason: text(),
  },
  (table) => [
    uniqueIndex().on(table.reference),
    index().on(table.checkoutId),
    index().on(table.shopperId, table.createdAt, table.id),
    index().on(table.sellerId, table.createdAt, table.id),
    index('orders_unfinished_by_shopper')
      .on(table.shopperId, table.createdAt, table.id)
      .where(isUnfinished),
    index('orders_active_by_seller').on(table.sellerId, table.createdAt, table.id).where(isActive),
    index('orders_under_way').on(table.dueAt, table.id).where(isUnderWay),
    index('orders_bookings')
      .on(table.sellerId, table.startsAt, table.id)
      .where(sql`kind = 'booking'`),
    index('orders_by_event')
      .on(table.eventId)
      .where(sql`event_id is not null`),
    check('orders_total_positive', sql`total_minor > 0`),
    check('orders_paid_in_full_or_not', sql`paid_minor in (0, total_minor)`),
    check('orders_refunds_within_payment', sql`refunded_minor between 0 and paid_minor`),
    check('orders_returns_within_points', sql`points_returned between 0 and points_used`),
    check('orders_reversals_within_points', sql`points_reversed between 0 and points_earned`),
  ],
);

/** A snapshot. It has no foreign key to its listing, which would add a lock on a contended row. */
export const orderItems = pgTable(
  'order_items',
  {
    id: column.id(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    productId: uuid(),
    slotId: uuid(),
    ticketTypeId: uuid(),
    titleSnapshot: text().notNull(),
    photo: text(),
    unitPriceMinor: column.amount().notNull(),
    qty: integer().notNull(),
  },
  (table) => [
    index().on(table.orderId),
    check('order_items_qty_positive', sql`qty > 0`),
    check('order_items_one_listing', sql`num_nonnulls(product_id, slot_id, ticket_type_id) = 1`),
  ],
);

export type CheckoutRow = typeof checkouts.$inferSelect;
export type OrderRow = typeof orders.$inferSelect;
export type OrderItemRow = typeof orderItems.$inferSelect;
