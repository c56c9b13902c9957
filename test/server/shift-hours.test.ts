import { beforeEach, describe, expect, test } from 'vitest';
import {
  AFTER_SHIFT,
  buildCompletion,
  buildHours,
  createBooking,
  sendConcurrently,
} from '../support/shift-requests.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const POSTED_HOURS = buildHours('10:00', '13:00');
let booking;
let worker;
let clinic;

beforeEach(async () => {
  booking = await createBooking(server);
  ({ worker, clinic } = booking);
});

describe('hour reports and objections', () => {
  beforeEach(() => server.setTime(AFTER_SHIFT));

  test('the clinic sees the latest report', async () => {
    await booking.reportHours(POSTED_HOURS);
    await booking.reportHours(buildHours('10:00', '13:30', 10));
    expect((await booking.getShift()).hourReport).toEqual(buildHours('10:00', '13:30', 10));
  });

  test('a repeated report notifies the clinic once', async () => {
    await sendConcurrently(3, () => booking.reportHours(POSTED_HOURS));
    expect(await server.listNotificationTypes(clinic)).toEqual(['hours_reported']);
  });

  test.each([
    ['12:59', 200],
    ['13:00', 409],
  ])(
    'after a report until 13:00 and a confirmation until %s, an objection gets %i',
    async (end, status) => {
      await booking.reportHours(POSTED_HOURS);
      await booking.completeShift(buildHours('10:00', end));
      expect((await booking.raiseObjection('I left at 13:00')).status).toBe(status);
    },
  );

  test('a worker can object when the clinic confirmed before any report', async () => {
    await booking.completeShift(POSTED_HOURS);
    await booking.raiseObjection('I stayed until 13:30');
    expect(await booking.getShift()).toMatchObject({
      objectionNote: 'I stayed until 13:30',
      objectionResolvedAt: null,
    });
  });

  test('a repeated objection notifies the clinic once', async () => {
    await booking.recordNoShow();
    await sendConcurrently(3, () => booking.raiseObjection('I was there'));
    expect(await server.listNotificationTypes(clinic)).toEqual(['objection_raised']);
  });

  test("an objection is the clinic's to answer until it sends a change request", async () => {
    await booking.recordNoShow();
    await booking.raiseObjection('I was there');
    expect(await booking.countActionableShifts(clinic)).toBe(1);
    await booking.requestChange(buildCompletion('10:00', '13:00'));
    expect(await booking.countActionableShifts(clinic)).toBe(0);
  });

  test('an accepted change resolves the objection', async () => {
    await booking.recordNoShow();
    await booking.raiseObjection('I was there');
    await booking.applyChange(buildCompletion('10:00', '13:00'));
    expect((await booking.getShift()).objectionResolvedAt).toBe(
      new Date(AFTER_SHIFT).toISOString(),
    );
  });
});

describe('reminders', () => {
  async function listNotificationsAt(instant, account) {
    server.setTime(instant);
    await Promise.all([server.runSweeps(), server.runSweeps()]);
    await server.runSweeps();
    return server.listNotificationTypes(account);
  }

  test.each([
    ['2027-02-10T18:00:00+09:00', []],
    ['2027-02-11T17:59:59+09:00', []],
    ['2027-02-11T18:00:00+09:00', ['shift_reminder']],
    ['2027-02-12T00:00:00+09:00', []],
  ])('sweeps at %s send the worker %j', async (instant, expectedTypes) => {
    expect(await listNotificationsAt(instant, worker)).toEqual(expectedTypes);
  });

  test.each([
    ['2027-02-12T13:59:59+09:00', []],
    ['2027-02-12T14:00:00+09:00', ['confirmation_reminder']],
  ])('sweeps at %s send the clinic %j', async (instant, expectedTypes) => {
    expect(await listNotificationsAt(instant, clinic)).toEqual(expectedTypes);
  });

  test('a cancelled shift sends no reminder', async () => {
    await booking.cancelShift(worker);
    expect(await listNotificationsAt('2027-02-11T18:00:00+09:00', worker)).toEqual([]);
  });

  test('a shift booked that evening sends no reminder', async () => {
    server.setTime('2027-02-11T19:00:00+09:00');
    const lateBooking = await createBooking(server);
    expect(await listNotificationsAt('2027-02-11T19:01:00+09:00', lateBooking.worker)).toEqual([]);
  });
});
