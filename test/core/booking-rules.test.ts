import { getApplicationExpiry, listApplicationActions } from '@inlay/core/rules/applications';
import { getDistanceKm, isInJapan } from '@inlay/core/rules/geo';
import { calculatePay } from '@inlay/core/rules/pay';
import { findScheduleViolation, listPostingActions } from '@inlay/core/rules/postings';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  [1800, '11:30', 0, 4500],
  [1800, '10:05', 0, 1950],
  [1000, '10:01', 0, 1016],
  [2000, '18:00', 60, 16_000],
])(
  'pay at %i yen from 09:00 to %s with a %i minute break is %i',
  (wage, end, breakMinutes, expected) => {
    expect(calculatePay(wage, { start: '09:00', end, breakMinutes })).toBe(expected);
  },
);

test('pay equals exact integer division for any wage and break', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 20_000 }), fc.nat(1199), (wage, breakMinutes) => {
      const expected = Number((BigInt(wage) * BigInt(1200 - breakMinutes)) / 60n);
      expect(calculatePay(wage, { start: '01:00', end: '21:00', breakMinutes })).toBe(expected);
    }),
  );
});

test.each([
  ['2027-02-11', '23:00', 'date_in_past'],
  ['2027-02-12', '00:59', 'start_too_soon'],
  ['2027-02-12', '01:00', null],
  ['2028-02-12', '09:00', null],
  ['2028-02-13', '09:00', 'date_too_far'],
])('at 00:30 on 12 February in Japan, %s %s gives %s', (date, start, expected) => {
  expect(findScheduleViolation({ date, start }, new Date('2027-02-11T15:30Z'))).toBe(expected);
});

test.each([
  ['06:59', '07:00'],
  ['07:00', '09:00'],
])('an application made at %s for 09:00 expires at %s', (appliedAt, expected) => {
  const expiry = getApplicationExpiry(
    { date: '2027-02-12', start: '09:00' },
    new Date(`2027-02-12T${appliedAt}+09:00`),
  );
  expect(expiry).toEqual(new Date(`2027-02-12T${expected}+09:00`));
});

test.each([
  ['clinic', '06:59', ['accept', 'decline']],
  ['worker', '06:59', ['withdraw']],
  ['clinic', '07:00', []],
])('a %s at %s can %j an application that expires at 07:00', (actor, time, expected) => {
  const application = { status: 'applied', expiresAt: '2027-02-12T07:00+09:00' };
  expect(listApplicationActions(application, actor, new Date(`2027-02-12T${time}+09:00`))).toEqual(
    expected,
  );
});

test.each([
  ['open', 0, '08:59', ['edit', 'close', 'cancel']],
  ['open', 1, '08:59', ['close', 'cancel']],
  ['closed', 1, '08:59', ['cancel']],
  ['cancelled', 0, '08:59', []],
  ['filled', 1, '09:00', []],
])(
  'a %s 09:00 posting with %i applications at %s allows %j',
  (status, applicationCount, time, expected) => {
    const posting = { status, applicationCount, date: '2027-02-12', start: '09:00' };
    expect(listPostingActions(posting, new Date(`2027-02-12T${time}+09:00`))).toEqual(expected);
  },
);

test('one degree of latitude is 111.195 km', () => {
  expect(getDistanceKm({ lat: 35, lng: 139 }, { lat: 36, lng: 139 })).toBeCloseTo(111.195, 3);
});

test.each([
  ['Wakkanai', 45.41, 141.67, true],
  ['Yonaguni', 24.47, 123.0, true],
  ['Chichijima', 27.09, 142.19, true],
  ['Tsushima', 34.65, 129.46, true],
  ['Seoul', 37.57, 126.98, false],
  ['Busan', 35.18, 129.08, false],
  ['Vladivostok', 43.12, 131.89, false],
])('isInJapan for %s', (_name, lat, lng, expected) => {
  expect(isInJapan({ lat, lng })).toBe(expected);
});
