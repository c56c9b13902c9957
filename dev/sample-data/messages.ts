import { DAY_MS, HOUR_MS, MINUTE_MS } from '@inlay/core/rules/time';
import type { Tables } from '@inlay/server/db/tables';
import { sql, type Insertable } from 'kysely';
import type { BuilderContext } from '../builders/accounts.ts';
import { insertMessage } from '../builders/messages.ts';
import type { SampleAccounts, SampleDataStep } from './accounts.ts';
import { SAMPLE_CONVERSATIONS, type SampleConversation } from './conversations.ts';

const REPLY_DELAY_MS = 17 * MINUTE_MS;
/** A longer conversation began the day before. */
const MAX_LINES_PER_DAY = 3;

type SampleNotification = Insertable<Tables['notifications']> & { createdAt: Date };

function findLatestShift(
  { db }: BuilderContext,
  { worker, clinic }: SampleAccounts,
  { testLogins, shiftStatus }: SampleConversation,
) {
  return db
    .selectFrom('shifts')
    .innerJoin('threads', 'threads.shiftId', 'shifts.id')
    .select(['shifts.id', 'shifts.startsAt', 'shifts.endsAt', 'workerUserId', 'clinicUserId'])
    .where('workerUserId', testLogins.includes('worker') ? '=' : '!=', worker.userId)
    .where('clinicUserId', testLogins.includes('clinic') ? '=' : '!=', clinic.userId)
    .where('shifts.status', '=', shiftStatus)
    .orderBy('shifts.startsAt', 'desc')
    .executeTakeFirstOrThrow();
}

/** Returns the notifications that the conversation and its shift would have caused. */
async function insertConversation(
  context: BuilderContext,
  accounts: SampleAccounts,
  conversation: SampleConversation,
  latestEndMs: number,
): Promise<SampleNotification[]> {
  const { lines, unreadCount, shiftStatus } = conversation;
  const shift = await findLatestShift(context, accounts, conversation);
  const { id: shiftId, workerUserId, clinicUserId } = shift;
  const isBooked = shiftStatus === 'booked';
  const endMs = Math.min(
    latestEndMs,
    isBooked ? Date.parse(shift.startsAt) - HOUR_MS : Date.parse(shift.endsAt) + HOUR_MS,
  );

  for (const [index, [sender, body]] of lines.entries()) {
    const laterLineCount = lines.length - 1 - index;
    const dayCount = Math.floor(laterLineCount / MAX_LINES_PER_DAY);
    const sentAt = new Date(endMs - laterLineCount * REPLY_DELAY_MS - dayCount * DAY_MS);
    const userId = sender === 'worker' ? workerUserId : clinicUserId;
    const readAt = laterLineCount < unreadCount ? null : sentAt;
    await insertMessage(context, { userId }, shift, { body, sentAt, readAt });
  }

  const createdAt = new Date(isBooked ? endMs - 2 * DAY_MS : shift.endsAt);
  const type = isBooked ? 'application_accepted' : 'shift_completed';
  const notifications: SampleNotification[] = [
    { userId: workerUserId, type, shiftId, createdAt, readAt: createdAt },
  ];
  if (unreadCount > 0) {
    const userId = lines.at(-1)?.[0] === 'worker' ? clinicUserId : workerUserId;
    notifications.push({ userId, type: 'message', shiftId, createdAt: new Date(endMs) });
  }
  return notifications;
}

/** What the test logins have yet to answer. */
async function listOpenRequestNotifications(
  { db }: BuilderContext,
  { worker, clinic }: SampleAccounts,
): Promise<SampleNotification[]> {
  const changeRequests = await db
    .selectFrom('changeRequests')
    .innerJoin('shifts', 'shifts.id', 'changeRequests.shiftId')
    .select(['changeRequests.shiftId', 'changeRequests.createdAt'])
    .where('shifts.workerId', '=', worker.userId)
    .where('changeRequests.state', '=', 'pending')
    .execute();
  const applications = await db
    .selectFrom('applications')
    .innerJoin('postings', 'postings.id', 'applications.postingId')
    .distinctOn('applications.postingId')
    .select(['applications.postingId', 'applications.createdAt'])
    .where('postings.clinicId', '=', clinic.clinicId)
    .where('applications.status', '=', 'applied')
    .execute();
  return [
    ...changeRequests.map(
      (row) => ({ ...row, userId: worker.userId, type: 'change_requested' }) as const,
    ),
    ...applications.map(
      (row) => ({ ...row, userId: clinic.userId, type: 'application_received' }) as const,
    ),
  ].map((row) => ({ ...row, createdAt: new Date(row.createdAt) }));
}

/** Numbers the threads as if their shifts and messages had been inserted as they happened. */
async function renumberThreads({ db }: BuilderContext): Promise<void> {
  await sql`
    update threads set last_sequence = ordered.sequence
    from (
      select id, nextval('message_sequence') as sequence
      from shifts
      order by
        (select max(sent_at) from messages where thread_shift_id = shifts.id) nulls first, starts_at
    ) ordered
    where ordered.id = threads.shift_id`.execute(db);
}

export const insertSampleMessages: SampleDataStep = async (context, accounts) => {
  const { db, clock } = context;
  const notifications = await listOpenRequestNotifications(context, accounts);
  for (const [index, conversation] of SAMPLE_CONVERSATIONS.entries()) {
    const latestEndMs = clock.now().getTime() - REPLY_DELAY_MS * (1 + 2 * index);
    notifications.push(...(await insertConversation(context, accounts, conversation, latestEndMs)));
  }
  notifications.sort((first, second) => first.createdAt.getTime() - second.createdAt.getTime());
  await db.insertInto('notifications').values(notifications).execute();
  await renumberThreads(context);
  // The sample postings are the market as it stands, so nobody is told of them as new.
  await db.deleteFrom('postingAnnouncements').execute();
};
