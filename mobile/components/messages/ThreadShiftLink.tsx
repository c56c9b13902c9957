import type { Thread } from '@inlay/core/api/messages';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ScheduleText } from '@/components/ScheduleText';
import { Touchable } from '@/components/Touchable';
import { colors, spacing } from '@/constants/theme';
import { formatSchedule } from '@/utils/format';

export function ThreadShiftLink({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const schedule = formatSchedule(thread);
  return (
    <Touchable
      aria-label={t('messages.viewShift', { schedule })}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: thread.id })}
      style={styles.link}
    >
      <IconTile icon="calendar" size={32} />
      <Column fill>
        <ScheduleText variant="label" schedule={thread} />
      </Column>
      <Icon name="chevron-right" color="hint" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
});
