import type { ReplyOf, RequestOf } from '@city-market/core/api/contract';
import type { CityEvent } from '@city-market/core/api/events';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { request } from '@/services/api';
import { queryClient, refresh } from '@/services/query-client';
import { usePaged, type Paged } from './paged';

export type OwnEvent = ReplyOf<'GET /seller/events/:id'>;
export type EventBody = RequestOf<'POST /seller/events'>['body'];
export type CheckIn = UseMutationResult<ReplyOf<'POST /seller/check-ins'>, Error, string>;

export function useOwnEvents(when: 'current' | 'past'): Paged<ReplyOf<'GET /seller/events'>> {
  return usePaged({
    queryKey: ['seller', 'events', when],
    fetchPage: (cursor, signal) =>
      request('GET /seller/events', { query: { when, cursor }, signal }),
    staleTime: 0,
  });
}

/** Never from the cache, since a form starts from it. */
export function useOwnEvent(id: string): UseQueryResult<OwnEvent> {
  return useQuery({
    queryKey: ['seller', 'event', id],
    queryFn: ({ signal }) => request('GET /seller/events/:id', { params: { id }, signal }),
    gcTime: 0,
    meta: { persist: false },
  });
}

function refreshed(event: CityEvent): CityEvent {
  void refresh('seller', 'events', 'orders');
  return event;
}

export function createEvent(body: EventBody): Promise<CityEvent> {
  return request('POST /seller/events', { body }).then(refreshed);
}

export function updateEvent(id: string, body: Partial<EventBody>): Promise<CityEvent> {
  return request('PATCH /seller/events/:id', { params: { id }, body }).then(refreshed);
}

export function cancelEvent(id: string): Promise<CityEvent> {
  return request('POST /seller/events/:id/cancel', { params: { id } }).then(refreshed);
}

export function deleteEvent(id: string): Promise<CityEvent> {
  return request('DELETE /seller/events/:id', { params: { id } }).then(refreshed);
}

export function useCheckIn(eventId: string): CheckIn {
  return useMutation({
    mutationFn: (code) => request('POST /seller/check-ins', { body: { eventId, code } }),
    onSettled: (admitted) => {
      void notificationAsync(NotificationFeedbackType[admitted ? 'Success' : 'Error']);
      void queryClient.invalidateQueries({ queryKey: ['seller', 'event', eventId] });
    },
  });
}
