import type { ScheduleEntry } from '@inlay/core/api/calendar';
import type { PostingSort } from '@inlay/core/api/search';
import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { BOOKING_QUERY_ROOTS, queryRoots } from '@/constants/queryKeys';
import {
  fetchCalendarDays,
  fetchDayPostings,
  fetchDaySuggestions,
  fetchSchedule,
  updateAvailability,
} from '@/services/calendar.service';
import {
  applyAvailabilityChange,
  listChangedDates,
  type AvailabilityChange,
  type DayState,
} from '@/utils/availability';
import { showSaveFailure } from '@/utils/errorToasts';
import { pagingOptions } from '@/utils/paging';
import { getOfflineOptions, invalidateRoots } from '@/utils/queryClient';

const MONTH_KEY = [queryRoots.calendar, 'month'];
const DAY_LIST_KEY = [queryRoots.postings, 'day'];
const AVAILABILITY_MUTATION_KEY = ['availability'];

export function getMonthQueryOptions(month: string) {
  return queryOptions({
    queryKey: [...MONTH_KEY, month],
    queryFn: (): Promise<DayState[]> => fetchCalendarDays(month),
    ...getOfflineOptions('required'),
  });
}

export function getScheduleQueryOptions(month: string) {
  return queryOptions({
    queryKey: [queryRoots.schedule, month],
    queryFn: () => fetchSchedule(month),
    ...getOfflineOptions('required'),
  });
}

export function getDayPostingsQueryOptions(date: string, sort: PostingSort) {
  return infiniteQueryOptions({
    queryKey: [...DAY_LIST_KEY, date, sort],
    queryFn: ({ pageParam }) => fetchDayPostings(date, sort, pageParam),
    ...pagingOptions,
    ...getOfflineOptions('optional'),
  });
}

/**
 * Returns the month with every unsaved change laid over it, in the order tapped. The cache holds
 * only what the server has confirmed, so a failed change rolls back by leaving this overlay.
 */
export function useCalendarMonth(month: string) {
  const query = useQuery(getMonthQueryOptions(month));
  const unsavedChanges = useMutationState({
    filters: { mutationKey: AVAILABILITY_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as AvailabilityChange,
  });
  const days =
    query.data &&
    unsavedChanges.reduce(
      (result, change) => applyAvailabilityChange(result, change, 'saving'),
      query.data,
    );
  return { query, days };
}

export function useUpdateAvailability() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: AVAILABILITY_MUTATION_KEY,
    mutationFn: updateAvailability,
    // Changes in one scope are sent one at a time, so the server applies them in the order tapped.
    scope: { id: 'availability' },
    meta: { isErrorHandled: true },
    async onSuccess(_response, change) {
      // A month request already in flight could return the state from before this change.
      await queryClient.cancelQueries({ queryKey: MONTH_KEY });
      queryClient.setQueriesData<DayState[]>(
        { queryKey: MONTH_KEY },
        (days) => days && applyAvailabilityChange(days, change, 'counting'),
      );
      for (const date of listChangedDates(change))
        void queryClient.resetQueries({ queryKey: [...DAY_LIST_KEY, date] });
    },
    onError: showSaveFailure,
    // Not awaited, so that the next change does not wait for the new counts.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [queryRoots.calendar] }),
  });
}

export function useSchedule(month: string) {
  return useQuery(getScheduleQueryOptions(month));
}

function groupEntriesByDate(entries: ScheduleEntry[]): Partial<Record<string, ScheduleEntry[]>> {
  const entriesByDate: Partial<Record<string, ScheduleEntry[]>> = {};
  for (const entry of entries) (entriesByDate[entry.date] ??= []).push(entry);
  return entriesByDate;
}

export function useScheduleByDate(month: string) {
  return useQuery({ ...getScheduleQueryOptions(month), select: groupEntriesByDate }).data;
}

export function useMonthUpdatedAt(month: string): number {
  return useQuery(getMonthQueryOptions(month)).dataUpdatedAt;
}

export function useRefreshCalendar() {
  const queryClient = useQueryClient();
  return () => invalidateRoots(queryClient, ['me', ...BOOKING_QUERY_ROOTS]);
}

/** Waits until the day's mark is saved: before that the server would answer with an empty list. */
export function useDayPostings(date: string, day: DayState | undefined, sort: PostingSort) {
  const isMarkSaved = day !== undefined && day.available && day.progress !== 'saving';
  return useInfiniteQuery({ ...getDayPostingsQueryOptions(date, sort), enabled: isMarkSaved });
}

export function useDaySuggestions(date: string) {
  return useQuery({
    queryKey: [queryRoots.calendar, 'suggestions', date],
    queryFn: () => fetchDaySuggestions(date),
  });
}
