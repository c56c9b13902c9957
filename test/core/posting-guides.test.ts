import { createPostingsEndpoint } from '@inlay/core/api/postings';
import { toFieldErrors, validateInput } from '@inlay/core/errors/field-errors';
import { getApplicationExpiry, getExpiryReminderTime } from '@inlay/core/rules/applications';
import { getLegalBreakMinutes, isBreakLegal } from '@inlay/core/rules/breaks';
import { discloseMedianWage } from '@inlay/core/rules/market';
import { getMinimumWage } from '@inlay/core/rules/minimum-wages';
import {
  calculateTotalCost,
  findScheduleViolation,
  suggestSameDayRange,
  WAGE_RANGE,
} from '@inlay/core/rules/postings';
import { PREFECTURE_CODES } from '@inlay/core/rules/prefectures';
import { getDurationMinutes, getJapanTime, toInstant } from '@inlay/core/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const DATE = '2027-02-12';
const instantOnDate = fc
  .nat(86_399_999)
  .map((offsetMs) => new Date(toInstant(DATE, '00:00').getTime() + offsetMs));
const timeOfDay = instantOnDate.map(getJapanTime);

test.each([
  ['15:00', 0],
  ['15:01', 45],
  ['17:45', 45],
  ['17:46', 60],
])('the legal break from 09:00 to %s is %i minutes', (end, expected) => {
  expect(getLegalBreakMinutes({ start: '09:00', end })).toBe(expected);
});

test('the suggested break is legal for any times', () => {
  fc.assert(
    fc.property(timeOfDay, timeOfDay, (start, end) => {
      expect(isBreakLegal({ start, end, breakMinutes: getLegalBreakMinutes({ start, end }) })).toBe(
        true,
      );
    }),
  );
});

test.each([
  [1, { yen: 1131, effectiveFrom: '2026-10-01' }],
  [13, { yen: 1280, effectiveFrom: '2026-10-01' }],
  [47, { yen: 1086, effectiveFrom: '2026-12-02' }],
])('the minimum wage of prefecture %i is %j', (prefecture, expected) => {
  expect(getMinimumWage(prefecture)).toEqual(expected);
});

test('every prefecture has a minimum above the lowest wage that can be posted', () => {
  const lowestMinimum = Math.min(...PREFECTURE_CODES.map((code) => getMinimumWage(code).yen));
  expect(lowestMinimum).toBeGreaterThan(WAGE_RANGE.min);
});

test('the median of a histogram equals the median of its expanded list', () => {
  const bucket = fc.record({
    desiredWage: fc.integer(WAGE_RANGE),
    workerCount: fc.integer({ min: 1, max: 4 }),
  });
  fc.assert(
    fc.property(fc.array(bucket, { minLength: 5 }), (buckets) => {
      const wages = buckets
        .flatMap(({ desiredWage, workerCount }) => Array(workerCount).fill(desiredWage))
        .sort((first, second) => first - second);
      const middleIndex = Math.floor(wages.length / 2);
      const expected = Math.round((wages[middleIndex] + wages.at(-middleIndex - 1)) / 2);
      expect(discloseMedianWage(buckets)).toBe(expected);
    }),
  );
});

test('the total cost rounds each shift down before adding', () => {
  const terms = { start: '09:00', end: '10:01', breakMinutes: 0, wage: 1000, headcount: 2 };
  expect(calculateTotalCost(terms, 3)).toBe(1016 * 6);
});

test.each([
  ['08:42', { start: '09:20', end: '13:00' }],
  ['12:00', { start: '12:35', end: '13:35' }],
  ['22:25', null],
])('at %s the suggestion for a shift ending at 13:00 is %j', (time, expected) => {
  expect(suggestSameDayRange('13:00', toInstant(DATE, time))).toEqual(expected);
});

test('a suggested range can still be posted 5 minutes later', () => {
  fc.assert(
    fc.property(instantOnDate, timeOfDay, (now, end) => {
      const range = suggestSameDayRange(end, now);
      fc.pre(range !== null);
      const submittedAt = new Date(now.getTime() + 5 * 60_000);
      expect(findScheduleViolation({ date: DATE, ...range }, submittedAt)).toBeNull();
      expect(getDurationMinutes(range)).toBeGreaterThanOrEqual(60);
    }),
  );
});

test.each([
  ['14:00', '2027-02-10T12:00', '2027-02-12T10:00'],
  ['09:00', '2027-02-10T12:00', '2027-02-11T18:00'],
  ['09:00', '2027-02-11T21:00', '2027-02-12T06:30'],
  ['09:00', '2027-02-12T07:35', '2027-02-12T08:30'],
  ['09:00', '2027-02-12T08:40', null],
])('for a %s start and an application at %s, the reminder is at %s', (start, applied, expected) => {
  const appliedAt = new Date(`${applied}+09:00`);
  const expiresAt = getApplicationExpiry({ date: DATE, start }, appliedAt);
  expect(getExpiryReminderTime(expiresAt, appliedAt)).toEqual(
    expected && new Date(`${expected}+09:00`),
  );
});

test('a short shift is reported even while other fields are missing', () => {
  const draft = {
    role: 'hygienist',
    dates: [],
    start: '09:00',
    end: '09:45',
    wage: '',
    headcount: 1,
    duties: '',
  };
  expect(toFieldErrors(validateInput(createPostingsEndpoint.body, draft).error)).toEqual({
    dates: { code: 'required' },
    end: { code: 'shift_too_short' },
    wage: { code: 'required' },
  });
});

test('the posting schema refuses malformed bodies without throwing', () => {
  const part = fc.oneof(fc.jsonValue(), timeOfDay);
  const period = fc.record({ start: part, end: part, breakMinutes: part }, { requiredKeys: [] });
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), period), (body) => {
      expect(createPostingsEndpoint.body.safeParse(body).success).toBe(false);
    }),
  );
});
