import type { Actor } from '../accounts/sessions.ts';
import type { Transaction } from '../db/connection.ts';
import { buildOwnOfferCondition } from './ownership.ts';

/** Blanks the notes of the account's offers, which can name either side. */
export async function eraseOfferData(trx: Transaction, actor: Actor): Promise<void> {
  await trx.updateTable('offers').set({ note: '' }).where(buildOwnOfferCondition(actor)).execute();
}
