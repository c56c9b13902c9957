import type { Applicant } from '@inlay/core/api/applications';
import type { Page, PageQuery } from '@inlay/core/api/endpoint';
import type { PostingDetail } from '@inlay/core/api/postings';
import { getApplicationStatusAt } from '@inlay/core/rules/applications';
import type { AppContext } from '../context.ts';
import type { Database } from '../db/connection.ts';
import { selectPage } from '../http/pagination.ts';
import { POSTING_COLUMNS } from '../postings/columns.ts';
import { listPostingDetails } from '../postings/details.ts';
import { getOwnPosting } from '../postings/own-postings.ts';
import { selectOwnClinicId } from '../profiles/clinics.ts';
import { selectWorkerSummary } from '../profiles/summaries.ts';
import { APPLICATION_COLUMNS } from './locks.ts';

function selectApplicants(db: Database) {
  return db
    .selectFrom('applications')
    .select(APPLICATION_COLUMNS)
    .select((eb) => selectWorkerSummary(eb.ref('applications.workerId')).as('worker'));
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
  query: PageQuery,
) {
  const waitingApplicants = selectApplicants(db)
    .innerJoin('postings', 'postings.id', 'applications.postingId')
    .where('postings.clinicId', '=', selectOwnClinicId(ownerUserId))
    .where('postings.endsAt', '>', clock.now().toISOString())
    .where('applications.status', '=', 'applied')
    .where('applications.expiresAt', '>', clock.now().toISOString());
  const { total } = await waitingApplicants
    .clearSelect()
    .select((eb) => eb.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  const page = await selectPage(
    waitingApplicants,
    { timestampColumn: 'applications.expiresAt', idColumn: 'applications.id', direction: 'asc' },
    query,
  );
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
