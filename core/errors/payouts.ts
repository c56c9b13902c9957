export const PAYOUT_ERROR_STATUSES = {
  unknown_bank: 422,
  unknown_branch: 422,
  invalid_account_number: 422,
  invalid_passbook_symbol: 422,
  invalid_passbook_number: 422,
  invalid_holder_name: 422,
  holder_name_too_long: 422,
} as const;
