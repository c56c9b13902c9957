import type { NotificationTarget } from '@inlay/core/api/notifications';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import { useMe } from '@/hooks/useMe';
import { markNotificationRead } from '@/services/notifications.service';
import { getNotificationDestination } from '@/utils/notificationDestination';

/** For a component inside a screen of the root stack. */
export function useNotificationNavigation() {
  const navigation = useNavigation();
  const { role } = useMe().user;
  // A failure only leaves the entry unread, and is not worth a message over the opened screen.
  const markRead = useMutation({
    mutationFn: markNotificationRead,
    meta: { invalidates: ['notifications'], isErrorHandled: true },
  });

  function isDestinationOpen(target: NotificationTarget): boolean {
    const { name, params } = getNotificationDestination(target, role);
    const topRoute = navigation.getState()?.routes.at(-1);
    // The parameters of `Tabs` do not follow the selected tab.
    return name !== 'Tabs' && topRoute?.name === name && shallow<unknown>(topRoute.params, params);
  }

  function openNotification(target: NotificationTarget, unreadId?: number): void {
    if (unreadId !== undefined) markRead.mutate({ id: unreadId });
    if (isDestinationOpen(target)) return;
    const { name, params } = getNotificationDestination(target, role);
    navigation.dispatch(
      name === 'Tabs' ? StackActions.popTo(name, params) : StackActions.push(name, params),
    );
  }

  return { isDestinationOpen, openNotification };
}
