import type { Page } from '@inlay/core/api/endpoint';
import type { InfiniteData, QueryClient, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { QueryRoot } from '@/constants/queryKeys';

/** Options for `useInfiniteQuery` over a `{ items, nextCursor }` list. */
export const pagingOptions = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <LastPage extends Page<unknown>>(lastPage: LastPage) =>
    lastPage.nextCursor ?? undefined,
};

export function listPageItems<Item>(data: Partial<InfiniteData<Page<Item>>> | undefined): Item[] {
  return data?.pages?.flatMap((page) => page.items) ?? [];
}

export async function loadNextPage(query: UseInfiniteQueryResult): Promise<void> {
  if (!query.hasNextPage) return;
  // Cancelling a refresh would leave the earlier pages out of date, so it is awaited first.
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}

function findCachedListItem<Item extends { id: string }>(
  queryClient: QueryClient,
  root: QueryRoot,
  id: string,
) {
  const states = queryClient
    .getQueryCache()
    .findAll({ queryKey: [root] })
    .map((query) => query.state)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);
  for (const { data, dataUpdatedAt } of states) {
    const items = listPageItems(data as Partial<InfiniteData<Page<Item>>> | undefined);
    const item = items.find((candidate) => candidate.id === id);
    if (item) return { item, dataUpdatedAt };
  }
  return undefined;
}

/** Starts a detail query from the item's copy in a cached list, so that it opens at once and offline. */
export function getCachedListItemOptions<Item extends { id: string }>(
  queryClient: QueryClient,
  root: QueryRoot,
  id: string,
) {
  return {
    initialData: () => findCachedListItem<Item>(queryClient, root, id)?.item,
    initialDataUpdatedAt: () => findCachedListItem<Item>(queryClient, root, id)?.dataUpdatedAt,
    staleTime: 0,
  };
}
