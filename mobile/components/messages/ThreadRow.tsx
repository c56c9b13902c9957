import type { Thread } from '@inlay/core/api/messages';
import { getJapanDate, getJapanTime } from '@inlay/core/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { cardShadow, colors, radii, spacing } from '@/constants/theme';
import { useToday } from '@/store/clock';
import { formatName, formatSchedule } from '@/utils/format';
import { formatPastDay } from '@/utils/formatDay';

function formatLastActivity(sentAt: string, today: string): string {
  const instant = new Date(sentAt);
  return getJapanDate(instant) === today ? getJapanTime(instant) : formatPastDay(sentAt, today);
}

export function ThreadRow({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { counterpartName, lastMessageSentAt, unreadCount } = thread;
  const hasUnread = unreadCount > 0;
  const name = formatName(counterpartName);
  const schedule = formatSchedule(thread);
  const preview = thread.lastMessageBody?.replace(/\s+/g, ' ') ?? t('messages.noMessages');
  const lastActivity = lastMessageSentAt && formatLastActivity(lastMessageSentAt, today);
  const unreadLabel = hasUnread && t('messages.unreadCount', { count: unreadCount });

  return (
    <Touchable
      aria-label={[name, unreadLabel, schedule, preview, lastActivity].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Thread', { shiftId: thread.id })}
      style={styles.row}
    >
      <Avatar name={counterpartName} photoId={thread.counterpartPhotoId} />
      <Column fill gap="xs">
        <Row>
          <AppText variant="label" bold numberOfLines={2} style={styles.flexibleText}>
            {name}
          </AppText>
          <AppText variant="small" color={hasUnread ? 'brand' : 'hint'} bold={hasUnread}>
            {lastActivity}
          </AppText>
        </Row>
        <Row gap="xs">
          <Icon name="calendar" size={12} color="hint" />
          <AppText variant="small" color="hint">
            {schedule}
          </AppText>
        </Row>
        <Row>
          <AppText
            variant="caption"
            color={hasUnread ? 'text' : 'secondary'}
            bold={hasUnread}
            numberOfLines={2}
            style={styles.flexibleText}
          >
            {preview}
          </AppText>
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  flexibleText: { flex: 1 },
});
