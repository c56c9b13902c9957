import { userInfo } from 'node:os';
import pg from 'pg';

const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];
const MISSING_DATABASE_CODE = '3D000';

export class DatabaseSetupError extends Error {}

/** `DATABASE_URL`, or the `inlay_dev` database on localhost as the current user. */
export function getDevDatabaseUrl(): string {
  const userName = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL || `postgres://${userName}@localhost:5432/inlay_dev`;
}

/** Returns the URL of another database on the same server. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function runStatement(
  databaseUrl: string,
  statement: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  const template = pg.escapeIdentifier(templateUrl ? getDatabaseName(templateUrl) : 'template0');
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `create database ${name} template ${template} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${name} with (force)`,
  );
}

function describeConnectionFailure(databaseUrl: string, error: pg.DatabaseError): string {
  const url = new URL(databaseUrl);
  url.password = '';
  return [
    `Cannot use PostgreSQL at ${url.href}: ${error.message || error.code}`,
    '',
    'Start a PostgreSQL server (15 or later), then run this command again. To use another server or',
    'account, set DATABASE_URL. The account must be allowed to create databases. For example:',
    '',
    '  export DATABASE_URL=postgres://postgres:PASSWORD@localhost:5432/inlay_dev',
  ].join('\n');
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== MISSING_DATABASE_CODE) throw error;
    await createDatabase(databaseUrl);
  }
}

/** Creates the database if it is missing, or explains what to do when the server is unusable. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl).catch((error: pg.DatabaseError) => {
    // Another process created it first.
    if (DUPLICATE_DATABASE_CODES.includes(error.code ?? '')) return;
    throw new DatabaseSetupError(describeConnectionFailure(databaseUrl, error));
  });
}
