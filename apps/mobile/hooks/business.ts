import type { User } from '@city-market/core/api/accounts';
import type { RequestOf } from '@city-market/core/api/contract';
import type { Business } from '@city-market/core/api/sellers';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request } from '@/services/api';
import { queryClient, refresh } from '@/services/query-client';
import { usePollInterval } from '@/stores/live';

const businessKey = ['seller', 'business'];

export type SettingsChanges = RequestOf<'PATCH /seller'>['body'];

/** The signed-in user's own business, for someone who has one. */
export function useBusiness(): UseQueryResult<Business> {
  return useQuery({
    queryKey: businessKey,
    queryFn: ({ signal }) => request('GET /seller', { signal }),
    staleTime: 0,
    refetchInterval: usePollInterval(),
  });
}

export function applyToSell(body: RequestOf<'POST /sellers'>['body']): Promise<Business> {
  return request('POST /sellers', { body });
}

/** Lets the seller's screens open at once, without waiting for the account to be read again. */
export function adoptBusiness(business: Business): void {
  queryClient.setQueryData(businessKey, business);
  queryClient.setQueryData<User>(['me'], (user) => user && { ...user, sellerId: business.id });
  void refresh('me');
}

export function useUpdateBusiness(): UseMutationResult<Business, Error, SettingsChanges> {
  return useMutation({
    mutationFn: (body) => request('PATCH /seller', { body }),
    onSuccess: (business) => {
      queryClient.setQueryData(businessKey, business);
      void refresh('sellers', 'product', 'home');
    },
  });
}
