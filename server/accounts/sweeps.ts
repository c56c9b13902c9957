import type { AppContext } from '../context.ts';

export async function deleteExpiredCredentials({ db, clock }: AppContext): Promise<void> {
  for (const table of ['sessions', 'smsChallenges', 'authTickets'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', clock.now().toISOString()).execute();
  }
}
