import {
  getMeEndpoint,
  saveAreaEndpoint,
  saveClinicEndpoint,
  saveProfileEndpoint,
} from '@inlay/core/api/profiles';
import { getUser } from '../accounts/users.ts';
import type { Feature } from '../feature.ts';
import { defineRoute } from '../http/route.ts';
import { findOwnClinic, saveClinic } from './clinics.ts';
import { findWorkerProfile, saveWorkerArea, saveWorkerProfile } from './workers.ts';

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
      saveWorkerArea(context.db, session.userId, body),
    ),
    defineRoute(saveClinicEndpoint, ({ context, session, body }) =>
      saveClinic(context, session.userId, body),
    ),
  ],
};
