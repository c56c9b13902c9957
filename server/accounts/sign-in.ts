import { signUpSchema, type signInEndpoint } from '@inlay/core/api/auth';
import type { ParsedInput } from '@inlay/core/api/endpoint';
import { maskEmail } from '@inlay/core/input/email';
import type { AppContext } from '../context.ts';
import { ApiError, parseInput } from '../http/api-error.ts';
import { consumeCode } from './challenges.ts';
import { hashPassword, lockProvenUser, provePassword } from './passwords.ts';
import { createSession } from './sessions.ts';
import {
  consumeTicket,
  createExpiredTicketError,
  createTicket,
  getTicketPhone,
} from './tickets.ts';
import { assertNotSuspended, findUserByPhone, insertUser, saveLanguage } from './users.ts';

type SignInBody = ParsedInput<typeof signInEndpoint>['body'];

export async function exchangeCodeForTicket(
  context: AppContext,
  attempt: { challengeId: string; code: string },
) {
  const proof = await consumeCode(context, {
    ...attempt,
    purposes: ['sign_in', 'reset_password'],
    userId: null,
  });
  const user = await findUserByPhone(context.db, proof.phone);
  const recoveryEmail = proof.purpose === 'reset_password' && context.mailService && user?.email;
  return {
    ticket: await createTicket(context.db, proof, context.clock.now()),
    isNew: !user,
    maskedEmail: recoveryEmail ? maskEmail(recoveryEmail) : undefined,
  };
}

async function signUpNewUser({ db, clock }: AppContext, phone: string, body: SignInBody) {
  const { role } = parseInput(signUpSchema, body);
  const passwordHash = await hashPassword(body.password);
  return db.transaction().execute(async (trx) => {
    const now = clock.now();
    await consumeTicket(trx, body.ticket);
    const user = await insertUser(trx, {
      role,
      phone,
      passwordHash,
      language: body.language,
      createdAt: now,
    });
    if (!user)
      throw new ApiError(
        'ticket_expired',
        "The ticket's phone was registered by a concurrent request",
      );
    return { token: await createSession(trx, user.id, now), user };
  });
}

async function signInExistingUser(
  context: AppContext,
  { id, phone }: { id: string; phone: string },
  body: SignInBody,
) {
  const proof = await provePassword(context, id, body.password, 'password');
  return context.db.transaction().execute(async (trx) => {
    // A password or phone change ends the account's tokens, so this one must not be created after it.
    const user = await lockProvenUser(trx, proof);
    if (user.phone !== phone) throw createExpiredTicketError();
    assertNotSuspended(user);
    await consumeTicket(trx, body.ticket);
    const language = body.language ?? user.language;
    await saveLanguage(trx, user.id, language);
    return {
      token: await createSession(trx, user.id, context.clock.now()),
      user: { ...user, language },
    };
  });
}

/** A wrong or weak password leaves the ticket valid, so that a typo does not cost another SMS. */
export async function signIn(context: AppContext, body: SignInBody) {
  const phone = await getTicketPhone(context.db, body.ticket, 'sign_in', context.clock.now());
  const user = await findUserByPhone(context.db, phone);
  return user ? signInExistingUser(context, user, body) : signUpNewUser(context, phone, body);
}
