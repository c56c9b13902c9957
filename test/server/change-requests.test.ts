import { eraseShiftData } from '@inlay/server/shifts/erasure';
import { correctShift } from '@inlay/server/shifts/outcome';
import { getWorkerRecord } from '@inlay/server/shifts/record';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  AFTER_SHIFT,
  buildCompletion,
  buildHours,
  createBooking,
  sendConcurrently,
} from '../support/shift-requests.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const CLINIC_CANCELLATION = { status: 'cancelled_clinic', cancelReason: 'We closed that day' };
const COMPLETION = buildCompletion('10:00', '13:00', 0);
let booking;
let worker;
let clinic;

beforeEach(async () => {
  booking = await createBooking(server);
  ({ worker, clinic } = booking);
});

function runTransaction(callback) {
  return server.context.db.transaction().execute(callback);
}

function correctAsOperator(outcome) {
  return runTransaction((trx) =>
    correctShift(trx, booking.shift.id, outcome, server.context.clock.now()),
  );
}

test('a booked shift takes no change request', async () => {
  expect(await booking.requestChange(CLINIC_CANCELLATION)).toMatchObject(
    buildRefusal(409, 'shift_not_finished'),
  );
});

test('an early cancellation stays off the record when its reason changes later', async () => {
  await booking.cancelShift(worker);
  server.setTime(AFTER_SHIFT);
  expect(
    (await booking.applyChange({ status: 'cancelled_worker', cancelReason: 'Exam' })).status,
  ).toBe(200);
  expect((await getWorkerRecord(server.context.db, worker.userId)).lateCancellationCount).toBe(0);
});

describe("after the worker's late cancellation", () => {
  beforeEach(async () => {
    server.setTime('2027-02-12T07:00:00+09:00');
    await booking.cancelShift(worker, 'Fever');
  });

  test.each([{ status: 'booked' }, { status: 'completed' }])(
    'the proposal %j is refused',
    async (proposed) => {
      expect(await booking.requestChange(proposed)).toMatchObject(
        buildRefusal(422, 'invalid_input'),
      );
    },
  );

  test('a proposal equal to the record is refused', async () => {
    expect(
      await booking.requestChange({ status: 'cancelled_worker', cancelReason: 'Fever' }),
    ).toMatchObject(buildRefusal(422, 'change_is_empty'));
  });

  test('a no-show cannot be proposed before the start', async () => {
    expect(await booking.requestChange({ status: 'no_show' })).toMatchObject(
      buildRefusal(409, 'shift_not_started'),
    );
  });

  test('of four requests at once, one is stored', async () => {
    expect(await sendConcurrently(4, () => booking.requestChange(CLINIC_CANCELLATION))).toEqual([
      200, 409, 409, 409,
    ]);
    expect(await server.listNotificationTypes(worker)).toEqual(['change_requested']);
  });

  test('a change to completed is refused once another worker has the seat', async () => {
    await server.createShift(await server.createWorker(), booking.posting);
    server.setTime(AFTER_SHIFT);
    expect(await booking.requestChange(COMPLETION)).toMatchObject(
      buildRefusal(409, 'headcount_exceeded'),
    );
  });

  test('a change to completed is checked for overlap again on acceptance', async () => {
    server.setTime(AFTER_SHIFT);
    const { body: request } = await booking.requestChange(COMPLETION);
    await createBooking(server, { worker, posting: { start: '12:00', end: '14:00' } });
    expect(await booking.acceptChange(request)).toMatchObject(buildRefusal(409, 'overlap'));
  });

  describe('and a second booking of the same application', () => {
    beforeEach(async () => {
      await server.request(worker, 'POST', '/applications', { postingId: booking.posting.id });
      await server.request(clinic, 'POST', `/applications/${booking.shift.applicationId}/accept`);
    });

    test('changing the first cancellation leaves the application accepted', async () => {
      await booking.applyChange(CLINIC_CANCELLATION);
      expect(await server.runSql('select status from applications')).toEqual([
        { status: 'accepted' },
      ]);
    });

    test('the first shift cannot become a no-show', async () => {
      server.setTime(AFTER_SHIFT);
      expect(await booking.requestChange({ status: 'no_show' })).toMatchObject(
        buildRefusal(409, 'shift_rebooked'),
      );
    });
  });

  describe('and a pending request', () => {
    let request;

    beforeEach(async () => {
      request = (await booking.requestChange(CLINIC_CANCELLATION)).body;
    });

    test('the shift is unchanged and carries the request', async () => {
      expect(await booking.getShift(worker)).toMatchObject({
        status: 'cancelled_worker',
        changeRequest: request,
      });
    });

    test('accepting applies it and clears the record', async () => {
      await booking.acceptChange(request);
      expect(await booking.getShift()).toMatchObject({
        ...CLINIC_CANCELLATION,
        changeRequest: { state: 'accepted' },
      });
      expect((await getWorkerRecord(server.context.db, worker.userId)).lateCancellationCount).toBe(
        0,
      );
    });

    test('four acceptances at once take effect once', async () => {
      expect(await sendConcurrently(4, () => booking.acceptChange(request))).toEqual(
        Array(4).fill(200),
      );
      expect(await server.listNotificationTypes(clinic)).toEqual([
        'shift_cancelled',
        'change_accepted',
      ]);
    });

    test('of an acceptance and a correction at once, one is refused', async () => {
      const calls = [booking.acceptChange, booking.requestCorrection];
      expect(await sendConcurrently(2, (index) => calls[index](request, 'Wrong day'))).toEqual([
        200, 409,
      ]);
    });

    test('a correction needs a note', async () => {
      expect(await booking.requestCorrection(request, ' \n')).toMatchObject(
        buildRefusal(422, 'invalid_input'),
      );
    });

    test('accepting a replaced request does not apply the new one', async () => {
      await booking.requestCorrection(request, 'Wrong reason');
      await booking.requestChange({ ...CLINIC_CANCELLATION, cancelReason: 'Power cut' });
      expect(await booking.acceptChange(request)).toMatchObject(
        buildRefusal(409, 'change_already_answered'),
      );
      expect((await booking.getShift()).changeRequest.state).toBe('pending');
    });

    test("a returned request is the clinic's to answer until it closes it", async () => {
      await booking.requestCorrection(request, 'Wrong reason');
      expect(await booking.countActionableShifts(clinic)).toBe(1);
      await booking.closeChange(request);
      expect(await booking.countActionableShifts(clinic)).toBe(0);
    });

    test('another worker cannot answer it', async () => {
      const response = await server.request(
        await server.createWorker(),
        'POST',
        `/change-requests/${request.id}/accept`,
      );
      expect(response).toMatchObject(buildRefusal(404, 'not_found'));
    });

    test('the clinic cannot accept it', async () => {
      const response = await server.request(
        clinic,
        'POST',
        `/change-requests/${request.id}/accept`,
      );
      expect(response).toMatchObject(buildRefusal(403, 'wrong_role'));
    });

    test("it cannot be accepted after the operator's correction", async () => {
      await correctAsOperator({ status: 'cancelled_clinic', cancelReason: 'Agreed by phone' });
      expect(await booking.acceptChange(request)).toMatchObject(
        buildRefusal(409, 'change_already_answered'),
      );
    });

    test("erasing the worker's data removes every reason and note", async () => {
      await booking.requestCorrection(request, 'Wrong reason');
      await runTransaction((trx) => eraseShiftData(trx, worker));
      expect(await booking.getShift()).toMatchObject({
        cancelReason: null,
        changeRequest: { workerNote: null, proposed: { cancelReason: null } },
      });
    });
  });
});

describe('after a completion worth 5,400 yen', () => {
  beforeEach(async () => {
    server.setTime(AFTER_SHIFT);
    await booking.completeShift(buildHours('10:00', '13:00'));
  });

  test('a change to a no-show removes the pay', async () => {
    await booking.applyChange({ status: 'no_show' });
    expect(await booking.getShift()).toMatchObject({
      actualStart: null,
      pay: null,
      payoutStatus: 'none',
    });
  });

  test.each([
    ['a rise', ['13:30'], { pay: 6300, payoutStatus: 'pending' }],
    ['a fall', ['12:00'], { pay: 3600, payoutStatus: 'paid' }],
    ['a rise and then a fall', ['13:30', '12:00'], { pay: 3600, payoutStatus: 'paid' }],
  ])('%s after payout keeps the amount paid', async (_name, ends, expected) => {
    await server.runSql(`update shifts set payout_status = 'paid'`);
    for (const end of ends) await booking.applyChange(buildCompletion('10:00', end));
    expect(await booking.getShift()).toMatchObject({ ...expected, paidAmount: 5400 });
  });

  test('a review counts only while its shift is completed', async () => {
    await server.request(clinic, 'POST', '/reviews', {
      shiftId: booking.shift.id,
      stars: 4,
      text: 'Thank you',
    });
    await booking.applyChange({ status: 'no_show' });
    expect((await booking.getShift()).worker).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
    await booking.applyChange(COMPLETION);
    expect((await booking.getShift()).worker).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  });

  test('a former worker is sent no request', async () => {
    await server.runSql('update worker_profiles set display_name = null');
    expect(await booking.requestChange({ status: 'no_show' })).toMatchObject(
      buildRefusal(409, 'change_unanswerable'),
    );
  });

  test('the operator resolves an objection by upholding the record', async () => {
    await booking.raiseObjection('I stayed longer');
    await correctAsOperator(COMPLETION);
    expect(await booking.getShift()).toMatchObject({
      pay: 5400,
      objectionResolvedAt: expect.any(String),
    });
  });
});

describe('a proposal that leaves fields out', () => {
  test.each([
    [{ status: 'cancelled_clinic' }, { status: 'cancelled_clinic', cancelReason: 'Fever' }],
    [{ cancelReason: 'Exam' }, { status: 'cancelled_worker', cancelReason: 'Exam' }],
    [{ cancelReason: null }, { status: 'cancelled_worker', cancelReason: null }],
    [{ status: 'no_show' }, { status: 'no_show', cancelReason: null }],
  ])('%j on a cancelled shift gives %j', async (proposed, expected) => {
    await booking.cancelShift(worker, 'Fever');
    server.setTime(AFTER_SHIFT);
    await booking.applyChange(proposed);
    expect(await booking.getShift()).toMatchObject(expected);
  });

  test('times alone change a completed shift', async () => {
    server.setTime(AFTER_SHIFT);
    await booking.completeShift(COMPLETION);
    await booking.applyChange(buildHours('10:00', '12:30'));
    expect(await booking.getShift()).toMatchObject({ status: 'completed', pay: 4500 });
  });

  test('a completion still needs both times', async () => {
    server.setTime(AFTER_SHIFT);
    await booking.recordNoShow();
    const { body } = await booking.requestChange({ status: 'completed', actualStart: '10:00' });
    expect(body.error.fields).toEqual({ 'proposed.actualEnd': { code: 'required' } });
  });
});
