import type { Database, Transaction } from '../db/connection.ts';
import { lockPair, type Pair } from '../profiles/pair.ts';

export type ReviewTarget = { workerId: string } | { clinicId: string };

/** The reviews that are listed and rated: those of completed shifts that are not hidden. */
export function selectRatedReviews(db: Database, target: ReviewTarget) {
  const reviews = db
    .selectFrom('reviews')
    .innerJoin('shifts', 'shifts.id', 'reviews.shiftId')
    .where('shifts.status', '=', 'completed')
    .where('reviews.hiddenAt', 'is', null);
  return 'workerId' in target
    ? reviews.where('targetType', '=', 'worker').where('shifts.workerId', '=', target.workerId)
    : reviews.where('targetType', '=', 'clinic').where('shifts.clinicId', '=', target.clinicId);
}

async function calculateRating(trx: Transaction, target: ReviewTarget) {
  const { starTotal, ratingCount } = await selectRatedReviews(trx, target)
    .select((eb) => [
      eb.fn.sum<number | null>('stars').as('starTotal'),
      eb.fn.countAll<number>().as('ratingCount'),
    ])
    .executeTakeFirstOrThrow();
  return { ratingAvg: starTotal === null ? 0 : starTotal / ratingCount, ratingCount };
}

/**
 * Recalculates both sides' ratings. It locks the worker and the clinic, so a caller that also locks
 * a posting must call `lockPair` before that.
 */
export async function recalculateRatings(trx: Transaction, pair: Pair): Promise<void> {
  const { workerId, clinicId } = pair;
  await lockPair(trx, pair);
  const workerRating = await calculateRating(trx, { workerId });
  const clinicRating = await calculateRating(trx, { clinicId });
  await trx
    .updateTable('workerProfiles')
    .set(workerRating)
    .where('userId', '=', workerId)
    .execute();
  await trx.updateTable('clinics').set(clinicRating).where('id', '=', clinicId).execute();
}
