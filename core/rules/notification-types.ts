export const NOTIFICATION_TYPES = [
  // About a posting: `postingId` is set.
  'new_posting',
  'invitation',
  'seat_reopened',
  'application_received',
  'application_declined',
  'application_expired',
  'applicants_expiring',
  // About a shift: `shiftId` is set.
  'application_accepted',
  'invitation_accepted',
  'message',
  'shift_reminder',
  'shift_cancelled',
  'shift_completed',
  'shift_corrected',
  'no_show_recorded',
  'confirmation_reminder',
  'hours_reported',
  'objection_raised',
  'change_requested',
  'change_accepted',
  'correction_requested',
  'review_received',
  'review_hidden',
  // About an offer: `offerId` is set.
  'offer_received',
  'offer_accepted',
  'offer_declined',
  'offer_withdrawn',
  // About the account.
  'verification_approved',
  'verification_rejected',
  'account_suspended',
  'account_restored',
  'email_changed',
  'bank_account_changed',
  'payout_paid',
  'payout_bounced',
] as const;

export type NotificationType = (typeof NOTIFICATION_TYPES)[number];
