import type { Page, PageQuery } from '@inlay/core/api/endpoint';
import type { Message } from '@inlay/core/api/messages';
import { DAY_MS, MINUTE_MS } from '@inlay/core/rules/time';
import type { Actor } from '../accounts/sessions.ts';
import type { AppContext } from '../context.ts';
import type { Database } from '../db/connection.ts';
import { ApiError, createNotFoundError } from '../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../http/rate-limits.ts';
import { selectSequencePage } from '../http/sequence-pagination.ts';
import { queueNotifications } from '../notifications/queue.ts';
import { assertThreadMember, lockThread } from './threads.ts';

export const MESSAGE_RATE_LIMIT: RateLimit = {
  name: 'messages_per_user',
  maxCount: 300,
  windowMs: MINUTE_MS,
};
const DAILY_MESSAGE_LIMIT: RateLimit = { name: 'daily_messages', maxCount: 2000, windowMs: DAY_MS };

const MESSAGE_COLUMNS = [
  'id',
  'threadShiftId',
  'senderUserId',
  'body',
  'sentAt',
  'readAt',
] as const;

export async function listMessages(
  db: Database,
  actor: Actor,
  shiftId: string,
  query: PageQuery,
): Promise<Page<Message>> {
  await assertThreadMember(db, actor, shiftId);
  const messages = db
    .selectFrom('messages')
    .select(MESSAGE_COLUMNS)
    .where('threadShiftId', '=', shiftId);
  return selectSequencePage(messages, 'sequence', query);
}

/** Idempotent on `id`: a retry returns the stored message and notifies nobody. */
export async function sendMessage(
  context: AppContext,
  actor: Actor,
  shiftId: string,
  { id, body }: Pick<Message, 'id' | 'body'>,
): Promise<Message> {
  await consumeRateLimit(context, MESSAGE_RATE_LIMIT, actor.userId);
  return context.db.transaction().execute(async (trx) => {
    const { counterpartId, counterpartDeletedAt } = await lockThread(trx, actor, shiftId);
    const now = context.clock.now();
    const values = { id, body, threadShiftId: shiftId, senderUserId: actor.userId };
    const storedMessage = await trx
      .selectFrom('messages')
      .select(MESSAGE_COLUMNS)
      .where((eb) => eb.and(values))
      .executeTakeFirst();
    if (storedMessage) return storedMessage;
    if (counterpartDeletedAt) {
      throw new ApiError('thread_closed', `The other account of thread ${shiftId} is deleted`);
    }

    await consumeRateLimit(context, DAILY_MESSAGE_LIMIT, actor.userId, { trx });
    const message = await trx
      .insertInto('messages')
      .values({ ...values, sentAt: now })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning(MESSAGE_COLUMNS)
      .executeTakeFirstOrThrow(
        () => new ApiError('message_id_reused', `id=${id} belongs to a different message`),
      );
    // The notification list keeps one entry for each thread.
    const notification = { userId: counterpartId, type: 'message', shiftId } as const;
    await trx
      .deleteFrom('notifications')
      .where((eb) => eb.and(notification))
      .execute();
    await queueNotifications(trx, [notification], now);
    return message;
  });
}

/** A message that arrived after `lastMessageId` stays unread, and so does its notification. */
export function markThreadRead(
  { db, clock }: AppContext,
  actor: Actor,
  shiftId: string,
  lastMessageId: string,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await lockThread(trx, actor, shiftId);
    const readAt = clock.now();
    const { sequence } = await trx
      .selectFrom('messages')
      .select('sequence')
      .where((eb) => eb.and({ id: lastMessageId, threadShiftId: shiftId }))
      .executeTakeFirstOrThrow(() => createNotFoundError('Message', lastMessageId));
    const unreadMessageIds = trx
      .selectFrom('messages')
      .select('id')
      .where((eb) => eb.and({ recipientUserId: actor.userId, threadShiftId: shiftId }))
      .where('readAt', 'is', null);
    await trx
      .updateTable('messages')
      .set({ readAt })
      .where('id', 'in', unreadMessageIds.where('sequence', '<=', sequence))
      .execute();
    await trx
      .updateTable('notifications')
      .set({ readAt })
      .where((eb) => eb.and({ userId: actor.userId, type: 'message', shiftId }))
      .where('readAt', 'is', null)
      .where((eb) => eb.not(eb.exists(unreadMessageIds)))
      .execute();
  });
}
