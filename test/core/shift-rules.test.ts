import { shiftOutcomeInput } from '@inlay/core/api/shift-outcomes';
import {
  calculateOutcomePay,
  hasOutcome,
  isLateCancellation,
  resolveOutcome,
} from '@inlay/core/rules/shift-outcomes';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const SCHEDULE = { date: '2027-03-01', start: '00:30' };
const START_MS = Date.parse('2027-02-28T15:30:00Z');

function formatMinuteOfDay(minute) {
  return new Date(minute * 60_000).toISOString().slice(11, 16);
}

const periods = fc.record({ start: fc.nat(1439), end: fc.nat(1439), breakMinutes: fc.nat(120) });
const validPeriods = periods.filter(({ start, end, breakMinutes }) => end - start > breakMinutes);

function parseCompletion({ start, end, breakMinutes }) {
  return shiftOutcomeInput.safeParse({
    status: 'completed',
    actualStart: formatMinuteOfDay(start),
    actualEnd: formatMinuteOfDay(end),
    breakMinutes,
  });
}

test('a completion is valid exactly when at least one minute was worked', () => {
  fc.assert(
    fc.property(periods, (period) => {
      expect(parseCompletion(period).success).toBe(period.end - period.start > period.breakMinutes);
    }),
  );
});

test("an outcome's pay equals exact integer arithmetic", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 20_000 }), validPeriods, (wage, period) => {
      const minutes = period.end - period.start - period.breakMinutes;
      const expectedPay = Number((BigInt(wage) * BigInt(minutes)) / 60n);
      expect(calculateOutcomePay(wage, parseCompletion(period).data)).toBe(expectedPay);
    }),
  );
});

test('a shift has the outcome that was applied to it', () => {
  fc.assert(
    fc.property(validPeriods, (period) => {
      const outcome = parseCompletion(period).data;
      const shift = resolveOutcome({ wage: 1800, cancelledAt: null }, outcome, new Date(START_MS));
      expect(hasOutcome(shift, outcome)).toBe(true);
    }),
  );
});

test('a cancellation is late exactly when it gives less than 24 hours of notice', () => {
  fc.assert(
    fc.property(fc.integer(), (extraNoticeMs) => {
      const cancelledAt = new Date(START_MS - 86_400_000 - extraNoticeMs);
      expect(isLateCancellation(SCHEDULE, cancelledAt)).toBe(extraNoticeMs < 0);
    }),
    { examples: [[-1], [0], [1]] },
  );
});

test('a proposed cancellation drops times and a blank reason', () => {
  const input = {
    status: 'cancelled_clinic',
    cancelReason: ' ',
    actualStart: '10:00',
    actualEnd: null,
  };
  expect(shiftOutcomeInput.parse(input)).toEqual({
    status: 'cancelled_clinic',
    cancelReason: null,
  });
});
