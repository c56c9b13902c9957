import type { LiveTopic } from '@inlay/core/api/live';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { BOOKING_QUERY_ROOTS, queryRoots, type QueryRoot } from '@/constants/queryKeys';
import { useIsForeground } from '@/hooks/useIsForeground';
import { PUSH_QUERY_ROOT } from '@/hooks/usePushRegistration';
import { openLiveConnection } from '@/services/live.service';
import { useIsOnline } from '@/store/connection';
import { useSessionStore } from '@/store/session';
import { createRefreshQueue } from '@/utils/refreshQueue';

/** Any other topic refreshes everything that came from the server. */
const ROOTS_BY_TOPIC: Partial<Record<LiveTopic, QueryRoot[]>> = {
  messages: ['threads'],
  notifications: ['notifications'],
  postings: ['calendar', 'postings'],
  bookings: [...BOOKING_QUERY_ROOTS, 'threads', 'offers', 'earnings'],
};

function listServerRoots(queryClient: QueryClient): unknown[] {
  return queryClient
    .getQueryCache()
    .getAll()
    .map((query) => query.queryKey[0])
    .filter((root) => root !== PUSH_QUERY_ROOT);
}

/** Refetches what the server reports as changed, while the app is open and online. */
export function useLiveUpdates(): void {
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.session?.token);
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!token || !isForeground || !isOnline) return;
    const queue = createRefreshQueue(queryClient);
    const closeConnection = openLiveConnection(token, {
      onRefresh: (topic) => queue.addRoots(ROOTS_BY_TOPIC[topic] ?? listServerRoots(queryClient)),
      // If the session is over, GET /me answers 401 and the app returns to sign-in.
      onRefused: () => queue.addRoots([queryRoots.me]),
    });
    return () => {
      closeConnection();
      queue.cancel();
    };
  }, [queryClient, token, isForeground, isOnline]);
}
