import type { ShiftStatus } from './enums.ts';
import { DAY_MS, toInstant } from './time.ts';

export const REVIEW_WINDOW_DAYS = 14;
export const MAX_REVIEW_LENGTH = 500;
export const STAR_VALUES = [1, 2, 3, 4, 5] as const;
export const STAR_RANGE = { min: 1, max: STAR_VALUES.length };

interface ScheduledEnd {
  date: string;
  end: string;
}

interface ReviewSubject extends ScheduledEnd {
  status: ShiftStatus;
  /** Whether the side that is asking has already reviewed the shift. */
  hasReviewed: boolean;
}

/** Returns the first instant at which a review is refused. */
export function getReviewDeadline(shift: ScheduledEnd): Date {
  return new Date(toInstant(shift.date, shift.end).getTime() + REVIEW_WINDOW_DAYS * DAY_MS);
}

/** Rounded up, so the last 24 hours count as 1 and a closed window as 0. */
export function getReviewDaysLeft(shift: ScheduledEnd, now: Date): number {
  const dayCount = Math.ceil((getReviewDeadline(shift).getTime() - now.getTime()) / DAY_MS);
  return Math.min(Math.max(dayCount, 0), REVIEW_WINDOW_DAYS);
}

type ReviewViolation = 'review_shift_not_completed' | 'already_reviewed' | 'review_window_closed';

export function findReviewViolation(shift: ReviewSubject, now: Date): ReviewViolation | null {
  if (shift.status !== 'completed') return 'review_shift_not_completed';
  if (shift.hasReviewed) return 'already_reviewed';
  return now >= getReviewDeadline(shift) ? 'review_window_closed' : null;
}

export function canReviewShift(shift: ReviewSubject, now: Date): boolean {
  return findReviewViolation(shift, now) === null;
}
