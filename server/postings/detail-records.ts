import { ACTIVE_SHIFT_STATUSES } from '@inlay/core/rules/applications';
import { expressionBuilder, sql, type Expression, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { aggregateColumns, formatTime, formatTimestamp } from '../db/json.ts';
import type { Tables } from '../db/tables.ts';

const eb = expressionBuilder<
  Tables,
  'postings' | 'clinics' | 'workerProfiles' | 'applications' | 'shifts'
>();

const postingColumns = aggregateColumns({
  sortIndex: sql<number>`requested.ordinality`,
  id: eb.ref('postings.id'),
  role: eb.ref('postings.role'),
  date: eb.ref('postings.date'),
  start: formatTime('postings.startTime'),
  end: formatTime('postings.endTime'),
  breakMinutes: eb.ref('postings.breakMinutes'),
  wage: eb.ref('postings.wage'),
  headcount: eb.ref('postings.headcount'),
  status: eb.ref('postings.status'),
  revision: eb.ref('postings.revision'),
  createdAt: formatTimestamp('postings.createdAt'),
  clinicId: eb.ref('clinics.id'),
  prefecture: eb.ref('clinics.prefecture'),
  lat: eb.ref('clinics.lat'),
  lng: eb.ref('clinics.lng'),
  ratingAvg: eb.ref('clinics.ratingAvg'),
  ratingCount: eb.ref('clinics.ratingCount'),
  // Text comes last because V8 decodes UTF-8 more slowly from the first non-ASCII byte on.
  name: eb.ref('clinics.name'),
  addressText: eb.ref('clinics.addressText'),
  duties: eb.ref('postings.duties'),
});

const workerObject = jsonBuildObject({
  qualification: eb.ref('workerProfiles.qualification'),
  verified: eb.ref('workerProfiles.verified'),
  lat: eb.ref('workerProfiles.lat'),
  lng: eb.ref('workerProfiles.lng'),
});

const applicationObject = jsonBuildObject({
  id: eb.ref('applications.id'),
  postingId: eb.ref('applications.postingId'),
  status: eb.ref('applications.status'),
  expiresAt: formatTimestamp('applications.expiresAt'),
});

const shiftObject = jsonBuildObject({
  id: eb.ref('shifts.id'),
  postingId: eb.ref('shifts.postingId'),
  startsAt: formatTimestamp('shifts.startsAt'),
  endsAt: formatTimestamp('shifts.endsAt'),
});

type InferValue<Json> = Json extends Expression<infer Value> ? Value : never;

/** A set of postings with their clinics, and what decides whether the viewer can apply for each. */
export interface DetailRecords {
  /** Null if the viewer has no worker profile. */
  worker: InferValue<typeof workerObject> | null;
  applications: InferValue<typeof applicationObject>[];
  /** The viewer's active shifts over the whole period that the postings span. */
  shifts: InferValue<typeof shiftObject>[];
  invitedPostingIds: string[];
  postings: InferValue<typeof postingColumns>;
}

/** Selects one JSON value. `postingIds` must have no duplicates. */
export function selectDetailRecords(
  viewerId: Expression<string>,
  postingIds: Expression<string[]>,
): RawBuilder<DetailRecords> {
  // `limit 1` keeps the planner from scanning every application that the viewer ever made.
  // A shift is shorter than 24 hours, which gives the scan of shifts its lower bound.
  return sql`(
    select json_build_object(
      'worker', (select ${workerObject} from worker_profiles where user_id = ${viewerId}),
      'applications', array(
        select ${applicationObject}
        from unnest(${postingIds}) requested (id)
        cross join lateral (
          select * from applications where posting_id = requested.id and worker_id = ${viewerId} limit 1
        ) applications
      ),
      'shifts', array(
        select ${shiftObject} from shifts
        where worker_id = ${viewerId}
          and status in (${sql.join(ACTIVE_SHIFT_STATUSES.map(sql.lit))})
          and starts_at > listed.first_start - interval '24 hours' and starts_at < listed.last_end
      ),
      'invitedPostingIds', array(
        select posting_id from active_invitations
        where worker_id = ${viewerId} and posting_id = any(${postingIds})
      ),
      'postings', listed.postings
    )
    from (
      select ${postingColumns} as postings,
        min(postings.starts_at) as first_start, max(postings.ends_at) as last_end
      from unnest(${postingIds}) with ordinality requested (id)
      join postings on postings.id = requested.id
      join clinics on clinics.id = postings.clinic_id
    ) listed
  )`;
}
