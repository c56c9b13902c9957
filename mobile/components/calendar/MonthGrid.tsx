import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { buildMonthWeeks, getWeekdayColor, listWeekDates } from '@/utils/calendarGrid';
import { formatDate } from '@/utils/format';

interface WeekdayHeadingsProps {
  month: string;
  /** Makes each heading a button. `weekday` is 0 for Sunday. */
  onPressWeekday?(weekday: number): void;
}

const WeekdayHeadings = memo(function WeekdayHeadings({
  month,
  onPressWeekday,
}: WeekdayHeadingsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.week}>
      {listWeekDates(`${month}-01`).map((date, weekday) => {
        const name = (
          <AppText
            variant="small"
            bold
            color={getWeekdayColor(weekday)}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {formatDate(date, 'shortWeekday')}
          </AppText>
        );
        if (!onPressWeekday)
          return (
            <View key={weekday} style={styles.heading}>
              {name}
            </View>
          );
        return (
          <Touchable
            key={weekday}
            aria-label={t('calendar.markWeekday', { weekday: formatDate(date, 'weekday') })}
            onPress={() => onPressWeekday(weekday)}
            style={styles.heading}
          >
            <View style={styles.headingPill}>{name}</View>
          </Touchable>
        );
      })}
    </View>
  );
});

/** The layout of a month, Sunday first. The caller draws each day. */
export function MonthGrid({
  month,
  onPressWeekday,
  renderDay,
}: WeekdayHeadingsProps & { renderDay(date: string): ReactNode }) {
  return (
    <View>
      <WeekdayHeadings month={month} onPressWeekday={onPressWeekday} />
      {buildMonthWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, weekday) => (
            <View key={date ?? weekday} style={styles.cell}>
              {date && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
  heading: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  headingPill: {
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
});
