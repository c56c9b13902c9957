import type { ScheduleEntry } from '@inlay/core/api/calendar';
import { toMinuteOfDay, type TimeRange } from '@inlay/core/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/AppText';
import { entryStyles } from '@/components/calendar/DayMarks';
import { Column } from '@/components/Layout';
import { colors, radii, spacing } from '@/constants/theme';
import type { DayState } from '@/utils/availability';

const DAYTIME_HOURS = [6, 9, 12, 15, 18, 21];
const ALL_HOURS = [0, 4, 8, 12, 16, 20];
const MINUTES_PER_DAY = 24 * 60;

function getBarPosition({ start, end }: TimeRange, firstMinute: number): ViewStyle {
  const toPercent = (time: string) =>
    (Math.max(0, toMinuteOfDay(time) - firstMinute) / (MINUTES_PER_DAY - firstMinute)) * 100;
  return { left: `${toPercent(start)}%`, right: `${100 - toPercent(end)}%` };
}

/** Draws the free hours with the day's shifts on top. The rows around it say the same in words. */
export function DayTimeline({ day, entries }: { day: DayState; entries: ScheduleEntry[] }) {
  const { t } = useTranslation();
  const hasNightEntry = entries.some((entry) => entry.start < '06:00');
  const hours = hasNightEntry ? ALL_HOURS : DAYTIME_HOURS;
  const firstMinute = Math.min(...hours) * 60;
  const freeRange = { start: day.start ?? '00:00', end: day.end ?? '24:00' };

  return (
    <Column aria-hidden gap="xs">
      <View style={styles.track}>
        {day.available && <View style={[styles.free, getBarPosition(freeRange, firstMinute)]} />}
        {hours.map((hour) => (
          <View key={hour} style={[styles.slot, styles.gridLine]} />
        ))}
        {entries.map((entry) => (
          <View
            key={entry.postingId}
            style={[styles.entry, entryStyles[entry.kind], getBarPosition(entry, firstMinute)]}
          >
            <AppText
              variant="micro"
              bold
              color={entry.kind === 'applied' ? 'warning' : 'onBrand'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {t(`calendar.legend.${entry.kind}`)}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.scale}>
        {hours.map((hour) => (
          <AppText
            key={hour}
            variant="small"
            color="secondary"
            maxFontSizeMultiplier={1.2}
            style={styles.slot}
          >
            {hour}:00
          </AppText>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 36,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.track,
  },
  scale: { flexDirection: 'row' },
  slot: { flex: 1 },
  gridLine: { borderRightWidth: 1, borderColor: colors.card },
  free: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.onBrandMuted },
  entry: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
  },
});
