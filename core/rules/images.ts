export const MAX_IMAGE_BYTES = 8 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;
export const MAX_CLINIC_PHOTOS = 6;

/** The longest side of a stored image, in pixels. A licence's small print must stay legible. */
export const MAX_IMAGE_SIDES = { worker_photo: 512, clinic_photo: 1280, licence: 2000 };

export type ImageKind = keyof typeof MAX_IMAGE_SIDES;
