import type { Application, applyEndpoint } from '@inlay/core/api/applications';
import type { ParsedInput } from '@inlay/core/api/endpoint';
import {
  getApplicationExpiry,
  getExpiryReminderTime,
  isRevivable,
} from '@inlay/core/rules/applications';
import { DAY_MS } from '@inlay/core/rules/time';
import { assertNotSuspended, lockActiveUser } from '../accounts/users.ts';
import type { AppContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../http/rate-limits.ts';
import { queueNotifications } from '../notifications/queue.ts';
import { assertBookable, bookApplication } from './book.ts';
import { hasActiveInvitation } from './invitations.ts';
import { APPLICATION_COLUMNS, lockBooking } from './locks.ts';

/** Withdrawing and applying again each notify the clinic. */
const REAPPLY_LIMIT: RateLimit = { name: 'reapply_per_clinic', maxCount: 30, windowMs: DAY_MS };

/**
 * Idempotent on (postingId, workerId). A withdrawn or expired application is revived. An invited
 * worker is booked in the same transaction.
 */
export function applyForPosting(
  context: AppContext,
  workerId: string,
  { postingId, revision }: ParsedInput<typeof applyEndpoint>['body'],
): Promise<Application> {
  const { db, clock } = context;
  return db.transaction().execute(async (trx) => {
    assertNotSuspended(await lockActiveUser(trx, workerId));
    const locks = await lockBooking(trx, { workerId, postingId });
    const { posting } = locks;
    const now = clock.now();
    const existingApplication = await trx
      .selectFrom('applications')
      .select(APPLICATION_COLUMNS)
      .where('postingId', '=', postingId)
      .where('workerId', '=', workerId)
      .executeTakeFirst();
    if (existingApplication && !isRevivable(existingApplication, now)) return existingApplication;

    if (posting.clinicVerified === 'rejected') {
      throw new ApiError('posting_closed', `The clinic of posting ${postingId} is not approved`);
    }
    await assertBookable(trx, locks, now);
    if (revision !== undefined && revision !== posting.revision) {
      throw new ApiError(
        'posting_changed',
        `Posting ${postingId} has revision=${posting.revision}, not ${revision}`,
      );
    }

    if (existingApplication) {
      await consumeRateLimit(context, REAPPLY_LIMIT, `${workerId} ${posting.clinicId}`, { trx });
    }

    const isInvited = await hasActiveInvitation(trx, { postingId, workerId });
    const expiresAt = getApplicationExpiry(posting, now);
    const values = {
      status: isInvited ? 'accepted' : 'applied',
      expiresAt,
      remindAt: getExpiryReminderTime(expiresAt, now),
      expiryCause: null,
      createdAt: now,
    } as const;
    const application = await trx
      .insertInto('applications')
      .values({ ...values, postingId, workerId })
      .onConflict((conflict) => conflict.columns(['postingId', 'workerId']).doUpdateSet(values))
      .returning(APPLICATION_COLUMNS)
      .executeTakeFirstOrThrow();
    const userId = posting.ownerUserId;
    if (isInvited) {
      const shiftId = await bookApplication(trx, locks, application, now);
      await queueNotifications(trx, [{ userId, type: 'invitation_accepted', shiftId }], now);
    } else {
      await queueNotifications(trx, [{ userId, type: 'application_received', postingId }], now);
    }
    return application;
  });
}
