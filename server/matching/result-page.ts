import { idField } from '@inlay/core/api/fields';
import type { PostingSort, SearchQuery } from '@inlay/core/api/search';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { GetParameter } from '../db/prepared-query.ts';
import { decodeCursor } from '../http/pagination.ts';
import { selectDetailRecords, type DetailRecords } from '../postings/detail-records.ts';

/** The sort value, the start in epoch seconds, and the posting id. */
const sortKeySchema = z.tuple([z.number(), z.number(), idField]);
type SortKey = z.output<typeof sortKeySchema>;

/** Finite, because a batched query's parameters travel as JSON. */
const LOWEST_SORT_KEY: SortKey = [
  Number.MIN_SAFE_INTEGER,
  0,
  '00000000-0000-0000-0000-000000000000',
];

export interface PageParameters {
  workerId: string;
  sort: PostingSort;
  lastValue: number;
  lastStart: number;
  lastId: string;
  limit: number;
}

export const PAGE_PARAMETER_TYPES = {
  workerId: 'uuid',
  sort: 'text',
  lastValue: 'float8',
  lastStart: 'float8',
  lastId: 'uuid',
  limit: 'integer',
};

export function buildPageParameters(
  workerId: string,
  { cursor, limit, sort }: SearchQuery,
): PageParameters {
  const [lastValue, lastStart, lastId] =
    cursor === undefined ? LOWEST_SORT_KEY : decodeCursor(sortKeySchema, cursor);
  return { workerId, sort, lastValue, lastStart, lastId, limit };
}

export interface ResultPage {
  total: number;
  /** The key of the page's last posting, or null if no page follows. */
  lastKey: SortKey | null;
  records: DetailRecords;
}

/**
 * Counts the postings in `source` and selects one page of them with their details, as one JSON
 * value. `source` is a `from` clause with the aliases `area` and `posting`.
 */
export function selectResultPage(
  source: RawBuilder<unknown>,
  getParameter: GetParameter<PageParameters>,
): RawBuilder<ResultPage> {
  // The subqueries hide these values from the planner, so that it reuses one generic plan.
  const isSortedByWage = sql`(select ${getParameter('sort')} = 'wage')`;
  const isSortedByStart = sql`(select ${getParameter('sort')} = 'start')`;
  const limit = sql`(select ${getParameter('limit')}::integer)`;
  // `materialized` makes the sort run once, however often `sorted.ids` is read.
  return sql`(
    with results as (
      select posting.id, date_part('epoch', posting.starts_at) as start_epoch,
        case
          when ${isSortedByWage} then -posting.wage
          when ${isSortedByStart} or area.lat is null then 0
          else distance_km(area.lat, area.lng, posting.lat, posting.lng)
        end as sort_value
      from ${source}
    ), sorted as materialized (
      select array(
        select id from results
        where (sort_value, start_epoch, id)
          > (${getParameter('lastValue')}, ${getParameter('lastStart')}, ${getParameter('lastId')})
        order by sort_value, start_epoch, id
        limit ${limit} + 1
      ) as ids
    )
    select json_build_object(
      'total', (select count(*) from results),
      'lastKey', (
        select json_build_array(sort_value, start_epoch, id) from results
        where cardinality(sorted.ids) > ${limit} and id = sorted.ids[${limit}]
        limit 1 -- Ends the scan at the only match.
      ),
      'records', ${selectDetailRecords(getParameter('workerId'), sql`sorted.ids[:${limit}]`)}
    )
    from sorted
  )`;
}
