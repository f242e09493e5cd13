import type { ReplyOf } from '@city-market/core/api/contract';
import type { Seller } from '@city-market/core/api/sellers';
import type { SellerKind } from '@city-market/core/sellers';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { useCountry } from '@/stores/preferences';
import { usePaged, type Paged } from './paged';

export function useSellers(kind: SellerKind | undefined): Paged<ReplyOf<'GET /sellers'>> {
  const country = useCountry();
  return usePaged({
    queryKey: ['sellers', country, 'list', { kind }],
    fetchPage: (cursor, signal) =>
      request('GET /sellers', { query: { country, kind, cursor }, signal }),
    placeholderData: keepPreviousData,
  });
}

/** Lets the seller's page paint from a card at once. It still asks the server. */
export function previewSeller(seller: Seller): void {
  queryClient.setQueryData(['sellers', seller.country, seller.id], seller, { updatedAt: 1 });
}

export function useSeller(id: string): UseQueryResult<Seller> {
  const country = useCountry();
  return useQuery({
    queryKey: ['sellers', country, id],
    queryFn: ({ signal }) =>
      request('GET /sellers/:id', { params: { id }, query: { country }, signal }),
  });
}
