import type { User } from '@inlay/core/api/auth';
import type { Language, UserRole } from '@inlay/core/rules/enums';
import type { NotNull } from 'kysely';
import type { Database } from '../db/connection.ts';

const USER_COLUMNS = ['id', 'role', 'phone', 'language', 'createdAt', 'suspendedAt'] as const;

function selectUsers(db: Database) {
  return db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('deletedAt', 'is', null)
    .$narrowType<{ phone: NotNull }>();
}

export function getUser(db: Database, userId: string): Promise<User> {
  return selectUsers(db).where('id', '=', userId).executeTakeFirstOrThrow();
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
    .onConflict((conflict) => conflict.column('phone').doNothing())
    .returning(USER_COLUMNS)
    .$narrowType<{ phone: NotNull }>()
    .executeTakeFirst();
}
