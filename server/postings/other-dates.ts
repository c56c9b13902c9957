import type { Page, PageQuery } from '@inlay/core/api/endpoint';
import type { OtherDate } from '@inlay/core/api/postings';
import { ACTIVE_SHIFT_STATUSES } from '@inlay/core/rules/applications';
import { isWithinAvailability } from '@inlay/core/rules/matching';
import type { AppContext } from '../context.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { selectPage } from '../http/pagination.ts';
import { listPostingDetails } from './details.ts';

function selectFittingPostings({ db, clock }: AppContext, workerId: string, clinicId: string) {
  const now = clock.now().toISOString();
  return db
    .selectFrom('postings')
    .innerJoin('workerProfiles as worker', 'worker.qualification', 'postings.role')
    .leftJoin('availabilities as day', (join) =>
      join.onRef('day.date', '=', 'postings.date').on('day.workerId', '=', workerId),
    )
    .select(['postings.id', 'day.date', 'day.startTime as start', 'day.endTime as end'])
    .where('worker.userId', '=', workerId)
    .where('postings.clinicId', '=', clinicId)
    .where('postings.status', '=', 'open')
    .where('postings.endsAt', '>', now)
    .where('postings.startsAt', '>', now)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('shifts')
            .where('shifts.workerId', '=', workerId)
            .where('shifts.status', 'in', ACTIVE_SHIFT_STATUSES)
            .whereRef('shifts.startsAt', '<', 'postings.endsAt')
            .whereRef('shifts.endsAt', '>', 'postings.startsAt'),
        ),
      ),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('applications')
            .whereRef('applications.postingId', '=', 'postings.id')
            .where('applications.workerId', '=', workerId)
            .where('applications.status', '=', 'declined'),
        ),
      ),
    );
}

export async function listOtherDates(
  context: AppContext,
  workerId: string,
  postingId: string,
  query: PageQuery,
): Promise<Page<OtherDate>> {
  const { clinicId } = await context.db
    .selectFrom('postings')
    .select('clinicId')
    .where('id', '=', postingId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Posting', postingId));
  const page = await selectPage(
    selectFittingPostings(context, workerId, clinicId).where('postings.id', '!=', postingId),
    { timestampColumn: 'postings.startsAt', idColumn: 'postings.id', direction: 'asc' },
    query,
  );
  const markedDays = page.items.flatMap(({ date, start, end }) =>
    date === null ? [] : [{ date, start, end }],
  );
  const postingIds = page.items.map((posting) => posting.id);
  const postings = await listPostingDetails(context, workerId, postingIds);
  const items = postings.map((posting) => ({
    ...posting,
    isOnMarkedDay: markedDays.some((day) => isWithinAvailability(day, posting)),
  }));
  return { ...page, items };
}
