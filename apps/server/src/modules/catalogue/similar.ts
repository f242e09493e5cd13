import type { Product } from '@city-market/core/api/catalogue';
import type { CountryCode } from '@city-market/core/countries';
import type { Database } from '../../platform/database/connection';
import { statement } from '../../platform/database/statement';
import { cardOf, type CardRow } from './cards';

const shown = 10;

const neighbours = (side: '>=' | '<', direction: 'ASC' | 'DESC'): string => `(
  SELECT product_id, price FROM listings
  WHERE country = $country AND category = $category AND price ${side} $price
    AND coalesce(
      in_stock AND product_id <> $id AND (subcategory IS NOT DISTINCT FROM $subcategory) = same_kind,
      false
    )
  ORDER BY price ${direction} LIMIT ${shown}
)`;

interface Likeness extends Pick<Product, 'id' | 'category' | 'subcategory'> {
  country: CountryCode;
  price: number;
}

const similar = statement<Likeness, CardRow>(
  { id: 'uuid', country: 'text', category: 'text', subcategory: 'text', price: 'bigint' },
  `SELECT ${cardOf('nearest.product_id')} AS card FROM (
     SELECT product_id, same_kind, abs(price - $price) AS gap
     FROM unnest(ARRAY[true, false]) same_kind,
       LATERAL (${neighbours('>=', 'ASC')} UNION ALL ${neighbours('<', 'DESC')}) neighbour
     ORDER BY same_kind DESC, gap, product_id LIMIT ${shown}
   ) nearest ORDER BY same_kind DESC, gap, product_id`,
);

/** The nearest in price from the product's own subcategory, then from the rest of its category. */
export async function findSimilar(
  db: Database,
  country: CountryCode,
  product: Product,
): Promise<Product[]> {
  const rows = await similar(db, { ...product, country, price: product.effectivePriceMinor });
  return rows.map((row) => row.card);
}
