import type { ReplyOf } from '@city-market/core/api/contract';
import type { Statement } from '@city-market/core/api/statements';
import type { CountryCode } from '@city-market/core/countries';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '@/services/api';
import { usePaged, type Paged } from './paged';

/** Days in the country's time zone, both included. */
export interface DayRange {
  from: string;
  to: string;
}

export function useSellerStatement(range: DayRange): UseQueryResult<Statement> {
  return useQuery({
    queryKey: ['seller', 'statement', range],
    queryFn: ({ signal }) => request('GET /seller/statement', { query: range, signal }),
    staleTime: 0,
  });
}

export function useOperatorStatement(
  country: CountryCode,
  range: DayRange,
): Paged<ReplyOf<'GET /operator/statement'>> {
  return usePaged({
    queryKey: ['operator', 'statement', country, range],
    fetchPage: (cursor, signal) =>
      request('GET /operator/statement', { query: { ...range, country, cursor }, signal }),
    staleTime: 0,
  });
}
