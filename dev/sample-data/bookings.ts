import { addDaysToDate, getJapanDate, getWeekday } from '@inlay/core/rules/time';
import type { BuilderContext, ClinicAccount } from '../builders/accounts.ts';
import {
  insertApplication,
  insertPosting,
  insertShift,
  type PostingOptions,
} from '../builders/bookings.ts';
import type { SampleAccounts } from './accounts.ts';
import { SAMPLE_DUTIES } from './market.ts';

const TUESDAY = 2;
const THURSDAY = 4;

/** Inserts a hygienist posting `dayOffset` days from today. */
export function insertSamplePosting(
  context: BuilderContext,
  clinic: ClinicAccount,
  dayOffset: number,
  options: PostingOptions = {},
) {
  const date = addDaysToDate(getJapanDate(context.clock.now()), dayOffset);
  return insertPosting(context, clinic, {
    date,
    start: '09:00',
    wage: 2000,
    duties: SAMPLE_DUTIES.hygienist[0],
    ...options,
  });
}

/** Gives the test logins marked days, waiting applications and upcoming shifts. */
export async function insertSampleBookings(
  context: BuilderContext,
  { worker, clinic, otherHygienists, otherClinics }: SampleAccounts,
): Promise<void> {
  const today = getJapanDate(context.clock.now());
  const markedDays = Array.from({ length: 35 }, (_, dayOffset) => addDaysToDate(today, dayOffset))
    .filter((date) => [TUESDAY, THURSDAY].includes(getWeekday(date)))
    .map((date) => ({ workerId: worker.userId, date }));
  await context.db.insertInto('availabilities').values(markedDays).execute();

  await insertShift(context, worker, await insertSamplePosting(context, clinic, 3));
  for (const [index, otherClinic] of otherClinics.slice(3, 5).entries()) {
    const posting = await insertSamplePosting(context, otherClinic, 5 + index * 5, {
      start: '14:00',
      end: '18:00',
      wage: 2100,
    });
    await insertApplication(context, worker, posting);
  }

  const popularPosting = await insertSamplePosting(context, clinic, 2, {
    end: '18:00',
    breakMinutes: 60,
    wage: 2200,
    headcount: 2,
  });
  for (const applicant of otherHygienists.slice(0, 3))
    await insertApplication(context, applicant, popularPosting);
  for (const dayOffset of [7, 12, 14]) await insertSamplePosting(context, clinic, dayOffset);
}
