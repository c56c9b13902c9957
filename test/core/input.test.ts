import { parseCoordinates } from '@inlay/core/input/coordinates';
import { parseDate, parseMonth, parseTime } from '@inlay/core/input/date-time';
import { parseInteger } from '@inlay/core/input/numbers';
import { formatPhone, parsePhone } from '@inlay/core/input/phone';
import { countCodePoints, isStorableText } from '@inlay/core/input/text';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { toFullWidth } from '../support/full-width.ts';

describe('parseInteger', () => {
  test.each([
    '1800',
    '１８００',
    '1,800',
    '１，８００',
    '¥1,800',
    '￥1800',
    '1800円',
    ' 1 800 ',
    '1、800',
  ])('reads %s as 1800', (text) => {
    expect(parseInteger(text)).toBe(1800);
  });

  test.each(['', '1.800', '18,00', '1800.5', '1e3', '0x10', '千八百'])('rejects %j', (text) => {
    expect(parseInteger(text)).toBeNull();
  });

  test('reads any grouped full-width number', () => {
    fc.assert(
      fc.property(
        fc.nat(),
        (value) => parseInteger(toFullWidth(value.toLocaleString('en-US'))) === value,
      ),
    );
  });
});

describe('parseDate', () => {
  test.each([
    '2027-02-12',
    '2027/2/12',
    '2027.2.12',
    '20270212',
    '２０２７年２月１２日',
    '令和9年2月12日',
    'r9.2.12',
  ])('reads %s', (text) => {
    expect(parseDate(text)).toBe('2027-02-12');
  });

  test.each(['2027-02-29', '0000-01-01', '02/12/2027', '2027-13-01', '2027-02-12T00:00Z'])(
    'rejects %s',
    (text) => {
      expect(parseDate(text)).toBeNull();
    },
  );

  test('returns every existing date unchanged', () => {
    const dates = fc.date({
      min: new Date('2000-01-01'),
      max: new Date('2099-12-31'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(
        dates.map((date) => date.toISOString().slice(0, 10)),
        (date) => parseDate(toFullWidth(date)) === date,
      ),
    );
  });
});

test.each([
  ['2027-02', '2027-02'],
  ['2027/2', '2027-02'],
  ['2027年2月', '2027-02'],
  ['2027-13', null],
  ['2027-02-12', null],
])('parseMonth(%s) is %s', (text, expected) => expect(parseMonth(text)).toBe(expected));

test.each([
  ['９：００', '09:00'],
  ['9:00', '09:00'],
  ['09:00:00', '09:00'],
  ['9時半', '09:30'],
  ['13時5分', '13:05'],
  ['24:00', null],
  ['9:60', null],
  ['9', null],
])('parseTime(%s) is %s', (text, expected) => expect(parseTime(text)).toBe(expected));

describe('parsePhone', () => {
  test.each([
    '０９０ー１２３４－５６７８',
    '090 1234 5678',
    '+81 90-1234-5678',
    '+81 090 1234 5678',
    '(090)1234.5678',
    '\u202a090-1234-5678\u202c',
  ])('reads %s', (text) => {
    expect(parsePhone(text)).toBe('+819012345678');
  });

  test.each([
    '03-1234-5678',
    '090-0123-4567',
    '+1 415 555 2671',
    '090-1234-567',
    'call 09012345678',
  ])('rejects %s', (text) => {
    expect(parsePhone(text)).toBeNull();
  });

  test('reads back every formatted mobile number', () => {
    const phones = fc
      .integer({ min: 10_000_000, max: 99_999_999 })
      .map((digits) => `+8180${digits}`);
    fc.assert(fc.property(phones, (phone) => parsePhone(formatPhone(phone)) === phone));
  });
});

describe('parseCoordinates', () => {
  test.each([
    '35.5, 139.75',
    '(35.5,139.75)',
    '３５．５、１３９．７５',
    '139.75 35.5',
    '北35.5°, 東139.75°',
    '35.5° N, 139.75° E',
    `35°30'00.0"N 139°45'00.0"E`,
    '北緯35度30分0秒 東経139度45分0秒',
  ])('reads %s', (text) => expect(parseCoordinates(text)).toEqual({ lat: 35.5, lng: 139.75 }));

  test.each(['35.5', '35,5 139,75', '-35.5, 139.75', 'Tokyo'])('rejects %s', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });
});

test('an emoji counts as one character', () => {
  expect(countCodePoints('😀'.repeat(1000))).toBe(1000);
});

test.each([
  ['歯科😀', true],
  ['a\0b', false],
  ['a\ud83d', false],
  ['\ude00a', false],
])('isStorableText(%j) is %s', (text, expected) => {
  expect(isStorableText(text)).toBe(expected);
});
