import type { Message, Thread } from '@inlay/core/api/messages';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/Layout';
import { MessageBubble } from '@/components/messages/MessageBubble';
import { SendFailure } from '@/components/messages/SendFailure';
import { LoadingState, QueryFallback, RefreshFailureNotice } from '@/components/QueryFallback';
import { StatusTag } from '@/components/StatusTag';
import { spacing } from '@/constants/theme';
import { useMe } from '@/hooks/useMe';
import { useMessages, useReadReceipts } from '@/hooks/useMessages';
import { useToday } from '@/store/clock';
import type { UnsentMessage } from '@/store/unsentMessages';
import { formatName } from '@/utils/format';
import { formatPastDay, isSameJapanDate } from '@/utils/formatDay';
import { loadNextPage } from '@/utils/paging';

/** A new message scrolls into view near the end of the list, and moves nothing further up. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export function MessageList({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const today = useToday();
  const { query, messages } = useMessages(thread.id);
  useReadReceipts(thread.id, messages);

  const listRef = useRef<FlatList<Message | UnsentMessage>>(null);
  const newestUnsentId = messages.find((message) => 'sendError' in message)?.id;
  useEffect(() => {
    if (newestUnsentId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestUnsentId]);

  if (messages.length === 0) {
    return (
      <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.emptyContent}>
        {query.data ? (
          <EmptyState
            icon="message-circle"
            title={t('messages.noMessages')}
            hint={thread.counterpartName ? t(`messages.firstMessageHint.${user.role}`) : undefined}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollView>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={(message) => message.id}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={() => void loadNextPage(query)}
      onEndReachedThreshold={1}
      ListHeaderComponent={<RefreshFailureNotice query={query} />}
      ListFooterComponent={query.isFetchingNextPage ? <LoadingState /> : null}
      renderItem={({ item: message, index }) => {
        const isOwn = message.senderUserId === user.id;
        return (
          <Column style={styles.row}>
            {!isSameJapanDate(message.sentAt, messages[index + 1]?.sentAt) && (
              <Row justify="center" style={styles.daySeparator}>
                <StatusTag label={formatPastDay(message.sentAt, today)} />
              </Row>
            )}
            <MessageBubble
              message={message}
              isOwn={isOwn}
              senderName={isOwn ? t('messages.you') : formatName(thread.counterpartName)}
            />
            {'sendError' in message && message.sendError && (
              <SendFailure message={message} error={message.sendError} />
            )}
          </Column>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  // The list adds up the heights of its rows, and would not count a `gap` between them.
  row: { paddingVertical: spacing.xs },
  emptyContent: { flexGrow: 1, justifyContent: 'center' },
  daySeparator: { paddingVertical: spacing.sm },
});
