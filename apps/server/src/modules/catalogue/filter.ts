import type { CountryCode } from '@city-market/core/countries';
import type { CategoryId, ConditionId, SubcategoryId } from '@city-market/core/taxonomy';
import { categoryIds, categoryOf, chosenShelves } from '@city-market/core/taxonomy';
import { priceSpan, type PriceSpan } from './counts/price-buckets';
import { searchValues, type SearchValues, type Term } from './search/terms';

export interface Place {
  country: CountryCode;
  /** A canonical city. Without one, the whole country. */
  city?: string;
}

/** What a shopper asked for. */
export interface Filter extends Place {
  terms?: Term[];
  sellerId?: string;
  category?: CategoryId[];
  subcategory?: SubcategoryId[];
  condition?: ConditionId[];
  min?: number;
  max?: number;
  onSale?: boolean;
  includeSoldOut?: boolean;
}

/** A filter as the statements take it. What is left undefined does not narrow. */
export interface FilterValues extends PriceSpan, Partial<SearchValues> {
  country: CountryCode;
  city?: string;
  sellerId?: string;
  shelves?: string[];
  /** The categories that hold the shelves. */
  categories: readonly string[];
  conditions?: string[];
  onSale: boolean;
  includeSoldOut: boolean;
}

export const filterTypes: Record<keyof FilterValues, string> = {
  country: 'text',
  city: 'text',
  sellerId: 'uuid',
  shelves: 'text[]',
  categories: 'text[]',
  conditions: 'text[]',
  onSale: 'boolean',
  includeSoldOut: 'boolean',
  min: 'bigint',
  max: 'bigint',
  bucketsMin: 'bigint',
  bucketsMax: 'bigint',
  sliverMins: 'bigint[]',
  sliverMaxes: 'bigint[]',
  sliverWeights: 'int[]',
  bucketBefore: 'int',
  lastBucket: 'int',
  words: 'tsquery',
  titleKey: 'text',
  wholeWords: 'text[]',
  wordStarts: 'text[]',
};

export function filterValues(filter: Filter): FilterValues {
  const shelves = chosenShelves(filter.category, filter.subcategory);
  const narrowed = shelves.length > 0;
  const values = {
    country: filter.country,
    city: filter.city,
    sellerId: filter.sellerId,
    shelves: narrowed ? shelves : undefined,
    categories: narrowed ? [...new Set(shelves.map(categoryOf))] : categoryIds,
    conditions: filter.condition?.length ? filter.condition : undefined,
    onSale: filter.onSale ?? false,
    includeSoldOut: filter.includeSoldOut ?? false,
  };
  const search = filter.terms && searchValues(filter.country, filter.terms);
  return Object.assign(values, priceSpan(filter.min, filter.max), search);
}

/** The filters as conditions on a row. The terms hold for `listing_counts` too. */
export const where = {
  price: 'price BETWEEN $min AND $max',
  terms: `(in_stock OR $includeSoldOut) AND (on_sale OR NOT $onSale)
          AND ($conditions IS NULL OR condition = ANY ($conditions))`,
  city: '($city IS NULL OR city = $city)',
  shelf: '($shelves IS NULL OR category = ANY ($shelves) OR subcategory = ANY ($shelves))',
};

/**
 * All of the conditions. Inside `coalesce` the planner cannot take them for very selective, which
 * would tempt it off the index that gives the order.
 */
export function passes(...conditions: string[]): string {
  return `coalesce(${conditions.join(' AND ')}, false)`;
}

export const passesAll = passes(...Object.values(where));

/** Where a list's candidates come from, which decides how it is paged and counted. */
export type Source = 'country' | 'seller' | 'search';

export function sourceOf(filter: Filter): Source {
  if (filter.terms) return 'search';
  return filter.sellerId ? 'seller' : 'country';
}

export const filterColumns = 'price, on_sale, in_stock, city, category, subcategory, condition';

const candidates = {
  seller: `SELECT product_id, rating_rank, ${filterColumns} FROM listings
           WHERE seller_id = $sellerId AND ${passes('country = $country')}`,
  search: `SELECT product_id, rating_rank, title_key, ${filterColumns} FROM listings
           WHERE words @@ $words AND ($sellerId IS NULL OR seller_id = $sellerId)`,
};

/** Defines `candidates`: the listings of a search or a seller's page, before any filter. */
export function withCandidates(source: Source): string {
  return source === 'country' ? '' : `WITH candidates AS (${candidates[source]})`;
}

export function bySource<Value>(make: (source: Source) => Value): Record<Source, Value> {
  return { country: make('country'), seller: make('seller'), search: make('search') };
}
