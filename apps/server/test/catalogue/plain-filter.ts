import type { Product } from '@city-market/core/api/catalogue';
import type { ProductSort } from '@city-market/core/products';
import { categoryOf, type SubcategoryId } from '@city-market/core/taxonomy';

// The rules of a list, written the obvious way, for the database's answers to be held against.

export interface Query {
  q?: string;
  sellerId?: string;
  category: string[];
  subcategory: SubcategoryId[];
  condition: string[];
  min?: number;
  max?: number;
  onSale?: boolean;
  includeSoldOut?: boolean;
  city?: string;
  sort: ProductSort;
}

export const priceOf = (product: Product) => product.salePriceMinor ?? product.priceMinor;

function onShelf(product: Product, { category, subcategory }: Query) {
  if (category.length + subcategory.length === 0) return true;
  const narrowedTo = subcategory.filter((id) => categoryOf(id) === product.category);
  if (narrowedTo.length === 0) return category.includes(product.category);
  return narrowedTo.some((id) => id === product.subcategory);
}

export function matching(products: Product[], query: Query) {
  return products.filter(
    (product) =>
      (!query.q || product.title === query.q) &&
      (!query.sellerId || product.sellerId === query.sellerId) &&
      onShelf(product, query) &&
      (query.condition.length === 0 || query.condition.includes(product.condition)) &&
      priceOf(product) >= (query.min ?? 0) &&
      priceOf(product) <= (query.max ?? Infinity) &&
      (!query.onSale || product.salePriceMinor !== null) &&
      (query.includeSoldOut === true || product.stock > 0) &&
      (!query.city || product.seller.city === query.city),
  );
}

export function sorted(products: Product[], sort: ProductSort) {
  const newestFirst = products.toSorted((a, b) => (a.id < b.id ? 1 : -1));
  const dearestFirst = newestFirst.toSorted((a, b) => priceOf(b) - priceOf(a));
  return {
    relevance: newestFirst,
    price_desc: dearestFirst,
    price_asc: dearestFirst.toReversed(),
    rating: newestFirst.toSorted((a, b) => b.rating - a.rating || b.ratingCount - a.ratingCount),
  }[sort];
}

function countBy(products: Product[], keyOf: (product: Product) => string | null) {
  const counts: Record<string, number> = {};
  for (const key of products.map(keyOf)) if (key) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

export function facetsOf(products: Product[], query: Query) {
  const under = (change: Partial<Query>) => matching(products, { ...query, ...change });
  const anyShelf = under({ category: [], subcategory: [] });
  return {
    category: countBy(anyShelf, (product) => product.category),
    subcategory: countBy(anyShelf, (product) => product.subcategory),
    condition: countBy(under({ condition: [] }), (product) => product.condition),
    city: countBy(under({ city: undefined }), (product) => product.seller.city),
    onSale: under({ onSale: true }).length,
    includeSoldOut: under({ includeSoldOut: true }).length,
  };
}

/** The change to a query that each way out stands for. */
export function waysOutOf(query: Query): Record<string, Partial<Query>> {
  const singles = {
    category: { category: [], subcategory: [] },
    condition: { condition: [] },
    price: { min: undefined, max: undefined },
    onSale: { onSale: false },
    city: { city: undefined },
  };
  const parents = query.subcategory.map(categoryOf);
  return {
    ...singles,
    subcategory: { subcategory: [], category: [...query.category, ...parents] },
    soldOut: { includeSoldOut: true },
    filters: Object.values(singles).reduce((all, change) => ({ ...all, ...change }), {}),
    q: { q: undefined },
  };
}
