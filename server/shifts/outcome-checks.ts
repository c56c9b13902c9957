import type { Shift } from '@inlay/core/api/shifts';
import { ACTIVE_SHIFT_STATUSES } from '@inlay/core/rules/applications';
import { hasStarted } from '@inlay/core/rules/postings';
import { isCancelled, type ActualHours, type ShiftOutcome } from '@inlay/core/rules/shift-outcomes';
import { hasEnded } from '@inlay/core/rules/shifts';
import { hasOverlap } from '@inlay/core/rules/time';
import { listBookedRanges } from '../bookings/booked-ranges.ts';
import { countTakenSeats } from '../bookings/seats.ts';
import type { Transaction } from '../db/connection.ts';
import { buildDateCondition } from '../db/date-range.ts';
import { ApiError, createFieldError } from '../http/api-error.ts';
import type { ShiftTransaction } from './locks.ts';

/** Posted times never overlap, but actual times can, and no minute may be paid twice. */
async function assertHoursUnpaid(
  trx: Transaction,
  shift: Shift,
  hours: ActualHours,
): Promise<void> {
  const overlappingShift = await trx
    .selectFrom('shifts')
    .select((eb) => eb('actualStart', '<=', hours.actualStart).as('coversStart'))
    .where('workerId', '=', shift.workerId)
    .where('id', '!=', shift.id)
    .where(buildDateCondition('startsAt', shift.date))
    .where('actualStart', '<', hours.actualEnd)
    .where('actualEnd', '>', hours.actualStart)
    .executeTakeFirst();
  if (!overlappingShift) return;
  throw createFieldError(
    overlappingShift.coversStart ? 'actualStart' : 'actualEnd',
    { code: 'hours_overlap' },
    "overlaps the confirmed hours of another of the worker's shifts",
  );
}

export async function assertHoursPossible(
  { trx, shift, now }: ShiftTransaction,
  hours: ActualHours,
): Promise<void> {
  if (!hasEnded({ date: shift.date, end: hours.actualEnd }, now)) {
    throw createFieldError(
      'actualEnd',
      { code: 'end_in_future' },
      `value ${hours.actualEnd} on ${shift.date} is in the future`,
    );
  }
  await assertHoursUnpaid(trx, shift, hours);
}

/** After a cancellation the same application can have been revived and booked again. */
async function assertNotRebooked({ trx, shift }: ShiftTransaction): Promise<void> {
  const applicationShifts = await trx
    .selectFrom('shifts')
    .select(['id', 'status'])
    .where('postingId', '=', shift.postingId)
    .where('applicationId', '=', shift.applicationId)
    .execute();
  const rebookedShift = applicationShifts.find(({ status }) => !isCancelled(status));
  if (rebookedShift) {
    throw new ApiError(
      'shift_rebooked',
      `Application ${shift.applicationId} already has shift ${rebookedShift.id} with status=${rebookedShift.status}`,
    );
  }
}

async function assertTimeAndSeatFree({ trx, shift, posting }: ShiftTransaction): Promise<void> {
  const bookedRanges = await listBookedRanges(trx, shift.workerId, shift.date);
  if (bookedRanges.some((range) => hasOverlap(range, shift))) {
    throw new ApiError('overlap', `Shift ${shift.id} overlaps another of the worker's shifts`);
  }
  if ((await countTakenSeats(trx, posting.id)) >= posting.headcount) {
    throw new ApiError(
      'headcount_exceeded',
      `Posting ${posting.id} has reached headcount=${posting.headcount}`,
    );
  }
}

/** Checks `outcome` against the clock, the worker's other shifts and the posting's headcount. */
export async function assertOutcomePossible(
  transaction: ShiftTransaction,
  outcome: ShiftOutcome,
): Promise<void> {
  const { shift, now } = transaction;
  if (isCancelled(outcome.status)) return;
  if (!hasStarted(shift, now)) {
    throw new ApiError(
      'shift_not_started',
      `Shift ${shift.id} cannot have status=${outcome.status} before its start`,
    );
  }
  if (isCancelled(shift.status)) await assertNotRebooked(transaction);
  if (outcome.status !== 'completed') return;
  if (!ACTIVE_SHIFT_STATUSES.includes(shift.status)) await assertTimeAndSeatFree(transaction);
  await assertHoursPossible(transaction, outcome);
}
