export const SHIFT_ERROR_STATUSES = {} as const;
