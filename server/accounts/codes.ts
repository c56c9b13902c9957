import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_RESEND_SECONDS } from '@inlay/core/rules/credentials';
import { addSeconds } from 'date-fns';
import { sql } from 'kysely';
import { ApiError, createFieldError } from '../http/api-error.ts';

// What every one-time code has in common, however it is delivered.

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function getResendTime(sentAt: Date): string {
  return addSeconds(sentAt, CODE_RESEND_SECONDS).toISOString();
}

/** An SQL condition on the stored code. A clock that was set back does not block new requests. */
export function isResendAllowed(table: 'smsChallenges' | 'accountCodes', now: Date) {
  const createdAt = sql.ref(`${table}.createdAt`);
  return sql<boolean>`abs(extract(epoch from ${now}::timestamptz - ${createdAt})) >= ${CODE_RESEND_SECONDS}`;
}

export function createResendError(): ApiError {
  return new ApiError(
    'resend_too_soon',
    `Code requests must be ${CODE_RESEND_SECONDS} seconds apart`,
  );
}

export function createWrongCodeError(): ApiError {
  return createFieldError('code', { code: 'wrong_code' }, 'is incorrect');
}

export function createExpiredCodeError(): ApiError {
  return createFieldError(
    'code',
    { code: 'code_expired' },
    'is expired, used, replaced or out of attempts',
  );
}
