import type { PostingDetail } from '@inlay/core/api/postings';
import { findApplyBlock, getApplicationStatusAt } from '@inlay/core/rules/applications';
import { getDistanceKm, toCoordinates, type Coordinates } from '@inlay/core/rules/geo';
import { getPostingStatusAt } from '@inlay/core/rules/postings';
import { sql } from 'kysely';
import type { Session } from '../accounts/sessions.ts';
import { toDatedTimeRange } from '../bookings/booked-ranges.ts';
import type { AppContext } from '../context.ts';
import { toRows } from '../db/json.ts';
import { defineScalarQuery, type GetParameter } from '../db/prepared-query.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { findOwnClinic } from '../profiles/clinics.ts';
import { selectDetailRecords, type DetailRecords } from './detail-records.ts';

/** Distance is measured from `origin`, or else from the worker's location. */
export function toPostingDetails(
  { postings, worker, applications, shifts, invitedPostingIds }: DetailRecords,
  now: Date,
  origin: Coordinates | null = null,
): PostingDetail[] {
  const workerLocation = origin ?? (worker && toCoordinates(worker));
  const bookedRanges = shifts.map(toDatedTimeRange);
  const rows = toRows(postings).sort((first, second) => first.sortIndex - second.sortIndex);
  return rows.map((posting) => {
    const { id, clinicId, name, prefecture, addressText, lat, lng, ratingAvg, ratingCount } =
      posting;
    const application = applications.find(({ postingId }) => postingId === id) ?? null;
    const clinicLocation = toCoordinates({ lat, lng });
    const status = getPostingStatusAt(posting, now);
    // Fields are copied by name because object spread would cost a tenth of the day list's CPU time.
    return {
      id,
      clinicId,
      role: posting.role,
      date: posting.date,
      start: posting.start,
      end: posting.end,
      breakMinutes: posting.breakMinutes,
      wage: posting.wage,
      headcount: posting.headcount,
      duties: posting.duties,
      status,
      revision: posting.revision,
      createdAt: posting.createdAt,
      clinic: { id: clinicId, name, prefecture, addressText, lat, lng, ratingAvg, ratingCount },
      isInvited: status === 'open' && invitedPostingIds.includes(id),
      distanceKm: workerLocation && clinicLocation && getDistanceKm(workerLocation, clinicLocation),
      applyBlock: worker && findApplyBlock({ posting, worker, bookedRanges }, application, now),
      application: application && {
        id: application.id,
        status: getApplicationStatusAt(application, now),
        expiresAt: application.expiresAt,
      },
      shiftId: shifts.find(({ postingId }) => postingId === id)?.id ?? null,
    };
  });
}

const selectDetailsByIds = defineScalarQuery(
  'select_posting_details',
  (_db, getParameter: GetParameter<{ viewerId: string; postingIds: string[] }>) =>
    // The subquery hides the array's length from the planner, so that it reuses one generic plan.
    selectDetailRecords(
      getParameter('viewerId'),
      sql`(select ${getParameter('postingIds')}::uuid[])::uuid[]`,
    ),
);

/** Returns the postings as `viewerId` sees them, in the order of `postingIds`. */
export async function listPostingDetails(
  context: AppContext,
  viewerId: string,
  postingIds: string[],
): Promise<PostingDetail[]> {
  if (postingIds.length === 0) return [];
  const now = context.clock.now();
  return toPostingDetails(await selectDetailsByIds(context, { viewerId, postingIds }), now);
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
