import type { Transaction } from '../db/connection.ts';
import { queueNotifications } from '../notifications/queue.ts';

/** Cancels a posting's booked shifts for the clinic. The caller holds the posting and application locks. */
export async function cancelBookedShifts(
  trx: Transaction,
  postingId: string,
  reason: string,
  now: Date,
): Promise<void> {
  const shifts = await trx
    .updateTable('shifts')
    .set({ status: 'cancelled_clinic', cancelReason: reason, cancelledAt: now })
    .where('postingId', '=', postingId)
    .where('status', '=', 'booked')
    .returning(['id', 'applicationId', 'workerId'])
    .execute();
  if (shifts.length === 0) return;
  const applicationIds = shifts.map((shift) => shift.applicationId);
  await trx
    .updateTable('applications')
    .set({ status: 'declined' })
    .where('id', 'in', applicationIds)
    .execute();
  await queueNotifications(
    trx,
    shifts.map((shift) => ({ userId: shift.workerId, type: 'shift_cancelled', shiftId: shift.id })),
    now,
  );
}
