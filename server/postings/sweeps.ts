import type { AppContext } from '../context.ts';
import { processInBatches } from '../db/batches.ts';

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
