import type { Clock } from '@inlay/server/services';
import pg from 'pg';
import { runStatement } from '../database.ts';

/** A clock that follows real time until it is held at an instant. */
export class AdjustableClock implements Clock {
  private heldAt: Date | null = null;

  now(): Date {
    return new Date(this.heldAt ?? Date.now());
  }

  setTime(instant: Date | string | null): void {
    this.heldAt = instant === null ? null : new Date(instant);
  }
}

// The held instant is stored in the database so that every dev server and operator command shares it.

export async function storeHeldTime(databaseUrl: string, instant: string | null): Promise<void> {
  await runStatement(
    databaseUrl,
    `with stored as (update dev.clock set held_at = $1) select pg_notify('dev_clock', coalesce($1, ''))`,
    [instant],
  );
}

export async function loadHeldTime(databaseUrl: string): Promise<string | null> {
  await runStatement(
    databaseUrl,
    `select pg_advisory_xact_lock(hashtext('dev_clock'));
     create schema if not exists dev;
     create table if not exists dev.clock as select null::text as held_at`,
  );
  const result = await runStatement(databaseUrl, 'select held_at from dev.clock');
  return (result.rows[0] as { held_at: string | null }).held_at;
}

/** Keeps `clock` in step with changes made through other dev servers. */
export async function subscribeToHeldTime(
  databaseUrl: string,
  clock: AdjustableClock,
): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl });
  client.on('error', () =>
    console.warn(
      "The dev clock's database connection was lost; it no longer follows other servers.",
    ),
  );
  client.on('notification', ({ payload }) => clock.setTime(payload || null));
  await client.connect();
  await client.query('listen dev_clock');
}
