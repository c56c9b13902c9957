import type { PageQuery } from '@inlay/core/api/endpoint';
import type { Review, ReviewPage } from '@inlay/core/api/reviews';
import { STAR_VALUES } from '@inlay/core/rules/reviews';
import { sql } from 'kysely';
import type { Actor } from '../accounts/sessions.ts';
import type { Database } from '../db/connection.ts';
import { selectPage } from '../http/pagination.ts';
import { getVisibleClinic, getVisiblePair } from '../profiles/visibility.ts';
import { selectRatedReviews, type ReviewTarget } from './ratings.ts';

const RECENT_REVIEW_COUNT = 3;

const authorName = sql<string | null>`
  case reviews.target_type when 'clinic' then worker_profiles.display_name else clinics.name end`;

export function selectReviews(db: Database) {
  return db
    .selectFrom('reviews')
    .innerJoin('shifts', 'shifts.id', 'reviews.shiftId')
    .innerJoin('postings', 'postings.id', 'shifts.postingId')
    .innerJoin('workerProfiles', 'workerProfiles.userId', 'shifts.workerId')
    .innerJoin('clinics', 'clinics.id', 'shifts.clinicId')
    .selectAll('reviews')
    .select(['postings.role', authorName.as('authorName')]);
}

/** Pages the ids first, so that authors are joined only to the rows of one page. */
async function selectReviewPage(db: Database, target: ReviewTarget, query: PageQuery) {
  const page = await selectPage(
    selectRatedReviews(db, target).select('reviews.id'),
    { timestampColumn: 'reviews.createdAt', idColumn: 'reviews.id', direction: 'desc' },
    query,
  );
  const reviewIds = page.items.map((review) => review.id);
  const items = await selectReviews(db)
    .where((eb) => eb('reviews.id', '=', eb.fn.any(eb.val(reviewIds))))
    .orderBy('reviews.createdAt', 'desc')
    .orderBy('reviews.id', 'desc')
    .execute();
  return { ...page, items };
}

export async function listRecentReviews(db: Database, target: ReviewTarget): Promise<Review[]> {
  return (await selectReviewPage(db, target, { limit: RECENT_REVIEW_COUNT })).items;
}

async function listReviews(
  db: Database,
  target: ReviewTarget,
  query: PageQuery,
): Promise<ReviewPage> {
  const groups = await selectRatedReviews(db, target)
    .select((eb) => ['stars', eb.fn.countAll<number>().as('reviewCount')])
    .groupBy('stars')
    .execute();
  const starCounts = STAR_VALUES.map(
    (stars) => groups.find((group) => group.stars === stars)?.reviewCount ?? 0,
  );
  return { ...(await selectReviewPage(db, target, query)), starCounts };
}

export async function listClinicReviews(db: Database, clinicId: string, query: PageQuery) {
  const clinic = await getVisibleClinic(db, clinicId);
  return listReviews(db, { clinicId: clinic.id }, query);
}

export async function listWorkerReviews(
  db: Database,
  reader: Actor,
  workerId: string,
  query: PageQuery,
) {
  if (reader.userId !== workerId) await getVisiblePair(db, reader.userId, workerId);
  return listReviews(db, { workerId }, query);
}
