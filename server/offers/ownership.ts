import { expressionBuilder } from 'kysely';
import type { Actor } from '../accounts/sessions.ts';
import type { Tables } from '../db/tables.ts';
import { selectOwnClinicId } from '../profiles/clinics.ts';

/** A condition that holds for the offers that `actor` sent or received. */
export function buildOwnOfferCondition(actor: Actor) {
  const eb = expressionBuilder<Tables, 'offers'>();
  return actor.role === 'worker'
    ? eb('offers.workerId', '=', actor.userId)
    : eb('offers.clinicId', '=', selectOwnClinicId(actor.userId));
}
