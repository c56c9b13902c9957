import type { changePasswordEndpoint, changePhoneEndpoint } from '@inlay/core/api/account';
import type { CodePurpose } from '@inlay/core/api/auth';
import type { ParsedInput } from '@inlay/core/api/endpoint';
import pg from 'pg';
import type { AppContext } from '../context.ts';
import type { Transaction } from '../db/connection.ts';
import { ApiError } from '../http/api-error.ts';
import { revokeAccountCodes } from './account-codes.ts';
import { consumeCode } from './challenges.ts';
import { createExpiredCodeError } from './codes.ts';
import { hashPassword, lockProvenUser, provePassword } from './passwords.ts';
import { sendSecurityNotice } from './security-notices.ts';
import { deleteOtherSessions, type Session } from './sessions.ts';

type PhoneChange = ParsedInput<typeof changePhoneEndpoint>['body'];
type PasswordChange = ParsedInput<typeof changePasswordEndpoint>['body'];

/** The password comes first, so that a typo in it does not use up the SMS code. */
async function proveIdentity(
  context: AppContext,
  userId: string,
  purpose: CodePurpose,
  { currentPassword, challengeId, code }: PhoneChange,
) {
  const proof = await provePassword(context, userId, currentPassword);
  const { phone } = await consumeCode(context, { challengeId, code, purposes: [purpose], userId });
  return { proof, phone };
}

async function saveCredentials(
  trx: Transaction,
  session: Session,
  credentials: { phone: string } | { passwordHash: string },
): Promise<void> {
  await trx.updateTable('users').set(credentials).where('id', '=', session.userId).execute();
  await deleteOtherSessions(trx, session);
  await revokeAccountCodes(trx, session.userId);
}

export async function changePassword(
  context: AppContext,
  session: Session,
  body: PasswordChange,
): Promise<void> {
  const { proof, phone } = await proveIdentity(context, session.userId, 'change_password', body);
  const passwordHash = await hashPassword(body.newPassword);
  await context.db.transaction().execute(async (trx) => {
    const user = await lockProvenUser(trx, proof);
    // The code went to a number that the account has since left.
    if (user.phone !== phone) throw createExpiredCodeError();
    await saveCredentials(trx, session, { passwordHash });
  });
  await sendSecurityNotice(context, session.userId, 'password_changed');
}

function rethrowPhoneConflict(error: unknown): never {
  if (error instanceof pg.DatabaseError && error.constraint === 'one_user_per_phone') {
    throw new ApiError('phone_taken', 'The new phone number belongs to another account');
  }
  throw error;
}

export async function changePhone(
  context: AppContext,
  session: Session,
  body: PhoneChange,
): Promise<void> {
  const { proof, phone } = await proveIdentity(context, session.userId, 'change_phone', body);
  const formerContact = await context.db.transaction().execute(async (trx) => {
    const user = await lockProvenUser(trx, proof);
    await saveCredentials(trx, session, { phone }).catch(rethrowPhoneConflict);
    return user;
  });
  await sendSecurityNotice(context, session.userId, 'phone_changed', formerContact);
}
