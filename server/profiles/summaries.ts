import { expressionBuilder, type Expression } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Tables } from '../db/tables.ts';

export const WORKER_SUMMARY_COLUMNS = [
  'userId',
  'displayName',
  'photoId',
  'qualification',
  'desiredWage',
  'ratingAvg',
  'ratingCount',
] as const;
export const CLINIC_SUMMARY_COLUMNS = [
  'id',
  'name',
  'prefecture',
  'addressText',
  'lat',
  'lng',
  'ratingAvg',
  'ratingCount',
] as const;

const eb = expressionBuilder<Tables, never>();

/** A subquery that yields a `WorkerSummary` as JSON. */
export function selectWorkerSummary(workerId: Expression<string>) {
  return jsonObjectFrom(
    eb
      .selectFrom('workerProfiles as summary')
      .select(WORKER_SUMMARY_COLUMNS)
      .where('summary.userId', '=', workerId),
  ).$notNull();
}

/** A subquery that yields a `ClinicSummary` as JSON. */
export function selectClinicSummary(clinicId: Expression<string>) {
  return jsonObjectFrom(
    eb
      .selectFrom('clinics as summary')
      .select(CLINIC_SUMMARY_COLUMNS)
      .where('summary.id', '=', clinicId),
  ).$notNull();
}
