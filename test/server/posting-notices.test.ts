import { isWithinQuietHours } from '@inlay/core/rules/posting-notices';
import { HOUR_MS, listMonthDates, MINUTE_MS } from '@inlay/core/rules/time';
import { insertPosting } from '@inlay/dev/builders/bookings';
import { loadSampleData } from '@inlay/dev/sample-data/index';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { getLocationAtDistance, POSTING_DATE, TEST_NOW } from '../support/builders.ts';
import { collectPushes, registerDevice } from '../support/push-actions.ts';
import { setUpTestServer } from '../support/test-server.ts';

const TODAY = '2027-02-05';
const TERMS = {
  role: 'hygienist',
  start: '10:00',
  end: '13:00',
  wage: 1800,
  headcount: 1,
  duties: 'Scaling',
};

const server = setUpTestServer();
let worker, clinic;

async function createAvailableWorker(profile = {}, days = [{ date: POSTING_DATE }]) {
  const account = await server.createWorker({ language: 'en', ...profile });
  await server.request(account, 'PUT', '/me/availability', { add: days });
  return registerDevice(server, account);
}

async function createAccounts() {
  worker = await createAvailableWorker({}, [{ date: TODAY }, { date: POSTING_DATE }]);
  clinic = await server.createClinic();
}

beforeEach(createAccounts);

/** Returns the pushes that the posting causes at once. */
async function postAt(time, options?) {
  server.setTime(`${TODAY}T${time}:00+09:00`);
  await server.createPosting(clinic, options);
  return collectPushes(server);
}

async function sweepAt(time, date = TODAY) {
  server.setTime(`${date}T${time}:00+09:00`);
  await server.runSweeps();
  return collectPushes(server);
}

function listPostingCounts(pushes) {
  return pushes.map((push) => push.data.postingCount);
}

test('the first matching posting is pushed at once', async () => {
  const posting = await server.createPosting(clinic);

  expect(await collectPushes(server)).toMatchObject([
    {
      title: 'New shift on a day you marked',
      body: 'Sample Dental\nFri 12 Feb 10:00–13:00 · ¥1,800/h',
      data: { type: 'new_posting', postingId: posting.id },
    },
  ]);
});

test('only the workers who match are notified', async () => {
  const distantLocation = getLocationAtDistance(400);
  const matchingWorkers = [
    worker,
    await createAvailableWorker(getLocationAtDistance(9.99)),
    await createAvailableWorker({ ...distantLocation, selectedPrefecture: 13 }),
    await createAvailableWorker({ lat: null, lng: null }),
  ];
  await createAvailableWorker(getLocationAtDistance(10.01));
  await createAvailableWorker({ qualification: 'dentist' });
  await createAvailableWorker({}, [{ date: '2027-02-13' }]);
  await createAvailableWorker({}, [{ date: POSTING_DATE, start: '11:00', end: '18:00' }]);

  const pushes = await postAt('09:00');

  expect(pushes.map((push) => push.token).sort()).toEqual(
    matchingWorkers.map(({ userId }) => userId).sort(),
  );
});

test('31 dates from one form make one push', async () => {
  const dates = listMonthDates('2027-03');
  await server.request(worker, 'PUT', '/me/availability', { add: dates.map((date) => ({ date })) });

  await server.request(clinic, 'POST', '/postings', { ...TERMS, dates });

  expect(await collectPushes(server)).toMatchObject([
    { title: '31 new shifts on days you marked' },
  ]);
  expect(await sweepAt('10:00')).toEqual([]);
});

test('later postings wait for one summary an hour after the first', async () => {
  await postAt('09:00');

  expect([...(await postAt('09:10')), ...(await postAt('09:20'))]).toEqual([]);
  expect(await sweepAt('09:59')).toEqual([]);
  expect(listPostingCounts(await sweepAt('10:00'))).toEqual([2]);
  expect(await sweepAt('11:00')).toEqual([]);
});

test('a posting after an hour without a notice is pushed at once', async () => {
  await postAt('09:00');

  expect(await postAt('10:00')).toHaveLength(1);
});

test('a summary leaves out a posting that has been filled', async () => {
  await postAt('09:00');
  await postAt('09:10');
  await server.runSql(`update postings set status = 'filled'`);

  expect(await sweepAt('10:00')).toEqual([]);
});

test('concurrent sweeps send one summary', async () => {
  await postAt('06:00');
  server.setTime(TEST_NOW);

  await Promise.all([server.runSweeps(), server.runSweeps()]);

  expect(await collectPushes(server)).toHaveLength(1);
});

test('summaries continue past the first batch of workers', async () => {
  await server.runSql(`
    with new_users as (
      insert into users (role, phone, password_hash, created_at)
      select 'worker', '+8170' || (10000000 + number), '', now() from generate_series(1, 1200) number
      returning id
    ), profiles as (
      insert into worker_profiles (user_id, qualification, desired_wage, home_prefecture, radius_km)
      select id, 'hygienist', 1800, 13, 10 from new_users
    )
    insert into availabilities (worker_id, date) select id, '${POSTING_DATE}' from new_users`);
  await postAt('06:00');

  await sweepAt('07:00');

  expect(await server.runSql('select from notifications')).toHaveLength(1201);
});

test('postings past the first batch are announced', async () => {
  const { db, clock } = server.context;
  await db.transaction().execute(async (trx) => {
    for (let index = 0; index < 103; index++) await insertPosting({ db: trx, clock }, clinic);
  });

  const pushes = [...(await collectPushes(server)), ...(await sweepAt('10:00'))];

  expect(listPostingCounts(pushes)).toEqual([100, 3]);
});

test('a posting made at 22:00 waits until 07:00', async () => {
  expect(await postAt('22:00')).toEqual([]);
  expect(await sweepAt('06:59', '2027-02-06')).toEqual([]);
  expect(await sweepAt('07:00', '2027-02-06')).toHaveLength(1);
});

test.each([
  ['12:10', 1],
  ['12:11', 0],
])('at 09:10, a second posting that starts at %s makes %i pushes', async (start, pushCount) => {
  await postAt('09:00');

  expect(await postAt('09:10', { date: TODAY, start, end: '15:00' })).toHaveLength(pushCount);
});

test('a summary does not repeat an urgent posting', async () => {
  await postAt('09:00');
  await postAt('09:05');
  await postAt('09:10', { date: TODAY, start: '11:00' });

  expect(listPostingCounts(await sweepAt('10:00'))).toEqual([1]);
});

test('a posting that starts within three hours still waits for the end of the night', async () => {
  expect(await postAt('06:30', { date: TODAY, start: '09:00' })).toEqual([]);
  expect(await sweepAt('07:00')).toHaveLength(1);
});

test('an invited worker gets the invitation alone', async () => {
  const pastPosting = await server.createPosting(clinic, { date: '2027-02-01' });
  await server.createShift(worker, pastPosting, { status: 'completed' });
  await server.request(clinic, 'PUT', `/favourites/${worker.userId}`);

  const body = { ...TERMS, dates: [POSTING_DATE], inviteeIds: [worker.userId] };
  await server.request(clinic, 'POST', '/postings', body);

  expect(await collectPushes(server)).toMatchObject([{ data: { type: 'invitation' } }]);
});

test('a day of postings leaves three list entries and no announcement', async () => {
  for (const time of ['09:00', '10:00', '11:00', '12:00', '12:30']) await postAt(time);
  await sweepAt('13:00');

  expect(await server.listNotificationTypes(worker)).toHaveLength(3);
  expect(await server.runSql('select from posting_announcements')).toEqual([]);
});

test('the sample data announces nothing', async () => {
  await server.resetState();
  await loadSampleData(server.context);

  await sweepAt('09:00');

  expect(await server.runSql(`select from notifications where type = 'new_posting'`)).toEqual([]);
});

test('at any posting times, each is announced once, an hour apart and never at night', async () => {
  const steps = fc.array(
    fc.record({ delayMinutes: fc.integer({ min: 0, max: 150 }), isPosting: fc.boolean() }),
    { minLength: 4, maxLength: 10 },
  );
  const property = fc.asyncProperty(steps, async (generatedSteps) => {
    await server.resetState();
    await createAccounts();
    const pushes = [];
    let timeMs = Date.parse(`${TODAY}T18:00:00+09:00`);
    for (const { delayMinutes, isPosting } of generatedSteps) {
      timeMs += delayMinutes * MINUTE_MS;
      server.setTime(new Date(timeMs));
      await (isPosting ? server.createPosting(clinic, { date: POSTING_DATE }) : server.runSweeps());
      for (const push of await collectPushes(server)) {
        expect(isWithinQuietHours(new Date(timeMs))).toBe(false);
        expect(timeMs - (pushes.at(-1)?.timeMs ?? 0)).toBeGreaterThanOrEqual(HOUR_MS);
        pushes.push({ ...push, timeMs });
      }
    }
    pushes.push(...(await sweepAt('12:00', '2027-02-08')));

    const announcedCount = listPostingCounts(pushes).reduce((sum, count) => sum + count, 0);
    expect(announcedCount).toBe(generatedSteps.filter((step) => step.isPosting).length);
  });

  await fc.assert(property, { numRuns: 8 });
});
