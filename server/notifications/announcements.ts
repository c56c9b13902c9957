import { isUrgentPosting, isWithinQuietHours } from '@inlay/core/rules/posting-notices';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import type { Transaction } from '../db/connection.ts';
import { buildAreaCondition } from '../live/area-condition.ts';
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

const MAX_POSTINGS_PER_BATCH = 100;

interface AnnouncementBatch {
  postingIds: string[];
  urgentPostingIds: string[];
  sequence: number;
}

interface WorkerMatch extends PostingNotice {
  urgentCount: number;
  /** The worker had a notice within the summary interval, or has a summary pending. */
  isThrottled: boolean;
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
  return { postingIds, urgentPostingIds, sequence };
}

async function listWorkerMatches(
  trx: Transaction,
  { postingIds, urgentPostingIds }: AnnouncementBatch,
  now: Date,
): Promise<WorkerMatch[]> {
  // Workers are narrowed by area once for each location, not once for each date. A worker with a
  // summary pending needs no work unless a posting is urgent: the summary counts the others.
  const { rows } = await sql<WorkerMatch>`
    with batch as materialized (select * from postings where id = any(${postingIds})),
    locations as materialized (
      select distinct on (role, prefecture, lat, lng) * from batch where status = 'open'
    ),
    candidates as materialized (
      select
        area.user_id, area.qualification, area.lat, area.lng, area.radius_km, area.prefectures,
        state.held_from_sequence is not null or ${buildRecentNoticeCondition(now)} as is_throttled
      from worker_profiles area
      left join posting_notice_states state on state.worker_id = area.user_id
      where ${buildAreaCondition(sql`locations`)}
        and (state.held_from_sequence is null or ${urgentPostingIds.length > 0})
    )
    select
      ${NOTICE_COLUMNS},
      count(*) filter (where posting.id = any(${urgentPostingIds})) as urgent_count,
      area.is_throttled
    from candidates area
    join availabilities day on day.worker_id = area.user_id
    join batch posting on ${buildNoticeCondition(now)}
    group by area.user_id, area.is_throttled`.execute(trx);
  return rows;
}

async function announceBatch(trx: Transaction, batch: AnnouncementBatch, now: Date): Promise<void> {
  const matches = await listWorkerMatches(trx, batch, now);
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
export async function announcePostings({ db, clock }: AppContext): Promise<void> {
  let postingCount: number;
  do {
    postingCount = await db.transaction().execute(async (trx) => {
      await lockPostingNotices(trx);
      const now = clock.now();
      const batch = await claimBatch(trx, now);
      if (!batch) return 0;
      await announceBatch(trx, batch, now);
      return batch.postingIds.length;
    });
  } while (postingCount === MAX_POSTINGS_PER_BATCH);
}
