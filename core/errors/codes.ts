import { ACCOUNT_ERROR_STATUSES } from './accounts.ts';
import { BOOKING_ERROR_STATUSES } from './bookings.ts';
import { COMMON_ERROR_STATUSES } from './common.ts';
import { MESSAGE_ERROR_STATUSES } from './messages.ts';
import { PAYOUT_ERROR_STATUSES } from './payouts.ts';
import { PROFILE_ERROR_STATUSES } from './profiles.ts';
import { SHIFT_ERROR_STATUSES } from './shifts.ts';

/** Every error code with its HTTP status. The app must translate each one to pass `tsc`. */
export const ERROR_STATUSES = {
  ...COMMON_ERROR_STATUSES,
  ...ACCOUNT_ERROR_STATUSES,
  ...PROFILE_ERROR_STATUSES,
  ...BOOKING_ERROR_STATUSES,
  ...SHIFT_ERROR_STATUSES,
  ...MESSAGE_ERROR_STATUSES,
  ...PAYOUT_ERROR_STATUSES,
};

export type ErrorCode = keyof typeof ERROR_STATUSES;
