import { findDateViolation, MAX_DATES_PER_REQUEST } from '@inlay/core/rules/postings';
import {
  addDaysToDate,
  addMonthsToMonth,
  getMonthOfDate,
  getWeekday,
  listMonthDates,
} from '@inlay/core/rules/time';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { CalendarCard } from '@/components/calendar/CalendarCard';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { PeriodHeader } from '@/components/calendar/PeriodHeader';
import { Chip } from '@/components/Chip';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useFieldBinding } from '@/components/form/formState';
import { Row } from '@/components/Layout';
import { DateCell } from '@/components/postings/form/DateCell';
import { useToday } from '@/store/clock';
import { showToast } from '@/store/toast';
import { formatDate } from '@/utils/format';
import { toggleValues } from '@/utils/selection';

interface DateGridProps {
  selectedDates: string[];
  onToggle(dates: string[]): void;
}

function listPostableDates(month: string, today: string): string[] {
  return listMonthDates(month).filter((date) => findDateViolation(date, today) === null);
}

function DateGrid({ selectedDates, onToggle }: DateGridProps) {
  const today = useToday();
  const [month, setMonth] = useState(getMonthOfDate(today));

  function stepMonth(step: number) {
    const nextMonth = addMonthsToMonth(month, step);
    if (listPostableDates(nextMonth, today).length > 0) setMonth(nextMonth);
  }

  function toggleWeekday(weekday: number) {
    onToggle(listPostableDates(month, today).filter((date) => getWeekday(date) === weekday));
  }

  return (
    <CalendarCard onStep={stepMonth}>
      <PeriodHeader unit="month" title={formatDate(month, 'month')} onStep={stepMonth} />
      <MonthGrid
        month={month}
        onPressWeekday={toggleWeekday}
        renderDay={(date) => (
          <DateCell
            date={date}
            today={today}
            isSelected={selectedDates.includes(date)}
            onPress={() => onToggle([date])}
          />
        )}
      />
    </CalendarCard>
  );
}

/** Binds to the enclosing `form.AppField`. `isCollapsed` hides the grid until it is asked for. */
export function DatesField({ isCollapsed }: { isCollapsed: boolean }) {
  const { t } = useTranslation();
  const today = useToday();
  const { value: selectedDates, onChange, error } = useFieldBinding<string[]>();
  const [isGridRequested, setIsGridRequested] = useState(!isCollapsed);
  const isGridVisible = isGridRequested || selectedDates.some((date) => date < today);
  const shortcuts = [
    { date: today, label: t('common.today') },
    { date: addDaysToDate(today, 1), label: t('common.tomorrow') },
  ];

  function toggleDates(dates: string[]) {
    const nextDates = toggleValues(selectedDates, dates).sort();
    if (nextDates.length > MAX_DATES_PER_REQUEST) {
      showToast({
        message: t('postings.form.tooManyDates', { max: MAX_DATES_PER_REQUEST }),
        isError: true,
      });
      return;
    }
    void Haptics.selectionAsync();
    onChange(nextDates);
  }

  return (
    <FieldFrame
      label={t('postings.form.dates')}
      hint={
        isGridVisible ? t('postings.form.datesHint', { max: MAX_DATES_PER_REQUEST }) : undefined
      }
      error={error && selectedDates.length === 0 ? t('postings.form.datesRequired') : error}
      labelAccessory={
        selectedDates.length > 0 && (
          <AppText variant="caption" bold color="brand" aria-live="polite">
            {t('postings.form.dateCount', { count: selectedDates.length })}
          </AppText>
        )
      }
    >
      <Row wrap>
        {shortcuts.map(({ date, label }) => (
          <Chip
            key={date}
            role="checkbox"
            label={label}
            isSelected={selectedDates.includes(date)}
            onPress={() => toggleDates([date])}
          />
        ))}
        {!isGridVisible && (
          <Chip
            icon="calendar"
            label={t('postings.form.showGrid')}
            onPress={() => setIsGridRequested(true)}
          />
        )}
      </Row>
      {isGridVisible && <DateGrid selectedDates={selectedDates} onToggle={toggleDates} />}
    </FieldFrame>
  );
}
