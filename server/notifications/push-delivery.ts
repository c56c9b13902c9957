import { CATEGORY_BY_TYPE, type NotificationCategory } from '@inlay/core/rules/notification-types';
import { isWithinQuietHours } from '@inlay/core/rules/posting-notices';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import type { PushMessage, PushResult } from '../services.ts';
import { awaitWithTimeout } from '../timeout.ts';
import { selectNotificationDetails, type NotificationRow } from './details.ts';
import { buildPushMessage } from './push-message.ts';

const SEND_TIMEOUT_MS = 15_000;
const RETRY_DELAYS_SECONDS = [2, 5, 15, 30, 60, 300, 900, 3600, 10_800];

export type PushTaskName = 'send_pushes' | 'send_bulk_pushes';

export interface PushJob {
  /** Rows of `notifications` as the `queue_pushes` trigger copied them, with SQL column names. */
  notifications: { id: number }[];
  /** Set on a retry, which goes only to the devices that the previous attempt missed. */
  retry?: { count: number; messageKeys: string[] };
}

function getMessageKey({ collapseId, token }: PushMessage): string {
  return `${collapseId} ${token}`;
}

/** Devices, languages and switches are read at each attempt, so a retry honours a sign-out. */
async function buildJobMessages({ db, clock }: AppContext, job: PushJob): Promise<PushMessage[]> {
  const now = clock.now();
  const jobRows = sql<NotificationRow>`
    json_populate_recordset(null::notifications, ${JSON.stringify(job.notifications)})`;
  const rows = await selectNotificationDetails(db, jobRows)
    .innerJoin('deviceTokens', 'deviceTokens.userId', 'users.id')
    .innerJoin('sessions', 'sessions.id', 'deviceTokens.sessionId')
    .select([
      'deviceTokens.token',
      'deviceTokens.platform',
      sql<NotificationCategory[]>`
        array(select category from muted_categories where user_id = users.id)`.as('muted'),
    ])
    .where('sessions.expiresAt', '>', now.toISOString())
    .where('users.deletedAt', 'is', null)
    .where((eb) =>
      eb('users.suspendedAt', 'is', null).or('notifications.type', '=', 'account_suspended'),
    )
    .orderBy('notifications.id')
    .execute();
  const retryKeys = job.retry && new Set(job.retry.messageKeys);
  return rows
    .filter(({ type, muted }) => !muted.includes(CATEGORY_BY_TYPE[type]))
    .filter(({ type }) => type !== 'new_posting' || !isWithinQuietHours(now))
    .map(buildPushMessage)
    .filter((message) => !retryKeys || retryKeys.has(getMessageKey(message)));
}

async function callGateway(
  { pushSender, logger }: AppContext,
  messages: PushMessage[],
): Promise<PushResult[]> {
  try {
    const results = await awaitWithTimeout(pushSender.send(messages), SEND_TIMEOUT_MS);
    return messages.map((_, index) => results[index] ?? 'retry');
  } catch (error) {
    logger.warn({ err: error, messageCount: messages.length }, 'Push gateway failed');
    return messages.map(() => 'retry');
  }
}

async function queueRetry(
  { db, logger }: AppContext,
  taskName: PushTaskName,
  job: PushJob,
  failedMessages: PushMessage[],
): Promise<void> {
  const retryCount = job.retry?.count ?? 0;
  const delaySeconds = RETRY_DELAYS_SECONDS[retryCount];
  if (delaySeconds === undefined) {
    logger.error({ messageCount: failedMessages.length, retryCount }, 'Pushes dropped');
    return;
  }
  const failedIds = new Set(failedMessages.map((message) => message.data.notificationId));
  const retryJob: PushJob = {
    notifications: job.notifications.filter(({ id }) => failedIds.has(id)),
    retry: { count: retryCount + 1, messageKeys: failedMessages.map(getMessageKey) },
  };
  // graphile-worker compares run_at with the database's clock.
  await sql`
    select from graphile_worker.add_job(
      ${taskName}, ${JSON.stringify(retryJob)},
      run_at => now() + make_interval(secs => ${delaySeconds})
    )`.execute(db);
}

export async function sendPushes(
  context: AppContext,
  taskName: PushTaskName,
  job: PushJob,
): Promise<void> {
  const messages = await buildJobMessages(context, job);
  if (messages.length === 0) return;
  const results = await callGateway(context, messages);

  const deadTokens = messages
    .filter((_, index) => results[index] === 'dead_token')
    .map((message) => message.token);
  if (deadTokens.length > 0) {
    await context.db.deleteFrom('deviceTokens').where('token', 'in', deadTokens).execute();
  }
  const failedMessages = messages.filter((_, index) => results[index] === 'retry');
  if (failedMessages.length > 0) await queueRetry(context, taskName, job, failedMessages);
}
