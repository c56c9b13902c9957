import type { Actor } from '../accounts/sessions.ts';
import type { Transaction } from '../db/connection.ts';

/** Deletes the messages that the account wrote. The other side of each thread keeps its own. */
export async function eraseMessageData(trx: Transaction, { userId }: Actor): Promise<void> {
  await trx.deleteFrom('messages').where('senderUserId', '=', userId).execute();
}
