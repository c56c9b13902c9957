import { findSession } from '@inlay/server/accounts/sessions';
import { encodeCursor } from '@inlay/server/http/pagination';
import { getCalendarMonth } from '@inlay/server/matching/calendar';
import { searchPostings } from '@inlay/server/matching/search';
import fc from 'fast-check';
import { beforeEach, expect, test, vi } from 'vitest';
import { getLocationAtDistance } from '../support/builders.ts';
import { createFavouriteWorker } from '../support/favourite-workers.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
/** Longer than MAX_BATCH_SIZE. `workers[index]` marks `DATES[index]`. */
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

test('workers who share a batch and a posting each see only their own records', async () => {
  const clinic = await server.createClinic();
  const [date] = DATES;
  const posting = await server.createPosting(clinic, { date, headcount: 5 });
  workers[2] = await createFavouriteWorker(server, clinic);
  for (const worker of workers.slice(0, 4)) {
    await server.request(worker, 'PUT', '/me/availability', { add: [{ date }] });
  }
  const application = await server.createApplication(workers[0], posting);
  const shift = await server.createShift(workers[1], posting);
  await server.request(clinic, 'POST', `/postings/${posting.id}/invitations`, {
    workerIds: [workers[2].userId],
  });

  const pages = await Promise.all(
    [0, 1, 2, 3].map((workerIndex) => getDayPage({ workerIndex, date })),
  );

  expect(pages.map((page) => page.items[0])).toMatchObject([
    { application: { id: application.id }, shiftId: null, isInvited: false },
    { application: { id: shift.applicationId }, shiftId: shift.id, isInvited: false },
    { application: null, shiftId: null, isInvited: true },
    { application: null, shiftId: null, isInvited: false },
  ]);
});

test('a first and a second page can share a batch', async () => {
  const clinic = await server.createClinic();
  const earlierPosting = await server.createPosting(clinic, { date: DATES[0], start: '09:00' });
  const laterPosting = await server.createPosting(clinic, { date: DATES[0], start: '11:00' });
  const request = { workerIndex: 0, limit: 1 };
  const { nextCursor } = await getDayPage(request);

  const pages = await Promise.all([
    getDayPage({ ...request, cursor: nextCursor }),
    getDayPage(request),
  ]);

  expect(pages).toMatchObject([
    { items: [{ id: laterPosting.id }], nextCursor: null },
    { items: [{ id: earlierPosting.id }], nextCursor },
  ]);
});

test('a failed batch rejects each of its calls and leaves the next batch working', async () => {
  vi.spyOn(server.context.pool, 'query').mockRejectedValueOnce(new Error('Connection terminated'));
  const runBatch = () =>
    Promise.allSettled([0, 1].map((workerIndex) => getDayPage({ workerIndex })));
  expect(await runBatch()).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
  expect(await runBatch()).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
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
