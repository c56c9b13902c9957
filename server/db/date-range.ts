import { addDaysToDate, toInstant } from '@inlay/core/rules/time';
import { sql } from 'kysely';

/** Holds if the timestamp in `column` falls on a date in Japan from `from` to `to`, both inclusive. */
export function buildDateCondition(column: string, from: string, to = from) {
  const [start, end] = [from, addDaysToDate(to, 1)].map((date) => toInstant(date, '00:00'));
  return sql<boolean>`(${sql.ref(column)} >= ${start} and ${sql.ref(column)} < ${end})`;
}
