import { sql, type RawBuilder } from 'kysely';
import { buildMatchCondition } from '../matching/predicates.ts';

/**
 * Whether any open row of `postings` fits the qualification and location of the alias `area`.
 * This is the matching rule for a worker who is available at all times.
 */
export function buildAreaCondition(postings: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`exists (
    select
    from ${postings} posting,
      lateral (select posting.date, null::time as start_time, null::time as end_time) day
    where ${buildMatchCondition(sql`'-infinity'`)}
  )`;
}
