import { buildPage } from './responses';

const THREAD = {
  id: 'shift-1',
  counterpartName: 'Sample Dental',
  counterpartPhotoId: null,
  date: '2027-02-12',
  start: '10:00',
  end: '13:00',
  lastMessageBody: 'Please use the side door',
  lastMessageSentAt: '2027-02-04T23:30:00.000Z',
  unreadCount: 1,
};

export function buildMessage(overrides = {}) {
  return {
    id: 'message-1',
    threadShiftId: THREAD.id,
    senderUserId: 'clinic-user-1',
    body: THREAD.lastMessageBody,
    sentAt: THREAD.lastMessageSentAt,
    readAt: null,
    ...overrides,
  };
}

export const THREAD_ANSWERS = {
  'GET /threads': buildPage([THREAD]),
  'GET /threads/unread-count': { count: 1 },
  'GET /threads/shift-1': THREAD,
  'GET /threads/shift-1/messages': buildPage([buildMessage()]),
  'POST /threads/shift-1/read': {},
};
