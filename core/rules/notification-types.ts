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
  'clinic_details_changed',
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

/** The categories whose pushes a user can switch off. They are still listed in the app. */
export const OPTIONAL_CATEGORIES = [
  'newPostings',
  'messages',
  'bookings',
  'reminders',
  'reviewsAndOffers',
] as const;
export type OptionalCategory = (typeof OPTIONAL_CATEGORIES)[number];

/** Each is also the id of an Android notification channel. */
export const NOTIFICATION_CATEGORIES = [...OPTIONAL_CATEGORIES, 'account'] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export const CATEGORY_BY_TYPE: Record<NotificationType, NotificationCategory> = {
  new_posting: 'newPostings',
  message: 'messages',
  invitation: 'bookings',
  invitation_accepted: 'bookings',
  seat_reopened: 'bookings',
  application_received: 'bookings',
  application_accepted: 'bookings',
  application_declined: 'bookings',
  application_expired: 'bookings',
  clinic_details_changed: 'bookings',
  shift_cancelled: 'bookings',
  shift_completed: 'bookings',
  shift_corrected: 'bookings',
  no_show_recorded: 'bookings',
  hours_reported: 'bookings',
  objection_raised: 'bookings',
  change_requested: 'bookings',
  change_accepted: 'bookings',
  correction_requested: 'bookings',
  applicants_expiring: 'reminders',
  shift_reminder: 'reminders',
  confirmation_reminder: 'reminders',
  review_received: 'reviewsAndOffers',
  review_hidden: 'reviewsAndOffers',
  offer_received: 'reviewsAndOffers',
  offer_accepted: 'reviewsAndOffers',
  offer_declined: 'reviewsAndOffers',
  offer_withdrawn: 'reviewsAndOffers',
  verification_approved: 'account',
  verification_rejected: 'account',
  account_suspended: 'account',
  account_restored: 'account',
  email_changed: 'account',
  bank_account_changed: 'account',
  payout_paid: 'account',
  payout_bounced: 'account',
};
