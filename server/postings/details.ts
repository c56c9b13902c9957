import type { PostingDetail } from '@inlay/core/api/postings';
import {
  ACTIVE_SHIFT_STATUSES,
  findApplyBlock,
  getApplicationStatusAt,
} from '@inlay/core/rules/applications';
import { getDistanceKm, toCoordinates, type Coordinates } from '@inlay/core/rules/geo';
import { getPostingStatusAt } from '@inlay/core/rules/postings';
import { sql, type Expression, type InferResult } from 'kysely';
import type { Session } from '../accounts/sessions.ts';
import { toDatedTimeRange } from '../bookings/booked-ranges.ts';
import type { AppContext } from '../context.ts';
import type { Database } from '../db/connection.ts';
import { definePreparedQuery, type GetParameter } from '../db/prepared-query.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { findOwnClinic } from '../profiles/clinics.ts';
import { POSTING_COLUMNS } from './columns.ts';

interface NearbyShift {
  id: string;
  postingId: string;
  startsAt: string;
  endsAt: string;
}

/** The viewer's shifts that could overlap the posting. A shift is shorter than 24 hours. */
function selectNearbyShifts(viewerId: Expression<string>) {
  return sql<NearbyShift[] | null>`(
    select json_agg(json_build_object(
      'id', id, 'postingId', posting_id, 'startsAt', starts_at, 'endsAt', ends_at))
    from shifts
    where shifts.worker_id = ${viewerId}
      and shifts.status in (${sql.join(ACTIVE_SHIFT_STATUSES.map(sql.lit))})
      and shifts.starts_at < postings.ends_at
      and shifts.starts_at > postings.starts_at - interval '24 hours'
  )`;
}

/** Selects the rows that `toPostingDetail` reads. The caller adds the condition on `postings.id`. */
export function selectDetailRows(db: Database, viewerId: Expression<string>) {
  return db
    .selectFrom('postings')
    .innerJoin('clinics', 'clinics.id', 'postings.clinicId')
    .leftJoin('workerProfiles as viewer', (join) => join.on('viewer.userId', '=', viewerId))
    .leftJoin('applications', (join) =>
      join
        .onRef('applications.postingId', '=', 'postings.id')
        .on('applications.workerId', '=', viewerId),
    )
    .select(POSTING_COLUMNS)
    .select(['clinics.name', 'clinics.prefecture', 'clinics.addressText'])
    .select(['clinics.lat', 'clinics.lng', 'clinics.ratingAvg', 'clinics.ratingCount'])
    .select(['viewer.qualification', 'viewer.verified'])
    .select(['viewer.lat as viewerLat', 'viewer.lng as viewerLng'])
    .select((eb) => [
      'applications.id as applicationId',
      'applications.status as applicationStatus',
      'applications.expiresAt',
      selectNearbyShifts(viewerId).as('nearbyShifts'),
      eb
        .exists(
          eb
            .selectFrom('activeInvitations')
            .whereRef('activeInvitations.postingId', '=', 'postings.id')
            .where('activeInvitations.workerId', '=', viewerId),
        )
        .$castTo<boolean>()
        .as('hasInvitation'),
    ]);
}

export type DetailRow = InferResult<ReturnType<typeof selectDetailRows>>[number];

/**
 * Distance is measured from `origin`, or else from the viewer's location. Fields are copied by name
 * because object spread would cost a tenth of the day list's CPU time.
 */
export function toPostingDetail(
  row: DetailRow,
  now: Date,
  origin: Coordinates | null = null,
): PostingDetail {
  const { qualification, verified, applicationId, applicationStatus, expiresAt } = row;
  const { clinicId, name, prefecture, addressText, lat, lng, ratingAvg, ratingCount } = row;
  const worker = qualification && verified ? { qualification, verified } : null;
  const application =
    applicationId && applicationStatus && expiresAt
      ? { id: applicationId, status: applicationStatus, expiresAt }
      : null;
  const workerLocation = origin ?? toCoordinates({ lat: row.viewerLat, lng: row.viewerLng });
  const clinicLocation = toCoordinates({ lat, lng });
  const nearbyShifts = row.nearbyShifts ?? [];
  const bookedRanges = nearbyShifts.map(toDatedTimeRange);
  const status = getPostingStatusAt(row, now);
  return {
    id: row.id,
    clinicId,
    role: row.role,
    date: row.date,
    start: row.start,
    end: row.end,
    breakMinutes: row.breakMinutes,
    wage: row.wage,
    headcount: row.headcount,
    duties: row.duties,
    status,
    revision: row.revision,
    createdAt: row.createdAt,
    clinic: { id: clinicId, name, prefecture, addressText, lat, lng, ratingAvg, ratingCount },
    isInvited: row.hasInvitation && status === 'open',
    distanceKm: workerLocation && clinicLocation && getDistanceKm(workerLocation, clinicLocation),
    applyBlock: worker && findApplyBlock({ posting: row, worker, bookedRanges }, application, now),
    application: application && {
      ...application,
      status: getApplicationStatusAt(application, now),
    },
    shiftId: nearbyShifts.find((shift) => shift.postingId === row.id)?.id ?? null,
  };
}

const selectDetailsByIds = definePreparedQuery(
  'select_posting_details',
  (db, getParameter: GetParameter<{ viewerId: string; postingIds: string[] }>) =>
    selectDetailRows(db, getParameter('viewerId'))
      .where('postings.id', '=', sql<string>`any(${getParameter('postingIds')}::uuid[])`)
      .orderBy(sql`array_position(${getParameter('postingIds')}::uuid[], postings.id)`)
      .compile(),
);

/** Returns the postings as `viewerId` sees them, in the order of `postingIds`. */
export async function listPostingDetails(
  context: AppContext,
  viewerId: string,
  postingIds: string[],
): Promise<PostingDetail[]> {
  if (postingIds.length === 0) return [];
  const now = context.clock.now();
  const rows = await selectDetailsByIds(context, { viewerId, postingIds });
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
