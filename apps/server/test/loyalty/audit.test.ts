import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { auditLedgers, describeMismatch } from '../../src/flows/audit-ledgers';
import type { Database } from '../../src/platform/database/connection';
import { useMarket } from './market';

const { server, market } = useMarket();
let reference: string;

beforeAll(async () => {
  const shopper = await market.shopper({ points: 1_000 });
  await shopper.topUp(50_000);
  const order = await shopper.buy(20_000, { points: 1_000, withFee: true, method: 'wallet' });
  await market.complete(order);
  await market.refund(shopper, order, 6_000);
  await shopper.call('POST /reviews', {
    body: { orderItemId: String(order.items[0]?.id), rating: 5 },
  });
  await market.act(shopper, await shopper.buy(9_000, { points: 100, method: 'wallet' }), 'cancel');
  reference = order.reference;
});

/** Runs inside a transaction that is always rolled back. */
async function briefly<Result>(work: (db: Database) => Promise<Result>) {
  let result: Result | undefined;
  const undo = new Error('undo');
  await server.context.db
    .transaction(async (db) => {
      result = await work(db);
      throw undo;
    })
    .catch((error: Error) => {
      if (error !== undo) throw error.cause ?? error;
    });
  return result;
}

const auditAfter = (damage: string) =>
  briefly(async (db) => {
    await db.execute(sql`alter table points_entries disable trigger append_only`);
    await db.execute(sql`alter table wallet_entries disable trigger append_only`);
    await db.execute(sql.raw(damage));
    return auditLedgers(db);
  });

const copyOf = (table: string, columns: string, changed = columns) =>
  `insert into ${table} (id, user_id, country, at, order_id, ${columns})
   select gen_random_uuid(), user_id, country, at, order_id, ${changed} from ${table}`;

describe('the database', () => {
  const points = 'delta, effect, reason, source_id';
  const wallet = 'delta_minor, reason, source_id';
  it.each([
    ['update points_entries set delta = 1', /append-only/],
    ['delete from points_entries', /append-only/],
    ['truncate points_entries', /append-only/],
    ['update wallet_entries set delta_minor = 1', /append-only/],
    ['delete from wallet_entries', /append-only/],
    [`${copyOf('points_entries', points)} where effect = 'earn'`, /points_entries_once/],
    [`${copyOf('wallet_entries', wallet)} where reason = 'refund'`, /wallet_entries_once/],
    [copyOf('points_entries', points, `-9999, 'spend', 'redeem', id`), /within_balance/],
    [copyOf('points_entries', points, `5, 'spend', 'redeem', id`), /sign_matches/],
    [copyOf('wallet_entries', wallet, `-999999, 'payment', id`), /never_overdrawn/],
  ])('refuses %s', async (statement, refusal) => {
    await expect(briefly((db) => db.execute(sql.raw(statement)))).rejects.toThrow(refusal);
  });
});

describe('the audit', () => {
  it('finds nothing wrong with honest books', async () => {
    expect(await auditLedgers(server.context.db)).toEqual([]);
  });

  it('names the order, the figure and both values', async () => {
    const found = await auditAfter('update orders set points_earned = 13 where points_earned = 12');
    expect(found?.map(describeMismatch)).toContain(
      `order ${reference}: order points earned is 13, and should be 12`,
    );
  });

  const refunded = 'where points_reversed = 6';
  it.each([
    ['points balance, earned', 'update points_balances set earned = earned + 1'],
    ['points balance, earned', 'delete from points_balances'],
    ['points balance, spent', 'update points_balances set spent = spent - 1'],
    ['points entry count', 'update points_balances set entry_count = 99'],
    ['wallet balance', 'update wallet_balances set balance_minor = balance_minor + 1'],
    ['wallet entry count', `delete from wallet_entries where reason = 'payment'`],
    [
      'points balance after an entry',
      'update points_entries set balance_after = 7 where position = 2',
    ],
    ['wallet balance after an entry', 'update wallet_entries set balance_after_minor = 7'],
    ['points entry held by its order’s shopper', `update points_entries set country = 'DZ'`],
    ['wallet entry held by whoever paid', `update wallet_entries set country = 'DZ'`],
    ['top-up credited', `delete from wallet_entries where reason = 'topup'`],
    ['top-up credited', `update card_payments set status = 'failed'`],
    ['order points spent', `delete from points_entries where effect = 'spend'`],
    ['order points earned', `delete from points_entries where reason = 'purchase'`],
    ['order points returned', `delete from points_entries where effect = 'return'`],
    ['order points reversed', `delete from points_entries where effect = 'reverse'`],
    ['order refunded', `update refunds set status = 'rejected'`],
    ['order paid from the wallet', `update orders set payment_method = 'cash'`],
    ['order points returned by the rules', `update orders set refunded_minor = 7000 ${refunded}`],
    ['order points kept by the rules', `update orders set status = 'delivered' ${refunded}`],
    ['refund points returned', 'update refunds set points_returned = 1'],
    ['refund points reversed', 'update refunds set points_reversed = 1'],
    ['refund credited to the wallet', `delete from wallet_entries where reason = 'refund'`],
    ['refund credited to the wallet', 'delete from refunds'],
    ['review points', 'update reviews set points = 0'],
  ])('reports “%s” after: %s', async (check, damage) => {
    expect((await auditAfter(damage))?.map((mismatch) => mismatch.check)).toContain(check);
  });
});
