import type { Product } from '@city-market/core/api/catalogue';
import type { ReplyOf, RequestOf } from '@city-market/core/api/contract';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '@/services/api';
import { refresh } from '@/services/query-client';
import { usePaged, type Paged } from './paged';

export type OwnProductFilters = Pick<RequestOf<'GET /seller/products'>['query'], 'q' | 'stock'>;
export type ProductFields = RequestOf<'POST /seller/products'>['body'];

export function useOwnProducts(filters: OwnProductFilters): Paged<ReplyOf<'GET /seller/products'>> {
  return usePaged({
    queryKey: ['seller', 'products', filters],
    fetchPage: (cursor, signal) =>
      request('GET /seller/products', { query: { ...filters, cursor }, signal }),
    placeholderData: keepPreviousData,
  });
}

/** Never from the cache, since a form starts from it. */
export function useOwnProduct(id: string): UseQueryResult<Product> {
  return useQuery({
    queryKey: ['seller', 'product', id],
    queryFn: ({ signal }) => request('GET /seller/products/:id', { params: { id }, signal }),
    gcTime: 0,
    meta: { persist: false },
  });
}

function refreshed(product: Product): Product {
  void refresh('seller', 'products', 'product', 'categories', 'home');
  return product;
}

export function createProduct(body: ProductFields): Promise<Product> {
  return request('POST /seller/products', { body }).then(refreshed);
}

export function updateProduct(id: string, body: Partial<ProductFields>): Promise<Product> {
  return request('PATCH /seller/products/:id', { params: { id }, body }).then(refreshed);
}

export function deleteProduct(id: string): Promise<Product> {
  return request('DELETE /seller/products/:id', { params: { id } }).then(refreshed);
}
