import type { Address, NewAddress } from '@city-market/core/api/accounts';
import { cityName, findCity } from '@city-market/core/cities';
import type { Point } from '@city-market/core/distance';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { create } from 'zustand';
import { request } from '@/services/api';
import { refresh } from '@/services/query-client';
import { useCountry, useLanguage, usePreferences } from '@/stores/preferences';
import { useSignedIn } from '@/stores/session';

/** The address picked for the next order, in place of the default. */
const useChosenAddress = create<{ id: string | null }>(() => ({ id: null }));

export function chooseAddress(id: string | null): void {
  useChosenAddress.setState({ id });
}

export function useAddresses(): UseQueryResult<Address[]> {
  return useQuery({
    queryKey: ['addresses'],
    queryFn: async ({ signal }) => (await request('GET /addresses', { signal })).items,
    enabled: useSignedIn(),
  });
}

/** The addresses that sellers in the current country can deliver to, and the one in use. */
export function useDeliveryAddresses(): { options: Address[]; chosen: Address | undefined } {
  const country = useCountry();
  const chosenId = useChosenAddress((choice) => choice.id);
  const options = (useAddresses().data ?? []).filter((address) => address.country === country);
  return { options, chosen: options.find(({ id }) => id === chosenId) ?? options[0] };
}

export interface Destination extends Point {
  label: string;
}

/** The best guess at where an order would go: the address in use, or else the chosen city. */
export function useDestination(): Destination | undefined {
  const language = useLanguage();
  const cityChoice = usePreferences((preferences) => preferences.city);
  const { chosen } = useDeliveryAddresses();
  const city = findCity(cityChoice ?? '');
  if (chosen || !city) return chosen;
  return { lat: city.lat, lng: city.lng, label: cityName(city.name.en, language) };
}

export function useAddAddress(): UseMutationResult<Address, Error, NewAddress> {
  return useMutation({
    mutationFn: (body) => request('POST /addresses', { body }),
    onSuccess: () => refresh('addresses'),
  });
}

type AddressChange = Partial<NewAddress> & { id: string };

export function useChangeAddress(): UseMutationResult<Address, Error, AddressChange> {
  return useMutation({
    mutationFn: ({ id, ...body }) => request('PATCH /addresses/:id', { params: { id }, body }),
    onSuccess: () => refresh('addresses'),
  });
}

export function useDeleteAddress(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => request('DELETE /addresses/:id', { params: { id } }),
    onSuccess: () => refresh('addresses'),
  });
}
