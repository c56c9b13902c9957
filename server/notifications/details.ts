import { sql, type InferResult, type RawBuilder, type Selectable } from 'kysely';
import type { Database } from '../db/connection.ts';
import type { Tables } from '../db/tables.ts';

export type NotificationRow = Selectable<Tables['notifications']>;

/** Selects the notifications in `source` with everything that their text needs. */
export function selectNotificationDetails(
  db: Database,
  source: RawBuilder<NotificationRow> = sql`notifications`,
) {
  return db
    .selectFrom(source.as('notifications'))
    .innerJoin('users', 'users.id', 'notifications.userId')
    .leftJoin('shifts', 'shifts.id', 'notifications.shiftId')
    .leftJoin('offers', 'offers.id', 'notifications.offerId')
    .leftJoin('postings', (join) =>
      join.on('postings.id', '=', (eb) =>
        eb.fn.coalesce('notifications.postingId', 'shifts.postingId'),
      ),
    )
    .leftJoin('clinics', (join) =>
      join
        .on('users.role', '=', 'worker')
        .on('clinics.id', '=', (eb) => eb.fn.coalesce('postings.clinicId', 'offers.clinicId')),
    )
    .leftJoin('workerProfiles', (join) =>
      join
        .on('users.role', '=', 'clinic')
        .on('workerProfiles.userId', '=', (eb) =>
          eb.fn.coalesce('shifts.workerId', 'offers.workerId'),
        ),
    )
    .selectAll('notifications')
    .select((eb) => [
      'users.language',
      'postings.startsAt',
      'postings.startTime as start',
      'postings.endTime as end',
      'postings.wage',
      eb.fn.coalesce('clinics.ownerUserId', 'workerProfiles.userId').as('counterpartId'),
      eb.fn.coalesce('clinics.name', 'workerProfiles.displayName').as('counterpartName'),
    ]);
}

export type NotificationDetails = InferResult<ReturnType<typeof selectNotificationDetails>>[number];
