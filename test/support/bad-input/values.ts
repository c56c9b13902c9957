import { addDaysToDate } from '@inlay/core/rules/time';
import fc from 'fast-check';
import { POSTING_DATE } from '../builders.ts';

// Every exported arbitrary yields JSON text, which can express values that JSON.stringify cannot.

const LONGEST_ARRAY_LENGTH = 366;
const LONGEST_TEXT_LENGTH = 2000;

function toJson(arbitrary) {
  return arbitrary.map((value) => JSON.stringify(value));
}

function embedInText(fragment) {
  const padding = fc.constantFrom('', 'a', '1', 'あ');
  return toJson(fc.tuple(padding, fragment, padding).map((parts) => parts.join('')));
}

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

export const VALUES_BY_TYPE = {
  null: fc.constant('null'),
  boolean: toJson(fc.boolean()),
  number: toJson(fc.integer()),
  string: toJson(fc.string()),
  array: toJson(fc.array(fc.jsonValue({ maxDepth: 1 }), { maxLength: 3 })),
  object: fc.constantFrom('{}', '{"length":1}', '{"toString":1,"valueOf":1}', '{"$gt":""}'),
};

export const textWithNul = embedInText(fc.constant('\0'));

export const textWithLoneSurrogate = embedInText(
  fc.integer({ min: 0xd800, max: 0xdfff }).map((codeUnit) => String.fromCharCode(codeUnit)),
);

export const unusualText = toJson(
  fc.oneof(
    fc.string({ unit: 'binary', maxLength: 40 }),
    fc.constantFrom('', ' ', '\u3000', '\u200b', '\u202e', '\r\n', '%', '_', '\\', "'", '"', '$1'),
    fc.constantFrom("'; select 1 --", '<b>', '{a,b}', '__proto__', 'constructor', 'null', 'NaN'),
    // Lengths at each text limit, in characters of one and two UTF-16 code units.
    fc
      .tuple(
        fc.constantFrom('a', '9', '歯', '🦷', 'ガ', '㍿'),
        fc.constantFrom(30, 50, 100, 128, 200, 500, 1000, 2000),
      )
      .map(([character, length]) => character.repeat(length)),
  ),
);

export const overlongText = toJson(
  fc
    .tuple(
      fc.constantFrom('a', '9', '🦷'),
      fc.integer({ min: LONGEST_TEXT_LENGTH + 1, max: 20_000 }),
    )
    .map(([character, length]) => character.repeat(length)),
);

export const overlongArray = toJson(
  fc
    .tuple(
      fc.constantFrom(0, null, {}, POSTING_DATE),
      fc.integer({ min: LONGEST_ARRAY_LENGTH + 1, max: 8000 }),
    )
    .map(([item, length]) => Array(length).fill(item)),
);

const extremeDate = fc
  .tuple(
    fc.constantFrom(
      '0000',
      '0001',
      '1999',
      '2000',
      '2027',
      '2028',
      '2099',
      '2100',
      '9999',
      '275760',
    ),
    fc.constantFrom('00', '01', '02', '04', '12', '13'),
    fc.constantFrom('00', '01', '29', '30', '31', '32'),
  )
  .map((parts) => parts.join('-'));

export const dateOrTime = toJson(
  fc.oneof(
    extremeDate,
    extremeDate.map((date) => date.slice(0, -3)),
    fc.constantFrom(
      '2000-01-01',
      '2000-01',
      '2099-12-31',
      '2099-12',
      '令和0年1月1日',
      'infinity',
      'now',
    ),
    fc.integer({ min: -10, max: 370 }).map((dayCount) => addDaysToDate(POSTING_DATE, dayCount)),
    fc
      .tuple(fc.integer({ min: 0, max: 25 }), fc.constantFrom(0, 1, 59, 60))
      .map((parts) => parts.map(padTwoDigits).join(':')),
  ),
);

/** Integers next to the limits of PostgreSQL's and JavaScript's number types, and beyond them. */
const extremeNumber = fc.oneof(
  fc
    .tuple(
      fc.constantFrom(1n, -1n),
      fc.constantFrom(15n, 31n, 32n, 53n, 63n, 400n),
      fc.bigInt(-1n, 1n),
    )
    .map(([sign, exponent, offset]) => String(sign * 2n ** exponent + offset)),
  fc.constantFrom('1e999', '-1e999', '1e308', '-1e308', '1e21', '1e-7', '5e-324', '-0', '0.5'),
);

export const number = fc.oneof(
  extremeNumber,
  toJson(extremeNumber),
  toJson(fc.constantFrom(-180, -90, -1, 0, 1, 5, 10, 47, 90, 100, 180, 1000, 1440, 20_000, 1e6)),
);

export const unknownId = toJson(
  fc.oneof(fc.uuid(), fc.constant('00000000-0000-0000-0000-000000000000')),
);

const timestamp = fc
  .tuple(extremeDate, fc.constantFrom('00:00:00', '23:59:59', '23:59:60', '24:00:00'))
  .map(([date, time]) => `"${date}T${time}.999999Z"`);

/** Sort keys in each shape that a list uses, with extreme values, whole or truncated. */
export const brokenCursor = toJson(
  fc
    .tuple(
      fc.oneof(
        number,
        unknownId,
        textWithNul,
        fc.tuple(timestamp, unknownId).map((key) => `[${key}]`),
        fc.tuple(number, number, unknownId).map((key) => `[${key}]`),
        fc.json({ maxDepth: 2 }),
      ),
      fc.constantFrom(undefined, undefined, undefined, -3),
    )
    .map(([json, endIndex]) => Buffer.from(json).toString('base64url').slice(0, endIndex)),
);

export const deeplyNestedValue = fc
  .tuple(fc.constantFrom(['[', ']'], ['{"a":', '}']), fc.constantFrom(10, 100, 4000, 20_000))
  .map(([[opening, closing], depth]) => `${opening.repeat(depth)}0${closing.repeat(depth)}`);
