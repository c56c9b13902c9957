import * as Notifications from 'expo-notifications';
import type { PushService } from '@/device/pushTypes';

export function createNativePushService(): PushService {
  return {
    async register() {
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? String((await Notifications.getDevicePushTokenAsync()).data) : null;
    },
    onMessage(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        handler(notification.request.content.data ?? {}),
      );
      return () => subscription.remove();
    },
    async openedFrom() {
      return Notifications.getLastNotificationResponse()?.notification.request.content.data ?? null;
    },
  };
}
