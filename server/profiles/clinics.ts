import type { ParsedInput } from '@inlay/core/api/endpoint';
import type { Clinic, saveClinicEndpoint } from '@inlay/core/api/profiles';
import { DAY_MS } from '@inlay/core/rules/time';
import { hasVerifiedDetailChanged } from '@inlay/core/rules/verification';
import { expressionBuilder, type NotNull } from 'kysely';
import { lockActiveUser } from '../accounts/users.ts';
import type { AppContext } from '../context.ts';
import type { Database, Transaction } from '../db/connection.ts';
import type { Tables } from '../db/tables.ts';
import { ApiError } from '../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../http/rate-limits.ts';
import { queueNotifications } from '../notifications/queue.ts';
import { CLINIC_SUMMARY_COLUMNS } from './summaries.ts';

/** Each change notifies the booked workers. */
const CHANGE_LIMIT: RateLimit = { name: 'clinic_changes', maxCount: 30, windowMs: DAY_MS };

function selectOwnClinic(db: Database, ownerUserId: string) {
  return db
    .selectFrom('clinics')
    .select([...CLINIC_SUMMARY_COLUMNS, 'ownerUserId', 'verified', 'rejectionReason'])
    .where('ownerUserId', '=', ownerUserId)
    .where('name', 'is not', null)
    .$narrowType<{ name: NotNull; addressText: NotNull; lat: NotNull; lng: NotNull }>();
}

function createMissingClinicError(): ApiError {
  return new ApiError('profile_required', 'The account has no clinic; call PUT /me/clinic first');
}

/** A subquery that yields the id of the clinic owned by `ownerUserId`. */
export function selectOwnClinicId(ownerUserId: string) {
  return expressionBuilder<Tables, never>()
    .selectFrom('clinics as ownClinic')
    .select('ownClinic.id')
    .where('ownClinic.ownerUserId', '=', ownerUserId);
}

export function findOwnClinic(db: Database, ownerUserId: string): Promise<Clinic | undefined> {
  return selectOwnClinic(db, ownerUserId).executeTakeFirst();
}

export function getOwnClinic(db: Database, ownerUserId: string): Promise<Clinic> {
  return selectOwnClinic(db, ownerUserId).executeTakeFirstOrThrow(createMissingClinicError);
}

/** See `bookings/locks.ts` for the lock order. */
export function lockOwnClinic(trx: Transaction, ownerUserId: string): Promise<Clinic> {
  return selectOwnClinic(trx, ownerUserId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createMissingClinicError);
}

export function assertClinicApproved(clinic: Pick<Clinic, 'id' | 'verified'>): void {
  if (clinic.verified !== 'approved') {
    throw new ApiError(
      'clinic_not_verified',
      `Clinic ${clinic.id} has verified=${clinic.verified}`,
    );
  }
}

/** Notifies each booked worker once, about their next shift, so that none goes to the former address. */
async function notifyBookedWorkers(trx: Transaction, clinicId: string, now: Date): Promise<void> {
  const shifts = await trx
    .selectFrom('shifts')
    .distinctOn('workerId')
    .select(['id as shiftId', 'workerId as userId'])
    .where('clinicId', '=', clinicId)
    .where('status', '=', 'booked')
    .where('startsAt', '>', now.toISOString())
    .orderBy('workerId')
    .orderBy('startsAt')
    .execute();
  await queueNotifications(
    trx,
    shifts.map((shift) => ({ ...shift, type: 'clinic_details_changed' })),
    now,
  );
}

export function saveClinic(
  context: AppContext,
  ownerUserId: string,
  body: ParsedInput<typeof saveClinicEndpoint>['body'],
) {
  const { db, clock } = context;
  return db.transaction().execute(async (trx) => {
    await lockActiveUser(trx, ownerUserId);
    const details = { ...body, verificationRequestedAt: clock.now() };
    await trx
      .insertInto('clinics')
      .values({ ...details, ownerUserId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const clinic = await lockOwnClinic(trx, ownerUserId);
    if (!hasVerifiedDetailChanged(clinic, body)) return clinic;
    await trx
      .updateTable('clinics')
      .set({ ...details, verified: 'pending', rejectionReason: null })
      .where('id', '=', clinic.id)
      .execute();
    await consumeRateLimit(context, CHANGE_LIMIT, clinic.id, { trx });
    await notifyBookedWorkers(trx, clinic.id, clock.now());
    return getOwnClinic(trx, ownerUserId);
  });
}
