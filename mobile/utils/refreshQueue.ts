import type { QueryClient } from '@tanstack/react-query';

/** One transaction sends several events. They are collected for this long. */
const BATCH_DELAY_MS = 50;

async function refetchRoot(queryClient: QueryClient, root: unknown): Promise<void> {
  const queryKey = [root];
  // A response in flight can predate the change. Cancelling it would drop a page that is loading,
  // so it is awaited, and then fetched again.
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

/** Invalidates query roots in batches. */
export function createRefreshQueue(queryClient: QueryClient) {
  const pendingRoots = new Set<unknown>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushRoots() {
    // A refetch during a mutation would overwrite its optimistic update.
    if (queryClient.isMutating() > 0) {
      timer = setTimeout(flushRoots, BATCH_DELAY_MS);
      return;
    }
    timer = undefined;
    for (const root of pendingRoots) void refetchRoot(queryClient, root);
    pendingRoots.clear();
  }

  return {
    addRoots(roots: readonly unknown[]) {
      for (const root of roots) pendingRoots.add(root);
      timer ??= setTimeout(flushRoots, BATCH_DELAY_MS);
    },
    cancel: () => clearTimeout(timer),
  };
}
