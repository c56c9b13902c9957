import type { ParsedInput } from '@inlay/core/api/endpoint';
import type { Clinic, WorkerProfile } from '@inlay/core/api/profiles';
import type { submitVerificationEndpoint, Verification } from '@inlay/core/api/verification';
import { getDocumentType } from '@inlay/core/rules/verification';
import type { AppContext } from '../context.ts';
import type { Database } from '../db/connection.ts';
import { createFieldError } from '../http/api-error.ts';
import { prepareUpload, replaceImage } from '../images/storage.ts';
import { getOwnClinic } from './clinics.ts';
import { createMissingProfileError, lockWorkerProfile, updateWorkerProfile } from './workers.ts';

export function getVerification(db: Database, userId: string): Promise<Verification> {
  return db
    .selectFrom('workerProfiles')
    .select(['legalName', 'licenceNumber', 'licenceImageId', 'verificationRequestedAt'])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => createMissingProfileError(userId));
}

function getLicenceNumber(profile: WorkerProfile, licenceNumber?: string | null): string | null {
  if (getDocumentType(profile.qualification) === 'identity') return null;
  if (licenceNumber) return licenceNumber;
  throw createFieldError(
    'licenceNumber',
    { code: 'required' },
    `is required for qualification=${profile.qualification}`,
  );
}

export async function submitVerification(
  context: AppContext,
  userId: string,
  body: ParsedInput<typeof submitVerificationEndpoint>['body'],
): Promise<WorkerProfile> {
  const upload = body.image ? await prepareUpload(context, userId, 'licence', body.image) : null;
  return context.db.transaction().execute(async (trx) => {
    const profile = await lockWorkerProfile(trx, userId);
    const stored = await getVerification(trx, userId);
    const licenceNumber = getLicenceNumber(profile, body.licenceNumber);
    if (!upload && stored.licenceImageId === null)
      throw createFieldError('image', { code: 'required' }, 'is required when none is stored');

    const isUnchanged =
      !upload && stored.legalName === body.legalName && stored.licenceNumber === licenceNumber;
    if (isUnchanged && profile.verified === 'approved') return profile;

    return updateWorkerProfile(trx, userId, {
      legalName: body.legalName,
      licenceNumber,
      licenceImageId: upload ? (await replaceImage(trx, upload)).id : stored.licenceImageId,
      verified: 'pending',
      rejectionReason: null,
      verificationRequestedAt: context.clock.now(),
    });
  });
}

/** Changes nothing for a clinic that is pending or approved. */
export async function resubmitClinic(
  { db, clock }: AppContext,
  ownerUserId: string,
): Promise<Clinic> {
  await db
    .updateTable('clinics')
    .set({ verified: 'pending', rejectionReason: null, verificationRequestedAt: clock.now() })
    .where('ownerUserId', '=', ownerUserId)
    .where('verified', '=', 'rejected')
    .where('name', 'is not', null)
    .execute();
  return getOwnClinic(db, ownerUserId);
}
