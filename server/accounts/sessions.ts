import type { UserRole } from '@inlay/core/rules/enums';
import { DAY_MS, HOUR_MS } from '@inlay/core/rules/time';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { AppContext } from '../context.ts';
import { defineBatchedQuery } from '../db/batched-query.ts';
import type { Database } from '../db/connection.ts';
import { formatTimestamp } from '../db/json.ts';
import type { GetParameter } from '../db/prepared-query.ts';
import { createToken, hashToken } from '../secrets.ts';

const IDLE_LIFETIME_MS = 60 * DAY_MS;
const TOTAL_LIFETIME_MS = 180 * DAY_MS;
/** Use is recorded at most this often, so that a read does not cost a write. */
const RENEWAL_INTERVAL_MS = HOUR_MS;

export interface Actor {
  userId: string;
  role: UserRole;
}

export interface Session extends Actor {
  id: string;
}

function getSessionExpiry(createdAt: Date, lastUsedAt: Date): Date {
  return new Date(
    Math.min(lastUsedAt.getTime() + IDLE_LIFETIME_MS, createdAt.getTime() + TOTAL_LIFETIME_MS),
  );
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = createToken();
  await db
    .insertInto('sessions')
    .values({
      tokenHash: hashToken(token),
      userId,
      createdAt: now,
      lastUsedAt: now,
      expiresAt: getSessionExpiry(now, now),
    })
    .execute();
  return token;
}

const selectSession = defineBatchedQuery(
  'select_session',
  { tokenHash: 'text', now: 'timestamptz' },
  (db, getParameter: GetParameter<{ tokenHash: string; now: string }>) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select((eb) =>
        jsonBuildObject({
          id: eb.ref('sessions.id'),
          userId: eb.ref('sessions.userId'),
          role: eb.ref('users.role'),
          createdAt: formatTimestamp('sessions.createdAt'),
          lastUsedAt: formatTimestamp('sessions.lastUsedAt'),
        }).as('session'),
      )
      .where('sessions.tokenHash', '=', sql<Buffer>`decode(${getParameter('tokenHash')}, 'hex')`)
      .where('sessions.expiresAt', '>', getParameter('now'))
      .where('users.suspendedAt', 'is', null)
      .where('users.deletedAt', 'is', null)
      .$asScalar(),
);

export async function findSession(context: AppContext, token: string): Promise<Session | null> {
  const now = context.clock.now();
  const row = await selectSession(context, {
    tokenHash: hashToken(token).toString('hex'),
    now: now.toISOString(),
  });
  if (!row) return null;
  if (now.getTime() - Date.parse(row.lastUsedAt) >= RENEWAL_INTERVAL_MS) {
    await context.db
      .updateTable('sessions')
      .set({ lastUsedAt: now, expiresAt: getSessionExpiry(new Date(row.createdAt), now) })
      .where('id', '=', row.id)
      .execute();
  }
  return { id: row.id, userId: row.userId, role: row.role };
}

export async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function countOtherSessions(db: Database, session: Session, now: Date) {
  const { sessionCount } = await db
    .selectFrom('sessions')
    .select((eb) => eb.fn.countAll<number>().as('sessionCount'))
    .where('userId', '=', session.userId)
    .where('id', '!=', session.id)
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirstOrThrow();
  return sessionCount;
}

export async function deleteOtherSessions(db: Database, session: Session): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', session.userId)
    .where('id', '!=', session.id)
    .execute();
}

export async function deleteAllSessions(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function deleteSessionByHash(db: Database, tokenHash: Buffer): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}
