import type { Page, PageQuery } from '@inlay/core/api/endpoint';
import type { WorkerSummary } from '@inlay/core/api/profiles';
import { lockWorker } from '../bookings/locks.ts';
import type { AppContext } from '../context.ts';
import type { Database } from '../db/connection.ts';
import { selectPage } from '../http/pagination.ts';
import { selectOwnClinicId } from './clinics.ts';
import type { Pair } from './pair.ts';
import { WORKER_SUMMARY_COLUMNS } from './summaries.ts';
import { getVisiblePair } from './visibility.ts';

function findFavourite(db: Database, pair: Pair) {
  return db
    .selectFrom('favourites')
    .select('removedAt')
    .where((eb) => eb.and(pair))
    .executeTakeFirst();
}

export async function isFavourite(db: Database, pair: Pair): Promise<boolean> {
  return (await findFavourite(db, pair))?.removedAt === null;
}

async function setRemovedAt(db: Database, pair: Pair, removedAt: Date | null): Promise<void> {
  await db
    .updateTable('favourites')
    .set({ removedAt })
    .where((eb) => eb.and(pair))
    .execute();
}

/** `favouriteCount` rises only the first time that a clinic adds the worker. Needs the worker's lock. */
export async function storeFavourite(db: Database, pair: Pair, now: Date): Promise<void> {
  if (await findFavourite(db, pair)) return setRemovedAt(db, pair, null);
  await db
    .insertInto('favourites')
    .values({ ...pair, createdAt: now })
    .execute();
  await db
    .updateTable('workerProfiles')
    .set((eb) => ({ favouriteCount: eb('favouriteCount', '+', 1) }))
    .where('userId', '=', pair.workerId)
    .execute();
}

export function addFavourite(
  { db, clock }: AppContext,
  ownerUserId: string,
  workerId: string,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const pair = await getVisiblePair(trx, ownerUserId, workerId);
    await lockWorker(trx, workerId);
    await storeFavourite(trx, pair, clock.now());
  });
}

export async function removeFavourite(
  { db, clock }: AppContext,
  ownerUserId: string,
  workerId: string,
): Promise<void> {
  await setRemovedAt(db, await getVisiblePair(db, ownerUserId, workerId), clock.now());
}

export function listFavourites(
  db: Database,
  ownerUserId: string,
  query: PageQuery,
): Promise<Page<WorkerSummary>> {
  return selectPage(
    db
      .selectFrom('favourites')
      .innerJoin('workerProfiles', 'workerProfiles.userId', 'favourites.workerId')
      .select(WORKER_SUMMARY_COLUMNS)
      .where('clinicId', '=', selectOwnClinicId(ownerUserId))
      .where('removedAt', 'is', null)
      .where('displayName', 'is not', null),
    { timestampColumn: 'favourites.createdAt', idColumn: 'favourites.workerId', direction: 'desc' },
    query,
  );
}
