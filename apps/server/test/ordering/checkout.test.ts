import { randomUUID } from 'node:crypto';
import type { CartItem } from '@city-market/core/api/checkout';
import { orderRules } from '@city-market/core/orders';
import { describe, expect, it } from 'vitest';
import { act, checkOut, checkoutInput, placeOrder, readOrder, topUp } from '../support/ordering';
import { useServer } from '../support/server';
import { auditAfterAll, balancesOf, first, givePoints, refusalOf, Scene } from './scene';

const server = useServer();
const scene = new Scene(server);
auditAfterAll(server);

describe('checking out', () => {
  it('makes one order per seller, in cart order, sharing the points by subtotal', async () => {
    const [a, b, shopper] = [await scene.shop(), await scene.shop(), await scene.shopper()];
    await givePoints(scene, [shopper], 500);
    const items = [await b.product(30_000), await a.product(10_000)];

    const { orders, paymentUrl } = await checkOut(shopper, items, { points: 400, note: ' Ring ' });

    expect(paymentUrl).toBeUndefined();
    expect(orders).toMatchObject([
      { sellerId: b.id, status: 'placed', pointsUsed: 300, totalMinor: 29_000, note: 'Ring' },
      { sellerId: a.id, pointsUsed: 100, totalMinor: 11_000, toCollectMinor: 11_000 },
    ]);
    expect(await balancesOf(shopper)).toMatchObject({ points: 100 });
    expect(await readOrder(shopper, first(orders))).toMatchObject(first(orders));
  });

  it('keeps its own copy of the title, the price and the address', async () => {
    const [shop, shopper] = [await scene.shop(), await scene.shopper()];
    const item = await shop.product(4_000);
    const order = await placeOrder(shopper, [item]);

    await shop.edit(item, { title: 'Renamed', priceMinor: 5_000 });
    await shopper.call('DELETE /addresses/:id', { params: { id: order.addressId ?? '' } });

    expect(await readOrder(shopper, order)).toMatchObject({
      items: order.items,
      address: order.address,
    });
  });

  it('reserves nothing when any line falls short, adding up lines for the same thing', async () => {
    const [a, b, shopper] = [await scene.shop(), await scene.shop(), await scene.shopper()];
    const [plenty, scarce] = [await a.product(1_000, 5), await b.product(1_000, 1)];

    expect(await refusalOf(shopper, [plenty, scarce, scarce])).toMatchObject({
      status: 409,
      code: 'out_of_stock',
      refId: scarce.refId,
      available: 1,
    });
    expect(await a.stock(plenty)).toBe(5);
    expect((await shopper.call('GET /orders')).items).toEqual([]);

    const order = await placeOrder(shopper, [plenty, plenty]);
    expect(order.items).toMatchObject([{ qty: 2 }]);
    expect(await a.stock(plenty)).toBe(3);
  });

  it('answers a changed price with the new quote', async () => {
    const [shop, shopper] = [await scene.shop(), await scene.shopper()];
    const item = await shop.product(35_000);
    await shop.edit(item, { salePriceMinor: 28_000 });

    expect(await refusalOf(shopper, [item], { expectedTotalMinor: 37_000 })).toMatchObject({
      status: 409,
      code: 'price_changed',
      quote: { totalMinor: 30_000 },
    });
    expect(await shop.stock(item)).toBe(10);
  });

  it('quotes without reserving, before an address or a method is chosen', async () => {
    const [shop, shopper] = [await scene.shop(), await scene.shopper()];
    await givePoints(scene, [shopper], 1_200);
    const item = await shop.product(19_999);

    const quote = await shopper.call('POST /orders/quote', {
      body: { items: [item], points: 999 },
    });

    expect(quote).toMatchObject({ totalMinor: 12_009, maxPoints: 999, pointsToEarn: 12 });
    expect(await shop.stock(item)).toBe(10);
    expect(await refusalOf(shopper, [item], { points: 1_000 })).toMatchObject({
      code: 'points_unavailable',
      maxPoints: 999,
    });
  });

  it('previews a guest’s cart, reporting what is gone, short or paused', async () => {
    const shop = await scene.shop();
    const [short, withdrawn] = [await shop.product(1_000, 1), await shop.product(1_000)];
    await shop.withdraw(withdrawn);
    await shop.configure({ paused: true });

    const body = { country: 'JO', items: [{ ...short, qty: 3 }, withdrawn] };
    expect(await server.call('POST /orders/preview', { body })).toMatchObject({
      gone: [withdrawn.refId],
      groups: [{ obstacle: 'seller_paused', lines: [{ qty: 3, stock: 1 }] }],
    });
  });
});

describe('an idempotency key', () => {
  it('gives the same order and one debit, and is refused with another body', async () => {
    const [shop, shopper] = [await scene.shop(), await scene.shopper()];
    await topUp(shopper, 20_000);
    const item = await shop.product(5_000);
    const input = await checkoutInput(shopper, [item], { paymentMethod: 'wallet' });

    const made = await shopper.call('POST /orders', input);
    expect(await shopper.call('POST /orders', input)).toEqual(made);
    expect(await balancesOf(shopper)).toMatchObject({ wallet: 13_000 });
    expect(await shop.stock(item)).toBe(9);

    const changed = { ...input, body: { ...input.body, paymentMethod: 'cash' } };
    expect(await shopper.refusal('POST /orders', changed)).toMatchObject({
      status: 409,
      code: 'idempotency_key_reused',
    });
  });

  it('is used up only by success, and belongs to one shopper', async () => {
    const [shop, one, other] = [await scene.shop(), await scene.shopper(), await scene.shopper()];
    const item = await shop.product(5_000, 0);
    const input = await checkoutInput(one, [item]);
    await one.refusal('POST /orders', input);
    await shop.edit(item, { stock: 2 });

    const mine = await one.call('POST /orders', input);
    const { body } = await checkoutInput(other, [item]);
    const theirs = await other.call('POST /orders', { ...input, body });
    expect(theirs.checkoutId).not.toBe(mine.checkoutId);
  });

  it('gives the same card page again', async () => {
    const [shop, shopper] = [await scene.shop(), await scene.shopper()];
    const input = await checkoutInput(shopper, [await shop.product(5_000)], {
      paymentMethod: 'card',
    });
    const { paymentUrl } = await shopper.call('POST /orders', input);
    expect(paymentUrl).toContain(server.url);
    expect(await shopper.call('POST /orders', input)).toMatchObject({ paymentUrl });
  });
});

describe('refusals', () => {
  it('names what is wrong with the request', async () => {
    const [shop, shopper, other] = [
      await scene.shop(),
      await scene.shopper(),
      await scene.shopper(),
    ];
    const [item, slot] = [await shop.product(100, 5_000), await shop.slot(5_000)];
    const { addressId } = (await checkoutInput(other, [item])).body;
    const many = { ...item, qty: 600 };

    const cases: [CartItem[], object, object][] = [
      [[item, slot], {}, { status: 400, code: 'mixed_checkout' }],
      [[slot, await shop.slot(5_000)], {}, { status: 400, code: 'mixed_checkout' }],
      [[{ ...slot, slotId: null }], {}, { fields: { 'items.0.slotId': expect.any(String) } }],
      [[many, many], {}, { fields: { 'items.1.qty': expect.any(String) } }],
      [[item], { addressId: null }, { fields: { addressId: expect.any(String) } }],
      [[item], { addressId }, { status: 404 }],
      [[{ ...item, refId: randomUUID() }], {}, { status: 404 }],
    ];
    for (const [items, options, refusal] of cases) {
      expect(await refusalOf(shopper, items, options)).toMatchObject(refusal);
    }
    const { body } = await checkoutInput(shopper, [item]);
    const headers = { 'idempotency-key': 'k'.repeat(201) };
    expect(await shopper.refusal('POST /orders', { body, headers })).toMatchObject({ status: 400 });
  });

  it('keeps to what the seller offers', async () => {
    const [shop, shopper] = [await scene.shop(), await scene.shopper()];
    const [item, withdrawn] = [await shop.product(1_000), await shop.product(1_000)];
    const codeFor = async (...request: Parameters<typeof refusalOf>) =>
      (await refusalOf(...request)).code;
    await shop.withdraw(withdrawn);

    expect(await codeFor(shop.owner, [item])).toBe('own_business');
    expect(await codeFor(shopper, [withdrawn])).toBe('out_of_stock');
    expect(await codeFor(await scene.shopper('EG'), [item])).toBe('not_found');

    await shop.configure({ deliveryRadiusKm: 20, transferAlias: null });
    const aqaba = { label: 'Sea', line: 'Corniche', city: 'Aqaba', lat: 29.53, lng: 35.01 };
    const far = await shopper.call('POST /addresses', { body: { ...aqaba, phone: '0790123456' } });
    expect(await codeFor(shopper, [item], { addressId: far.id })).toBe('outside_delivery_area');
    expect(await codeFor(shopper, [item], { paymentMethod: 'instant_transfer' })).toBe(
      'transfer_not_offered',
    );

    await shop.configure({ paused: true });
    expect(await codeFor(shopper, [item])).toBe('seller_paused');
    await shop.suspend();
    expect(await codeFor(shopper, [item])).toBe('not_found');
  });

  it('does not deliver to an address in another country', async () => {
    const [shop, traveller] = [await scene.shop(), await scene.shopper('EG')];
    const item = await shop.product(1_000);
    const { addressId } = (await checkoutInput(traveller, [item])).body;
    await traveller.call('PATCH /me', { body: { country: 'JO' } });
    expect(await refusalOf(traveller, [item], { addressId })).toMatchObject({
      code: 'outside_delivery_area',
    });
  });

  it('takes cash up to 200 JOD inclusive, and never for tickets', async () => {
    const [shop, shopper] = [await scene.shop(), await scene.shopper()];
    const order = await placeOrder(shopper, [await shop.product(198_000)]);
    expect(order.totalMinor).toBe(200_000);
    for (const item of [await shop.product(198_001), await shop.seat(1_000)]) {
      expect(await refusalOf(shopper, [item])).toMatchObject({ code: 'cash_not_allowed' });
    }
  });

  it('pays 13 from top-ups of 10 and 5, and then refuses 3', async () => {
    const [shop, shopper] = [await scene.shop(), await scene.shopper()];
    await topUp(shopper, 10_000);
    await topUp(shopper, 5_000);
    const byWallet = { paymentMethod: 'wallet' } as const;

    await placeOrder(shopper, [await shop.product(11_000)], byWallet);

    expect(await balancesOf(shopper)).toEqual({ wallet: 2_000, points: 0 });
    expect(await refusalOf(shopper, [await shop.product(1_000)], byWallet)).toMatchObject({
      code: 'insufficient_wallet',
    });
  });

  it('limits unpaid holds, until the seller answers one', async () => {
    const [shop, shopper] = [await scene.shop(), await scene.shopper()];
    const item = await shop.product(100, 1_000);
    const oldest = await placeOrder(shopper, [item]);
    for (let held = 1; held < orderRules.unpaidHolds; held++) {
      await checkOut(shopper, [item], { addressId: oldest.addressId });
    }
    expect(await refusalOf(shopper, [item])).toMatchObject({
      status: 429,
      code: 'too_many_unpaid',
    });

    await act(shop.owner, oldest, 'accept');
    expect(await placeOrder(shopper, [item])).toMatchObject({ status: 'placed' });
  });
});
