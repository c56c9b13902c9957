import { getMonthOfDate } from '@inlay/core/rules/time';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DayHeading } from '@/components/calendar/DayHeading';
import { EmptyDay } from '@/components/calendar/EmptyDay';
import { ScheduleRows } from '@/components/calendar/ScheduleRows';
import { Column } from '@/components/Layout';
import { PostingCard } from '@/components/postings/PostingCard';
import { QueryFallback } from '@/components/QueryFallback';
import { useCalendarMonth, useDayPostings, useScheduleByDate } from '@/hooks/useCalendar';
import { useWorkerProfile } from '@/hooks/useMe';
import { useToday } from '@/store/clock';
import type { DayState } from '@/utils/availability';
import { pickBestPostings } from '@/utils/bestPostings';

interface DayActions {
  onSelectDate(date: string): void;
  onOpenDayView(): void;
}

function BestPostings({ day, onSelectDate, onOpenDayView }: DayActions & { day: DayState }) {
  const { t } = useTranslation();
  const { desiredWage } = useWorkerProfile();
  const query = useDayPostings(day.date, day, 'distance');
  const firstPage = query.data?.pages[0];
  if (!firstPage) return <QueryFallback query={query} />;
  if (firstPage.total === 0) return <EmptyDay date={day.date} onSelectDate={onSelectDate} />;

  const bestPostings = pickBestPostings(firstPage.items, desiredWage);
  return (
    <>
      {bestPostings.map((posting) => (
        <PostingCard key={posting.id} posting={posting} />
      ))}
      {firstPage.total > bestPostings.length && (
        <Button
          variant="secondary"
          label={t('calendar.seeAll', { count: firstPage.total })}
          onPress={onOpenDayView}
        />
      )}
    </>
  );
}

export function SelectedDayPanel({ date, ...actions }: DayActions & { date: string }) {
  const today = useToday();
  const month = getMonthOfDate(date);
  const day = useCalendarMonth(month).days?.find((candidate) => candidate.date === date);
  const entries = useScheduleByDate(month)?.[date] ?? [];
  if (!day) return null;

  return (
    <Column gap="md">
      <DayHeading day={day} />
      <ScheduleRows entries={entries} />
      {day.available && date >= today && <BestPostings day={day} {...actions} />}
    </Column>
  );
}
