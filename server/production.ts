import type { AppContext } from './context.ts';
import type { Clock } from './services.ts';
import { SettingsError } from './settings.ts';

export const SYSTEM_CLOCK: Clock = { now: () => new Date() };

/** The message omits the URL itself, which can hold a password. */
export async function assertDatabaseReachable({ pool }: AppContext): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SettingsError(`Cannot connect to the database at DATABASE_URL: ${message || code}`);
  }
}
