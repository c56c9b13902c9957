import type { AppContext } from '../context.ts';
import { processInBatches } from '../db/batches.ts';
import { lockClinic } from '../profiles/pair.ts';
import { closeClinicPostings } from './close.ts';

export async function deleteExpiredPostingRequests({ db, clock }: AppContext): Promise<void> {
  await db
    .deleteFrom('postingRequests')
    .where('expiresAt', '<=', clock.now().toISOString())
    .execute();
}

export function closeStartedPostings({ db, clock }: AppContext): Promise<void> {
  return processInBatches(async (batchSize) => {
    const startedPostingIds = db
      .selectFrom('postings')
      .select('id')
      .where('status', '=', 'open')
      .where('startsAt', '<=', clock.now().toISOString())
      .limit(batchSize)
      .forNoKeyUpdate()
      .skipLocked();
    const result = await db
      .updateTable('postings')
      .set({ status: 'closed' })
      .where('id', 'in', startedPostingIds)
      .executeTakeFirstOrThrow();
    return Number(result.numUpdatedRows);
  });
}

/** A sweep, because the operator can also reject a clinic in the database console. */
export async function closeRejectedClinicPostings({ db, clock }: AppContext): Promise<void> {
  const clinics = await db
    .selectFrom('clinics')
    .select('id')
    .where('verified', '=', 'rejected')
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('postings')
          .whereRef('clinicId', '=', 'clinics.id')
          .where('endsAt', '>', clock.now().toISOString())
          .where('status', '=', 'open'),
      ),
    )
    .execute();
  for (const { id } of clinics) {
    await db.transaction().execute(async (trx) => {
      const { verified } = await lockClinic(trx, id);
      if (verified === 'rejected') await closeClinicPostings(trx, id, clock.now());
    });
  }
}
