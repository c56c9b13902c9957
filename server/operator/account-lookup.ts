import type { UserRole } from '@inlay/core/rules/enums';
import { sql } from 'kysely';
import type { Database } from '../db/connection.ts';
import type { AccountReference } from './arguments.ts';
import { OperatorError } from './context.ts';

function matchAccount(reference: AccountReference) {
  if ('phone' in reference) return sql<boolean>`users.phone = ${reference.phone}`;
  return sql<boolean>`users.id = coalesce(
    (select owner_user_id from clinics where id = ${reference.id}), ${reference.id}
  )`;
}

/** Throws if no account matches, or if `expectedRole` is given and the account has the other role. */
export async function findAccount(
  db: Database,
  reference: AccountReference,
  expectedRole?: UserRole,
) {
  const referenceText = 'phone' in reference ? `phone ${reference.phone}` : `id ${reference.id}`;
  const account = await db
    .selectFrom('users')
    .leftJoin('workerProfiles', 'workerProfiles.userId', 'users.id')
    .leftJoin('clinics', 'clinics.ownerUserId', 'users.id')
    .select((eb) => [
      'users.id as userId',
      'users.role',
      'users.phone',
      'users.createdAt',
      'users.suspendedAt',
      'users.deletedAt',
      'workerProfiles.qualification',
      'workerProfiles.legalName',
      'workerProfiles.licenceNumber',
      'clinics.id as clinicId',
      'clinics.addressText',
      eb.fn.coalesce('workerProfiles.displayName', 'clinics.name').as('name'),
      eb.fn.coalesce('workerProfiles.verified', 'clinics.verified').as('verified'),
    ])
    .where(matchAccount(reference))
    .executeTakeFirstOrThrow(() => new OperatorError(`No account has ${referenceText}`));
  if (expectedRole && account.role !== expectedRole) {
    throw new OperatorError(
      `The account with ${referenceText} is a ${account.role}, not a ${expectedRole}`,
    );
  }
  return account;
}

export type FoundAccount = Awaited<ReturnType<typeof findAccount>>;

/** Returns the distinct user ids, sorted so that two commands lock them in the same order. */
export async function findAccountIds(
  db: Database,
  references: AccountReference[],
  expectedRole: UserRole,
): Promise<string[]> {
  const userIds = new Set<string>();
  for (const reference of references) {
    userIds.add((await findAccount(db, reference, expectedRole)).userId);
  }
  return [...userIds].sort();
}

/** Matches the rows of `shifts` in which the account is the worker or the clinic. */
export function matchAccountShifts({ role, userId, clinicId }: FoundAccount) {
  return role === 'worker'
    ? sql<boolean>`shifts.worker_id = ${userId}`
    : sql<boolean>`shifts.clinic_id = ${clinicId}`;
}
