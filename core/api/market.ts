import { z } from 'zod';
import { describeIssue } from '../errors/field-errors.ts';
import { QUALIFICATIONS } from '../rules/enums.ts';
import { MEDIAN_SCOPES } from '../rules/market.ts';
import { MAX_DATES_PER_REQUEST } from '../rules/postings.ts';
import { defineEndpoint } from './endpoint.ts';
import { dateField, timeField } from './fields.ts';

export const marketSchema = z.object({
  /** `workerCount` is null when it is under 5. */
  days: z.array(z.object({ date: z.string(), workerCount: z.number().nullable() })),
  /**
   * The `matching` median pools the dates that have a count, so a worker weighs once for each date.
   * Null when even the nation has fewer than 5 verified workers of the role.
   */
  medianWage: z.object({ yen: z.number(), scope: z.enum(MEDIAN_SCOPES) }).nullable(),
});
export type Market = z.output<typeof marketSchema>;

export const getMarketEndpoint = defineEndpoint({
  method: 'GET',
  path: '/market',
  summary:
    'Count the verified workers whose calendars would show a posting on each of the comma-separated dates, and get their median desired wage.',
  access: 'clinic',
  query: z
    .object({
      role: z.enum(QUALIFICATIONS),
      dates: z
        .string()
        .transform((text) => text.split(','))
        .pipe(z.array(dateField).max(MAX_DATES_PER_REQUEST)),
      start: timeField,
      end: timeField,
    })
    .refine(
      ({ start, end }) => start < end,
      describeIssue({ code: 'end_not_after_start' }, 'must be after start', 'end'),
    ),
  response: marketSchema,
});
