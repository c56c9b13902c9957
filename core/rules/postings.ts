import type { PostingStatus } from './enums.ts';
import { addDaysToDate, getJapanDate, MINUTE_MS, toInstant } from './time.ts';
import { listAllowedActions, type TransitionTable } from './transitions.ts';

export const MIN_SHIFT_MINUTES = 60;
export const MIN_LEAD_MINUTES = 30;
export const MAX_LEAD_DAYS = 365;
export const MAX_DATES_PER_REQUEST = 31;
export const MAX_DUTIES_LENGTH = 2000;
export const MAX_REASON_LENGTH = 500;
export const WAGE_RANGE = { min: 1000, max: 20_000 };
export const HEADCOUNT_RANGE = { min: 1, max: 10 };

interface Schedule {
  date: string;
  start: string;
}

export function hasStarted(schedule: Schedule, now: Date): boolean {
  return now >= toInstant(schedule.date, schedule.start);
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
