import { SUMMARY_INTERVAL_MS } from '@inlay/core/rules/posting-notices';
import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../db/connection.ts';
import { buildMatchCondition } from '../matching/predicates.ts';

/** Older new-posting entries are deleted, so that they never bury the rest of a worker's list. */
const MAX_NOTICES_PER_WORKER = 3;

export interface PostingNotice {
  workerId: string;
  /** The posting that starts first. */
  postingId: string;
  postingCount: number;
}

/** The columns of a `PostingNotice`, for a query over `posting` grouped by `area.user_id`. */
export const NOTICE_COLUMNS = sql`
  area.user_id as worker_id,
  (array_agg(posting.id order by posting.starts_at))[1] as posting_id,
  count(*) as posting_count`;

/** The matching rule, without the postings that the worker has heard of through an invitation. */
export function buildNoticeCondition(now: Date): RawBuilder<boolean> {
  return sql`${buildMatchCondition(sql`${now}`)} and not exists (
    select from invitations where posting_id = posting.id and worker_id = area.user_id
  )`;
}

/** Serializes announcements and summaries across servers. No request takes this lock. */
export async function lockPostingNotices(trx: Transaction): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('posting_notices'))`.execute(trx);
}

/** Expects the alias `state`. The upper bound keeps a clock that was set back from muting a worker. */
export function buildRecentNoticeCondition(now: Date): RawBuilder<boolean> {
  return sql`coalesce(
    state.last_notified_at > ${new Date(now.getTime() - SUMMARY_INTERVAL_MS)}
    and state.last_notified_at < ${new Date(now.getTime() + SUMMARY_INTERVAL_MS)}, false)`;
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
