import type { CartItem } from '@city-market/core/api/checkout';
import { minorPerUnit, type CountryCode } from '@city-market/core/countries';
import { weekdays } from '@city-market/core/slots';
import { afterAll, expect } from 'vitest';
import { auditLedgers } from '../../src/flows/audit-ledgers';
import { makeProduct } from '../support/catalogue';
import type { Client } from '../support/client';
import { checkoutInput, deliver, placeOrder, productLine } from '../support/ordering';
import { makeSeller, operator, signIn } from '../support/people';
import type { TestServer } from '../support/server';

const dayMs = 86_400_000;

export function first<Item>(items: Item[]) {
  const [item] = items;
  if (item === undefined) throw new Error('The list is empty');
  return item;
}

/** A verified business that charges 2000 minor units for delivery, and lists things as cart lines. */
class Shop {
  constructor(
    readonly id: string,
    readonly owner: Client,
    private readonly scene: Scene,
  ) {}

  async product(priceMinor: number, stock = 10) {
    return productLine(await makeProduct(this.owner, { priceMinor, stock }));
  }

  /** A slot with one place, the day after tomorrow. */
  async slot(priceMinor: number): Promise<CartItem> {
    const hours = Object.fromEntries(weekdays.map((day) => [day, ['10:00', '18:00']]));
    const body = {
      title: 'Haircut',
      type: 'salon',
      durationMin: 60,
      capacity: 1,
      hours,
      priceMinor,
    };
    const { id } = await this.owner.call('POST /seller/services', { body });
    const query = { date: (await this.inTwoDays()).slice(0, 10) };
    const { items } = await this.owner.call('GET /services/:id/slots', { params: { id }, query });
    return { kind: 'service', refId: id, slotId: first(items).id, qty: 1 };
  }

  /** A seat at an event in two days. */
  async seat(priceMinor: number, quantity = 10): Promise<CartItem> {
    const venue = { title: 'Oud night', venue: 'Odeon', lat: 31.95, lng: 35.94, photos: [] };
    const ticketTypes = [{ name: 'Stalls', priceMinor, quantity }];
    const body = { ...venue, startsAt: await this.inTwoDays(), ticketTypes };
    const event = await this.owner.call('POST /seller/events', { body });
    return { kind: 'ticket', refId: first(event.ticketTypes).id, qty: 1 };
  }

  async stock({ refId: id }: CartItem) {
    return (await this.owner.call('GET /seller/products/:id', { params: { id } })).stock;
  }

  edit({ refId: id }: CartItem, body: object) {
    return this.owner.call('PATCH /seller/products/:id', { params: { id }, body });
  }

  withdraw({ refId: id }: CartItem) {
    return this.owner.call('DELETE /seller/products/:id', { params: { id } });
  }

  configure(body: object) {
    return this.owner.call('PATCH /seller', { body });
  }

  async suspend() {
    const input = { params: { id: this.id }, body: { status: 'suspended', reason: 'Complaints' } };
    await (await this.scene.operator()).call('POST /operator/sellers/:id/decision', input);
  }

  private async inTwoDays() {
    return new Date((await this.owner.now()).getTime() + 2 * dayMs).toISOString();
  }
}

/** The people around an order. */
export class Scene {
  constructor(readonly server: Client) {}

  operator() {
    return operator(this.server);
  }

  shopper(country: CountryCode = 'JO') {
    return signIn(this.server, { country });
  }

  async shop(country: CountryCode = 'JO') {
    const terms = { country, deliveryFeeMinor: 2_000, transferAlias: 'oliveshop' };
    const owner = await makeSeller(this.server, terms);
    return new Shop(owner.seller.id, owner, this);
  }

  async approve({ id }: { id: string }) {
    const input = { params: { id }, body: { status: 'approved' } };
    return (await this.operator()).call('POST /operator/refunds/:id/decision', input);
  }

  async refund(shopper: Client, order: { id: string }, amountMinor: number, to = 'wallet') {
    const body = { orderId: order.id, reason: 'Not as described', amountMinor, to };
    return this.approve(await shopper.call('POST /refunds', { body }));
  }
}

/** Earns each Jordanian shopper the points with a real order, which moves the clock two days. */
export async function givePoints(scene: Scene, shoppers: Client[], points: number) {
  const shop = await scene.shop();
  const item = await shop.product(points * minorPerUnit('JO') - 2_000, shoppers.length);
  for (const shopper of shoppers) {
    await deliver(shop.owner, await placeOrder(shopper, [item], { paymentMethod: 'card' }));
  }
  await scene.server.advance({ hours: 48 });
}

export async function balancesOf(shopper: Client) {
  const [points, wallet] = [await shopper.call('GET /points'), await shopper.call('GET /wallet')];
  return { points: points.balance, wallet: wallet.balanceMinor };
}

export async function refusalOf(...checkout: Parameters<typeof checkoutInput>) {
  return checkout[0].refusal('POST /orders', await checkoutInput(...checkout));
}

/** Whatever a file's tests did, the books balance at the end of it. */
export function auditAfterAll(server: TestServer) {
  afterAll(async () => expect(await auditLedgers(server.context.db)).toEqual([]));
}
