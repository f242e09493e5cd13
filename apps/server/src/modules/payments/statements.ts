import { id } from '@city-market/core/api/fields';
import type { SellerFigures, Statement, StatementFigures } from '@city-market/core/api/statements';
import { countries, type CountryCode } from '@city-market/core/countries';
import { pointsValueMinor } from '@city-market/core/points';
import type { Day } from '@city-market/core/zoned-time';
import { and, eq, gt, gte, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../platform/database/connection';
import { readCursor, toPage, type Page, type PageRequest } from '../../platform/database/paging';
import type { Work } from '../../platform/database/transaction';
import { found } from '../../platform/http/api-error';
import { spanOfDays, type OrderRow } from '../orders';
import { sellers } from '../sellers';
import { statementEntries, type StatementLine } from './tables';

async function enter(
  work: Work,
  { id: orderId, sellerId, country }: OrderRow,
  amounts: [StatementLine, number][],
): Promise<void> {
  const entries = amounts
    .filter(([, amountMinor]) => amountMinor !== 0)
    .map(([line, amountMinor]) => ({
      orderId,
      sellerId,
      country,
      line,
      amountMinor,
      at: work.now,
    }));
  if (entries.length > 0) await work.db.insert(statementEntries).values(entries);
}

/** From the moment an order is paid, the platform owes its seller the value of its points. */
export function enterPayment(work: Work, order: OrderRow): Promise<void> {
  return enter(work, order, [
    [order.paymentMethod, order.totalMinor],
    ['points', pointsValueMinor(order.pointsUsed - order.pointsReturned, order.country)],
  ]);
}

/** Enters what goes back to the shopper of an order that was paid. */
export function enterReturn(
  work: Work,
  order: OrderRow,
  back: { points: number; amountMinor?: number; byTransfer?: boolean },
): Promise<void> {
  return enter(work, order, [
    [back.byTransfer ? 'transfer_refund' : 'refund', back.amountMinor ?? 0],
    ['points', -pointsValueMinor(back.points, order.country)],
  ]);
}

function sumOfLine(line: StatementLine): SQL<number> {
  return sql`coalesce(sum(amount_minor) filter (where line = ${line}), 0)`.mapWith(Number);
}

const sums = {
  cardMinor: sumOfLine('card'),
  walletMinor: sumOfLine('wallet'),
  pointsMinor: sumOfLine('points'),
  refundsMinor: sumOfLine('refund'),
  cashMinor: sumOfLine('cash'),
  transferMinor: sumOfLine('instant_transfer'),
  transferRefundsMinor: sumOfLine('transfer_refund'),
};

function withPayout<Sums extends Omit<StatementFigures, 'payoutMinor'>>(
  row: Sums,
): Sums & { payoutMinor: number } {
  const payoutMinor = row.cardMinor + row.walletMinor + row.pointsMinor - row.refundsMinor;
  return { ...row, payoutMinor };
}

interface Period {
  country: CountryCode;
  from: Day;
  to: Day;
}

function during({ country, from, to }: Period): SQL | undefined {
  const { start, end } = spanOfDays(from, to, country);
  return and(
    eq(statementEntries.country, country),
    gte(statementEntries.at, start),
    lt(statementEntries.at, end),
  );
}

/** One seller's totals, or the whole country's. */
export async function statementFor(
  db: Database,
  period: Period,
  sellerId?: string,
): Promise<Statement> {
  const ofSeller = sellerId ? eq(statementEntries.sellerId, sellerId) : undefined;
  const [totals] = await db
    .select(sums)
    .from(statementEntries)
    .where(and(during(period), ofSeller));
  const { country, from, to } = period;
  const { currency } = countries[country];
  return { from, to, country, currency, totals: withPayout(found(totals)) };
}

export async function figuresBySeller(
  db: Database,
  query: Period & PageRequest,
): Promise<Page<SellerFigures>> {
  const after = readCursor(query.cursor, z.tuple([id]));
  const rows = await db
    .select({ ...sums, sellerId: sellers.id, sellerName: sellers.name })
    .from(statementEntries)
    .innerJoin(sellers, eq(sellers.id, statementEntries.sellerId))
    .where(and(during(query), after && gt(sellers.id, after[0])))
    .groupBy(sellers.id)
    .orderBy(sellers.id)
    .limit(query.limit + 1);
  return toPage(rows.map(withPayout), query.limit, (row) => [row.sellerId]);
}
