import type { Product } from '@city-market/core/api/catalogue';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { newestFirst, toPage, type Page, type PageRequest } from '../../platform/database/paging';
import type { Work } from '../../platform/database/transaction';
import { found } from '../../platform/http/api-error';
import type { Viewer } from '../../platform/http/route';
import { sellers } from '../sellers';
import { cardColumn } from './cards';
import { findProduct, opensIn } from './detail';
import { favourites, products } from './tables';

type Shopper = Pick<Viewer, 'id' | 'country'>;

export async function addFavourite(work: Work, shopper: Shopper, productId: string): Promise<void> {
  found(await findProduct(work.db, shopper.country, productId));
  await work.db
    .insert(favourites)
    .values({ userId: shopper.id, productId, createdAt: work.now })
    .onConflictDoNothing();
}

export async function removeFavourite(
  work: Work,
  userId: string,
  productId: string,
): Promise<void> {
  await work.db
    .delete(favourites)
    .where(and(eq(favourites.userId, userId), eq(favourites.productId, productId)));
}

export async function forgetFavourites(work: Work, userId: string): Promise<void> {
  await work.db.delete(favourites).where(eq(favourites.userId, userId));
}

export async function favouriteIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .select({ id: favourites.productId })
    .from(favourites)
    .where(eq(favourites.userId, userId));
  return rows.map((row) => row.id);
}

export async function listFavourites(
  db: Database,
  shopper: Shopper,
  { cursor, limit }: PageRequest,
): Promise<Page<Product>> {
  const { after, order } = newestFirst(favourites.createdAt, favourites.productId, cursor);
  const rows = await db
    .select({ card: cardColumn, savedAt: favourites.createdAt })
    .from(favourites)
    .innerJoin(products, eq(products.id, favourites.productId))
    .innerJoin(sellers, eq(sellers.id, products.sellerId))
    .where(and(eq(favourites.userId, shopper.id), opensIn(shopper.country), after))
    .orderBy(...order)
    .limit(limit + 1);
  const page = toPage(rows, limit, ({ card, savedAt }) => [savedAt, card.id]);
  return { ...page, items: page.items.map((row) => row.card) };
}
