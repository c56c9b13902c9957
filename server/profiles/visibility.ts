import { expressionBuilder, type Expression } from 'kysely';
import type { Database } from '../db/connection.ts';
import type { Tables } from '../db/tables.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { selectOwnClinicId } from './clinics.ts';
import type { Pair } from './pair.ts';
import { CLINIC_SUMMARY_COLUMNS } from './summaries.ts';

/** A condition that holds if the worker ever applied to the clinic owned by `ownerUserId`. */
export function buildHasAppliedCondition(workerId: Expression<string>, ownerUserId: string) {
  const eb = expressionBuilder<Tables, never>();
  return eb.exists(
    eb
      .selectFrom('applications')
      .innerJoin('postings', 'postings.id', 'applications.postingId')
      .select('applications.id')
      .where('applications.workerId', '=', workerId)
      .where('postings.clinicId', '=', selectOwnClinicId(ownerUserId)),
  );
}

/** Throws 404 unless the worker has applied to the clinic of `ownerUserId` and is no former user. */
export function getVisiblePair(db: Database, ownerUserId: string, workerId: string): Promise<Pair> {
  return db
    .selectFrom('workerProfiles')
    .select([
      'userId as workerId',
      selectOwnClinicId(ownerUserId).$asScalar().$notNull().as('clinicId'),
    ])
    .where('userId', '=', workerId)
    .where('displayName', 'is not', null)
    .where((eb) => buildHasAppliedCondition(eb.ref('workerProfiles.userId'), ownerUserId))
    .executeTakeFirstOrThrow(() => createNotFoundError('Worker', workerId));
}

/** Every signed-in account can see a clinic. A former user's has no name, address or location. */
export function getVisibleClinic(db: Database, clinicId: string) {
  return db
    .selectFrom('clinics')
    .select([...CLINIC_SUMMARY_COLUMNS, 'ownerUserId'])
    .where('id', '=', clinicId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Clinic', clinicId));
}
