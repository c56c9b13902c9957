export const ACCOUNT_ERROR_STATUSES = {
  invalid_phone: 422,
  invalid_code: 422,
  wrong_code: 422,
  code_expired: 422,
  ticket_expired: 422,
  weak_password: 422,
  wrong_password: 422,
  account_suspended: 403,
  resend_too_soon: 429,
  sms_unavailable: 503,
} as const;
