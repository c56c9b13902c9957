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

export type PagedQuery = UseInfiniteQueryResult<InfiniteData<unknown>>;

/** Never cancels a refresh in flight, which would leave the earlier pages out of date. */
export async function loadNextPage(query: PagedQuery): Promise<void> {
  if (!query.hasNextPage) return;
  const result = await query.fetchNextPage({ cancelRefetch: false });
  // During a refresh, the first call only waits for it and adds no page.
  const isPageMissing = result.data?.pages.length === query.data?.pages.length;
  if (isPageMissing && result.isSuccess && result.hasNextPage)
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
