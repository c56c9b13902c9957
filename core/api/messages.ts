import { z } from 'zod';
import {
  createPageSchema,
  defineEndpoint,
  emptyResponse,
  idParams,
  pageQuery,
} from './endpoint.ts';
import { createRequiredTextField, idField } from './fields.ts';

export const MAX_MESSAGE_LENGTH = 1000;
export const messageBodyField = createRequiredTextField(MAX_MESSAGE_LENGTH);

export const messageSchema = z.object({
  id: z.string(),
  threadShiftId: z.string(),
  senderUserId: z.string(),
  body: z.string(),
  sentAt: z.string(),
  readAt: z.string().nullable(),
});
export type Message = z.output<typeof messageSchema>;

export const threadSchema = z.object({
  /** The shift's id. */
  id: z.string(),
  /** Null for a former user, who can no longer receive messages. */
  counterpartName: z.string().nullable(),
  counterpartPhotoId: z.string().nullable(),
  date: z.string(),
  start: z.string(),
  end: z.string(),
  lastMessageBody: z.string().nullable(),
  lastMessageSentAt: z.string().nullable(),
  unreadCount: z.number(),
});
export type Thread = z.output<typeof threadSchema>;

export const listThreadsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/threads',
  summary: 'List threads by latest message. A thread without messages sorts by its booking.',
  access: 'user',
  query: pageQuery,
  response: createPageSchema(threadSchema),
});

export const countUnreadMessagesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/threads/unread-count',
  summary: 'Count the unread messages in all threads.',
  access: 'user',
  response: z.object({ count: z.number() }),
});

export const getThreadEndpoint = defineEndpoint({
  method: 'GET',
  path: '/threads/:id',
  summary: "Get a shift's thread.",
  access: 'user',
  params: idParams,
  response: threadSchema,
});

export const listMessagesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/threads/:id/messages',
  summary: "List a thread's messages, newest first.",
  access: 'user',
  params: idParams,
  query: pageQuery,
  response: createPageSchema(messageSchema),
});

export const sendMessageEndpoint = defineEndpoint({
  method: 'POST',
  path: '/threads/:id/messages',
  summary: 'Send a message. Sending the same id again returns the stored message.',
  access: 'user',
  params: idParams,
  body: z.object({ id: idField, body: messageBodyField }),
  response: messageSchema,
});

export const markThreadReadEndpoint = defineEndpoint({
  method: 'POST',
  path: '/threads/:id/read',
  summary: 'Mark the received messages up to and including lastMessageId as read.',
  access: 'user',
  params: idParams,
  body: z.object({ lastMessageId: idField }),
  response: emptyResponse,
});
