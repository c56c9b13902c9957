import { NOTIFICATION_CATEGORIES } from '@inlay/core/rules/notification-types';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativePushService } from '@/device/nativePushService';
import { initializeLanguage } from '@/locales/i18n';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CONTENT = { title: 'New message', data: { type: 'message', shiftId: 'shift-1' } };
const NOTIFICATION = { request: { content: CONTENT } };

beforeAll(initializeLanguage);
beforeEach(() => {
  jest.clearAllMocks();
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token-1' });
});

test("register returns the device's own token", async () => {
  expect(await createNativePushService().register()).toBe('token-1');
});

test('register returns null when permission is denied', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await createNativePushService().register()).toBeNull();
});

test('a permission granted in the system settings is found without a second prompt', async () => {
  const service = createNativePushService();
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await service.register();

  expect(await service.register()).toBe('token-1');
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("Android's channels exist before the permission prompt", async () => {
  let channelIdsAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelIdsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  });

  await createNativePushService().register();

  expect(channelIdsAtPrompt).toEqual(Platform.OS === 'android' ? NOTIFICATION_CATEGORIES : []);
});

test('onMessage tells a received push from a tapped one', () => {
  const handler = jest.fn();
  createNativePushService().onMessage(handler);
  const [onReceived] = Notifications.addNotificationReceivedListener.mock.lastCall;
  const [onResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  onReceived(NOTIFICATION);
  onResponse({ notification: NOTIFICATION });

  expect(handler.mock.calls).toEqual([
    [{ kind: 'received', ...CONTENT }],
    [{ kind: 'tapped', ...CONTENT }],
  ]);
});

test('openedFrom returns the launching tap and clears it', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });

  expect(await createNativePushService().openedFrom()).toEqual({ kind: 'tapped', ...CONTENT });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
