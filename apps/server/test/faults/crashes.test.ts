import { setTimeout } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { auditLedgers } from '../../src/flows/audit-ledgers';
import { givePoints, Scene } from '../ordering/scene';
import { checkoutInput, topUp } from '../support/ordering';
import { startCluster } from '../support/postgres-cluster';
import { Fleet } from './fleet';
import { Acknowledged, Traffic, type Market } from './traffic';

const plan =
  process.env.MODE === 'short'
    ? { operations: 200, kills: 3, restarts: 1 }
    : { operations: 2_000, kills: 20, restarts: 3 };
const shopperCount = 12;

/** Each shop's last product is scarce, so that refusals and restocking happen under fire too. */
const stocks = [100_000, 100_000, 25];

async function openMarket(scene: Scene) {
  const market: Market = { operator: await scene.operator(), owners: new Map(), products: [] };
  const stocked: { id: string; units: number }[] = [];
  for (const priceMinor of [1_019, 4_500, 7_333]) {
    const shop = await scene.shop();
    market.owners.set(shop.id, shop.owner);
    for (const units of stocks) {
      const item = await shop.product(priceMinor, units);
      market.products.push(item);
      stocked.push({ id: item.refId, units });
    }
  }
  const shoppers = await Promise.all(Array.from({ length: shopperCount }, () => scene.shopper()));
  await givePoints(scene, shoppers, 3_000);
  await Promise.all(shoppers.map((shopper) => topUp(shopper, 2_000_000)));
  return { market, stocked, shoppers };
}

/** Spreads the faults evenly over the operations, the database's among the servers'. */
async function causeFaults(told: Acknowledged, kill: (n: number) => unknown, crash: () => unknown) {
  const faults = [
    ...Array.from({ length: plan.kills }, (_, n) => ({
      at: (n + 0.5) / plan.kills,
      run: () => kill(n),
    })),
    ...Array.from({ length: plan.restarts }, (_, n) => ({
      at: (n + 0.6) / plan.restarts,
      run: crash,
    })),
  ].sort((a, b) => a.at - b.at);
  for (const { at, run } of faults) {
    const threshold = Math.max(at * plan.operations, told.operations + shopperCount);
    while (told.operations < threshold) await setTimeout(10);
    await run();
  }
}

it(`loses nothing in ${plan.operations} operations, ${plan.kills} server kills and ${plan.restarts} database crashes`, async () => {
  const cluster = await startCluster();
  onTestFinished(() => cluster.stop());
  const databaseUrl = await cluster.createDatabase();
  const fleet = new Fleet(databaseUrl);
  onTestFinished(() => fleet.stop());
  await fleet.start();
  const { market, stocked, shoppers } = await openMarket(new Scene(fleet.guestOf(0)));
  // Earning the points moved the sandbox's clock, which the other server takes a moment to read.
  const began = await fleet.guestOf(0).now();
  while ((await fleet.guestOf(1).now()) < began) await setTimeout(100);

  const told = new Acknowledged();
  let calm = false;
  const finished = () => calm && told.operations >= plan.operations;
  const runs = await Promise.all(
    shoppers.map(async (shopper) => {
      const { addressId } = (await checkoutInput(shopper, [])).body;
      return new Traffic(fleet, market, told, shopper, addressId);
    }),
  );
  await Promise.all([
    ...runs.map((traffic, seed) => traffic.runUntil(finished, seed)),
    causeFaults(
      told,
      (n) => fleet.killAndRestart(n),
      () => cluster.restart('immediate'),
    ).then(() => (calm = true)),
  ]);

  // Both servers are up, and every deadline that a dead one had claimed gets its turn.
  await fleet.guestOf(0).call('GET /ready');
  await fleet.guestOf(1).advance({ days: 3 });
  const database = new pg.Client(databaseUrl);
  await database.connect();
  onTestFinished(() => database.end());
  const rows = async (text: string, ...values: unknown[]) =>
    (await database.query(text, values)).rows;
  const byId = <Row extends { id: string }>(some: Row[]) =>
    some.toSorted((a, b) => (a.id < b.id ? -1 : 1));

  const stored = await rows(
    `select o.id, c.idempotency_key as key from orders o join checkouts c on c.id = o.checkout_id
     where o.created_at >= $1 order by o.id`,
    began,
  );
  expect(stored, 'each acknowledged order, once, and no other').toEqual(byId(told.orders));

  const standing = `select id from orders where id = any ($1) and status not in ('cancelled', 'rejected')`;
  expect(await rows(standing, told.calledOff), 'cancellations').toEqual([]);

  const refunds = await rows(
    `select id, amount_minor::int as "amountMinor" from refunds
     where cause = 'request' and (status = 'paid' or channel = 'transfer') order by id`,
  );
  expect(refunds, 'refunds').toEqual(byId(told.refunds));

  const stock = await rows(
    `select p.id, (p.stock + coalesce((
       select sum(i.qty) from order_items i join orders o on o.id = i.order_id
       where i.product_id = p.id and o.status not in ('cancelled', 'rejected')), 0))::int as units
     from products p where p.id = any ($1) order by p.id`,
    stocked.map(({ id }) => id),
  );
  expect(stock, 'stock left plus stock sold').toEqual(byId(stocked));

  const notPaidOnce = await rows(
    `select r.id from refunds r where r.channel = 'card' and r.amount_minor is distinct from
       (select sum(s.amount_minor) from sandbox_card_refunds s where s.refund_id = r.id)`,
  );
  expect(notPaidOnce, 'card refunds in the provider’s books').toEqual([]);
  expect(await auditLedgers(drizzle(database, { casing: 'snake_case' })), 'the audit').toEqual([]);
  expect(fleet.retries, 'requests that the faults interrupted').toBeGreaterThan(plan.kills);

  console.info(
    `${told.checkouts} checkouts (${told.orders.length} orders), ${told.calledOff.length} cancellations and`,
    `${told.refunds.length} refunds, with ${fleet.retries} retried requests`,
  );
});
