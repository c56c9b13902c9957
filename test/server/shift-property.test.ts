import { SHIFT_STATUSES } from '@inlay/core/rules/enums';
import { isOnWorkerRecord } from '@inlay/core/rules/shift-outcomes';
import { listShiftActions, SHIFT_TRANSITIONS } from '@inlay/core/rules/shifts';
import { DAY_MS, HOUR_MS } from '@inlay/core/rules/time';
import { listBrokenRules } from '@inlay/dev/invariants';
import { getWorkerRecord } from '@inlay/server/shifts/record';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildHours, createBooking } from '../support/shift-requests.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const MISSING_RECORD = { id: '00000000-0000-4000-8000-000000000000' };
const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 12);
const STEP_COUNT = 60;
const TIMEOUT_PER_RUN_MS = 20_000;

// Adjacent shifts, so that actual hours can overlap although the posted ones do not.
const POSTINGS = [
  { date: '2027-02-05', start: '10:00', end: '12:00' },
  { date: '2027-02-05', start: '12:00', end: '14:00', wage: 1001 },
  { date: '2027-02-05', start: '14:00', end: '16:00', wage: 2333 },
  { date: '2027-02-05', start: '17:00', end: '19:00' },
  { date: '2027-02-06', start: '12:00', end: '14:00' },
];

/** Refusals that depend on the input or on other shifts, which the transition table does not see. */
const INPUT_REFUSALS = [
  'end_in_future',
  'hours_overlap',
  'change_is_empty',
  'headcount_exceeded',
  'shift_not_started',
];

function getHours({ posting }, { overtimeMinutes, breakMinutes }) {
  return buildHours(posting.start, posting.end.replace(/00$/, overtimeMinutes), breakMinutes);
}

function sendReview(account, shift, { stars }) {
  return server.request(account, 'POST', '/reviews', {
    shiftId: shift.id,
    stars,
    text: 'Thank you',
  });
}

function answerOffer(account, shift, answer) {
  return server.request(account, 'POST', `/offers/${(shift.offer ?? MISSING_RECORD).id}/${answer}`);
}

const ACTIONS = {
  cancelAsWorker: (booking) => booking.cancelShift(booking.worker),
  cancelAsClinic: (booking) => booking.cancelShift(booking.clinic),
  reportHours: (booking, _shift, step) => booking.reportHours(getHours(booking, step)),
  complete: (booking, _shift, step) => booking.completeShift(getHours(booking, step)),
  recordNoShow: (booking) => booking.recordNoShow(),
  raiseObjection: (booking) => booking.raiseObjection('I worked longer'),
  requestChange: (booking, _shift, step) =>
    booking.requestChange({ status: step.proposedStatus, ...getHours(booking, step) }),
  acceptChange: (booking, shift) => booking.acceptChange(shift.changeRequest ?? MISSING_RECORD),
  requestCorrection: (booking, shift) =>
    booking.requestCorrection(shift.changeRequest ?? MISSING_RECORD, 'Wrong hours'),
  closeChange: (booking, shift) => booking.closeChange(shift.changeRequest ?? MISSING_RECORD),
  reviewAsWorker: ({ worker }, shift, step) => sendReview(worker, shift, step),
  reviewAsClinic: ({ clinic }, shift, step) => sendReview(clinic, shift, step),
  sendOffer: ({ clinic }, { workerId }) =>
    server.request(clinic, 'POST', '/offers', { workerId, type: 'part_time', note: 'Join us' }),
  declineOffer: ({ worker }, shift) => answerOffer(worker, shift, 'decline'),
  withdrawOffer: ({ clinic }, shift) => answerOffer(clinic, shift, 'withdraw'),
  async bookReplacement({ clinic, posting }) {
    const application = await server.request(await server.createWorker(), 'POST', '/applications', {
      postingId: posting.id,
    });
    if (application.status !== 200) return application;
    return server.request(clinic, 'POST', `/applications/${application.body.id}/accept`);
  },
  async markPaid(_booking, shift) {
    const rows = await server.runSql(
      `update shifts set payout_status = 'paid' where id = $1 and payout_status = 'pending' returning id`,
      [shift.id],
    );
    return { status: rows.length === 1 ? 200 : 409 };
  },
};

const steps = fc.record({
  shiftIndex: fc.nat(POSTINGS.length - 1),
  actionIndex: fc.nat(10_000),
  isPlausible: fc.constantFrom(true, true, true, false),
  sendCount: fc.constantFrom(1, 1, 2),
  elapsedMs: fc.oneof(
    { weight: 100, arbitrary: fc.constantFrom(0, HOUR_MS, 5 * HOUR_MS) },
    { weight: 1, arbitrary: fc.constant(14 * DAY_MS) },
  ),
  overtimeMinutes: fc.constantFrom('00', '00', '01', '25'),
  breakMinutes: fc.nat(45),
  proposedStatus: fc.oneof(fc.constant('completed'), fc.constantFrom(...SHIFT_STATUSES.slice(1))),
  stars: fc.integer({ min: 1, max: 5 }),
});

function listAllowedActions(shift) {
  const now = server.context.clock.now();
  return ['worker', 'clinic'].flatMap((role) => listShiftActions(shift, role, now));
}

/** Uniformly random actions are nearly all refused, so most steps pick among these. */
function listPlausibleActions(shift) {
  const allowedActions = listAllowedActions(shift);
  return [
    ...allowedActions,
    ...(allowedActions.includes('complete') ? ['complete', 'complete'] : []),
    ...(shift.status === 'completed' ? ['reviewAsWorker', 'reviewAsClinic', 'markPaid'] : []),
    ...(shift.cancelledAt ? ['bookReplacement'] : []),
    ...(shift.canOffer ? ['sendOffer'] : []),
    ...(shift.offer?.state === 'sent' ? ['declineOffer', 'withdrawOffer'] : []),
  ];
}

/** Runs one step, checks the server against the transition table, and returns the action if it succeeded. */
async function runStep(booking, step) {
  const shift = await booking.getShift();
  const candidates = step.isPlausible ? listPlausibleActions(shift) : Object.keys(ACTIONS);
  const action = candidates[step.actionIndex % candidates.length];
  const responses = await Promise.all(
    Array.from({ length: step.sendCount }, () => ACTIONS[action](booking, shift, step)),
  );
  const hasSucceeded = responses.some(({ status }) => status === 200);

  for (const { status } of responses) expect([200, 404, 409, 422], action).toContain(status);
  if (listAllowedActions(shift).includes(action)) {
    if (!hasSucceeded) expect(INPUT_REFUSALS, action).toContain(responses[0].body.error.code);
  } else if (action in SHIFT_TRANSITIONS) {
    expect(await booking.getShift(), `forbidden ${action}`).toEqual(shift);
  }
  if (action === 'sendOffer' && shift.offer?.state !== 'sent')
    expect(hasSucceeded, 'canOffer').toBe(shift.canOffer);
  return hasSucceeded ? action : null;
}

test(
  'every rule holds after each of a random sequence of actions',
  { timeout: RUN_COUNT * TIMEOUT_PER_RUN_MS },
  async () => {
    const succeededActions = new Set();
    const sequences = fc.noBias(fc.array(steps, { minLength: STEP_COUNT, maxLength: STEP_COUNT }));
    const property = fc.asyncProperty(sequences, async (sequence) => {
      await server.resetState();
      const [worker, clinic] = [await server.createWorker(), await server.createClinic()];
      const bookings = await Promise.all(
        POSTINGS.map((posting) => createBooking(server, { worker, clinic, posting })),
      );

      for (const step of sequence) {
        succeededActions.add(await runStep(bookings[step.shiftIndex], step));
        expect(await listBrokenRules(server.context)).toEqual([]);
        server.setTime(new Date(server.context.clock.now().getTime() + step.elapsedMs));
      }

      const record = await getWorkerRecord(server.context.db, worker.userId);
      const { items: shifts } = (await server.request(worker, 'GET', '/shifts')).body;
      expect(record.lateCancellationCount + record.noShowCount).toBe(
        shifts.filter(isOnWorkerRecord).length,
      );
    });
    await fc.assert(property, { numRuns: RUN_COUNT, endOnFailure: true });

    const unreachedActions = Object.keys(ACTIONS).filter((action) => !succeededActions.has(action));
    expect(unreachedActions, 'actions that never succeeded').toEqual([]);
  },
);
