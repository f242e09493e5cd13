import type { ReplyOf } from '@city-market/core/api/contract';
import { MutationObserver, queryOptions, useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { request } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { useSignedIn } from '@/stores/session';
import { usePaged, type Paged } from './paged';

const idsKey = ['favourites', 'ids'];
const listKey = ['favourites', 'list'];

/** The last tap on each heart that the server has yet to answer. It wins over the saved state. */
const useWishes = create<Partial<Record<string, { favourite: boolean }>>>(() => ({}));

export function useFavourites(): Paged<ReplyOf<'GET /favourites'>> {
  return usePaged({
    queryKey: listKey,
    fetchPage: (cursor, signal) => request('GET /favourites', { query: { cursor }, signal }),
  });
}

const idsQuery = queryOptions({
  queryKey: idsKey,
  queryFn: async ({ signal }) => (await request('GET /favourites/ids', { signal })).ids,
});

/** Asks for the hearts together with a page's products, rather than once its cards are drawn. */
export function useEarlyFavourites(): void {
  useQuery({ ...idsQuery, enabled: useSignedIn(), notifyOnChangeProps: [] });
}

/** Redraws its caller only when this one product's heart changes. */
export function useIsFavourite(productId: string): boolean {
  const signedIn = useSignedIn();
  const { data: saved = false } = useQuery({
    ...idsQuery,
    select: (ids) => ids.includes(productId),
    enabled: signedIn,
    // Hearts mount all the time while a list scrolls.
    retryOnMount: false,
  });
  const wish = useWishes((wishes) => wishes[productId]);
  return signedIn && (wish?.favourite ?? saved);
}

async function save(productId: string, favourite: boolean): Promise<void> {
  const route = favourite ? 'PUT /favourites/:productId' : 'DELETE /favourites/:productId';
  await request(route, { params: { productId } });
  const known = queryClient.getQueryState(idsKey);
  queryClient.setQueryData<string[]>(idsKey, (ids = []) => {
    const others = ids.filter((id) => id !== productId);
    return favourite ? [...others, productId] : others;
  });
  // The other ids may be missing, or on their way in a reply that was read before this change.
  if (!known?.data || known.fetchStatus !== 'idle')
    void queryClient.invalidateQueries({ queryKey: idsKey });
  void queryClient.invalidateQueries({ queryKey: listKey });
}

/** Shows the change at once, and takes it back if it is refused. Taps are sent in their order. */
export async function setFavourite(productId: string, favourite: boolean): Promise<void> {
  const wish = { favourite };
  useWishes.setState({ [productId]: wish });
  const mutation = new MutationObserver(queryClient, {
    scope: { id: `favourite:${productId}` },
    mutationFn: () => save(productId, favourite),
  });
  try {
    await mutation.mutate();
  } finally {
    if (useWishes.getState()[productId] === wish) useWishes.setState({ [productId]: undefined });
  }
}
