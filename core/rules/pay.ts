import type { PayoutStatus } from './enums.ts';
import { getDurationMinutes, type TimeRange } from './time.ts';

export interface WorkPeriod extends TimeRange {
  breakMinutes: number;
}

export function getWorkedMinutes(period: WorkPeriod): number {
  return getDurationMinutes(period) - period.breakMinutes;
}

/** Whole yen, rounded down. Multiplying before dividing keeps the result exact. */
export function calculatePay(wage: number, period: WorkPeriod): number {
  return Math.floor((wage * getWorkedMinutes(period)) / 60);
}

/** `pay` is null unless the shift is completed. A fall after payout leaves the shift `paid`. */
export function getPayoutStatus(pay: number | null, paidAmount: number): PayoutStatus {
  if ((pay ?? 0) > paidAmount) return 'pending';
  return paidAmount > 0 ? 'paid' : 'none';
}
