import { applyForPosting as applyPastTokenCheck } from '@inlay/server/bookings/apply';
import { createPostings } from '@inlay/server/postings/create';
import { beforeEach, describe, expect, test } from 'vitest';
import { bindApplicationRequests } from '../support/application-requests.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const { answerApplication, applyForPosting } = bindApplicationRequests(server);
let clinic;
let worker;
let posting;

beforeEach(async () => {
  clinic = await server.createClinic();
  worker = await server.createWorker();
  posting = await server.createPosting(clinic, { start: '14:00', end: '18:00' });
});

describe('the list of applicants', () => {
  test("keeps each posting's applicants together across pages when the times tie", async () => {
    const otherPosting = await server.createPosting(clinic, { start: '14:00', end: '18:00' });
    for (let index = 0; index < 10; index++)
      await server.createApplication(
        await server.createWorker(),
        index % 2 ? posting : otherPosting,
      );

    const postingIds = [];
    let cursorParameter = '';
    for (let pageIndex = 0; pageIndex < 4; pageIndex++) {
      const { body } = await server.request(
        clinic,
        'GET',
        `/me/applicants?limit=3${cursorParameter}`,
      );
      postingIds.push(...body.items.map(({ postingId }) => postingId));
      cursorParameter = `&cursor=${body.nextCursor}`;
    }
    expect(postingIds).toEqual(
      [posting.id, otherPosting.id].sort().flatMap((id) => Array(5).fill(id)),
    );
  });

  test('counts completed shifts, and those with this clinic', async () => {
    const history = [
      [clinic, '2027-01-10', 'completed'],
      [clinic, '2027-01-11', 'cancelled_worker'],
      [await server.createClinic(), '2027-01-12', 'completed'],
    ];
    for (const [employer, date, status] of history)
      await server.createShift(worker, await server.createPosting(employer, { date }), { status });
    await applyForPosting(worker, posting);
    const { body } = await server.request(clinic, 'GET', '/me/applicants');
    expect(body.items).toMatchObject([
      { completedShiftCount: 2, sharedShiftCount: 1, shiftId: null },
    ]);
  });

  test("names an accepted applicant's shift", async () => {
    const shift = await server.createShift(worker, posting);
    const { body } = await server.request(clinic, 'GET', `/postings/${posting.id}/applications`);
    expect(body.items).toMatchObject([{ shiftId: shift.id }]);
  });
});

describe('the expiry reminder', () => {
  async function countRemindersAt(time) {
    server.setTime(`${posting.date}T${time}:00+09:00`);
    await server.runSweeps();
    const types = await server.listNotificationTypes(clinic);
    return types.filter((type) => type === 'applicants_expiring').length;
  }

  test('is sent once for a posting, 2 hours before its applications expire', async () => {
    await applyForPosting(worker, posting);
    await applyForPosting(await server.createWorker(), posting);
    expect(await countRemindersAt('09:59')).toBe(0);
    expect(await countRemindersAt('10:00')).toBe(1);
    expect(await countRemindersAt('11:45')).toBe(1);
  });

  test('is not sent for an answered application', async () => {
    const { body: application } = await applyForPosting(worker, posting);
    await answerApplication(clinic, application, 'decline');
    expect(await countRemindersAt('10:00')).toBe(0);
  });

  test('is not sent after the expiry', async () => {
    await applyForPosting(worker, posting);
    expect(await countRemindersAt('12:00')).toBe(0);
  });
});

describe("a clinic's other dates", () => {
  async function listOtherDates() {
    return (await server.request(worker, 'GET', `/postings/${posting.id}/other-dates`)).body.items;
  }

  test('leave out the postings that the worker cannot take', async () => {
    const otherClinic = await server.createClinic();
    const fittingPosting = await server.createPosting(clinic, { date: '2027-02-13' });
    await server.createPosting(otherClinic, { date: '2027-02-14' });
    await server.createPosting(clinic, { date: '2027-02-15', role: 'dentist' });
    await server.createPosting(clinic, { date: '2027-02-16', status: 'closed' });
    await server.createApplication(
      worker,
      await server.createPosting(clinic, { date: '2027-02-17' }),
      'declined',
    );
    await server.createPosting(clinic, { date: '2027-02-18' });
    await server.createShift(
      worker,
      await server.createPosting(otherClinic, { date: '2027-02-18' }),
    );
    await server.createPosting(clinic, { date: '2027-02-05', start: '09:00' });
    expect(await listOtherDates()).toMatchObject([{ id: fittingPosting.id }]);
  });

  test("say which lie within the worker's marked hours", async () => {
    for (const date of ['2027-02-13', '2027-02-14', '2027-02-15'])
      await server.createPosting(clinic, { date });
    await server.request(worker, 'PUT', '/me/availability', {
      add: [{ date: '2027-02-13' }, { date: '2027-02-14', start: '12:00', end: '18:00' }],
    });
    expect((await listOtherDates()).map(({ isOnMarkedDay }) => isOnMarkedDay)).toEqual([
      true,
      false,
      false,
    ]);
  });
});

describe('a request that was authenticated just before a suspension', () => {
  beforeEach(async () => {
    await server.runSql('update users set suspended_at = created_at');
  });

  test('cannot apply', async () => {
    await expect(
      applyPastTokenCheck(server.context, worker.userId, { postingId: posting.id }),
    ).rejects.toMatchObject({ code: 'account_suspended' });
  });

  test('cannot post', async () => {
    await expect(
      createPostings(server.context, clinic.userId, { ...posting, dates: [posting.date] }),
    ).rejects.toMatchObject({ code: 'account_suspended' });
  });
});

describe('limits', () => {
  const senders = {
    applying: () => applyForPosting(worker, posting),
    posting: () =>
      server.request(clinic, 'POST', '/postings', {
        ...posting,
        dates: [posting.date],
        requestId: 'form-1',
      }),
    inviting: () =>
      server.request(clinic, 'POST', `/postings/${posting.id}/invitations`, {
        workerIds: [worker.userId],
      }),
  };

  test.each([
    ['applying', 600],
    ['posting', 600],
    ['inviting', 300],
  ])('%s is refused after %i calls in an hour', async (action, maxCount) => {
    await senders[action]();
    await server.runSql('update rate_limits set use_count = $1', [maxCount - 1]);
    expect((await senders[action]()).status).not.toBe(429);
    expect(await senders[action]()).toMatchObject(buildRefusal(429, 'rate_limited'));
  });

  test.each([
    ['2027-03-07T08:59:00+09:00', 1],
    ['2027-03-07T09:00:00+09:00', 0],
  ])('a requestId is kept for 30 days: at %s the row count is %i', async (instant, rowCount) => {
    await senders.posting();
    server.setTime(instant);
    await server.runSweeps();
    expect(await server.runSql('select request_id from posting_requests')).toHaveLength(rowCount);
  });
});
