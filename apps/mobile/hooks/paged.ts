import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

type Cursor = string | undefined;
type ListOptions<P> = UseInfiniteQueryOptions<P, Error, InfiniteData<P>, QueryKey, Cursor>;

type PagedOptions<P> = Omit<ListOptions<P>, 'queryFn' | 'initialPageParam' | 'getNextPageParam'> & {
  fetchPage: (cursor: Cursor, signal: AbortSignal) => Promise<P>;
};

export type Paged<P extends Page> = UseInfiniteQueryResult<InfiniteData<P>> & {
  items: P['items'][number][];
  firstPage: P | undefined;
  /** Safe to call as often as a list reaches its end. */
  loadMore: () => void;
};

function pagedOptions<P extends Page>({ fetchPage, ...options }: PagedOptions<P>): ListOptions<P> {
  return {
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
  };
}

/** A list that the API gives as `{items, nextCursor}` pages. */
export function usePaged<P extends Page>(options: PagedOptions<P>): Paged<P> {
  const query = useInfiniteQuery(pagedOptions(options));
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const loadMore = (): void => {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  };
  return { ...query, items, firstPage: pages?.[0], loadMore };
}
