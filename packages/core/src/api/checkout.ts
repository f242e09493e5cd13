import { z } from 'zod';
import { limits } from '../limits';
import { orderKinds, paymentMethods } from '../orders';
import { country, currency, id, latitude, longitude, optionalText, text } from './fields';
import { order } from './order-shapes';
import type { Contract, Held, Wire } from './route';

const cartItem = z.object({
  kind: z.enum(['product', 'service', 'ticket']),
  /** A product, a service or a ticket type. */
  refId: id,
  qty: z.int().min(1).max(limits.quantity),
  slotId: id.nullish(),
});
export type CartItem = Wire<typeof cartItem>;

const cartItems = z.array(cartItem).min(1).max(limits.cartLines);

const checkoutRequest = z.object({
  items: cartItems,
  addressId: id.nullish(),
  paymentMethod: z.enum(paymentMethods),
  points: z.int().min(0).default(0),
  /** The total that the shopper was shown. */
  expectedTotalMinor: z.int().min(0).nullish(),
  /** For the seller. */
  note: optionalText(limits.noteLength).nullish(),
});
export type CheckoutRequest = Held<typeof checkoutRequest>;
export type CheckoutBody = Wire<typeof checkoutRequest>;

const quoteRequest = checkoutRequest.partial({ paymentMethod: true });
export type QuoteRequest = Held<typeof quoteRequest>;

const price = z.object({
  subtotalMinor: z.int(),
  deliveryFeeMinor: z.int(),
  discountMinor: z.int(),
  roundingMinor: z.int(),
  pointsUsed: z.int(),
  pointsValueMinor: z.int(),
  totalMinor: z.int(),
  pointsToEarn: z.int(),
});

const quote = price.extend({
  orders: z.array(price.extend({ sellerId: id, sellerName: z.string(), currency })),
  currency,
  maxPoints: z.int(),
});
export type Quote = Wire<typeof quote>;

const basketLine = z.object({
  refId: id,
  title: z.string(),
  photo: z.string().nullable(),
  unitPriceMinor: z.int(),
  qty: z.int(),
  /** A product's stock, which may be below `qty`. Null for slots and tickets. */
  stock: z.int().nullable(),
});
export type BasketLine = Wire<typeof basketLine>;

const basketGroup = z.object({
  seller: z.object({
    id,
    name: z.string(),
    lat: latitude,
    lng: longitude,
    deliveryRadiusKm: z.number().nullable(),
    deliveryMinutes: z.int(),
  }),
  /** Why this seller cannot take the order at all. */
  obstacle: z.enum(['seller_paused', 'own_business']).nullable(),
  lines: z.array(basketLine),
  subtotalMinor: z.int(),
  deliveryFeeMinor: z.int(),
  freeDeliveryFromMinor: z.int().nullable(),
  acceptsTransfer: z.boolean(),
});
export type PreviewGroup = Wire<typeof basketGroup>;

/** Fits `Basket` in the pricing rules. */
const basketPreview = z.object({
  country,
  kind: z.enum(orderKinds),
  groups: z.array(basketGroup),
  /** Products that are no longer sold here. They are in no group. */
  gone: z.array(id),
  needsAddress: z.boolean(),
  pointsBalance: z.int(),
  walletBalanceMinor: z.int(),
  cardOffered: z.boolean(),
});
export type BasketPreview = Wire<typeof basketPreview>;

const checkoutResult = z.object({
  checkoutId: id,
  orders: z.array(order),
  /** The hosted card page. A card checkout lacks it when the provider could not be reached. */
  paymentUrl: z.string().optional(),
});
export type CheckoutResult = Wire<typeof checkoutResult>;

export const checkoutContract = {
  'POST /orders/preview': {
    access: 'public',
    summary: 'Current prices, stock and seller terms for a cart, reporting what is gone or short',
    body: z.object({ items: cartItems, country: country.optional() }),
    reply: basketPreview,
  },
  'POST /orders/quote': {
    access: 'user',
    summary: 'Prices a checkout, or refuses it as checking out would, reserving nothing',
    body: quoteRequest,
    reply: quote,
  },
  'POST /orders': {
    access: 'user',
    summary: 'Checks out: one order per seller, all or nothing. A key gives the same orders again',
    headers: z.object({ 'idempotency-key': text(200).optional() }),
    body: checkoutRequest,
    reply: checkoutResult,
  },
} satisfies Contract;
