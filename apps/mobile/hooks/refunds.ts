import type { ReplyOf, RequestOf } from '@city-market/core/api/contract';
import type { Refund, RefundQueue } from '@city-market/core/api/refunds';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { request } from '@/services/api';
import { refresh } from '@/services/query-client';
import { usePaged, type Paged } from './paged';

type Decision = RequestOf<'POST /operator/refunds/:id/decision'>['body'];

// Also after a refusal, which usually means that someone else acted first.
function refreshWhatRefundsTouch(): void {
  void refresh('refunds', 'orders', 'points', 'operator');
}

export function useOwnRefunds(): Paged<ReplyOf<'GET /refunds'>> {
  return usePaged({
    queryKey: ['refunds', 'own'],
    fetchPage: (cursor, signal) => request('GET /refunds', { query: { cursor }, signal }),
    staleTime: 0,
  });
}

export function useRefundQueue(status: RefundQueue): Paged<ReplyOf<'GET /operator/refunds'>> {
  return usePaged({
    queryKey: ['refunds', 'queue', status],
    fetchPage: (cursor, signal) =>
      request('GET /operator/refunds', { query: { cursor, status }, signal }),
    staleTime: 0,
    meta: { persist: false },
  });
}

export function useRequestRefund(): UseMutationResult<
  Refund,
  Error,
  RequestOf<'POST /refunds'>['body']
> {
  return useMutation({
    mutationFn: (body) => request('POST /refunds', { body }),
    onSettled: refreshWhatRefundsTouch,
  });
}

export function useDecideRefund(id: string): UseMutationResult<Refund, Error, Decision> {
  return useMutation({
    mutationFn: (body) => request('POST /operator/refunds/:id/decision', { params: { id }, body }),
    onSettled: refreshWhatRefundsTouch,
  });
}

export function useRecordRepayment(): UseMutationResult<Refund, Error, string> {
  return useMutation({
    mutationFn: (id) =>
      request('POST /operator/refunds/:id/repayment', { params: { id }, body: {} }),
    onSettled: refreshWhatRefundsTouch,
  });
}
