import type { CountryCode } from '@city-market/core/countries';
import { wallClock } from '@city-market/core/zoned-time';
import { describe, expect, it } from 'vitest';
import { runOrderTimer } from '../../src/flows/orders/timers';
import {
  act,
  checkOut,
  deliver,
  placeOrder,
  readOrder,
  settleCard,
  topUp,
} from '../support/ordering';
import { useServer } from '../support/server';
import { auditAfterAll, balancesOf, first, givePoints, refusalOf, Scene } from './scene';

const server = useServer();
const scene = new Scene(server);
auditAfterAll(server);

const byCard = { paymentMethod: 'card' } as const;

async function unpaid({ country = 'JO' as CountryCode, priceMinor = 20_000, points = 0 } = {}) {
  const [shop, shopper] = [await scene.shop(country), await scene.shopper(country)];
  if (points) await givePoints(scene, [shopper], points);
  const item = await shop.product(priceMinor);
  const checkout = await checkOut(shopper, [item], { ...byCard, points });
  const bill = { params: { id: checkout.checkoutId }, body: {} };
  const order = () => readOrder(shopper, first(checkout.orders));
  const payWith = (paymentMethod: string) =>
    shopper.attempt('POST /checkouts/:id/method', { ...bill, body: { paymentMethod } });
  return { shop, shopper, item, checkout, bill, order, payWith };
}

/** Presses a button on the stand-in page, and gives where the browser ends up. */
async function press(paymentUrl: string | null | undefined, outcome: 'paid' | 'failed') {
  const pressed = await fetch(`${paymentUrl}/${outcome}`, { method: 'POST', redirect: 'manual' });
  const returned = await fetch(pressed.headers.get('location') ?? '', { redirect: 'manual' });
  return returned.headers.get('location');
}

describe('a card payment', () => {
  it('covers every order of the checkout on one page, in the shopper’s language', async () => {
    const [a, b, shopper] = [await scene.shop(), await scene.shop(), await scene.shopper()];
    await shopper.call('PATCH /me', { body: { lang: 'ar' } });
    const items = [await a.product(5_000), await b.product(7_500)];
    const { checkoutId, paymentUrl, orders } = await checkOut(shopper, items, byCard);
    expect(orders.map(({ status }) => status)).toEqual(['pending_payment', 'pending_payment']);
    const page = await (await fetch(paymentUrl ?? '')).text();
    expect(page).toContain('dir="rtl"');
    expect(page).toContain('16.500');

    expect(await press(paymentUrl, 'paid')).toBe(`/payment?checkout=${checkoutId}&result=settled`);

    const paid = { status: 'placed', paymentStatus: 'paid' };
    expect(await shopper.call('GET /checkouts/:id', { params: { id: checkoutId } })).toMatchObject({
      paymentUrl: null,
      orders: [paid, paid],
    });
  });

  it('stays pending when declined, then expires, returning stock and points once', async () => {
    const { shop, shopper, item, checkout, order } = await unpaid({ points: 400 });
    await settleCard(server, checkout, { outcome: 'failed' });
    await server.advance({ minutes: 14 });
    expect(await order()).toMatchObject({ status: 'pending_payment', paymentStatus: 'failed' });
    expect(await shop.stock(item)).toBe(9);

    await server.advance({ minutes: 1 });
    await runOrderTimer(server.context, first(checkout.orders).id);

    expect(await order()).toMatchObject({ status: 'cancelled', cancelCause: 'payment_expired' });
    expect(await shop.stock(item)).toBe(10);
    expect(await balancesOf(shopper)).toEqual({ points: 400, wallet: 0 });
  });

  it('can be tried again on a new page, within the same 15 minutes', async () => {
    const { shopper, checkout, bill, order } = await unpaid();
    expect(await press(checkout.paymentUrl, 'failed')).toContain('result=failed');
    await server.advance({ minutes: 10 });

    const again = await shopper.call('POST /checkouts/:id/retry', bill);

    expect(again).toMatchObject({ status: 'open', expiresAt: first(checkout.orders).expiresAt });
    expect(again.paymentUrl).not.toBe(checkout.paymentUrl);
    expect(await shopper.call('POST /checkouts/:id/retry', bill)).toEqual(again);
    await press(again.paymentUrl, 'paid');
    expect(await order()).toMatchObject({ status: 'placed', paymentStatus: 'paid' });
  });

  it('paid in minute 14 with its callback lost is placed by the deadline', async () => {
    const { checkout, order } = await unpaid();
    await server.advance({ minutes: 14 });
    await settleCard(server, checkout, { outcome: 'paid', notify: false });
    expect(await order()).toMatchObject({ status: 'pending_payment' });
    await server.advance({ minutes: 1 });
    expect(await order()).toMatchObject({ status: 'placed', paymentStatus: 'paid', refunds: [] });
  });

  it.each([true, false])('arriving after cancellation is refunded (notify: %s)', async (notify) => {
    const { shop, shopper, item, checkout, bill, order, payWith } = await unpaid({ points: 400 });
    await server.advance({ hours: 5 });
    expect(await shopper.call('POST /checkouts/:id/retry', bill)).toMatchObject({
      status: 'expired',
      paymentUrl: null,
    });
    expect(await payWith('cash')).toMatchObject({ body: { code: 'payment_closed' } });

    await settleCard(server, checkout, { outcome: 'paid', notify });
    await server.advance({ hours: 2 });

    expect(await order()).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'refunded',
      refunds: [{ status: 'paid', channel: 'card', amountMinor: 18_000 }],
    });
    expect(await shop.stock(item)).toBe(10);
    expect(await balancesOf(shopper)).toEqual({ points: 400, wallet: 0 });
  });

  it('frees 3 held seats of 10 when it expires, having issued no ticket', async () => {
    const [shop, shopper] = [await scene.shop(), await scene.shopper()];
    const seat = await shop.seat(5_000, 10);
    await checkOut(shopper, [{ ...seat, qty: 3 }], byCard);
    const allTen = [{ ...seat, qty: 10 }];
    expect(await refusalOf(shopper, allTen, byCard)).toMatchObject({ code: 'sold_out' });
    expect((await shopper.call('GET /tickets')).items).toEqual([]);

    await server.advance({ minutes: 15 });
    expect(await placeOrder(shopper, allTen, byCard)).toMatchObject({ status: 'accepted' });
  });
});

describe('paying another way', () => {
  it('asks the provider first, and keeps a card that did go through', async () => {
    const { checkout, payWith } = await unpaid();
    await settleCard(server, checkout, { outcome: 'paid', notify: false });
    expect((await payWith('cash')).body.orders).toMatchObject([
      { paymentMethod: 'card', paymentStatus: 'paid' },
    ]);
  });

  it('follows that method’s rules, and returns a card payment that comes afterwards', async () => {
    const { shopper, checkout, order, payWith } = await unpaid({ priceMinor: 250_000 });
    expect(await payWith('cash')).toMatchObject({ body: { code: 'cash_not_allowed' } });
    expect(await payWith('wallet')).toMatchObject({ body: { code: 'insufficient_wallet' } });
    await topUp(shopper, 252_000);
    expect(await payWith('wallet')).toMatchObject({ body: { status: 'settled' } });

    await settleCard(server, checkout);
    await server.advance({ minutes: 20 });

    expect(await order()).toMatchObject({
      status: 'placed',
      paymentMethod: 'wallet',
      paymentStatus: 'paid',
      refundedMinor: 0,
      refunds: [{ cause: 'late_payment', channel: 'card', status: 'paid', amountMinor: 252_000 }],
    });
    expect(await balancesOf(shopper)).toMatchObject({ wallet: 0 });
  });
});

describe('in Algeria', () => {
  const inAlgeria = { country: 'DZ', priceMinor: 125_050 } as const;

  it('a card order rounds down to the dinar, and refunds to the wallet', async () => {
    const { shop, shopper, checkout, order } = await unpaid(inAlgeria);
    expect(await order()).toMatchObject({ totalMinor: 127_000, discountMinor: 50 });
    await settleCard(server, checkout);
    await act(shop.owner, await order(), 'reject');
    expect(await balancesOf(shopper)).toMatchObject({ wallet: 127_000 });
  });

  it('paying in cash instead takes the rounding back', async () => {
    const { payWith } = await unpaid(inAlgeria);
    expect((await payWith('cash')).body.orders).toMatchObject([
      { status: 'placed', totalMinor: 127_050, discountMinor: 0, toCollectMinor: 127_050 },
    ]);
  });

  it('a card takes whole dinars, from 75', async () => {
    const [shop, shopper] = [await scene.shop('DZ'), await scene.shopper('DZ')];
    expect(await refusalOf(shopper, [await shop.product(5_000)], byCard)).toMatchObject({
      code: 'card_below_minimum',
    });
    for (const amountMinor of [7_400, 7_550, 10_000_100]) {
      const { fields } = await shopper.refusal('POST /wallet/top-ups', { body: { amountMinor } });
      expect(fields).toHaveProperty('amountMinor');
    }
  });
});

describe('a top-up', () => {
  it('is credited once, even when nobody says that it was paid', async () => {
    const shopper = await scene.shopper();
    const started = await shopper.call('POST /wallet/top-ups', { body: { amountMinor: 9_000 } });
    await settleCard(server, started, { outcome: 'paid', notify: false });
    expect(await balancesOf(shopper)).toMatchObject({ wallet: 0 });

    await server.advance({ minutes: 15 });
    expect(await press(started.paymentUrl, 'paid')).toContain('result=settled');
    expect(await balancesOf(shopper)).toEqual({ wallet: 9_000, points: 0 });
  });
});

describe('a statement', () => {
  it('pays out card, wallet and points less refunds, with cash and transfers apart', async () => {
    const [shop, shopper] = [await scene.shop(), await scene.shopper()];
    await givePoints(scene, [shopper], 2_000);
    await topUp(shopper, 22_000);
    const item = await shop.product(20_000);
    const buy = (options: Parameters<typeof placeOrder>[2]) => placeOrder(shopper, [item], options);
    const today = async () => wallClock(await server.now(), 'Asia/Amman').day;
    const from = await today();

    const cash = await buy({ points: 1_000 });
    await deliver(shop.owner, cash);
    await buy({ ...byCard, points: 200 });
    await buy({ paymentMethod: 'wallet' });
    await act(shop.owner, await buy({ ...byCard, points: 300 }), 'reject');
    const transfer = await buy({ paymentMethod: 'instant_transfer', points: 100 });
    await act(shop.owner, transfer, 'mark-paid');
    await scene.approve(first((await act(shopper, transfer, 'cancel')).refunds));
    await act(shopper, await buy({ points: 400 }), 'cancel');
    await scene.refund(shopper, cash, 6_000);

    const query = { from, to: await today(), country: 'JO', limit: 100 };
    const totals = {
      cardMinor: 20_000 + 19_000,
      walletMinor: 22_000,
      pointsMinor: 5_000 + 2_000,
      refundsMinor: 19_000 + 6_000,
      payoutMinor: 43_000,
      cashMinor: 12_000,
      transferMinor: 21_000,
      transferRefundsMinor: 21_000,
    };
    expect(await shop.owner.call('GET /seller/statement', { query })).toMatchObject({ totals });
    const everyone = await (await scene.operator()).call('GET /operator/statement', { query });
    expect(everyone.items.find(({ sellerId }) => sellerId === shop.id)).toMatchObject(totals);

    const earlier = { from: '2020-01-01', to: '2020-12-31' };
    const empty = await shop.owner.call('GET /seller/statement', { query: earlier });
    expect(empty.totals.payoutMinor).toBe(0);
    const forever = { query: { from: '0000-01-01', to: '9999-12-31' } };
    expect(await shop.owner.refusal('GET /seller/statement', forever)).toMatchObject({
      status: 400,
    });
    const backwards = { query: { from: earlier.to, to: earlier.from } };
    expect(await shop.owner.refusal('GET /seller/statement', backwards)).toMatchObject({
      status: 400,
    });
  });
});
