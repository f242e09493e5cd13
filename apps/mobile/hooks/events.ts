import type { ReplyOf, RequestOf } from '@city-market/core/api/contract';
import type { CityEvent } from '@city-market/core/api/events';
import { cities, findCity } from '@city-market/core/cities';
import { distanceKm, type Point } from '@city-market/core/distance';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { request } from '@/services/api';
import { knownPosition } from '@/services/location';
import { queryClient } from '@/services/query-client';
import { useCountry, usePreferences } from '@/stores/preferences';
import { usePaged, type Paged } from './paged';
import { availabilityPollMs } from './services';

type EventFilter = Pick<RequestOf<'GET /events'>['query'], 'q' | 'sellerId' | 'limit'> & {
  near?: Point;
};

const cityReachKm = 40;

/** To about a kilometre: enough to sort by, and the server does not learn where someone stands. */
function roughly({ lat, lng }: Point): Point {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}

export function useEvents({ near, ...filter }: EventFilter): Paged<ReplyOf<'GET /events'>> {
  const query = { ...filter, ...(near && roughly(near)), country: useCountry() };
  return usePaged({
    queryKey: ['events', 'list', query],
    fetchPage: (cursor, signal) => request('GET /events', { query: { ...query, cursor }, signal }),
    placeholderData: keepPreviousData,
  });
}

/** The shopper's position if it is known and in the city they browse, or else that city's centre. */
export function useBrowsingPoint(): Point | undefined {
  const country = useCountry();
  const chosen = usePreferences((preferences) => preferences.city);
  const { data: position } = useQuery({
    queryKey: ['position'],
    queryFn: knownPosition,
    meta: { persist: false },
  });
  const city = chosen === null ? undefined : findCity(chosen);
  const browsed = city ? [city] : cities[country];
  const isThere = position && browsed.some((place) => distanceKm(place, position) <= cityReachKm);
  return isThere ? position : city;
}

/** Lets the detail screen paint at once from the card that was tapped. */
export function rememberEvent(event: CityEvent): void {
  queryClient.setQueryData(['events', 'detail', event.country, event.id], event);
}

export function useEvent(id: string): UseQueryResult<CityEvent> {
  const country = useCountry();
  return useQuery({
    queryKey: ['events', 'detail', country, id],
    queryFn: ({ signal }) =>
      request('GET /events/:id', { params: { id }, query: { country }, signal }),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: availabilityPollMs,
  });
}
