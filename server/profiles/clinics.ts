import type { ParsedInput } from '@inlay/core/api/endpoint';
import type { Clinic, saveClinicEndpoint } from '@inlay/core/api/profiles';
import { hasVerifiedDetailChanged } from '@inlay/core/rules/verification';
import { expressionBuilder, type NotNull } from 'kysely';
import { lockActiveUser } from '../accounts/users.ts';
import type { AppContext } from '../context.ts';
import type { Database, Transaction } from '../db/connection.ts';
import type { Tables } from '../db/tables.ts';
import { ApiError } from '../http/api-error.ts';
import { CLINIC_SUMMARY_COLUMNS } from './summaries.ts';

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

export function saveClinic(
  { db, clock }: AppContext,
  ownerUserId: string,
  body: ParsedInput<typeof saveClinicEndpoint>['body'],
) {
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
    return getOwnClinic(trx, ownerUserId);
  });
}
