import { listMonthDates } from '@inlay/core/rules/time';

const USER = {
  id: 'user-1',
  phone: '+819012345678',
  language: 'en',
  createdAt: '2027-01-01T00:00:00.000Z',
};
const UNRATED_AND_APPROVED = {
  ratingAvg: 0,
  ratingCount: 0,
  verified: 'approved',
  rejectionReason: null,
};

export const WORKER_PROFILE = {
  ...UNRATED_AND_APPROVED,
  userId: USER.id,
  displayName: 'Hana Sample',
  photoId: null,
  qualification: 'hygienist',
  desiredWage: 1800,
  homePrefecture: 13,
  selectedPrefecture: null,
  radiusKm: 10,
  lat: 35.68,
  lng: 139.76,
  favouriteCount: 0,
};

export const CLINIC = {
  ...UNRATED_AND_APPROVED,
  id: 'clinic-1',
  ownerUserId: USER.id,
  name: 'Sample Dental',
  prefecture: 13,
  addressText: '1-1 Sample',
  lat: 35.7,
  lng: 139.76,
};

export const WORKER_ME = {
  user: { ...USER, role: 'worker' },
  profile: WORKER_PROFILE,
  clinic: null,
};
export const CLINIC_ME = { user: { ...USER, role: 'clinic' }, profile: null, clinic: CLINIC };

export function buildPage(items = []) {
  return { items, nextCursor: null, total: items.length };
}

export function buildPosting(overrides = {}) {
  return {
    id: 'posting-1',
    clinicId: CLINIC.id,
    clinic: CLINIC,
    role: 'hygienist',
    date: '2027-02-12',
    start: '10:00',
    end: '13:00',
    breakMinutes: 0,
    wage: 2000,
    headcount: 1,
    duties: 'Scaling',
    status: 'open',
    revision: 1,
    createdAt: USER.createdAt,
    applyBlock: null,
    application: null,
    shiftId: null,
    ...overrides,
  };
}

/** `countsByDate` holds the marked days. */
export function buildCalendar(month, countsByDate = {}) {
  return {
    days: listMonthDates(month).map((date) => {
      const count = countsByDate[date] ?? 0;
      return {
        date,
        available: date in countsByDate,
        start: null,
        end: null,
        count,
        hasMatches: count > 0,
      };
    }),
  };
}
