import {
  getCalendarEndpoint,
  getDaySuggestionsEndpoint,
  getScheduleEndpoint,
  updateAvailabilityEndpoint,
} from '@inlay/core/api/calendar';
import { searchPostingsEndpoint, type PostingSort } from '@inlay/core/api/search';
import { callEndpoint } from '@/utils/apiClient';
import type { AvailabilityChange } from '@/utils/availability';

export async function fetchCalendarDays(month: string) {
  return (await callEndpoint(getCalendarEndpoint, { query: { month } })).days;
}

export async function fetchSchedule(month: string) {
  return (await callEndpoint(getScheduleEndpoint, { query: { month } })).entries;
}

export async function fetchDaySuggestions(date: string) {
  return (await callEndpoint(getDaySuggestionsEndpoint, { query: { date } })).suggestions;
}

export function fetchDayPostings(date: string, sort: PostingSort, cursor?: string) {
  return callEndpoint(searchPostingsEndpoint, { query: { matching: 'true', date, sort, cursor } });
}

export function updateAvailability(change: AvailabilityChange) {
  return callEndpoint(updateAvailabilityEndpoint, { body: change });
}
