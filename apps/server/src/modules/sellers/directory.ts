import { id } from '@city-market/core/api/fields';
import { canonicalCity } from '@city-market/core/cities';
import type { CountryCode } from '@city-market/core/countries';
import { searchKey } from '@city-market/core/search-text';
import type { SellerKind, SellerStatus } from '@city-market/core/sellers';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../platform/database/connection';
import {
  oldestFirst,
  readCursor,
  toPage,
  type Page,
  type PageRequest,
} from '../../platform/database/paging';
import { ApiError } from '../../platform/http/api-error';
import { sellers, type SellerRow } from './tables';

interface SellerFilters extends PageRequest {
  country: CountryCode;
  kind?: SellerKind;
  category?: string;
  city?: string;
}

// Written as literals, as in the ranking index, so that the planner can match them to it.
const isGold = sql`(${sellers.tier} = 'gold')`;
const isVerified = sql`${sellers.status} = 'verified'`;

const rankKey = z.tuple([z.boolean(), z.number().min(0).max(5), id]);

export async function findSeller(db: Database, sellerId: string): Promise<SellerRow | undefined> {
  const [seller] = await db.select().from(sellers).where(eq(sellers.id, sellerId));
  return seller;
}

export async function requireVerifiedSeller(db: Database, sellerId: string): Promise<SellerRow> {
  const seller = await findSeller(db, sellerId);
  if (seller?.status !== 'verified') throw new ApiError('seller_not_verified');
  return seller;
}

/** Verified sellers: Gold first, then by rating, then the newest. */
export async function listSellers(db: Database, filters: SellerFilters): Promise<Page<SellerRow>> {
  const { country, kind, category, city, limit } = filters;
  const key = readCursor(filters.cursor, rankKey);
  const rows = await db
    .select()
    .from(sellers)
    .where(
      and(
        isVerified,
        eq(sellers.country, country),
        kind && eq(sellers.kind, kind),
        category ? eq(sellers.category, category) : undefined,
        city ? sql`lower(${sellers.city}) = lower(${canonicalCity(city)})` : undefined,
        key &&
          sql`(${isGold}, ${sellers.rating}, ${sellers.id}) < (${key[0]}, ${key[1]}, ${key[2]})`,
      ),
    )
    .orderBy(desc(isGold), desc(sellers.rating), desc(sellers.id))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.tier === 'gold', row.rating, row.id]);
}

/** The operator's view, longest waiting first. */
export async function listByStatus(
  db: Database,
  { status, q, cursor, limit }: PageRequest & { status: SellerStatus; q?: string },
): Promise<Page<SellerRow>> {
  const { after, order } = oldestFirst(sellers.appliedAt, sellers.id, cursor);
  const rows = await db
    .select()
    .from(sellers)
    .where(
      and(
        eq(sellers.status, status),
        isNull(sellers.closedAt),
        q ? sql`strpos(${sellers.searchKey}, ${searchKey(q)}) > 0` : undefined,
        after,
      ),
    )
    .orderBy(...order)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.appliedAt, row.id]);
}
