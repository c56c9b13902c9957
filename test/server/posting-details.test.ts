import { TOKYO_STATION } from '@inlay/dev/builders/accounts';
import { listPostingDetails } from '@inlay/server/postings/details';
import fc from 'fast-check';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { POSTING_DATE } from '../support/builders.ts';
import { createFavouriteWorker } from '../support/favourite-workers.ts';
import { createTestContext } from '../support/server-controls.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const DAY_LIST_URL = `/postings?matching=true&date=${POSTING_DATE}&sort=start`;
const SEARCH_URL = '/postings?sort=start';
let clinic;
let worker;

beforeEach(async () => {
  clinic = await server.createClinic({ name: '見本歯科', addressText: '見本町1-2-3' });
  worker = await createFavouriteWorker(server, clinic);
  await server.request(worker, 'PUT', '/me/availability', { add: [{ date: POSTING_DATE }] });
});

async function listItems(url) {
  return (await server.request(worker, 'GET', url.replace(':id', clinic.clinicId))).body.items;
}

describe.each([DAY_LIST_URL, SEARCH_URL, '/clinics/:id/postings'])('%s', (url) => {
  let morningPosting;
  let afternoonPosting;

  beforeEach(async () => {
    afternoonPosting = await server.createPosting(clinic, {
      start: '14:00',
      end: '17:00',
      headcount: 2,
    });
    morningPosting = await server.createPosting(clinic, {
      start: '09:30',
      end: '12:45',
      breakMinutes: 15,
      headcount: 3,
      revision: 4,
    });
  });

  test('an item has every field in its API format', async () => {
    await server.runSql('update clinics set rating_avg = 4.25, rating_count = 8');
    expect((await listItems(url))[0]).toEqual({
      id: morningPosting.id,
      clinicId: clinic.clinicId,
      role: 'hygienist',
      date: '2027-02-12',
      start: '09:30',
      end: '12:45',
      breakMinutes: 15,
      wage: 1800,
      headcount: 3,
      duties: 'Scaling and maintenance',
      status: 'open',
      revision: 4,
      createdAt: '2027-02-05T00:00:00.000Z',
      clinic: {
        id: clinic.clinicId,
        name: '見本歯科',
        prefecture: 13,
        addressText: '見本町1-2-3',
        ...TOKYO_STATION,
        ratingAvg: 4.25,
        ratingCount: 8,
      },
      distanceKm: 0,
      applyBlock: null,
      application: null,
      shiftId: null,
      isInvited: false,
    });
  });

  test('an application shows only on its posting', async () => {
    const { id } = await server.createApplication(worker, afternoonPosting);
    expect(await listItems(url)).toMatchObject([
      { application: null, applyBlock: null },
      {
        application: { id, status: 'applied', expiresAt: '2027-02-12T03:00:00.000Z' },
        applyBlock: 'already_applied',
      },
    ]);
  });

  test('a booked shift shows only on its posting', async () => {
    const shift = await server.createShift(worker, afternoonPosting);
    expect(await listItems(url)).toMatchObject([
      { shiftId: null, applyBlock: null },
      { shiftId: shift.id, applyBlock: 'already_booked' },
    ]);
  });

  test('an invitation shows only on its posting', async () => {
    await server.request(clinic, 'POST', `/postings/${afternoonPosting.id}/invitations`, {
      workerIds: [worker.userId],
    });
    expect(await listItems(url)).toMatchObject([{ isInvited: false }, { isInvited: true }]);
  });

  test("another worker's booking does not show", async () => {
    await server.createShift(await server.createWorker(), afternoonPosting);
    expect((await listItems(url))[1]).toMatchObject({
      application: null,
      shiftId: null,
      applyBlock: null,
    });
  });

  test.each([
    ['00:00', '09:31', ['overlap', null]],
    ['12:45', '14:00', [null, null]],
    ['16:59', '23:59', [null, 'overlap']],
  ])(
    'a booking from %s to %s blocks only the postings that it overlaps',
    async (start, end, expectedBlocks) => {
      await server.createShift(worker, await server.createPosting(clinic, { start, end }));
      expect((await listItems(url)).map((item) => item.applyBlock)).toEqual(expectedBlocks);
    },
  );
});

test('a page that spans months finds an overlap on its last date', async () => {
  await server.createPosting(clinic);
  await server.createPosting(clinic, { date: '2027-09-01' });
  await server.createShift(worker, await server.createPosting(clinic, { date: '2027-09-01' }));
  expect((await listItems(SEARCH_URL)).map((item) => item.applyBlock)).toEqual([null, 'overlap']);
});

test("the database's time zone does not change an item", async () => {
  await server.createApplication(worker, await server.createPosting(clinic));
  const expectedItems = await listItems(DAY_LIST_URL);
  const databaseUrl = new URL(server.databaseUrl);
  databaseUrl.searchParams.set('options', '--TimeZone=Asia/Tokyo');
  const context = createTestContext({ DATABASE_URL: databaseUrl.href });
  onTestFinished(() => context.pool.end());

  const items = await listPostingDetails(context, worker.userId, [expectedItems[0].id]);

  expect(items).toEqual(expectedItems);
});

test('the day list returns any duties text unchanged', async () => {
  await server.createPosting(clinic);
  const unit = fc.constantFrom(
    '"',
    "'",
    '\\',
    '\n',
    '\u0001',
    '\u2028',
    '],',
    '{',
    'null',
    '歯',
    '😀',
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async (duties) => {
      await server.runSql('update postings set duties = $1', [duties]);
      expect(await listItems(DAY_LIST_URL)).toMatchObject([{ duties }]);
    }),
    { numRuns: 30 },
  );
});
