import { limits } from '@city-market/core/limits';
import { productSorts, type ProductSort } from '@city-market/core/products';
import {
  categoryIds,
  categoryOf,
  conditionIds,
  subcategoryIds,
  type CategoryId,
  type ConditionId,
  type SubcategoryId,
} from '@city-market/core/taxonomy';
import type { ProductRequest } from '@/hooks/products';

/** Everything a shopper can change about a product list. The names are the API's and the URL's. */
export interface Filters {
  q: string;
  category: CategoryId[];
  subcategory: SubcategoryId[];
  condition: ConditionId[];
  min: number | undefined;
  max: number | undefined;
  onSale: boolean;
  includeSoldOut: boolean;
  city: string | undefined;
  sort: ProductSort;
}

/** What a page lists whatever the filters say: one category, the deals, or one seller. */
export interface Scope {
  category?: CategoryId;
  onSale?: true;
  sellerId?: string;
}

export type FilterChange = Partial<Filters>;
type FilterParams = Partial<Record<keyof Filters, string>>;
type UrlParams = Partial<Record<keyof Filters, string | string[]>>;

export const cleared = {
  category: [],
  subcategory: [],
  condition: [],
  min: undefined,
  max: undefined,
  onSale: false,
  includeSoldOut: false,
  city: undefined,
} satisfies FilterChange;

export const noFilters: Filters = { ...cleared, q: '', sort: 'relevance' };

function chosenFrom<Value extends string>(known: readonly Value[], param: unknown): Value[] {
  const named = String(param).split(',');
  return known.filter((value) => named.includes(value));
}

function boundFrom(param: unknown): number | undefined {
  return /^\d+$/.test(String(param)) ? Math.min(Number(param), limits.priceMinor) : undefined;
}

/** Reads a link's filters. What makes no sense, there or on this page, is left out. */
export function readFilters(params: UrlParams, scope: Scope): Filters {
  const subcategory = chosenFrom(subcategoryIds, params.subcategory).filter(
    (id) => !scope.category || categoryOf(id) === scope.category,
  );
  const category = chosenFrom(categoryIds, [params.category, subcategory.map(categoryOf)]);
  return {
    q: String(params.q ?? '').slice(0, limits.searchLength),
    category: scope.category ? [] : category,
    subcategory,
    condition: chosenFrom(conditionIds, params.condition),
    min: boundFrom(params.min),
    max: boundFrom(params.max),
    onSale: !scope.onSale && params.onSale === 'true',
    includeSoldOut: params.includeSoldOut === 'true',
    city: String(params.city ?? '').slice(0, limits.nameLength) || undefined,
    sort: chosenFrom(productSorts, params.sort)[0] ?? noFilters.sort,
  };
}

/** Filters as a URL carries them. One at its default is undefined, which removes it. */
export function filterParams(filters: FilterChange): FilterParams {
  const entries = Object.entries(filters).map(([name, value]) => {
    const isDefault = String(value) === String(noFilters[name as keyof Filters]);
    return [name, isDefault ? undefined : String(value)] as const;
  });
  return Object.fromEntries(entries);
}

export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** A category takes its subcategories with it when it goes. */
export function toggleCategory(filters: Filters, id: CategoryId): FilterChange {
  return {
    category: toggled(filters.category, id),
    subcategory: filters.subcategory.filter((chosen) => categoryOf(chosen) !== id),
  };
}

export function hasPrice({ min, max }: Pick<Filters, 'min' | 'max'>): boolean {
  return min !== undefined || max !== undefined;
}

export function isPriceReversed({ min, max }: Pick<Filters, 'min' | 'max'>): boolean {
  return min !== undefined && max !== undefined && min > max;
}

/** What to ask the server. Bounds the wrong way round are explained on screen instead of sent. */
export function productQuery(filters: Filters, scope: Scope): ProductRequest {
  const bounds = isPriceReversed(filters) ? { min: undefined, max: undefined } : {};
  // One spelling for every way of arriving at the same choices, so that they share a cached page.
  const asked = readFilters(filterParams({ ...filters, ...bounds, q: filters.q.trim() }), scope);
  return { ...filterParams(asked), ...scope } as ProductRequest;
}
