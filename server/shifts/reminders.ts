import { EVENING_REMINDER_TIME } from '@inlay/core/rules/applications';
import { addDaysToDate, getJapanDate, HOUR_MS, toInstant } from '@inlay/core/rules/time';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { AppContext } from '../context.ts';
import { processInBatches } from '../db/batches.ts';
import { buildDateCondition } from '../db/date-range.ts';
import type { Tables } from '../db/tables.ts';
import { queueNotifications } from '../notifications/queue.ts';

const CONFIRMATION_REMINDER_DELAY_MS = HOUR_MS;

const REMINDERS = {
  shift_reminder: { recipientColumn: 'shifts.workerId', sentAtColumn: 'workerRemindedAt' },
  confirmation_reminder: {
    recipientColumn: 'clinics.ownerUserId',
    sentAtColumn: 'clinicRemindedAt',
  },
} as const;

const eb = expressionBuilder<Tables, 'shifts'>();

/** Sends the reminder once for each booked shift that satisfies `isDue`. */
function sendReminders(
  { db, clock }: AppContext,
  type: keyof typeof REMINDERS,
  isDue: Expression<SqlBool>,
): Promise<void> {
  const { recipientColumn, sentAtColumn } = REMINDERS[type];
  return processInBatches((batchSize) =>
    db.transaction().execute(async (trx) => {
      const reminders = await trx
        .selectFrom('shifts')
        .innerJoin('clinics', 'clinics.id', 'shifts.clinicId')
        .select(({ ref }) => ['shifts.id as shiftId', ref(recipientColumn).as('userId')])
        .where('shifts.status', '=', 'booked')
        .where(sentAtColumn, 'is', null)
        .where(isDue)
        .limit(batchSize)
        .forNoKeyUpdate('shifts')
        .skipLocked()
        .execute();
      if (reminders.length === 0) return 0;
      const now = clock.now();
      const shiftIds = reminders.map((reminder) => reminder.shiftId);
      await trx.updateTable('shifts').set(sentAtColumn, now).where('id', 'in', shiftIds).execute();
      await queueNotifications(
        trx,
        reminders.map((reminder) => ({ ...reminder, type })),
        now,
      );
      return reminders.length;
    }),
  );
}

/** A shift booked later that same evening gets no reminder: the worker has just been told of it. */
export async function remindWorkersOfTomorrow(context: AppContext): Promise<void> {
  const now = context.clock.now();
  const today = getJapanDate(now);
  const dueAt = toInstant(today, EVENING_REMINDER_TIME);
  if (now < dueAt) return;
  const tomorrow = addDaysToDate(today, 1);
  await sendReminders(
    context,
    'shift_reminder',
    eb.and([
      buildDateCondition('shifts.startsAt', tomorrow),
      eb('shifts.createdAt', '<', dueAt.toISOString()),
    ]),
  );
}

export function remindClinicsToConfirm(context: AppContext): Promise<void> {
  const latestEnd = new Date(context.clock.now().getTime() - CONFIRMATION_REMINDER_DELAY_MS);
  return sendReminders(
    context,
    'confirmation_reminder',
    eb('shifts.endsAt', '<=', latestEnd.toISOString()),
  );
}
