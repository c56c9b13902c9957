import type { ParsedInput } from '@inlay/core/api/endpoint';
import type { OwnPosting, updatePostingEndpoint } from '@inlay/core/api/postings';
import { listPostingActions, type PostingAction } from '@inlay/core/rules/postings';
import { deleteInvitations } from '../bookings/invitations.ts';
import { lockPosting } from '../bookings/locks.ts';
import type { AppContext } from '../context.ts';
import type { Transaction } from '../db/connection.ts';
import { ApiError } from '../http/api-error.ts';
import { cancelBookedShifts } from '../shifts/cancellation.ts';
import { endPostings } from './close.ts';
import { getOwnPosting } from './own-postings.ts';
import { assertValidSchedule } from './schedule.ts';

interface PostingReference {
  ownerUserId: string;
  postingId: string;
}

function assertActionAllowed(posting: OwnPosting, action: PostingAction, now: Date): void {
  if (listPostingActions(posting, now).includes(action)) return;
  if (action === 'edit' && posting.applicationCount > 0) {
    throw new ApiError(
      'posting_has_applications',
      `Posting ${posting.id} has applicationCount=${posting.applicationCount}`,
    );
  }
  throw new ApiError(
    'posting_closed',
    `Cannot ${action} posting ${posting.id} with status=${posting.status} at ${now.toISOString()}`,
  );
}

/** Runs `applyChange` under the posting's lock, and returns the posting afterwards. */
function changeOwnPosting(
  { db, clock }: AppContext,
  { ownerUserId, postingId }: PostingReference,
  applyChange: (trx: Transaction, posting: OwnPosting, now: Date) => Promise<void>,
): Promise<OwnPosting> {
  return db.transaction().execute(async (trx) => {
    await lockPosting(trx, postingId);
    const now = clock.now();
    await applyChange(trx, await getOwnPosting(trx, ownerUserId, postingId, now), now);
    return getOwnPosting(trx, ownerUserId, postingId, now);
  });
}

export function updatePosting(
  context: AppContext,
  reference: PostingReference,
  body: ParsedInput<typeof updatePostingEndpoint>['body'],
) {
  return changeOwnPosting(context, reference, async (trx, posting, now) => {
    assertActionAllowed(posting, 'edit', now);
    if (body.date !== posting.date || body.start !== posting.start)
      assertValidSchedule(body, 'date', now);
    if (body.role !== posting.role) await deleteInvitations(trx, { postingId: posting.id });
    const { start, end, ...terms } = body;
    await trx
      .updateTable('postings')
      .set({ ...terms, startTime: start, endTime: end, revision: posting.revision + 1 })
      .where('id', '=', posting.id)
      .execute();
  });
}

export function closePosting(context: AppContext, reference: PostingReference) {
  return changeOwnPosting(context, reference, async (trx, posting, now) => {
    if (posting.status === 'closed') return;
    assertActionAllowed(posting, 'close', now);
    await endPostings(trx, [posting.id], 'closed', now);
  });
}

export function cancelPosting(context: AppContext, reference: PostingReference, reason: string) {
  return changeOwnPosting(context, reference, async (trx, posting, now) => {
    if (posting.status === 'cancelled') return;
    assertActionAllowed(posting, 'cancel', now);
    await endPostings(trx, [posting.id], 'cancelled', now);
    await cancelBookedShifts(trx, posting.id, reason, now);
  });
}
