import { beforeEach, describe, expect, test } from 'vitest';
import { POSTING_DATE } from '../support/builders.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const TERMS = {
  role: 'hygienist',
  start: '09:00',
  end: '12:00',
  wage: 1800,
  headcount: 1,
  duties: 'Scaling',
};
let clinic;

beforeEach(async () => {
  clinic = await server.createClinic();
});

function postPosting(overrides = {}, account = clinic) {
  return server.request(account, 'POST', '/postings', {
    ...TERMS,
    dates: [POSTING_DATE],
    ...overrides,
  });
}

describe('creating', () => {
  test('typed digits, times and dates are stored clean', async () => {
    const { body } = await postPosting({
      dates: ['２０２７／２／１２'],
      start: '９：００',
      wage: '¥1,800',
    });
    expect(body.items).toMatchObject([
      { date: '2027-02-12', start: '09:00', wage: 1800, status: 'open' },
    ]);
  });

  test.each([
    [{ end: '09:45' }, 'end', 'shift_too_short'],
    [{ end: '08:00' }, 'end', 'end_not_after_start'],
    [{ breakMinutes: 180 }, 'breakMinutes', 'break_too_long'],
    [{ wage: 999 }, 'wage', 'out_of_range'],
    [{ wage: 20_001 }, 'wage', 'out_of_range'],
    [{ wage: 1800.5 }, 'wage', 'invalid_number'],
    [{ headcount: 11 }, 'headcount', 'out_of_range'],
    [{ duties: '😀'.repeat(2001) }, 'duties', 'too_long'],
    [{ duties: 'a\0' }, 'duties', 'invalid_characters'],
    [{ dates: ['2027-02-30'] }, 'dates.0', 'invalid_date'],
    [{ dates: ['2027-02-04'] }, 'dates', 'date_in_past'],
    [{ dates: ['2027-02-05'], start: '09:29' }, 'start', 'start_too_soon'],
  ])('invalid terms %# are refused on their field', async (overrides, field, code) => {
    expect(await postPosting(overrides)).toMatchObject({
      status: 422,
      body: { error: { fields: { [field]: { code } } } },
    });
  });

  test('2,000 emoji are stored whole', async () => {
    const duties = '😀'.repeat(2000);
    expect((await postPosting({ duties })).body.items[0].duties).toBe(duties);
  });

  test.each([
    ['2027-02-11', '01:00', 422],
    ['2027-02-12', '01:00', 200],
    ['2027-02-12', '00:59', 422],
  ])('at 2027-02-11T15:30Z, posting for %s %s gives %i', async (date, start, expected) => {
    server.setTime('2027-02-11T15:30Z');
    expect((await postPosting({ dates: [date], start })).status).toBe(expected);
  });

  test('a pending clinic cannot post', async () => {
    const pendingClinic = await server.createClinic({ verified: 'pending' });
    expect(await postPosting({}, pendingClinic)).toMatchObject(
      buildRefusal(422, 'clinic_not_verified'),
    );
  });

  test('one invalid date creates nothing', async () => {
    await postPosting({ dates: [POSTING_DATE, '2027-01-01'] });
    expect(await server.runSql('select id from postings')).toEqual([]);
  });

  test('concurrent retries with one requestId create each date once', async () => {
    const overrides = { dates: ['2027-02-13', '2027-02-12'], requestId: 'form-1' };
    const [first, second] = await Promise.all([postPosting(overrides), postPosting(overrides)]);
    expect(second.body).toEqual(first.body);
    expect(await server.runSql('select id from postings')).toHaveLength(2);
  });

  test('a requestId reused with other terms is refused', async () => {
    await postPosting({ requestId: 'form-1' });
    expect(await postPosting({ requestId: 'form-1', wage: 2000 })).toMatchObject(
      buildRefusal(409, 'request_id_reused'),
    );
  });
});

describe('managing', () => {
  let posting;

  beforeEach(async () => {
    posting = await server.createPosting(clinic, { headcount: 2 });
  });

  function editWage(wage) {
    return server.request(clinic, 'PUT', `/postings/${posting.id}`, {
      ...TERMS,
      date: POSTING_DATE,
      wage,
    });
  }

  test('terms can be edited before anyone applies', async () => {
    expect((await editWage(2500)).body).toMatchObject({ wage: 2500, revision: 2 });
  });

  test('terms cannot be edited after someone applies', async () => {
    await server.createApplication(await server.createWorker(), posting);
    expect(await editWage(1000)).toMatchObject(buildRefusal(409, 'posting_has_applications'));
  });

  test('a worker cannot apply on terms that were edited after they saw them', async () => {
    await editWage(1000);
    const response = await server.request(await server.createWorker(), 'POST', '/applications', {
      postingId: posting.id,
      revision: 1,
    });
    expect(response).toMatchObject(buildRefusal(409, 'posting_changed'));
  });

  test('closing keeps bookings and expires waiting applications', async () => {
    await server.createShift(await server.createWorker(), posting);
    await server.createApplication(await server.createWorker(), posting);
    const { body } = await server.request(clinic, 'POST', `/postings/${posting.id}/close`);
    expect(body).toMatchObject({ status: 'closed', bookedCount: 1, waitingCount: 0 });
  });

  test('cancelling cancels the bookings and tells the workers', async () => {
    const worker = await server.createWorker();
    const shift = await server.createShift(worker, posting);
    await server.request(clinic, 'POST', `/postings/${posting.id}/cancel`, {
      reason: 'Closed that day',
    });
    const { body } = await server.request(worker, 'GET', `/shifts/${shift.id}`);
    expect(body).toMatchObject({ status: 'cancelled_clinic', cancelReason: 'Closed that day' });
    expect(await server.listNotificationTypes(worker)).toEqual(['shift_cancelled']);
  });

  test('a started posting cannot be cancelled', async () => {
    server.setTime(posting.startsAt);
    const response = await server.request(clinic, 'POST', `/postings/${posting.id}/cancel`, {
      reason: 'Late',
    });
    expect(response).toMatchObject(buildRefusal(409, 'posting_closed'));
  });

  test('the sweep closes an open posting at its start', async () => {
    server.setTime(posting.startsAt);
    await server.runSweeps();
    expect(await server.runSql('select status from postings')).toEqual([{ status: 'closed' }]);
  });

  test("another clinic's posting is not found", async () => {
    const response = await server.request(
      await server.createClinic(),
      'POST',
      `/postings/${posting.id}/close`,
    );
    expect(response).toMatchObject(buildRefusal(404, 'not_found'));
  });

  test('pages of postings with equal times neither repeat nor skip', async () => {
    await server.createPosting(clinic);
    await server.createPosting(clinic);
    const first = (await server.request(clinic, 'GET', '/me/postings?limit=2')).body;
    const second = (
      await server.request(clinic, 'GET', `/me/postings?limit=2&cursor=${first.nextCursor}`)
    ).body;
    expect(new Set([...first.items, ...second.items].map((item) => item.id)).size).toBe(3);
    expect(second).toMatchObject({ items: { length: 1 }, nextCursor: null });
  });
});
