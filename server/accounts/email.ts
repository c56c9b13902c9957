import type { requestEmailCodeEndpoint } from '@inlay/core/api/account';
import type { ParsedInput } from '@inlay/core/api/endpoint';
import type { AppContext } from '../context.ts';
import type { Transaction } from '../db/connection.ts';
import { queueNotifications } from '../notifications/queue.ts';
import {
  consumeAccountCode,
  revokeAccountCodes,
  sendMailCode,
  verifyAccountCode,
} from './account-codes.ts';
import { lockProvenUser, provePassword } from './passwords.ts';
import { sendSecurityNotice } from './security-notices.ts';
import { getUser, lockActiveUser } from './users.ts';

// An address only receives recovery codes and notices. It identifies no account, so two may share one.

async function saveEmail(
  trx: Transaction,
  userId: string,
  email: string | null,
  now: Date,
): Promise<void> {
  await trx.updateTable('users').set({ email }).where('id', '=', userId).execute();
  await revokeAccountCodes(trx, userId);
  await queueNotifications(trx, [{ userId, type: 'email_changed' }], now);
}

export async function requestEmailCode(
  context: AppContext,
  userId: string,
  { email, currentPassword }: ParsedInput<typeof requestEmailCodeEndpoint>['body'],
) {
  await provePassword(context, userId, currentPassword);
  const { language } = await getUser(context.db, userId);
  return sendMailCode(context, { userId, kind: 'email_verification', email, language });
}

export async function verifyEmail(
  context: AppContext,
  userId: string,
  code: string,
): Promise<void> {
  const storedCode = await verifyAccountCode(context, {
    userId,
    kinds: ['email_verification'],
    code,
  });
  const formerContact = await context.db.transaction().execute(async (trx) => {
    const user = await lockActiveUser(trx, userId);
    await consumeAccountCode(trx, storedCode);
    await saveEmail(trx, userId, storedCode.email, context.clock.now());
    return user;
  });
  await sendSecurityNotice(context, userId, 'email_changed', formerContact);
}

export async function removeEmail(
  context: AppContext,
  userId: string,
  currentPassword: string,
): Promise<void> {
  const proof = await provePassword(context, userId, currentPassword);
  const formerContact = await context.db.transaction().execute(async (trx) => {
    const user = await lockProvenUser(trx, proof);
    if (user.email) await saveEmail(trx, userId, null, context.clock.now());
    return user;
  });
  if (formerContact.email)
    await sendSecurityNotice(context, userId, 'email_changed', formerContact);
}
