import {
  APPLICATION_STATUS_BY_SHIFT_STATUS,
  getApplicationExpiry,
} from '@inlay/core/rules/applications';
import type { ApplicationStatus, ShiftStatus } from '@inlay/core/rules/enums';
import { calculatePay } from '@inlay/core/rules/pay';
import { isCancelled } from '@inlay/core/rules/shift-outcomes';
import { addDaysToDate, getJapanDate } from '@inlay/core/rules/time';
import { countTakenSeats } from '@inlay/server/bookings/seats';
import type { Tables } from '@inlay/server/db/tables';
import { POSTING_COLUMNS } from '@inlay/server/postings/columns';
import type { Insertable } from 'kysely';
import type { BuilderContext } from './accounts.ts';

export type PostingOptions = Partial<
  Omit<Insertable<Tables['postings']>, 'startTime' | 'endTime'>
> & {
  start?: string;
  end?: string;
};

/** By default an open hygienist posting a week ahead, 10:00-13:00 at 1,800 yen, with one seat. */
export async function insertPosting(
  { db, clock }: BuilderContext,
  { clinicId }: { clinicId: string },
  { start = '10:00', end = '13:00', ...columns }: PostingOptions = {},
) {
  const location = await db
    .selectFrom('clinics')
    .select(['prefecture', 'lat', 'lng'])
    .where('id', '=', clinicId)
    .executeTakeFirstOrThrow();
  return db
    .insertInto('postings')
    .values({
      clinicId,
      role: 'hygienist',
      date: addDaysToDate(getJapanDate(clock.now()), 7),
      startTime: start,
      endTime: end,
      breakMinutes: 0,
      wage: 1800,
      headcount: 1,
      duties: 'Scaling and maintenance',
      createdAt: clock.now(),
      ...location,
      ...columns,
    })
    .returning([...POSTING_COLUMNS, 'startsAt', 'endsAt'])
    .executeTakeFirstOrThrow();
}

export type InsertedPosting = Awaited<ReturnType<typeof insertPosting>>;

export function insertApplication(
  { db, clock }: BuilderContext,
  worker: { userId: string },
  posting: InsertedPosting,
  status: ApplicationStatus = 'applied',
) {
  const now = clock.now();
  return db
    .insertInto('applications')
    .values({
      postingId: posting.id,
      workerId: worker.userId,
      status,
      expiresAt: getApplicationExpiry(posting, now),
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

type ShiftOptions = Partial<Insertable<Tables['shifts']>>;

function getOutcomeDefaults(
  posting: InsertedPosting,
  status: ShiftStatus,
  now: Date,
): ShiftOptions {
  if (status === 'completed') {
    const { start, end, breakMinutes, wage } = posting;
    return {
      actualStart: start,
      actualEnd: end,
      actualBreakMinutes: breakMinutes,
      pay: calculatePay(wage, posting),
      payoutStatus: 'pending',
    };
  }
  return isCancelled(status) ? { cancelReason: 'Sample reason', cancelledAt: now } : {};
}

/** Inserts a shift with its application, and fills the posting if that took its last seat. */
export async function insertShift(
  context: BuilderContext,
  worker: { userId: string },
  posting: InsertedPosting,
  { status = 'booked', ...columns }: ShiftOptions = {},
) {
  const { db, clock } = context;
  const application = await insertApplication(
    context,
    worker,
    posting,
    APPLICATION_STATUS_BY_SHIFT_STATUS[status],
  );
  const outcome = { ...getOutcomeDefaults(posting, status, clock.now()), ...columns };
  const shift = await db
    .insertInto('shifts')
    .values({
      applicationId: application.id,
      postingId: posting.id,
      workerId: worker.userId,
      clinicId: posting.clinicId,
      startsAt: posting.startsAt,
      endsAt: posting.endsAt,
      status,
      paidAmount: outcome.payoutStatus === 'paid' ? (outcome.pay ?? 0) : 0,
      createdAt: clock.now(),
      ...outcome,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if ((await countTakenSeats(db, posting.id)) >= posting.headcount) {
    await db
      .updateTable('postings')
      .set({ status: 'filled' })
      .where('id', '=', posting.id)
      .execute();
  }
  return shift;
}
