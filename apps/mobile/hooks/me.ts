import type { User } from '@city-market/core/api/accounts';
import type { RequestOf } from '@city-market/core/api/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { clearCart } from '@/stores/cart';
import { setCountry, usePreferences } from '@/stores/preferences';
import { useSignedIn } from '@/stores/session';

const meKey = ['me'];

/** Listings and balances belong to a country, so none of them outlives a move to another. */
function followCountry({ country }: User): void {
  if (country === usePreferences.getState().country) return;
  setCountry(country);
  clearCart();
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== meKey[0] });
}

export function adoptUser(user: User): void {
  queryClient.setQueryData(meKey, user);
  followCountry(user);
}

/** The signed-in user. A guest has no data. */
export function useMe(): UseQueryResult<User> {
  return useQuery({
    queryKey: meKey,
    queryFn: async ({ signal }) => {
      const user = await request('GET /me', { signal });
      followCountry(user);
      return user;
    },
    enabled: useSignedIn(),
  });
}

export function useUpdateMe(): UseMutationResult<User, Error, RequestOf<'PATCH /me'>['body']> {
  return useMutation({
    mutationFn: (body) => request('PATCH /me', { body }),
    onSuccess: adoptUser,
  });
}
