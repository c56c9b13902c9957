import { z } from 'zod';
import { describeIssue } from '../errors/field-errors.ts';
import { QUALIFICATIONS } from '../rules/enums.ts';
import { createPageSchema, defineEndpoint, idParams, pageQuery } from './endpoint.ts';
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

export const MAX_PIN_COUNT = 60;

export const minWageField = createIntegerField({ min: 0, max: 1_000_000 });

const filterQuery = z
  .object({
    date: dateField.optional(),
    lat: latitudeField.optional(),
    lng: longitudeField.optional(),
    radiusKm: radiusField.optional(),
    prefecture: prefectureField.optional(),
    role: z.enum(QUALIFICATIONS).optional(),
    minWage: minWageField.optional(),
  })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    describeIssue({ code: 'required' }, 'and lng must be given together', 'lat'),
  );
export type PostingFilters = z.output<typeof filterQuery>;

const resultPageSchema = createPageSchema(postingDetailSchema).extend({ total: z.number() });

export const searchPostingsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/postings',
  summary: "Search open postings. With matching=true and a date, list the calendar's matches.",
  access: 'worker',
  query: filterQuery
    .safeExtend({
      ...pageQuery.shape,
      sort: z.enum(POSTING_SORTS).default('distance'),
      matching: z.stringbool().default(false),
    })
    .refine(
      ({ matching, date }) => !matching || date !== undefined,
      describeIssue({ code: 'required' }, 'is required with matching=true', 'date'),
    ),
  response: resultPageSchema,
});
export type SearchQuery = z.output<typeof searchPostingsEndpoint.query>;

const boundsSchema = z.object({
  south: z.number(),
  north: z.number(),
  west: z.number(),
  east: z.number(),
});
export type Bounds = z.output<typeof boundsSchema>;

function hasValidBounds({ south, north, west, east }: Partial<Bounds>): boolean {
  if (south === undefined || north === undefined || west === undefined || east === undefined) {
    return [south, north, west, east].every((edge) => edge === undefined);
  }
  return south <= north && west <= east;
}

const clinicPinSchema = z.object({
  clinicId: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  postingCount: z.number(),
  maxWage: z.number(),
});
export type ClinicPin = z.output<typeof clinicPinSchema>;

export const listClinicPinsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/clinic-pins',
  summary: `List up to ${MAX_PIN_COUNT} map pins, one for each clinic with postings that match a search.`,
  access: 'worker',
  query: filterQuery
    .safeExtend({
      south: latitudeField.optional(),
      north: latitudeField.optional(),
      west: longitudeField.optional(),
      east: longitudeField.optional(),
    })
    .refine(
      hasValidBounds,
      describeIssue(
        { code: 'invalid_value' },
        'must be given with north, west and east, where south <= north and west <= east',
        'south',
      ),
    ),
  response: z.object({
    pins: z.array(clinicPinSchema),
    /** This field, `postingCount` and `extent` also cover the clinics that `pins` omits. */
    clinicCount: z.number(),
    postingCount: z.number(),
    extent: boundsSchema.nullable(),
  }),
});
export type ClinicPinsQuery = z.output<typeof listClinicPinsEndpoint.query>;
export type ClinicPins = z.output<typeof listClinicPinsEndpoint.response>;

export const searchClinicPostingsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/clinics/:id/postings',
  summary: "List one clinic's postings that match a search, earliest first.",
  access: 'worker',
  params: idParams,
  query: filterQuery.safeExtend(pageQuery.shape),
  response: resultPageSchema,
});
export type ClinicPostingsQuery = z.output<typeof searchClinicPostingsEndpoint.query>;
