import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ViewControls } from '@/components/area/ViewControls';
import { DayView } from '@/components/calendar/DayView';
import { MonthView } from '@/components/calendar/MonthView';
import { TabScreen } from '@/components/TabScreen';
import { useMonthUpdatedAt } from '@/hooks/useCalendar';
import { useCalendarPrefetch } from '@/hooks/useCalendarPrefetch';
import { useCalendarSelection } from '@/hooks/useCalendarSelection';

const VIEWS = ['month', 'day'] as const;
type CalendarView = (typeof VIEWS)[number];

const CalendarControls = memo(function CalendarControls({
  view,
  onChangeView,
}: {
  view: CalendarView;
  onChangeView(view: CalendarView): void;
}) {
  const { t } = useTranslation();
  return (
    <ViewControls
      options={VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
      value={view}
      onChange={onChangeView}
    />
  );
});

export function CalendarScreen() {
  const [view, setView] = useState<CalendarView>('month');
  const selection = useCalendarSelection();
  const dataUpdatedAt = useMonthUpdatedAt(selection.month);
  const openDayView = useCallback(() => setView('day'), []);
  useCalendarPrefetch(selection.month);

  const controls = <CalendarControls view={view} onChangeView={setView} />;
  return (
    <TabScreen dataUpdatedAt={dataUpdatedAt}>
      {view === 'month' ? (
        <MonthView controls={controls} selection={selection} onOpenDayView={openDayView} />
      ) : (
        <DayView
          controls={controls}
          date={selection.dayViewDate}
          onSelectDate={selection.selectDate}
        />
      )}
    </TabScreen>
  );
}
