import type { AppContext } from '../context.ts';

const EXPIRING_TABLES = [
  'sessions',
  'smsChallenges',
  'authTickets',
  'accountCodes',
  'securityNotices',
] as const;

export async function deleteExpiredCredentials({ db, clock }: AppContext): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await db.deleteFrom(table).where('expiresAt', '<=', clock.now().toISOString()).execute();
  }
}
