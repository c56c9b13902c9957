import { userInfo } from 'node:os';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import type { Transaction } from '../db/connection.ts';

export type OperatorContext = Pick<AppContext, 'db' | 'clock' | 'settings'>;

/** A refusal that the command line prints without a stack trace. */
export class OperatorError extends Error {}

/** Runs `operation` in a transaction whose triggers and views know the operator and the time. */
export function runOperatorTransaction<Result>(
  { db, clock, settings }: OperatorContext,
  operation: (trx: Transaction) => Promise<Result>,
): Promise<Result> {
  const actor = settings.OPERATOR_NAME ?? userInfo().username;
  return db.transaction().execute(async (trx) => {
    await sql`select
      set_config('inlay.actor', ${actor}, true),
      set_config('inlay.now', ${clock.now().toISOString()}, true)
    `.execute(trx);
    return operation(trx);
  });
}
