import type { PostingStatus } from './enums.ts';
import { calculatePay, type WorkPeriod } from './pay.ts';
import {
  addDaysToDate,
  getJapanDate,
  getJapanTime,
  MINUTE_MS,
  toInstant,
  type TimeRange,
} from './time.ts';
import { listAllowedActions, type TransitionTable } from './transitions.ts';

export const MIN_SHIFT_MINUTES = 60;
export const MIN_LEAD_MINUTES = 30;
export const MAX_LEAD_DAYS = 365;
export const MAX_DATES_PER_REQUEST = 31;
export const MAX_INVITEES_PER_REQUEST = 100;
export const MAX_DUTIES_LENGTH = 2000;
export const MAX_REASON_LENGTH = 500;
export const WAGE_RANGE = { min: 1000, max: 20_000 };
export const HEADCOUNT_RANGE = { min: 1, max: 10 };

export interface Schedule {
  date: string;
  start: string;
}

export function hasStarted(schedule: Schedule, now: Date): boolean {
  return now.getTime() >= toInstant(schedule.date, schedule.start).getTime();
}

/** An open posting closes at its start, whether or not the sweep has stored that yet. */
export function getPostingStatusAt(
  posting: Schedule & { status: PostingStatus },
  now: Date,
): PostingStatus {
  return posting.status === 'open' && hasStarted(posting, now) ? 'closed' : posting.status;
}

type DateViolation = 'date_in_past' | 'date_too_far';

/** Checks a date that is to be posted or marked as available. */
export function findDateViolation(date: string, today: string): DateViolation | null {
  if (date < today) return 'date_in_past';
  return date > addDaysToDate(today, MAX_LEAD_DAYS) ? 'date_too_far' : null;
}

export function findScheduleViolation(
  schedule: Schedule,
  now: Date,
): DateViolation | 'start_too_soon' | null {
  const today = getJapanDate(now);
  const dateViolation = findDateViolation(schedule.date, today);
  if (dateViolation) return dateViolation;
  const leadMs = toInstant(schedule.date, schedule.start).getTime() - now.getTime();
  if (schedule.date === today && leadMs < MIN_LEAD_MINUTES * MINUTE_MS) return 'start_too_soon';
  return null;
}

/** A suggested start is a multiple of this, and leaves at least this long to finish the form. */
const SUGGESTION_STEP_MS = 5 * MINUTE_MS;

/**
 * Returns the earliest times that can still be posted for today, keeping `end` if the shift stays
 * long enough. Returns null if no shift fits in the rest of the day.
 */
export function suggestSameDayRange(end: string, now: Date): TimeRange | null {
  const earliestStartMs = now.getTime() + MIN_LEAD_MINUTES * MINUTE_MS;
  const startMs = (Math.ceil(earliestStartMs / SUGGESTION_STEP_MS) + 1) * SUGGESTION_STEP_MS;
  const today = getJapanDate(now);
  const endsAt = new Date(
    Math.max(toInstant(today, end).getTime(), startMs + MIN_SHIFT_MINUTES * MINUTE_MS),
  );
  if (getJapanDate(endsAt) !== today) return null;
  return { start: getJapanTime(new Date(startMs)), end: getJapanTime(endsAt) };
}

/** The pay for every seat on every date. Each shift is rounded down separately, as it is paid. */
export function calculateTotalCost(
  terms: WorkPeriod & { wage: number; headcount: number },
  dateCount: number,
): number {
  return calculatePay(terms.wage, terms) * terms.headcount * dateCount;
}

interface PostingState extends Schedule {
  status: PostingStatus;
  /** Applications in any status. */
  applicationCount: number;
}

export type PostingAction = 'edit' | 'close' | 'cancel';

const POSTING_TRANSITIONS: TransitionTable<PostingAction, PostingState> = {
  edit: {
    actor: 'clinic',
    from: ['open'],
    to: 'open',
    guard: (posting, now) => posting.applicationCount === 0 && !hasStarted(posting, now),
  },
  close: {
    actor: 'clinic',
    from: ['open', 'filled'],
    to: 'closed',
    guard: (posting, now) => !hasStarted(posting, now),
  },
  cancel: {
    actor: 'clinic',
    from: ['open', 'filled', 'closed'],
    to: 'cancelled',
    guard: (posting, now) => !hasStarted(posting, now),
  },
};

export function listPostingActions(posting: PostingState, now: Date): PostingAction[] {
  return listAllowedActions(POSTING_TRANSITIONS, posting, 'clinic', now);
}
