import { z } from 'zod';
import { DEVICE_PLATFORMS, LANGUAGES } from '../rules/enums.ts';
import { NOTIFICATION_TYPES, OPTIONAL_CATEGORIES } from '../rules/notification-types.ts';
import { createPageSchema, defineEndpoint, emptyResponse, pageQuery } from './endpoint.ts';
import { createIntegerField } from './fields.ts';

const MAX_DEVICE_TOKEN_LENGTH = 1024;
const notificationIdField = createIntegerField({ min: 1, max: Number.MAX_SAFE_INTEGER });

/** What the app needs to choose the screen that a notification opens. */
const notificationTargetSchema = z.object({
  type: z.enum(NOTIFICATION_TYPES),
  postingId: z.string().nullish(),
  shiftId: z.string().nullish(),
  offerId: z.string().nullish(),
  /** How many postings a `new_posting` covers. `postingId` is the one that starts first. */
  postingCount: z.number().nullish(),
});
export type NotificationTarget = z.output<typeof notificationTargetSchema>;

/** The custom data of a push. */
export const pushDataSchema = notificationTargetSchema.extend({
  notificationId: z.number().optional(),
  userId: z.string().optional(),
});
export type PushData = z.output<typeof pushDataSchema>;

export const notificationSchema = notificationTargetSchema.extend({
  id: z.number(),
  title: z.string(),
  body: z.string(),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type Notification = z.output<typeof notificationSchema>;

export const listNotificationsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/notifications',
  summary: "List notifications, newest first, in the given language or the account's.",
  access: 'user',
  query: pageQuery.extend({
    language: z.enum(LANGUAGES).optional(),
    filter: z.enum(['all', 'unread']).default('all'),
  }),
  response: createPageSchema(notificationSchema),
});
export type NotificationFilter = z.output<typeof listNotificationsEndpoint.query>['filter'];

export const countUnreadNotificationsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/notifications/unread-count',
  summary: 'Count the unread notifications.',
  access: 'user',
  response: z.object({ count: z.number() }),
});

export const markNotificationReadEndpoint = defineEndpoint({
  method: 'POST',
  path: '/notifications/:id/read',
  summary: 'Mark a notification as read, and with includeOlder every earlier one too.',
  access: 'user',
  params: z.object({ id: notificationIdField }),
  body: z.object({ includeOlder: z.boolean().default(false) }),
  response: emptyResponse,
});

const notificationSettingsSchema = z.record(z.enum(OPTIONAL_CATEGORIES), z.boolean());
export type NotificationSettings = z.output<typeof notificationSettingsSchema>;

export const getNotificationSettingsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/notification-settings',
  summary: 'Get which categories are pushed.',
  access: 'user',
  response: notificationSettingsSchema,
});

export const updateNotificationSettingsEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/me/notification-settings',
  summary: 'Switch pushes on or off. Categories that are left out keep their setting.',
  access: 'user',
  body: z.partialRecord(z.enum(OPTIONAL_CATEGORIES), z.boolean()),
  response: notificationSettingsSchema,
});

export const registerDeviceEndpoint = defineEndpoint({
  method: 'POST',
  path: '/devices',
  summary: 'Push to this device until the session ends. The token leaves any other account.',
  access: 'user',
  body: z.object({
    token: z
      .string()
      .max(MAX_DEVICE_TOKEN_LENGTH)
      .regex(/^[!-~]+$/, 'must be printable ASCII without spaces'),
    platform: z.enum(DEVICE_PLATFORMS),
  }),
  response: emptyResponse,
});
