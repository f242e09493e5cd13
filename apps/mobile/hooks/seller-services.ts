import type { NewService, Service, ServiceChanges } from '@city-market/core/api/bookings';
import type { ReplyOf } from '@city-market/core/api/contract';
import type { Day } from '@city-market/core/zoned-time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '@/services/api';
import { refresh } from '@/services/query-client';
import { usePaged, type Paged } from './paged';

export function useOwnServices(): Paged<ReplyOf<'GET /seller/services'>> {
  return usePaged({
    queryKey: ['seller', 'services'],
    fetchPage: (cursor, signal) => request('GET /seller/services', { query: { cursor }, signal }),
  });
}

/** Never from the cache, since a form starts from it. */
export function useOwnService(id: string): UseQueryResult<Service> {
  return useQuery({
    queryKey: ['seller', 'service', id],
    queryFn: ({ signal }) => request('GET /seller/services/:id', { params: { id }, signal }),
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useBookingsOn(date: Day): Paged<ReplyOf<'GET /seller/bookings'>> {
  return usePaged({
    queryKey: ['orders', 'bookings', date],
    fetchPage: (cursor, signal) =>
      request('GET /seller/bookings', { query: { date, cursor }, signal }),
  });
}

function refreshed(service: Service): Service {
  void refresh('seller', 'services');
  return service;
}

export function createService(body: NewService): Promise<Service> {
  return request('POST /seller/services', { body }).then(refreshed);
}

export function updateService(id: string, body: ServiceChanges): Promise<Service> {
  return request('PATCH /seller/services/:id', { params: { id }, body }).then(refreshed);
}

export function deleteService(id: string): Promise<Service> {
  return request('DELETE /seller/services/:id', { params: { id } }).then(refreshed);
}
