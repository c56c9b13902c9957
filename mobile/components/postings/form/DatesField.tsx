import { MAX_DATES_PER_REQUEST } from '@inlay/core/rules/postings';
import { addDaysToDate, getWeekday } from '@inlay/core/rules/time';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { CalendarCard } from '@/components/calendar/CalendarCard';
import { DateOption } from '@/components/calendar/DateOption';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { PeriodHeader } from '@/components/calendar/PeriodHeader';
import { Chip } from '@/components/Chip';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useFieldBinding } from '@/components/form/formState';
import { Row } from '@/components/Layout';
import { useSelectableMonth } from '@/hooks/useSelectableMonth';
import { useToday } from '@/store/clock';
import { showToast } from '@/store/toast';
import { formatDate } from '@/utils/format';
import { toggleValues } from '@/utils/selection';

interface DateGridProps {
  selectedDates: string[];
  onToggle(dates: string[]): void;
}

function DateGrid({ selectedDates, onToggle }: DateGridProps) {
  const today = useToday();
  const { month, selectableDates, canStep, stepMonth } = useSelectableMonth();

  function toggleWeekday(weekday: number) {
    onToggle(selectableDates.filter((date) => getWeekday(date) === weekday));
  }

  return (
    <CalendarCard onStep={stepMonth}>
      <PeriodHeader
        unit="month"
        title={formatDate(month, 'month')}
        canStep={canStep}
        onStep={stepMonth}
      />
      <MonthGrid
        month={month}
        onPressWeekday={toggleWeekday}
        renderDay={(date) => (
          <DateOption
            role="checkbox"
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
