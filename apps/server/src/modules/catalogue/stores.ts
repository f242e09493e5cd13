import type { Seller } from '@city-market/core/api/sellers';
import type { CategoryId } from '@city-market/core/taxonomy';
import { and, count, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { presentSeller, sellers } from '../sellers';
import { opensIn } from './detail';
import type { Place } from './filter';
import { wordStartPatterns } from './search/terms';

const shown = 8;
const suggested = 3;

const inCity = ({ city }: Place): SQL | undefined => (city ? eq(sellers.city, city) : undefined);

/** Gold first, then by rating. */
async function best(db: Database, place: Place, limit: number, which?: SQL): Promise<Seller[]> {
  const rows = await db
    .select()
    .from(sellers)
    .where(and(opensIn(place.country), inCity(place), which))
    .orderBy(sql`(tier = 'gold') DESC`, desc(sellers.rating), desc(sellers.id))
    .limit(limit);
  return rows.map(presentSeller);
}

export function topSellers(db: Database, place: Place): Promise<Seller[]> {
  return best(db, place, shown);
}

/** The best of those with something in stock in the category, whatever their own trade. */
export function storesSelling(db: Database, place: Place, category: CategoryId): Promise<Seller[]> {
  const stocksIt = sql`(
    SELECT true FROM listings
    WHERE seller_id = sellers.id AND listings.category = ${category} AND in_stock LIMIT 1
  )`;
  return best(db, place, shown, stocksIt);
}

export function storesNamed(db: Database, place: Place, typed: string): Promise<Seller[]> {
  const patterns = sql.param(wordStartPatterns(typed));
  return best(db, place, suggested, sql`${sellers.searchKey} LIKE ALL (${patterns}::text[])`);
}

export async function countSellers(
  db: Database,
  place: Place,
): Promise<{ sellerCount: number; countrySellerCount: number }> {
  const [counts] = await db
    .select({
      sellerCount: sql`count(*) FILTER (WHERE ${inCity(place) ?? sql`true`})`.mapWith(Number),
      countrySellerCount: count(),
    })
    .from(sellers)
    .where(opensIn(place.country));
  return counts ?? { sellerCount: 0, countrySellerCount: 0 };
}
