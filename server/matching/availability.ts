import type { updateAvailabilityEndpoint } from '@inlay/core/api/calendar';
import type { ParsedInput } from '@inlay/core/api/endpoint';
import type { AvailableDay } from '@inlay/core/rules/matching';
import { findDateViolation, MAX_LEAD_DAYS } from '@inlay/core/rules/postings';
import { getJapanDate } from '@inlay/core/rules/time';
import { lockActiveUser } from '../accounts/users.ts';
import type { AppContext } from '../context.ts';
import type { Database } from '../db/connection.ts';
import { createFieldError } from '../http/api-error.ts';

export function listAvailableDays(
  db: Database,
  workerId: string,
  range: { from: string; to: string },
): Promise<AvailableDay[]> {
  return db
    .selectFrom('availabilities')
    .select(['date', 'startTime as start', 'endTime as end'])
    .where('workerId', '=', workerId)
    .where('date', '>=', range.from)
    .where('date', '<=', range.to)
    .orderBy('date')
    .execute();
}

export async function updateAvailability(
  { db, clock }: AppContext,
  workerId: string,
  { add, remove }: ParsedInput<typeof updateAvailabilityEndpoint>['body'],
): Promise<void> {
  const today = getJapanDate(clock.now());
  for (const [index, day] of add.entries()) {
    const code = findDateViolation(day.date, today);
    if (code)
      throw createFieldError(
        `add.${index}.date`,
        { code },
        `must be within ${MAX_LEAD_DAYS} days from ${today}`,
      );
  }
  // When a date is named twice, its last entry applies.
  const addedDays = [...new Map(add.map((day) => [day.date, day])).values()];

  await db.transaction().execute(async (trx) => {
    // Two phones that write the same days in different orders would otherwise deadlock.
    await lockActiveUser(trx, workerId);
    if (remove.length > 0) {
      await trx
        .deleteFrom('availabilities')
        .where('workerId', '=', workerId)
        .where('date', 'in', remove)
        .execute();
    }
    if (addedDays.length > 0) {
      await trx
        .insertInto('availabilities')
        .values(
          addedDays.map(({ date, start, end }) => ({
            workerId,
            date,
            startTime: start,
            endTime: end,
          })),
        )
        .onConflict((conflict) =>
          conflict.columns(['workerId', 'date']).doUpdateSet((eb) => ({
            startTime: eb.ref('excluded.startTime'),
            endTime: eb.ref('excluded.endTime'),
          })),
        )
        .execute();
    }
  });
}
