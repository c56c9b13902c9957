import { createContext, type AppContext } from '@inlay/server/context';
import { migrateDatabase } from '@inlay/server/db/migrate';
import { createMailService } from '@inlay/server/mail/smtp';
import { parseSettings, SettingsError } from '@inlay/server/settings';
import { DatabaseSetupError, ensureDatabase } from '../database.ts';
import { AdjustableClock, loadHeldTime } from './clock.ts';
import { createFakeGateways, createOutbox, type Outbox } from './outbox.ts';
import { getDevEnvironment } from './settings.ts';

export interface DevContext extends AppContext {
  clock: AdjustableClock;
  outbox: Outbox;
}

/** Builds the server's context with the fake clock and gateways. Mail uses `SMTP_URL` if it is set. */
export function createDevContext(environment: NodeJS.ProcessEnv): DevContext {
  const settings = parseSettings(environment);
  const clock = new AdjustableClock();
  const outbox = createOutbox();
  const gateways = createFakeGateways(outbox);
  const mailService = createMailService(settings) ?? gateways.mailService;
  return { ...createContext(settings, { ...gateways, mailService, clock }), clock, outbox };
}

/** Creates and migrates the dev database. Exits with instructions if that is not possible. */
export async function prepareDevContext(): Promise<DevContext> {
  try {
    const context = createDevContext(getDevEnvironment());
    const databaseUrl = context.settings.DATABASE_URL;
    await ensureDatabase(databaseUrl);
    await migrateDatabase(databaseUrl);
    context.clock.setTime(await loadHeldTime(databaseUrl));
    return context;
  } catch (error) {
    if (!(error instanceof DatabaseSetupError || error instanceof SettingsError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
