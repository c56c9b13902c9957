import type { NotificationFilter } from '@inlay/core/api/notifications';
import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { queryRoots } from '@/constants/queryKeys';
import { getLanguage } from '@/locales/i18n';
import {
  fetchNotifications,
  fetchNotificationSettings,
  fetchUnreadNotificationCount,
  markNotificationRead,
  saveNotificationSettings,
} from '@/services/notifications.service';
import { pagingOptions } from '@/utils/paging';
import { getOfflineOptions } from '@/utils/queryClient';

export function useNotifications(filter: NotificationFilter) {
  const language = getLanguage();
  return useInfiniteQuery({
    queryKey: [queryRoots.notifications, 'list', filter, language],
    queryFn: ({ pageParam }) => fetchNotifications({ filter, language, cursor: pageParam }),
    staleTime: 0,
    ...pagingOptions,
  });
}

export function useUnreadNotificationCount(): number {
  const { data } = useQuery({
    queryKey: [queryRoots.notifications, 'unreadCount'],
    queryFn: fetchUnreadNotificationCount,
  });
  return data?.count ?? 0;
}

/** Takes the newest notification on screen, so one that arrives meanwhile stays unread. */
export function useMarkAllNotificationsRead() {
  return useMutation({
    mutationFn: (newestId: number) => markNotificationRead({ id: newestId, includeOlder: true }),
    meta: { invalidates: ['notifications'] },
  });
}

const settingsQueryOptions = queryOptions({
  queryKey: [queryRoots.notifications, 'settings'],
  queryFn: fetchNotificationSettings,
  ...getOfflineOptions('optional'),
});

export function useNotificationSettings() {
  return useQuery(settingsQueryOptions);
}

export function useSaveNotificationSettings() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveNotificationSettings,
    // Saves run one at a time, so the last response holds every change.
    scope: { id: 'notificationSettings' },
    meta: { invalidates: ['notifications'] },
    onSuccess: (settings) => queryClient.setQueryData(settingsQueryOptions.queryKey, settings),
  });
}
