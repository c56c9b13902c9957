import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import type { Transaction } from '../db/connection.ts';
import { computeHmac } from '../secrets.ts';
import { ApiError } from './api-error.ts';

// Fixed-window counters in PostgreSQL, so that all instances share them. Rate-limit libraries read
// the system clock, which the server must not do.

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** An IPv6 subscriber is given a whole prefix, commonly up to this size, and can use any address in it. */
const IPV6_PREFIX_LENGTH = 56;

/** Returns the subject for a per-address limit: the IPv4 address, or the IPv6 prefix. */
export function getAddressSubject(clientAddress: string): string {
  // A trusted proxy can forward text that is not an address, such as `unknown`.
  if (!ipaddr.isValid(clientAddress)) return clientAddress;
  const address = ipaddr.process(clientAddress);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(
    `${address.toString()}/${IPV6_PREFIX_LENGTH}`,
  ).toString();
}

function getWindow({ settings, clock }: AppContext, limit: RateLimit, subject: string) {
  const windowIndex = Math.floor(clock.now().getTime() / limit.windowMs);
  return {
    keyHash: computeHmac(settings, limit.name, subject, String(windowIndex)),
    expiresAt: new Date((windowIndex + 1) * limit.windowMs),
  };
}

/**
 * Counts `amount` uses by `subject` and throws 429 past the limit. Inside a transaction, pass `trx`:
 * the uses then count only if it commits.
 */
export async function consumeRateLimit(
  context: AppContext,
  limit: RateLimit,
  subject: string,
  { trx, amount = 1 }: { trx?: Transaction; amount?: number } = {},
): Promise<void> {
  const window = getWindow(context, limit, subject);
  const { useCount } = await (trx ?? context.db)
    .insertInto('rateLimits')
    .values({ ...window, useCount: amount })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({ useCount: sql`rate_limits.use_count + ${amount}` }),
    )
    .returning('useCount')
    .executeTakeFirstOrThrow();
  if (useCount > limit.maxCount) {
    throw new ApiError(
      'rate_limited',
      `Rate limit ${limit.name} (maxCount=${limit.maxCount}) resets at ${window.expiresAt.toISOString()}`,
    );
  }
}

export async function resetRateLimit(
  context: AppContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const { keyHash } = getWindow(context, limit, subject);
  await context.db.deleteFrom('rateLimits').where('keyHash', '=', keyHash).execute();
}

export async function deleteExpiredRateLimits({ db, clock }: AppContext): Promise<void> {
  await db.deleteFrom('rateLimits').where('expiresAt', '<=', clock.now().toISOString()).execute();
}
