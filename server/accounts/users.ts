import type { User } from '@inlay/core/api/auth';
import type { Language, UserRole } from '@inlay/core/rules/enums';
import type { NotNull } from 'kysely';
import type { Database, Transaction } from '../db/connection.ts';
import { ApiError } from '../http/api-error.ts';

const USER_COLUMNS = [
  'id',
  'role',
  'phone',
  'language',
  'createdAt',
  'suspendedAt',
  'deletedAt',
] as const;

function selectUsers(db: Database) {
  return db
    .selectFrom('users')
    .select([...USER_COLUMNS, 'email'])
    .where('deletedAt', 'is', null)
    .$narrowType<{ phone: NotNull }>();
}

/** A request can pass the token check just before its account is deleted. */
function createDeletedUserError(): ApiError {
  return new ApiError('unauthenticated', 'The account is deleted');
}

export function getUser(db: Database, userId: string) {
  return selectUsers(db).where('id', '=', userId).executeTakeFirstOrThrow(createDeletedUserError);
}

/** Serializes the transaction with credential changes and deletion. Take it before any other lock. */
export function lockActiveUser(trx: Transaction, userId: string) {
  return selectUsers(trx)
    .select('passwordHash')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createDeletedUserError);
}

export function assertNotSuspended(user: { id: string; suspendedAt: string | null }): void {
  if (user.suspendedAt) throw new ApiError('account_suspended', `User ${user.id} is suspended`);
}

export async function saveLanguage(db: Database, userId: string, language: Language) {
  await db.updateTable('users').set({ language }).where('id', '=', userId).execute();
}

export function findUserByPhone(db: Database, phone: string) {
  return selectUsers(db).where('phone', '=', phone).executeTakeFirst();
}

interface NewUser {
  role: UserRole;
  phone: string;
  passwordHash: string;
  language?: Language;
  createdAt: Date;
}

/** Returns undefined if `phone` already has an account. */
export function insertUser(db: Database, user: NewUser): Promise<User | undefined> {
  return db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('phone').where('phone', 'is not', null).doNothing())
    .returning(USER_COLUMNS)
    .$narrowType<{ phone: NotNull }>()
    .executeTakeFirst();
}
