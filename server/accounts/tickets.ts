import type { CodePurpose } from '@inlay/core/api/auth';
import { addMinutes } from 'date-fns';
import type { Database } from '../db/connection.ts';
import { ApiError } from '../http/api-error.ts';
import { createToken, hashToken } from '../secrets.ts';

// A ticket proves that its holder has just received an SMS code at a phone number.

const SIGN_IN_LIFETIME_MINUTES = 10;
/** A password reset also waits for its second code. */
const RESET_LIFETIME_MINUTES = 30;

export function createExpiredTicketError(): ApiError {
  return new ApiError('ticket_expired', 'ticket is expired, used or issued for another purpose');
}

export async function createTicket(
  db: Database,
  proof: { phone: string; purpose: CodePurpose },
  now: Date,
): Promise<string> {
  const ticket = createToken();
  const lifetimeMinutes =
    proof.purpose === 'reset_password' ? RESET_LIFETIME_MINUTES : SIGN_IN_LIFETIME_MINUTES;
  await db
    .insertInto('authTickets')
    .values({
      ...proof,
      ticketHash: hashToken(ticket),
      expiresAt: addMinutes(now, lifetimeMinutes),
    })
    .execute();
  return ticket;
}

export async function getTicketPhone(
  db: Database,
  ticket: string,
  purpose: CodePurpose,
  now: Date,
): Promise<string> {
  const { phone } = await db
    .selectFrom('authTickets')
    .select('phone')
    .where('ticketHash', '=', hashToken(ticket))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirstOrThrow(createExpiredTicketError);
  return phone;
}

export async function consumeTicket(db: Database, ticket: string): Promise<void> {
  await db
    .deleteFrom('authTickets')
    .where('ticketHash', '=', hashToken(ticket))
    .returning('phone')
    .executeTakeFirstOrThrow(createExpiredTicketError);
}
