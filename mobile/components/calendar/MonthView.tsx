import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AvailabilityGrid } from '@/components/calendar/AvailabilityGrid';
import { MonthSummary } from '@/components/calendar/MonthSummary';
import { SelectedDayPanel } from '@/components/calendar/SelectedDayPanel';
import { WeekdayPanel } from '@/components/calendar/WeekdayPanel';
import { Notice } from '@/components/Notice';
import { RefreshableContent } from '@/components/ScrollContent';
import { useRefreshCalendar } from '@/hooks/useCalendar';
import type { CalendarSelection } from '@/hooks/useCalendarSelection';

const MemoizedDayPanel = memo(SelectedDayPanel);

interface MonthViewProps {
  controls: ReactNode;
  selection: CalendarSelection;
  onOpenDayView(): void;
}

export function MonthView({ controls, selection, onOpenDayView }: MonthViewProps) {
  const { t } = useTranslation();
  const refreshCalendar = useRefreshCalendar();
  const { month, selectedWeekday, selectDate } = selection;
  // The tapped cell paints first, and the panel follows in a lower-priority render.
  const panelDate = useDeferredValue(selection.selectedDate);

  return (
    <RefreshableContent onRefresh={refreshCalendar}>
      {controls}
      <AvailabilityGrid selection={selection} />
      {panelDate !== null && (
        <MemoizedDayPanel
          date={panelDate}
          onSelectDate={selectDate}
          onOpenDayView={onOpenDayView}
        />
      )}
      {selectedWeekday !== null && <WeekdayPanel month={month} weekday={selectedWeekday} />}
      {panelDate === null && selectedWeekday === null && (
        <Notice message={t('calendar.instructions')} />
      )}
      <MonthSummary month={month} />
    </RefreshableContent>
  );
}
