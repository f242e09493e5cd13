import type { SellerTab, ShopperTab } from '@city-market/core/api/orders';
import { minutesAfter } from '@city-market/core/order-timers';
import { orderRules, type OrderKind } from '@city-market/core/orders';
import { dayMinutes } from '@city-market/core/zoned-time';
import { and, count, eq, gte, isNotNull, lt, lte, ne, not, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import {
  newestFirst,
  oldestFirst,
  toPage,
  type Page,
  type PageRequest,
} from '../../platform/database/paging';
import { displayNames } from '../accounts';
import { presentOrders, type OrderReply } from './present';
import { cleanReference } from './reference';
import { isActive, isUnderWay, isUnfinished, orders } from './tables';

type QueuedReply = OrderReply & { shopperName: string };

/** Newest first by creation, or earliest first by another time. */
type SortTime = 'createdAt' | 'startsAt' | 'dueAt';

async function pageOfOrders(
  db: Database,
  where: SQL | undefined,
  { cursor, limit }: PageRequest,
  time: SortTime = 'createdAt',
): Promise<Page<OrderReply>> {
  const keyset = time === 'createdAt' ? newestFirst : oldestFirst;
  const { after, order } = keyset(orders[time], orders.id, cursor);
  const rows = await db
    .select()
    .from(orders)
    .where(and(where, after))
    .orderBy(...order)
    .limit(limit + 1);
  const page = toPage(rows, limit, (row) => [row[time], row.id]);
  return { ...page, items: await presentOrders(db, page.items) };
}

async function withShopperNames(db: Database, page: Page<OrderReply>): Promise<Page<QueuedReply>> {
  const shopperIds = page.items.map((order) => order.shopperId);
  const names = await displayNames(db, shopperIds);
  const items = page.items.map((order) => ({
    ...order,
    shopperName: names.get(order.shopperId) ?? '',
  }));
  return { ...page, items };
}

const shopperTabs: Record<ShopperTab, SQL | undefined> = {
  active: and(isUnfinished, isActive),
  past: not(isActive),
  bookings: ne(orders.kind, 'goods'),
};

export function listShopperOrders(
  db: Database,
  shopperId: string,
  query: PageRequest & { tab?: ShopperTab },
): Promise<Page<OrderReply>> {
  const inTab = query.tab && shopperTabs[query.tab];
  return pageOfOrders(db, and(eq(orders.shopperId, shopperId), inTab), query);
}

const isNew = sql`status = 'placed'`;

const sellerTabs: Record<SellerTab, SQL | undefined> = {
  new: and(isActive, isNew),
  active: and(isActive, isUnderWay),
  past: not(isActive),
};

/** A card order that was never paid is no business of the seller's. */
function placedWith(sellerId: string): SQL | undefined {
  return and(eq(orders.sellerId, sellerId), isNotNull(orders.placedAt));
}

export async function listSellerOrders(
  db: Database,
  sellerId: string,
  query: PageRequest & { tab?: SellerTab; kind?: OrderKind },
): Promise<Page<QueuedReply>> {
  const where = and(
    placedWith(sellerId),
    query.tab && sellerTabs[query.tab],
    query.kind && eq(orders.kind, query.kind),
  );
  return withShopperNames(db, await pageOfOrders(db, where, query));
}

export async function countSellerOrders(
  db: Database,
  sellerId: string,
): Promise<{ new: number; active: number }> {
  const [counts] = await db
    .select({
      new: count(sql`nullif(${isNew}, false)`),
      active: count(sql`nullif(${isUnderWay}, false)`),
    })
    .from(orders)
    .where(and(eq(orders.sellerId, sellerId), isActive));
  return counts ?? { new: 0, active: 0 };
}

export async function listBookings(
  db: Database,
  sellerId: string,
  day: { start: Date; end: Date },
  page: PageRequest,
): Promise<Page<QueuedReply>> {
  const where = and(
    placedWith(sellerId),
    sql`kind = 'booking' and status not in ('cancelled', 'rejected')`,
    gte(orders.startsAt, day.start),
    lt(orders.startsAt, day.end),
  );
  return withShopperNames(db, await pageOfOrders(db, where, page, 'startsAt'));
}

export async function listForOperator(
  db: Database,
  now: Date,
  query: PageRequest & { reference?: string },
): Promise<Page<QueuedReply>> {
  const overdueSince = minutesAfter(now, -orderRules.stuckDays * dayMinutes);
  const where = query.reference
    ? eq(orders.reference, cleanReference(query.reference))
    : and(isUnderWay, lte(orders.dueAt, overdueSince));
  return withShopperNames(db, await pageOfOrders(db, where, query, 'dueAt'));
}
