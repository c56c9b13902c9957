import { addDaysToDate } from '@inlay/core/rules/time';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { getLocationAtDistance, POSTING_DATE } from '../support/builders.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const NEXT_DATE = addDaysToDate(POSTING_DATE, 1);
const FIVE_WAGES = [1500, 1600, 1700, 1800, 5000];
let clinic;

beforeEach(async () => {
  clinic = await server.createClinic();
});

function requestMarket(dates = [POSTING_DATE], account = clinic) {
  return server.request(
    account,
    'GET',
    `/market?role=hygienist&start=10:00&end=13:00&dates=${dates}`,
  );
}

async function createAvailableWorker(profile, days = [{ date: POSTING_DATE }]) {
  const worker = await server.createWorker(profile);
  await server.request(worker, 'PUT', '/me/availability', { add: days });
  return worker;
}

function createAvailableWorkers(wages, days?) {
  return Promise.all(wages.map((desiredWage) => createAvailableWorker({ desiredWage }, days)));
}

describe('the count', () => {
  test('equals the number of calendars that then show the posting', async () => {
    const location = fc.option(fc.integer({ min: 0, max: 14 }).map(getLocationAtDistance), {
      nil: { lat: null, lng: null },
    });
    const area = fc.record({
      qualification: fc.constantFrom('hygienist', 'hygienist', 'assistant'),
      radiusKm: fc.integer({ min: 1, max: 14 }),
      homePrefecture: fc.constantFrom(13, 14),
      selectedPrefecture: fc.constantFrom(null, null, 13, 27),
    });
    const hours = fc.constantFrom(
      {},
      { start: '10:00', end: '13:00' },
      { start: '10:01', end: '18:00' },
    );
    const markedDates = fc.subarray([POSTING_DATE, NEXT_DATE], { minLength: 1 });
    const samples = fc.sample(fc.record({ location, area, hours, markedDates }), {
      seed: 7,
      numRuns: 80,
    });
    const workers = await Promise.all(
      samples.map((sample) =>
        createAvailableWorker(
          { ...sample.location, ...sample.area },
          sample.markedDates.map((date) => ({ date, ...sample.hours })),
        ),
      ),
    );
    const { body: market } = await requestMarket([POSTING_DATE, NEXT_DATE]);

    await server.createPosting(clinic, { date: POSTING_DATE });
    await server.createPosting(clinic, { date: NEXT_DATE });
    const calendars = await Promise.all(
      workers.map((worker) => server.request(worker, 'GET', '/me/calendar?month=2027-02')),
    );
    const matchingDays = calendars
      .flatMap(({ body }) => body.days)
      .filter(({ count }) => count === 1);
    expect(market.days).toEqual(
      [POSTING_DATE, NEXT_DATE].map((date) => ({
        date,
        workerCount: matchingDays.filter((day) => day.date === date).length,
      })),
    );
  });

  test('is shown from five and withheld under five', async () => {
    await createAvailableWorkers(FIVE_WAGES);
    await createAvailableWorkers(FIVE_WAGES.slice(1), [{ date: NEXT_DATE }]);
    expect((await requestMarket([NEXT_DATE, POSTING_DATE])).body.days).toEqual([
      { date: POSTING_DATE, workerCount: 5 },
      { date: NEXT_DATE, workerCount: null },
    ]);
  });

  test.each([
    ['unverified', `update worker_profiles set verified = 'pending' where user_id = $1`],
    ['suspended', 'update users set suspended_at = created_at where id = $1'],
    ['deleted', 'update users set deleted_at = created_at where id = $1'],
  ])('leaves out a worker who is %s', async (_description, statement) => {
    const [worker] = await createAvailableWorkers([2000, ...FIVE_WAGES]);
    await server.runSql(statement, [worker.userId]);
    expect((await requestMarket()).body.days[0].workerCount).toBe(5);
  });

  test('has nobody once the start has passed', async () => {
    await createAvailableWorkers(FIVE_WAGES);
    server.setTime(`${POSTING_DATE}T10:00:00+09:00`);
    expect((await requestMarket()).body.days[0].workerCount).toBeNull();
  });
});

describe('the median', () => {
  test('is not moved by a date whose count is withheld', async () => {
    await createAvailableWorkers(FIVE_WAGES);
    await createAvailableWorkers([9000], [{ date: NEXT_DATE }]);
    expect((await requestMarket([POSTING_DATE, NEXT_DATE])).body.medianWage).toEqual({
      yen: 1700,
      scope: 'matching',
    });
  });

  test.each([
    [13, 'prefecture'],
    [27, 'nation'],
  ])(
    'of four matches and one other worker in prefecture %i has scope %s',
    async (homePrefecture, scope) => {
      await createAvailableWorkers([1500, 1600, 1700, 1800]);
      await server.createWorker({ desiredWage: 5000, homePrefecture });
      expect((await requestMarket()).body.medianWage).toEqual({ yen: 1700, scope });
    },
  );

  test('is withheld when the nation has fewer than five', async () => {
    await createAvailableWorkers([1500, 1600, 1700, 1800]);
    expect((await requestMarket()).body.medianWage).toBeNull();
  });
});

test('a pending clinic is refused', async () => {
  const pendingClinic = await server.createClinic({ verified: 'pending' });
  expect(await requestMarket([POSTING_DATE], pendingClinic)).toMatchObject(
    buildRefusal(422, 'clinic_not_verified'),
  );
});

test('32 dates are refused', async () => {
  const dates = Array.from({ length: 32 }, (_, index) => addDaysToDate(POSTING_DATE, index));
  expect((await requestMarket(dates)).body.error.fields).toEqual({
    dates: { code: 'too_many', max: 31 },
  });
});
