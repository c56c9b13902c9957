import {
  getAvailabilityEndpoint,
  getCalendarEndpoint,
  getDaySuggestionsEndpoint,
  getScheduleEndpoint,
  updateAvailabilityEndpoint,
} from '@inlay/core/api/calendar';
import {
  listClinicPinsEndpoint,
  searchClinicPostingsEndpoint,
  searchPostingsEndpoint,
} from '@inlay/core/api/search';
import type { Feature } from '../feature.ts';
import { defineRoute } from '../http/route.ts';
import { listAvailableDays, updateAvailability } from './availability.ts';
import { getCalendarMonth } from './calendar.ts';
import { listClinicPins } from './clinic-pins.ts';
import { searchClinicPostings } from './clinic-postings.ts';
import { listScheduleEntries } from './schedule.ts';
import { searchPostings } from './search.ts';
import { listDaySuggestions } from './suggestions.ts';

export const matchingFeature: Feature = {
  routes: [
    defineRoute(getAvailabilityEndpoint, async ({ context, session, query }) => ({
      days: await listAvailableDays(context.db, session.userId, query),
    })),
    defineRoute(updateAvailabilityEndpoint, ({ context, session, body }) =>
      updateAvailability(context, session.userId, body),
    ),
    defineRoute(getCalendarEndpoint, async ({ context, session, query }) => ({
      days: await getCalendarMonth(context, session.userId, query.month),
    })),
    defineRoute(getScheduleEndpoint, async ({ context, session, query }) => ({
      entries: await listScheduleEntries(context, session.userId, query.month),
    })),
    defineRoute(getDaySuggestionsEndpoint, async ({ context, session, query }) => ({
      suggestions: await listDaySuggestions(context, session.userId, query.date),
    })),
    defineRoute(searchPostingsEndpoint, ({ context, session, query }) =>
      searchPostings(context, session.userId, query),
    ),
    defineRoute(listClinicPinsEndpoint, ({ context, session, query }) =>
      listClinicPins(context, session.userId, query),
    ),
    defineRoute(searchClinicPostingsEndpoint, ({ context, session, params, query }) =>
      searchClinicPostings(context, session.userId, params.id, query),
    ),
  ],
};
