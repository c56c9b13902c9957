import { MINUTE_MS } from '@inlay/core/rules/time';
import { hash, verify } from '@node-rs/argon2';
import type { AppContext } from '../context.ts';
import { createFieldError } from '../http/api-error.ts';
import { consumeRateLimit, resetRateLimit, type RateLimit } from '../http/rate-limits.ts';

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

/** Throws 422 on `field` for a wrong password, and 429 after too many. */
export async function verifyPassword(
  context: AppContext,
  userId: string,
  password: string,
  field = 'currentPassword',
): Promise<void> {
  // Counted before the check, so that concurrent guesses cannot exceed the limit.
  await consumeRateLimit(context, PASSWORD_ATTEMPT_LIMIT, userId);
  const { passwordHash } = await context.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (!passwordHash || !(await verify(passwordHash, password))) {
    throw createFieldError(field, { code: 'wrong_password' }, 'is incorrect');
  }
  await resetRateLimit(context, PASSWORD_ATTEMPT_LIMIT, userId);
}
