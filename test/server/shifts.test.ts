import { getWorkerRecord } from '@inlay/server/shifts/record';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  AFTER_SHIFT,
  buildHours,
  createBooking,
  sendConcurrently,
} from '../support/shift-requests.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const POSTED_HOURS = buildHours('10:00', '13:00');
let booking;
let worker;
let clinic;

beforeEach(async () => {
  booking = await createBooking(server);
  ({ worker, clinic } = booking);
});

describe('cancelling', () => {
  test.each([
    ['2027-02-11T10:00:00.000+09:00', 0],
    ['2027-02-11T10:00:00.001+09:00', 1],
  ])("a worker's cancellation at %s adds %i to the record", async (instant, expectedCount) => {
    server.setTime(instant);
    expect((await booking.cancelShift(worker)).body.status).toBe('cancelled_worker');
    expect(await getWorkerRecord(server.context.db, worker.userId)).toMatchObject({
      lateCancellationCount: expectedCount,
    });
  });

  test("a clinic's late cancellation stays off the worker's record", async () => {
    server.setTime('2027-02-12T09:59:00+09:00');
    expect((await booking.cancelShift(clinic)).body.status).toBe('cancelled_clinic');
    expect(await getWorkerRecord(server.context.db, worker.userId)).toMatchObject({
      lateCancellationCount: 0,
    });
  });

  test.each([
    ['worker', 'withdrawn'],
    ['clinic', 'declined'],
  ])(
    "the %s's cancellation reopens the posting and leaves the application %s",
    async (role, expectedStatus) => {
      await booking.cancelShift(booking[role]);
      expect(
        await server.runSql(
          'select postings.status as posting, applications.status as application from postings, applications',
        ),
      ).toEqual([{ posting: 'open', application: expectedStatus }]);
    },
  );

  test.each(['worker', 'clinic'])('the %s cannot cancel at the start', async (role) => {
    server.setTime(booking.posting.startsAt);
    expect(await booking.cancelShift(booking[role])).toMatchObject(
      buildRefusal(409, 'shift_started'),
    );
  });

  test('a blank reason is refused', async () => {
    expect(await booking.cancelShift(worker, '　')).toMatchObject(
      buildRefusal(422, 'invalid_input'),
    );
  });

  test('five cancellations at once notify the clinic once', async () => {
    expect(await sendConcurrently(5, () => booking.cancelShift(worker))).toEqual(
      Array(5).fill(200),
    );
    expect(await server.listNotificationTypes(clinic)).toEqual(['shift_cancelled']);
  });

  test('when both sides cancel at once, one is refused', async () => {
    expect(
      await sendConcurrently(2, (index) => booking.cancelShift([worker, clinic][index])),
    ).toEqual([200, 409]);
  });
});

describe('completing', () => {
  beforeEach(() => server.setTime(AFTER_SHIFT));

  test.each([
    [1800, buildHours('10:00', '12:30'), 4500],
    [1800, buildHours('10:00', '11:05'), 1950],
    [1000, buildHours('10:00', '11:01'), 1016],
    [1800, buildHours('１０：００', '13時', '３０'), 4500],
  ])('%i yen an hour for %j pays %i', async (wage, hours, pay) => {
    const { completeShift } = await createBooking(server, { posting: { wage } });
    expect((await completeShift(hours)).body).toMatchObject({
      status: 'completed',
      pay,
      payoutStatus: 'pending',
    });
  });

  test.each([
    [buildHours('10:00', '10:00'), 'actualEnd', 'end_not_after_start'],
    [buildHours('10:00', '11:00', 60), 'breakMinutes', 'break_too_long'],
    [buildHours('10:00', '20:01'), 'actualEnd', 'end_in_future'],
  ])('%j is refused on %s with %s', async (hours, field, code) => {
    expect(await booking.completeShift(hours)).toMatchObject({
      status: 422,
      body: { error: { fields: { [field]: { code } } } },
    });
  });

  test.each(['completeShift', 'recordNoShow', 'reportHours'])(
    '%s is refused before the start',
    async (call) => {
      server.setTime('2027-02-12T09:59:59+09:00');
      expect(await booking[call](buildHours('08:00', '09:00'))).toMatchObject(
        buildRefusal(409, 'shift_not_started'),
      );
    },
  );

  test('five equal completions at once notify the worker once', async () => {
    expect(await sendConcurrently(5, () => booking.completeShift(POSTED_HOURS))).toEqual(
      Array(5).fill(200),
    );
    expect(await server.listNotificationTypes(worker)).toEqual(['shift_completed']);
  });

  test('a second completion cannot change the hours', async () => {
    await booking.completeShift(POSTED_HOURS);
    expect(await booking.completeShift(buildHours('10:00', '11:00'))).toMatchObject(
      buildRefusal(409, 'shift_not_booked'),
    );
  });

  test('a repeated completion leaves a paid shift paid', async () => {
    await booking.completeShift(POSTED_HOURS);
    await server.runSql(`update shifts set payout_status = 'paid'`);
    expect((await booking.completeShift(POSTED_HOURS)).body.payoutStatus).toBe('paid');
  });

  test('of a completion and a no-show at once, one is refused', async () => {
    const calls = [() => booking.completeShift(POSTED_HOURS), booking.recordNoShow];
    expect(await sendConcurrently(2, (index) => calls[index]())).toEqual([200, 409]);
  });

  test('a no-show has no pay and goes on the record', async () => {
    expect((await booking.recordNoShow()).body).toMatchObject({ pay: null, payoutStatus: 'none' });
    expect(await getWorkerRecord(server.context.db, worker.userId)).toEqual({
      completedCount: 0,
      lateCancellationCount: 0,
      noShowCount: 1,
    });
  });

  describe('with a second shift from 13:00 at another clinic', () => {
    let nextBooking;

    beforeEach(async () => {
      nextBooking = await createBooking(server, {
        worker,
        posting: { start: '13:00', end: '15:00' },
      });
    });

    test('hours that touch are both paid', async () => {
      await booking.completeShift(buildHours('10:00', '13:20'));
      expect((await nextBooking.completeShift(buildHours('13:20', '15:00'))).body.pay).toBe(3000);
    });

    test('one shared minute is refused', async () => {
      await booking.completeShift(buildHours('10:00', '13:01'));
      expect(await nextBooking.completeShift(buildHours('13:00', '15:00'))).toMatchObject(
        buildRefusal(409, 'hours_overlap'),
      );
    });

    test('of overlapping hours confirmed at once, one is refused', async () => {
      const calls = [
        () => booking.completeShift(buildHours('10:00', '13:30')),
        () => nextBooking.completeShift(buildHours('13:00', '15:00')),
      ];
      expect(await sendConcurrently(2, (index) => calls[index]())).toEqual([200, 409]);
    });
  });
});

describe('access', () => {
  test.each([
    ['createClinic', 'POST', 'complete', POSTED_HOURS],
    ['createClinic', 'POST', 'no-show', undefined],
    ['createClinic', 'POST', 'cancel', { reason: 'Closed' }],
    ['createWorker', 'POST', 'cancel', { reason: 'Fever' }],
    ['createWorker', 'PUT', 'hour-report', POSTED_HOURS],
    ['createWorker', 'POST', 'objection', { note: 'I was there' }],
  ])(
    "an account from %s gets 404 for %s on another's %s",
    async (builder, method, action, body) => {
      const response = await server.request(
        await server[builder](),
        method,
        `/shifts/${booking.shift.id}/${action}`,
        body,
      );
      expect(response).toMatchObject(buildRefusal(404, 'not_found'));
    },
  );

  test('a worker cannot complete their own shift', async () => {
    const response = await server.request(
      worker,
      'POST',
      `/shifts/${booking.shift.id}/complete`,
      POSTED_HOURS,
    );
    expect(response).toMatchObject(buildRefusal(403, 'wrong_role'));
  });

  test('only the clinic sees that it has favourited the worker', async () => {
    await server.request(clinic, 'PUT', `/favourites/${worker.userId}`);
    expect((await booking.getShift(clinic)).isFavourite).toBe(true);
    expect((await booking.getShift(worker)).isFavourite).toBe(false);
  });
});
