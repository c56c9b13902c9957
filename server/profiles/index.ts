import { getClinicEndpoint } from '@inlay/core/api/clinics';
import {
  getMeEndpoint,
  saveAreaEndpoint,
  saveClinicEndpoint,
  saveDesiredWageEndpoint,
  saveProfileEndpoint,
} from '@inlay/core/api/profiles';
import {
  getVerificationEndpoint,
  resubmitClinicEndpoint,
  submitVerificationEndpoint,
} from '@inlay/core/api/verification';
import {
  addFavouriteEndpoint,
  getStatsEndpoint,
  getWageSuggestionEndpoint,
  getWorkerEndpoint,
  listFavouritesEndpoint,
  removeFavouriteEndpoint,
} from '@inlay/core/api/workers';
import { getUser } from '../accounts/users.ts';
import type { Feature } from '../feature.ts';
import { defineRoute } from '../http/route.ts';
import { imageRoutes } from '../images/routes.ts';
import { getClinicDetail } from './clinic-detail.ts';
import { findOwnClinic, saveClinic } from './clinics.ts';
import { addFavourite, listFavourites, removeFavourite } from './favourites.ts';
import { getVerification, resubmitClinic, submitVerification } from './verification.ts';
import { findWageSuggestion } from './wage-suggestion.ts';
import { getWorkerStats, viewWorker } from './worker-detail.ts';
import { findWorkerProfile, saveWorkerPreferences, saveWorkerProfile } from './workers.ts';

export const profilesFeature: Feature = {
  routes: [
    defineRoute(getMeEndpoint, async ({ context: { db }, session }) => ({
      user: await getUser(db, session.userId),
      profile: (await findWorkerProfile(db, session.userId)) ?? null,
      clinic: (await findOwnClinic(db, session.userId)) ?? null,
    })),
    defineRoute(saveProfileEndpoint, ({ context, session, body }) =>
      saveWorkerProfile(context.db, session.userId, body),
    ),
    defineRoute(saveAreaEndpoint, ({ context, session, body }) =>
      saveWorkerPreferences(context.db, session.userId, body),
    ),
    defineRoute(saveDesiredWageEndpoint, ({ context, session, body }) =>
      saveWorkerPreferences(context.db, session.userId, body),
    ),
    defineRoute(getStatsEndpoint, ({ context, session }) =>
      getWorkerStats(context, session.userId),
    ),
    defineRoute(getWageSuggestionEndpoint, async ({ context, session }) => ({
      suggestion: await findWageSuggestion(context, session.userId),
    })),
    defineRoute(getVerificationEndpoint, ({ context, session }) =>
      getVerification(context.db, session.userId),
    ),
    defineRoute(submitVerificationEndpoint, ({ context, session, body }) =>
      submitVerification(context, session.userId, body),
    ),
    defineRoute(saveClinicEndpoint, ({ context, session, body }) =>
      saveClinic(context, session.userId, body),
    ),
    defineRoute(resubmitClinicEndpoint, ({ context, session }) =>
      resubmitClinic(context, session.userId),
    ),
    defineRoute(getClinicEndpoint, ({ context, params }) => getClinicDetail(context.db, params.id)),
    defineRoute(getWorkerEndpoint, ({ context, session, params }) =>
      viewWorker(context, session.userId, params.id),
    ),
    defineRoute(listFavouritesEndpoint, ({ context, session, query }) =>
      listFavourites(context.db, session.userId, query),
    ),
    defineRoute(addFavouriteEndpoint, ({ context, session, params }) =>
      addFavourite(context, session.userId, params.id),
    ),
    defineRoute(removeFavouriteEndpoint, ({ context, session, params }) =>
      removeFavourite(context, session.userId, params.id),
    ),
    ...imageRoutes,
  ],
};
