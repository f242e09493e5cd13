import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useSession } from '@/stores/session';
import { cacheLifetimeMs, isPrivatePage, queryClient } from './query-client';

type SavedQuery = DehydratedState['queries'][number];

const storageKey = 'saved-pages';

// Android reads no row over 2 MB, and an Arabic letter takes two bytes.
const maxCharacters = 900_000;
const maxPagesOfAList = 3;
const alwaysKept: readonly unknown[] = ['me', 'settings'];

function firstPages(data: unknown): unknown {
  if (typeof data !== 'object' || data === null || !('pageParams' in data)) return data;
  const { pages, pageParams } = data as { pages: unknown[]; pageParams: unknown[] };
  return {
    pages: pages.slice(0, maxPagesOfAList),
    pageParams: pageParams.slice(0, maxPagesOfAList),
  };
}

/** A saved page is shown at once after a restart, and always checked against the server. */
function asSaved(query: SavedQuery): SavedQuery {
  const state = {
    ...query.state,
    data: firstPages(query.state.data),
    status: 'success' as const,
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return { ...query, state };
}

function priority(query: SavedQuery): number {
  return alwaysKept.includes(query.queryKey[0])
    ? Number.MAX_SAFE_INTEGER
    : query.state.dataUpdatedAt;
}

/** Keeps the most recent pages that fit. */
export function serializePages(client: PersistedClient): string {
  const signedIn = useSession.getState().token !== null;
  const candidates = client.clientState.queries
    .filter((query) => signedIn || !isPrivatePage(query))
    .sort((a, b) => priority(b) - priority(a));
  const queries: SavedQuery[] = [];
  let room = maxCharacters;
  for (const query of candidates.map(asSaved)) {
    const size = JSON.stringify(query).length;
    if (size > room) continue;
    room -= size;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const savedPagesOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: storageKey,
    serialize: serializePages,
  }),
  maxAge: cacheLifetimeMs,
  // Another version of the app may expect replies of another shape.
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: (query) =>
      query.state.data !== undefined && query.meta?.persist !== false,
  },
};

// However a session ends, its pages go in the same instant.
useSession.subscribe((session, before) => {
  if (before.token === null || session.token === before.token) return;
  // Removing a query would leave its data on the screens that are still mounted.
  for (const query of queryClient.getQueryCache().findAll({ predicate: isPrivatePage })) {
    query.reset();
  }
  // The next save is throttled, and the app could close before it.
  void AsyncStorage.removeItem(storageKey);
});
