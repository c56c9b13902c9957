import type { Page } from '@inlay/core/api/endpoint';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { Column } from '@/components/Layout';
import { LoadingState, QueryFallback, RefreshFailureNotice } from '@/components/QueryFallback';
import { contentStyles } from '@/components/ScrollContent';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  renderItem(item: Item, previousItem: Item | undefined): ReactElement;
  getKey(item: Item): string;
  emptyState: ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** Replaces `query.refetch` for pull-to-refresh, when the header shows other queries too. */
  onRefresh?(): Promise<unknown>;
}

/** A virtualized list with paging, pull-to-refresh, and loading, error, offline and empty states. */
export function PagedList<Item>({
  query,
  renderItem,
  getKey,
  emptyState,
  header,
  footer,
  onRefresh,
}: PagedListProps<Item>) {
  const refreshProps = usePullToRefresh(onRefresh ?? query.refetch);
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, items[index - 1])}
      contentContainerStyle={contentStyles.list}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<RefreshControl {...refreshProps} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        header || query.isError ? (
          <Column gap="md">
            {header}
            <RefreshFailureNotice query={query} />
          </Column>
        ) : null
      }
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <LoadingState />}
          {footer}
        </>
      }
    />
  );
}
