import type { UserRole } from '@inlay/core/rules/enums';
import type { NotificationType } from '@inlay/core/rules/notification-types';
import { queueNotifications } from '../notifications/queue.ts';
import type { ShiftTransaction } from './locks.ts';

export function notifyParty(
  { trx, shift, posting, now }: ShiftTransaction,
  recipientRole: UserRole,
  type: NotificationType,
): Promise<void> {
  const userId = recipientRole === 'worker' ? shift.workerId : posting.ownerUserId;
  return queueNotifications(trx, [{ userId, type, shiftId: shift.id }], now);
}
