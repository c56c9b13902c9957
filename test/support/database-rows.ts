/**
 * Returns a function that lists every stored row and queued job as text. It omits rate-limit and
 * attempt counters, because a refused request is meant to increase them.
 */
export async function createRowLister({ context: { pool } }) {
  const { rows: tables } = await pool.query(
    `select tablename from pg_tables
     where schemaname = 'public' and tablename not like 'kysely%' and tablename <> 'rate_limits'`,
  );
  const selections = [
    ...tables.map((table) => table.tablename),
    'graphile_worker._private_jobs',
  ].map(
    (name) => `select '${name} ' || (to_jsonb(stored) - 'attempt_count')::text from ${name} stored`,
  );
  const query = { name: 'list_rows', text: selections.join(' union all '), rowMode: 'array' };
  return async () => (await pool.query(query)).rows.flat().sort();
}
