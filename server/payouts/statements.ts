import type { Statement } from '@inlay/core/api/earnings';
import type { PageQuery } from '@inlay/core/api/endpoint';
import type { UserRole } from '@inlay/core/rules/enums';
import { getMonthRange } from '@inlay/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../accounts/sessions.ts';
import type { Database } from '../db/connection.ts';
import { buildDateCondition } from '../db/date-range.ts';
import { selectPage } from '../http/pagination.ts';
import { isOwnShift } from '../shifts/queries.ts';

/** A clinic's line is the recorded pay. A worker keeps what was transferred if the pay then falls. */
const AMOUNT_BY_ROLE: Record<UserRole, RawBuilder<number>> = {
  clinic: sql`shifts.pay`,
  worker: sql`greatest(shifts.pay, shifts.paid_amount)`,
};

const WORKED_MINUTES = sql<number>`coalesce(
  extract(epoch from shifts.actual_end - shifts.actual_start)::integer / 60
    - shifts.actual_break_minutes,
  0
)`;

/** Selects the lines of `month` for all accounts, with the amounts that `role` sees. */
export function selectStatementLines(db: Database, role: UserRole, month: string) {
  const { from, to } = getMonthRange(month);
  return db
    .selectFrom('shifts')
    .innerJoin('postings', 'postings.id', 'shifts.postingId')
    .innerJoin('workerProfiles', 'workerProfiles.userId', 'shifts.workerId')
    .innerJoin('clinics', 'clinics.id', 'shifts.clinicId')
    .select([
      'shifts.id',
      'shifts.clinicId',
      'postings.date',
      'postings.role',
      'postings.wage',
      'workerProfiles.displayName as workerName',
      'clinics.name as clinicName',
      'shifts.actualStart',
      'shifts.actualEnd',
      'shifts.actualBreakMinutes',
      'shifts.pay',
      'shifts.payoutStatus',
      WORKED_MINUTES.as('workedMinutes'),
      AMOUNT_BY_ROLE[role].as('amount'),
    ])
    .where(buildDateCondition('shifts.startsAt', from, to))
    .where(AMOUNT_BY_ROLE[role], '>', 0);
}

export async function getStatement(
  db: Database,
  actor: Actor,
  query: PageQuery & { month: string },
): Promise<Statement> {
  const lines = selectStatementLines(db, actor.role, query.month).where(isOwnShift(actor));
  const totals = await db
    .selectFrom(lines.as('lines'))
    .select([
      sql<number>`coalesce(sum(amount), 0)`.as('totalAmount'),
      sql<number>`coalesce(sum(worked_minutes), 0)`.as('workedMinutes'),
      sql<number>`count(*)`.as('shiftCount'),
    ])
    .executeTakeFirstOrThrow();
  const page = await selectPage(
    lines,
    { timestampColumn: 'shifts.startsAt', idColumn: 'shifts.id', direction: 'asc' },
    query,
  );
  return { ...totals, ...page };
}
