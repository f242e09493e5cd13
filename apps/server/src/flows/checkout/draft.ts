import type { CheckoutRequest } from '@city-market/core/api/checkout';
import type { OrderAddress } from '@city-market/core/api/order-shapes';
import { countries } from '@city-market/core/countries';
import { minutesAfter } from '@city-market/core/order-timers';
import type { Price } from '@city-market/core/pricing';
import type { AddressRow } from '../../modules/accounts';
import {
  newReference,
  type CheckoutRow,
  type OrderItemRow,
  type OrderRow,
} from '../../modules/orders';
import { newId } from '../../platform/database/columns';
import { found } from '../../platform/http/api-error';
import type { Group } from './basket';
import type { Offer } from './quote';

export interface Draft {
  orders: OrderRow[];
  items: OrderItemRow[];
}

function snapshotOf({ label, line, city, lat, lng, pinned, phone }: AddressRow): OrderAddress {
  return { label, line, city, lat, lng, pinned, phone };
}

function draftOrder(
  checkout: CheckoutRow,
  { basket, address }: Offer,
  { paymentMethod, note }: CheckoutRequest,
  { seller }: Group,
  price: Price,
): OrderRow {
  const { createdAt, country } = checkout;
  const {
    serviceId = null,
    eventId = null,
    startsAt = null,
    endsAt = null,
  } = basket.selection.occasion;
  const status = paymentMethod === 'card' ? 'pending_payment' : 'placed';
  const paid = paymentMethod === 'wallet';
  const dueAt = endsAt ?? startsAt ?? minutesAfter(createdAt, seller.deliveryMinutes);
  return {
    id: newId(),
    reference: newReference(),
    checkoutId: checkout.id,
    shopperId: checkout.shopperId,
    sellerId: seller.id,
    sellerOwnerId: seller.ownerId,
    sellerName: seller.name,
    kind: basket.kind,
    status,
    history: [{ status, at: createdAt.toISOString() }],
    serviceId,
    eventId,
    addressId: address && address.id,
    address: address && snapshotOf(address),
    note: note || null,

    country,
    currency: countries[country].currency,
    paymentMethod,
    paymentStatus: paid ? 'paid' : 'unpaid',
    subtotalMinor: price.subtotalMinor,
    deliveryFeeMinor: price.deliveryFeeMinor,
    discountMinor: price.discountMinor,
    roundingMinor: price.roundingMinor,
    totalMinor: price.totalMinor,
    paidMinor: paid ? price.totalMinor : 0,
    refundedMinor: 0,
    cardPaymentId: null,
    transferAlias: seller.transferAlias,

    pointsUsed: price.pointsUsed,
    pointsEarned: 0,
    pointsReturned: 0,
    pointsReversed: 0,

    createdAt,
    placedAt: status === 'placed' ? createdAt : null,
    transferSentAt: null,
    startsAt,
    endsAt,
    dueAt,
    eta: basket.kind === 'goods' ? dueAt : null,
    deliveredAt: null,
    completedAt: null,
    cancelCause: null,
    cancelReason: null,
  };
}

function draftItems(orderId: string, { lines }: Group): OrderItemRow[] {
  return lines.map(({ listing, title, photo, unitPriceMinor, qty }) => ({
    id: newId(),
    orderId,
    productId: null,
    slotId: null,
    ticketTypeId: null,
    ...listing,
    titleSnapshot: title,
    photo,
    unitPriceMinor,
    qty,
  }));
}

/** The whole rows that a checkout inserts, so that nothing has to be read back. */
export function draftOrders(checkout: CheckoutRow, offer: Offer, request: CheckoutRequest): Draft {
  const drafts = offer.basket.groups.map((group, position) => {
    const price = found(offer.pricing.orders[position]);
    const order = draftOrder(checkout, offer, request, group, price);
    return { order, items: draftItems(order.id, group) };
  });
  return {
    orders: drafts.map((draft) => draft.order),
    items: drafts.flatMap((draft) => draft.items),
  };
}
