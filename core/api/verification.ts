import { z } from 'zod';
import { parseLicenceNumber } from '../input/licence-number.ts';
import { defineEndpoint } from './endpoint.ts';
import { createParsedField, createRequiredTextField } from './fields.ts';
import { imageField, MAX_UPLOAD_BODY_BYTES } from './images.ts';
import { clinicSchema, workerProfileSchema } from './profiles.ts';

const MAX_LEGAL_NAME_LENGTH = 100;

export const legalNameField = createRequiredTextField(MAX_LEGAL_NAME_LENGTH);
export const licenceNumberField = createParsedField(
  parseLicenceNumber,
  { code: 'invalid_licence_number' },
  'must be a registration number of at most 30 characters, such as 123456',
);

export const getVerificationEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/verification',
  summary: 'Get what the worker last sent for verification.',
  access: 'worker',
  response: z.object({
    legalName: z.string().nullable(),
    licenceNumber: z.string().nullable(),
    licenceImageId: z.string().nullable(),
    verificationRequestedAt: z.string().nullable(),
  }),
});
export type Verification = z.output<typeof getVerificationEndpoint.response>;

export const submitVerificationEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/me/verification',
  summary: 'Send a licence or identity document. Any change returns the worker to pending.',
  access: 'worker',
  body: z.object({
    legalName: legalNameField,
    /** Required for every qualification but assistant. */
    licenceNumber: licenceNumberField.nullish(),
    /** Omit it to keep the stored image. */
    image: imageField.optional(),
  }),
  maxBodyBytes: MAX_UPLOAD_BODY_BYTES,
  response: workerProfileSchema,
});

export const resubmitClinicEndpoint = defineEndpoint({
  method: 'POST',
  path: '/me/clinic/verification',
  summary: 'Send a rejected clinic for verification again, with its details unchanged.',
  access: 'clinic',
  response: clinicSchema,
});
