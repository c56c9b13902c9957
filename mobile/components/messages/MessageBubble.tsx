import type { Message } from '@inlay/core/api/messages';
import { getJapanTime } from '@inlay/core/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { colors, radii, spacing } from '@/constants/theme';
import type { UnsentMessage } from '@/store/unsentMessages';

interface MessageBubbleProps {
  message: Message | UnsentMessage;
  isOwn: boolean;
  /** Spoken by screen readers, which cannot tell the sides apart. */
  senderName: string;
}

export function MessageBubble({ message, isOwn, senderName }: MessageBubbleProps) {
  const { t } = useTranslation();

  function formatStatus(): string {
    if ('sendError' in message) {
      return message.sendError ? t('messages.notSent') : t('messages.sending');
    }
    const time = getJapanTime(new Date(message.sentAt));
    return isOwn && message.readAt ? `${t('messages.read')}\n${time}` : time;
  }

  const status = formatStatus();
  return (
    <View
      accessible
      role="group"
      aria-label={`${senderName}: ${message.body}, ${status}`}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.receivedBubble]}>
        <AppText selectable color={isOwn ? 'onBrand' : 'text'}>
          {message.body}
        </AppText>
      </View>
      <AppText variant="small" color="hint" align={isOwn ? 'right' : 'left'} style={styles.status}>
        {status}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  ownRow: { flexDirection: 'row-reverse' },
  bubble: {
    maxWidth: '80%',
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  ownBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.brand },
  receivedBubble: {
    borderBottomLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  status: { flexShrink: 0 },
});
