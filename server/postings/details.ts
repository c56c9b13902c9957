import type { PostingDetail } from '@inlay/core/api/postings';
import {
  ACTIVE_SHIFT_STATUSES,
  findApplyBlock,
  getApplicationStatusAt,
} from '@inlay/core/rules/applications';
import { getDistanceKm, toCoordinates } from '@inlay/core/rules/geo';
import { getPostingStatusAt } from '@inlay/core/rules/postings';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Session } from '../accounts/sessions.ts';
import { toDatedTimeRange } from '../bookings/booked-ranges.ts';
import type { AppContext } from '../context.ts';
import { definePreparedQuery, type GetParameter } from '../db/prepared-query.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { findOwnClinic } from '../profiles/clinics.ts';
import { selectClinicSummary } from '../profiles/summaries.ts';
import { POSTING_COLUMNS } from './columns.ts';

const selectDetailRows = definePreparedQuery(
  'select_posting_details',
  (db, getParameter: GetParameter<{ viewerId: string; postingIds: string[] }>) =>
    db
      .selectFrom('postings')
      .leftJoin('workerProfiles as worker', (join) =>
        join.on('worker.userId', '=', getParameter('viewerId')),
      )
      .leftJoin('applications', (join) =>
        join
          .onRef('applications.postingId', '=', 'postings.id')
          .on('applications.workerId', '=', getParameter('viewerId')),
      )
      .select(POSTING_COLUMNS)
      .select((eb) => [
        selectClinicSummary(eb.ref('postings.clinicId')).as('clinic'),
        'worker.qualification',
        'worker.verified',
        'worker.lat',
        'worker.lng',
        'applications.id as applicationId',
        'applications.status as applicationStatus',
        'applications.expiresAt',
        eb
          .exists(
            eb
              .selectFrom('activeInvitations')
              .whereRef('activeInvitations.postingId', '=', 'postings.id')
              .where('activeInvitations.workerId', '=', getParameter('viewerId')),
          )
          .$castTo<boolean>()
          .as('hasInvitation'),
        jsonArrayFrom(
          eb
            .selectFrom('shifts')
            .select(['shifts.id', 'shifts.postingId', 'shifts.startsAt', 'shifts.endsAt'])
            .where('shifts.workerId', '=', getParameter('viewerId'))
            .where('shifts.status', 'in', ACTIVE_SHIFT_STATUSES)
            .whereRef('shifts.startsAt', '<', 'postings.endsAt')
            .where('shifts.startsAt', '>', sql<string>`postings.starts_at - interval '24 hours'`),
        ).as('nearbyShifts'),
      ])
      .where('postings.id', '=', sql<string>`any(${getParameter('postingIds')}::uuid[])`)
      .orderBy(sql`array_position(${getParameter('postingIds')}::uuid[], postings.id)`)
      .compile(),
);

type DetailRow = Awaited<ReturnType<typeof selectDetailRows>>[number];

function toPostingDetail(row: DetailRow, now: Date): PostingDetail {
  const {
    qualification,
    verified,
    lat,
    lng,
    applicationId,
    applicationStatus,
    expiresAt,
    hasInvitation,
    nearbyShifts,
    ...posting
  } = row;
  const worker = qualification && verified ? { qualification, verified } : null;
  const application =
    applicationId && applicationStatus && expiresAt
      ? { id: applicationId, status: applicationStatus, expiresAt }
      : null;
  const workerLocation = toCoordinates({ lat, lng });
  const clinicLocation = toCoordinates(posting.clinic);
  const bookedRanges = nearbyShifts.map(toDatedTimeRange);
  const status = getPostingStatusAt(posting, now);
  return {
    ...posting,
    status,
    isInvited: hasInvitation && status === 'open',
    distanceKm: workerLocation && clinicLocation && getDistanceKm(workerLocation, clinicLocation),
    applyBlock: worker && findApplyBlock({ posting, worker, bookedRanges }, application, now),
    application: application && {
      ...application,
      status: getApplicationStatusAt(application, now),
    },
    shiftId: nearbyShifts.find((shift) => shift.postingId === posting.id)?.id ?? null,
  };
}

/** Returns the postings as `viewerId` sees them, in the order of `postingIds`. */
export async function listPostingDetails(
  context: AppContext,
  viewerId: string,
  postingIds: string[],
): Promise<PostingDetail[]> {
  if (postingIds.length === 0) return [];
  const now = context.clock.now();
  const rows = await selectDetailRows(context, { viewerId, postingIds });
  return rows.map((row) => toPostingDetail(row, now));
}

export async function getPostingDetail(
  context: AppContext,
  session: Session,
  postingId: string,
): Promise<PostingDetail> {
  const [posting] = await listPostingDetails(context, session.userId, [postingId]);
  if (!posting) throw createNotFoundError('Posting', postingId);
  if (session.role === 'clinic') {
    const clinic = await findOwnClinic(context.db, session.userId);
    if (clinic?.id !== posting.clinicId) throw createNotFoundError('Posting', postingId);
  }
  return posting;
}
