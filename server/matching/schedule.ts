import type { ScheduleEntry } from '@inlay/core/api/calendar';
import { ACTIVE_SHIFT_STATUSES } from '@inlay/core/rules/applications';
import { getMonthRange } from '@inlay/core/rules/time';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import { buildDateCondition } from '../db/date-range.ts';

export function listScheduleEntries(
  { db, clock }: AppContext,
  workerId: string,
  month: string,
): Promise<ScheduleEntry[]> {
  const { from, to } = getMonthRange(month);
  const monthPostings = db
    .selectFrom('postings')
    .innerJoin('clinics', 'clinics.id', 'postings.clinicId')
    .select([
      'postings.id as postingId',
      'clinics.name as clinicName',
      'postings.date',
      'postings.wage',
    ])
    .where('postings.date', '>=', from)
    .where('postings.date', '<=', to);

  const shifts = monthPostings
    .innerJoin('shifts', 'shifts.postingId', 'postings.id')
    .select((eb) => [
      eb.ref('shifts.status').$castTo<ScheduleEntry['kind']>().as('kind'),
      eb.ref('shifts.id').$castTo<string | null>().as('shiftId'),
      eb.fn.coalesce('shifts.actualStart', 'postings.startTime').as('start'),
      eb.fn.coalesce('shifts.actualEnd', 'postings.endTime').as('end'),
      eb.fn.coalesce('shifts.actualBreakMinutes', 'postings.breakMinutes').as('breakMinutes'),
    ])
    .where('shifts.workerId', '=', workerId)
    .where('shifts.status', 'in', ACTIVE_SHIFT_STATUSES)
    .where(buildDateCondition('shifts.startsAt', from, to));

  const waitingApplications = monthPostings
    .innerJoin('applications', 'applications.postingId', 'postings.id')
    .select([
      sql.lit<ScheduleEntry['kind']>('applied').as('kind'),
      sql<string | null>`null`.as('shiftId'),
      'postings.startTime as start',
      'postings.endTime as end',
      'postings.breakMinutes',
    ])
    .where('applications.workerId', '=', workerId)
    .where('applications.status', '=', 'applied')
    .where('applications.expiresAt', '>', clock.now().toISOString());

  return shifts
    .unionAll(waitingApplications)
    .orderBy('date')
    .orderBy('start')
    .orderBy('postingId')
    .execute();
}
