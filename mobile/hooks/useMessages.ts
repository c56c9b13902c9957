import type { Page } from '@inlay/core/api/endpoint';
import type { Message } from '@inlay/core/api/messages';
import { useIsFocused } from '@react-navigation/native';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { queryRoots } from '@/constants/queryKeys';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useMe } from '@/hooks/useMe';
import { fetchMessages, markThreadRead, sendMessage } from '@/services/messages.service';
import { getNow } from '@/store/clock';
import { useIsOnline } from '@/store/connection';
import {
  addUnsentMessage,
  removeUnsentMessage,
  setSendError,
  useUnsentStore,
  type UnsentMessage,
} from '@/store/unsentMessages';
import { pagingOptions } from '@/utils/paging';
import { getOfflineOptions } from '@/utils/queryClient';

function getMessagesQueryOptions(shiftId: string) {
  return infiniteQueryOptions({
    queryKey: [queryRoots.threads, 'messages', shiftId],
    queryFn: ({ pageParam }) => fetchMessages(shiftId, pageParam),
    staleTime: 0,
    ...pagingOptions,
    ...getOfflineOptions('optional'),
  });
}

function containsMessage(pages: Page<Message>[], id: string): boolean {
  return pages.some((page) => page.items.some((message) => message.id === id));
}

function prependMessage(pages: Page<Message>[], message: Message): Page<Message>[] {
  if (containsMessage(pages, message.id)) return pages;
  return pages.map((page, index) =>
    index === 0 ? { ...page, items: [message, ...page.items] } : page,
  );
}

/** A thread's unsent and stored messages, newest first. */
export function useMessages(shiftId: string) {
  const query = useInfiniteQuery(getMessagesQueryOptions(shiftId));
  const pages = query.data?.pages ?? [];
  const unsentMessages = useUnsentStore((state) => state.messages).filter(
    ({ threadShiftId }) => threadShiftId === shiftId,
  );

  // The server can list a message whose response was lost.
  const deliveredId = unsentMessages.find(({ id }) => containsMessage(pages, id))?.id;
  useEffect(() => {
    if (deliveredId) removeUnsentMessage(deliveredId);
  }, [deliveredId]);

  const messages: (Message | UnsentMessage)[] = [
    ...unsentMessages.filter(({ id }) => !containsMessage(pages, id)),
    ...pages.flatMap((page) => page.items),
  ];
  return { query, messages };
}

export function useMessageSender(shiftId: string) {
  const queryClient = useQueryClient();
  const { user } = useMe();
  const { mutate } = useMutation({
    mutationFn: sendMessage,
    // One request at a time keeps the messages in the order in which they were written.
    scope: { id: `thread:${shiftId}` },
    meta: { invalidates: ['threads'], isErrorHandled: true },
    onError: (error, { id }) => setSendError(id, error),
    onSuccess(message) {
      queryClient.setQueryData(
        getMessagesQueryOptions(shiftId).queryKey,
        (data) => data && { ...data, pages: prependMessage(data.pages, message) },
      );
      removeUnsentMessage(message.id);
    },
  });

  return {
    sendText(body: string) {
      const message: Message = {
        id: randomUUID(),
        threadShiftId: shiftId,
        senderUserId: user.id,
        body,
        sentAt: getNow().toISOString(),
        readAt: null,
      };
      addUnsentMessage(message);
      mutate(message);
    },
    /** Sends the same id again, so the server stores the message once. */
    resendMessage(message: Message) {
      setSendError(message.id, null);
      mutate(message);
    },
  };
}

/** Marks received messages as read while the user can see the thread. */
export function useReadReceipts(threadShiftId: string, messages: Message[]): void {
  const { user } = useMe();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const { mutate } = useMutation({
    mutationFn: markThreadRead,
    meta: { invalidates: ['threads', 'notifications'], isErrorHandled: true },
  });
  const newestUnreadId = messages.find(
    ({ senderUserId, readAt }) => senderUserId !== user.id && readAt === null,
  )?.id;

  useEffect(() => {
    if (newestUnreadId && isFocused && isForeground && isOnline) {
      mutate({ id: newestUnreadId, threadShiftId });
    }
  }, [mutate, threadShiftId, newestUnreadId, isFocused, isForeground, isOnline]);
}
