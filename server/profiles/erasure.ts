import type { Actor } from '../accounts/sessions.ts';
import type { Transaction } from '../db/connection.ts';

async function eraseWorkerProfile(trx: Transaction, workerId: string): Promise<void> {
  await trx
    .updateTable('workerProfiles')
    .set({
      displayName: null,
      photoId: null,
      legalName: null,
      licenceNumber: null,
      licenceImageId: null,
      verificationRequestedAt: null,
      rejectionReason: null,
      selectedPrefecture: null,
      lat: null,
      lng: null,
    })
    .where('userId', '=', workerId)
    .execute();
  await trx.deleteFrom('profileViews').where('workerId', '=', workerId).execute();
}

async function eraseClinic(trx: Transaction, ownerUserId: string): Promise<void> {
  await trx
    .updateTable('clinics')
    .set({ name: null, addressText: null, lat: null, lng: null, rejectionReason: null })
    .where('ownerUserId', '=', ownerUserId)
    .execute();
}

/** Removes the account's names, location, documents and photos. Its reviews stay, without a name. */
export async function eraseProfileData(trx: Transaction, actor: Actor): Promise<void> {
  if (actor.role === 'worker') await eraseWorkerProfile(trx, actor.userId);
  else await eraseClinic(trx, actor.userId);
  await trx.deleteFrom('images').where('ownerUserId', '=', actor.userId).execute();
}
