import type { Posting } from '@inlay/core/api/postings';
import type { Qualification } from '@inlay/core/rules/enums';
import { DAY_MS } from '@inlay/core/rules/time';
import type { Database, Transaction } from '../db/connection.ts';
import { ApiError } from '../http/api-error.ts';
import type { RateLimit } from '../http/rate-limits.ts';
import { queueNotifications } from '../notifications/queue.ts';

// An invitation is the clinic's acceptance in advance. The posting's lock guards its invitations.

/** Counts a clinic's requests that invite anyone, each of which notifies a worker at most once. */
export const INVITATION_LIMIT: RateLimit = {
  name: 'daily_invitations',
  maxCount: 200,
  windowMs: DAY_MS,
};

interface InviteeScope {
  clinicId: string;
  role: Qualification;
}

function selectFavourites(db: Database, clinicId: string) {
  return db
    .selectFrom('favourites')
    .select('favourites.workerId')
    .where('favourites.clinicId', '=', clinicId)
    .where('favourites.removedAt', 'is', null);
}

/** Selects the clinic's favourites who could be booked for a posting of `role`. */
export function selectEligibleFavourites(db: Database, { clinicId, role }: InviteeScope) {
  return selectFavourites(db, clinicId)
    .innerJoin('workerProfiles', 'workerProfiles.userId', 'favourites.workerId')
    .innerJoin('users', 'users.id', 'favourites.workerId')
    .where('workerProfiles.qualification', '=', role)
    .where('workerProfiles.verified', '=', 'approved')
    .where('users.suspendedAt', 'is', null)
    .where('users.deletedAt', 'is', null);
}

export async function assertFavourites(
  db: Database,
  clinicId: string,
  workerIds: string[],
): Promise<void> {
  const favourites = await selectFavourites(db, clinicId)
    .where('favourites.workerId', 'in', workerIds)
    .execute();
  const favouriteIds = new Set(favourites.map(({ workerId }) => workerId));
  const unknownId = workerIds.find((workerId) => !favouriteIds.has(workerId));
  if (unknownId) {
    throw new ApiError(
      'invitee_not_favourite',
      `Worker ${unknownId} is not a favourite of clinic ${clinicId}`,
    );
  }
}

export async function filterEligibleInvitees(
  db: Database,
  scope: InviteeScope,
  workerIds: string[],
): Promise<string[]> {
  if (workerIds.length === 0) return [];
  const eligibleFavourites = await selectEligibleFavourites(db, scope)
    .where('favourites.workerId', 'in', workerIds)
    .execute();
  return eligibleFavourites.map(({ workerId }) => workerId);
}

/** Invites every worker to every posting. A newly invited worker is notified once, of the first. */
export async function insertInvitations(
  trx: Transaction,
  postings: Pick<Posting, 'id' | 'clinicId'>[],
  workerIds: string[],
  now: Date,
): Promise<void> {
  if (workerIds.length === 0) return;
  const newInvitations = await trx
    .insertInto('invitations')
    .values(
      postings.flatMap(({ id, clinicId }) =>
        workerIds.map((workerId) => ({ postingId: id, clinicId, workerId, createdAt: now })),
      ),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning(['postingId', 'workerId'])
    .execute();
  await queueNotifications(
    trx,
    newInvitations
      .filter(({ postingId }) => postingId === postings[0]?.id)
      .map(({ workerId, postingId }) => ({ userId: workerId, type: 'invitation', postingId })),
    now,
  );
}

export async function hasActiveInvitation(
  db: Database,
  key: { postingId: string; workerId: string },
): Promise<boolean> {
  const invitation = await db
    .selectFrom('activeInvitations')
    .select('postingId')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  return invitation !== undefined;
}

/** Ends a posting's invitations, or only one worker's if `workerId` is given. */
export async function deleteInvitations(
  trx: Transaction,
  scope: { postingId: string; workerId?: string },
): Promise<void> {
  await trx
    .deleteFrom('invitations')
    .where((eb) => eb.and(scope))
    .execute();
}
