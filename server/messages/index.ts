import {
  countUnreadMessagesEndpoint,
  getThreadEndpoint,
  listMessagesEndpoint,
  listThreadsEndpoint,
  markThreadReadEndpoint,
  sendMessageEndpoint,
} from '@inlay/core/api/messages';
import type { Feature } from '../feature.ts';
import { defineRoute } from '../http/route.ts';
import { listMessages, markThreadRead, sendMessage } from './messages.ts';
import { countUnreadMessages, getThread, listThreads } from './threads.ts';

export const messagesFeature: Feature = {
  routes: [
    defineRoute(listThreadsEndpoint, ({ context, session, query }) =>
      listThreads(context.db, session, query),
    ),
    defineRoute(countUnreadMessagesEndpoint, ({ context, session }) =>
      countUnreadMessages(context.db, session.userId),
    ),
    defineRoute(getThreadEndpoint, ({ context, session, params }) =>
      getThread(context.db, session, params.id),
    ),
    defineRoute(listMessagesEndpoint, ({ context, session, params, query }) =>
      listMessages(context.db, session, params.id, query),
    ),
    defineRoute(sendMessageEndpoint, ({ context, session, params, body }) =>
      sendMessage(context, session, params.id, body),
    ),
    defineRoute(markThreadReadEndpoint, ({ context, session, params, body }) =>
      markThreadRead(context, session, params.id, body.lastMessageId),
    ),
  ],
};
