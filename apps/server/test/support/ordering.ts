import { randomUUID } from 'node:crypto';
import type { CartItem, CheckoutBody } from '@city-market/core/api/checkout';
import type { Order } from '@city-market/core/api/order-shapes';
import type { OrderAction } from '@city-market/core/order-transitions';
import type { Client } from './client';
import { makeAddress } from './people';

type Identified = { id: string };
type Options = Partial<Omit<CheckoutBody, 'items'>>;

export function productLine({ id }: Identified, qty = 1): CartItem {
  return { kind: 'product', refId: id, qty };
}

/** The input of `POST /orders`: cash to the shopper's first address, made if they have none. */
export async function checkoutInput(shopper: Client, items: CartItem[], options: Options = {}) {
  const addressId =
    'addressId' in options
      ? options.addressId
      : ((await shopper.call('GET /addresses')).items[0] ?? (await makeAddress(shopper))).id;
  return {
    headers: { 'idempotency-key': randomUUID() },
    body: { items, paymentMethod: 'cash', points: 0, ...options, addressId },
  };
}

export async function checkOut(shopper: Client, items: CartItem[], options?: Options) {
  return shopper.call('POST /orders', await checkoutInput(shopper, items, options));
}

export function readOrder(viewer: Client, { id }: Identified) {
  return viewer.call('GET /orders/:id', { params: { id } });
}

/** Settles the stand-in card page of a checkout, an order or a top-up. */
export function settleCard(
  client: Client,
  { checkoutId }: { checkoutId: string },
  body: { outcome: 'paid' | 'failed'; notify?: boolean } = { outcome: 'paid' },
) {
  return client.call('POST /sandbox/payments/:checkoutId', { params: { checkoutId }, body });
}

/** Checks out with one seller. A card is paid too, so the order is always past `pending_payment`. */
export async function placeOrder(shopper: Client, items: CartItem[], options?: Options) {
  const checkout = await checkOut(shopper, items, options);
  if (checkout.paymentUrl) await settleCard(shopper, checkout);
  const [order] = checkout.orders;
  if (!order) throw new Error('The checkout made no order');
  return readOrder(shopper, order);
}

export function act(actor: Client, { id }: Identified, action: OrderAction, reason?: string) {
  return actor.call(`POST /orders/:id/${action}`, { params: { id }, body: { reason } });
}

/** Takes placed goods as far as the road, marking a transfer paid on the way. */
export async function dispatch(seller: Client, order: Pick<Order, 'id' | 'paymentMethod'>) {
  await act(seller, order, 'accept');
  if (order.paymentMethod === 'instant_transfer') await act(seller, order, 'mark-paid');
  await act(seller, order, 'ready');
  return act(seller, order, 'dispatch');
}

/** Takes placed goods to the door. They complete once the clock has moved 48 hours. */
export async function deliver(seller: Client, order: Pick<Order, 'id' | 'paymentMethod'>) {
  return act(seller, await dispatch(seller, order), 'deliver');
}

export async function topUp(shopper: Client, amountMinor: number) {
  await settleCard(shopper, await shopper.call('POST /wallet/top-ups', { body: { amountMinor } }));
}
