import type { UserRole } from '@inlay/core/rules/enums';
import { sql } from 'kysely';
import type { Transaction } from '../db/connection.ts';
import { findAccount } from './account-lookup.ts';
import { recordAuditEntry } from './audit.ts';
import { OperatorError, runOperatorTransaction, type OperatorContext } from './context.ts';

export type VerificationResult =
  { verified: 'approved' } | { verified: 'rejected'; rejectionReason: string };

/** Returns the worker's licence as a JPEG, and records that the operator has read it. */
export function readLicenceImage(context: OperatorContext, workerId: string): Promise<Buffer> {
  return runOperatorTransaction(context, async (trx) => {
    const image = await trx
      .selectFrom('workerProfiles')
      .innerJoin('images', 'images.id', 'workerProfiles.licenceImageId')
      .select(['images.id', 'images.content', 'workerProfiles.qualification'])
      .where('workerProfiles.userId', '=', workerId)
      .executeTakeFirstOrThrow(() => new OperatorError(`Worker ${workerId} has sent no licence`));
    await recordAuditEntry(trx, {
      action: 'licence_read',
      userIds: [workerId],
      details: { image: image.id, qualification: image.qualification },
    });
    return image.content;
  });
}

/** Refuses an approval that rests on a licence or qualification which the worker has since changed. */
async function assertLicenceUnchanged(trx: Transaction, workerId: string): Promise<void> {
  const { rows } = await sql`
    select from worker_profiles
    where user_id = ${workerId} and licence_image_id is not null
      and jsonb_build_object('image', licence_image_id, 'qualification', qualification) <> (
        select details from audit_entries
        where user_ids @> array[user_id] and action = 'licence_read'
        order by id desc limit 1
      )
  `.execute(trx);
  if (rows.length > 0) {
    throw new OperatorError(
      `Worker ${workerId} changed their licence or qualification after it was saved; run "workers licence" again`,
    );
  }
}

/**
 * Applies `result` to every account or to none, and returns the accounts. The trigger
 * `apply_verification_result` notifies each one and writes the audit entry.
 */
export function setVerification(
  context: OperatorContext,
  role: UserRole,
  userIds: string[],
  result: VerificationResult,
) {
  return runOperatorTransaction(context, async (trx) => {
    const accounts = [];
    for (const userId of userIds) {
      const update =
        role === 'worker'
          ? trx.updateTable('workerProfiles').set(result).where('userId', '=', userId)
          : trx.updateTable('clinics').set(result).where('ownerUserId', '=', userId);
      const { numUpdatedRows } = await update.executeTakeFirstOrThrow();
      if (numUpdatedRows === 0n) throw new OperatorError(`Account ${userId} has no profile yet`);
      if (result.verified === 'approved') await assertLicenceUnchanged(trx, userId);
      accounts.push(await findAccount(trx, { id: userId }));
    }
    return accounts;
  });
}
