import type { Page } from '@inlay/core/api/endpoint';
import { useScrollToTop } from '@react-navigation/native';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { Column } from '@/components/Layout';
import { LoadingState, QueryFallback, RefreshFailureNotice } from '@/components/QueryFallback';
import { contentStyles } from '@/components/ScrollContent';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { listPageItems, loadNextPage } from '@/utils/paging';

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
  const items = listPageItems(query.data);

  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, items[index - 1])}
      contentContainerStyle={contentStyles.list}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<RefreshControl {...refreshProps} />}
      onEndReached={() => void loadNextPage(query)}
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
