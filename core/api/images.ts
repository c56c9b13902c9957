import { z } from 'zod';
import { MAX_IMAGE_BYTES } from '../rules/images.ts';
import { defineEndpoint, idParams } from './endpoint.ts';

const MAX_OTHER_FIELD_BYTES = 4096;

/** The body limit of a call that carries an image. Base64 takes four bytes for every three. */
export const MAX_UPLOAD_BODY_BYTES = Math.ceil(MAX_IMAGE_BYTES / 3) * 4 + MAX_OTHER_FIELD_BYTES;

export const imageField = z.string().min(1).describe('A JPEG, PNG or WebP file in base64.');

export const getImageEndpoint = defineEndpoint({
  method: 'GET',
  path: '/images/:id',
  summary: 'Get an image. Only its owner can read a licence.',
  access: 'user',
  params: idParams,
  response: z.custom<Uint8Array>(),
  responseMediaType: 'image/jpeg',
});
