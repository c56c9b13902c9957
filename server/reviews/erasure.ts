import { redactName } from '@inlay/core/rules/redaction';
import { sql } from 'kysely';
import type { Actor } from '../accounts/sessions.ts';
import type { Transaction } from '../db/connection.ts';
import { isOwnShift } from '../shifts/queries.ts';

/** Masks the account's names in the reviews of its shifts. Call it before the names are erased. */
export async function redactReviewNames(trx: Transaction, actor: Actor): Promise<void> {
  const reviews = await trx
    .selectFrom('reviews')
    .innerJoin('shifts', 'shifts.id', 'reviews.shiftId')
    .innerJoin('workerProfiles', 'workerProfiles.userId', 'shifts.workerId')
    .innerJoin('clinics', 'clinics.id', 'shifts.clinicId')
    .select(['reviews.id', 'reviews.text', 'displayName', 'legalName', 'clinics.name'])
    .where(isOwnShift(actor))
    .orderBy('reviews.id')
    .forNoKeyUpdate('reviews')
    .execute();
  const redactedReviews = reviews.flatMap(({ id, text, displayName, legalName, name }) => {
    const names = actor.role === 'worker' ? [legalName, displayName] : [name];
    const redactedText = names.filter((value) => value !== null).reduce(redactName, text);
    return redactedText === text ? [] : [{ id, text: redactedText }];
  });
  await sql`
    update reviews set text = redacted.text
    from json_to_recordset(${JSON.stringify(redactedReviews)}) as redacted (id uuid, text text)
    where reviews.id = redacted.id`.execute(trx);
}
