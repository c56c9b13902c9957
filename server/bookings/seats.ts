import { ACTIVE_SHIFT_STATUSES } from '@inlay/core/rules/applications';
import { hasStarted } from '@inlay/core/rules/postings';
import type { Database, Transaction } from '../db/connection.ts';
import { queueNotifications } from '../notifications/queue.ts';
import type { LockedPosting } from './locks.ts';

export async function countTakenSeats(db: Database, postingId: string): Promise<number> {
  const { seatCount } = await db
    .selectFrom('shifts')
    .select((eb) => eb.fn.countAll<number>().as('seatCount'))
    .where('postingId', '=', postingId)
    .where('status', 'in', ACTIVE_SHIFT_STATUSES)
    .executeTakeFirstOrThrow();
  return seatCount;
}

/** Call after one shift is cancelled. Notifies the applicants and invitees who lost to a full posting. */
export async function reopenFilledPosting(
  trx: Transaction,
  posting: LockedPosting,
  now: Date,
): Promise<void> {
  if (posting.status !== 'filled' || hasStarted(posting, now)) return;
  await trx.updateTable('postings').set({ status: 'open' }).where('id', '=', posting.id).execute();
  const recipients = await trx
    .selectFrom('applications')
    .select('workerId')
    .where('postingId', '=', posting.id)
    .where('status', '=', 'expired')
    .where('expiryCause', '=', 'filled')
    .union(
      trx.selectFrom('activeInvitations').select('workerId').where('postingId', '=', posting.id),
    )
    .execute();
  await queueNotifications(
    trx,
    recipients.map(({ workerId }) => ({
      userId: workerId,
      type: 'seat_reopened',
      postingId: posting.id,
    })),
    now,
  );
}
