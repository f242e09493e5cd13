import type { Routes } from '@city-market/core/api/contract';
import type { Held } from '@city-market/core/api/route';
import { countries } from '@city-market/core/countries';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import type { Page, PageRequest } from '../../platform/database/paging';
import { route, type Route } from '../../platform/http/route';
import { orders } from '../orders';
import { ledgerPage, positionIn, type Holder } from '../points';
import { walletBalances, walletEntries } from './tables';

type Entry = Held<Routes['GET /wallet']['reply']>['items'][number];

async function listEntries(db: Database, holder: Holder, page: PageRequest): Promise<Page<Entry>> {
  const before = positionIn(page.cursor);
  const { id, userId, deltaMinor, reason, orderId, at, balanceAfterMinor, position } =
    walletEntries;
  const rows = await db
    .select({
      ...{ id, userId, deltaMinor, reason, orderId, at, balanceAfterMinor, position },
      orderReference: orders.reference,
      sellerName: orders.sellerName,
    })
    .from(walletEntries)
    .leftJoin(orders, eq(orders.id, walletEntries.orderId))
    .where(
      and(
        eq(walletEntries.userId, holder.userId),
        eq(walletEntries.country, holder.country),
        before ? lt(walletEntries.position, before) : undefined,
      ),
    )
    .orderBy(desc(walletEntries.position))
    .limit(page.limit + 1);
  return ledgerPage(rows, page.limit);
}

export const walletRoutes: Route[] = [
  route('GET /wallet', async ({ context: { db }, viewer: { id: userId, country }, query }) => {
    const [entries, held] = await Promise.all([
      listEntries(db, { userId, country }, query),
      db
        .select({ country: walletBalances.country, balanceMinor: walletBalances.balanceMinor })
        .from(walletBalances)
        .where(eq(walletBalances.userId, userId))
        .orderBy(walletBalances.country),
    ]);
    return {
      ...entries,
      country,
      currency: countries[country].currency,
      balanceMinor: held.find((row) => row.country === country)?.balanceMinor ?? 0,
      otherCountries: held.filter((row) => row.country !== country && row.balanceMinor > 0),
    };
  }),
];
