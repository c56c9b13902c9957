import type { requestRecoveryCodeEndpoint, resetPasswordEndpoint } from '@inlay/core/api/auth';
import type { ParsedInput } from '@inlay/core/api/endpoint';
import { DAY_MS } from '@inlay/core/rules/time';
import { addHours } from 'date-fns';
import type { AppContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import { consumeRateLimit, resetRateLimit, type RateLimit } from '../http/rate-limits.ts';
import {
  consumeAccountCode,
  createAccountCode,
  revokeAccountCodes,
  sendMailCode,
  verifyAccountCode,
} from './account-codes.ts';
import { hashPassword, resetPasswordAttempts } from './passwords.ts';
import { sendSecurityNotice } from './security-notices.ts';
import { createSession, deleteAllSessions } from './sessions.ts';
import { consumeTicket, createExpiredTicketError, getTicketPhone } from './tickets.ts';
import { assertNotSuspended, findUserByPhone, lockActiveUser } from './users.ts';

// A forgotten password takes an SMS code and a recovery code: the SIM alone must not open an account.

const OPERATOR_CODE_LIFETIME_HOURS = 24;
/** Without it, whoever holds the SIM would get five more guesses with each new e-mail. */
const ATTEMPT_LIMIT: RateLimit = { name: 'recovery_attempts', maxCount: 10, windowMs: DAY_MS };

/** For the operator to pass on after checking who is asking. Replaces the operator's earlier code. */
export async function issueRecoveryCode(
  context: AppContext,
  userId: string,
): Promise<{ code: string; expiresAt: string }> {
  const expiresAt = addHours(context.clock.now(), OPERATOR_CODE_LIFETIME_HOURS);
  const code = await createAccountCode(context, {
    userId,
    kind: 'operator_recovery',
    email: null,
    expiresAt,
  });
  await resetRateLimit(context, ATTEMPT_LIMIT, userId);
  return { code, expiresAt: expiresAt.toISOString() };
}

async function getTicketUser({ db, clock }: AppContext, ticket: string) {
  const phone = await getTicketPhone(db, ticket, 'reset_password', clock.now());
  const user = await findUserByPhone(db, phone);
  if (!user) throw createExpiredTicketError();
  return user;
}

export async function requestRecoveryCode(
  context: AppContext,
  body: ParsedInput<typeof requestRecoveryCodeEndpoint>['body'],
) {
  const { id: userId, email, language } = await getTicketUser(context, body.ticket);
  if (!email) throw new ApiError('no_recovery_email', 'The account has no verified e-mail address');
  return sendMailCode(context, {
    userId,
    kind: 'email_recovery',
    email,
    language: body.language ?? language,
  });
}

/** Ends every token of the account and returns a new one. A wrong code leaves the ticket valid. */
export async function resetPassword(
  context: AppContext,
  body: ParsedInput<typeof resetPasswordEndpoint>['body'],
) {
  const user = await getTicketUser(context, body.ticket);
  await consumeRateLimit(context, ATTEMPT_LIMIT, user.id);
  const recoveryCode = await verifyAccountCode(context, {
    userId: user.id,
    kinds: ['email_recovery', 'operator_recovery'],
    code: body.code,
  });
  const passwordHash = await hashPassword(body.newPassword);
  const language = body.language ?? user.language;

  const token = await context.db.transaction().execute(async (trx) => {
    assertNotSuspended(await lockActiveUser(trx, user.id));
    await consumeTicket(trx, body.ticket);
    await consumeAccountCode(trx, recoveryCode);
    await revokeAccountCodes(trx, user.id);
    await trx
      .updateTable('users')
      .set({ passwordHash, language })
      .where('id', '=', user.id)
      .execute();
    await deleteAllSessions(trx, user.id);
    return createSession(trx, user.id, context.clock.now());
  });
  await resetPasswordAttempts(context, user.id);
  await sendSecurityNotice(context, user.id, 'password_changed');
  return { token, user: { ...user, language } };
}
