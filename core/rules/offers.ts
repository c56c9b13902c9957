import type { OfferState, UserRole } from './enums.ts';
import { listAllowedActions, type TransitionTable } from './transitions.ts';

export const MIN_SHIFTS_FOR_OFFER = 3;
export const MAX_OFFER_NOTE_LENGTH = 1000;

/** The history between one clinic and one worker. */
interface PairHistory {
  completedShiftCount: number;
  latestOfferState?: OfferState | null;
}

type OfferViolation = 'offer_already_open' | 'offer_needs_more_shifts';

export function findOfferViolation(history: PairHistory): OfferViolation | null {
  if (history.latestOfferState === 'sent') return 'offer_already_open';
  return history.completedShiftCount < MIN_SHIFTS_FOR_OFFER ? 'offer_needs_more_shifts' : null;
}

export function canSendOffer(history: PairHistory): boolean {
  return findOfferViolation(history) === null;
}

export type OfferAction = 'accept' | 'decline' | 'withdraw';

export const OFFER_TRANSITIONS: TransitionTable<OfferAction, { status: OfferState }> = {
  accept: { actor: 'worker', from: ['sent'], to: 'accepted' },
  decline: { actor: 'worker', from: ['sent'], to: 'declined' },
  withdraw: { actor: 'clinic', from: ['sent'], to: 'withdrawn' },
};

export function listOfferActions(
  offer: { state: OfferState },
  actor: UserRole,
  now: Date,
): OfferAction[] {
  return listAllowedActions(OFFER_TRANSITIONS, { status: offer.state }, actor, now);
}
