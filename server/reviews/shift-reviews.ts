import type { ParsedInput } from '@inlay/core/api/endpoint';
import type { createReviewEndpoint } from '@inlay/core/api/reviews';
import { findReviewViolation, getReviewDeadline } from '@inlay/core/rules/reviews';
import type { Actor } from '../accounts/sessions.ts';
import type { AppContext } from '../context.ts';
import type { Database } from '../db/connection.ts';
import { ApiError, createNotFoundError } from '../http/api-error.ts';
import { queueNotifications } from '../notifications/queue.ts';
import { lockPair } from '../profiles/pair.ts';
import { selectReviews } from './lists.ts';
import { recalculateRatings } from './ratings.ts';

function getOwnShift(db: Database, actor: Actor, shiftId: string) {
  return db
    .selectFrom('shifts')
    .innerJoin('postings', 'postings.id', 'shifts.postingId')
    .innerJoin('clinics', 'clinics.id', 'shifts.clinicId')
    .select(['shifts.workerId', 'shifts.clinicId', 'shifts.status', 'clinics.ownerUserId'])
    .select(['postings.date', 'postings.endTime as end'])
    .where('shifts.id', '=', shiftId)
    .where(actor.role === 'worker' ? 'shifts.workerId' : 'clinics.ownerUserId', '=', actor.userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Shift', shiftId));
}

/** A hidden review is shown to its author only. */
async function findShiftReviews(db: Database, actor: Actor, shiftId: string) {
  const reviews = await selectReviews(db).where('reviews.shiftId', '=', shiftId).execute();
  const written = reviews.find((review) => review.targetType !== actor.role);
  const received = reviews.find((review) => review.targetType === actor.role && !review.hiddenAt);
  return {
    written: written ? { ...written, isHidden: written.hiddenAt !== null } : null,
    received: received ?? null,
  };
}

export async function getShiftReviews(db: Database, actor: Actor, shiftId: string) {
  await getOwnShift(db, actor, shiftId);
  return findShiftReviews(db, actor, shiftId);
}

export function createReview(
  { db, clock }: AppContext,
  author: Actor,
  body: ParsedInput<typeof createReviewEndpoint>['body'],
) {
  const { shiftId } = body;
  return db.transaction().execute(async (trx) => {
    await lockPair(trx, await getOwnShift(trx, author, shiftId));
    // Read again: the status can change while the locks are awaited.
    const shift = await getOwnShift(trx, author, shiftId);
    const { written } = await findShiftReviews(trx, author, shiftId);
    const now = clock.now();
    const hasReviewed = written !== null;
    const violation = findReviewViolation({ ...shift, hasReviewed }, now);
    if (violation) {
      const deadline = getReviewDeadline(shift).toISOString();
      throw new ApiError(
        violation,
        `Shift ${shiftId} has status=${shift.status}, hasReviewed=${hasReviewed} and review deadline ${deadline}`,
      );
    }

    const isByWorker = author.role === 'worker';
    const { id } = await trx
      .insertInto('reviews')
      .values({
        ...body,
        authorUserId: author.userId,
        targetType: isByWorker ? 'clinic' : 'worker',
        createdAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await recalculateRatings(trx, shift);
    const userId = isByWorker ? shift.ownerUserId : shift.workerId;
    await queueNotifications(trx, [{ userId, type: 'review_received', shiftId }], now);
    return selectReviews(trx).where('reviews.id', '=', id).executeTakeFirstOrThrow();
  });
}
