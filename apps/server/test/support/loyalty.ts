import { randomUUID } from 'node:crypto';
import type { CartItem, CheckoutBody } from '@city-market/core/api/checkout';
import type { RefundDecision } from '@city-market/core/api/refunds';
import { minorPerUnit, type CountryCode } from '@city-market/core/countries';
import type { Language } from '@city-market/core/language';
import type { OrderKind, PaymentMethod } from '@city-market/core/orders';
import type { RefundDestination } from '@city-market/core/refunds';
import { weekdays } from '@city-market/core/slots';
import type { Client } from './client';
import { act, deliver, productLine, readOrder, settleCard, topUp } from './ordering';
import { makeAddress, makeSeller, operator, signIn, type Person } from './people';

export const hours = (count: number) => count * 3_600;
export const days = (count: number) => hours(24 * count);

const aliases = { JO: 'oliveshop', EG: 'olive@instapay', DZ: '00799999000000000012' };

type Placed = { id: string; sellerId: string };

interface Goods {
  kind?: OrderKind;
  /** From the seller who charges 2,000 minor units for delivery. The others deliver free. */
  withFee?: boolean;
  productId?: string;
}

/** `accepted`, or the status and code that the call was refused with. */
export function refusalOf(call: Promise<unknown>) {
  return call.then(
    () => 'accepted',
    (error: Error & { status?: number; code?: string }) => {
      if (!error.status) throw error;
      return `${error.status} ${error.code}`;
    },
  );
}

export class Shopper {
  call: Client['call'];

  constructor(
    readonly client: Person,
    private readonly market: Market,
  ) {
    this.call = client.call.bind(client);
  }

  points() {
    return this.call('GET /points');
  }

  wallet() {
    return this.call('GET /wallet');
  }

  topUp(amountMinor: number) {
    return topUp(this.client, amountMinor);
  }

  /** A cash checkout of one new listing at each price, each from a different seller. */
  async cart(prices: number[], goods: Goods = {}): Promise<CheckoutBody> {
    const { country } = await this.call('GET /me');
    const saved = (await this.call('GET /addresses')).items.find((row) => row.country === country);
    const address = saved ?? (await makeAddress(this.client));
    const items: CartItem[] = [];
    for (const [seller, price] of prices.entries()) {
      items.push(await this.market.line(country, price, { ...goods, seller }));
    }
    return { items, addressId: address.id, paymentMethod: 'cash' };
  }

  checkOut(body: CheckoutBody, key: string = randomUUID()) {
    return this.call('POST /orders', { body, headers: { 'idempotency-key': key } });
  }

  /** One order. A card or a transfer is paid straight away, unless `unpaid`. */
  async buy(
    price: number,
    how: Goods & { points?: number; method?: PaymentMethod; unpaid?: true } = {},
  ) {
    const { points, method: paymentMethod = 'cash' } = how;
    const checkout = await this.checkOut({
      ...(await this.cart([price], how)),
      paymentMethod,
      points,
    });
    const [order] = checkout.orders;
    if (!order) throw new Error('The checkout made no order');
    if (paymentMethod === 'card') await settleCard(this.client, checkout);
    if (paymentMethod === 'instant_transfer' && !how.unpaid) {
      await act(this.market.sellerOf(order), order, 'mark-paid');
    }
    return readOrder(this.client, order);
  }

  askRefund(
    { id: orderId }: { id: string },
    amountMinor: number,
    to: RefundDestination = 'wallet',
  ) {
    return this.call('POST /refunds', { body: { orderId, reason: 'Damaged', amountMinor, to } });
  }
}

/** Sellers in every country, made when first needed, and the operator. */
export class Market {
  operator: Client;
  private readonly sellers = new Map<string, ReturnType<typeof makeSeller>>();
  private readonly owners = new Map<string, Client>();

  constructor(private readonly server: Client) {
    this.operator = server;
  }

  async open() {
    this.operator = await operator(this.server);
    return this;
  }

  /** Points are earned with a real order, which moves the clock two days. */
  async shopper({ country = 'JO' as CountryCode, lang = 'en' as Language, points = 0 } = {}) {
    const shopper = new Shopper(await signIn(this.server, { country, lang }), this);
    if (points > 0) {
      await this.complete(await shopper.buy(points * minorPerUnit(country), { method: 'card' }));
    }
    return shopper;
  }

  private async seller(country: CountryCode, which: number | 'withFee') {
    const key = `${country} ${which}`;
    const terms = {
      country,
      transferAlias: aliases[country],
      deliveryFeeMinor: which === 'withFee' ? 2_000 : 0,
    };
    const making = this.sellers.get(key) ?? makeSeller(this.server, terms);
    this.sellers.set(key, making);
    const owner = await making;
    this.owners.set(owner.seller.id, owner);
    return owner;
  }

  sellerOf({ sellerId }: { sellerId: string }) {
    const owner = this.owners.get(sellerId);
    if (!owner) throw new Error('That order is from no seller of this market');
    return owner;
  }

  async product(
    country: CountryCode,
    priceMinor: number,
    { stock = 10, seller = 0, withFee = false } = {},
  ) {
    const owner = await this.seller(country, withFee ? 'withFee' : seller);
    const listing = {
      title: 'Kettle',
      description: '',
      category: 'home',
      condition: 'new',
    } as const;
    const body = { ...listing, photos: [], priceMinor, stock };
    return (await owner.call('POST /seller/products', { body })).id;
  }

  /** A product, or a slot or a seat three days from now. */
  async line(
    country: CountryCode,
    priceMinor: number,
    goods: Goods & { seller: number },
  ): Promise<CartItem> {
    if (!goods.kind || goods.kind === 'goods') {
      return productLine({
        id: goods.productId ?? (await this.product(country, priceMinor, goods)),
      });
    }
    const owner = await this.seller(country, goods.seller);
    const startsAt = new Date((await this.server.now()).getTime() + days(3) * 1_000).toISOString();
    if (goods.kind === 'tickets') {
      const { lat, lng } = owner.seller;
      const ticketTypes = [{ name: 'Seat', priceMinor, quantity: 5 }];
      const body = { title: 'Concert', venue: 'Hall', lat, lng, startsAt, photos: [], ticketTypes };
      const event = await owner.call('POST /seller/events', { body });
      return { kind: 'ticket', refId: String(event.ticketTypes[0]?.id), qty: 1 };
    }
    const open = Object.fromEntries(weekdays.map((day) => [day, ['10:00', '12:00']]));
    const body = {
      title: 'Wash',
      type: 'car_wash',
      durationMin: 60,
      capacity: 1,
      hours: open,
      priceMinor,
    };
    const { id } = await owner.call('POST /seller/services', { body });
    const query = { date: startsAt.slice(0, 10) };
    const { items } = await owner.call('GET /services/:id/slots', { params: { id }, query });
    return { kind: 'service', refId: id, slotId: items[0]?.id, qty: 1 };
  }

  /** Moves the clock and gives its new time. Sellers and the operator stay signed in. */
  async wait(seconds: number) {
    await this.server.advance({ seconds });
    if (seconds > days(3)) {
      for (const person of [this.operator, ...this.owners.values()]) await person.call('GET /me');
    }
    return (await this.server.now()).getTime();
  }

  act(actor: Client | Shopper, order: { id: string }, action: Parameters<typeof act>[2]) {
    return act(actor instanceof Shopper ? actor.client : actor, order, action);
  }

  settleCard(checkoutId: string, outcome: 'paid' | 'failed') {
    return settleCard(this.server, { checkoutId }, { outcome });
  }

  /** For goods whose transfer, if they have one, has already been marked paid. */
  deliver(order: Placed) {
    return deliver(this.sellerOf(order), { id: order.id, paymentMethod: 'cash' });
  }

  async complete(order: Placed) {
    await this.deliver(order);
    await this.wait(hours(48) + 1);
  }

  decide(id: string, body: RefundDecision) {
    return this.operator.call('POST /operator/refunds/:id/decision', { params: { id }, body });
  }

  async refund(shopper: Shopper, ...request: Parameters<Shopper['askRefund']>) {
    return this.decide((await shopper.askRefund(...request)).id, { status: 'approved' });
  }
}
