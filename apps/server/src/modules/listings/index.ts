// What services and events have in common as things that a seller lists.
import type { CountryCode } from '@city-market/core/countries';
import { searchWords, withoutArticle } from '@city-market/core/search-text';
import { and, eq, like, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { requireVerifiedSeller, sellers, type SellerRow } from '../sellers';
import { assertOwnUploads } from '../uploads';

export const listedSeller = {
  id: sellers.id,
  name: sellers.name,
  logoPath: sellers.logoPath,
  city: sellers.city,
  tier: sellers.tier,
  rating: sellers.rating,
  ratingCount: sellers.ratingCount,
  paused: sellers.paused,
};

/** For a query that joins `sellers`. */
export function shownIn(country: CountryCode, listing: { country: AnyColumn }): SQL | undefined {
  return and(eq(listing.country, country), eq(sellers.status, 'verified'));
}

/** Each typed word has to begin a word of the listing's search key. */
export function matchesSearch(typed: string | undefined, searchText: AnyColumn): SQL | undefined {
  if (!typed) return undefined;
  const words = searchWords(typed).map(withoutArticle);
  return and(...words.map((word) => like(searchText, `% ${word}%`))) ?? sql`false`;
}

/** Only a verified seller lists, and only with photos of their own. */
export async function requireListingRights(
  db: Database,
  sellerId: string,
  photos: string[] = [],
): Promise<SellerRow> {
  const seller = await requireVerifiedSeller(db, sellerId);
  await assertOwnUploads(db, seller.ownerId, 'photo', photos, 'photos');
  return seller;
}
