import type { Application } from '@inlay/core/api/applications';
import type { Shift } from '@inlay/core/api/shifts';
import {
  APPLICATION_TRANSITIONS,
  getApplicationStatusAt,
  listApplicationActions,
  type ApplicationAction,
} from '@inlay/core/rules/applications';
import type { Actor } from '../accounts/sessions.ts';
import type { AppContext } from '../context.ts';
import type { Transaction } from '../db/connection.ts';
import { ApiError, createNotFoundError } from '../http/api-error.ts';
import { queueNotifications } from '../notifications/queue.ts';
import { getShift } from '../shifts/queries.ts';
import { bookApplication } from './book.ts';
import { deleteInvitations } from './invitations.ts';
import { APPLICATION_COLUMNS, lockBooking, type BookingLocks } from './locks.ts';

interface LockedAnswer {
  trx: Transaction;
  locks: BookingLocks;
  application: Application;
  now: Date;
}

function getOwnApplication(
  trx: Transaction,
  actor: Actor,
  applicationId: string,
): Promise<Application> {
  return trx
    .selectFrom('applications')
    .innerJoin('postings', 'postings.id', 'applications.postingId')
    .innerJoin('clinics', 'clinics.id', 'postings.clinicId')
    .select(APPLICATION_COLUMNS)
    .where('applications.id', '=', applicationId)
    .where(
      actor.role === 'worker' ? 'applications.workerId' : 'clinics.ownerUserId',
      '=',
      actor.userId,
    )
    .executeTakeFirstOrThrow(() => createNotFoundError('Application', applicationId));
}

/** Applies `action` under the booking locks. Repeating an action that has succeeded changes nothing. */
function answerApplication(
  { db, clock }: AppContext,
  {
    actor,
    applicationId,
    action,
  }: { actor: Actor; applicationId: string; action: ApplicationAction },
  applyEffects?: (answer: LockedAnswer) => Promise<void>,
): Promise<Application> {
  return db.transaction().execute(async (trx) => {
    const locks = await lockBooking(trx, await getOwnApplication(trx, actor, applicationId));
    // Read again: the status can have changed while this transaction waited for the locks.
    const application = await getOwnApplication(trx, actor, applicationId);
    const now = clock.now();
    const nextStatus = APPLICATION_TRANSITIONS[action].to;
    if (application.status === nextStatus) return application;

    if (!listApplicationActions(application, actor.role, now).includes(action)) {
      const code =
        action === 'accept' && locks.posting.status === 'filled'
          ? 'filled'
          : 'application_not_pending';
      throw new ApiError(
        code,
        `Cannot ${action} application ${applicationId} with status=${getApplicationStatusAt(application, now)}`,
      );
    }
    await trx
      .updateTable('applications')
      .set({ status: nextStatus })
      .where('id', '=', applicationId)
      .execute();
    await applyEffects?.({ trx, locks, application, now });
    return { ...application, status: nextStatus };
  });
}

export async function acceptApplication(
  context: AppContext,
  actor: Actor,
  applicationId: string,
): Promise<Shift> {
  const { postingId } = await answerApplication(
    context,
    { actor, applicationId, action: 'accept' },
    async ({ trx, locks, application, now }) => {
      const shiftId = await bookApplication(trx, locks, application, now);
      await queueNotifications(
        trx,
        [{ userId: application.workerId, type: 'application_accepted', shiftId }],
        now,
      );
    },
  );
  // A revived application can also have cancelled shifts from earlier bookings.
  const shift = await context.db
    .selectFrom('shifts')
    .select('id')
    .where('postingId', '=', postingId)
    .where('applicationId', '=', applicationId)
    .orderBy('cancelledAt', (order) => order.desc().nullsFirst())
    .executeTakeFirstOrThrow();
  return getShift(context, actor, shift.id);
}

export function declineApplication(
  context: AppContext,
  actor: Actor,
  applicationId: string,
): Promise<Application> {
  return answerApplication(
    context,
    { actor, applicationId, action: 'decline' },
    async ({ trx, application: { workerId, postingId }, now }) => {
      await deleteInvitations(trx, { postingId, workerId });
      await queueNotifications(
        trx,
        [{ userId: workerId, type: 'application_declined', postingId }],
        now,
      );
    },
  );
}

export function withdrawApplication(
  context: AppContext,
  actor: Actor,
  applicationId: string,
): Promise<Application> {
  return answerApplication(context, { actor, applicationId, action: 'withdraw' });
}
