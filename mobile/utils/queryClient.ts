import { MutationCache, QueryClient } from '@tanstack/react-query';
import type { QueryRoot } from '@/constants/queryKeys';
import { getSession, type Session } from '@/store/session';
import { showErrorToast } from '@/utils/errorToasts';
import { hasErrorCode } from '@/utils/requestError';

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
      if (error && !meta?.isErrorHandled) showErrorToast(error);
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
