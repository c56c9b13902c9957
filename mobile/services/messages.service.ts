import {
  countUnreadMessagesEndpoint,
  getThreadEndpoint,
  listMessagesEndpoint,
  listThreadsEndpoint,
  markThreadReadEndpoint,
  sendMessageEndpoint,
  type Message,
} from '@inlay/core/api/messages';
import { callEndpoint } from '@/utils/apiClient';

const MESSAGE_PAGE_SIZE = 40;

export function fetchThreads(cursor?: string) {
  return callEndpoint(listThreadsEndpoint, { query: { cursor } });
}

export function fetchThread(shiftId: string) {
  return callEndpoint(getThreadEndpoint, { params: { id: shiftId } });
}

export function fetchUnreadMessageCount() {
  return callEndpoint(countUnreadMessagesEndpoint, {});
}

export function fetchMessages(shiftId: string, cursor?: string) {
  return callEndpoint(listMessagesEndpoint, {
    params: { id: shiftId },
    query: { cursor, limit: MESSAGE_PAGE_SIZE },
  });
}

export function sendMessage({ id, body, threadShiftId }: Message) {
  return callEndpoint(sendMessageEndpoint, { params: { id: threadShiftId }, body: { id, body } });
}

export function markThreadRead(lastMessage: Pick<Message, 'id' | 'threadShiftId'>) {
  return callEndpoint(markThreadReadEndpoint, {
    params: { id: lastMessage.threadShiftId },
    body: { lastMessageId: lastMessage.id },
  });
}
