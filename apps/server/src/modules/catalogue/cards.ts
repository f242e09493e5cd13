import type { Product } from '@city-market/core/api/catalogue';
import { countries, countryCodes } from '@city-market/core/countries';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { statement } from '../../platform/database/statement';

const currencyCases = countryCodes.map(
  (code) => `WHEN '${code}' THEN '${countries[code].currency}'`,
);

/** A product's reply, from `products` joined to `sellers`. One JSON value parses faster than a row. */
const cardJson = `json_build_object(
  'id', products.id,
  'sellerId', products.seller_id,
  'title', products.title,
  'description', products.description,
  'category', products.category,
  'subcategory', products.subcategory,
  'condition', products.condition,
  'priceMinor', products.price_minor,
  'salePriceMinor', products.sale_price_minor,
  'effectivePriceMinor', products.effective_price_minor,
  'currency', CASE sellers.country ${currencyCases.join(' ')} END,
  'stock', products.stock,
  'photos', products.photos,
  'active', products.active,
  'rating', products.rating_hundredths / 100::float8,
  'ratingCount', products.rating_count,
  'seller', json_build_object(
    'id', sellers.id, 'name', sellers.name, 'tier', sellers.tier, 'city', sellers.city
  )
)`;

export const cardColumn: SQL<Product> = sql`${sql.raw(cardJson)}`;

/** SQL for the card of the product whose id the expression `id` gives: two lookups by key. */
export function cardOf(id: string): string {
  return `(SELECT ${cardJson} FROM products JOIN sellers ON sellers.id = products.seller_id
           WHERE products.id = ${id})`;
}

export interface CardRow {
  card: Product;
}

const cardsById = statement<{ ids: string[] }, CardRow>(
  { ids: 'uuid[]' },
  `SELECT ${cardOf('wanted.id')} AS card FROM unnest($ids) WITH ORDINALITY wanted (id, place)
   ORDER BY place`,
);

/** The cards of products that exist, in the order given, whoever may see them. */
export async function readCards(db: Database, ids: string[]): Promise<Product[]> {
  if (ids.length === 0) return [];
  return (await cardsById(db, { ids })).map((row) => row.card);
}
