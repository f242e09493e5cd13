import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useBottomRoom } from './bottom-room';
import { ErrorState } from './error-state';
import { ListCell } from './list-cell';
import { QueryState } from './query-state';
import { Spinner } from './spinner';
import { usePullToRefresh } from './use-pull-to-refresh';

const gutter = 16;

type ListQuery<Item> = Pick<
  UseInfiniteQueryResult,
  'error' | 'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'
> & {
  data: { pages: { items: Item[] }[] } | undefined;
  refetch: () => unknown;
  fetchNextPage: (options: { cancelRefetch: boolean }) => unknown;
};

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'onScroll' | 'getItemType'> {
  query: ListQuery<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  keyOf?: (item: Item) => string;
  empty: ReactNode;
  /** Scrolls with the list, inside its gutters. */
  header?: ReactNode;
  skeleton?: ReactNode;
  columns?: number;
  gap?: number;
  listRef?: Ref<FlashListRef<Item>>;
}

function idOf(item: object): string {
  return String('id' in item ? item.id : JSON.stringify(item));
}

function NextPage({
  query,
  onRetry,
}: {
  query: ListQuery<unknown>;
  onRetry: () => void;
}): ReactNode {
  if (query.isFetchNextPageError && !query.isFetchingNextPage) {
    return <ErrorState compact error={query.error} onRetry={onRetry} />;
  }
  return query.hasNextPage ? (
    <View className="py-4">
      <Spinner />
    </View>
  ) : null;
}

/** An endless list with its loading, empty, error and offline states. */
export function PagedList<Item extends object>({
  query,
  renderItem,
  keyOf = idOf,
  empty,
  header,
  skeleton,
  columns = 1,
  gap = 12,
  listRef,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const pages = query.data?.pages;
  const items = pages?.flatMap((page) => page.items) ?? [];
  const loadMore = (): void => {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  };
  // Each cell carries half a gap on both sides, so columns stay equal in either direction.
  const cell = { paddingHorizontal: gap / 2, paddingBottom: gap };
  return (
    <FlashList
      {...listProps}
      ref={listRef}
      tabIndex={0}
      data={items}
      numColumns={columns}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View style={[cell, columns > 1 && { flexGrow: 1 }]}>{renderItem(item, index)}</View>
      )}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        <View
          style={[cell, { paddingTop: header ? gutter : 0, paddingBottom: header ? gap : gutter }]}
        >
          {header}
        </View>
      }
      ListEmptyComponent={
        <View style={cell}>
          <QueryState query={query} skeleton={skeleton}>
            {() => empty}
          </QueryState>
        </View>
      }
      ListFooterComponent={<NextPage query={query} onRetry={loadMore} />}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={usePullToRefresh(query.refetch)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: gutter - gap / 2,
        paddingBottom: useBottomRoom(),
      }}
    />
  );
}
