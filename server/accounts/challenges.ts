import { randomUUID, timingSafeEqual } from 'node:crypto';
import type { CodePurpose, requestCodeEndpoint } from '@inlay/core/api/auth';
import type { ParsedInput } from '@inlay/core/api/endpoint';
import { CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPTS } from '@inlay/core/rules/credentials';
import { HOUR_MS } from '@inlay/core/rules/time';
import { addMinutes } from 'date-fns';
import type { AppContext } from '../context.ts';
import { createFieldError } from '../http/api-error.ts';
import { consumeRateLimit, getAddressSubject, type RateLimit } from '../http/rate-limits.ts';
import { computeHmac } from '../secrets.ts';
import {
  createExpiredCodeError,
  createResendError,
  createWrongCodeError,
  generateCode,
  getResendTime,
  isResendAllowed,
} from './codes.ts';
import { sendSms } from './delivery.ts';
import { formatCodeSms } from './texts.ts';
import { getUser } from './users.ts';

const PHONE_LIMIT: RateLimit = { name: 'codes_per_phone', maxCount: 10, windowMs: HOUR_MS };
const USER_LIMIT: RateLimit = { name: 'codes_per_user', maxCount: 10, windowMs: HOUR_MS };
// Mobile carriers put many subscribers behind one address.
const ADDRESS_LIMIT: RateLimit = { name: 'codes_per_address', maxCount: 200, windowMs: HOUR_MS };

type CodeRequest = ParsedInput<typeof requestCodeEndpoint>['body'] & {
  /** The signed-in requester, for the purposes that need a token. */
  userId: string | null;
  clientAddress: string;
};

/** Each key has at most one challenge, so a newer request ends the earlier code. */
interface ChallengeKey {
  phone: string;
  purpose: CodePurpose;
  requesterHash: Buffer;
}

/** Never looks up `request.phone`: whether it has an account shows only after a right code. */
async function getRecipient({ db }: AppContext, request: CodeRequest) {
  const user = request.userId ? await getUser(db, request.userId) : null;
  const phone = request.purpose === 'change_password' ? user?.phone : request.phone;
  if (!phone) throw createFieldError('phone', { code: 'required' }, 'is required');
  if (request.purpose === 'change_phone' && phone === user?.phone) {
    throw createFieldError('phone', { code: 'same_phone' }, "is already the account's number");
  }
  return { phone, language: request.language ?? user?.language ?? 'ja' };
}

async function assertResendAllowed({ db }: AppContext, key: ChallengeKey, now: Date) {
  const earlierChallenge = await db
    .selectFrom('smsChallenges')
    .select(isResendAllowed('smsChallenges', now).as('isResendAllowed'))
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  if (earlierChallenge && !earlierChallenge.isResendAllowed) throw createResendError();
}

/** Returns the new challenge's id. Of concurrent requests for one key, only one succeeds. */
async function storeChallenge(
  { db, settings }: AppContext,
  owner: ChallengeKey & { userId: string | null },
  code: string,
  now: Date,
): Promise<string> {
  const id = randomUUID();
  const challenge = {
    ...owner,
    id,
    codeHash: computeHmac(settings, 'sms_code', id, code),
    attemptCount: 0,
    isUsed: false,
    createdAt: now,
    expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES),
  };
  await db
    .insertInto('smsChallenges')
    .values(challenge)
    .onConflict((conflict) =>
      conflict
        .columns(['phone', 'purpose', 'requesterHash'])
        .doUpdateSet(challenge)
        .where(isResendAllowed('smsChallenges', now)),
    )
    .returning('id')
    .executeTakeFirstOrThrow(createResendError);
  return id;
}

export async function requestCode(context: AppContext, request: CodeRequest) {
  const { purpose, userId } = request;
  const { phone, language } = await getRecipient(context, request);
  const addressSubject = getAddressSubject(request.clientAddress);
  const requesterHash = computeHmac(context.settings, 'requester', userId ?? addressSubject);
  const key = { phone, purpose, requesterHash };
  const now = context.clock.now();

  // In this order, a request that is too soon uses no quota, and a refused one ends no code.
  await assertResendAllowed(context, key, now);
  await consumeRateLimit(context, ADDRESS_LIMIT, addressSubject);
  if (userId) await consumeRateLimit(context, USER_LIMIT, userId);
  await consumeRateLimit(context, PHONE_LIMIT, phone);

  const code = generateCode();
  const challengeId = await storeChallenge(context, { ...key, userId }, code, now);
  try {
    await sendSms(context, { phone, text: formatCodeSms(purpose, code, language) });
  } catch (error) {
    // An unsent code must not delay the next request.
    await context.db.deleteFrom('smsChallenges').where('id', '=', challengeId).execute();
    throw error;
  }
  return { challengeId, resendAt: getResendTime(now) };
}

interface CodeAttempt {
  challengeId: string;
  code: string;
  purposes: CodePurpose[];
  userId: string | null;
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
    throw createWrongCodeError();
  }

  const usedRow = await updateUnusedChallenge
    .set({ isUsed: true })
    .returning('id')
    .executeTakeFirst();
  if (!usedRow) throw createExpiredCodeError();
  return { phone: challenge.phone, purpose: challenge.purpose };
}
