import type { ReplyOf } from '@city-market/core/api/contract';
import type { SellerTab } from '@city-market/core/api/orders';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '@/services/api';
import { usePollInterval } from '@/stores/live';
import { usePaged, type Paged } from './paged';

export function useSellerOrders(tab: SellerTab): Paged<ReplyOf<'GET /seller/orders'>> {
  return usePaged({
    queryKey: ['orders', 'seller', tab],
    fetchPage: (cursor, signal) =>
      request('GET /seller/orders', { query: { tab, cursor }, signal }),
    staleTime: 0,
    refetchInterval: usePollInterval(),
  });
}

export function useSellerOrderCounts(): UseQueryResult<ReplyOf<'GET /seller/order-counts'>> {
  return useQuery({
    queryKey: ['orders', 'seller-counts'],
    queryFn: ({ signal }) => request('GET /seller/order-counts', { signal }),
    staleTime: 0,
    refetchInterval: usePollInterval(),
  });
}
