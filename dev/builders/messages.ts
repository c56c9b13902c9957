import { randomUUID } from 'node:crypto';
import type { Tables } from '@inlay/server/db/tables';
import type { Insertable } from 'kysely';
import type { BuilderContext } from './accounts.ts';

/** By default unread and sent now. It notifies nobody. */
export async function insertMessage(
  { db, clock }: BuilderContext,
  sender: { userId: string },
  shift: { id: string },
  columns: Partial<Insertable<Tables['messages']>> & { body: string },
): Promise<void> {
  await db
    .insertInto('messages')
    .values({
      id: randomUUID(),
      threadShiftId: shift.id,
      senderUserId: sender.userId,
      sentAt: clock.now(),
      ...columns,
    })
    .execute();
}
