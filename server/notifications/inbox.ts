import type { Page, ParsedInput } from '@inlay/core/api/endpoint';
import type { listNotificationsEndpoint, Notification } from '@inlay/core/api/notifications';
import { DAY_MS } from '@inlay/core/rules/time';
import type { AppContext } from '../context.ts';
import { processInBatches } from '../db/batches.ts';
import type { Database } from '../db/connection.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { selectSequencePage } from '../http/sequence-pagination.ts';
import { selectNotificationDetails } from './details.ts';
import { renderNotification } from './render.ts';

const RETENTION_MS = 90 * DAY_MS;

export async function listNotifications(
  db: Database,
  userId: string,
  query: ParsedInput<typeof listNotificationsEndpoint>['query'],
): Promise<Page<Notification>> {
  const notifications = selectNotificationDetails(db).where('notifications.userId', '=', userId);
  const { items, nextCursor } = await selectSequencePage(
    query.filter === 'unread'
      ? notifications.where('notifications.readAt', 'is', null)
      : notifications,
    'notifications.id',
    query,
  );
  return {
    items: items.map((item) => ({ ...item, ...renderNotification(item, query.language) })),
    nextCursor,
  };
}

export function countUnreadNotifications(db: Database, userId: string): Promise<{ count: number }> {
  return db
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
}

export async function markNotificationRead(
  { db, clock }: AppContext,
  userId: string,
  { id, includeOlder }: { id: number; includeOlder: boolean },
): Promise<void> {
  await db
    .selectFrom('notifications')
    .select('id')
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirstOrThrow(() => createNotFoundError('Notification', String(id)));
  await db
    .updateTable('notifications')
    .set({ readAt: clock.now() })
    .where('userId', '=', userId)
    .where('id', includeOlder ? '<=' : '=', id)
    .where('readAt', 'is', null)
    .execute();
}

export function deleteOldNotifications({ db, clock }: AppContext): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - RETENTION_MS).toISOString();
  return processInBatches(async (batchSize) => {
    const oldIds = db
      .selectFrom('notifications')
      .select('id')
      .where('createdAt', '<', cutoff)
      .limit(batchSize)
      .forUpdate()
      .skipLocked();
    const result = await db
      .deleteFrom('notifications')
      .where('id', 'in', oldIds)
      .executeTakeFirst();
    return Number(result.numDeletedRows);
  });
}
