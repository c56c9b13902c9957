import { z } from 'zod';
import { describeIssue } from '../errors/field-errors.ts';
import { QUALIFICATIONS, VERIFICATION_STATES } from '../rules/enums.ts';
import { isInJapan, toCoordinates } from '../rules/geo.ts';
import { userSchema } from './auth.ts';
import { defineEndpoint } from './endpoint.ts';
import {
  createRequiredTextField,
  latitudeField,
  longitudeField,
  prefectureField,
  radiusField,
  wageField,
} from './fields.ts';

export const MAX_DISPLAY_NAME_LENGTH = 50;
export const MAX_CLINIC_NAME_LENGTH = 100;
export const MAX_ADDRESS_LENGTH = 200;

const ratingShape = { ratingAvg: z.number(), ratingCount: z.number() };
const verificationShape = {
  verified: z.enum(VERIFICATION_STATES),
  rejectionReason: z.string().nullable(),
};

/** What a clinic may see of a worker in a list. */
export const workerSummarySchema = z.object({
  userId: z.string(),
  /** Null for a former user. */
  displayName: z.string().nullable(),
  photoId: z.string().nullable(),
  qualification: z.enum(QUALIFICATIONS),
  desiredWage: z.number(),
  ...ratingShape,
});
export type WorkerSummary = z.output<typeof workerSummarySchema>;

export const workerProfileSchema = workerSummarySchema.extend({
  displayName: z.string(),
  homePrefecture: z.number(),
  selectedPrefecture: z.number().nullable(),
  radiusKm: z.number(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  favouriteCount: z.number(),
  /** The server path of the licence or identity document, which only its owner can read. */
  licenceImagePath: z.string().nullable(),
  /** The server path of the masked bank account, or null until one is saved. */
  bankRef: z.string().nullable(),
  ...verificationShape,
});
export type WorkerProfile = z.output<typeof workerProfileSchema>;

/** What a worker may see of a clinic. The name, address and location are null for a former user. */
export const clinicSummarySchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  prefecture: z.number(),
  addressText: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  ...ratingShape,
});
export type ClinicSummary = z.output<typeof clinicSummarySchema>;

export const clinicSchema = clinicSummarySchema.extend({
  ownerUserId: z.string(),
  name: z.string(),
  addressText: z.string(),
  lat: z.number(),
  lng: z.number(),
  ...verificationShape,
});
export type Clinic = z.output<typeof clinicSchema>;

interface OptionalLocation {
  lat: number | null;
  lng: number | null;
}

function isNullOrInJapan(location: OptionalLocation): boolean {
  const coordinates = toCoordinates(location);
  return coordinates ? isInJapan(coordinates) : location.lat === null && location.lng === null;
}

const LOCATION_ISSUE = describeIssue(
  { code: 'outside_japan' },
  'and lng must be a location in Japan',
  'lat',
);

const areaShape = {
  radiusKm: radiusField,
  lat: latitudeField.nullable().default(null),
  lng: longitudeField.nullable().default(null),
  /** Omit it to keep the stored value. */
  selectedPrefecture: prefectureField.nullable().optional(),
};

export const getMeEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me',
  summary: 'Get the signed-in account with its worker profile or clinic, null until set up.',
  access: 'user',
  response: z.object({
    user: userSchema,
    profile: workerProfileSchema.nullable(),
    clinic: clinicSchema.nullable(),
  }),
});
export type Me = z.output<typeof getMeEndpoint.response>;

export const saveProfileEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/me/profile',
  summary: 'Create or update the worker profile.',
  access: 'worker',
  body: z
    .object({
      displayName: createRequiredTextField(MAX_DISPLAY_NAME_LENGTH),
      qualification: z.enum(QUALIFICATIONS),
      desiredWage: wageField,
      homePrefecture: prefectureField,
      ...areaShape,
    })
    .refine(isNullOrInJapan, LOCATION_ISSUE),
  response: workerProfileSchema,
});

export const saveAreaEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/me/area',
  summary: 'Update only the search area of the worker profile.',
  access: 'worker',
  body: z.object(areaShape).refine(isNullOrInJapan, LOCATION_ISSUE),
  response: workerProfileSchema,
});

export const saveDesiredWageEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/me/desired-wage',
  summary: 'Update only the desired wage of the worker profile.',
  access: 'worker',
  body: z.object({ desiredWage: wageField }),
  response: workerProfileSchema,
});

export const clinicDetailsShape = {
  name: createRequiredTextField(MAX_CLINIC_NAME_LENGTH),
  prefecture: prefectureField,
  addressText: createRequiredTextField(MAX_ADDRESS_LENGTH),
};

export const saveClinicEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/me/clinic',
  summary: 'Create or update the clinic. A changed name, address or location resets verification.',
  access: 'clinic',
  body: z
    .object({ ...clinicDetailsShape, lat: latitudeField, lng: longitudeField })
    .refine(isInJapan, LOCATION_ISSUE),
  response: clinicSchema,
});
