import { sql } from 'kysely';
import type { Database, Transaction } from '../db/connection.ts';
import type { AuditDetails } from './tables.ts';

interface AuditEntry {
  action: string;
  userIds?: string[];
  details?: AuditDetails;
  reason?: string;
}

/** Call it inside `runOperatorTransaction`, which supplies the actor and the time. */
export async function recordAuditEntry(trx: Transaction, entry: AuditEntry): Promise<void> {
  await trx.insertInto('auditEntries').values(entry).execute();
}

function matchUser(userId: string) {
  return sql<boolean>`user_ids @> array[${userId}::uuid]`;
}

export function listAuditEntries(db: Database, limit: number, userId?: string) {
  const entries = db.selectFrom('auditEntries').selectAll().orderBy('id', 'desc').limit(limit);
  return (userId ? entries.where(matchUser(userId)) : entries).execute();
}

export async function eraseAuditReasons(trx: Transaction, userId: string): Promise<void> {
  await trx.updateTable('auditEntries').set({ reason: null }).where(matchUser(userId)).execute();
}
