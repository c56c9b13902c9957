import { isWithinQuietHours } from '@inlay/core/rules/posting-notices';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import { processInBatches } from '../db/batches.ts';
import type { Transaction } from '../db/connection.ts';
import {
  buildNoticeCondition,
  buildRecentNoticeCondition,
  insertPostingNotices,
  listWorkerIds,
  lockPostingNotices,
  NOTICE_COLUMNS,
  startSummaryInterval,
  type PostingNotice,
} from './posting-notices.ts';

/** Matches the held postings again, so a summary never counts one that has been filled since. */
async function buildSummaries(
  trx: Transaction,
  workerIds: string[],
  now: Date,
): Promise<PostingNotice[]> {
  const { rows } = await sql<PostingNotice>`
    with held_postings as materialized (
      select postings.*, announcement.sequence
      from posting_announcements announcement
      join postings on postings.id = announcement.posting_id
      where not announcement.is_urgent
    )
    select ${NOTICE_COLUMNS}
    from posting_notice_states state
    join worker_profiles area on area.user_id = state.worker_id
    join availabilities day on day.worker_id = state.worker_id
    join held_postings posting
      on posting.sequence >= state.held_from_sequence and ${buildNoticeCondition(now)}
    where state.worker_id = any(${workerIds})
    group by area.user_id`.execute(trx);
  return rows;
}

export function sendPostingSummaries({ db, clock }: AppContext): Promise<void> {
  return processInBatches((batchSize) =>
    db.transaction().execute(async (trx) => {
      await lockPostingNotices(trx);
      const now = clock.now();
      if (isWithinQuietHours(now)) return 0;
      const dueWorkers = await trx
        .selectFrom('postingNoticeStates as state')
        .select('workerId')
        .where('heldFromSequence', 'is not', null)
        .where((eb) => eb.not(buildRecentNoticeCondition(now)))
        .orderBy('heldFromSequence')
        .limit(batchSize)
        .execute();
      if (dueWorkers.length === 0) return 0;

      const workerIds = listWorkerIds(dueWorkers);
      const summaries = await buildSummaries(trx, workerIds, now);
      await insertPostingNotices(trx, summaries, now);
      await startSummaryInterval(trx, listWorkerIds(summaries), now);
      await trx
        .updateTable('postingNoticeStates')
        .set({ heldFromSequence: null })
        .where('workerId', 'in', workerIds)
        .execute();
      return workerIds.length;
    }),
  );
}

/** Deletes the announcements that no pending summary covers. */
export function deleteSummarizedAnnouncements({ db }: AppContext): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await lockPostingNotices(trx);
    await sql`
      delete from posting_announcements
      where sequence is not null and coalesce(
        sequence < (select min(held_from_sequence) from posting_notice_states), true
      )`.execute(trx);
  });
}
