import { MAX_CLINIC_PHOTOS } from '@inlay/core/rules/images';
import type { AppContext } from '../context.ts';
import type { Database, Transaction } from '../db/connection.ts';
import { ApiError, createNotFoundError } from '../http/api-error.ts';
import { lockOwnClinic } from '../profiles/clinics.ts';
import { lockWorkerProfile } from '../profiles/workers.ts';
import { deleteImages, insertImage, prepareUpload, replaceImage } from './storage.ts';

async function setPhotoId(trx: Transaction, userId: string, photoId: string | null) {
  await trx.updateTable('workerProfiles').set({ photoId }).where('userId', '=', userId).execute();
}

export async function saveWorkerPhoto(context: AppContext, userId: string, base64: string) {
  const upload = await prepareUpload(context, userId, 'worker_photo', base64);
  return context.db.transaction().execute(async (trx) => {
    await lockWorkerProfile(trx, userId);
    const photo = await replaceImage(trx, upload);
    await setPhotoId(trx, userId, photo.id);
    return photo;
  });
}

export function deleteWorkerPhoto(db: Database, userId: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await setPhotoId(trx, userId, null);
    await deleteImages(trx, userId, 'worker_photo');
  });
}

function selectClinicPhotos(db: Database, ownerUserId: string) {
  return db
    .selectFrom('images')
    .select('id')
    .where('ownerUserId', '=', ownerUserId)
    .where('kind', '=', 'clinic_photo');
}

/** In the order of upload. */
export async function listClinicPhotoIds(db: Database, ownerUserId: string): Promise<string[]> {
  const photos = await selectClinicPhotos(db, ownerUserId).orderBy('sequenceNumber').execute();
  return photos.map((photo) => photo.id);
}

export async function addClinicPhoto(context: AppContext, ownerUserId: string, base64: string) {
  const upload = await prepareUpload(context, ownerUserId, 'clinic_photo', base64);
  return context.db.transaction().execute(async (trx) => {
    const clinic = await lockOwnClinic(trx, ownerUserId);
    const identicalPhoto = await selectClinicPhotos(trx, ownerUserId)
      .where('content', '=', upload.content)
      .executeTakeFirst();
    if (identicalPhoto) return identicalPhoto;
    if ((await listClinicPhotoIds(trx, ownerUserId)).length >= MAX_CLINIC_PHOTOS) {
      throw new ApiError(
        'photo_limit_reached',
        `Clinic ${clinic.id} already has ${MAX_CLINIC_PHOTOS} photos`,
      );
    }
    return insertImage(trx, upload);
  });
}

export async function deleteClinicPhoto(
  db: Database,
  ownerUserId: string,
  photoId: string,
): Promise<void> {
  await db
    .deleteFrom('images')
    .where('id', '=', photoId)
    .where('id', 'in', selectClinicPhotos(db, ownerUserId))
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('Photo', photoId));
}
