import type { ReplyOf } from '@city-market/core/api/contract';
import type { PointsPage } from '@city-market/core/api/points';
import type { CountryCode } from '@city-market/core/countries';
import type { PointsEffect } from '@city-market/core/points';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '@/services/api';
import { useCountry } from '@/stores/preferences';
import { useSignedIn } from '@/stores/session';
import { usePaged, type Paged } from './paged';

/** A shopper whom an operator is looking up. */
export interface LookedUp {
  id: string;
  country: CountryCode;
}

/** Your own points, or with `shopper` someone else's. */
export function usePoints(effect?: PointsEffect, shopper?: LookedUp): Paged<PointsPage> {
  const country = useCountry();
  return usePaged({
    queryKey: shopper ? ['operator', 'points', shopper, effect] : ['points', country, effect],
    fetchPage: (cursor, signal) =>
      shopper
        ? request('GET /operator/shoppers/:id/points', {
            params: { id: shopper.id },
            query: { cursor, effect, country: shopper.country },
            signal,
          })
        : request('GET /points', { query: { cursor, effect }, signal }),
    enabled: useSignedIn(),
    staleTime: 0,
    meta: { persist: !shopper },
  });
}

export function useProgrammeFigures(): UseQueryResult<ReplyOf<'GET /operator/points'>> {
  return useQuery({
    queryKey: ['operator', 'points'],
    queryFn: ({ signal }) => request('GET /operator/points', { signal }),
    staleTime: 0,
  });
}

export function useShopperSearch(q: string): UseQueryResult<ReplyOf<'GET /operator/shoppers'>> {
  return useQuery({
    queryKey: ['operator', 'shoppers', q],
    queryFn: ({ signal }) => request('GET /operator/shoppers', { query: { q }, signal }),
    staleTime: 0,
    meta: { persist: false },
  });
}
