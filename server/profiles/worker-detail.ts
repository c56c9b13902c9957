import type { WorkerDetail, WorkerStats } from '@inlay/core/api/workers';
import { canSendOffer } from '@inlay/core/rules/offers';
import type { AppContext } from '../context.ts';
import type { Database } from '../db/connection.ts';
import { getPairHistory } from '../offers/queries.ts';
import { listRecentReviews } from '../reviews/lists.ts';
import { getWorkerRecord } from '../shifts/record.ts';
import { isFavourite } from './favourites.ts';
import { WORKER_SUMMARY_COLUMNS } from './summaries.ts';
import { countRecentViews, recordProfileView } from './views.ts';
import { getVisiblePair } from './visibility.ts';
import { getWorkerProfile } from './workers.ts';

async function getReputation(db: Database, workerId: string) {
  return {
    record: await getWorkerRecord(db, workerId),
    recentReviews: await listRecentReviews(db, { workerId }),
  };
}

export async function getWorkerStats(
  { db, clock }: AppContext,
  workerId: string,
): Promise<WorkerStats> {
  const { favouriteCount } = await getWorkerProfile(db, workerId);
  const views = await countRecentViews(db, workerId, clock.now());
  return { views, favouriteCount, ...(await getReputation(db, workerId)) };
}

/** Returns the profile as the clinic of `ownerUserId` sees it, and records the view. */
export async function viewWorker(
  { db, clock }: AppContext,
  ownerUserId: string,
  workerId: string,
): Promise<WorkerDetail> {
  const pair = await getVisiblePair(db, ownerUserId, workerId);
  await recordProfileView(db, pair, clock.now());
  const { verified, ...summary } = await db
    .selectFrom('workerProfiles')
    .select([...WORKER_SUMMARY_COLUMNS, 'verified'])
    .where('userId', '=', workerId)
    .executeTakeFirstOrThrow();
  const history = await getPairHistory(db, pair);
  return {
    ...summary,
    ...(await getReputation(db, workerId)),
    isVerified: verified === 'approved',
    isFavourite: await isFavourite(db, pair),
    clinicShiftCount: history.completedShiftCount,
    offer: history.latestOffer ?? null,
    canOffer: canSendOffer(history),
  };
}
