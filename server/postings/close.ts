import { sql } from 'kysely';
import { lockPostingApplications } from '../bookings/locks.ts';
import { expireApplications } from '../bookings/outcomes.ts';
import type { Transaction } from '../db/connection.ts';
import { lockClinic } from '../profiles/pair.ts';

/** Stops postings from taking applications. The caller holds their locks. */
export async function endPostings(
  trx: Transaction,
  postingIds: string[],
  status: 'closed' | 'cancelled',
  now: Date,
): Promise<void> {
  const anyPostingId = trx.fn.any(sql.val(postingIds));
  const applications = await lockPostingApplications(trx, postingIds);
  await trx.updateTable('postings').set({ status }).where('id', '=', anyPostingId).execute();
  await trx.deleteFrom('invitations').where('postingId', '=', anyPostingId).execute();
  await expireApplications(
    trx,
    applications.filter((application) => application.status === 'applied'),
    'closed',
    now,
  );
}

/** Also closes filled postings, which a cancellation would otherwise open again. Bookings stay. */
export async function closeClinicPostings(
  trx: Transaction,
  clinicId: string,
  now: Date,
): Promise<void> {
  await lockClinic(trx, clinicId);
  const postings = await trx
    .selectFrom('postings')
    .select('id')
    .where('clinicId', '=', clinicId)
    .where((eb) =>
      eb('status', '=', 'open').or(
        eb('status', '=', 'filled').and('startsAt', '>', now.toISOString()),
      ),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const postingIds = postings.map((posting) => posting.id);
  await endPostings(trx, postingIds, 'closed', now);
}
