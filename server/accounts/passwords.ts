import { MINUTE_MS } from '@inlay/core/rules/time';
import { hash, verify } from '@node-rs/argon2';
import type { AppContext } from '../context.ts';
import type { Transaction } from '../db/connection.ts';
import { createFieldError, type ApiError } from '../http/api-error.ts';
import { consumeRateLimit, resetRateLimit, type RateLimit } from '../http/rate-limits.ts';
import { lockActiveUser } from './users.ts';

// The library's default algorithm is argon2id. memoryCost is in KiB.
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const PASSWORD_ATTEMPT_LIMIT: RateLimit = {
  name: 'password_attempts',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
};

export function hashPassword(password: string): Promise<string> {
  return hash(password, ARGON2_OPTIONS);
}

function createWrongPasswordError(field: string): ApiError {
  return createFieldError(field, { code: 'wrong_password' }, 'is incorrect');
}

interface PasswordProof {
  userId: string;
  passwordHash: string;
  field: string;
}

/** Returns the proof for `lockProvenUser`. Throws 422 for a wrong password, and 429 after too many. */
export async function provePassword(
  context: AppContext,
  userId: string,
  password: string,
  field = 'currentPassword',
): Promise<PasswordProof> {
  // Counted before the check, so that concurrent guesses cannot exceed the limit.
  await consumeRateLimit(context, PASSWORD_ATTEMPT_LIMIT, userId);
  const { passwordHash } = await context.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (!passwordHash || !(await verify(passwordHash, password))) {
    throw createWrongPasswordError(field);
  }
  await resetPasswordAttempts(context, userId);
  return { userId, passwordHash, field };
}

export function resetPasswordAttempts(context: AppContext, userId: string): Promise<void> {
  return resetRateLimit(context, PASSWORD_ATTEMPT_LIMIT, userId);
}

/** Locks the user, and refuses a proof whose password was replaced while it was being hashed. */
export async function lockProvenUser(trx: Transaction, proof: PasswordProof) {
  const { passwordHash, ...user } = await lockActiveUser(trx, proof.userId);
  if (passwordHash !== proof.passwordHash) throw createWrongPasswordError(proof.field);
  return user;
}
