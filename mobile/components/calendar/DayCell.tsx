import type { ScheduleEntry } from '@inlay/core/api/calendar';
import { getHolidayName } from '@inlay/core/rules/holidays';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { describeDay } from '@/components/calendar/describeDay';
import { MatchDot, ScheduleChip } from '@/components/calendar/DayMarks';
import { Touchable } from '@/components/Touchable';
import { colors, radii, type ColorName } from '@/constants/theme';
import { getLanguage } from '@/locales/i18n';
import { getHoursName, type DayState } from '@/utils/availability';
import { getDateColor } from '@/utils/calendarGrid';

const MAX_FONT_SCALE = 1.3;
const NO_ENTRIES: ScheduleEntry[] = [];

interface DayCellProps {
  day: DayState;
  entries?: ScheduleEntry[];
  today: string;
  isSelected: boolean;
  onPress(day: DayState, isSelected: boolean): void;
}

function getNumberColor(date: string, today: string, isSelected: boolean): ColorName {
  if (date === today) return isSelected ? 'brand' : 'onBrand';
  if (isSelected) return 'onBrand';
  return date < today ? 'hint' : getDateColor(date);
}

export const DayCell = memo(function DayCell({
  day,
  entries = NO_ENTRIES,
  today,
  isSelected,
  onPress,
}: DayCellProps) {
  const { t } = useTranslation();
  const { date } = day;
  const isPast = date < today;
  const isMarked = day.available && !isPast;
  const holidayName = getHolidayName(date, 'ja');
  const hoursName = getHoursName(day);
  const mainEntry = entries.find((entry) => entry.kind !== 'applied') ?? entries[0];
  const pickColor = (color: ColorName) => (isSelected ? 'onBrand' : color);

  return (
    <Touchable
      aria-label={describeDay({ day, entries, today, isSelected })}
      onPress={() => onPress(day, isSelected)}
      style={styles.target}
    >
      <View style={[styles.cell, isMarked && styles.marked, isSelected && styles.selected]}>
        <View
          style={[
            styles.number,
            date === today && (isSelected ? styles.selectedToday : styles.today),
          ]}
        >
          <AppText
            variant="label"
            bold={!isPast}
            color={getNumberColor(date, today, isSelected)}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {Number(date.slice(8))}
          </AppText>
        </View>
        {holidayName !== null && (
          <AppText
            variant="micro"
            color={pickColor('error')}
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {/* The English names are too long for a cell. */}
            {getLanguage() === 'ja' ? holidayName : t('calendar.holiday')}
          </AppText>
        )}
        {isMarked && (
          <View style={[styles.count, day.count > 0 && styles.positiveCount]}>
            <AppText
              variant="small"
              bold={day.count > 0}
              color={day.count > 0 ? 'brand' : pickColor('secondary')}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {day.progress ? '…' : day.count}
            </AppText>
          </View>
        )}
        {isMarked && hoursName !== 'allDay' && (
          <AppText
            variant="micro"
            color={pickColor('secondary')}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t(`calendar.hoursMark.${hoursName}`)}
          </AppText>
        )}
        {!isMarked && !isPast && day.hasMatches && <MatchDot />}
        {mainEntry && (
          <ScheduleChip
            kind={mainEntry.kind}
            text={entries.length > 1 ? `×${entries.length}` : mainEntry.start.replace(/^0/, '')}
          />
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { flexGrow: 1, padding: 1.5 },
  cell: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    gap: 1,
    paddingVertical: 3,
    borderRadius: radii.input,
  },
  marked: { backgroundColor: colors.brandTintStrong },
  selected: { backgroundColor: colors.brand },
  number: { minWidth: 28, alignItems: 'center', borderRadius: radii.pill },
  today: { backgroundColor: colors.brand },
  selectedToday: { backgroundColor: colors.card },
  count: {
    minWidth: 24,
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: 3,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
  positiveCount: { backgroundColor: colors.money },
});
