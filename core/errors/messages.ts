export const MESSAGE_ERROR_STATUSES = {} as const;
