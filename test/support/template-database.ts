import { dropDatabase, ensureDatabase } from '@inlay/dev/database';
import { migrateDatabase } from '@inlay/server/db/migrate';
import { generateDatabaseUrl } from './database-url.ts';

/** Migrates one database for the whole run. Each test file clones it. */
export default async function createTemplateDatabase({ provide }) {
  const templateUrl = generateDatabaseUrl();
  await ensureDatabase(templateUrl);
  await migrateDatabase(templateUrl);
  provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
