import type { Page } from '@inlay/core/api/endpoint';
import { MutationCache, QueryClient, type InfiniteData } from '@tanstack/react-query';
import type { QueryRoot } from '@/constants/queryKeys';
import { getSession, type Session } from '@/store/session';
import { showToast } from '@/store/toast';
import { getErrorMessage, hasErrorCode } from '@/utils/requestError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Stores the query for offline use. Optional queries are dropped first when space runs out. */
      offlineCopy?: 'required' | 'optional';
    };
    mutationMeta: {
      /** Refetched after success, and after failure too: a refusal means the screen was out of date. */
      invalidates?: QueryRoot[];
      /** Set when the caller shows the failure, as a form does. Otherwise a toast shows it. */
      isErrorHandled?: boolean;
    };
  }
}

const STALE_TIME_MS = 15_000;
const MAX_REFETCH_WAIT_MS = 1000;

export function invalidateRoots(
  queryClient: QueryClient,
  roots: readonly QueryRoot[],
): Promise<unknown> {
  return Promise.all(roots.map((root) => queryClient.invalidateQueries({ queryKey: [root] })));
}

/** A timeout is not retried automatically: the user has waited 15 s and gets a Retry button. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return (
    failureCount < 1 &&
    (hasErrorCode(error, 'unreachable') || hasErrorCode(error, 'service_unavailable'))
  );
}

export function createQueryClient(session: Session | null): QueryClient {
  const mutationCache = new MutationCache({
    async onSettled(_data, error, _variables, _onMutateResult, { meta }) {
      if (getSession() !== session) return;
      if (error && !meta?.isErrorHandled)
        showToast({ message: getErrorMessage(error), isError: true });
      if (!meta?.invalidates) return;
      const refetch = invalidateRoots(queryClient, meta.invalidates);
      // The button keeps its spinner until the screen shows the result, unless that is slow.
      if (!error)
        await Promise.race([
          refetch,
          new Promise((resolve) => setTimeout(resolve, MAX_REFETCH_WAIT_MS)),
        ]);
    },
  });
  const queryClient: QueryClient = new QueryClient({
    mutationCache,
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, retry: shouldRetryQuery },
      // By default an offline mutation waits and is sent later. Ours must fail instead.
      mutations: { networkMode: 'always', retry: false },
    },
  });
  return queryClient;
}

/** Query options that keep the result in the offline copy. */
export function getOfflineOptions(offlineCopy: 'required' | 'optional') {
  return { meta: { offlineCopy }, gcTime: Infinity };
}

/** Options for `useInfiniteQuery` over a `{ items, nextCursor }` list. */
export const pagingOptions = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <LastPage extends Page<unknown>>(lastPage: LastPage) =>
    lastPage.nextCursor ?? undefined,
};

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
    const pages = (data as Partial<InfiniteData<Page<Item>>> | undefined)?.pages ?? [];
    const item = pages.flatMap((page) => page.items).find((candidate) => candidate.id === id);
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
