import { NOTIFICATION_CATEGORIES } from '@inlay/core/rules/notification-types';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { PushEvent, PushService } from '@/device/pushTypes';

function toPushEvent(kind: PushEvent['kind'], { request }: Notifications.Notification): PushEvent {
  return { kind, title: request.content.title, data: request.content.data };
}

/** The system keeps the last tap until it is cleared, and would replay it at the next sign-in. */
function consumeTap({ notification }: Notifications.NotificationResponse): PushEvent {
  Notifications.clearLastNotificationResponse();
  return toPushEvent('tapped', notification);
}

/** Setting an existing channel again renames it to the current language. */
async function setAndroidChannels(): Promise<void> {
  const { DEFAULT, HIGH } = Notifications.AndroidImportance;
  for (const category of NOTIFICATION_CATEGORIES) {
    await Notifications.setNotificationChannelAsync(category, {
      name: t(`notifications.categories.${category}`),
      importance: category === 'newPostings' ? DEFAULT : HIGH,
    });
  }
}

export function createNativePushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  // Closing Android's prompt returns the app to the foreground, which calls `register` again.
  let permissionRequest: Promise<unknown> | undefined;

  return {
    async register() {
      // Android shows the permission prompt only after a channel exists.
      if (Platform.OS === 'android') await setAndroidChannels();
      permissionRequest ??= Promise.allSettled([Notifications.requestPermissionsAsync()]);
      await permissionRequest;
      const { granted } = await Notifications.getPermissionsAsync();
      return granted ? String((await Notifications.getDevicePushTokenAsync()).data) : null;
    },
    onMessage(handler) {
      const subscriptions = [
        Notifications.addNotificationReceivedListener((notification) =>
          handler(toPushEvent('received', notification)),
        ),
        Notifications.addNotificationResponseReceivedListener((response) =>
          handler(consumeTap(response)),
        ),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
    async openedFrom() {
      const response = Notifications.getLastNotificationResponse();
      return response && consumeTap(response);
    },
  };
}
