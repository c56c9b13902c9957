import { findSession } from '@inlay/server/accounts/sessions';
import { encodeCursor } from '@inlay/server/http/pagination';
import { getCalendarMonth } from '@inlay/server/matching/calendar';
import { searchPostings } from '@inlay/server/matching/search';
import fc from 'fast-check';
import { beforeEach, expect, test, vi } from 'vitest';
import { getLocationAtDistance } from '../support/builders.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
/** More than one batch holds. Each worker marks the date with their own index. */
const DATES = Array.from({ length: 20 }, (_, index) => `2027-03-${10 + index}`);
let workers;

beforeEach(async () => {
  workers = await Promise.all(DATES.map(() => server.createWorker()));
  for (const [index, date] of DATES.entries()) {
    await server.request(workers[index], 'PUT', '/me/availability', { add: [{ date }] });
  }
});

function getDayPage({ workerIndex, ...options }) {
  const query = {
    matching: true,
    date: DATES[workerIndex],
    sort: 'distance',
    limit: 20,
    ...options,
  };
  return searchPostings(server.context, workers[workerIndex].userId, query);
}

test('concurrent token lookups share one query', async () => {
  const querySpy = vi.spyOn(server.context.pool, 'query');
  await Promise.all(workers.slice(0, 3).map(({ token }) => findSession(server.context, token)));
  expect(querySpy).toHaveBeenCalledOnce();
});

test('concurrent token lookups each get their own session, and an unknown token gets none', async () => {
  const tokens = workers.flatMap(({ token }) => ['unknown', token]);
  const sessions = await Promise.all(tokens.map((token) => findSession(server.context, token)));
  expect(sessions).toMatchObject(workers.flatMap(({ userId }) => [null, { userId }]));
});

test('concurrent month requests each get their own answer', async () => {
  const months = await Promise.all(
    workers.map(({ userId }) => getCalendarMonth(server.context, userId, '2027-03')),
  );
  const markedDates = months.map((days) =>
    days.filter((day) => day.available).map((day) => day.date),
  );
  expect(markedDates).toEqual(DATES.map((date) => [date]));
});

test('concurrent day lists equal the same requests made one at a time', async () => {
  const clinics = await Promise.all(
    [1, 2, 3].map((distanceKm) => server.createClinic(getLocationAtDistance(distanceKm))),
  );
  for (const [workerIndex, date] of DATES.entries()) {
    for (const [index, clinic] of clinics.slice(0, workerIndex % 4).entries()) {
      const posting = await server.createPosting(clinic, { date, wage: 2000 + index });
      if (index === 1) await server.createApplication(workers[workerIndex], posting);
    }
  }
  const requests = fc.record({
    workerIndex: fc.nat(DATES.length - 1),
    sort: fc.constantFrom('distance', 'wage', 'start'),
    limit: fc.integer({ min: 1, max: 4 }),
    minWage: fc.constantFrom(0, 2001),
  });
  let itemCount = 0;

  await fc.assert(
    fc.asyncProperty(fc.array(requests, { minLength: 10, maxLength: 30 }), async (batch) => {
      const expectedPages = [];
      for (const request of batch) expectedPages.push(await getDayPage(request));
      itemCount += expectedPages.flatMap((page) => page.items).length;
      expect(await Promise.all(batch.map(getDayPage))).toEqual(expectedPages);
    }),
    { numRuns: 10 },
  );
  expect(itemCount).toBeGreaterThan(50);
});

test.each([Number.MAX_VALUE, -Number.MAX_VALUE, Number.MIN_VALUE])(
  'a cursor that holds %d does not fail the other call in its batch',
  async (value) => {
    const { id } = await server.createPosting(await server.createClinic(), { date: DATES[1] });
    const [, page] = await Promise.all([
      getDayPage({ workerIndex: 0, cursor: encodeCursor([value, value, id]) }),
      getDayPage({ workerIndex: 1 }),
    ]);
    expect(page.items).toMatchObject([{ id }]);
  },
);
