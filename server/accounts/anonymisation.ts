import { DAY_MS } from '@inlay/core/rules/time';
import type { AppContext } from '../context.ts';
import type { Transaction } from '../db/connection.ts';
import { eraseMessageData } from '../messages/erasure.ts';
import { eraseNotificationData } from '../notifications/erasure.ts';
import { eraseOfferData } from '../offers/erasure.ts';
import { erasePayoutData } from '../payouts/erasure.ts';
import { lockLedger } from '../payouts/ledger.ts';
import { erasePostingData } from '../postings/erasure.ts';
import { eraseProfileData } from '../profiles/erasure.ts';
import { eraseShiftData } from '../shifts/erasure.ts';
import type { Actor } from './sessions.ts';

/** Messages and notes stay this long for disputes. It leaves a day of the 30 for retries. */
const RETENTION_MS = 29 * DAY_MS;
const MAX_ACCOUNTS_PER_SWEEP = 500;

/** Erases who and where the person is. Runs at deletion, and again for writes that were in flight. */
export async function eraseIdentity(trx: Transaction, actor: Actor): Promise<void> {
  await eraseProfileData(trx, actor);
  await trx.deleteFrom('availabilities').where('workerId', '=', actor.userId).execute();
}

const ERASURE_STEPS = [
  eraseIdentity,
  erasePostingData,
  eraseShiftData,
  eraseOfferData,
  eraseMessageData,
  eraseNotificationData,
  erasePayoutData,
];

function anonymiseAccount({ db, clock }: AppContext, actor: Actor): Promise<void> {
  return db.transaction().execute(async (trx) => {
    // A payout batch must not pick up bank details that this transaction is deleting.
    await lockLedger(trx);
    await trx
      .updateTable('users')
      .set({ anonymisedAt: clock.now() })
      .where('id', '=', actor.userId)
      .execute();
    for (const eraseData of ERASURE_STEPS) await eraseData(trx, actor);
  });
}

/** An account that fails is retried by the next sweep, and does not hold back the others. */
export async function anonymiseDeletedAccounts(context: AppContext): Promise<void> {
  const cutoff = new Date(context.clock.now().getTime() - RETENTION_MS);
  const accounts = await context.db
    .selectFrom('users')
    .select(['id as userId', 'role'])
    .where('deletedAt', '<=', cutoff.toISOString())
    .where('anonymisedAt', 'is', null)
    .orderBy('deletedAt')
    .limit(MAX_ACCOUNTS_PER_SWEEP)
    .execute();
  const errors: unknown[] = [];
  for (const account of accounts) {
    await anonymiseAccount(context, account).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
