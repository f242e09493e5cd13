import { describe, expect, it } from 'vitest';
import { listen } from '../support/live';
import { days, hours, refusalOf } from '../support/loyalty';
import { useMarket } from './market';

const { market } = useMarket();

describe('spending and earning', () => {
  it('acceptance check 5: of 5,000 points, a subtotal of 20 takes 1,000 and costs 10 less', async () => {
    const shopper = await market.shopper({ points: 5_000 });
    const quote = await shopper.call('POST /orders/quote', { body: await shopper.cart([20_000]) });
    expect(quote).toMatchObject({ maxPoints: 1_000, totalMinor: 20_000 });
    const order = await shopper.buy(20_000, { points: 1_000 });
    expect(order).toMatchObject({
      pointsUsed: 1_000,
      pointsValueMinor: 10_000,
      totalMinor: 10_000,
    });
    expect(await shopper.call('GET /me')).toMatchObject({ points: 4_000 });
  });

  it('never pays for delivery with points, and earns on the total once, at completion', async () => {
    const shopper = await market.shopper({ points: 1_000 });
    const tooMany = shopper.buy(19_999, { points: 1_000, withFee: true });
    expect(await refusalOf(tooMany)).toBe('409 points_unavailable');
    const order = await shopper.buy(19_999, { points: 999, withFee: true });
    expect(order).toMatchObject({ totalMinor: 12_009, pointsToEarn: 12 });

    await market.deliver(order);
    await market.wait(hours(47));
    expect(await shopper.points()).toMatchObject({ balance: 1, pending: 12 });
    await market.wait(hours(2));
    await market.wait(days(3));
    const { items, ...standing } = await shopper.points();
    expect(standing).toMatchObject({ balance: 13, pending: 0 });
    expect(items.filter(({ orderId }) => orderId === order.id)).toMatchObject([
      { delta: 12, reason: 'purchase', balanceAfter: 13 },
      { delta: -999, reason: 'redeem', balanceAfter: 1 },
    ]);
  });

  it('tells the shopper when points arrive', async () => {
    const shopper = await market.shopper();
    const order = await shopper.buy(12_000);
    const { messages } = await listen(shopper.client);
    await market.complete(order);
    await expect
      .poll(() => messages.filter(({ type }) => type === 'points'))
      .toEqual([{ type: 'points', delta: 12, reason: 'purchase', orderId: order.id }]);
  });

  it('earns nothing on 0.999, and says so beforehand', async () => {
    const shopper = await market.shopper();
    const order = await shopper.buy(999);
    expect(order.pointsToEarn).toBe(0);
    await market.complete(order);
    expect(await shopper.points()).toMatchObject({ balance: 0, items: [] });
  });

  it('refuses more than the balance rather than trimming it', async () => {
    const shopper = await market.shopper({ points: 100 });
    expect(await refusalOf(shopper.buy(20_000, { points: 101 }))).toBe('409 points_unavailable');
    expect((await shopper.points()).balance).toBe(100);
  });

  it.each([
    [1_000, [10_000, 10_000, 10_000], [334, 333, 333]],
    [1_100, [1_019, 1_019, 20_000], [50, 50, 1_000]],
    [400, [30_000, 10_000], [300, 100]],
  ])('shares %i points over %j as %j', async (points, prices, shares) => {
    const shopper = await market.shopper({ points: 2_000 });
    const { orders } = await shopper.checkOut({ ...(await shopper.cart(prices)), points });
    expect(orders.map((order) => order.pointsUsed)).toEqual(shares);
    expect((await shopper.points()).balance).toBe(2_000 - points);
  });

  it('debits a checkout that is sent twice once', async () => {
    const shopper = await market.shopper({ points: 500 });
    const body = { ...(await shopper.cart([20_000])), points: 200 };
    const first = await shopper.checkOut(body, 'same-key');
    expect((await shopper.checkOut(body, 'same-key')).checkoutId).toBe(first.checkoutId);
    expect((await shopper.points()).balance).toBe(300);
  });
});

describe('orders that end early', () => {
  it.each(['cancel', 'reject'] as const)('hold 500, spend 300, %s: 500', async (action) => {
    const shopper = await market.shopper({ points: 500 });
    const order = await shopper.buy(20_000, { points: 300 });
    const actor = action === 'cancel' ? shopper : market.sellerOf(order);
    await market.act(actor, order, action);
    expect(await refusalOf(market.act(actor, order, action))).toBe('409 invalid_transition');
    const { balance, items } = await shopper.points();
    expect(balance).toBe(500);
    expect(items[0]).toMatchObject({ delta: 300, reason: 'reversal', orderId: order.id });
  });

  it('returns 400 points once when the card fails and the deadline runs twice', async () => {
    const shopper = await market.shopper({ points: 400 });
    const body = { ...(await shopper.cart([20_000])), paymentMethod: 'card', points: 400 } as const;
    const { checkoutId } = await shopper.checkOut(body);
    await market.settleCard(checkoutId, 'failed');
    expect(await shopper.points()).toMatchObject({ balance: 0, pending: 0 });
    await market.wait(hours(1));
    await market.wait(hours(30));
    const returns = await shopper.call('GET /points', { query: { effect: 'return' } });
    expect(returns).toMatchObject({ balance: 400, items: [{ delta: 400 }] });
  });
});

describe('refunds', () => {
  it('returns 500 of 1,000 and reverses 6 of 12 for half of the payment', async () => {
    const shopper = await market.shopper({ points: 1_000 });
    const order = await shopper.buy(20_000, { points: 1_000, withFee: true });
    await market.complete(order);
    const refund = await market.refund(shopper, order, 6_000);
    expect(refund).toMatchObject({ pointsReturned: 500, pointsReversed: 6 });
    expect((await shopper.points()).balance).toBe(506);
    expect((await shopper.wallet()).balanceMinor).toBe(6_000);
  });

  it('ends at 20 of 30 whether the refund of 10 comes before completion or after', async () => {
    const [early, late] = [await market.shopper(), await market.shopper()];
    const [first, second] = [await early.buy(30_000), await late.buy(30_000)];
    await market.deliver(first);
    await market.refund(early, first, 10_000);
    expect((await early.points()).pending).toBe(20);
    await market.complete(second);
    await market.refund(late, second, 10_000);
    expect(await early.points()).toMatchObject({ balance: 20 });
    expect(await late.points()).toMatchObject({
      balance: 20,
      items: [{ delta: -10 }, { delta: 30 }],
    });
  });

  it('loses no point to rounding over several refunds', async () => {
    const shopper = await market.shopper({ points: 100 });
    const order = await shopper.buy(11_000, { points: 100 });
    await market.complete(order);
    const moved = [];
    for (const amount of [3_333, 3_333, 3_334]) {
      const { pointsReturned, pointsReversed } = await market.refund(shopper, order, amount);
      moved.push(`${pointsReturned} ${pointsReversed}`);
    }
    expect(moved).toEqual(['33 3', '33 3', '34 4']);
    expect((await shopper.points()).balance).toBe(100);
  });

  it('shows a shortfall as owed, and takes it from later earnings', async () => {
    const shopper = await market.shopper();
    const earner = await shopper.buy(100_000);
    await market.complete(earner);
    const spender = await shopper.buy(131_000, { points: 100 });
    await market.refund(shopper, earner, 100_000);
    const { items, ...standing } = await shopper.points();
    expect(standing).toMatchObject({ balance: 0, owed: 100 });
    expect(items[0]).toMatchObject({ delta: -100, balanceAfter: -100 });
    expect(await shopper.call('GET /me')).toMatchObject({ points: 0 });
    expect(await refusalOf(shopper.buy(5_000, { points: 1 }))).toBe('409 points_unavailable');

    await market.complete(spender);
    expect(await shopper.points()).toMatchObject({ balance: 30, owed: 0 });
  });
});

describe('the Points screen', () => {
  it('lists what is on its way, with each order and date', async () => {
    const shopper = await market.shopper();
    const [delivered, placed] = [await shopper.buy(12_000), await shopper.buy(7_000)];
    const { deliveredAt } = await market.deliver(delivered);
    const expectedAt = new Date(Date.parse(String(deliveredAt)) + hours(48) * 1_000).toISOString();
    const { pending, overview } = await shopper.points();
    expect(pending).toBe(19);
    expect(overview?.pendingOrders).toMatchObject([
      { orderId: delivered.id, points: 12, expectedAt, waitingFor: null },
      { orderId: placed.id, points: 7, waitingFor: 'delivery' },
    ]);
    await shopper.askRefund(delivered, 1_000);
    expect((await shopper.points()).overview?.pendingOrders[0]?.waitingFor).toBe('refund_decision');
  });

  it('gives lifetime figures and six months that add up to them', async () => {
    const shopper = await market.shopper({ points: 500 });
    await market.wait(days(40));
    await market.act(shopper, await shopper.buy(20_000, { points: 300 }), 'cancel');
    await shopper.buy(20_000, { points: 120 });
    const { lifetime, months = [] } = (await shopper.points()).overview ?? {};
    expect(lifetime).toEqual({ earned: 500, spent: 120, savedMinor: 1_200 });
    expect(months).toHaveLength(6);
    expect(months.at(-1)).toMatchObject({ earned: 0, spent: 120 });
    expect(months.map(({ earned }) => earned).filter(Boolean)).toEqual([500]);
  });

  it('pages the ledger without gaps, each balance following from the one before', async () => {
    const shopper = await market.shopper({ points: 100 });
    await shopper.checkOut({ ...(await shopper.cart([5_000, 3_000, 2_000])), points: 10 });
    const first = await shopper.call('GET /points', { query: { limit: 2 } });
    const query = { limit: 2, cursor: String(first.nextCursor) };
    const second = await shopper.call('GET /points', { query });
    expect([...first.items, ...second.items].map((entry) => entry.balanceAfter)).toEqual([
      90, 92, 95, 100,
    ]);
    expect(second).toMatchObject({ balance: 90, nextCursor: null });
    expect(second.overview).toBeUndefined();
    expect(await refusalOf(shopper.call('GET /points', { query: { cursor: 'x' } }))).toBe(
      '400 invalid_input',
    );
  });

  it('keeps each country’s balances apart', async () => {
    const shopper = await market.shopper({ points: 300 });
    await shopper.topUp(5_000);
    const underWay = await shopper.buy(40_000);
    expect(await shopper.call('PATCH /me', { body: { country: 'DZ' } })).toMatchObject({
      points: 0,
    });
    await market.complete(underWay);
    const otherCountries = [{ country: 'JO', balance: 340, owed: 0 }];
    expect(await shopper.points()).toMatchObject({
      balance: 0,
      items: [],
      overview: { otherCountries },
    });
    expect(await shopper.wallet()).toMatchObject({
      balanceMinor: 0,
      currency: 'DZD',
      otherCountries: [{ country: 'JO', balanceMinor: 5_000 }],
    });
    expect(await shopper.call('PATCH /me', { body: { country: 'JO' } })).toMatchObject({
      points: 340,
    });
  });
});

describe('the wallet', () => {
  it('holds 2 after top-ups of 10 and 5 and a payment of 13, and refuses 3', async () => {
    const shopper = await market.shopper();
    await shopper.topUp(10_000);
    await shopper.topUp(5_000);
    const order = await shopper.buy(13_000, { method: 'wallet' });
    expect(await refusalOf(shopper.buy(3_000, { method: 'wallet' }))).toBe(
      '409 insufficient_wallet',
    );
    expect(await shopper.wallet()).toMatchObject({
      balanceMinor: 2_000,
      items: [
        { reason: 'payment', deltaMinor: -13_000, balanceAfterMinor: 2_000, orderId: order.id },
        { reason: 'topup', deltaMinor: 5_000, balanceAfterMinor: 15_000 },
        { reason: 'topup', deltaMinor: 10_000, balanceAfterMinor: 10_000 },
      ],
    });
    expect((await shopper.points()).items).toEqual([]);
  });
});

describe('the operator and the seller', () => {
  it('sees what is issued, spent and outstanding in each country, with its value', async () => {
    const shopper = await market.shopper({ country: 'EG', points: 700 });
    await shopper.buy(10_000, { points: 250 });
    const { items } = await market.operator.call('GET /operator/points');
    expect(items.find(({ country }) => country === 'EG')).toEqual({
      country: 'EG',
      holders: 1,
      issued: { points: 700, valueMinor: 700 },
      spent: { points: 250, valueMinor: 250 },
      outstanding: { points: 450, valueMinor: 450 },
      owed: { points: 0, valueMinor: 0 },
    });
  });

  it('finds a shopper by email or order reference, and reads their ledger', async () => {
    const shopper = await market.shopper({ points: 60 });
    const { id, email } = await shopper.call('GET /me');
    const { reference } = await shopper.buy(5_000, { points: 20 });
    const search = (q: string) => market.operator.call('GET /operator/shoppers', { query: { q } });
    for (const typed of [` ${String(email).toUpperCase()} `, reference.toLowerCase()]) {
      expect((await search(typed)).items).toMatchObject([{ id, balance: 40 }]);
    }
    expect((await search('0790000000')).items).toEqual([]);
    const ledger = await market.operator.call('GET /operator/shoppers/:id/points', {
      params: { id },
    });
    expect(ledger).toEqual(await shopper.points());
  });

  it('shows the seller the points value owed, less what a refund returned', async () => {
    const shopper = await market.shopper({ points: 1_000 });
    const order = await shopper.buy(20_000, { points: 1_000 });
    const view = () => market.sellerOf(order).call('GET /orders/:id', { params: { id: order.id } });
    expect(await view()).toMatchObject({ pointsOwedMinor: 10_000, toCollectMinor: 10_000 });
    await market.deliver(order);
    await market.refund(shopper, order, 2_500);
    expect((await view()).pointsOwedMinor).toBe(7_500);
  });
});
