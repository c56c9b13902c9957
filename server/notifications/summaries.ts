import { isWithinQuietHours } from '@inlay/core/rules/posting-notices';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import {
  buildRecentNoticeCondition,
  insertPostingNotices,
  listWorkerIds,
  listWorkerMatches,
  queueNextBatch,
  runNoticeTransaction,
  startSummaryInterval,
} from './posting-notices.ts';

const MAX_WORKERS_PER_BATCH = 1000;

/** Matches the held postings again, so a summary never counts one that has been filled since. */
export function sendPostingSummaries(context: AppContext): Promise<void> {
  return runNoticeTransaction(context, async (trx, now) => {
    if (isWithinQuietHours(now)) return;
    const dueWorkers = await trx
      .selectFrom('postingNoticeStates as state')
      .select('workerId')
      .where('heldFromSequence', 'is not', null)
      .where((eb) => eb.not(buildRecentNoticeCondition(now)))
      .orderBy('heldFromSequence')
      .limit(MAX_WORKERS_PER_BATCH)
      .execute();
    if (dueWorkers.length === 0) return;

    const workerIds = listWorkerIds(dueWorkers);
    const summaries = await listWorkerMatches(
      trx,
      {
        announcementCondition: sql`not announcement.is_urgent`,
        workerCondition: sql`profile.user_id = any(${workerIds})`,
      },
      now,
    );
    await insertPostingNotices(trx, summaries, now);
    await startSummaryInterval(trx, listWorkerIds(summaries), now);
    await trx
      .updateTable('postingNoticeStates')
      .set({ heldFromSequence: null })
      .where('workerId', 'in', workerIds)
      .execute();
    if (workerIds.length === MAX_WORKERS_PER_BATCH) {
      await queueNextBatch(trx, 'send_posting_summaries');
    }
  });
}

/** Deletes the announcements that no pending summary covers. */
export function deleteSummarizedAnnouncements(context: AppContext): Promise<void> {
  return runNoticeTransaction(context, async (trx) => {
    await sql`
      delete from posting_announcements
      where sequence is not null and coalesce(
        sequence < (select min(held_from_sequence) from posting_notice_states), true
      )`.execute(trx);
  });
}
