export const PROFILE_ERROR_STATUSES = {
  profile_required: 422,
  qualification_locked: 409,
  invalid_licence_number: 422,
  image_unreadable: 422,
  image_too_large: 413,
  photo_limit_reached: 409,
  review_shift_not_completed: 422,
  review_window_closed: 422,
  already_reviewed: 409,
  offer_needs_more_shifts: 422,
  offer_already_open: 409,
  offer_not_open: 409,
} as const;
