import type { Application } from '@inlay/core/api/applications';
import { findBookingBlock } from '@inlay/core/rules/applications';
import { hasOverlap } from '@inlay/core/rules/time';
import type { Transaction } from '../db/connection.ts';
import { ApiError } from '../http/api-error.ts';
import { assertClinicApproved } from '../profiles/clinics.ts';
import { listBookedRanges } from './booked-ranges.ts';
import { deleteInvitations } from './invitations.ts';
import type { BookingLocks } from './locks.ts';
import { expireApplications, withdrawApplications } from './outcomes.ts';
import { countTakenSeats } from './seats.ts';

export async function assertBookable(
  trx: Transaction,
  { worker, posting }: BookingLocks,
  now: Date,
): Promise<void> {
  const bookedRanges = await listBookedRanges(trx, worker.userId, posting.date);
  const block = findBookingBlock({ worker, posting, bookedRanges }, now);
  if (block)
    throw new ApiError(
      block,
      `Worker ${worker.userId} cannot be booked for posting ${posting.id}: ${block}`,
    );
}

async function withdrawOverlappingApplications(
  trx: Transaction,
  { posting, waitingApplications }: BookingLocks,
): Promise<void> {
  const applicationsElsewhere = waitingApplications.filter(
    (application) => application.postingId !== posting.id,
  );
  if (applicationsElsewhere.length === 0) return;
  const otherPostings = await trx
    .selectFrom('postings')
    .select(['id', 'date', 'startTime as start', 'endTime as end'])
    .where(
      'id',
      'in',
      applicationsElsewhere.map((application) => application.postingId),
    )
    .execute();
  const overlappingIds = new Set(
    otherPostings.filter((other) => hasOverlap(other, posting)).map((other) => other.id),
  );
  await withdrawApplications(
    trx,
    applicationsElsewhere.filter((application) => overlappingIds.has(application.postingId)),
  );
}

/** Creates the shift of an application that this transaction has accepted, and returns its id. */
export async function bookApplication(
  trx: Transaction,
  locks: BookingLocks,
  application: Application,
  now: Date,
): Promise<string> {
  const { posting, waitingApplications } = locks;
  assertClinicApproved({ id: posting.clinicId, verified: posting.clinicVerified });
  await assertBookable(trx, locks, now);

  const shift = await trx
    .insertInto('shifts')
    .values({
      applicationId: application.id,
      postingId: posting.id,
      workerId: application.workerId,
      clinicId: posting.clinicId,
      startsAt: posting.startsAt,
      endsAt: posting.endsAt,
      status: 'booked',
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await withdrawOverlappingApplications(trx, locks);
  // An invitation books once: after a cancellation, the clinic decides again.
  await deleteInvitations(trx, { postingId: posting.id, workerId: application.workerId });

  if ((await countTakenSeats(trx, posting.id)) >= posting.headcount) {
    await trx
      .updateTable('postings')
      .set({ status: 'filled' })
      .where('id', '=', posting.id)
      .execute();
    const remainingApplications = waitingApplications.filter(
      (other) => other.postingId === posting.id && other.id !== application.id,
    );
    await expireApplications(trx, remainingApplications, 'filled', now);
  }
  return shift.id;
}
