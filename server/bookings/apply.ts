import type { Application, applyEndpoint } from '@inlay/core/api/applications';
import type { ParsedInput } from '@inlay/core/api/endpoint';
import { getApplicationExpiry, isRevivable } from '@inlay/core/rules/applications';
import type { AppContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import { queueNotifications } from '../notifications/queue.ts';
import { assertBookable } from './book.ts';
import { APPLICATION_COLUMNS, lockBooking } from './locks.ts';

/** Idempotent on (postingId, workerId). A withdrawn or expired application is revived. */
export function applyForPosting(
  { db, clock }: AppContext,
  workerId: string,
  { postingId, revision }: ParsedInput<typeof applyEndpoint>['body'],
): Promise<Application> {
  return db.transaction().execute(async (trx) => {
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

    await assertBookable(trx, locks, now);
    if (revision !== undefined && revision !== posting.revision) {
      throw new ApiError(
        'posting_changed',
        `Posting ${postingId} has revision=${posting.revision}, not ${revision}`,
      );
    }

    const values = {
      status: 'applied',
      expiresAt: getApplicationExpiry(posting, now),
      expiryCause: null,
      createdAt: now,
    } as const;
    const application = await trx
      .insertInto('applications')
      .values({ ...values, postingId, workerId })
      .onConflict((conflict) => conflict.columns(['postingId', 'workerId']).doUpdateSet(values))
      .returning(APPLICATION_COLUMNS)
      .executeTakeFirstOrThrow();
    await queueNotifications(
      trx,
      [{ userId: posting.ownerUserId, type: 'application_received', postingId }],
      now,
    );
    return application;
  });
}
