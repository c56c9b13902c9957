import {
  countUnreadNotificationsEndpoint,
  getNotificationSettingsEndpoint,
  listNotificationsEndpoint,
  markNotificationReadEndpoint,
  registerDeviceEndpoint,
  updateNotificationSettingsEndpoint,
} from '@inlay/core/api/notifications';
import type { Feature } from '../feature.ts';
import { defineRoute } from '../http/route.ts';
import { addLiveUpdates } from '../live/index.ts';
import { announcePostings } from './announcements.ts';
import { registerDevice } from './devices.ts';
import {
  countUnreadNotifications,
  deleteOldNotifications,
  listNotifications,
  markNotificationRead,
} from './inbox.ts';
import { sendPushes, type PushJob } from './push-delivery.ts';
import { getNotificationSettings, updateNotificationSettings } from './settings.ts';
import { deleteSummarizedAnnouncements, sendPostingSummaries } from './summaries.ts';

export const notificationsFeature: Feature = {
  routes: [
    defineRoute(listNotificationsEndpoint, ({ context, session, query }) =>
      listNotifications(context.db, session.userId, query),
    ),
    defineRoute(countUnreadNotificationsEndpoint, ({ context, session }) =>
      countUnreadNotifications(context.db, session.userId),
    ),
    defineRoute(markNotificationReadEndpoint, ({ context, session, params, body }) =>
      markNotificationRead(context, session.userId, { ...params, ...body }),
    ),
    defineRoute(getNotificationSettingsEndpoint, ({ context, session }) =>
      getNotificationSettings(context.db, session.userId),
    ),
    defineRoute(updateNotificationSettingsEndpoint, ({ context, session, body }) =>
      updateNotificationSettings(context.db, session.userId, body),
    ),
    defineRoute(registerDeviceEndpoint, ({ context, session, body }) =>
      registerDevice(context.db, session, body),
    ),
  ],
  // Triggers on `notifications` and `postings` queue the pushes and announcements.
  tasks: {
    send_pushes: (context, job) => sendPushes(context, 'send_pushes', job as PushJob),
    send_bulk_pushes: (context, job) => sendPushes(context, 'send_bulk_pushes', job as PushJob),
    announce_postings: announcePostings,
    send_posting_summaries: sendPostingSummaries,
  },
  sweeps: [sendPostingSummaries, deleteSummarizedAnnouncements, deleteOldNotifications],
  configureApp: addLiveUpdates,
};
