import { USER_ROLES } from '@inlay/core/rules/enums';
import { DAY_MS, HOUR_MS } from '@inlay/core/rules/time';
import type { Transaction } from '@inlay/server/db/connection';
import { storeFavourite } from '@inlay/server/profiles/favourites';
import type { Pair } from '@inlay/server/profiles/pair';
import { recalculateRatings } from '@inlay/server/reviews/ratings';
import type { BuilderContext } from '../builders/accounts.ts';
import { createRandom } from '../random.ts';
import type { SampleAccounts, SampleDataStep } from './accounts.ts';
import { insertSampleClinicPhotos } from './clinic-photos.ts';
import { SAMPLE_REVIEWS } from './review-texts.ts';

// Every review, view, favourite and offer here is made up.

/** Shifts more recent than this get no review, which leaves each test login one to write. */
const UNREVIEWED_DAYS = 5;
const REVIEW_DELAY_MS = 3 * HOUR_MS;
const VIEWS_PER_PAIR = 4;

function getPastInstant({ clock }: BuilderContext, dayCount: number): Date {
  return new Date(clock.now().getTime() - dayCount * DAY_MS);
}

function selectReviewedShifts(context: BuilderContext) {
  return context.db
    .selectFrom('shifts')
    .where('status', '=', 'completed')
    .where('endsAt', '<', getPastInstant(context, UNREVIEWED_DAYS).toISOString());
}

async function insertReviews(context: BuilderContext): Promise<void> {
  for (const targetType of USER_ROLES) {
    const isAboutWorker = targetType === 'worker';
    // Grouped by target, so that one target's reviews differ. Unlike ids, locations are seeded.
    const shifts = await selectReviewedShifts(context)
      .innerJoin('clinics', 'clinics.id', 'shifts.clinicId')
      .innerJoin('workerProfiles', 'workerProfiles.userId', 'shifts.workerId')
      .select(['shifts.id', 'workerId', 'ownerUserId', 'endsAt'])
      .orderBy(isAboutWorker ? 'workerProfiles.lat' : 'clinics.lat')
      .orderBy('endsAt')
      .execute();
    const samples = SAMPLE_REVIEWS[targetType];
    const reviews = samples.flatMap(([stars, text], sampleIndex) =>
      shifts
        .filter((_, index) => index % samples.length === sampleIndex)
        .map((shift) => ({
          shiftId: shift.id,
          authorUserId: isAboutWorker ? shift.ownerUserId : shift.workerId,
          targetType,
          stars,
          text,
          createdAt: new Date(Date.parse(shift.endsAt) + REVIEW_DELAY_MS),
        })),
    );
    await context.db.insertInto('reviews').values(reviews).execute();
  }
}

async function insertViews(context: BuilderContext, pairs: Pair[]): Promise<void> {
  const random = createRandom(7);
  const views = pairs.flatMap((pair) =>
    Array.from({ length: VIEWS_PER_PAIR }, (_, weekIndex) => ({
      ...pair,
      viewedAt: getPastInstant(context, weekIndex * 7 + random.pickInteger(0, 6)),
    })),
  );
  await context.db.insertInto('profileViews').values(views).execute();
}

async function insertOffer(context: BuilderContext, { worker, clinic }: SampleAccounts) {
  await context.db
    .insertInto('offers')
    .values({
      clinicId: clinic.clinicId,
      workerId: worker.userId,
      type: 'part_time',
      note: 'いつも丁寧なお仕事をありがとうございます。火曜と金曜の週2日、9時から17時、時給2,300円で当院のスタッフになっていただけませんか。開始時期はご相談ください。',
      state: 'sent',
      createdAt: getPastInstant(context, 1),
    })
    .execute();
}

export const insertSampleReviews: SampleDataStep = async (context, accounts) => {
  const { worker, clinic, otherClinics } = accounts;
  const pairs = await selectReviewedShifts(context)
    .select(['workerId', 'clinicId'])
    .distinct()
    .execute();

  await insertReviews(context);
  await insertViews(context, pairs);
  for (const pair of pairs) {
    await recalculateRatings(context.db as Transaction, pair);
    if (pair.workerId === worker.userId || pair.clinicId === clinic.clinicId)
      await storeFavourite(context.db, pair, getPastInstant(context, UNREVIEWED_DAYS));
  }
  await insertOffer(context, accounts);
  await insertSampleClinicPhotos(context, [clinic, ...otherClinics]);
};
