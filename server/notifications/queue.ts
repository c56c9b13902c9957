import type { NotificationType } from '@inlay/core/rules/notification-types';
import type { Transaction } from '../db/connection.ts';

export interface NewNotification {
  userId: string;
  type: NotificationType;
  postingId?: string;
  shiftId?: string;
  offerId?: string;
  amount?: number;
}

/** Stores notifications in the transaction that caused them, so both commit or neither does. */
export async function queueNotifications(
  trx: Transaction,
  notifications: NewNotification[],
  now: Date,
): Promise<void> {
  if (notifications.length === 0) return;
  await trx
    .insertInto('notifications')
    .values(notifications.map((notification) => ({ ...notification, createdAt: now })))
    .execute();
}
