import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { ScreenProps } from '@/app/navigation/types';
import { MessageComposer } from '@/components/messages/MessageComposer';
import { MessageList } from '@/components/messages/MessageList';
import { ThreadShiftLink } from '@/components/messages/ThreadShiftLink';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryFallback';
import { StackScreen } from '@/components/StackScreen';
import { spacing } from '@/constants/theme';
import { useThread } from '@/hooks/useThreads';
import { formatName } from '@/utils/format';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { t } = useTranslation();
  const query = useThread(route.params.shiftId);
  const thread = query.data;

  if (!thread) {
    return (
      <StackScreen title={t('common.tabs.Messages')}>
        <QueryFallback query={query} />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={formatName(thread.counterpartName)} dataUpdatedAt={query.dataUpdatedAt}>
      <ThreadShiftLink thread={thread} />
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.conversation}>
        <MessageList thread={thread} />
        {thread.counterpartName === null ? (
          <View style={styles.closedNotice}>
            <Notice tone="neutral" message={t('errors.thread_closed')} />
          </View>
        ) : (
          <MessageComposer shiftId={thread.id} />
        )}
      </KeyboardAvoidingView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  conversation: { flex: 1 },
  closedNotice: { padding: spacing.lg },
});
