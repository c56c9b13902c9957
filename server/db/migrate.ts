import { Logger, runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import pg from 'pg';
import { MIGRATION_SCRIPTS } from './migrations/index.ts';

function createMigration(script: string): Migration {
  return {
    async up(db) {
      await sql.raw(script).execute(db);
    },
  };
}

/** Applies the `scripts` that the database lacks. An advisory lock serializes concurrent runs. */
export async function migrateDatabase(
  connectionString: string,
  scripts = MIGRATION_SCRIPTS,
): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(scripts).map(([name, script]) => [name, createMigration(script)]),
  );
  const db = new Kysely({
    dialect: new PostgresDialect({ pool: new pg.Pool({ connectionString }) }),
  });
  try {
    await db.connection().execute(async (lockConnection) => {
      await sql`select pg_advisory_lock(hashtext('inlay_migrations'))`.execute(lockConnection);
      await runMigrations({ connectionString, logger: new Logger(() => () => {}) });
      const migrator = new Migrator({
        db,
        provider: { getMigrations: () => Promise.resolve(migrations) },
      });
      const { error } = await migrator.migrateToLatest();
      if (error) throw new Error('Database migration failed', { cause: error });
    });
  } finally {
    // Closing the connections releases the advisory lock.
    await db.destroy();
  }
}
