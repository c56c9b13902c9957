import type { ParsedInput } from '@inlay/core/api/endpoint';
import type { Offer, sendOfferEndpoint } from '@inlay/core/api/offers';
import type { NotificationType } from '@inlay/core/rules/notification-types';
import {
  findOfferViolation,
  listOfferActions,
  OFFER_TRANSITIONS,
  type OfferAction,
} from '@inlay/core/rules/offers';
import { DAY_MS } from '@inlay/core/rules/time';
import type { Actor } from '../accounts/sessions.ts';
import type { AppContext } from '../context.ts';
import type { Transaction } from '../db/connection.ts';
import { ApiError } from '../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../http/rate-limits.ts';
import { queueNotifications } from '../notifications/queue.ts';
import { getOwnClinic } from '../profiles/clinics.ts';
import { lockPair } from '../profiles/pair.ts';
import { getVisibleClinic, getVisiblePair } from '../profiles/visibility.ts';
import { buildOwnOfferCondition } from './ownership.ts';
import { getOffer, getPairHistory } from './queries.ts';

/** Sending and withdrawing an offer each notify the worker. */
const OFFER_LIMIT: RateLimit = { name: 'offers_per_worker', maxCount: 10, windowMs: DAY_MS };

const NOTIFICATION_TYPE_BY_ACTION: Record<OfferAction, NotificationType> = {
  accept: 'offer_accepted',
  decline: 'offer_declined',
  withdraw: 'offer_withdrawn',
};

export function sendOffer(
  context: AppContext,
  actor: Actor,
  { workerId, type, note }: ParsedInput<typeof sendOfferEndpoint>['body'],
): Promise<Offer> {
  const { db, clock } = context;
  return db.transaction().execute(async (trx) => {
    await lockPair(trx, await getVisiblePair(trx, actor.userId, workerId));
    // Read again: either account can be deleted while the locks are awaited.
    const pair = await getVisiblePair(trx, actor.userId, workerId);
    const clinic = await getOwnClinic(trx, actor.userId);
    const history = await getPairHistory(trx, pair);
    const violation = findOfferViolation(history);
    if (violation) {
      throw new ApiError(
        violation,
        `Clinic ${clinic.id} and worker ${workerId} have completedShiftCount=${history.completedShiftCount} and latestOfferState=${history.latestOfferState ?? null}`,
      );
    }

    const now = clock.now();
    await consumeRateLimit(context, OFFER_LIMIT, `${clinic.id} ${workerId}`, { trx });
    const { id: offerId } = await trx
      .insertInto('offers')
      .values({ ...pair, type, note, state: 'sent', createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await queueNotifications(trx, [{ userId: workerId, type: 'offer_received', offerId }], now);
    return getOffer(trx, actor, offerId);
  });
}

/** Repeating an action returns the offer unchanged, so a retry is safe. */
export function applyOfferAction(
  { db, clock }: AppContext,
  actor: Actor,
  offerId: string,
  action: OfferAction,
): Promise<Offer> {
  return db.transaction().execute(async (trx) => {
    await lockPair(trx, await getOffer(trx, actor, offerId));
    const offer = await getOffer(trx, actor, offerId);
    const state = OFFER_TRANSITIONS[action].to;
    if (offer.state === state) return offer;
    const now = clock.now();
    if (!listOfferActions(offer, actor.role, now).includes(action))
      throw new ApiError('offer_not_open', `Offer ${offerId} has state=${offer.state}`);

    await trx.updateTable('offers').set({ state }).where('id', '=', offerId).execute();
    const { ownerUserId } = await getVisibleClinic(trx, offer.clinicId);
    const userId = actor.role === 'worker' ? ownerUserId : offer.workerId;
    const type = NOTIFICATION_TYPE_BY_ACTION[action];
    await queueNotifications(trx, [{ userId, type, offerId }], now);
    return { ...offer, state };
  });
}

/** Declines a deleted worker's open offers, or withdraws a deleted clinic's. */
export async function endOpenOffers(trx: Transaction, actor: Actor, now: Date): Promise<void> {
  const isWorker = actor.role === 'worker';
  const offers = await trx
    .updateTable('offers')
    .from('clinics')
    .set({ state: isWorker ? 'declined' : 'withdrawn' })
    .whereRef('clinics.id', '=', 'offers.clinicId')
    .where(buildOwnOfferCondition(actor))
    .where('offers.state', '=', 'sent')
    .returning(['offers.id as offerId', 'offers.workerId', 'clinics.ownerUserId'])
    .execute();
  await queueNotifications(
    trx,
    offers.map(({ offerId, workerId, ownerUserId }) =>
      isWorker
        ? { userId: ownerUserId, type: 'offer_declined', offerId }
        : { userId: workerId, type: 'offer_withdrawn', offerId },
    ),
    now,
  );
}
