import type { DeletionOutlook } from '@city-market/core/api/accounts';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request } from '@/services/api';
import { refresh } from '@/services/query-client';

export function useDeletionOutlook(): UseQueryResult<DeletionOutlook> {
  return useQuery({
    queryKey: ['deletion'],
    queryFn: ({ signal }) => request('GET /me/deletion', { signal }),
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, { forfeitWallet: boolean }> {
  return useMutation({
    mutationFn: ({ forfeitWallet }) =>
      request('DELETE /me', { query: { forfeitWallet: `${forfeitWallet}` } }),
    onError: () => refresh('deletion'),
  });
}
