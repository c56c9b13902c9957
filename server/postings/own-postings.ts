import type { Page, ParsedInput } from '@inlay/core/api/endpoint';
import type { listOwnPostingsEndpoint, OwnPosting } from '@inlay/core/api/postings';
import { ACTIVE_SHIFT_STATUSES } from '@inlay/core/rules/applications';
import { getPostingStatusAt } from '@inlay/core/rules/postings';
import type { AppContext } from '../context.ts';
import type { Database } from '../db/connection.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { selectPage } from '../http/pagination.ts';
import { selectOwnClinicId } from '../profiles/clinics.ts';
import { POSTING_COLUMNS } from './columns.ts';

function selectOwnPostings(db: Database, ownerUserId: string, now: Date) {
  return db
    .selectFrom('postings')
    .select(POSTING_COLUMNS)
    .select((eb) => {
      const rowCount = eb.fn.countAll<number>().as('rowCount');
      const applications = eb
        .selectFrom('applications')
        .select(rowCount)
        .whereRef('applications.postingId', '=', 'postings.id');
      const waitingApplications = applications
        .where('applications.status', '=', 'applied')
        .where('applications.expiresAt', '>', now.toISOString());
      const activeShifts = eb
        .selectFrom('shifts')
        .select(rowCount)
        .whereRef('shifts.postingId', '=', 'postings.id')
        .where('shifts.status', 'in', ACTIVE_SHIFT_STATUSES);
      const invitations = eb
        .selectFrom('activeInvitations')
        .select(rowCount)
        .whereRef('activeInvitations.postingId', '=', 'postings.id');
      return [
        invitations.$asScalar().$notNull().as('invitedCount'),
        applications.$asScalar().$notNull().as('applicationCount'),
        waitingApplications.$asScalar().$notNull().as('waitingCount'),
        activeShifts.$asScalar().$notNull().as('bookedCount'),
      ];
    })
    .where('postings.clinicId', '=', selectOwnClinicId(ownerUserId));
}

export async function getOwnPosting(
  db: Database,
  ownerUserId: string,
  postingId: string,
  now: Date,
): Promise<OwnPosting> {
  const posting = await selectOwnPostings(db, ownerUserId, now)
    .where('postings.id', '=', postingId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Posting', postingId));
  return { ...posting, status: getPostingStatusAt(posting, now) };
}

export async function listOwnPostings(
  { db, clock }: AppContext,
  ownerUserId: string,
  query: ParsedInput<typeof listOwnPostingsEndpoint>['query'],
): Promise<Page<OwnPosting>> {
  const now = clock.now();
  const isUpcoming = query.period === 'upcoming';
  const page = await selectPage(
    selectOwnPostings(db, ownerUserId, now).where(
      'postings.endsAt',
      isUpcoming ? '>' : '<=',
      now.toISOString(),
    ),
    {
      timestampColumn: 'postings.endsAt',
      idColumn: 'postings.id',
      direction: isUpcoming ? 'asc' : 'desc',
    },
    query,
  );
  return {
    ...page,
    items: page.items.map((posting) => ({ ...posting, status: getPostingStatusAt(posting, now) })),
  };
}
