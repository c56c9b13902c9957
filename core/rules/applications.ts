import type {
  ApplicationStatus,
  PostingStatus,
  Qualification,
  ShiftStatus,
  UserRole,
  VerificationState,
} from './enums.ts';
import { getPostingStatusAt } from './postings.ts';
import {
  addDaysToDate,
  getJapanDate,
  getJapanTime,
  hasOverlap,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
  type DatedTimeRange,
} from './time.ts';
import { listAllowedActions, type TransitionTable } from './transitions.ts';

const EXPIRY_LEAD_MS = 2 * HOUR_MS;

/** Shifts in these statuses occupy the worker's time and one of the posting's seats. */
export const ACTIVE_SHIFT_STATUSES: readonly ShiftStatus[] = ['booked', 'completed'];

export const APPLICATION_STATUS_BY_SHIFT_STATUS: Record<ShiftStatus, ApplicationStatus> = {
  booked: 'accepted',
  completed: 'accepted',
  no_show: 'accepted',
  cancelled_worker: 'withdrawn',
  cancelled_clinic: 'declined',
};

/**
 * An unanswered application expires 2 hours before the start. One made after that lasts until the
 * start; otherwise a posting made 30 minutes ahead could never be filled.
 */
export function getApplicationExpiry(
  posting: { date: string; start: string },
  appliedAt: Date,
): Date {
  const startsAt = toInstant(posting.date, posting.start);
  const deadline = new Date(startsAt.getTime() - EXPIRY_LEAD_MS);
  return appliedAt < deadline ? deadline : startsAt;
}

const REMINDER_LEAD_MS = 2 * HOUR_MS;
const LATE_REMINDER_LEAD_MS = 30 * MINUTE_MS;
const EARLIEST_REMINDER_TIME = '08:00';
export const EVENING_REMINDER_TIME = '18:00';

/**
 * Returns when to remind the clinic of an unanswered application: 2 hours before it expires, or the
 * evening before if the clinic would be closed by then. For an application made after that, it is
 * 30 minutes before it expires. Returns null if that has passed too.
 */
export function getExpiryReminderTime(expiresAt: Date, appliedAt: Date): Date | null {
  const sameDayReminder = new Date(expiresAt.getTime() - REMINDER_LEAD_MS);
  const previousDate = addDaysToDate(getJapanDate(sameDayReminder), -1);
  const reminder =
    getJapanTime(sameDayReminder) < EARLIEST_REMINDER_TIME
      ? toInstant(previousDate, EVENING_REMINDER_TIME)
      : sameDayReminder;
  const lateReminder = new Date(expiresAt.getTime() - LATE_REMINDER_LEAD_MS);
  return [reminder, lateReminder].find((instant) => instant > appliedAt) ?? null;
}

interface ApplicationState {
  status: ApplicationStatus;
  expiresAt: string;
}

/** Applies the expiry deadline, whether or not the sweep has stored it yet. */
export function getApplicationStatusAt(
  application: ApplicationState,
  now: Date,
): ApplicationStatus {
  const isExpired = application.status === 'applied' && now >= new Date(application.expiresAt);
  return isExpired ? 'expired' : application.status;
}

function isAwaitingAnswer(application: ApplicationState, now: Date): boolean {
  return getApplicationStatusAt(application, now) === 'applied';
}

/** Applying again revives a withdrawn or expired application, never a declined one. */
export function isRevivable(application: ApplicationState, now: Date): boolean {
  const status = getApplicationStatusAt(application, now);
  return status === 'withdrawn' || status === 'expired';
}

export type ApplicationAction = 'accept' | 'decline' | 'withdraw';

export const APPLICATION_TRANSITIONS: TransitionTable<ApplicationAction, ApplicationState> = {
  accept: { actor: 'clinic', from: ['applied'], to: 'accepted', guard: isAwaitingAnswer },
  decline: { actor: 'clinic', from: ['applied'], to: 'declined', guard: isAwaitingAnswer },
  withdraw: { actor: 'worker', from: ['applied'], to: 'withdrawn', guard: isAwaitingAnswer },
};

export function listApplicationActions(
  application: ApplicationState,
  actor: UserRole,
  now: Date,
): ApplicationAction[] {
  return listAllowedActions(APPLICATION_TRANSITIONS, application, actor, now);
}

export const APPLY_BLOCKS = [
  'already_applied',
  'already_booked',
  'application_declined',
  'filled',
  'posting_closed',
  'qualification_mismatch',
  'overlap',
  'worker_not_verified',
] as const;
export type ApplyBlock = (typeof APPLY_BLOCKS)[number];

export interface BookingCandidate {
  posting: DatedTimeRange & { role: Qualification; status: PostingStatus };
  worker: { qualification: Qualification; verified: VerificationState };
  bookedRanges: readonly DatedTimeRange[];
}

/** Returns why nobody can be booked for the posting. */
export function findPostingBlock(
  posting: BookingCandidate['posting'],
  now: Date,
): ApplyBlock | null {
  const status = getPostingStatusAt(posting, now);
  if (status === 'open') return null;
  return status === 'filled' ? 'filled' : 'posting_closed';
}

/** Returns why the worker cannot be booked for the posting. Checked on apply and again on accept. */
export function findBookingBlock(
  { posting, worker, bookedRanges }: BookingCandidate,
  now: Date,
): ApplyBlock | null {
  const postingBlock = findPostingBlock(posting, now);
  if (postingBlock) return postingBlock;
  if (posting.role !== worker.qualification) return 'qualification_mismatch';
  if (bookedRanges.some((range) => hasOverlap(range, posting))) return 'overlap';
  if (worker.verified !== 'approved') return 'worker_not_verified';
  return null;
}

/** Returns why Apply is unavailable, or null if the worker can apply. */
export function findApplyBlock(
  candidate: BookingCandidate,
  application: ApplicationState | null,
  now: Date,
): ApplyBlock | null {
  if (!application || isRevivable(application, now)) return findBookingBlock(candidate, now);
  if (application.status === 'accepted') return 'already_booked';
  if (application.status === 'applied') return 'already_applied';
  return candidate.posting.status === 'cancelled' ? 'posting_closed' : 'application_declined';
}
