import { NotificationsScreen } from '@/app/messages/notifications';
import { ThreadScreen } from '@/app/messages/thread';
import { ThreadsScreen } from '@/app/messages/threads';
import type { FeatureRoutes } from '@/app/navigation/types';
import { useUnreadMessageCount } from '@/hooks/useThreads';

export type MessageParams = {
  Thread: { shiftId: string };
  Notifications: undefined;
};

export const messageRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Messages',
      component: ThreadsScreen,
      icon: 'message-circle',
      useBadgeCount: useUnreadMessageCount,
      badgeKind: 'unread',
    },
  ],
  screens: [
    { name: 'Thread', component: ThreadScreen, audiences: ['worker', 'clinic'] },
    { name: 'Notifications', component: NotificationsScreen, audiences: ['worker', 'clinic'] },
  ],
};
