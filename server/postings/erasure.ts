import type { Actor } from '../accounts/sessions.ts';
import type { Transaction } from '../db/connection.ts';
import { selectOwnClinicId } from '../profiles/clinics.ts';

/** Removes the account's invitations, and a clinic's free text. The terms stay for the ledger. */
export async function erasePostingData(trx: Transaction, actor: Actor): Promise<void> {
  if (actor.role === 'worker') {
    await trx.deleteFrom('invitations').where('workerId', '=', actor.userId).execute();
    return;
  }
  const clinicId = selectOwnClinicId(actor.userId);
  const lockedPostingIds = trx
    .selectFrom('postings')
    .select('id')
    .where('clinicId', '=', clinicId)
    .where('duties', '!=', '')
    .orderBy('id')
    .forNoKeyUpdate();
  await trx
    .updateTable('postings')
    .set({ duties: '' })
    .where('id', 'in', lockedPostingIds)
    .execute();
  await trx.deleteFrom('invitations').where('clinicId', '=', clinicId).execute();
  await trx.deleteFrom('postingRequests').where('clinicId', '=', clinicId).execute();
}
