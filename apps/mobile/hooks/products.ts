import type {
  Product,
  ProductDetail,
  ProductPage,
  Suggestions,
} from '@city-market/core/api/catalogue';
import type { RequestOf } from '@city-market/core/api/contract';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '@/services/api';
import { useCountry } from '@/stores/preferences';
import { usePaged, type Paged } from './paged';

export type ProductPages = Paged<ProductPage>;
export type ProductRequest = RequestOf<'GET /products'>['query'];

/** Each set of filters has its own cache entry, so a late reply can only land in its own. */
export function useProducts(query: ProductRequest, enabled = true): ProductPages {
  const country = useCountry();
  return usePaged({
    queryKey: ['products', country, query],
    fetchPage: (cursor, signal) =>
      request('GET /products', { query: { ...query, country, cursor }, signal }),
    placeholderData: keepPreviousData,
    enabled,
  });
}

let tapped: Product | undefined;

/** Hands a card's product to its page, which paints from it while the server is asked. */
export function previewProduct(product: Product): void {
  tapped = product;
}

export function previewOf(id: string): Product | undefined {
  return tapped?.id === id ? tapped : undefined;
}

export function useProduct(id: string): UseQueryResult<ProductDetail> {
  const country = useCountry();
  return useQuery({
    queryKey: ['product', country, id],
    queryFn: ({ signal }) =>
      request('GET /products/:id', { params: { id }, query: { country }, signal }),
    // This is the price and stock that a shopper decides on.
    staleTime: 0,
  });
}

export function useSimilarProducts(id: string): Product[] | undefined {
  const country = useCountry();
  return useQuery({
    queryKey: ['products', country, 'similar', id],
    queryFn: ({ signal }) =>
      request('GET /products/:id/similar', { params: { id }, query: { country }, signal }),
  }).data?.items;
}

/** Those of `ids` that are still sold here, in that order and at today's prices. */
export function useProductsStillSold(ids: string[]): Product[] {
  const country = useCountry();
  const { data } = useQuery({
    queryKey: ['viewed', country, ids],
    queryFn: ({ signal }) => request('GET /products/by-id', { query: { ids, country }, signal }),
    placeholderData: keepPreviousData,
    enabled: ids.length > 0,
  });
  return data?.items.filter(({ id, active }) => active && ids.includes(id)) ?? [];
}

export function useSuggestions(q: string): Suggestions | undefined {
  const country = useCountry();
  return useQuery({
    queryKey: ['products', country, 'suggestions', q],
    queryFn: ({ signal }) => request('GET /suggestions', { query: { q, country }, signal }),
    placeholderData: keepPreviousData,
    enabled: q !== '',
    gcTime: 60_000,
    meta: { persist: false },
  }).data;
}
