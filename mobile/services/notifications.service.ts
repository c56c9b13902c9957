import type { EndpointInput } from '@inlay/core/api/endpoint';
import {
  countUnreadNotificationsEndpoint,
  getNotificationSettingsEndpoint,
  listNotificationsEndpoint,
  markNotificationReadEndpoint,
  registerDeviceEndpoint,
  updateNotificationSettingsEndpoint,
  type NotificationSettings,
} from '@inlay/core/api/notifications';
import { Platform } from 'react-native';
import { callEndpoint } from '@/utils/apiClient';

export function fetchNotifications(
  query: EndpointInput<typeof listNotificationsEndpoint>['query'],
) {
  return callEndpoint(listNotificationsEndpoint, { query });
}

export function fetchUnreadNotificationCount() {
  return callEndpoint(countUnreadNotificationsEndpoint, {});
}

export function markNotificationRead({ id, includeOlder }: { id: number; includeOlder?: boolean }) {
  return callEndpoint(markNotificationReadEndpoint, { params: { id }, body: { includeOlder } });
}

export function fetchNotificationSettings() {
  return callEndpoint(getNotificationSettingsEndpoint, {});
}

export function saveNotificationSettings(changes: Partial<NotificationSettings>) {
  return callEndpoint(updateNotificationSettingsEndpoint, { body: changes });
}

export function registerDevice(token: string) {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return callEndpoint(registerDeviceEndpoint, { body: { token, platform } });
}
