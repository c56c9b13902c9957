import { timingSafeEqual } from 'node:crypto';
import { MAIL_CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPTS } from '@inlay/core/rules/credentials';
import type { Language } from '@inlay/core/rules/enums';
import { HOUR_MS } from '@inlay/core/rules/time';
import { addMinutes } from 'date-fns';
import type { AppContext } from '../context.ts';
import type { Database, Transaction } from '../db/connection.ts';
import { consumeRateLimit, type RateLimit } from '../http/rate-limits.ts';
import { computeHmac } from '../secrets.ts';
import type { Settings } from '../settings.ts';
import {
  createExpiredCodeError,
  createResendError,
  createWrongCodeError,
  generateCode,
  getResendTime,
  isResendAllowed,
} from './codes.ts';
import { sendMail } from './delivery.ts';
import type { AccountCodeKind } from './tables.ts';
import { formatCodeMail, type MailCodeKind } from './texts.ts';
import { lockActiveUser } from './users.ts';

// One-time codes that travel by e-mail or through the operator. An account has one of each kind.

const USER_LIMIT: RateLimit = { name: 'mails_per_user', maxCount: 5, windowMs: HOUR_MS };
const RECIPIENT_LIMIT: RateLimit = { name: 'mails_per_recipient', maxCount: 10, windowMs: HOUR_MS };

interface CodeKey {
  userId: string;
  kind: AccountCodeKind;
}

function hashCode(settings: Settings, userId: string, code: string): Buffer {
  return computeHmac(settings, 'account_code', userId, code);
}

/** Replaces the account's earlier code of this kind, and returns the new one. */
export async function createAccountCode(
  { db, settings, clock }: Pick<AppContext, 'db' | 'settings' | 'clock'>,
  details: CodeKey & { email: string | null; expiresAt: Date },
): Promise<string> {
  const code = generateCode();
  const codeHash = hashCode(settings, details.userId, code);
  const values = { ...details, codeHash, attemptCount: 0, createdAt: clock.now() };
  await db
    .insertInto('accountCodes')
    .values(values)
    .onConflict((conflict) => conflict.columns(['userId', 'kind']).doUpdateSet(values))
    .execute();
  return code;
}

async function assertResendAllowed(db: Database, key: CodeKey, now: Date): Promise<void> {
  const earlierCode = await db
    .selectFrom('accountCodes')
    .select(isResendAllowed('accountCodes', now).as('isResendAllowed'))
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  if (earlierCode && !earlierCode.isResendAllowed) throw createResendError();
}

export async function sendMailCode(
  context: AppContext,
  {
    email,
    language,
    ...key
  }: { userId: string; kind: MailCodeKind; email: string; language: Language },
) {
  const { db, settings, clock } = context;
  const now = clock.now();
  // Checked first so that an early request uses no quota, and again under the lock for a concurrent one.
  await assertResendAllowed(db, key, now);
  await consumeRateLimit(context, USER_LIMIT, key.userId);
  await consumeRateLimit(context, RECIPIENT_LIMIT, `${key.kind} ${email}`);
  const code = await db.transaction().execute(async (trx) => {
    await lockActiveUser(trx, key.userId);
    await assertResendAllowed(trx, key, now);
    const expiresAt = addMinutes(now, MAIL_CODE_LIFETIME_MINUTES);
    return createAccountCode({ db: trx, settings, clock }, { ...key, email, expiresAt });
  });
  try {
    const content = formatCodeMail(key.kind, code, language, settings.SUPPORT_URL);
    await sendMail(context, { ...content, to: email });
  } catch (error) {
    // An unsent code must not delay the next request.
    await db
      .deleteFrom('accountCodes')
      .where((eb) => eb.and(key))
      .execute();
    throw error;
  }
  return { resendAt: getResendTime(now) };
}

/** Returns the stored code that matches. Call it outside any transaction: a failed attempt must persist. */
export async function verifyAccountCode(
  { db, settings, clock }: AppContext,
  { userId, kinds, code }: { userId: string; kinds: AccountCodeKind[]; code: string },
) {
  const candidates = await db
    .updateTable('accountCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('userId', '=', userId)
    .where('kind', 'in', kinds)
    .where('attemptCount', '<', MAX_CODE_ATTEMPTS)
    .where('expiresAt', '>', clock.now().toISOString())
    .returning(['userId', 'email', 'codeHash'])
    .execute();
  if (candidates.length === 0) throw createExpiredCodeError();
  const codeHash = hashCode(settings, userId, code);
  const match = candidates.find((candidate) => timingSafeEqual(candidate.codeHash, codeHash));
  if (!match) throw createWrongCodeError();
  return match;
}

/** Throws if the code was used, replaced or revoked after `verifyAccountCode` returned it. */
export async function consumeAccountCode(
  trx: Transaction,
  { userId, codeHash }: { userId: string; codeHash: Buffer },
): Promise<void> {
  await trx
    .deleteFrom('accountCodes')
    .where('userId', '=', userId)
    .where('codeHash', '=', codeHash)
    .returning('kind')
    .executeTakeFirstOrThrow(createExpiredCodeError);
}

/** A code that was issued under earlier credentials must not work under the new ones. */
export async function revokeAccountCodes(trx: Transaction, userId: string): Promise<void> {
  await trx.deleteFrom('accountCodes').where('userId', '=', userId).execute();
}
