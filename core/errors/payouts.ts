export const PAYOUT_ERROR_STATUSES = {} as const;
