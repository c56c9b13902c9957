import type { Applicant } from '@inlay/core/api/applications';
import type { Page, PageQuery } from '@inlay/core/api/endpoint';
import { idField } from '@inlay/core/api/fields';
import type { PostingDetail } from '@inlay/core/api/postings';
import { getApplicationStatusAt } from '@inlay/core/rules/applications';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import type { Database } from '../db/connection.ts';
import { buildPage, decodeCursor, selectPage } from '../http/pagination.ts';
import { POSTING_COLUMNS } from '../postings/columns.ts';
import { listPostingDetails } from '../postings/details.ts';
import { getOwnPosting } from '../postings/own-postings.ts';
import { selectOwnClinicId } from '../profiles/clinics.ts';
import { selectWorkerSummary } from '../profiles/summaries.ts';
import { APPLICATION_COLUMNS } from './locks.ts';

function selectApplicants(db: Database) {
  return db
    .selectFrom('applications')
    .innerJoin('postings', 'postings.id', 'applications.postingId')
    .select(APPLICATION_COLUMNS)
    .select((eb) => {
      const completedShifts = eb
        .selectFrom('shifts')
        .select(eb.fn.countAll<number>().as('rowCount'))
        .whereRef('shifts.workerId', '=', 'applications.workerId')
        .where('shifts.status', '=', 'completed');
      const sharedShifts = completedShifts.whereRef('shifts.clinicId', '=', 'postings.clinicId');
      const latestShiftId = eb
        .selectFrom('shifts')
        .select('shifts.id')
        .whereRef('shifts.postingId', '=', 'postings.id')
        .whereRef('shifts.applicationId', '=', 'applications.id')
        .orderBy('shifts.cancelledAt', (order) => order.desc().nullsFirst())
        .limit(1);
      return [
        selectWorkerSummary(eb.ref('applications.workerId')).as('worker'),
        completedShifts.$asScalar().$notNull().as('completedShiftCount'),
        sharedShifts.$asScalar().$notNull().as('sharedShiftCount'),
        latestShiftId.as('shiftId'),
      ];
    });
}

/** Keeps the applicants of one posting together, in the order in which they applied. */
const WAITING_SORT_KEY = sql`postings.starts_at, postings.id, applications.created_at, applications.id`;

function buildAfterApplicationCondition(applicationId: string) {
  return sql<boolean>`(${WAITING_SORT_KEY}) > (
    select ${WAITING_SORT_KEY}
    from applications join postings on postings.id = applications.posting_id
    where applications.id = ${applicationId})`;
}

export async function listPostingApplicants(
  { db, clock }: AppContext,
  ownerUserId: string,
  postingId: string,
  query: PageQuery,
): Promise<Page<Applicant>> {
  const now = clock.now();
  const posting = await getOwnPosting(db, ownerUserId, postingId, now);
  const page = await selectPage(
    selectApplicants(db).where('postingId', '=', postingId),
    { timestampColumn: 'applications.createdAt', idColumn: 'applications.id', direction: 'asc' },
    query,
  );
  const items = page.items.map((applicant) => ({
    ...applicant,
    status: getApplicationStatusAt(applicant, now),
    posting,
  }));
  return { ...page, items };
}

export async function listWaitingApplicants(
  { db, clock }: AppContext,
  ownerUserId: string,
  { cursor, limit }: PageQuery,
) {
  const waitingApplicants = selectApplicants(db)
    .where('postings.clinicId', '=', selectOwnClinicId(ownerUserId))
    .where('postings.endsAt', '>', clock.now().toISOString())
    .where('applications.status', '=', 'applied')
    .where('applications.expiresAt', '>', clock.now().toISOString());
  const { total } = await waitingApplicants
    .clearSelect()
    .select((eb) => eb.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  const remainingApplicants =
    cursor === undefined
      ? waitingApplicants
      : waitingApplicants.where(buildAfterApplicationCondition(decodeCursor(idField, cursor)));
  const rows = await remainingApplicants
    .orderBy(WAITING_SORT_KEY)
    .limit(limit + 1)
    .execute();
  const page = buildPage(rows, limit, (applicant) => applicant.id);
  const postings = await db
    .selectFrom('postings')
    .select(POSTING_COLUMNS)
    .where((eb) =>
      eb('id', '=', eb.fn.any(eb.val(page.items.map((applicant) => applicant.postingId)))),
    )
    .execute();
  const items = page.items.flatMap((applicant) =>
    postings
      .filter((posting) => posting.id === applicant.postingId)
      .map((posting) => ({ ...applicant, posting })),
  );
  return { ...page, items, total };
}

export async function listAppliedPostings(
  context: AppContext,
  workerId: string,
  query: PageQuery,
): Promise<Page<PostingDetail>> {
  const page = await selectPage(
    context.db
      .selectFrom('applications')
      .innerJoin('postings', 'postings.id', 'applications.postingId')
      .select('postings.id')
      .where('applications.workerId', '=', workerId)
      .where('applications.status', '=', 'applied')
      .where('applications.expiresAt', '>', context.clock.now().toISOString()),
    { timestampColumn: 'postings.startsAt', idColumn: 'postings.id', direction: 'asc' },
    query,
  );
  const postingIds = page.items.map((posting) => posting.id);
  return { ...page, items: await listPostingDetails(context, workerId, postingIds) };
}
