import type { CalendarDay, Service } from '@city-market/core/api/bookings';
import type { ReplyOf, RequestOf } from '@city-market/core/api/contract';
import type { Day } from '@city-market/core/zoned-time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { request } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { useCountry } from '@/stores/preferences';
import { usePaged, type Paged } from './paged';

type ServiceFilter = RequestOf<'GET /services'>['query'];

/** How often a screen that sells slots or seats checks what is left. */
export const availabilityPollMs = 30_000;

export function useServices(filter: ServiceFilter): Paged<ReplyOf<'GET /services'>> {
  const query = { ...filter, country: useCountry() };
  return usePaged({
    queryKey: ['services', 'list', query],
    fetchPage: (cursor, signal) =>
      request('GET /services', { query: { ...query, cursor }, signal }),
  });
}

/** Lets the detail screen paint at once from the card that was tapped. */
export function rememberService(service: Service): void {
  queryClient.setQueryData(['services', 'detail', service.country, service.id], service);
}

export function useService(id: string): UseQueryResult<Service> {
  const country = useCountry();
  return useQuery({
    queryKey: ['services', 'detail', country, id],
    queryFn: ({ signal }) =>
      request('GET /services/:id', { params: { id }, query: { country }, signal }),
    staleTime: 0,
  });
}

/** Free slots, read again whenever their screen comes back into view. */
export function useCalendar(id: string, from: Day | undefined): UseQueryResult<CalendarDay[]> {
  const query = { country: useCountry(), from };
  return useQuery({
    queryKey: ['services', 'calendar', id, query],
    queryFn: async ({ signal }) =>
      (await request('GET /services/:id/calendar', { params: { id }, query, signal })).items,
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: availabilityPollMs,
    meta: { persist: false },
  });
}
