import { isUrgentPosting, isWithinQuietHours } from '@inlay/core/rules/posting-notices';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import type { Transaction } from '../db/connection.ts';
import { selectAreaWorkerIds } from '../matching/area-workers.ts';
import {
  insertPostingNotices,
  listWorkerIds,
  listWorkerMatches,
  queueNextBatch,
  runNoticeTransaction,
  startSummaryInterval,
} from './posting-notices.ts';

const MAX_POSTINGS_PER_BATCH = 100;

interface AnnouncementBatch {
  sequence: number;
  postingCount: number;
  hasUrgentPosting: boolean;
}

async function claimBatch(trx: Transaction, now: Date): Promise<AnnouncementBatch | null> {
  const postings = await trx
    .selectFrom('postingAnnouncements')
    .innerJoin('postings', 'postings.id', 'postingId')
    .select(['postings.id', 'postings.startsAt'])
    .where('postingAnnouncements.sequence', 'is', null)
    .orderBy('postings.createdAt')
    .orderBy('postings.clinicId')
    .limit(MAX_POSTINGS_PER_BATCH)
    .execute();
  if (postings.length === 0) return null;

  const postingIds = postings.map((posting) => posting.id);
  const urgentPostingIds = postings
    .filter((posting) => isUrgentPosting(new Date(posting.startsAt), now))
    .map((posting) => posting.id);
  const { sequence } = await trx
    .selectNoFrom(sql<number>`nextval('announcement_sequence')`.as('sequence'))
    .executeTakeFirstOrThrow();
  await trx
    .updateTable('postingAnnouncements')
    .set({ sequence, isUrgent: sql`posting_id = any(${urgentPostingIds})` })
    .where('postingId', 'in', postingIds)
    .execute();
  return { sequence, postingCount: postings.length, hasUrgentPosting: urgentPostingIds.length > 0 };
}

async function announceBatch(trx: Transaction, batch: AnnouncementBatch, now: Date): Promise<void> {
  const matches = await listWorkerMatches(
    trx,
    {
      announcementCondition: sql`announcement.sequence = ${batch.sequence}`,
      // A pending summary will count these postings, so its worker needs only the urgent ones.
      workerCondition: sql`
        profile.user_id in ${selectAreaWorkerIds(sql`announced_postings`)}
        and (state.held_from_sequence is null or ${batch.hasUrgentPosting})`,
    },
    now,
  );
  const isQuiet = isWithinQuietHours(now);
  const firstNotices = matches.filter((match) => !isQuiet && !match.isThrottled);
  const throttledMatches = matches.filter((match) => isQuiet || match.isThrottled);
  const urgentNotices = throttledMatches
    .filter((match) => match.urgentCount > 0)
    .map((match) => ({ ...match, postingCount: match.urgentCount }));
  const heldMatches = throttledMatches.filter((match) => match.postingCount > match.urgentCount);

  await insertPostingNotices(trx, [...firstNotices, ...urgentNotices], now);
  await startSummaryInterval(trx, listWorkerIds(firstNotices), now);
  await sql`
    insert into posting_notice_states as state (worker_id, held_from_sequence)
    select unnest(${listWorkerIds(heldMatches)}::uuid[]), ${batch.sequence}
    on conflict (worker_id) do update set held_from_sequence = excluded.held_from_sequence
    where state.held_from_sequence is null`.execute(trx);
}

/** Notifies the workers who match each new posting, or holds the posting for their next summary. */
export function announcePostings(context: AppContext): Promise<void> {
  return runNoticeTransaction(context, async (trx, now) => {
    const batch = await claimBatch(trx, now);
    if (!batch) return;
    await announceBatch(trx, batch, now);
    if (batch.postingCount === MAX_POSTINGS_PER_BATCH) {
      await queueNextBatch(trx, 'announce_postings');
    }
  });
}
