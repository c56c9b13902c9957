import type { Shift, ShiftFilter } from '@inlay/core/api/shifts';
import type { ActualHours, ShiftOutcome } from '@inlay/core/rules/shift-outcomes';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { t } from 'i18next';
import { BOOKING_QUERY_ROOTS, queryRoots, type QueryRoot } from '@/constants/queryKeys';
import {
  acceptChangeRequest,
  cancelShift,
  closeChangeRequest,
  completeShift,
  createChangeRequest,
  fetchActionableShifts,
  fetchShift,
  fetchShifts,
  raiseObjection,
  recordNoShow,
  reportHours,
  requestCorrection,
} from '@/services/bookedShifts.service';
import { showToast } from '@/store/toast';
import { formatYen } from '@/utils/format';
import { getCachedListItemOptions, pagingOptions } from '@/utils/paging';
import { getOfflineOptions } from '@/utils/queryClient';

/** Everything that a shift's outcome can affect. */
const OUTCOME_QUERY_ROOTS: QueryRoot[] = [
  ...BOOKING_QUERY_ROOTS,
  'me',
  'earnings',
  'reviews',
  'workers',
  'threads',
];
const SHIFT_QUERY_ROOTS: QueryRoot[] = ['shifts'];

export function getShiftsQueryOptions(group: ShiftFilter) {
  return infiniteQueryOptions({
    queryKey: [queryRoots.shifts, 'list', group],
    queryFn: ({ pageParam }) => fetchShifts(group, pageParam),
    ...pagingOptions,
    ...getOfflineOptions('required'),
  });
}

export function useShifts(group: ShiftFilter) {
  return useInfiniteQuery(getShiftsQueryOptions(group));
}

export function isBookedOn(shift: Shift, date: string): boolean {
  return shift.status === 'booked' && shift.date === date;
}

/** Moves today's booked shifts ahead of earlier ones that still await confirmation. */
export function useShiftsWithTodayFirst(group: ShiftFilter, today: string) {
  const moveTodayFirst = (shifts: Shift[]) => [
    ...shifts.filter((shift) => isBookedOn(shift, today)),
    ...shifts.filter((shift) => !isBookedOn(shift, today)),
  ];
  return useInfiniteQuery({
    ...getShiftsQueryOptions(group),
    select: (data) => ({
      ...data,
      pages: data.pages.map((page) => ({ ...page, items: moveTodayFirst(page.items) })),
    }),
  });
}

/** A worker's pending change requests, or what a clinic has to confirm or answer. */
export function useActionableShifts() {
  return useInfiniteQuery({
    queryKey: [queryRoots.shifts, 'actionable'],
    queryFn: ({ pageParam }) => fetchActionableShifts(pageParam),
    ...pagingOptions,
    ...getOfflineOptions('required'),
  });
}

export function useActionableShiftCount(): number {
  return useActionableShifts().data?.pages[0]?.total ?? 0;
}

export function useShift(shiftId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [queryRoots.shifts, 'detail', shiftId],
    queryFn: () => fetchShift(shiftId),
    ...getCachedListItemOptions<Shift>(queryClient, 'shifts', shiftId),
    ...getOfflineOptions('optional'),
  });
}

export function useCancelShift(shiftId: string) {
  return useMutation({
    mutationFn: (reason: string) => cancelShift(shiftId, reason),
    meta: { isErrorHandled: true, invalidates: OUTCOME_QUERY_ROOTS },
    onSuccess: () => showToast({ message: t('shifts.cancel.done') }),
  });
}

export function useCompleteShift(shiftId: string, { isErrorHandled = false } = {}) {
  return useMutation({
    mutationFn: (hours: ActualHours) => completeShift(shiftId, hours),
    meta: { isErrorHandled, invalidates: OUTCOME_QUERY_ROOTS },
    onSuccess: ({ pay }) =>
      showToast({ message: t('shifts.confirm.done', { amount: formatYen(pay ?? 0) }) }),
  });
}

export function useRecordNoShow() {
  return useMutation({ mutationFn: recordNoShow, meta: { invalidates: OUTCOME_QUERY_ROOTS } });
}

export function useReportHours(shiftId: string) {
  return useMutation({
    mutationFn: (hours: ActualHours) => reportHours(shiftId, hours),
    meta: { isErrorHandled: true, invalidates: SHIFT_QUERY_ROOTS },
    onSuccess: () => showToast({ message: t('shifts.report.done') }),
  });
}

export function useRaiseObjection(shiftId: string) {
  return useMutation({
    mutationFn: (note: string) => raiseObjection(shiftId, note),
    meta: { isErrorHandled: true, invalidates: SHIFT_QUERY_ROOTS },
  });
}

export function useCreateChangeRequest(shiftId: string) {
  return useMutation({
    mutationFn: (proposed: ShiftOutcome) => createChangeRequest(shiftId, proposed),
    meta: { isErrorHandled: true, invalidates: SHIFT_QUERY_ROOTS },
    onSuccess: () => showToast({ message: t('shifts.change.sent') }),
  });
}

export function useAcceptChangeRequest() {
  return useMutation({
    mutationFn: acceptChangeRequest,
    meta: { invalidates: OUTCOME_QUERY_ROOTS },
    onSuccess: () => showToast({ message: t('shifts.change.accepted') }),
  });
}

export function useRequestCorrection() {
  return useMutation({
    mutationFn: requestCorrection,
    meta: { isErrorHandled: true, invalidates: SHIFT_QUERY_ROOTS },
    onSuccess: () => showToast({ message: t('shifts.change.correctionSent') }),
  });
}

export function useCloseChangeRequest() {
  return useMutation({ mutationFn: closeChangeRequest, meta: { invalidates: SHIFT_QUERY_ROOTS } });
}
