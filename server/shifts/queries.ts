import type { Page, ParsedInput } from '@inlay/core/api/endpoint';
import type { listShiftsEndpoint, Shift, ShiftGroup } from '@inlay/core/api/shifts';
import type { ShiftStatus } from '@inlay/core/rules/enums';
import type { Actor } from '../accounts/sessions.ts';
import type { AppContext } from '../context.ts';
import type { Database } from '../db/connection.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { selectPage } from '../http/pagination.ts';
import { selectOwnClinicId } from '../profiles/clinics.ts';
import { selectClinicSummary, selectWorkerSummary } from '../profiles/summaries.ts';

const GROUP_STATUSES: Record<ShiftGroup, ShiftStatus[]> = {
  upcoming: ['booked'],
  completed: ['completed'],
  cancelled: ['cancelled_worker', 'cancelled_clinic', 'no_show'],
};

function selectOwnShifts(db: Database, actor: Actor) {
  const shifts = db
    .selectFrom('shifts')
    .innerJoin('postings', 'postings.id', 'shifts.postingId')
    .selectAll('shifts')
    .select((eb) => [
      'postings.role',
      'postings.date',
      'postings.startTime as start',
      'postings.endTime as end',
      'postings.breakMinutes',
      'postings.wage',
      'postings.duties',
      selectClinicSummary(eb.ref('shifts.clinicId')).as('clinic'),
      selectWorkerSummary(eb.ref('shifts.workerId')).as('worker'),
    ]);
  return actor.role === 'worker'
    ? shifts.where('shifts.workerId', '=', actor.userId)
    : shifts.where('shifts.clinicId', '=', selectOwnClinicId(actor.userId));
}

export function getShift({ db }: AppContext, actor: Actor, shiftId: string): Promise<Shift> {
  return selectOwnShifts(db, actor)
    .where('shifts.id', '=', shiftId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Shift', shiftId));
}

export function listShifts(
  { db }: AppContext,
  actor: Actor,
  query: ParsedInput<typeof listShiftsEndpoint>['query'],
): Promise<Page<Shift>> {
  const shifts = selectOwnShifts(db, actor);
  return selectPage(
    query.group ? shifts.where('shifts.status', 'in', GROUP_STATUSES[query.group]) : shifts,
    {
      timestampColumn: 'shifts.startsAt',
      idColumn: 'shifts.id',
      direction: query.group === 'upcoming' ? 'asc' : 'desc',
    },
    query,
  );
}
