import { afterEach, expect, it } from 'vitest';
import { auditLedgers } from '../../src/flows/audit-ledgers';
import { refusalOf } from '../support/loyalty';
import { useMarket } from '../loyalty/market';

const { server, market } = useMarket();

afterEach(async () => expect(await auditLedgers(server.context.db)).toEqual([]));

/** How many of the calls ended each way. */
async function outcomes(calls: Promise<unknown>[]) {
  const tally: Record<string, number> = {};
  for (const outcome of await Promise.all(calls.map(refusalOf))) {
    tally[outcome] = (tally[outcome] ?? 0) + 1;
  }
  return tally;
}

const times = <Value>(count: number, make: (index: number) => Value) =>
  Array.from({ length: count }, (_, index) => make(index));

it('20 simultaneous checkouts cannot spend the same points twice', async () => {
  const shopper = await market.shopper({ points: 1_000 });
  const carts = await Promise.all(times(20, () => shopper.cart([20_000])));
  const checkouts = carts.map((cart) => shopper.checkOut({ ...cart, points: 300 }));
  expect(await outcomes(checkouts)).toEqual({ accepted: 3, '409 points_unavailable': 17 });
  expect(await shopper.points()).toMatchObject({ balance: 100, owed: 0 });
});

it('20 simultaneous checkouts cannot overdraw the wallet, and the losers keep their points', async () => {
  const shopper = await market.shopper({ points: 2_000 });
  await shopper.topUp(25_000);
  const carts = await Promise.all(times(20, () => shopper.cart([11_000])));
  const checkouts = carts.map((cart) =>
    shopper.checkOut({ ...cart, paymentMethod: 'wallet', points: 100 }),
  );
  expect(await outcomes(checkouts)).toEqual({ accepted: 2, '409 insufficient_wallet': 18 });
  expect((await shopper.wallet()).balanceMinor).toBe(5_000);
  expect((await shopper.points()).balance).toBe(1_800);
});

it('of two buyers spending points on the last item, the loser keeps theirs', async () => {
  const buyers = [await market.shopper({ points: 400 }), await market.shopper({ points: 400 })];
  const productId = await market.product('JO', 20_000, { stock: 1 });
  const orders = buyers.map((buyer) => buyer.buy(20_000, { productId, points: 400 }));
  expect(await outcomes(orders)).toEqual({ accepted: 1, '409 out_of_stock': 1 });
  const balances = await Promise.all(buyers.map(async (buyer) => (await buyer.points()).balance));
  expect(balances.sort()).toEqual([0, 400]);
});

it('a refund approved 10 times at once is paid once', async () => {
  const shopper = await market.shopper();
  const order = await shopper.buy(30_000);
  await market.complete(order);
  const { id } = await shopper.askRefund(order, 10_000);
  const approvals = times(10, () => market.decide(id, { status: 'approved' }));
  expect(await outcomes(approvals)).toEqual({ accepted: 1, '409 refund_already_decided': 9 });
  expect((await shopper.wallet()).balanceMinor).toBe(10_000);
  expect((await shopper.points()).balance).toBe(20);
});

it('simultaneous requests and approvals cannot refund more than was paid', async () => {
  const shopper = await market.shopper();
  const order = await shopper.buy(30_000);
  await market.deliver(order);
  for (let round = 0; round < 4; round++)
    await outcomes(times(10, () => market.refund(shopper, order, 12_000)));
  expect((await shopper.wallet()).balanceMinor).toBe(24_000);
});

it('an approval racing a cancellation returns the payment and the points exactly once', async () => {
  const shopper = await market.shopper({ points: 500 });
  await shopper.topUp(20_000);
  for (let round = 0; round < 8; round++) {
    const order = await shopper.buy(25_000, { kind: 'tickets', method: 'wallet', points: 500 });
    const { id } = await shopper.askRefund(order, 7_000);
    const rivals = [
      () => market.decide(id, { status: 'approved' }),
      () => market.act(market.operator, order, 'cancel'),
    ];
    await outcomes((round % 2 ? rivals : rivals.toReversed()).map((start) => start()));
    expect((await shopper.wallet()).balanceMinor).toBe(20_000);
    expect((await shopper.points()).balance).toBe(500);
  }
});

it('a review sent, edited and deleted many times at once counts once each', async () => {
  const shopper = await market.shopper();
  const order = await shopper.buy(900);
  await market.deliver(order);
  const body = { orderItemId: String(order.items[0]?.id), rating: 5 };
  const posts = times(10, () => shopper.call('POST /reviews', { body }));
  expect(await outcomes(posts)).toEqual({ accepted: 1, '409 already_reviewed': 9 });

  const params = { id: String((await shopper.call('GET /reviews')).items[0]?.id) };
  const product = () =>
    shopper.call('GET /products/:id', { params: { id: String(order.items[0]?.productId) } });
  await Promise.all(
    times(10, (n) => shopper.call('PATCH /reviews/:id', { params, body: { rating: 1 + (n % 4) } })),
  );
  expect((await product()).rating).toBe((await shopper.call('GET /reviews')).items[0]?.rating);

  const deletions = times(10, () => shopper.call('DELETE /reviews/:id', { params }));
  expect(await outcomes(deletions)).toEqual({ accepted: 1, '404 not_found': 9 });
  expect(await shopper.points()).toMatchObject({ balance: 0, owed: 0 });
  expect((await product()).ratingCount).toBe(0);
});
