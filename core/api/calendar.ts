import { z } from 'zod';
import { describeIssue } from '../errors/field-errors.ts';
import { MAX_LEAD_DAYS } from '../rules/postings.ts';
import { defineEndpoint, emptyResponse } from './endpoint.ts';
import { dateField, monthField, timeField } from './fields.ts';

const MAX_DAYS_PER_CHANGE = MAX_LEAD_DAYS + 1;

const availableDaySchema = z.object({
  date: z.string(),
  start: z.string().nullable(),
  end: z.string().nullable(),
});

export const getAvailabilityEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/availability',
  summary: 'List the marked days between two dates, both inclusive.',
  access: 'worker',
  query: z.object({ from: dateField, to: dateField }),
  response: z.object({ days: z.array(availableDaySchema) }),
});

export const availableDayField = z
  .object({
    date: dateField,
    start: timeField.nullable().default(null),
    end: timeField.nullable().default(null),
  })
  // With only one of the two times, the hours extend to that edge of the day.
  .transform(({ date, start, end }) => ({
    date,
    start: start ?? (end && '00:00'),
    end: end ?? (start && '23:59'),
  }))
  .refine(
    ({ start, end }) => start === null || end === null || start < end,
    describeIssue(
      { code: 'end_not_after_start' },
      'must be after start; omit both for the whole day',
      'end',
    ),
  );

export const updateAvailabilityEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/me/availability',
  summary: 'Mark and clear days. Days that are not named stay as they are.',
  access: 'worker',
  body: z
    .object({
      add: z.array(availableDayField).max(MAX_DAYS_PER_CHANGE).default([]),
      remove: z.array(dateField).max(MAX_DAYS_PER_CHANGE).default([]),
    })
    .refine(
      ({ add, remove }) => {
        const removedDates = new Set(remove);
        return add.every((day) => !removedDates.has(day.date));
      },
      describeIssue(
        { code: 'invalid_value' },
        'must not name a date that is also in add',
        'remove',
      ),
    ),
  response: emptyResponse,
});

const calendarDaySchema = availableDaySchema.extend({
  available: z.boolean(),
  /** Matching postings on a marked day; 0 on an unmarked day. */
  count: z.number(),
  /** Whether the day has a matching posting, or would have one if it were marked. */
  hasMatches: z.boolean(),
});
export type CalendarDay = z.output<typeof calendarDaySchema>;

export const getCalendarEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/calendar',
  summary: 'Get every day of a month with its availability and count of matching postings.',
  access: 'worker',
  query: z.object({ month: monthField }),
  response: z.object({ days: z.array(calendarDaySchema) }),
});

const scheduleEntrySchema = z.object({
  kind: z.enum(['applied', 'booked', 'completed']),
  postingId: z.string(),
  shiftId: z.string().nullable(),
  clinicName: z.string().nullable(),
  date: z.string(),
  // Actual times once the shift is completed; posted times until then.
  start: z.string(),
  end: z.string(),
  breakMinutes: z.number(),
  wage: z.number(),
});
export type ScheduleEntry = z.output<typeof scheduleEntrySchema>;

export const getScheduleEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/schedule',
  summary: "Get a month's booked and completed shifts and waiting applications, in time order.",
  access: 'worker',
  query: z.object({ month: monthField }),
  response: z.object({ entries: z.array(scheduleEntrySchema) }),
});

const daySuggestionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('whole_day'), count: z.number() }),
  z.object({ kind: z.literal('wider_radius'), count: z.number(), radiusKm: z.number() }),
  z.object({ kind: z.literal('other_date'), count: z.number(), date: z.string() }),
]);
export type DaySuggestion = z.output<typeof daySuggestionSchema>;

export const getDaySuggestionsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/calendar/suggestions',
  summary: 'List the changes that would give an empty day matching postings, each with its count.',
  access: 'worker',
  query: z.object({ date: dateField }),
  response: z.object({ suggestions: z.array(daySuggestionSchema) }),
});
