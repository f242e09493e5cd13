import type { Product, ProductDetail } from '@city-market/core/api/catalogue';
import type { CountryCode } from '@city-market/core/countries';
import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { preparedOnce } from '../../platform/database/prepared-once';
import { presentSeller, sellers, type SellerRow } from '../sellers';
import { cardColumn } from './cards';
import { products } from './tables';

/** A product's page opens, deleted or not, while its seller is verified in the shopper's country. */
export function opensIn(country: CountryCode | Placeholder): SQL | undefined {
  return and(eq(sellers.status, 'verified'), eq(sellers.country, country));
}

function selectDetails(db: Database, which: SQL) {
  return db
    .select({ card: cardColumn, seller: sellers })
    .from(products)
    .innerJoin(sellers, eq(sellers.id, products.sellerId))
    .where(and(which, opensIn(sql.placeholder('country'))));
}

const oneDetail = preparedOnce((db) =>
  selectDetails(db, eq(products.id, sql.placeholder('id'))).prepare('product_detail'),
);

const severalDetails = preparedOnce((db) =>
  selectDetails(db, sql`${products.id} = ANY (${sql.placeholder('ids')})`).prepare(
    'product_details',
  ),
);

function present({ card, seller }: { card: Product; seller: SellerRow }): ProductDetail {
  return { ...card, seller: presentSeller(seller) };
}

export async function findProduct(
  db: Database,
  country: CountryCode,
  id: string,
): Promise<ProductDetail | undefined> {
  const [row] = await oneDetail(db).execute({ country, id });
  return row && present(row);
}

export async function findProducts(
  db: Database,
  country: CountryCode,
  ids: string[],
): Promise<ProductDetail[]> {
  const rows = await severalDetails(db).execute({ country, ids });
  return rows.map(present).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}
