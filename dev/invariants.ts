import type { AppContext } from '@inlay/server/context';

// Each query selects the rows that break one rule. They restate the rules in SQL, independently of
// the server's own code. $1 is the current time.

function buildRatingQuery(table: string, idColumn: string, targetType: string): string {
  return `
    select from ${table} target, lateral (
      select coalesce(avg(stars), 0) as average, count(*) as count
      from reviews join shifts on shifts.id = shift_id
      where target_type = '${targetType}' and shifts.${targetType}_id = target.${idColumn}
        and shifts.status = 'completed' and hidden_at is null
    ) expected
    where rating_count <> expected.count or abs(rating_avg - expected.average) > 1e-9`;
}

const VIOLATION_QUERIES = {
  'pay follows the formula': `
    select from shifts join postings on postings.id = posting_id
    where pay is distinct from case when shifts.status = 'completed' then
      wage * (extract(epoch from actual_end - actual_start)::int / 60 - actual_break_minutes) / 60 end`,
  'a payout is pending exactly when pay is owed': `
    select from shifts where (payout_status = 'pending') <> (coalesce(pay, 0) > paid_amount)`,
  'no worker has overlapping bookings': `
    select from shifts a join shifts b on a.worker_id = b.worker_id and a.id < b.id
    where a.status in ('booked', 'completed') and b.status in ('booked', 'completed')
      and a.starts_at < b.ends_at and b.starts_at < a.ends_at`,
  'no minute is paid twice': `
    select from shifts a join shifts b on a.worker_id = b.worker_id and a.id < b.id
    where (a.starts_at at time zone 'Asia/Tokyo')::date = (b.starts_at at time zone 'Asia/Tokyo')::date
      and a.actual_start < b.actual_end and b.actual_start < a.actual_end`,
  'nothing is recorded ahead of time': `
    select from shifts join postings on postings.id = posting_id
    where (date + actual_end) at time zone 'Asia/Tokyo' > $1
      or (shifts.status in ('completed', 'no_show') and shifts.starts_at > $1)`,
  'only a cancelled shift has a cancellation time': `
    select from shifts where (status like 'cancelled%') <> (cancelled_at is not null)`,
  'seats match the headcount and the posting status': `
    select from postings, lateral (
      select count(*) from shifts where posting_id = postings.id and status in ('booked', 'completed')
    ) seats
    where seats.count > headcount
      or (starts_at > $1 and (status = 'filled') <> (seats.count = headcount))`,
  'an application is accepted exactly when it has an uncancelled shift': `
    select from applications where (status = 'accepted') <> exists (
      select from shifts where application_id = applications.id and status not like 'cancelled%')`,
  'a shift has at most one open change request': `
    select from change_requests where closed_at is null group by shift_id having count(*) > 1`,
  'a booked shift has no change request or objection': `
    select from shifts where status = 'booked'
      and (objected_at is not null or id in (select shift_id from change_requests))`,
  'each side reviews once, within 14 days': `
    select from reviews join shifts on shifts.id = shift_id group by shift_id, target_type
    having count(*) > 1 or bool_or(reviews.created_at > ends_at + interval '14 days')`,
  'worker ratings are exact': buildRatingQuery('worker_profiles', 'user_id', 'worker'),
  'clinic ratings are exact': buildRatingQuery('clinics', 'id', 'clinic'),
  'a pair has at most one open offer': `
    select from offers where state = 'sent' group by clinic_id, worker_id having count(*) > 1`,
};

export async function listBrokenRules(
  { pool, clock }: Pick<AppContext, 'pool' | 'clock'>,
  additionalQueries: Record<string, string> = {},
): Promise<string[]> {
  const statement = Object.entries({ ...VIOLATION_QUERIES, ...additionalQueries })
    .map(([rule, query]) => `select '${rule}' as rule where exists (${query})`)
    .join(' union all ');
  const { rows } = await pool.query<{ rule: string }>(statement, [clock.now()]);
  return rows.map((row) => row.rule);
}
