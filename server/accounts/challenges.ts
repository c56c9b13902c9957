import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import type { CodePurpose } from '@inlay/core/api/auth';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  CODE_RESEND_SECONDS,
  MAX_CODE_ATTEMPTS,
} from '@inlay/core/rules/credentials';
import type { Language } from '@inlay/core/rules/enums';
import { HOUR_MS } from '@inlay/core/rules/time';
import { addMinutes, addSeconds } from 'date-fns';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import { ApiError, createFieldError } from '../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../http/rate-limits.ts';
import { computeHmac } from '../secrets.ts';
import { formatCodeText, sendSms } from './sms.ts';

const PHONE_LIMIT: RateLimit = { name: 'codes_per_phone', maxCount: 10, windowMs: HOUR_MS };
// Mobile carriers put many subscribers behind one address.
const ADDRESS_LIMIT: RateLimit = { name: 'codes_per_address', maxCount: 200, windowMs: HOUR_MS };

interface CodeRequest {
  phone: string;
  purpose: CodePurpose;
  language: Language;
  /** The signed-in requester, for the purposes that need a token. */
  userId: string | null;
  clientAddress: string;
}

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Replaces the requester's earlier challenge for this phone and purpose, and returns the new id. */
async function storeChallenge(
  { db, settings }: AppContext,
  request: CodeRequest,
  code: string,
  now: Date,
): Promise<string> {
  const id = randomUUID();
  const challenge = {
    id,
    phone: request.phone,
    purpose: request.purpose,
    userId: request.userId,
    requesterHash: computeHmac(settings, 'requester', request.userId ?? request.clientAddress),
    codeHash: computeHmac(settings, 'sms_code', id, code),
    attemptCount: 0,
    isUsed: false,
    createdAt: now,
    expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES),
  };
  const storedRow = await db
    .insertInto('smsChallenges')
    .values(challenge)
    .onConflict((conflict) =>
      conflict
        .columns(['phone', 'purpose', 'requesterHash'])
        .doUpdateSet(challenge)
        .where(
          sql`abs(extract(epoch from excluded.created_at - sms_challenges.created_at))`,
          '>=',
          CODE_RESEND_SECONDS,
        ),
    )
    .returning('id')
    .executeTakeFirst();
  if (!storedRow)
    throw new ApiError(
      'resend_too_soon',
      `Code requests must be ${CODE_RESEND_SECONDS} seconds apart`,
    );
  return id;
}

export async function requestCode(context: AppContext, request: CodeRequest) {
  const now = context.clock.now();
  const code = generateCode();
  await consumeRateLimit(context, ADDRESS_LIMIT, request.clientAddress);
  const challengeId = await storeChallenge(context, request, code, now);
  try {
    await consumeRateLimit(context, PHONE_LIMIT, request.phone);
    await sendSms(context, { phone: request.phone, text: formatCodeText(code, request.language) });
  } catch (error) {
    // An unsent code must not delay the next request.
    await context.db.deleteFrom('smsChallenges').where('id', '=', challengeId).execute();
    throw error;
  }
  return { challengeId, resendAt: addSeconds(now, CODE_RESEND_SECONDS).toISOString() };
}

interface CodeAttempt {
  challengeId: string;
  code: string;
  purposes: CodePurpose[];
  userId: string | null;
}

function createExpiredCodeError(): ApiError {
  return createFieldError(
    'code',
    { code: 'code_expired' },
    'is expired, used, replaced or out of attempts',
  );
}

/** Checks a code and marks it used. Call it outside any transaction: a failed attempt must persist. */
export async function consumeCode({ db, settings, clock }: AppContext, attempt: CodeAttempt) {
  const updateUnusedChallenge = db
    .updateTable('smsChallenges')
    .where('id', '=', attempt.challengeId)
    .where('isUsed', '=', false);

  const challenge = await updateUnusedChallenge
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('purpose', 'in', attempt.purposes)
    .where('userId', 'is not distinct from', attempt.userId)
    .where('attemptCount', '<', MAX_CODE_ATTEMPTS)
    .where('expiresAt', '>', clock.now().toISOString())
    .returning(['phone', 'purpose', 'codeHash'])
    .executeTakeFirst();
  if (!challenge) throw createExpiredCodeError();
  if (
    !timingSafeEqual(
      challenge.codeHash,
      computeHmac(settings, 'sms_code', attempt.challengeId, attempt.code),
    )
  ) {
    throw createFieldError('code', { code: 'wrong_code' }, 'is incorrect');
  }

  const usedRow = await updateUnusedChallenge
    .set({ isUsed: true })
    .returning('id')
    .executeTakeFirst();
  if (!usedRow) throw createExpiredCodeError();
  return { phone: challenge.phone, purpose: challenge.purpose };
}
