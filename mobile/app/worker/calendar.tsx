import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AreaButton } from '@/components/area/AreaButton';
import { DayView } from '@/components/calendar/DayView';
import { MonthView } from '@/components/calendar/MonthView';
import { Row } from '@/components/Layout';
import { Segments } from '@/components/Segments';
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
    <Row>
      <View style={styles.viewSwitch}>
        <Segments
          options={VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
          value={view}
          onChange={onChangeView}
        />
      </View>
      <AreaButton />
    </Row>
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

const styles = StyleSheet.create({
  viewSwitch: { flexGrow: 1, minWidth: 124 },
});
