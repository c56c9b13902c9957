import type { PushData } from '@inlay/core/api/notifications';
import { CATEGORY_BY_TYPE } from '@inlay/core/rules/notification-types';
import type { PushMessage } from '../services.ts';
import type { NotificationDetails } from './details.ts';
import { renderNotification } from './render.ts';

/** Builds the payloads in the shapes that expo-notifications reads on each platform. */
export function buildPushMessage(
  notification: NotificationDetails & Pick<PushMessage, 'token' | 'platform'>,
): PushMessage {
  const { id, userId, type, token, platform } = notification;
  const { title, body } = renderNotification(notification);
  const category = CATEGORY_BY_TYPE[type];
  const collapseId = `notification-${id}`;
  const data: PushData = {
    notificationId: id,
    userId,
    type,
    postingId: notification.postingId ?? undefined,
    postingCount: notification.postingCount ?? undefined,
    shiftId: notification.shiftId ?? undefined,
    offerId: notification.offerId ?? undefined,
  };
  const payload =
    platform === 'ios'
      ? { aps: { alert: { title, body }, sound: 'default', 'thread-id': category }, body: data }
      : {
          token,
          android: { priority: 'high' },
          data: {
            title,
            message: body,
            channelId: category,
            tag: collapseId,
            body: JSON.stringify(data),
          },
        };
  return { token, platform, title, body, data, collapseId, payload };
}
