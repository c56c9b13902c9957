import type { ShiftStatus } from './enums.ts';
import { calculatePay, type WorkPeriod } from './pay.ts';
import type { Schedule } from './postings.ts';
import { HOUR_MS, toInstant } from './time.ts';

/** A worker's cancellation with less notice than this goes on their record. */
export const CANCELLATION_NOTICE_HOURS = 24;

export const UNWORKED_STATUSES = ['cancelled_worker', 'cancelled_clinic', 'no_show'] as const;
export const FINISHED_STATUSES = ['completed', ...UNWORKED_STATUSES] as const;

export interface ActualHours {
  actualStart: string;
  actualEnd: string;
  breakMinutes: number;
}

/** How a shift ended. A change request proposes one. */
export type ShiftOutcome =
  | ({ status: 'completed' } & ActualHours)
  | { status: (typeof UNWORKED_STATUSES)[number]; cancelReason: string | null };

export interface OutcomeColumns {
  status: ShiftStatus;
  actualStart: string | null;
  actualEnd: string | null;
  actualBreakMinutes: number | null;
  cancelReason: string | null;
}

export function isCancelled(status: ShiftStatus): boolean {
  return status === 'cancelled_worker' || status === 'cancelled_clinic';
}

export function toWorkPeriod({ actualStart, actualEnd, breakMinutes }: ActualHours): WorkPeriod {
  return { start: actualStart, end: actualEnd, breakMinutes };
}

export function toActualHours({ start, end, breakMinutes }: WorkPeriod): ActualHours {
  return { actualStart: start, actualEnd: end, breakMinutes };
}

/** Returns null unless the shift is completed. */
export function getConfirmedHours({
  actualStart,
  actualEnd,
  actualBreakMinutes,
}: Omit<OutcomeColumns, 'status' | 'cancelReason'>): ActualHours | null {
  if (actualStart === null || actualEnd === null || actualBreakMinutes === null) return null;
  return { actualStart, actualEnd, breakMinutes: actualBreakMinutes };
}

export function toOutcomeColumns(outcome: ShiftOutcome): OutcomeColumns {
  if (outcome.status !== 'completed') {
    const { status, cancelReason } = outcome;
    return { status, actualStart: null, actualEnd: null, actualBreakMinutes: null, cancelReason };
  }
  const { status, actualStart, actualEnd, breakMinutes } = outcome;
  return { status, actualStart, actualEnd, actualBreakMinutes: breakMinutes, cancelReason: null };
}

/** Whether applying `outcome` would leave the shift as it is. */
export function hasOutcome(shift: OutcomeColumns, outcome: ShiftOutcome): boolean {
  const columns = toOutcomeColumns(outcome);
  const columnNames = Object.keys(columns) as (keyof OutcomeColumns)[];
  return columnNames.every((name) => columns[name] === shift[name]);
}

export function calculateOutcomePay(wage: number, outcome: ShiftOutcome): number | null {
  return outcome.status === 'completed' ? calculatePay(wage, toWorkPeriod(outcome)) : null;
}

/**
 * Returns the shift's values after `outcome`. The server stores them, and the app previews them.
 * A change between the two cancelled statuses keeps the time of the original cancellation.
 */
export function resolveOutcome(
  shift: { wage: number; cancelledAt: string | null },
  outcome: ShiftOutcome,
  now: Date,
) {
  return {
    ...toOutcomeColumns(outcome),
    pay: calculateOutcomePay(shift.wage, outcome),
    cancelledAt: isCancelled(outcome.status) ? (shift.cancelledAt ?? now.toISOString()) : null,
  };
}

/** The last instant at which a worker's cancellation stays off their record. */
export function getFreeCancellationDeadline({ date, start }: Schedule): Date {
  return new Date(toInstant(date, start).getTime() - CANCELLATION_NOTICE_HOURS * HOUR_MS);
}

export function isLateCancellation(schedule: Schedule, cancelledAt: Date): boolean {
  return cancelledAt > getFreeCancellationDeadline(schedule);
}

/** The record that clinics see counts no-shows and a worker's late cancellations. */
export function isOnWorkerRecord(
  shift: Schedule & { status: ShiftStatus; cancelledAt: string | null },
): boolean {
  if (shift.status === 'no_show') return true;
  return (
    shift.status === 'cancelled_worker' &&
    shift.cancelledAt !== null &&
    isLateCancellation(shift, new Date(shift.cancelledAt))
  );
}
