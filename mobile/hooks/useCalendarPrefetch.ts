import { addMonthsToMonth } from '@inlay/core/rules/time';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { appliedPostingsQueryOptions } from '@/hooks/useApplications';
import {
  getDayPostingsQueryOptions,
  getMonthQueryOptions,
  getScheduleQueryOptions,
} from '@/hooks/useCalendar';
import { getShiftsQueryOptions } from '@/hooks/useShifts';
import type { DayState } from '@/utils/availability';

const PREFETCH_STALE_TIME_MS = 10 * 60_000;

function selectDaysWithPostings(days: DayState[]) {
  return days.filter((day) => day.count > 0).map(({ date, count }) => ({ date, count }));
}

/** Fetches the first page of each marked day whenever the month's counts change. */
function useDayListPrefetch(month: string): void {
  const queryClient = useQueryClient();
  const { data: days } = useQuery({
    ...getMonthQueryOptions(month),
    select: selectDaysWithPostings,
  });
  useEffect(() => {
    for (const { date } of days ?? []) {
      void queryClient.prefetchInfiniteQuery({
        ...getDayPostingsQueryOptions(date, 'distance'),
        staleTime: PREFETCH_STALE_TIME_MS,
      });
    }
  }, [queryClient, days]);
}

/** Loads what the user is likely to open next, which also puts it in the offline copy. */
export function useCalendarPrefetch(month: string): void {
  const queryClient = useQueryClient();
  const { data: scheduleEntries } = useQuery(getScheduleQueryOptions(month));
  useDayListPrefetch(month);
  useDayListPrefetch(addMonthsToMonth(month, 1));

  useEffect(() => {
    for (const adjacentMonth of [addMonthsToMonth(month, -1), addMonthsToMonth(month, 1)]) {
      void queryClient.prefetchQuery(getMonthQueryOptions(adjacentMonth));
      void queryClient.prefetchQuery(getScheduleQueryOptions(adjacentMonth));
    }
  }, [queryClient, month]);

  useEffect(() => {
    if (!scheduleEntries) return;
    void queryClient.prefetchInfiniteQuery(appliedPostingsQueryOptions);
    for (const group of ['upcoming', 'completed', 'cancelled'] as const) {
      void queryClient.prefetchInfiniteQuery(getShiftsQueryOptions(group));
    }
  }, [queryClient, scheduleEntries]);
}
