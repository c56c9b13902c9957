import { buildApp } from './app.ts';
import { createContext } from './context.ts';
import { migrateDatabase } from './db/migrate.ts';
import { loadGateways } from './gateways.ts';
import { createMailService } from './mail/smtp.ts';
import { assertDatabaseReachable, SYSTEM_CLOCK } from './production.ts';
import { startServer, stopOnSignals } from './server.ts';
import { parseProductionSettings, SettingsError } from './settings.ts';

try {
  const settings = parseProductionSettings(process.env);
  const context = createContext(settings, {
    ...(await loadGateways(settings.GATEWAY_MODULE)),
    clock: SYSTEM_CLOCK,
    mailService: createMailService(settings),
  });
  await assertDatabaseReachable(context);
  await migrateDatabase(settings.DATABASE_URL);
  stopOnSignals(await startServer(await buildApp(context), context));
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exit(1);
}
