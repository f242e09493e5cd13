import type { OwnProductQuery, Product } from '@city-market/core/api/catalogue';
import { id } from '@city-market/core/api/fields';
import { lowStock } from '@city-market/core/products';
import { and, between, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../platform/database/connection';
import { readCursor, toPage, type Page } from '../../platform/database/paging';
import { found } from '../../platform/http/api-error';
import { readCards } from './cards';
import { wordStartPatterns } from './search/terms';
import { products } from './tables';

const cursorShape = z.tuple([id]);

const stockConditions = {
  low: between(products.stock, 1, lowStock),
  sold_out: eq(products.stock, 0),
};

/** A seller's products that are not deleted, or one of them. */
export function ownedBy(sellerId: string, productId?: string): SQL | undefined {
  return and(
    eq(products.sellerId, sellerId),
    eq(products.active, true),
    productId ? eq(products.id, productId) : undefined,
  );
}

function titleHas(typed: string): SQL {
  const patterns = wordStartPatterns(typed);
  if (patterns.length === 0) return sql`false`;
  return sql`${products.titleKey} LIKE ALL (${sql.param(patterns)}::text[])`;
}

export async function listOwnProducts(
  db: Database,
  sellerId: string,
  { q, category, stock, cursor, limit }: OwnProductQuery,
): Promise<Page<Product> & { total?: number }> {
  const matching = and(
    ownedBy(sellerId),
    q ? titleHas(q) : undefined,
    category && eq(products.category, category),
    stock && stockConditions[stock],
  );
  const key = readCursor(cursor, cursorShape);
  const rows = await db
    .select({ id: products.id })
    .from(products)
    .where(and(matching, key && lt(products.id, key[0])))
    .orderBy(desc(products.id))
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.id]);
  return {
    items: await readCards(
      db,
      items.map((row) => row.id),
    ),
    nextCursor,
    total: key ? undefined : await db.$count(products, matching),
  };
}

/** The card of the row that a query for one product gave. No row is a 404. */
export async function cardOfRow(db: Database, [row]: { id: string }[]): Promise<Product> {
  const [card] = await readCards(db, [found(row).id]);
  return found(card);
}

export async function readOwnProduct(
  db: Database,
  sellerId: string,
  productId: string,
): Promise<Product> {
  const rows = await db
    .select({ id: products.id })
    .from(products)
    .where(ownedBy(sellerId, productId));
  return cardOfRow(db, rows);
}
