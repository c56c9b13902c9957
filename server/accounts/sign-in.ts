import { signUpSchema, type signInEndpoint, type User } from '@inlay/core/api/auth';
import type { ParsedInput } from '@inlay/core/api/endpoint';
import { validateInput } from '@inlay/core/errors/field-errors';
import type { AppContext } from '../context.ts';
import { ApiError, createValidationError } from '../http/api-error.ts';
import { consumeCode } from './challenges.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import { createSession } from './sessions.ts';
import { consumeTicket, createTicket, getTicketPhone } from './tickets.ts';
import { findUserByPhone, insertUser } from './users.ts';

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
  return { ticket: await createTicket(context.db, proof, context.clock.now()), isNew: !user };
}

async function signUpNewUser({ db, clock }: AppContext, phone: string, body: SignInBody) {
  const result = validateInput(signUpSchema, body);
  if (!result.success) throw createValidationError(result.error);
  const passwordHash = await hashPassword(body.password);
  return db.transaction().execute(async (trx) => {
    const now = clock.now();
    await consumeTicket(trx, body.ticket);
    const user = await insertUser(trx, {
      role: result.data.role,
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

async function signInExistingUser(context: AppContext, user: User, body: SignInBody) {
  const language = body.language ?? user.language;
  return context.db.transaction().execute(async (trx) => {
    await consumeTicket(trx, body.ticket);
    await trx.updateTable('users').set({ language }).where('id', '=', user.id).execute();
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
  if (!user) return signUpNewUser(context, phone, body);
  await verifyPassword(context, user.id, body.password, 'password');
  if (user.suspendedAt) throw new ApiError('account_suspended', `User ${user.id} is suspended`);
  return signInExistingUser(context, user, body);
}
