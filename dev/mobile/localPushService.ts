import type { PushData } from '@inlay/core/api/notifications';
import type { PushEvent, PushService } from '@/device/pushTypes';

export const LOCAL_DEVICE_TOKEN = 'local-device-token';

interface LocalPushService extends PushService {
  isPermissionDenied: boolean;
  /** Acts as a tap on a push, such as `{ type: 'new_posting', postingId }`. */
  emitTap(data: PushData): void;
  /** Acts as a push that arrives while the app is open. */
  emitReceived(title: string, data: PushData): void;
}

interface LocalPushOptions {
  isPermissionDenied?: boolean;
  /** The data of the push whose tap launched the app. */
  launchData?: unknown;
}

export function createLocalPushService({
  isPermissionDenied = false,
  launchData,
}: LocalPushOptions = {}): LocalPushService {
  const handlers = new Set<(event: PushEvent) => void>();
  const emitEvent = (event: PushEvent) => handlers.forEach((handler) => handler(event));
  let pendingLaunchData = launchData;

  const service: LocalPushService = {
    isPermissionDenied,
    register: async () => (service.isPermissionDenied ? null : LOCAL_DEVICE_TOKEN),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async openedFrom() {
      const data = pendingLaunchData;
      pendingLaunchData = undefined;
      return data ? { kind: 'tapped', title: null, data } : null;
    },
    emitTap: (data) => emitEvent({ kind: 'tapped', title: null, data }),
    emitReceived: (title, data) => emitEvent({ kind: 'received', title, data }),
  };
  return service;
}

// In the browser, `?push=denied` denies permission, `?openedFrom=<JSON>` starts the app from a
// push, and the console reaches the service as `inlayPush`.
const pageParameters = new URLSearchParams(globalThis.location?.search);

export const localPushService = createLocalPushService({
  isPermissionDenied: pageParameters.get('push') === 'denied',
  launchData: JSON.parse(pageParameters.get('openedFrom') ?? 'null'),
});
Object.assign(globalThis, { inlayPush: localPushService });
