import { addDaysToDate } from '@inlay/core/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DATE_OPTION_HEIGHT, DateOption } from '@/components/calendar/DateOption';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { PeriodHeader } from '@/components/calendar/PeriodHeader';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { sizes, spacing } from '@/constants/theme';
import { useSelectableMonth } from '@/hooks/useSelectableMonth';
import { useToday } from '@/store/clock';
import { formatDate } from '@/utils/format';

interface DateFilterSheetProps {
  value: string | undefined;
  onChange(date: string | undefined): void;
  onClose(): void;
}

export function DateFilterSheet({ value, onChange, onClose }: DateFilterSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { month, canStep, stepMonth } = useSelectableMonth(value);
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
          canStep={canStep}
          onStep={stepMonth}
        />
        <MonthGrid
          month={month}
          renderDay={(date) => (
            <DateOption
              role="radio"
              date={date}
              today={today}
              isSelected={date === value}
              onPress={() => selectDate(date)}
            />
          )}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: {
    // The header, the weekday names and six weeks, so that the arrows stay still between months.
    minHeight: 2 * sizes.touchTarget + 6 * DATE_OPTION_HEIGHT,
    // Keeps each day 44 dp wide at 320 dp.
    marginHorizontal: -spacing.lg,
  },
});
