import type { AppContext } from '@inlay/server/context';
import { sql } from 'kysely';
import { insertSampleAccounts, type SampleDataStep } from './accounts.ts';
import { insertSampleBookings } from './bookings.ts';
import { insertSampleMessages } from './messages.ts';
import { insertSamplePayouts } from './payouts.ts';
import { insertSampleReviews } from './reviews.ts';
import { insertSampleShifts } from './shifts.ts';

const STEPS: SampleDataStep[] = [
  insertSampleBookings,
  insertSampleShifts,
  insertSampleReviews,
  insertSampleMessages,
  insertSamplePayouts,
];

/** Fills an empty database with made-up data dated from today. A database in use is left alone. */
export function loadSampleData({ db, clock, settings }: AppContext): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await sql`select pg_advisory_xact_lock(hashtext('sample_data'))`.execute(trx);
    const existingUser = await trx.selectFrom('users').select('id').limit(1).executeTakeFirst();
    if (existingUser) return;
    const context = { db: trx, clock, settings };
    const accounts = await insertSampleAccounts(context);
    for (const runStep of STEPS) await runStep(context, accounts);
  });
}
