import type { PushService } from '@/device/pushTypes';

export const localPushService: PushService = {
  register: async () => 'local-device-token',
  onMessage: () => () => {},
  openedFrom: async () => null,
};
