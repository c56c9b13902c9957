import type { NotificationFilter } from '@inlay/core/api/notifications';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { PagedList } from '@/components/PagedList';
import { SectionHeading } from '@/components/SectionHeading';
import { Segments } from '@/components/Segments';
import { StackScreen } from '@/components/StackScreen';
import { useNotificationNavigation } from '@/hooks/useNotificationNavigation';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '@/hooks/useNotifications';
import { useToday } from '@/store/clock';
import { formatPastDay, isSameJapanDate } from '@/utils/formatDay';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const today = useToday();
  const [filter, setFilter] = useState<NotificationFilter>('all');
  const query = useNotifications(filter);
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useMarkAllNotificationsRead();
  const { openNotification } = useNotificationNavigation();
  const newestId = query.data?.pages[0]?.items[0]?.id;

  const header = (
    <>
      <Segments
        value={filter}
        onChange={setFilter}
        options={[
          { value: 'all', label: t('notifications.filters.all') },
          { value: 'unread', label: t('notifications.filters.unread'), badgeCount: unreadCount },
        ]}
      />
      {unreadCount > 0 && newestId !== undefined && (
        <Button
          isCompact
          needsConnection
          variant="secondary"
          icon="check"
          label={t('notifications.markAllRead')}
          isLoading={markAllRead.isPending}
          onPress={() => markAllRead.mutate(newestId)}
        />
      )}
    </>
  );

  return (
    <StackScreen
      title={t('notifications.title')}
      dataUpdatedAt={query.dataUpdatedAt}
      headerAction={
        <IconButton
          icon="sliders"
          label={t('notifications.openSettings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <PagedList
        query={query}
        header={header}
        getKey={(notification) => String(notification.id)}
        emptyState={
          <EmptyState
            icon="bell"
            title={t(`notifications.empty.${filter}`)}
            hint={t('notifications.emptyHint')}
          />
        }
        renderItem={(notification, previousNotification) => (
          <Column>
            {!isSameJapanDate(notification.createdAt, previousNotification?.createdAt) && (
              <SectionHeading title={formatPastDay(notification.createdAt, today)} />
            )}
            <NotificationRow
              notification={notification}
              onPress={() =>
                openNotification(notification, notification.readAt ? undefined : notification.id)
              }
            />
          </Column>
        )}
      />
    </StackScreen>
  );
}
