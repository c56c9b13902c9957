export const USER_ROLES = ['worker', 'clinic'] as const;
export type UserRole = (typeof USER_ROLES)[number];

export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const QUALIFICATIONS = ['hygienist', 'dentist', 'assistant', 'technician'] as const;
export type Qualification = (typeof QUALIFICATIONS)[number];

export const VERIFICATION_STATES = ['pending', 'approved', 'rejected'] as const;
export type VerificationState = (typeof VERIFICATION_STATES)[number];

export const POSTING_STATUSES = ['open', 'filled', 'closed', 'cancelled'] as const;
export type PostingStatus = (typeof POSTING_STATUSES)[number];

export const APPLICATION_STATUSES = [
  'applied',
  'accepted',
  'declined',
  'withdrawn',
  'expired',
] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export const SHIFT_STATUSES = [
  'booked',
  'completed',
  'cancelled_worker',
  'cancelled_clinic',
  'no_show',
] as const;
export type ShiftStatus = (typeof SHIFT_STATUSES)[number];

export const PAYOUT_STATUSES = ['none', 'pending', 'paid'] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

export const CHANGE_REQUEST_STATES = ['pending', 'accepted', 'correction_requested'] as const;
export type ChangeRequestState = (typeof CHANGE_REQUEST_STATES)[number];

export const OFFER_TYPES = ['full_time', 'part_time'] as const;
export type OfferType = (typeof OFFER_TYPES)[number];

export const OFFER_STATES = ['sent', 'accepted', 'declined', 'withdrawn'] as const;
export type OfferState = (typeof OFFER_STATES)[number];

export const DEVICE_PLATFORMS = ['ios', 'android'] as const;
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];
