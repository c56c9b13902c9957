import type { Application } from '@inlay/core/api/applications';
import type { Transaction } from '../db/connection.ts';
import { ApiError, createNotFoundError } from '../http/api-error.ts';
import { POSTING_COLUMNS } from '../postings/columns.ts';

// A transaction that changes a booking takes its row locks in this order, skipping those it does
// not need: the caller's user, worker, clinic, posting, then all affected applications in one
// statement ordered by id. Any other order can deadlock. The posting's lock also guards its shifts.

export const APPLICATION_COLUMNS = [
  'applications.id',
  'applications.postingId',
  'applications.workerId',
  'applications.status',
  'applications.expiresAt',
  'applications.createdAt',
] as const;

export function lockWorker(trx: Transaction, workerId: string) {
  return trx
    .selectFrom('workerProfiles')
    .select(['userId', 'qualification', 'verified'])
    .where('userId', '=', workerId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(
      () => new ApiError('profile_required', `User ${workerId} has no worker profile`),
    );
}

export type LockedWorker = Awaited<ReturnType<typeof lockWorker>>;

export function lockPosting(trx: Transaction, postingId: string) {
  return trx
    .selectFrom('postings')
    .innerJoin('clinics', 'clinics.id', 'postings.clinicId')
    .select([...POSTING_COLUMNS, 'postings.startsAt', 'postings.endsAt'])
    .select(['clinics.ownerUserId', 'clinics.verified as clinicVerified'])
    .where('postings.id', '=', postingId)
    .forNoKeyUpdate('postings')
    .executeTakeFirstOrThrow(() => createNotFoundError('Posting', postingId));
}

export type LockedPosting = Awaited<ReturnType<typeof lockPosting>>;

function selectApplicationsForUpdate(trx: Transaction) {
  return trx.selectFrom('applications').select(APPLICATION_COLUMNS).orderBy('id').forNoKeyUpdate();
}

/** Locks the postings' waiting and accepted applications. */
export function lockPostingApplications(
  trx: Transaction,
  postingIds: string[],
): Promise<Application[]> {
  return selectApplicationsForUpdate(trx)
    .where((eb) => eb('postingId', '=', eb.fn.any(eb.val(postingIds))))
    .where('status', 'in', ['applied', 'accepted'])
    .execute();
}

/** Locks the worker's waiting applications, and the posting's if `postingId` is given. */
export function lockWaitingApplications(
  trx: Transaction,
  scope: { workerId: string; postingId?: string },
): Promise<Application[]> {
  return selectApplicationsForUpdate(trx)
    .where('status', '=', 'applied')
    .where((eb) => eb.or(scope))
    .execute();
}

export interface BookingLocks {
  worker: LockedWorker;
  posting: LockedPosting;
  /** Every waiting application of the worker or for the posting. */
  waitingApplications: Application[];
}

/** Takes every lock needed to change the booking between one worker and one posting. */
export async function lockBooking(
  trx: Transaction,
  { workerId, postingId }: { workerId: string; postingId: string },
): Promise<BookingLocks> {
  const worker = await lockWorker(trx, workerId);
  const posting = await lockPosting(trx, postingId);
  const waitingApplications = await lockWaitingApplications(trx, { workerId, postingId });
  return { worker, posting, waitingApplications };
}
