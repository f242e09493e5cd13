import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { runOrderTimer } from '../../src/flows/orders/timers';
import { auditAfterAll, balancesOf, first, givePoints, Scene } from '../ordering/scene';
import {
  checkOut,
  checkoutInput,
  placeOrder,
  readOrder,
  settleCard,
  topUp,
} from '../support/ordering';
import { race, tally, times } from '../support/racing';
import { useServer } from '../support/server';

const server = useServer();
const scene = new Scene(server);
auditAfterAll(server);

describe('racing checkouts', () => {
  it('50 shoppers for the last 5 units make exactly 5 orders', async () => {
    const shop = await scene.shop();
    const item = await shop.product(1_000, 5);
    const shoppers = await times(50, () => scene.shopper());

    const outcomes = await race(shoppers.map((shopper) => [shopper, [item]]));

    expect(tally(outcomes)).toEqual({ ok: 5, out_of_stock: 45 });
    expect(await shop.stock(item)).toBe(0);
    expect((await shop.owner.call('GET /seller/orders')).items).toHaveLength(5);
  });

  it('the loser of the last unit keeps their points', async () => {
    const shop = await scene.shop();
    const shoppers = await times(2, () => scene.shopper());
    await givePoints(scene, shoppers, 300);
    const item = await shop.product(10_000, 1);

    await race(shoppers.map((shopper) => [shopper, [item], { points: 300 }]));

    const balances = await Promise.all(shoppers.map(balancesOf));
    expect(balances.map(({ points }) => points).sort()).toEqual([0, 300]);
  });

  it('crossed two-seller carts do not deadlock, even with expiries releasing them', async () => {
    const [a, b] = [await scene.shop(), await scene.shop()];
    const cart = [await a.product(1_000, 500), await b.product(1_000, 500)];
    const crossed = (index: number) => (index % 2 ? cart : cart.toReversed());
    const shoppers = await times(30, () => scene.shopper());
    await race(
      shoppers.map((shopper, index) => [shopper, crossed(index), { paymentMethod: 'card' }]),
    );

    const [outcomes] = await Promise.all([
      race(shoppers.map((shopper, index) => [shopper, crossed(index + 1)])),
      server.advance({ minutes: 15 }),
    ]);

    expect(tally(outcomes)).toEqual({ ok: 30 });
    await expect
      .poll(() => Promise.all([a.stock(first(cart)), b.stock(first(cart.slice(1)))]))
      .toEqual([470, 470]);
    const failed = await server.context.db.execute(sql`select 1 from deadlines where failures > 0`);
    expect(failed.rows).toEqual([]);
  });

  it.each(['wallet', 'card'] as const)(
    'the same %s checkout ten times at once is one',
    async (paymentMethod) => {
      const [shop, shopper] = [await scene.shop(), await scene.shopper()];
      await topUp(shopper, 100_000);
      const item = await shop.product(5_000);
      const input = await checkoutInput(shopper, [item], { paymentMethod });

      const replies = await times(10, () => shopper.call('POST /orders', input));

      for (const reply of replies) expect(reply).toEqual(replies[0]);
      expect(await shop.stock(item)).toBe(9);
      expect(await balancesOf(shopper)).toMatchObject({
        wallet: paymentMethod === 'wallet' ? 93_000 : 100_000,
      });
    },
  );
});

describe('racing changes to an order', () => {
  it.each(['accept', 'reject'] as const)('of cancel and %s, exactly one wins', async (action) => {
    const [shop, shopper] = [await scene.shop(), await scene.shopper()];
    await topUp(shopper, 100_000);
    const item = await shop.product(3_000, 20);
    let standing = 0;

    for (let round = 0; round < 15; round++) {
      const order = await placeOrder(shopper, [item], { paymentMethod: 'wallet' });
      const input = { params: { id: order.id }, body: {} };
      const outcomes = await Promise.all([
        shopper.attempt('POST /orders/:id/cancel', input),
        shop.owner.attempt(`POST /orders/:id/${action}`, input),
      ]);
      expect(tally(outcomes)).toEqual({ ok: 1, invalid_transition: 1 });
      if ((await readOrder(shopper, order)).status === 'accepted') standing++;
    }

    expect(await shop.stock(item)).toBe(20 - standing);
    expect(await balancesOf(shopper)).toMatchObject({ wallet: 100_000 - standing * 5_000 });
  });

  it('a payment that meets its expiry is either kept or refunded, for the whole checkout', async () => {
    const [a, b, shopper] = [await scene.shop(), await scene.shop(), await scene.shopper()];
    const cart = [await a.product(1_000, 50), await b.product(1_000, 50)];
    await checkoutInput(shopper, cart);
    const checkouts = await times(20, () => checkOut(shopper, cart, { paymentMethod: 'card' }));
    await server.context.db.execute(
      sql`update orders set created_at = created_at - interval '15 minutes' where status = 'pending_payment'`,
    );

    await Promise.all(
      checkouts.flatMap((checkout) => [
        runOrderTimer(server.context, first(checkout.orders).id),
        settleCard(server, checkout),
        settleCard(server, checkout),
      ]),
    );

    for (const { checkoutId: id } of checkouts) {
      const { orders } = await shopper.call('GET /checkouts/:id', { params: { id } });
      const endings = new Set(orders.map((order) => `${order.status} ${order.paymentStatus}`));
      expect([['placed paid'], ['cancelled refunded']]).toContainEqual([...endings]);
    }
  });
});
