import { beforeEach, describe, expect, test } from 'vitest';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
let clinic;
let worker;
let posting;

beforeEach(async () => {
  clinic = await server.createClinic();
  worker = await server.createWorker();
  posting = await server.createPosting(clinic, { start: '10:00', end: '13:00' });
});

function applyFor(targetPosting, applicant = worker) {
  return server.request(applicant, 'POST', '/applications', { postingId: targetPosting.id });
}

function answerApplication(application, action, account = clinic) {
  return server.request(account, 'POST', `/applications/${application.id}/${action}`);
}

async function getStatus(table, { id }) {
  const [row] = await server.runSql(`select status from ${table} where id = $1`, [id]);
  return row.status;
}

describe('applying', () => {
  test('a double tap gives one application and one notification', async () => {
    const [first, second] = await Promise.all([applyFor(posting), applyFor(posting)]);
    expect(second).toEqual(first);
    expect(await server.listNotificationTypes(clinic)).toEqual(['application_received']);
  });

  test.each([
    [{ verified: 'pending' }, 'worker_not_verified'],
    [{ qualification: 'assistant' }, 'qualification_mismatch'],
  ])('a worker with %j is refused', async (profile, code) => {
    expect(await applyFor(posting, await server.createWorker(profile))).toMatchObject(
      buildRefusal(422, code),
    );
  });

  test('a filled posting is refused', async () => {
    await server.createShift(await server.createWorker(), posting);
    expect(await applyFor(posting)).toMatchObject(buildRefusal(409, 'filled'));
  });

  test('a started posting is refused before the sweep has run', async () => {
    server.setTime(posting.startsAt);
    expect(await applyFor(posting)).toMatchObject(buildRefusal(409, 'posting_closed'));
  });

  test.each([
    ['13:00', 200, 'already_applied'],
    ['12:59', 409, 'overlap'],
  ])(
    'with 10:00-13:00 booked, applying from %s gives %i',
    async (start, expectedStatus, expectedBlock) => {
      await server.createShift(worker, posting);
      const laterPosting = await server.createPosting(clinic, { start, end: '14:00' });
      expect((await applyFor(laterPosting)).status).toBe(expectedStatus);
      expect(
        (await server.request(worker, 'GET', `/postings/${laterPosting.id}`)).body.applyBlock,
      ).toBe(expectedBlock);
    },
  );

  test('a cancelled booking frees its time', async () => {
    await server.createShift(worker, posting);
    await server.request(clinic, 'POST', `/postings/${posting.id}/cancel`, { reason: 'Closed' });
    const { body: application } = await applyFor(await server.createPosting(clinic));
    expect((await answerApplication(application, 'accept')).body.status).toBe('booked');
  });

  test.each([
    ['withdrawn', 'applied'],
    ['expired', 'applied'],
    ['declined', 'declined'],
  ])('applying again turns a %s application into %s', async (status, expected) => {
    const application = await server.createApplication(worker, posting, status);
    expect((await applyFor(posting)).body).toMatchObject({ id: application.id, status: expected });
  });
});

describe('answering', () => {
  let application;

  beforeEach(async () => {
    application = await server.createApplication(worker, posting);
  });

  test('taking the last seat fills the posting and expires the other applications', async () => {
    const otherApplication = await server.createApplication(await server.createWorker(), posting);
    await answerApplication(application, 'accept');
    expect(await getStatus('postings', posting)).toBe('filled');
    expect(await getStatus('applications', otherApplication)).toBe('expired');
  });

  test('accepting twice returns the same shift', async () => {
    const first = await answerApplication(application, 'accept');
    expect(first.body).toMatchObject({ status: 'booked', applicationId: application.id });
    expect(await answerApplication(application, 'accept')).toEqual(first);
  });

  test("accepting withdraws only the worker's overlapping applications", async () => {
    const overlapping = await server.createApplication(
      worker,
      await server.createPosting(clinic, { start: '12:00', end: '14:00' }),
    );
    const touching = await server.createApplication(
      worker,
      await server.createPosting(clinic, { start: '13:00', end: '14:00' }),
    );
    await answerApplication(application, 'accept');
    expect(await getStatus('applications', overlapping)).toBe('withdrawn');
    expect(await getStatus('applications', touching)).toBe('applied');
  });

  test('verification is checked again on accept', async () => {
    await server.runSql(`update worker_profiles set verified = 'pending'`);
    expect(await answerApplication(application, 'accept')).toMatchObject(
      buildRefusal(422, 'worker_not_verified'),
    );
    expect(await getStatus('applications', application)).toBe('applied');
  });

  test('accept is refused two hours before the start, before the sweep has run', async () => {
    server.setTime('2027-02-12T08:00+09:00');
    expect(await answerApplication(application, 'accept')).toMatchObject(
      buildRefusal(409, 'application_not_pending'),
    );
  });

  test.each([
    ['07:59:59', 'applied'],
    ['08:00:00', 'expired'],
  ])('the sweep at %s leaves the application %s', async (time, expected) => {
    server.setTime(`2027-02-12T${time}+09:00`);
    await server.runSweeps();
    expect(await getStatus('applications', application)).toBe(expected);
  });

  test('an application made inside the last two hours can be accepted until the start', async () => {
    server.setTime('2027-02-12T09:30+09:00');
    await applyFor(posting);
    server.setTime('2027-02-12T09:59+09:00');
    await server.runSweeps();
    expect((await answerApplication(application, 'accept')).status).toBe(200);
  });

  test('declining tells the worker', async () => {
    expect((await answerApplication(application, 'decline')).body.status).toBe('declined');
    expect(await server.listNotificationTypes(worker)).toEqual(['application_declined']);
  });

  test('a withdrawn application cannot be accepted', async () => {
    await answerApplication(application, 'withdraw', worker);
    expect(await answerApplication(application, 'accept')).toMatchObject(
      buildRefusal(409, 'application_not_pending'),
    );
  });

  test("the clinic sees an applicant's desired wage but not their location", async () => {
    const { body } = await server.request(clinic, 'GET', '/me/applicants');
    expect(body).toMatchObject({
      total: 1,
      items: [{ worker: { desiredWage: 1800 }, posting: { id: posting.id } }],
    });
    expect(body.items[0].worker).not.toHaveProperty('lat');
  });

  test('the worker sees the posting among their waiting applications', async () => {
    const { body } = await server.request(worker, 'GET', '/me/applied-postings');
    expect(body.items).toMatchObject([{ id: posting.id, application: { id: application.id } }]);
  });
});

describe('races', () => {
  test('50 concurrent accepts for one seat give one shift', async () => {
    const applications = await Promise.all(
      Array.from({ length: 50 }, async () =>
        server.createApplication(await server.createWorker(), posting),
      ),
    );
    const responses = await Promise.all(
      applications.map((application) => answerApplication(application, 'accept')),
    );
    expect(responses.map((response) => response.status).sort()).toEqual([
      200,
      ...Array(49).fill(409),
    ]);
    expect(await server.runSql('select id from shifts')).toHaveLength(1);
  });

  test('two clinics accepting one worker for overlapping times give one shift', async () => {
    const otherClinic = await server.createClinic();
    const otherPosting = await server.createPosting(otherClinic, { start: '12:00', end: '14:00' });
    const first = await server.createApplication(worker, posting);
    const second = await server.createApplication(worker, otherPosting);
    const responses = await Promise.all([
      answerApplication(first, 'accept'),
      answerApplication(second, 'accept', otherClinic),
    ]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
    expect(await server.runSql('select status from postings order by status')).toEqual([
      { status: 'filled' },
      { status: 'open' },
    ]);
  });

  test('accepting every pair of 6 workers and 6 overlapping postings does not deadlock', async () => {
    const workers = await Promise.all(Array.from({ length: 6 }, () => server.createWorker()));
    const postings = await Promise.all(
      Array.from({ length: 6 }, () => server.createPosting(clinic)),
    );
    const applications = await Promise.all(
      workers.flatMap((applicant) =>
        postings.map((target) => server.createApplication(applicant, target)),
      ),
    );
    const responses = await Promise.all(
      applications.map((application) => answerApplication(application, 'accept')),
    );
    expect(responses.map((response) => response.status).sort()).toEqual([
      ...Array(6).fill(200),
      ...Array(30).fill(409),
    ]);
  });
});
