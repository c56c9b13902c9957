import type { PostingSort } from '@inlay/core/api/search';
import { getMonthOfDate } from '@inlay/core/rules/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { DayHeading } from '@/components/calendar/DayHeading';
import { DayTimeline } from '@/components/calendar/DayTimeline';
import { EmptyDay } from '@/components/calendar/EmptyDay';
import { ScheduleRows } from '@/components/calendar/ScheduleRows';
import { WeekStrip } from '@/components/calendar/WeekStrip';
import { Column, Row } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { PostingCard } from '@/components/postings/PostingCard';
import { SortButton } from '@/components/postings/SortButton';
import { QueryFallback } from '@/components/QueryFallback';
import { RefreshableContent } from '@/components/ScrollContent';
import {
  useCalendarMonth,
  useDayPostings,
  useRefreshCalendar,
  useScheduleByDate,
} from '@/hooks/useCalendar';
import { useToday } from '@/store/clock';

interface DayViewProps {
  controls: ReactNode;
  date: string;
  onSelectDate(date: string): void;
}

export function DayView({ controls, date, onSelectDate }: DayViewProps) {
  const { t } = useTranslation();
  const today = useToday();
  const refreshCalendar = useRefreshCalendar();
  const [sort, setSort] = useState<PostingSort>('distance');
  const month = useCalendarMonth(getMonthOfDate(date));
  const day = month.days?.find((candidate) => candidate.date === date);
  const entries = useScheduleByDate(getMonthOfDate(date))?.[date] ?? [];
  const postingsQuery = useDayPostings(date, day, sort);
  const total = postingsQuery.data?.pages[0]?.total ?? day?.count ?? 0;

  const overview = (
    <Column gap="lg">
      {controls}
      <WeekStrip selectedDate={date} onSelectDate={onSelectDate} />
      {day ? <DayHeading day={day} /> : <QueryFallback query={month.query} />}
      {day && <DayTimeline day={day} entries={entries} />}
      <ScheduleRows entries={entries} />
    </Column>
  );
  if (!day?.available || date < today)
    return <RefreshableContent onRefresh={refreshCalendar}>{overview}</RefreshableContent>;

  return (
    <PagedList
      query={postingsQuery}
      onRefresh={refreshCalendar}
      getKey={(posting) => posting.id}
      renderItem={(posting) => <PostingCard posting={posting} />}
      emptyState={<EmptyDay date={date} onSelectDate={onSelectDate} />}
      header={
        <>
          {overview}
          {total > 0 && (
            <Row>
              <AppText role="heading" bold>
                {t('calendar.matchCount', { count: total })}
              </AppText>
              {total > 1 && <SortButton value={sort} onChange={setSort} />}
            </Row>
          )}
        </>
      }
    />
  );
}
