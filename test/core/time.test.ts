import { getHolidayName } from '@inlay/core/rules/holidays';
import {
  addDaysToDate,
  addMonthsToMonth,
  DAY_MS,
  getJapanDate,
  getJapanTime,
  getMonthOfDate,
  getWeekday,
  hasOverlap,
  listMonthDates,
  toInstant,
} from '@inlay/core/rules/time';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

describe.each(['UTC', 'America/Los_Angeles', 'Asia/Tokyo', 'America/Santiago'])(
  'with TZ=%s',
  (timeZone) => {
    beforeAll(() => void vi.stubEnv('TZ', timeZone));
    afterAll(() => vi.unstubAllEnvs());

    test('the date changes at midnight in Japan', () => {
      expect(getJapanDate(new Date('2027-02-11T14:59:59Z'))).toBe('2027-02-11');
      expect(getJapanDate(new Date('2027-02-11T15:00:00Z'))).toBe('2027-02-12');
    });

    test('toInstant agrees with the ISO parser', () => {
      const range = {
        min: new Date('2000-01-01'),
        max: new Date('2099-12-31'),
        noInvalidDate: true,
      };
      fc.assert(
        fc.property(fc.date(range), (instant) => {
          const [date, time] = [getJapanDate(instant), getJapanTime(instant)];
          expect(toInstant(date, time)).toEqual(new Date(`${date}T${time}+09:00`));
        }),
      );
    });

    test('12 February 2027 is a Friday', () => {
      expect(getWeekday('2027-02-12')).toBe(5);
    });

    test('adding days agrees with instant arithmetic across daylight saving changes', () => {
      fc.assert(
        fc.property(fc.integer({ min: -800, max: 800 }), (dayCount) => {
          const expected = getJapanDate(
            new Date(toInstant('2027-02-12', '00:00').getTime() + dayCount * DAY_MS),
          );
          expect(addDaysToDate('2027-02-12', dayCount)).toBe(expected);
        }),
      );
    });

    test('February follows 31 January and precedes 31 March', () => {
      expect(addMonthsToMonth(getMonthOfDate('2027-01-31'), 1)).toBe('2027-02');
      expect(addMonthsToMonth(getMonthOfDate('2027-03-31'), -1)).toBe('2027-02');
    });

    test('February has 29 days in a leap year', () => {
      expect(listMonthDates('2028-02').at(-1)).toBe('2028-02-29');
    });
  },
);

test.each([
  ['touching', '2027-02-12', '13:00', '14:00', false],
  ['one minute shared', '2027-02-12', '12:59', '14:00', true],
  ['contained', '2027-02-12', '11:00', '12:00', true],
  ['another day', '2027-02-13', '10:00', '13:00', false],
])('overlap with 10:00-13:00: %s', (_name, date, start, end, expected) => {
  expect(
    hasOverlap({ date: '2027-02-12', start: '10:00', end: '13:00' }, { date, start, end }),
  ).toBe(expected);
});

test('a public holiday is named in both languages', () => {
  expect(getHolidayName('2027-02-11', 'ja')).toBe('建国記念の日');
  expect(getHolidayName('2027-02-11', 'en')).toBe('National Foundation Day');
});
