import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { getLocationAtDistance, POSTING_DATE } from '../support/builders.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const OSAKA = { prefecture: 27, lat: 34.69, lng: 135.5 };
let worker;

beforeEach(async () => {
  worker = await server.createWorker({ radiusKm: 10 });
});
afterEach(() => vi.unstubAllEnvs());

async function createPostingAt(location, options?) {
  return server.createPosting(await server.createClinic(location), options);
}

function updateAvailability(change) {
  return server.request(worker, 'PUT', '/me/availability', change);
}

async function listMarkedDays() {
  return (await server.request(worker, 'GET', '/me/availability?from=2027-02-01&to=2027-02-28'))
    .body.days;
}

async function getCalendarDay() {
  const { body } = await server.request(worker, 'GET', '/me/calendar?month=2027-02');
  return body.days.find((day) => day.date === POSTING_DATE);
}

async function markAndCount(hours = {}) {
  await updateAvailability({ add: [{ date: POSTING_DATE, ...hours }] });
  return (await getCalendarDay()).count;
}

describe('availability', () => {
  test('a change leaves other days untouched', async () => {
    await updateAvailability({ add: [{ date: '2027-02-10' }, { date: '2027-02-11' }] });
    await updateAvailability({
      add: [{ date: '2027-02-12', start: '9:00', end: '13:00' }],
      remove: ['2027-02-10'],
    });
    expect(await listMarkedDays()).toEqual([
      { date: '2027-02-11', start: null, end: null },
      { date: '2027-02-12', start: '09:00', end: '13:00' },
    ]);
  });

  test.each(['Asia/Tokyo', 'America/Los_Angeles'])(
    'a date reads back unchanged with TZ=%s',
    async (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      await updateAvailability({ add: [{ date: '2027-02-12' }] });
      expect(await listMarkedDays()).toMatchObject([{ date: '2027-02-12' }]);
    },
  );

  test.each([
    { date: '2027-02-04' },
    { date: POSTING_DATE, end: '00:00' },
    { date: POSTING_DATE, start: '13:00', end: '09:00' },
  ])('%j is refused', async (day) =>
    expect((await updateAvailability({ add: [day] })).status).toBe(422),
  );
});

describe('matching', () => {
  test('an unmarked day with matching work has a dot and no count', async () => {
    await createPostingAt(getLocationAtDistance(5));
    expect(await getCalendarDay()).toMatchObject({ available: false, count: 0, hasMatches: true });
  });

  test.each([
    [9.999, 1],
    [10.001, 0],
  ])('a posting %f km away counts %i', async (distanceKm, expected) => {
    await createPostingAt(getLocationAtDistance(distanceKm));
    expect(await markAndCount()).toBe(expected);
  });

  test.each([
    ['13:00', 1],
    ['12:59', 0],
  ])('free from 10:00 to %s, a 10:00-13:00 posting counts %i', async (end, expected) => {
    await createPostingAt({});
    expect(await markAndCount({ start: '10:00', end })).toBe(expected);
  });

  test('the selected prefecture matches beyond the radius', async () => {
    worker = await server.createWorker({ selectedPrefecture: OSAKA.prefecture });
    await createPostingAt(OSAKA);
    expect(await markAndCount()).toBe(1);
  });

  test('without a location the home prefecture replaces the radius', async () => {
    worker = await server.createWorker({ lat: null, lng: null, homePrefecture: OSAKA.prefecture });
    await createPostingAt(OSAKA);
    await createPostingAt({});
    expect(await markAndCount()).toBe(1);
  });

  test('postings follow their clinic when it moves', async () => {
    await createPostingAt({});
    await server.runSql('update clinics set lat = $1, lng = $2', [OSAKA.lat, OSAKA.lng]);
    expect(await markAndCount()).toBe(0);
  });

  test('a posting that clashes with a booking stays listed', async () => {
    await server.createShift(worker, await createPostingAt({}));
    await createPostingAt({});
    await markAndCount();
    const { body } = await server.request(
      worker,
      'GET',
      `/postings?matching=true&date=${POSTING_DATE}`,
    );
    expect(body).toMatchObject({ total: 1, items: [{ applyBlock: 'overlap' }] });
  });
});

test('the schedule lists booked shifts and waiting applications in time order', async () => {
  await server.createApplication(
    worker,
    await createPostingAt({}, { start: '14:00', end: '16:00' }),
  );
  await server.createShift(worker, await createPostingAt({}));
  const { body } = await server.request(worker, 'GET', '/me/schedule?month=2027-02');
  expect(body.entries).toMatchObject([
    { kind: 'booked', start: '10:00' },
    { kind: 'applied', start: '14:00' },
  ]);
});

test('an empty day suggests each change that would find postings', async () => {
  await createPostingAt({}, { start: '14:00', end: '18:00' });
  await createPostingAt(getLocationAtDistance(25));
  await createPostingAt({}, { date: '2027-02-15' });
  await markAndCount({ start: '09:00', end: '13:00' });
  const { body } = await server.request(
    worker,
    'GET',
    `/me/calendar/suggestions?date=${POSTING_DATE}`,
  );
  expect(body.suggestions).toEqual([
    { kind: 'whole_day', count: 1 },
    { kind: 'wider_radius', count: 1, radiusKm: 30 },
    { kind: 'other_date', count: 1, date: '2027-02-15' },
  ]);
});

test.each([
  [{ start: '13:00' }, { start: '13:00', end: '23:59' }],
  [{ end: '13:00' }, { start: '00:00', end: '13:00' }],
])('the hours %j extend to the edge of the day', async (hours, expected) => {
  await updateAvailability({ add: [{ date: POSTING_DATE, ...hours }] });
  expect(await listMarkedDays()).toMatchObject([expected]);
});
