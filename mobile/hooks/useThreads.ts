import type { Thread } from '@inlay/core/api/messages';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryRoots } from '@/constants/queryKeys';
import { fetchThread, fetchThreads, fetchUnreadMessageCount } from '@/services/messages.service';
import { getCachedListItemOptions, pagingOptions } from '@/utils/paging';
import { getOfflineOptions } from '@/utils/queryClient';

export function useThreads() {
  return useInfiniteQuery({
    queryKey: [queryRoots.threads, 'list'],
    queryFn: ({ pageParam }) => fetchThreads(pageParam),
    ...pagingOptions,
    ...getOfflineOptions('optional'),
  });
}

export function useThread(shiftId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [queryRoots.threads, 'detail', shiftId],
    queryFn: () => fetchThread(shiftId),
    ...getCachedListItemOptions<Thread>(queryClient, 'threads', shiftId),
  });
}

export function useUnreadMessageCount(): number {
  const { data } = useQuery({
    queryKey: [queryRoots.threads, 'unreadCount'],
    queryFn: fetchUnreadMessageCount,
  });
  return data?.count ?? 0;
}
