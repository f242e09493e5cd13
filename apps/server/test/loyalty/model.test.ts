import fc from 'fast-check';
import { expect, it } from 'vitest';
import { auditLedgers } from '../../src/flows/audit-ledgers';
import { useMarket } from './market';
import { actions, type Dice, type Run } from './model/actions';
import { Books, sum, type Country } from './model/books';

const { server, market } = useMarket();

const steps = 250;
const seeds = process.env.MODEL_SEEDS?.split(',').map(Number) ?? [1, 2, 3];
const countries: Country[] = ['JO', 'EG', 'DZ'];
const seen = new Set<string>();

function diceFor(seed: number): Dice {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: steps * 20 }).values();
  const below = (bound: number) => Number(rolls.next().value) % bound;
  return { below, pick: (values) => values[below(values.length)] };
}

async function expectSameBalances({ shopper, books }: Run, story: string) {
  const [points, wallet] = [await shopper.points(), await shopper.wallet()];
  const held = [points, ...(points.overview?.otherCountries ?? [])];
  const money = [wallet, ...wallet.otherCountries];
  for (const country of countries) {
    const { balance = 0, owed = 0 } = held.find((row) => row.country === country) ?? {};
    const { balanceMinor = 0 } = money.find((row) => row.country === country) ?? {};
    expect({ balance, owed, balanceMinor }, `${country} after ${story}`).toEqual({
      balance: Math.max(0, books.points(country)),
      owed: Math.max(0, -books.points(country)),
      balanceMinor: books.wallet(country),
    });
  }
  expect(points.pending, `pending after ${story}`).toBe(books.pending(books.country));
  if (points.owed > 0) seen.add('owing');
}

/** From the server's figures alone: whatever the shopper holds, some order or top-up paid for. */
async function expectNothingFromNothing({ shopper, books }: Run) {
  const orders = await Promise.all(
    books.orders.map(({ id }) => shopper.call('GET /orders/:id', { params: { id } })),
  );
  expect(orders.map(({ status, refundedMinor }) => [status, refundedMinor])).toEqual(
    books.orders.map(({ status, refunded }) => [status, refunded]),
  );
  for (const country of countries) {
    await shopper.call('PATCH /me', { body: { country } });
    const there = orders.filter((order) => order.country === country);
    const [points, wallet] = [await shopper.points(), await shopper.wallet()];
    const mostEarned = sum(there.map((order) => order.pointsEarned + 10 * order.items.length));
    expect(points.balance).toBeLessThanOrEqual(mostEarned);

    const paidIn = sum(
      there.map((order) => (order.paymentMethod === 'wallet' ? 0 : order.paidMinor)),
    );
    const keptBySellers = sum(there.map((order) => order.paidMinor - order.refundedMinor));
    const refunds = there.flatMap((order) => order.refunds);
    const paidOut = sum(
      refunds.map(({ channel, amountMinor }) =>
        channel && channel !== 'wallet' ? amountMinor : 0,
      ),
    );
    expect(books.toppedUp[country] + paidIn).toBe(wallet.balanceMinor + keptBySellers + paidOut);
  }
}

it.each(seeds)(
  'agrees with an independent model after every step, from seed %i',
  { timeout: 240_000 },
  async (seed) => {
    const books = new Books(await market.wait(1));
    const run = { market, books, shopper: await market.shopper(), dice: diceFor(seed) };
    for (let step = 1; step <= steps; step++) {
      const done = await run.dice.pick(actions)?.(run);
      if (!done) continue;
      books.catchUp();
      await expectSameBalances(run, `step ${step}, ${done}`);
      seen.add(done);
    }
    for (const order of books.orders)
      seen.add(`${order.kind} ${order.status}`).add(`${order.method} ${order.status}`);
    await expectNothingFromNothing(run);
    expect(await auditLedgers(server.context.db)).toEqual([]);
  },
);

it('met every kind of step on the way', () => {
  const completed = ['goods', 'booking', 'tickets', 'cash', 'card', 'wallet', 'instant_transfer'];
  const spending = [
    'goods by cash',
    'goods by card',
    'goods by wallet',
    'goods by instant_transfer',
  ];
  const wanted = [
    ...completed.map((name) => `${name} completed`),
    ...spending.map((name) => `${name} with points`),
    ...['delivered', 'completed', 'accepted', 'cancelled'].map((status) => `refund when ${status}`),
    ...['cancel', 'reject', 'review', 'delete review', 'review again', 'reject refund'],
    ...['change country', 'top up', 'transfer sent', 'too many points', 'refused refund', 'owing'],
  ];
  expect(wanted.filter((name) => !seen.has(name))).toEqual([]);
  for (const kind of ['booking', 'tickets']) {
    expect([...seen].join('\n')).toMatch(new RegExp(`${kind} by \\w+ with points`));
  }
});
