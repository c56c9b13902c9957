import type { ShiftOutcome } from '@inlay/core/rules/shift-outcomes';
import { calculatePay } from '@inlay/core/rules/pay';
import { DAY_MS, HOUR_MS } from '@inlay/core/rules/time';
import type { Account, BuilderContext, ClinicAccount } from '../builders/accounts.ts';
import { insertShift, type InsertedPosting, type PostingOptions } from '../builders/bookings.ts';
import { createRandom } from '../random.ts';
import type { SampleAccounts, SampleDataStep } from './accounts.ts';
import { insertSamplePosting } from './bookings.ts';

// Every shift, reason and note here is made up.

const BOOKING_LEAD_MS = 6 * DAY_MS;
/** Completed shifts older than this have been paid. */
const PAYOUT_DELAY_DAYS = 20;

const AFTERNOON = { start: '14:00', end: '18:00' };
const FULL_DAY = { start: '09:00', end: '18:00', breakMinutes: 60 };

type ShiftColumns = NonNullable<Parameters<typeof insertShift>[3]>;

interface SampleShift {
  worker: Account;
  clinic: ClinicAccount;
  dayOffset: number;
  terms?: PostingOptions;
  /** The shift is completed as posted unless this says otherwise. */
  getColumns?(posting: InsertedPosting): ShiftColumns;
  /** Pending, or returned if it has a `workerNote`. */
  changeRequest?: { proposed: ShiftOutcome; workerNote?: string };
}

function getAccount<Item>(accounts: Item[], index: number): Item {
  return accounts[index % accounts.length] as Item;
}

function buildCancellation(
  status: 'cancelled_worker' | 'cancelled_clinic',
  noticeHours: number,
  cancelReason: string,
) {
  return (posting: InsertedPosting): ShiftColumns => ({
    status,
    cancelReason,
    cancelledAt: new Date(Date.parse(posting.startsAt) - noticeHours * HOUR_MS),
  });
}

function getBookedColumns(): ShiftColumns {
  return { status: 'booked' };
}

/** The shifts between the two test logins, one in each state that needs an answer. */
function listSharedShifts({ worker, clinic }: SampleAccounts): SampleShift[] {
  const shifts: Omit<SampleShift, 'worker' | 'clinic'>[] = [
    { dayOffset: -1, getColumns: getBookedColumns },
    {
      dayOffset: -2,
      terms: AFTERNOON,
      getColumns: () => ({
        status: 'booked',
        hourReport: { actualStart: '14:00', actualEnd: '18:20', breakMinutes: 0 },
      }),
    },
    { dayOffset: -4, terms: FULL_DAY },
    {
      dayOffset: -6,
      getColumns: buildCancellation('cancelled_worker', 15, '医院から休診のお電話をいただいたため'),
      changeRequest: {
        proposed: { status: 'cancelled_clinic', cancelReason: '院長の急用で休診としたため' },
      },
    },
    { dayOffset: -25, terms: { wage: 1950 } },
    { dayOffset: -53, terms: { ...AFTERNOON, wage: 1900 } },
    { dayOffset: -88, terms: { wage: 1850 } },
  ];
  return shifts.map((shift) => ({ ...shift, worker, clinic }));
}

/** Today's shift, a cancellation and six months of rising wages for the test worker. */
function listWorkerShifts({ worker, otherClinics }: SampleAccounts): SampleShift[] {
  const historyOffsets = [-9, -16, -30, -37, -44, -60, -72, -79, -100, -114, -128, -149, -170];
  const shifts: Omit<SampleShift, 'worker' | 'clinic'>[] = [
    {
      dayOffset: 0,
      terms: { start: '15:00', end: '19:00', wage: 2100 },
      getColumns: getBookedColumns,
    },
    {
      dayOffset: -19,
      getColumns: buildCancellation(
        'cancelled_clinic',
        70,
        '予約の変更で人手が足りることになったため',
      ),
    },
    ...historyOffsets.map((dayOffset, index) => ({
      dayOffset,
      terms: {
        ...(index % 3 === 1 ? FULL_DAY : AFTERNOON),
        wage: 2100 - Math.floor(index / 2) * 50,
      },
    })),
  ];
  return shifts.map((shift, index) => ({
    ...shift,
    worker,
    clinic: getAccount(otherClinics, index % 4),
  }));
}

/** An objection, a returned request, a late cancellation and a no-show for the test clinic. */
function listClinicShifts({ clinic, otherHygienists }: SampleAccounts): SampleShift[] {
  const shifts: Omit<SampleShift, 'worker' | 'clinic'>[] = [
    { dayOffset: -12 },
    { dayOffset: -33 },
    { dayOffset: -47 },
    { dayOffset: 1, getColumns: getBookedColumns },
    {
      dayOffset: -3,
      getColumns: (posting) => ({
        status: 'completed',
        hourReport: { actualStart: '09:00', actualEnd: '13:00', breakMinutes: 0 },
        actualEnd: '12:30',
        pay: calculatePay(posting.wage, { ...posting, end: '12:30' }),
        objectionNote: '診療後、13時まで器具の片付けをしていました。',
        objectedAt: new Date(Date.parse(posting.endsAt) + 5 * HOUR_MS),
      }),
    },
    {
      dayOffset: -8,
      changeRequest: {
        proposed: {
          status: 'completed',
          actualStart: '09:00',
          actualEnd: '13:00',
          breakMinutes: 30,
        },
        workerNote: '休憩は15分でした。ご確認をお願いします。',
      },
    },
    {
      dayOffset: -15,
      getColumns: buildCancellation('cancelled_worker', 2, '子どもが発熱したため'),
    },
    { dayOffset: -40, getColumns: () => ({ status: 'no_show' }) },
    { dayOffset: -110 },
    { dayOffset: -140 },
  ];
  return shifts.map((shift, index) => ({
    ...shift,
    clinic,
    worker: getAccount(otherHygienists, index),
  }));
}

/** Afternoons only, so that none overlaps the same worker's morning at the test clinic. */
function listMarketHistory({ otherHygienists, otherClinics }: SampleAccounts): SampleShift[] {
  const random = createRandom(6);
  return otherHygienists.flatMap((worker, workerIndex) =>
    Array.from({ length: random.pickInteger(2, 6) }, (_, index) => ({
      worker,
      clinic: getAccount(otherClinics, workerIndex + index * 5),
      dayOffset: -(index * 28 + random.pickInteger(2, 28)),
      terms: { ...AFTERNOON, wage: 1700 + random.pickInteger(0, 10) * 50 },
    })),
  );
}

async function insertSampleShift(
  context: BuilderContext,
  { worker, clinic, dayOffset, terms, getColumns, changeRequest }: SampleShift,
): Promise<void> {
  const bookedAt = new Date(context.clock.now().getTime() + dayOffset * DAY_MS - BOOKING_LEAD_MS);
  const posting = await insertSamplePosting(context, clinic, dayOffset, {
    ...terms,
    status: 'closed',
    createdAt: bookedAt,
  });
  const columns = getColumns?.(posting) ?? {
    status: 'completed',
    payoutStatus: dayOffset < -PAYOUT_DELAY_DAYS ? 'paid' : 'pending',
  };
  const bookingContext = { ...context, clock: { now: () => bookedAt } };
  const shift = await insertShift(bookingContext, worker, posting, columns);
  if (!changeRequest) return;
  await context.db
    .insertInto('changeRequests')
    .values({
      ...changeRequest,
      shiftId: shift.id,
      state: changeRequest.workerNote ? 'correction_requested' : 'pending',
      createdAt: new Date(Date.parse(posting.endsAt) + DAY_MS),
    })
    .execute();
}

export const insertSampleShifts: SampleDataStep = async (context, accounts) => {
  const shifts = [listSharedShifts, listWorkerShifts, listClinicShifts, listMarketHistory].flatMap(
    (listShifts) => listShifts(accounts),
  );
  for (const shift of shifts) await insertSampleShift(context, shift);
};
