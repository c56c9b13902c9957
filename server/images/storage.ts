import type { ImageKind } from '@inlay/core/rules/images';
import { HOUR_MS } from '@inlay/core/rules/time';
import type { Actor } from '../accounts/sessions.ts';
import type { AppContext } from '../context.ts';
import type { Database, Transaction } from '../db/connection.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../http/rate-limits.ts';
import { buildHasAppliedCondition } from '../profiles/visibility.ts';
import { normalizeImage } from './normalize.ts';

const UPLOAD_RATE_LIMIT: RateLimit = { name: 'image_upload', maxCount: 60, windowMs: HOUR_MS };

interface NewImage {
  ownerUserId: string;
  kind: ImageKind;
  content: Buffer;
  createdAt: Date;
}

/** Checks and converts an upload. Call it before the transaction, so that no lock waits for it. */
export async function prepareUpload(
  context: AppContext,
  ownerUserId: string,
  kind: ImageKind,
  base64: string,
): Promise<NewImage> {
  await consumeRateLimit(context, UPLOAD_RATE_LIMIT, ownerUserId);
  const content = await normalizeImage(base64, kind);
  return { ownerUserId, kind, content, createdAt: context.clock.now() };
}

export function insertImage(db: Database, image: NewImage): Promise<{ id: string }> {
  return db.insertInto('images').values(image).returning('id').executeTakeFirstOrThrow();
}

export async function deleteImages(
  trx: Transaction,
  ownerUserId: string,
  kind: ImageKind,
): Promise<void> {
  await trx
    .deleteFrom('images')
    .where('ownerUserId', '=', ownerUserId)
    .where('kind', '=', kind)
    .execute();
}

/** Stores `image` in place of the owner's earlier image of the same kind. */
export async function replaceImage(trx: Transaction, image: NewImage): Promise<{ id: string }> {
  await deleteImages(trx, image.ownerUserId, image.kind);
  return insertImage(trx, image);
}

/**
 * Every account can read a clinic's photos, and a clinic can read the photo of a worker who applied
 * to it. Any other image, and every image of a former user, is not found unless `reader` owns it.
 */
export async function readImage(db: Database, reader: Actor, imageId: string): Promise<Buffer> {
  const { content } = await db
    .selectFrom('images')
    .innerJoin('users', 'users.id', 'images.ownerUserId')
    .select('content')
    .where('images.id', '=', imageId)
    .where('users.deletedAt', 'is', null)
    .where((eb) =>
      eb.or([
        eb('images.ownerUserId', '=', reader.userId),
        eb('kind', '=', 'clinic_photo'),
        eb('kind', '=', 'worker_photo').and(
          buildHasAppliedCondition(eb.ref('images.ownerUserId'), reader.userId),
        ),
      ]),
    )
    .executeTakeFirstOrThrow(() => createNotFoundError('Image', imageId));
  return content;
}
