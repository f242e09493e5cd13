import type { SupportMessage, SupportThread } from '@city-market/core/api/support';
import type { Language } from '@city-market/core/language';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request } from '@/services/api';
import { queryClient, refresh } from '@/services/query-client';
import { usePaged, type Paged } from './paged';

export type ThreadStatus = SupportThread['status'];
type PageOf<Item> = Paged<{ items: Item[]; nextCursor: string | null }>;

/** Replies arrive over the live connection. Polling covers for it when it is down. */
const kept = { staleTime: 0, refetchInterval: 15_000 };

const threadKey = (id: string): string[] => ['support', 'thread', id];

export function useThreads(): PageOf<SupportThread> {
  return usePaged({
    queryKey: ['support', 'threads'],
    fetchPage: (cursor, signal) => request('GET /support/threads', { query: { cursor }, signal }),
    ...kept,
  });
}

export function useInbox(status: ThreadStatus, lang: Language | undefined): PageOf<SupportThread> {
  return usePaged({
    queryKey: ['support', 'inbox', status, lang],
    fetchPage: (cursor, signal) =>
      request('GET /operator/support/threads', { query: { status, lang, cursor }, signal }),
    ...kept,
  });
}

export function useThread(id: string): UseQueryResult<SupportThread> {
  return useQuery({
    queryKey: threadKey(id),
    queryFn: ({ signal }) => request('GET /support/threads/:id', { params: { id }, signal }),
    ...kept,
  });
}

export function useThreadMessages(id: string): PageOf<SupportMessage> {
  return usePaged({
    queryKey: ['support', 'messages', id],
    fetchPage: (cursor, signal) =>
      request('GET /support/threads/:id/messages', { params: { id }, query: { cursor }, signal }),
    ...kept,
  });
}

export function useStartThread(
  orderId: string | undefined,
): UseMutationResult<SupportThread, Error, string> {
  return useMutation({
    mutationFn: (body) => request('POST /support/threads', { body: { body, orderId } }),
    onSuccess: (thread) => {
      queryClient.setQueryData(threadKey(thread.id), thread);
      void refresh('support');
    },
  });
}

export function useReply(id: string): UseMutationResult<SupportMessage, Error, string> {
  return useMutation({
    mutationFn: (body) =>
      request('POST /support/threads/:id/messages', { params: { id }, body: { body } }),
    onSuccess: () => refresh('support'),
  });
}

export function useSetThreadStatus(
  id: string,
): UseMutationResult<SupportThread, Error, ThreadStatus> {
  return useMutation({
    mutationFn: (status) =>
      request('PATCH /operator/support/threads/:id', { params: { id }, body: { status } }),
    onSuccess: () => refresh('support'),
  });
}
