import type { ClinicDetail } from '@inlay/core/api/clinics';
import type { Database } from '../db/connection.ts';
import { listClinicPhotoIds } from '../images/photos.ts';
import { listRecentReviews } from '../reviews/lists.ts';
import { getVisibleClinic } from './visibility.ts';

export async function getClinicDetail(db: Database, clinicId: string): Promise<ClinicDetail> {
  const clinic = await getVisibleClinic(db, clinicId);
  const isFormerUser = clinic.name === null;
  return {
    ...clinic,
    photoIds: isFormerUser ? [] : await listClinicPhotoIds(db, clinic.ownerUserId),
    recentReviews: await listRecentReviews(db, { clinicId }),
  };
}
