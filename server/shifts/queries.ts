import type { Page, PageQuery, ParsedInput } from '@inlay/core/api/endpoint';
import type { listShiftsEndpoint, Shift, ShiftFilter } from '@inlay/core/api/shifts';
import type { ChangeRequestState, ShiftStatus, UserRole } from '@inlay/core/rules/enums';
import { canSendOffer } from '@inlay/core/rules/offers';
import { FINISHED_STATUSES, UNWORKED_STATUSES } from '@inlay/core/rules/shift-outcomes';
import { expressionBuilder, type InferResult } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Actor } from '../accounts/sessions.ts';
import type { AppContext } from '../context.ts';
import type { Database } from '../db/connection.ts';
import type { Tables } from '../db/tables.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { selectPage } from '../http/pagination.ts';
import { selectOwnClinicId } from '../profiles/clinics.ts';
import { selectClinicSummary, selectWorkerSummary } from '../profiles/summaries.ts';

const FILTER_STATUSES: Record<ShiftFilter, readonly ShiftStatus[]> = {
  upcoming: ['booked'],
  completed: ['completed'],
  cancelled: UNWORKED_STATUSES,
  finished: FINISHED_STATUSES,
};

export const CHANGE_REQUEST_COLUMNS = [
  'changeRequests.id',
  'changeRequests.shiftId',
  'changeRequests.proposed',
  'changeRequests.state',
  'changeRequests.workerNote',
  'changeRequests.createdAt',
  'changeRequests.closedAt',
] as const;

const eb = expressionBuilder<Tables, 'shifts'>();

export function isOwnShift(actor: Actor) {
  return actor.role === 'worker'
    ? eb('shifts.workerId', '=', actor.userId)
    : eb('shifts.clinicId', '=', selectOwnClinicId(actor.userId));
}

const shiftChangeRequests = eb
  .selectFrom('changeRequests')
  .select(CHANGE_REQUEST_COLUMNS)
  .whereRef('changeRequests.shiftId', '=', 'shifts.id');

/** What the shift's worker and clinic have between them, beyond this shift. */
const PAIR_SELECTIONS = [
  eb
    .selectFrom('shifts as pairShifts')
    .select(eb.fn.countAll<number>().as('count'))
    .whereRef('pairShifts.workerId', '=', 'shifts.workerId')
    .whereRef('pairShifts.clinicId', '=', 'shifts.clinicId')
    .where('pairShifts.status', '=', 'completed')
    .$asScalar()
    .$notNull()
    .as('completedShiftCount'),
  jsonObjectFrom(
    eb
      .selectFrom('offers')
      .select(['offers.id', 'offers.type', 'offers.state'])
      .whereRef('offers.workerId', '=', 'shifts.workerId')
      .whereRef('offers.clinicId', '=', 'shifts.clinicId')
      .orderBy('offers.sequenceNumber', 'desc')
      .limit(1),
  ).as('offer'),
  eb
    .exists(
      eb
        .selectFrom('favourites')
        .select('favourites.workerId')
        .whereRef('favourites.clinicId', '=', 'shifts.clinicId')
        .whereRef('favourites.workerId', '=', 'shifts.workerId')
        .where('favourites.removedAt', 'is', null),
    )
    .$castTo<boolean>()
    .as('isFavourite'),
] as const;

function selectShifts(db: Database, viewerRole: UserRole) {
  const viewerReview = eb
    .selectFrom('reviews')
    .select('reviews.id')
    .whereRef('reviews.shiftId', '=', 'shifts.id')
    .where('reviews.targetType', '!=', viewerRole);
  return db
    .selectFrom('shifts')
    .innerJoin('postings', 'postings.id', 'shifts.postingId')
    .selectAll('shifts')
    .select([
      'postings.role',
      'postings.date',
      'postings.startTime as start',
      'postings.endTime as end',
      'postings.breakMinutes',
      'postings.wage',
      'postings.duties',
      selectClinicSummary(eb.ref('shifts.clinicId')).as('clinic'),
      selectWorkerSummary(eb.ref('shifts.workerId')).as('worker'),
      jsonObjectFrom(
        shiftChangeRequests.orderBy('changeRequests.sequenceNumber', 'desc').limit(1),
      ).as('changeRequest'),
      eb.exists(viewerReview).$castTo<boolean>().as('hasReviewed'),
    ])
    .select(PAIR_SELECTIONS);
}

type ShiftRow = InferResult<ReturnType<typeof selectShifts>>[number];

/** PostgreSQL writes a timestamp inside JSON with the session's offset instead of `Z`. */
function toIsoString(timestamp: string): string {
  return new Date(timestamp).toISOString();
}

function toShift(
  { completedShiftCount, changeRequest, ...row }: ShiftRow,
  viewerRole: UserRole,
): Shift {
  const isClinic = viewerRole === 'clinic';
  return {
    ...row,
    changeRequest: changeRequest && {
      ...changeRequest,
      createdAt: toIsoString(changeRequest.createdAt),
      closedAt: changeRequest.closedAt && toIsoString(changeRequest.closedAt),
    },
    isFavourite: isClinic && row.isFavourite,
    canOffer:
      isClinic &&
      row.worker.displayName !== null &&
      canSendOffer({ completedShiftCount, latestOfferState: row.offer?.state ?? null }),
  };
}

export async function getShift(
  { db }: Pick<AppContext, 'db'>,
  actor: Actor,
  shiftId: string,
): Promise<Shift> {
  const row = await selectShifts(db, actor.role)
    .where(isOwnShift(actor))
    .where('shifts.id', '=', shiftId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Shift', shiftId));
  return toShift(row, actor.role);
}

async function selectShiftPage(
  shifts: ReturnType<typeof selectShifts>,
  { viewerRole, direction }: { viewerRole: UserRole; direction: 'asc' | 'desc' },
  query: PageQuery,
): Promise<Page<Shift>> {
  const page = await selectPage(
    shifts,
    { timestampColumn: 'shifts.startsAt', idColumn: 'shifts.id', direction },
    query,
  );
  return { ...page, items: page.items.map((row) => toShift(row, viewerRole)) };
}

export function listShifts(
  { db }: AppContext,
  actor: Actor,
  query: ParsedInput<typeof listShiftsEndpoint>['query'],
): Promise<Page<Shift>> {
  const shifts = selectShifts(db, actor.role).where(isOwnShift(actor));
  return selectShiftPage(
    query.group ? shifts.where('shifts.status', 'in', FILTER_STATUSES[query.group]) : shifts,
    { viewerRole: actor.role, direction: query.group === 'upcoming' ? 'asc' : 'desc' },
    query,
  );
}

function hasOpenChangeRequest(state: ChangeRequestState) {
  return eb.exists(
    shiftChangeRequests
      .where('changeRequests.state', '=', state)
      .where('changeRequests.closedAt', 'is', null),
  );
}

function isAwaitingAction(role: UserRole, now: Date) {
  if (role === 'worker') return hasOpenChangeRequest('pending');
  const isUnconfirmed = eb.and([
    eb('shifts.status', '=', 'booked'),
    eb('shifts.endsAt', '<=', now.toISOString()).or('shifts.hourReport', 'is not', null),
  ]);
  const hasUnansweredObjection = eb.and([
    eb('shifts.objectedAt', 'is not', null),
    eb('shifts.objectionResolvedAt', 'is', null),
    eb.not(hasOpenChangeRequest('pending')),
  ]);
  return eb.or([
    isUnconfirmed,
    hasUnansweredObjection,
    hasOpenChangeRequest('correction_requested'),
  ]);
}

export async function listActionableShifts(
  { db, clock }: AppContext,
  actor: Actor,
  query: PageQuery,
) {
  const isActionable = eb.and([isOwnShift(actor), isAwaitingAction(actor.role, clock.now())]);
  const { total } = await db
    .selectFrom('shifts')
    .select(eb.fn.countAll<number>().as('total'))
    .where(isActionable)
    .executeTakeFirstOrThrow();
  if (total === 0) return { items: [], nextCursor: null, total };
  const page = await selectShiftPage(
    selectShifts(db, actor.role).where(isActionable),
    { viewerRole: actor.role, direction: 'asc' },
    query,
  );
  return { ...page, total };
}
