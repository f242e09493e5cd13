import { orderActions } from '@city-market/core/order-transitions';
import { paymentMethods } from '@city-market/core/orders';
import { describe, expect, it, vi } from 'vitest';
import type { Client } from '../support/client';
import { listen } from '../support/live';
import {
  act,
  checkOut,
  deliver,
  dispatch,
  placeOrder,
  readOrder,
  topUp,
} from '../support/ordering';
import { useServer } from '../support/server';
import { auditAfterAll, balancesOf, first, givePoints, Scene } from './scene';

const server = useServer();
const scene = new Scene(server);
auditAfterAll(server);

const refusedAction = (
  actor: Client,
  { id }: { id: string },
  action: (typeof orderActions)[number],
) => actor.refusal(`POST /orders/:id/${action}`, { params: { id }, body: {} });

async function placed(options: Parameters<typeof placeOrder>[2] = {}) {
  const [shop, shopper] = [await scene.shop(), await scene.shopper()];
  if (options.points) await givePoints(scene, [shopper], options.points);
  if (options.paymentMethod === 'wallet') await topUp(shopper, 12_000);
  const item = await shop.product(20_000);
  return { shop, shopper, item, order: await placeOrder(shopper, [item], options) };
}

describe.each(paymentMethods)('goods paid by %s', (paymentMethod) => {
  it('complete after 48 hours, and refund with their points in proportion', async () => {
    const { shop, shopper, order } = await placed({ paymentMethod, points: 1_000 });
    expect(await deliver(shop.owner, order)).toMatchObject({
      paymentStatus: 'paid',
      paidMinor: 12_000,
      pointsOwedMinor: 10_000,
    });

    await server.advance({ hours: 47 });
    expect(await readOrder(shopper, order)).toMatchObject({
      status: 'delivered',
      pointsToEarn: 12,
    });
    await server.advance({ hours: 1 });
    const completed = await readOrder(shopper, order);
    expect(completed.history.map(({ status }) => status).slice(-6)).toEqual([
      'placed',
      'accepted',
      'ready',
      'out_for_delivery',
      'delivered',
      'completed',
    ]);
    expect(await balancesOf(shopper)).toEqual({ points: 12, wallet: 0 });

    await scene.refund(shopper, order, 6_000, 'original');
    await server.advance({ seconds: 1 });
    const channel = {
      cash: 'wallet',
      wallet: 'wallet',
      card: 'card',
      instant_transfer: 'transfer',
    }[paymentMethod];
    expect(await readOrder(shopper, order)).toMatchObject({
      paymentStatus: 'partially_refunded',
      pointsReturned: 500,
      pointsReversed: 6,
      refunds: [{ channel, status: channel === 'transfer' ? 'approved' : 'paid' }],
    });
    expect(await balancesOf(shopper)).toEqual({
      points: 506,
      wallet: channel === 'wallet' ? 6_000 : 0,
    });
  });

  it('give back stock, points and payment when rejected', async () => {
    const { shop, shopper, item, order } = await placed({ paymentMethod, points: 1_000 });
    const prepaid = paymentMethod === 'card' || paymentMethod === 'wallet';

    await act(shop.owner, order, 'reject', 'Closed today');
    await server.advance({ seconds: 1 });

    expect(await readOrder(shopper, order)).toMatchObject({
      status: 'rejected',
      cancelReason: 'Closed today',
      paymentStatus: prepaid ? 'refunded' : 'unpaid',
      refunds: prepaid ? [{ status: 'paid', amountMinor: 12_000, pointsReturned: 1_000 }] : [],
    });
    expect(await shop.stock(item)).toBe(10);
    expect(await balancesOf(shopper)).toEqual({
      points: 1_000,
      wallet: paymentMethod === 'wallet' ? 12_000 : 0,
    });
  });
});

describe('who may do what', () => {
  it('lets the shopper cancel only while placed, and keeps each role to its own actions', async () => {
    const { shop, shopper, order } = await placed();
    expect(await refusedAction(shop.owner, order, 'cancel')).toMatchObject({ status: 403 });
    expect(await refusedAction(shopper, order, 'accept')).toMatchObject({ status: 403 });

    await act(shop.owner, order, 'accept');
    const conflict = { status: 409, code: 'invalid_transition' };
    expect(await refusedAction(shopper, order, 'cancel')).toMatchObject(conflict);
    for (const action of ['accept', 'dispatch', 'deliver', 'fail', 'mark-paid'] as const) {
      expect(await refusedAction(shop.owner, order, action)).toMatchObject(conflict);
    }
  });

  it('shows an order to nobody else', async () => {
    const { order } = await placed({ paymentMethod: 'card' });
    const stranger = (await scene.shop()).owner;
    const bill = { params: { id: order.checkoutId }, body: { paymentMethod: 'cash' } };
    const refusals = await Promise.all([
      stranger.refusal('GET /orders/:id', { params: { id: order.id } }),
      stranger.refusal('POST /courier-pings', { body: { orderId: order.id, lat: 32, lng: 36 } }),
      stranger.refusal('GET /checkouts/:id', { params: bill.params }),
      ...['confirm', 'retry', 'method'].map((step) =>
        stranger.refusal(`POST /checkouts/:id/${step}` as 'POST /checkouts/:id/method', bill),
      ),
      ...orderActions.map((action) => refusedAction(stranger, order, action)),
    ]);
    expect(new Set(refusals.map(({ status }) => status))).toEqual(new Set([404]));
    expect((await stranger.call('GET /seller/orders')).items).toEqual([]);
  });

  it('lets a suspended seller finish what is open', async () => {
    const { shop, order } = await placed();
    await shop.suspend();
    expect(await deliver(shop.owner, order)).toMatchObject({ status: 'delivered' });
  });

  it('restocks a failed delivery', async () => {
    const { shop, item, order } = await placed();
    await dispatch(shop.owner, order);
    expect(await act(shop.owner, order, 'fail')).toMatchObject({
      status: 'cancelled',
      cancelCause: 'delivery_failed',
      toCollectMinor: 0,
    });
    expect(await shop.stock(item)).toBe(10);
  });
});

describe('an instant transfer', () => {
  const byTransfer = { paymentMethod: 'instant_transfer' } as const;

  it('shows where to pay, cannot leave the shop unpaid, and expires after a day', async () => {
    const { shop, shopper, order } = await placed(byTransfer);
    expect(order.transfer).toEqual({ alias: expect.any(String), reference: order.reference });
    await act(shop.owner, order, 'accept');
    await act(shop.owner, order, 'ready');
    expect(await refusedAction(shop.owner, order, 'dispatch')).toMatchObject({ status: 409 });

    await server.advance({ hours: 24 });
    expect(await readOrder(shopper, order)).toMatchObject({
      cancelCause: 'transfer_missing',
      refunds: [],
    });
  });

  it('goes to the operator, never to the wallet, when cancelled after it was paid', async () => {
    const { shop, shopper, order } = await placed(byTransfer);
    await act(shop.owner, order, 'mark-paid');
    expect(await act(shopper, order, 'cancel')).toMatchObject({
      paymentStatus: 'paid',
      refunds: [{ status: 'requested', cause: 'cancelled_transfer', amountMinor: 22_000 }],
    });
    expect(await balancesOf(shopper)).toMatchObject({ wallet: 0 });
  });

  it('opens a case when the shopper says it was sent, which the operator can honour', async () => {
    const { shop, shopper, order } = await placed(byTransfer);
    await act(shopper, order, 'transfer-sent');
    const { refunds } = await act(shop.owner, order, 'reject');
    expect(refunds).toMatchObject([{ status: 'requested', cause: 'claimed_transfer' }]);

    await scene.approve(first(refunds));
    expect(await readOrder(shopper, order)).toMatchObject({
      paidMinor: 22_000,
      refundedMinor: 22_000,
      refunds: [{ status: 'approved', channel: 'transfer' }],
    });
  });
});

describe('as time passes', () => {
  it('alerts the seller once after five minutes, and cancels after a day', async () => {
    const { shop, shopper, item, order } = await placed();
    const answered = await placeOrder(shopper, [item]);
    await act(shop.owner, answered, 'accept');
    const send = vi.fn<(message: { text: string }) => Promise<void>>(async () => {});
    Object.assign(server.context.messenger, { phone: send, email: send });
    const alertsFor = ({ reference }: { reference: string }) =>
      send.mock.calls.filter(([message]) => message.text.includes(reference));

    await server.advance({ minutes: 4 });
    expect(alertsFor(order)).toHaveLength(0);
    await server.advance({ hours: 23 });
    expect([alertsFor(order).length, alertsFor(answered).length]).toEqual([1, 0]);
    expect(await readOrder(shopper, order)).toMatchObject({ status: 'placed' });

    await server.advance({ hours: 1 });
    expect(await readOrder(shopper, order)).toMatchObject({ cancelCause: 'unanswered' });
    expect(await shop.stock(item)).toBe(9);
  });

  it('holds completion for an open refund, and then credits 20 points of 30', async () => {
    const [shop, shopper] = [await scene.shop(), await scene.shopper()];
    const order = await placeOrder(shopper, [await shop.product(28_000)]);
    await deliver(shop.owner, order);
    const body = { orderId: order.id, reason: 'Dented', amountMinor: 10_000, to: 'wallet' };
    const refund = await shopper.call('POST /refunds', { body });

    await server.advance({ days: 3 });
    expect(await readOrder(shopper, order)).toMatchObject({
      status: 'delivered',
      refundableUntil: null,
    });

    await scene.approve(refund);
    expect(await readOrder(shopper, order)).toMatchObject({ status: 'completed' });
    expect(await balancesOf(shopper)).toEqual({ points: 20, wallet: 10_000 });
  });

  it('shows the operator an order a week overdue, to find and cancel', async () => {
    const { shop, order } = await placed();
    const operator = await scene.operator();
    await act(shop.owner, order, 'accept');
    const listed = async (query = {}) =>
      (await operator.call('GET /operator/orders', { query: { limit: 100, ...query } })).items.map(
        ({ id }) => id,
      );

    await server.advance({ days: 7 });
    expect(await listed()).not.toContain(order.id);
    await server.advance({ days: 1 });
    expect(await listed()).toContain(order.id);
    const typed = ` #${order.reference.slice(0, 5)}-${order.reference.slice(5)}`.toLowerCase();
    expect(await listed({ reference: typed })).toEqual([order.id]);

    expect(await act(operator, order, 'cancel', 'Stuck')).toMatchObject({
      cancelCause: 'operator',
    });
    expect(await listed()).not.toContain(order.id);
    const { items } = await operator.call('GET /operator/decisions');
    expect(items[0]).toMatchObject({ action: 'order_cancelled', subjectLabel: order.reference });
  });
});

describe('bookings and tickets', () => {
  it('refunds 15 more, not 20, when the operator cancels a booking refunded by 5', async () => {
    const [shop, shopper] = [await scene.shop(), await scene.shopper()];
    await topUp(shopper, 20_000);
    const slot = await shop.slot(20_000);
    const order = await placeOrder(shopper, [slot], { paymentMethod: 'wallet' });
    await act(shop.owner, order, 'accept');
    await scene.refund(shopper, order, 5_000);

    const { refunds } = await act(await scene.operator(), order, 'cancel');

    expect(refunds.map(({ amountMinor }) => amountMinor)).toEqual([15_000, 5_000]);
    expect(await balancesOf(shopper)).toMatchObject({ wallet: 20_000 });
    expect(await placeOrder(shopper, [slot])).toMatchObject({ status: 'placed', addressId: null });
  });

  it('delivers a prepaid booking by itself, and leaves a cash one to the seller', async () => {
    const [shop, shopper] = [await scene.shop(), await scene.shopper()];
    const prepaid = await placeOrder(shopper, [await shop.slot(9_000)], { paymentMethod: 'card' });
    const cash = await placeOrder(shopper, [await shop.slot(7_000)]);
    for (const order of [prepaid, cash]) await act(shop.owner, order, 'accept');
    expect(await refusedAction(shop.owner, cash, 'deliver')).toMatchObject({ status: 409 });
    const query = { date: cash.startsAt?.slice(0, 10) };
    expect((await shop.owner.call('GET /seller/bookings', { query })).items).toHaveLength(2);

    await server.advance({ days: 6 });

    expect(await readOrder(shopper, prepaid)).toMatchObject({
      status: 'completed',
      deliveredAt: prepaid.endsAt,
    });
    expect(await act(shop.owner, cash, 'fail')).toMatchObject({ cancelCause: 'no_show' });
  });

  it('issues tickets only once they are paid, and completes them after the event', async () => {
    const [shop, shopper] = [await scene.shop(), await scene.shopper()];
    const seats = { ...(await shop.seat(5_000)), qty: 3 };
    const order = await placeOrder(shopper, [seats], { paymentMethod: 'instant_transfer' });
    expect((await shopper.call('GET /tickets')).items).toEqual([]);

    expect(await act(shop.owner, order, 'mark-paid')).toMatchObject({ status: 'accepted' });
    expect((await shopper.call('GET /tickets')).items).toHaveLength(3);

    await server.advance({ days: 6 });
    expect(await readOrder(shopper, order)).toMatchObject({
      status: 'completed',
      pointsEarned: 15,
    });
  });
});

describe('lists', () => {
  it('sorts orders into tabs, pages them, and hides unpaid cards from the seller', async () => {
    const { shop, shopper, item, order } = await placed();
    const cancelled = await act(shopper, await placeOrder(shopper, [item]), 'cancel');
    const booking = await act(
      shop.owner,
      await placeOrder(shopper, [await shop.slot(5_000)]),
      'accept',
    );
    const unpaid = first((await checkOut(shopper, [item], { paymentMethod: 'card' })).orders);
    const ids = ({ items }: { items: { id: string }[] }) => items.map(({ id }) => id);
    const mine = (query: object) => shopper.call('GET /orders', { query: { ...query } });
    const theirs = (tab?: string) => shop.owner.call('GET /seller/orders', { query: { tab } });

    expect(ids(await mine({ tab: 'past' }))).toEqual([cancelled.id]);
    expect(ids(await mine({ tab: 'bookings' }))).toEqual([booking.id]);
    const page = await mine({ tab: 'active', limit: 2 });
    const rest = await mine({ tab: 'active', cursor: page.nextCursor });
    expect([...ids(page), ...ids(rest)]).toEqual([unpaid.id, booking.id, order.id]);

    expect(ids(await theirs())).toEqual([booking.id, cancelled.id, order.id]);
    expect(ids(await theirs('new'))).toEqual([order.id]);
    expect(await shop.owner.call('GET /seller/order-counts')).toEqual({ new: 1, active: 1 });
  });
});

describe('tracking', () => {
  it('shows the courier to the shopper alone, live, and only on the road', async () => {
    const { shop, shopper, order } = await placed();
    const { lat, lng } = order.address ?? { lat: 0, lng: 0 };
    const ping = { body: { orderId: order.id, lat: lat + 4.99 / 111.195, lng } };
    expect(await shop.owner.refusal('POST /courier-pings', ping)).toMatchObject({ status: 409 });
    const { messages } = await listen(shopper);
    await dispatch(shop.owner, order);

    await shop.owner.call('POST /courier-pings', ping);

    const { courier, eta } = await readOrder(shopper, order);
    expect(courier).toMatchObject({ lat: ping.body.lat, lng });
    expect(Date.parse(eta ?? '') - Date.parse(courier?.at ?? '')).toBe(12 * 60_000);
    expect(await readOrder(await scene.operator(), order)).toMatchObject({ courier: null });
    await expect
      .poll(() => messages)
      .toMatchObject([
        { type: 'order', status: 'accepted', ownAction: false },
        { type: 'order', status: 'ready' },
        { type: 'order', status: 'out_for_delivery' },
        { type: 'courier', orderId: order.id, lng },
      ]);

    await act(shop.owner, order, 'deliver');
    expect(await readOrder(shopper, order)).toMatchObject({ courier: null });
  });
});
