import { randomUUID } from 'node:crypto';
import type { CartItem } from '@city-market/core/api/checkout';
import type { Order } from '@city-market/core/api/order-shapes';
import type { OrderAction } from '@city-market/core/order-transitions';
import { paymentMethods } from '@city-market/core/orders';
import fc from 'fast-check';
import { expect } from 'vitest';
import type { Client } from '../support/client';
import type { Fleet } from './fleet';

export interface Market {
  operator: Client;
  owners: Map<string, Client>;
  products: CartItem[];
}

/** What the servers have said, which must all still be true at the end. */
export class Acknowledged {
  readonly orders: { id: string; key: string }[] = [];
  readonly calledOff: string[] = [];
  readonly refunds: { id: string; amountMinor: number }[] = [];
  checkouts = 0;

  get operations() {
    return this.checkouts + this.calledOff.length + this.refunds.length;
  }
}

function trips({ products }: Market) {
  return fc.record({
    items: fc.shuffledSubarray(products, { minLength: 1, maxLength: 3 }),
    qty: fc.integer({ min: 1, max: 3 }),
    paymentMethod: fc.constantFrom(...paymentMethods),
    points: fc.nat(20),
    ending: fc.constantFrom('cancel', 'reject', 'refund', 'refund', 'accept'),
    refundPercent: fc.constantFrom(25, 60, 100),
    to: fc.constantFrom('wallet', 'original'),
  });
}
type Trip = ReturnType<typeof trips> extends fc.Arbitrary<infer Value> ? Value : never;

/** One shopper's seeded run of checkouts, each followed by a cancellation or a refund, mostly. */
export class Traffic {
  constructor(
    private readonly fleet: Fleet,
    private readonly market: Market,
    private readonly told: Acknowledged,
    private readonly shopper: Client,
    private readonly addressId: string | null | undefined,
  ) {}

  async runUntil(finished: () => boolean, seed: number) {
    for (let round = 0; !finished(); round++) {
      for (const trip of fc.sample(trips(this.market), { seed: seed * 1e6 + round, numRuns: 2 })) {
        for (const order of await this.checkOut(trip)) await this.finish(order, trip);
      }
    }
  }

  private async checkOut({ items, qty, paymentMethod, points }: Trip) {
    const key = randomUUID();
    const { status, body } = await this.fleet.insist(this.shopper, 'POST /orders', {
      headers: { 'idempotency-key': key },
      body: {
        items: items.map((item) => ({ ...item, qty })),
        addressId: this.addressId,
        paymentMethod,
        points,
      },
    });
    if (status !== 200) {
      expect(['out_of_stock', 'points_unavailable', 'insufficient_wallet']).toContain(body.code);
      return [];
    }
    this.told.checkouts++;
    this.told.orders.push(...body.orders.map(({ id }) => ({ id, key })));
    if (paymentMethod !== 'card') return body.orders;

    // With no page the orders are left to expire.
    if (!body.paymentUrl) return [];
    const paying = { params: { checkoutId: body.checkoutId }, body: { outcome: 'paid' } };
    const paid = await this.fleet.insist(
      this.shopper,
      'POST /sandbox/payments/:checkoutId',
      paying,
    );
    expect(paid.status).toBe(200);
    return body.orders;
  }

  /** A retry of an action whose answer was lost finds that the order has already moved. */
  private async act({ id, sellerId }: Order, action: OrderAction) {
    const actor = action === 'cancel' ? this.shopper : this.market.owners.get(sellerId);
    if (!actor) throw new Error('The order belongs to no known shop');
    const input = { params: { id }, body: {} };
    const { body } = await this.fleet.insist(actor, `POST /orders/:id/${action}`, input);
    expect([undefined, 'invalid_transition']).toContain(body.code);
  }

  private async finish(order: Order, trip: Trip) {
    if (trip.ending === 'refund') return this.deliverAndRefund(order, trip);
    await this.act(order, trip.ending);
    if (trip.ending !== 'accept') this.told.calledOff.push(order.id);
  }

  private async deliverAndRefund(order: Order, { refundPercent, to }: Trip) {
    if (order.paymentMethod === 'instant_transfer') await this.act(order, 'mark-paid');
    for (const step of ['accept', 'ready', 'dispatch', 'deliver'] as const)
      await this.act(order, step);

    const amountMinor = Math.floor((order.totalMinor * refundPercent) / 100);
    const request = { orderId: order.id, reason: 'Damaged', amountMinor, to };
    await this.fleet.insist(this.shopper, 'POST /refunds', { body: request });
    const read = { params: { id: order.id } };
    const { refunds } = (await this.fleet.insist(this.shopper, 'GET /orders/:id', read)).body;
    expect(refunds).toMatchObject([{ status: 'requested', amountMinor }]);

    const id = refunds[0]?.id ?? '';
    const approval = { params: { id }, body: { status: 'approved' } };
    await this.fleet.insist(this.market.operator, 'POST /operator/refunds/:id/decision', approval);
    this.told.refunds.push({ id, amountMinor });
  }
}
