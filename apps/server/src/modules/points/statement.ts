import type { Routes } from '@city-market/core/api/contract';
import type { PointsMonth } from '@city-market/core/api/points';
import type { Held } from '@city-market/core/api/route';
import { countries, type CountryCode } from '@city-market/core/countries';
import type { PointsEffect } from '@city-market/core/points';
import { instantAt, wallClock } from '@city-market/core/zoned-time';
import { and, desc, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../platform/database/connection';
import { readCursor, toPage, type Page, type PageRequest } from '../../platform/database/paging';
import { orderItems, orders } from '../orders';
import type { Holder } from './ledger';
import { pointsBalances, pointsEntries } from './tables';

const chartMonths = 6;

type Entry = Held<Routes['GET /points']['reply']>['items'][number];

function heldBy({ userId, country }: Holder): SQL | undefined {
  return and(eq(pointsEntries.userId, userId), eq(pointsEntries.country, country));
}

/** Both ledgers page by an entry's place in line, so the balances always read in sequence. */
export function positionIn(cursor: string | undefined): number | undefined {
  return readCursor(cursor, z.tuple([z.int32().min(1)]))?.[0];
}

export function ledgerPage<Row extends { position: number }>(
  rows: Row[],
  limit: number,
): Page<Omit<Row, 'position'>> {
  const page = toPage(rows, limit, (row) => [row.position]);
  return { ...page, items: page.items.map(({ position: _pageKey, ...entry }) => entry) };
}

export function pointsByCountry(
  db: Database,
  userId: string,
): Promise<{ country: CountryCode; earned: number; spent: number }[]> {
  const { country, earned, spent } = pointsBalances;
  return db
    .select({ country, earned, spent })
    .from(pointsBalances)
    .where(eq(pointsBalances.userId, userId))
    .orderBy(country);
}

export async function listPointsEntries(
  db: Database,
  holder: Holder,
  { cursor, limit, effect }: PageRequest & { effect?: PointsEffect },
): Promise<Page<Entry>> {
  const before = positionIn(cursor);
  const { id, userId, delta, reason, orderId, reviewId, refundId, at, balanceAfter } =
    pointsEntries;
  const rows = await db
    .select({
      ...{ id, userId, delta, reason, orderId, reviewId, refundId, at, balanceAfter },
      effect: pointsEntries.effect,
      position: pointsEntries.position,
      orderReference: orders.reference,
      sellerName: orders.sellerName,
      itemTitle: orderItems.titleSnapshot,
    })
    .from(pointsEntries)
    .innerJoin(orders, eq(orders.id, pointsEntries.orderId))
    .leftJoin(orderItems, eq(orderItems.id, pointsEntries.sourceId))
    .where(
      and(
        heldBy(holder),
        effect && eq(pointsEntries.effect, effect),
        before ? lt(pointsEntries.position, before) : undefined,
      ),
    )
    .orderBy(desc(pointsEntries.position))
    .limit(limit + 1);
  return ledgerPage(rows, limit);
}

function recentMonths(now: Date, timeZone: string): string[] {
  const today = new Date(wallClock(now, timeZone).day);
  return Array.from({ length: chartMonths }, (_, index) => {
    const month = today.getUTCMonth() - (chartMonths - 1) + index;
    return new Date(Date.UTC(today.getUTCFullYear(), month)).toISOString().slice(0, 7);
  });
}

export async function pointsByMonth(
  db: Database,
  holder: Holder,
  now: Date,
): Promise<PointsMonth[]> {
  const { timeZone } = countries[holder.country];
  const months = recentMonths(now, timeZone);
  const { at, delta, effect } = pointsEntries;
  const rows = await db
    .select({
      month: sql<string>`to_char(${at} at time zone ${timeZone}, 'YYYY-MM')`,
      earned: sql`sum(case when ${effect} in ('earn', 'reverse') then ${delta} else 0 end)`.mapWith(
        Number,
      ),
      spent: sql`-sum(case when ${effect} in ('spend', 'return') then ${delta} else 0 end)`.mapWith(
        Number,
      ),
    })
    .from(pointsEntries)
    .where(and(heldBy(holder), gte(at, instantAt(`${months[0]}-01`, 0, timeZone))))
    .groupBy(sql`1`);
  return months.map(
    (month) => rows.find((row) => row.month === month) ?? { month, earned: 0, spent: 0 },
  );
}
