import type { Actor } from '../accounts/sessions.ts';
import type { Transaction } from '../db/connection.ts';

export async function eraseNotificationData(trx: Transaction, { userId }: Actor): Promise<void> {
  for (const table of ['notifications', 'mutedCategories', 'deviceTokens'] as const) {
    await trx.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await trx.deleteFrom('postingNoticeStates').where('workerId', '=', userId).execute();
}
