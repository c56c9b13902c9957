import type { Database } from '../db/connection.ts';
import type { Session } from './sessions.ts';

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
