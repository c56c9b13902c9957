export const PROFILE_ERROR_STATUSES = {
  profile_required: 422,
  qualification_locked: 409,
} as const;
