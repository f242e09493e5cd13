import type { ReplyOf } from '@city-market/core/api/contract';
import { keepPreviousData, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { request } from '@/services/api';
import { refresh } from '@/services/query-client';
import { usePaged, type Paged } from './paged';

/** The order with this reference or, given none, the stuck ones. */
export function useOperatorOrders(reference: string): Paged<ReplyOf<'GET /operator/orders'>> {
  return usePaged({
    queryKey: ['operator', 'orders', reference],
    fetchPage: (cursor, signal) =>
      request('GET /operator/orders', { query: { reference, cursor }, signal }),
    staleTime: 0,
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}

export function useCardProblems(): Paged<ReplyOf<'GET /operator/card-problems'>> {
  return usePaged({
    queryKey: ['operator', 'card-problems'],
    fetchPage: (cursor, signal) =>
      request('GET /operator/card-problems', { query: { cursor }, signal }),
    staleTime: 0,
  });
}

export function useRefundToWallet(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => request('POST /operator/card-refunds/:id/to-wallet', { params: { id } }),
    onSettled: () => refresh('operator', 'orders'),
  });
}
