export const MESSAGE_ERROR_STATUSES = {
  thread_closed: 409,
  message_id_reused: 409,
} as const;
