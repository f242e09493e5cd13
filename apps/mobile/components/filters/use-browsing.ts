import { router, useLocalSearchParams } from 'expo-router';
import { useProducts, type ProductPages } from '@/hooks/products';
import { useCountry, useLanguage } from '@/stores/preferences';
import { appliedFilters, type AppliedFilter } from './applied';
import {
  filterParams,
  productQuery,
  readFilters,
  type FilterChange,
  type Filters,
  type Scope,
} from './filters';

export interface Browsing {
  scope: Scope;
  filters: Filters;
  applied: AppliedFilter[];
  /** Whether the shopper has searched, sorted or chosen anything more than a city. */
  narrowed: boolean;
  change: (change: FilterChange) => void;
  list: ProductPages;
}

/** A product list whose whole state is the page's URL. */
export function useBrowsing(scope: Scope, enabled = true): Browsing {
  const filters = readFilters(useLocalSearchParams(), scope);
  const applied = appliedFilters(filters, useCountry(), useLanguage());
  const narrowed =
    applied.some(({ filter }) => filter !== 'city') ||
    filters.q !== '' ||
    filters.sort !== 'relevance';
  return {
    scope,
    filters,
    applied,
    narrowed,
    change: (change) => router.setParams(filterParams(change)),
    list: useProducts(productQuery(filters, scope), enabled),
  };
}
