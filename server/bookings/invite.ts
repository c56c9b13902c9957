import type { EndpointResponse, Page, ParsedInput } from '@inlay/core/api/endpoint';
import type {
  Invitee,
  inviteWorkersEndpoint,
  listInviteesEndpoint,
} from '@inlay/core/api/invitations';
import { findPostingBlock, isRevivable } from '@inlay/core/rules/applications';
import { sql } from 'kysely';
import type { Actor } from '../accounts/sessions.ts';
import type { AppContext } from '../context.ts';
import type { Transaction } from '../db/connection.ts';
import { ApiError, createNotFoundError } from '../http/api-error.ts';
import { selectPage } from '../http/pagination.ts';
import { consumeRateLimit } from '../http/rate-limits.ts';
import { assertClinicApproved, getOwnClinic } from '../profiles/clinics.ts';
import { selectWorkerSummary } from '../profiles/summaries.ts';
import { acceptApplication } from './answers.ts';
import {
  assertFavourites,
  filterEligibleInvitees,
  insertInvitations,
  INVITATION_LIMIT,
  selectEligibleFavourites,
} from './invitations.ts';
import { APPLICATION_COLUMNS, lockPosting, type LockedPosting } from './locks.ts';
import { countTakenSeats } from './seats.ts';

function assertInvitable(posting: LockedPosting, actor: Actor, now: Date): void {
  if (posting.ownerUserId !== actor.userId) throw createNotFoundError('Posting', posting.id);
  assertClinicApproved({ id: posting.clinicId, verified: posting.clinicVerified });
  const block = findPostingBlock(posting, now);
  if (block) throw new ApiError(block, `Cannot invite workers to posting ${posting.id}: ${block}`);
}

/** Splits the invitees into waiting applications to accept, oldest first, and workers to invite. */
async function planInvitations(
  trx: Transaction,
  posting: LockedPosting,
  workerIds: string[],
  now: Date,
) {
  const eligibleIds = await filterEligibleInvitees(trx, posting, workerIds);
  const applications = await trx
    .selectFrom('applications')
    .select(APPLICATION_COLUMNS)
    .where('postingId', '=', posting.id)
    .where((eb) => eb('workerId', '=', eb.fn.any(eb.val(eligibleIds))))
    .orderBy('createdAt')
    .execute();
  const currentApplications = applications.filter((application) => !isRevivable(application, now));
  const applicantIds = new Set(currentApplications.map(({ workerId }) => workerId));
  const freeSeatCount = posting.headcount - (await countTakenSeats(trx, posting.id));
  const applicationsToAccept = currentApplications
    .filter(({ status }) => status === 'applied')
    .slice(0, freeSeatCount);
  const hasSeatLeft = applicationsToAccept.length < freeSeatCount;
  const inviteeIds = hasSeatLeft ? eligibleIds.filter((id) => !applicantIds.has(id)) : [];
  return { applicationsToAccept, inviteeIds };
}

/** Safe to repeat: nobody is notified or booked twice. */
export async function inviteWorkers(
  context: AppContext,
  actor: Actor,
  postingId: string,
  workerIds: string[],
): Promise<EndpointResponse<typeof inviteWorkersEndpoint>> {
  const { applicationsToAccept, inviteeIds } = await context.db
    .transaction()
    .execute(async (trx) => {
      const posting = await lockPosting(trx, postingId);
      const now = context.clock.now();
      assertInvitable(posting, actor, now);
      await assertFavourites(trx, posting.clinicId, workerIds);
      const plan = await planInvitations(trx, posting, workerIds, now);
      if (plan.inviteeIds.length > 0)
        await consumeRateLimit(context, INVITATION_LIMIT, posting.clinicId, { trx });
      await insertInvitations(trx, [posting], plan.inviteeIds, now);
      return plan;
    });
  // Each acceptance is its own transaction, because a worker is locked before the posting.
  for (const { id } of applicationsToAccept) await acceptApplication(context, actor, id);
  return { invitedCount: inviteeIds.length, bookedCount: applicationsToAccept.length };
}

export async function listInvitees(
  { db, clock }: AppContext,
  ownerUserId: string,
  { role, postingId, ...pageQuery }: ParsedInput<typeof listInviteesEndpoint>['query'],
): Promise<Page<Invitee>> {
  const clinic = await getOwnClinic(db, ownerUserId);
  const state = sql<Invitee['state']>`case
    when applications.status in ('accepted', 'declined') then applications.status
    when applications.status = 'applied' and applications.expires_at > ${clock.now()} then 'applied'
    when invitations.worker_id is not null then 'invited'
    else 'uninvited' end`;
  const invitees = selectEligibleFavourites(db, { clinicId: clinic.id, role })
    .leftJoin('postings', (join) =>
      join
        .on('postings.id', '=', sql.val(postingId ?? null))
        .on('postings.clinicId', '=', clinic.id),
    )
    .leftJoin('applications', (join) =>
      join
        .onRef('applications.postingId', '=', 'postings.id')
        .onRef('applications.workerId', '=', 'favourites.workerId'),
    )
    .leftJoin('invitations', (join) =>
      join
        .onRef('invitations.postingId', '=', 'postings.id')
        .onRef('invitations.workerId', '=', 'favourites.workerId'),
    )
    .select((eb) => [
      selectWorkerSummary(eb.ref('favourites.workerId')).as('worker'),
      state.as('state'),
    ]);
  return selectPage(
    invitees,
    { timestampColumn: 'favourites.createdAt', idColumn: 'favourites.workerId', direction: 'desc' },
    pageQuery,
  );
}
