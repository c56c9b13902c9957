import { randomBytes } from 'node:crypto';
import { getDevDatabaseUrl, replaceDatabaseName } from '@inlay/dev/database';

/** Returns the URL of a new, uniquely named database on the dev PostgreSQL server. */
export function generateDatabaseUrl() {
  return replaceDatabaseName(getDevDatabaseUrl(), `inlay_test_${randomBytes(6).toString('hex')}`);
}
