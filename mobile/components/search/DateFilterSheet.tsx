import { MAX_LEAD_DAYS } from '@inlay/core/rules/postings';
import { addDaysToDate, addMonthsToMonth, getMonthOfDate } from '@inlay/core/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { PeriodHeader } from '@/components/calendar/PeriodHeader';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes } from '@/constants/theme';
import { useToday } from '@/store/clock';
import { getDateColor } from '@/utils/calendarGrid';
import { formatDate } from '@/utils/format';

interface DateOptionProps {
  date: string;
  isSelected: boolean;
  onPress(): void;
}

function DateOption({ date, isSelected, onPress }: DateOptionProps) {
  const today = useToday();
  const isDisabled = date < today || date > addDaysToDate(today, MAX_LEAD_DAYS);
  const unselectedColor = isDisabled ? 'brandMuted' : getDateColor(date);
  return (
    <Touchable
      role="radio"
      aria-label={formatDate(date, 'spoken')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <AppText
        variant="label"
        bold={!isDisabled}
        color={isSelected ? 'onBrand' : unselectedColor}
        maxFontSizeMultiplier={1.3}
      >
        {Number(date.slice(-2))}
      </AppText>
    </Touchable>
  );
}

interface DateFilterSheetProps {
  value: string | undefined;
  onChange(date: string | undefined): void;
  onClose(): void;
}

export function DateFilterSheet({ value, onChange, onClose }: DateFilterSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(getMonthOfDate(value ?? today));
  const shortcuts = [
    { label: t('search.anyDate'), date: undefined },
    { label: t('common.today'), date: today },
    { label: t('common.tomorrow'), date: addDaysToDate(today, 1) },
  ];

  function selectDate(date: string | undefined) {
    onChange(date);
    onClose();
  }

  return (
    <Sheet title={t('search.date')} onClose={onClose}>
      <Row wrap>
        {shortcuts.map(({ label, date }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={date === value}
            onPress={() => selectDate(date)}
          />
        ))}
      </Row>
      <Column gap="none" style={styles.calendar}>
        <PeriodHeader
          unit="month"
          title={formatDate(month, 'month')}
          onStep={(step) => setMonth(addMonthsToMonth(month, step))}
        />
        <MonthGrid
          month={month}
          renderDay={(date) => (
            <DateOption date={date} isSelected={date === value} onPress={() => selectDate(date)} />
          )}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The header, the weekday names and six weeks, so that the arrows stay still between months.
  calendar: { minHeight: 8 * sizes.touchTarget },
  option: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  selectedOption: { backgroundColor: colors.brand },
});
