import { z } from 'zod';
import { describeIssue } from '../errors/field-errors.ts';
import { QUALIFICATIONS } from '../rules/enums.ts';
import { createPageSchema, defineEndpoint, pageQuery } from './endpoint.ts';
import {
  createIntegerField,
  dateField,
  latitudeField,
  longitudeField,
  prefectureField,
  radiusField,
} from './fields.ts';
import { postingDetailSchema } from './postings.ts';

export const POSTING_SORTS = ['distance', 'wage', 'start'] as const;
export type PostingSort = (typeof POSTING_SORTS)[number];

export const searchPostingsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/postings',
  summary: "Search open postings. With matching=true and a date, list the calendar's matches.",
  access: 'worker',
  query: pageQuery
    .extend({
      date: dateField.optional(),
      lat: latitudeField.optional(),
      lng: longitudeField.optional(),
      radiusKm: radiusField.optional(),
      prefecture: prefectureField.optional(),
      role: z.enum(QUALIFICATIONS).optional(),
      minWage: createIntegerField({ min: 0, max: 1_000_000 }).optional(),
      sort: z.enum(POSTING_SORTS).default('distance'),
      matching: z.stringbool().default(false),
    })
    .refine(
      ({ lat, lng }) => (lat === undefined) === (lng === undefined),
      describeIssue({ code: 'required' }, 'and lng must be given together', 'lat'),
    )
    .refine(
      ({ matching, date }) => !matching || date !== undefined,
      describeIssue({ code: 'required' }, 'is required with matching=true', 'date'),
    ),
  response: createPageSchema(postingDetailSchema).extend({ total: z.number() }),
});
export type SearchQuery = z.output<typeof searchPostingsEndpoint.query>;
