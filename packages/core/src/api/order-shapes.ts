import { z } from 'zod';
import { orderActions, orderRoles } from '../order-transitions';
import {
  cancelCauses,
  orderKinds,
  orderStatuses,
  paymentMethods,
  paymentStatuses,
} from '../orders';
import { country, currency, id, instant, latitude, longitude } from './fields';
import { refund } from './refunds';
import { ownReview } from './reviews';
import type { Wire } from './route';

const orderItem = z.object({
  id,
  orderId: id,
  productId: id.nullable(),
  slotId: id.nullable(),
  ticketTypeId: id.nullable(),
  titleSnapshot: z.string(),
  photo: z.string().nullable(),
  unitPriceMinor: z.int(),
  qty: z.int(),
});
export type OrderItem = Wire<typeof orderItem>;

/** The address as it stood at checkout. */
const orderAddress = z.object({
  label: z.string(),
  line: z.string(),
  city: z.string(),
  lat: latitude,
  lng: longitude,
  /** False for a typed address, whose point is only its city's centre. */
  pinned: z.boolean(),
  phone: z.string(),
});
export type OrderAddress = Wire<typeof orderAddress>;

export const order = z.object({
  id,
  /** What people quote, and what a transfer's note must say. */
  reference: z.string(),
  checkoutId: id,
  shopperId: id,
  sellerId: id,
  sellerName: z.string(),
  kind: z.enum(orderKinds),
  status: z.enum(orderStatuses),
  items: z.array(orderItem),
  serviceId: id.nullable(),
  eventId: id.nullable(),
  addressId: id.nullable(),
  address: orderAddress.nullable(),
  note: z.string().nullable(),

  country,
  currency,
  paymentMethod: z.enum(paymentMethods),
  paymentStatus: z.enum(paymentStatuses),
  subtotalMinor: z.int(),
  deliveryFeeMinor: z.int(),
  discountMinor: z.int(),
  totalMinor: z.int(),
  paidMinor: z.int(),
  refundedMinor: z.int(),
  /** Cash for the seller to take on delivery. */
  toCollectMinor: z.int(),
  /** Where to send an instant transfer, for orders paid that way. */
  transfer: z.object({ alias: z.string(), reference: z.string() }).nullable(),

  pointsUsed: z.int(),
  pointsValueMinor: z.int(),
  /** The value of the points that were not returned, which the platform owes the seller. */
  pointsOwedMinor: z.int(),
  /** What completion will credit. 0 once the order has ended. */
  pointsToEarn: z.int(),
  pointsEarned: z.int(),
  pointsReturned: z.int(),
  pointsReversed: z.int(),

  createdAt: instant,
  placedAt: instant.nullable(),
  transferSentAt: instant.nullable(),
  /** When the slot or the event starts. */
  startsAt: instant.nullable(),
  endsAt: instant.nullable(),
  eta: instant.nullable(),
  deliveredAt: instant.nullable(),
  /** When the order is cancelled unless its card payment, answer or transfer arrives. */
  expiresAt: instant.nullable(),
  /** When its points are due: exact once it is delivered, and an estimate before. */
  completesAt: instant.nullable(),
  cancelCause: z.enum(cancelCauses).nullable(),
  /** The words of whoever called it off. */
  cancelReason: z.string().nullable(),
});
export type Order = Wire<typeof order>;

/** An order in a seller's or an operator's list. */
export const queuedOrder = order.extend({ shopperName: z.string() });
export type QueuedOrder = Wire<typeof queuedOrder>;

export const orderDetail = order.extend({
  /** What the viewer is to this order, and what they may do to it now. */
  role: z.enum(orderRoles),
  actions: z.array(z.enum(orderActions)),
  /** Each status reached, oldest first. */
  history: z.array(z.object({ status: z.enum(orderStatuses), at: instant })),
  seller: z.object({
    id,
    name: z.string(),
    phone: z.string().nullable(),
    lat: latitude,
    lng: longitude,
  }),
  shopper: z.object({ id, name: z.string(), phone: z.string().nullable() }),
  /** Only for the shopper, and only while the order is out for delivery. */
  courier: z.object({ lat: latitude, lng: longitude, at: instant }).nullable(),
  refunds: z.array(refund),
  /** The last moment to ask for a refund, while the viewer may ask for one. */
  refundableUntil: instant.nullable(),
  /** The shopper's reviews of its items. Empty for anyone else. */
  reviews: z.array(ownReview),
});
export type OrderDetail = Wire<typeof orderDetail>;
