import { SUMMARY_INTERVAL_MS } from '@inlay/core/rules/posting-notices';
import { sql, type RawBuilder } from 'kysely';
import type { AppContext } from '../context.ts';
import type { Transaction } from '../db/connection.ts';
import { buildMatchCondition } from '../matching/predicates.ts';

/** Older new-posting entries are deleted, so that they do not displace a worker's other notifications. */
const MAX_NOTICES_PER_WORKER = 3;

export interface PostingNotice {
  workerId: string;
  /** The posting that starts first. */
  postingId: string;
  postingCount: number;
}

export interface WorkerMatch extends PostingNotice {
  urgentCount: number;
  /** The worker had a notice within the summary interval, or has a summary pending. */
  isThrottled: boolean;
}

interface MatchScope {
  /** Selects rows of `posting_announcements announcement`. */
  announcementCondition: RawBuilder<boolean>;
  /** Selects rows of `worker_profiles profile` and their `state`. It can read `announced_postings`. */
  workerCondition: RawBuilder<boolean>;
}

/** Runs a transaction that excludes every other announcement and summary. No request takes its lock. */
export function runNoticeTransaction(
  { db, clock }: AppContext,
  callback: (trx: Transaction, now: Date) => Promise<void>,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await sql`select pg_advisory_xact_lock(hashtext('posting_notices'))`.execute(trx);
    await callback(trx, clock.now());
  });
}

/** Each batch is a job of low priority, so a backlog never starves the sweeps or a new posting. */
export async function queueNextBatch(
  trx: Transaction,
  taskName: 'announce_postings' | 'send_posting_summaries',
): Promise<void> {
  await sql`select from graphile_worker.add_job(${taskName}, priority => 1)`.execute(trx);
}

/** Expects the alias `state`. The upper bound keeps a clock that was set back from muting a worker. */
export function buildRecentNoticeCondition(now: Date): RawBuilder<boolean> {
  return sql`coalesce(
    state.last_notified_at > ${new Date(now.getTime() - SUMMARY_INTERVAL_MS)}
    and state.last_notified_at < ${new Date(now.getTime() + SUMMARY_INTERVAL_MS)}, false)`;
}

/** Applies the matching rule, leaving out the postings that a worker has an invitation for. */
export async function listWorkerMatches(
  trx: Transaction,
  { announcementCondition, workerCondition }: MatchScope,
  now: Date,
): Promise<WorkerMatch[]> {
  // Materializing worker_days forces a hash join on role and date before any distance is computed.
  const { rows } = await sql<WorkerMatch>`
    with announced_postings as materialized (
      select postings.*, announcement.sequence, announcement.is_urgent
      from posting_announcements announcement
      join postings on postings.id = announcement.posting_id
      where ${announcementCondition}
    ),
    worker_days as materialized (
      select
        user_id, qualification, lat, lng, radius_km, prefectures, date, start_time, end_time,
        held_from_sequence,
        held_from_sequence is not null or ${buildRecentNoticeCondition(now)} as is_throttled
      from worker_profiles profile
      join availabilities on availabilities.worker_id = profile.user_id
      left join posting_notice_states state on state.worker_id = profile.user_id
      where ${workerCondition}
        and date >= (select min(date) from announced_postings)
        and date <= (select max(date) from announced_postings)
    )
    select
      area.user_id as worker_id,
      area.is_throttled,
      (array_agg(posting.id order by posting.starts_at))[1] as posting_id,
      count(*) as posting_count,
      count(*) filter (where posting.is_urgent) as urgent_count
    from worker_days area
    cross join lateral (select area.date, area.start_time, area.end_time) day
    join announced_postings posting on ${buildMatchCondition(sql`${now}`)}
    where posting.sequence >= coalesce(area.held_from_sequence, 0)
      and (posting.id, area.user_id) not in (
        select posting_id, worker_id from invitations
        where posting_id = any(array(select id from announced_postings))
      )
    group by area.user_id, area.is_throttled`.execute(trx);
  return rows;
}

export function listWorkerIds(rows: { workerId: string }[]): string[] {
  return rows.map((row) => row.workerId);
}

export async function insertPostingNotices(
  trx: Transaction,
  notices: PostingNotice[],
  now: Date,
): Promise<void> {
  if (notices.length === 0) return;
  const workerIds = listWorkerIds(notices);
  await sql`
    insert into notifications (user_id, type, posting_id, posting_count, created_at)
    select worker_id, 'new_posting', posting_id, posting_count, ${now}
    from unnest(
      ${workerIds}::uuid[],
      ${notices.map((notice) => notice.postingId)}::uuid[],
      ${notices.map((notice) => notice.postingCount)}::integer[]
    ) as notice (worker_id, posting_id, posting_count)
    join users on users.id = worker_id
    where users.suspended_at is null and users.deleted_at is null`.execute(trx);
  await sql`
    delete from notifications where id = any(array(
      select older.id
      from unnest(${workerIds}::uuid[]) as worker_id,
      lateral (
        select id from notifications
        where user_id = worker_id and type = 'new_posting'
        order by id desc offset ${MAX_NOTICES_PER_WORKER}
      ) older
    ))`.execute(trx);
}

export async function startSummaryInterval(
  trx: Transaction,
  workerIds: string[],
  now: Date,
): Promise<void> {
  await sql`
    insert into posting_notice_states (worker_id, last_notified_at)
    select unnest(${workerIds}::uuid[]), ${now}
    on conflict (worker_id) do update set last_notified_at = excluded.last_notified_at`.execute(
    trx,
  );
}
