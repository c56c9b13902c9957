import type { Page, PageQuery } from '@inlay/core/api/endpoint';
import type { Thread } from '@inlay/core/api/messages';
import { sql } from 'kysely';
import type { Actor } from '../accounts/sessions.ts';
import type { Database, Transaction } from '../db/connection.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { selectSequencePage } from '../http/sequence-pagination.ts';

const MEMBER_COLUMNS = {
  worker: { own: 'threads.workerUserId', counterpart: 'threads.clinicUserId' },
  clinic: { own: 'threads.clinicUserId', counterpart: 'threads.workerUserId' },
} as const;

function selectOwnThreads(db: Database, { userId, role }: Actor) {
  return db.selectFrom('threads').where(MEMBER_COLUMNS[role].own, '=', userId);
}

function selectUnreadCount(db: Database, userId: string) {
  return db
    .selectFrom('messages')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('recipientUserId', '=', userId)
    .where('readAt', 'is', null);
}

function selectThreadDetails(db: Database, actor: Actor) {
  const isWorker = actor.role === 'worker';
  return selectOwnThreads(db, actor)
    .innerJoin('shifts', 'shifts.id', 'threads.shiftId')
    .innerJoin('postings', 'postings.id', 'shifts.postingId')
    .innerJoin('clinics', 'clinics.id', 'shifts.clinicId')
    .innerJoin('workerProfiles', 'workerProfiles.userId', 'shifts.workerId')
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('messages')
          .select(['body', 'sentAt'])
          .whereRef('threadShiftId', '=', 'threads.shiftId')
          .orderBy('messages.sequence', 'desc')
          .limit(1)
          .as('lastMessage'),
      (join) => join.onTrue(),
    )
    .select((eb) => [
      'shifts.id',
      'postings.date',
      'postings.startTime as start',
      'postings.endTime as end',
      'lastMessage.body as lastMessageBody',
      'lastMessage.sentAt as lastMessageSentAt',
      eb.ref(isWorker ? 'clinics.name' : 'workerProfiles.displayName').as('counterpartName'),
      sql<string | null>`${isWorker ? null : eb.ref('workerProfiles.photoId')}::uuid`.as(
        'counterpartPhotoId',
      ),
      selectUnreadCount(db, actor.userId)
        .where('threadShiftId', '=', eb.ref('threads.shiftId'))
        .$asScalar()
        .$notNull()
        .as('unreadCount'),
    ]);
}

export function listThreads(db: Database, actor: Actor, query: PageQuery): Promise<Page<Thread>> {
  return selectSequencePage(selectThreadDetails(db, actor), 'threads.lastSequence', query);
}

export function getThread(db: Database, actor: Actor, shiftId: string): Promise<Thread> {
  return selectThreadDetails(db, actor)
    .where('threads.shiftId', '=', shiftId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Thread', shiftId));
}

export function countUnreadMessages(db: Database, userId: string): Promise<{ count: number }> {
  return selectUnreadCount(db, userId).executeTakeFirstOrThrow();
}

export async function assertThreadMember(
  db: Database,
  actor: Actor,
  shiftId: string,
): Promise<void> {
  await selectOwnThreads(db, actor)
    .select('shiftId')
    .where('shiftId', '=', shiftId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Thread', shiftId));
}

/** Serializes the writes to one of the actor's threads. */
export function lockThread(trx: Transaction, actor: Actor, shiftId: string) {
  return selectOwnThreads(trx, actor)
    .innerJoin('users', 'users.id', MEMBER_COLUMNS[actor.role].counterpart)
    .select(['users.id as counterpartId', 'users.deletedAt as counterpartDeletedAt'])
    .where('threads.shiftId', '=', shiftId)
    .forNoKeyUpdate('threads')
    .executeTakeFirstOrThrow(() => createNotFoundError('Thread', shiftId));
}
