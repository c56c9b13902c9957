import { pushDataSchema } from '@inlay/core/api/notifications';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import type { PushEvent } from '@/device/pushTypes';
import { useMe } from '@/hooks/useMe';
import { useNotificationNavigation } from '@/hooks/useNotificationNavigation';
import { showToast } from '@/store/toast';

/** Opens the screen of a tapped push, and offers to open one that arrives while the app is in use. */
export function usePushEvents(): void {
  const { t } = useTranslation();
  const { pushService } = useDeviceServices();
  const { user } = useMe();
  const { isDestinationOpen, openNotification } = useNotificationNavigation();

  const handleEvent = useEffectEvent((event: PushEvent) => {
    const { data } = pushDataSchema.safeParse(event.data);
    // A push can stay in the system's list after its account has signed out.
    if (!data || (data.userId !== undefined && data.userId !== user.id)) return;
    const openDestination = () => openNotification(data, data.notificationId);
    if (event.kind === 'tapped') {
      openDestination();
    } else if (event.title && !isDestinationOpen(data)) {
      showToast({
        message: event.title,
        action: { label: t('notifications.open'), onPress: openDestination },
      });
    }
  });

  useEffect(() => {
    void pushService.openedFrom().then((event) => event && handleEvent(event));
    return pushService.onMessage((event) => handleEvent(event));
  }, [pushService]);
}
