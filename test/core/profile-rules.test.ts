import { parseLicenceNumber } from '@inlay/core/input/licence-number';
import { WAGE_RANGE } from '@inlay/core/rules/postings';
import { canReviewShift, getReviewDaysLeft, getReviewDeadline } from '@inlay/core/rules/reviews';
import { DAY_MS } from '@inlay/core/rules/time';
import { calculateWageSuggestion } from '@inlay/core/rules/wage-suggestion';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

describe('the review window', () => {
  const shift = { date: '2027-02-01', end: '13:00', status: 'completed', hasReviewed: false };

  test.each([
    ['2027-02-01T12:00:00+09:00', 14],
    ['2027-02-14T13:00:00+09:00', 1],
    ['2027-02-15T12:59:59.999+09:00', 1],
    ['2027-02-15T13:00:00+09:00', 0],
  ])('at %s has %i days left', (instant, expected) => {
    expect(getReviewDaysLeft(shift, new Date(instant))).toBe(expected);
  });

  test('has days left exactly while a review is allowed', () => {
    fc.assert(
      fc.property(fc.integer({ min: -20 * DAY_MS, max: 20 * DAY_MS }), (offsetMs) => {
        const now = new Date(getReviewDeadline(shift).getTime() + offsetMs);
        expect(getReviewDaysLeft(shift, now) > 0).toBe(canReviewShift(shift, now));
      }),
    );
  });
});

describe('the wage suggestion', () => {
  const factorsArbitrary = fc.record({
    medianWage: fc.integer(WAGE_RANGE),
    completedShiftCount: fc.nat(60),
    ratingAvg: fc.double({ min: 1, max: 5, noNaN: true }),
    ratingCount: fc.nat(10),
  });

  test.each([
    [0, 0, 0, 2000],
    [2, 5, 2, 2000],
    [3, 3.9, 3, 2020],
    [3, 4, 3, 2060],
    [12, 4.5, 8, 2180],
    [12, 4.78, 9, 2240],
    [300, 5, 200, 2360],
  ])(
    'for a median of 2,000, %i shifts and a rating of %d from %i reviews is %i',
    (completedShiftCount, ratingAvg, ratingCount, expected) => {
      const factors = { medianWage: 2000, completedShiftCount, ratingAvg, ratingCount };
      expect(calculateWageSuggestion(factors).wage).toBe(expected);
    },
  );

  test('lies between the median and the highest valid wage', () => {
    fc.assert(
      fc.property(factorsArbitrary, (factors) => {
        const { wage } = calculateWageSuggestion(factors);
        expect(wage).toBeGreaterThanOrEqual(factors.medianWage);
        expect(wage).toBeLessThanOrEqual(WAGE_RANGE.max);
      }),
    );
  });

  test.each(['medianWage', 'completedShiftCount', 'ratingAvg', 'ratingCount'])(
    'never falls when %s rises',
    (factorName) => {
      fc.assert(
        fc.property(factorsArbitrary, (factors) => {
          const raisedFactors = { ...factors, [factorName]: factors[factorName] + 1 };
          expect(calculateWageSuggestion(raisedFactors).wage).toBeGreaterThanOrEqual(
            calculateWageSuggestion(factors).wage,
          );
        }),
      );
    },
  );
});

describe('parseLicenceNumber', () => {
  test.each([
    ['第１２３４５６号', '123456'],
    ['No. 012 345', '012345'],
    ['ａー1234', 'A-1234'],
    ['東京都 第1234号', '東京都1234'],
    ['第号', null],
    ['unknown', null],
    ['12\u000034', null],
    ['1'.repeat(31), null],
  ])('reads %j as %j', (text, expected) => {
    expect(parseLicenceNumber(text)).toBe(expected);
  });

  test('reads any number written in full-width digits between 第 and 号', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{1,10}$/), (digits) => {
        const fullWidthDigits = digits.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);
        expect(parseLicenceNumber(`第 ${fullWidthDigits} 号`)).toBe(digits);
      }),
    );
  });
});
