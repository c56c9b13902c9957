import {
  MAX_IMAGE_BYTES,
  MAX_IMAGE_PIXELS,
  MAX_IMAGE_SIDES,
  type ImageKind,
} from '@inlay/core/rules/images';
import sharp from 'sharp';
import { createFieldError } from '../http/api-error.ts';

const JPEG_QUALITY = 82;

// JPEG, PNG and WebP, in hexadecimal. sharp also parses SVG, TIFF and others, which no phone sends.
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTES = 12;

function throwUnreadableError(): never {
  throw createFieldError(
    'image',
    { code: 'image_unreadable' },
    'must be a complete JPEG, PNG or WebP file in base64',
  );
}

function assertWithinLimit(size: number, maxSize: number, unit: string): void {
  if (size > maxSize) {
    throw createFieldError(
      'image',
      { code: 'image_too_large' },
      `has ${size} ${unit}, over the limit of ${maxSize}`,
    );
  }
}

/** Returns the upload as an upright JPEG without metadata, scaled down to the size for `kind`. */
export async function normalizeImage(base64: string, kind: ImageKind): Promise<Buffer> {
  const input = Buffer.from(base64, 'base64');
  assertWithinLimit(input.length, MAX_IMAGE_BYTES, 'bytes');
  if (!SIGNATURE_PATTERN.test(input.toString('hex', 0, SIGNATURE_BYTES))) throwUnreadableError();

  // metadata() reads only the header, so the pixel limit is checked before anything is decoded.
  const image = sharp(input, { autoOrient: true, limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwUnreadableError);
  assertWithinLimit(width * height, MAX_IMAGE_PIXELS, 'pixels');

  const maxSide = MAX_IMAGE_SIDES[kind];
  return image
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwUnreadableError);
}
