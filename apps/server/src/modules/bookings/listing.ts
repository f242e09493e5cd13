import type { HeldService, ServiceQuery } from '@city-market/core/api/bookings';
import { canonicalCity } from '@city-market/core/cities';
import { countries, type CountryCode } from '@city-market/core/countries';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { newestFirst, toPage, type Page, type PageRequest } from '../../platform/database/paging';
import { found } from '../../platform/http/api-error';
import { listedSeller, matchesSearch, shownIn } from '../listings';
import { sellers } from '../sellers';
import { services } from './tables';

const { searchText: _searchText, createdAt, ...serviceColumns } = getTableColumns(services);

async function readServices(
  db: Database,
  where: SQL | undefined,
  page: PageRequest,
): Promise<Page<HeldService>> {
  const { after, order } = newestFirst(createdAt, services.id, page.cursor);
  const rows = await db
    .select({ createdAt, service: serviceColumns, seller: listedSeller })
    .from(services)
    .innerJoin(sellers, eq(sellers.id, services.sellerId))
    .where(and(where, after))
    .orderBy(...order)
    .limit(page.limit + 1);
  const { items, nextCursor } = toPage(rows, page.limit, (row) => [row.createdAt, row.service.id]);
  return {
    items: items.map(({ service, seller }) => ({
      ...service,
      seller,
      currency: countries[service.country].currency,
    })),
    nextCursor,
  };
}

async function readService(db: Database, where: SQL | undefined): Promise<HeldService> {
  return found((await readServices(db, where, { limit: 1 })).items[0]);
}

export function listServices(
  db: Database,
  country: CountryCode,
  query: ServiceQuery,
): Promise<Page<HeldService>> {
  const where = and(
    shownIn(country, services),
    eq(services.active, true),
    query.type && eq(services.type, query.type),
    query.sellerId ? eq(services.sellerId, query.sellerId) : undefined,
    query.city ? eq(sellers.city, canonicalCity(query.city)) : undefined,
    matchesSearch(query.q, services.searchText),
  );
  return readServices(db, where, query);
}

export function getService(db: Database, country: CountryCode, id: string): Promise<HeldService> {
  return readService(db, and(shownIn(country, services), eq(services.id, id)));
}

export function listOwnServices(
  db: Database,
  sellerId: string,
  page: PageRequest,
): Promise<Page<HeldService>> {
  return readServices(db, and(eq(services.sellerId, sellerId), eq(services.active, true)), page);
}

export function getOwnService(db: Database, sellerId: string, id: string): Promise<HeldService> {
  return readService(db, and(eq(services.sellerId, sellerId), eq(services.id, id)));
}
