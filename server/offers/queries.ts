import type { Page, ParsedInput } from '@inlay/core/api/endpoint';
import type { listOffersEndpoint, Offer } from '@inlay/core/api/offers';
import type { Actor } from '../accounts/sessions.ts';
import type { Database } from '../db/connection.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { selectPage } from '../http/pagination.ts';
import type { Pair } from '../profiles/pair.ts';
import { selectClinicSummary, selectWorkerSummary } from '../profiles/summaries.ts';
import { buildOwnOfferCondition } from './ownership.ts';

function selectOwnOffers(db: Database, actor: Actor) {
  return db
    .selectFrom('offers')
    .selectAll('offers')
    .select((eb) => [
      selectClinicSummary(eb.ref('offers.clinicId')).as('clinic'),
      selectWorkerSummary(eb.ref('offers.workerId')).as('worker'),
      eb
        .selectFrom('shifts')
        .select('shifts.id')
        .whereRef('shifts.workerId', '=', 'offers.workerId')
        .whereRef('shifts.clinicId', '=', 'offers.clinicId')
        .where('shifts.status', '=', 'completed')
        .orderBy('shifts.startsAt', 'desc')
        .limit(1)
        .as('threadShiftId'),
    ])
    .where(buildOwnOfferCondition(actor));
}

export function getOffer(db: Database, actor: Actor, offerId: string): Promise<Offer> {
  return selectOwnOffers(db, actor)
    .where('offers.id', '=', offerId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Offer', offerId));
}

export function listOffers(
  db: Database,
  actor: Actor,
  query: ParsedInput<typeof listOffersEndpoint>['query'],
): Promise<Page<Offer>> {
  const offers = selectOwnOffers(db, actor);
  return selectPage(
    query.state ? offers.where('state', '=', query.state) : offers,
    { timestampColumn: 'offers.createdAt', idColumn: 'offers.id', direction: 'desc' },
    query,
  );
}

/** What decides whether the clinic can send the worker an offer. */
export async function getPairHistory(db: Database, { workerId, clinicId }: Pair) {
  const { completedShiftCount } = await db
    .selectFrom('shifts')
    .select((eb) => eb.fn.countAll<number>().as('completedShiftCount'))
    .where((eb) => eb.and({ workerId, clinicId, status: 'completed' }))
    .executeTakeFirstOrThrow();
  const latestOffer = await db
    .selectFrom('offers')
    .select(['id', 'type', 'state'])
    .where((eb) => eb.and({ workerId, clinicId }))
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { completedShiftCount, latestOffer, latestOfferState: latestOffer?.state };
}
