import { createHash } from 'node:crypto';
import type { ParsedInput } from '@inlay/core/api/endpoint';
import type { createPostingsEndpoint, Posting } from '@inlay/core/api/postings';
import { getPostingStatusAt } from '@inlay/core/rules/postings';
import { DAY_MS } from '@inlay/core/rules/time';
import { assertNotSuspended, lockActiveUser } from '../accounts/users.ts';
import {
  filterEligibleInvitees,
  insertInvitations,
  INVITATION_LIMIT,
} from '../bookings/invitations.ts';
import type { AppContext } from '../context.ts';
import type { Transaction } from '../db/connection.ts';
import { ApiError } from '../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../http/rate-limits.ts';
import { assertClinicApproved, lockOwnClinic } from '../profiles/clinics.ts';
import { POSTING_COLUMNS } from './columns.ts';
import { assertValidSchedule } from './schedule.ts';

/** How long a `requestId` is remembered. */
const REQUEST_RETENTION_MS = 30 * DAY_MS;
/** Above a whole year of mornings and afternoons for every role. */
const POSTING_LIMIT: RateLimit = { name: 'daily_postings', maxCount: 5000, windowMs: DAY_MS };

interface PostingRequest {
  clinicId: string;
  requestId: string;
  bodyHash: Buffer;
}

async function findEarlierResult(
  trx: Transaction,
  request: PostingRequest,
  now: Date,
): Promise<Posting[] | null> {
  const earlierRequest = await trx
    .selectFrom('postingRequests')
    .select(['bodyHash', 'postingIds'])
    .where('clinicId', '=', request.clinicId)
    .where('requestId', '=', request.requestId)
    .executeTakeFirst();
  if (!earlierRequest) return null;
  if (!earlierRequest.bodyHash.equals(request.bodyHash)) {
    throw new ApiError(
      'request_id_reused',
      'requestId already created postings with different terms',
    );
  }
  const postings = await trx
    .selectFrom('postings')
    .select(POSTING_COLUMNS)
    .where('id', 'in', earlierRequest.postingIds)
    .orderBy('date')
    .execute();
  return postings.map((posting) => ({ ...posting, status: getPostingStatusAt(posting, now) }));
}

export function createPostings(
  context: AppContext,
  ownerUserId: string,
  body: ParsedInput<typeof createPostingsEndpoint>['body'],
): Promise<Posting[]> {
  const { db, clock } = context;
  const { dates, requestId, start, end, inviteeIds = [], ...terms } = body;
  const uniqueDates = [...new Set(dates)].sort();
  const bodyHash = createHash('sha256')
    .update(JSON.stringify([uniqueDates, start, end, terms, [...inviteeIds].sort()]))
    .digest();

  return db.transaction().execute(async (trx) => {
    assertNotSuspended(await lockActiveUser(trx, ownerUserId));
    // The lock serializes retries, and keeps the clinic's location fixed while it is copied.
    const clinic = await lockOwnClinic(trx, ownerUserId);
    const now = clock.now();
    const request = requestId ? { clinicId: clinic.id, requestId, bodyHash } : null;
    const earlierResult = request && (await findEarlierResult(trx, request, now));
    if (earlierResult) return earlierResult;

    assertClinicApproved(clinic);
    for (const date of uniqueDates) assertValidSchedule({ date, start }, 'dates', now);
    await consumeRateLimit(context, POSTING_LIMIT, clinic.id, { trx, amount: uniqueDates.length });
    const { id: clinicId, prefecture, lat, lng } = clinic;
    const sharedValues = {
      ...terms,
      startTime: start,
      endTime: end,
      clinicId,
      prefecture,
      lat,
      lng,
      createdAt: now,
    };
    const postings = await trx
      .insertInto('postings')
      .values(uniqueDates.map((date) => ({ ...sharedValues, date })))
      .returning(POSTING_COLUMNS)
      .execute();
    const eligibleIds = await filterEligibleInvitees(
      trx,
      { clinicId, role: terms.role },
      inviteeIds,
    );
    if (eligibleIds.length > 0)
      await consumeRateLimit(context, INVITATION_LIMIT, clinicId, { trx });
    await insertInvitations(trx, postings, eligibleIds, now);
    if (request) {
      const expiresAt = new Date(now.getTime() + REQUEST_RETENTION_MS);
      const postingIds = postings.map((posting) => posting.id);
      await trx
        .insertInto('postingRequests')
        .values({ ...request, postingIds, expiresAt })
        .execute();
    }
    return postings;
  });
}
