import type { ReplyOf } from '@city-market/core/api/contract';
import type { Business, SellerDecision } from '@city-market/core/api/sellers';
import type { SellerStatus } from '@city-market/core/sellers';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { request } from '@/services/api';
import { refresh } from '@/services/query-client';
import { usePaged, type Paged } from './paged';

export function useApplicants(
  status: SellerStatus,
  q = '',
): Paged<ReplyOf<'GET /operator/sellers'>> {
  return usePaged({
    // Under 'seller', which news of an application makes stale.
    queryKey: ['seller', 'applicants', status, q],
    fetchPage: (cursor, signal) =>
      request('GET /operator/sellers', { query: { status, q, cursor }, signal }),
    staleTime: 0,
    meta: { persist: false },
  });
}

export function useDecideSeller(id: string): UseMutationResult<Business, Error, SellerDecision> {
  return useMutation({
    mutationFn: (body) => request('POST /operator/sellers/:id/decision', { params: { id }, body }),
    onSuccess: () =>
      void refresh('seller', 'operator', 'sellers', 'home', 'products', 'categories'),
  });
}

export function useDecisions(): Paged<ReplyOf<'GET /operator/decisions'>> {
  return usePaged({
    queryKey: ['operator', 'decisions'],
    fetchPage: (cursor, signal) =>
      request('GET /operator/decisions', { query: { cursor }, signal }),
    staleTime: 0,
  });
}
