import { z } from 'zod';
import { describeIssue, type FieldError } from '../errors/field-errors.ts';
import { parseCoordinates } from '../input/coordinates.ts';
import { parseDate, parseMonth, parseTime } from '../input/date-time.ts';
import { parseDecimal, parseInteger } from '../input/numbers.ts';
import { countCodePoints, isStorableText } from '../input/text.ts';
import { isInJapan } from '../rules/geo.ts';
import { RADIUS_KM_RANGE } from '../rules/matching.ts';
import { MAX_REASON_LENGTH, WAGE_RANGE } from '../rules/postings.ts';
import { PREFECTURE_CODES } from '../rules/prefectures.ts';

// Request fields. Each accepts input as people type it and outputs the canonical value.

const MAX_TYPED_LENGTH = 100;
const typedText = z.string().max(MAX_TYPED_LENGTH);

type Parser<Value> = (text: string) => Value | null;

function createTransform<Value>(parse: Parser<Value>, error: FieldError, message: string) {
  return (input: string | number, context: z.RefinementCtx): Value => {
    const text = String(input);
    const value = parse(text);
    if (value !== null) return value;
    const issue =
      text.trim() === ''
        ? describeIssue({ code: 'required' }, 'is required')
        : describeIssue(error, message);
    context.issues.push({ code: 'custom', input, ...issue });
    return z.NEVER;
  };
}

/** A string field read by `parse`, which returns null for text it does not accept. */
export function createParsedField<Value>(parse: Parser<Value>, error: FieldError, message: string) {
  return typedText.transform(createTransform(parse, error, message));
}

interface NumberRange {
  min: number;
  max: number;
}

function createNumberField(parse: Parser<number>, { min, max }: NumberRange, message: string) {
  return z
    .union([z.number(), typedText])
    .transform(createTransform(parse, { code: 'invalid_number' }, message))
    .refine(
      (value) => value >= min && value <= max,
      describeIssue({ code: 'out_of_range', min, max }, `must be between ${min} and ${max}`),
    );
}

export function createIntegerField(range: NumberRange) {
  return createNumberField(parseInteger, range, 'must be a whole number, such as 1800 or 1,800');
}

export const storableText = z
  .string()
  .refine(
    isStorableText,
    describeIssue({ code: 'invalid_characters' }, 'must not contain NUL or an unpaired surrogate'),
  );

/** Trimmed text that may be empty. `maxLength` counts code points. */
export function createTextField(maxLength: number) {
  return storableText.trim().refine(
    // A code point has at most two code units, so longer text is refused without being counted.
    (text) => text.length <= 2 * maxLength && countCodePoints(text) <= maxLength,
    describeIssue({ code: 'too_long', max: maxLength }, `must be at most ${maxLength} characters`),
  );
}

export function createRequiredTextField(maxLength: number) {
  return createTextField(maxLength).refine(
    (text) => text !== '',
    describeIssue({ code: 'required' }, 'is required'),
  );
}

export const idField = z.guid().toLowerCase();
export const dateField = createParsedField(
  parseDate,
  { code: 'invalid_date' },
  'must be an existing date with the year first, such as 2027-02-12',
);
export const monthField = createParsedField(
  parseMonth,
  { code: 'invalid_date' },
  'must be a month with the year first, such as 2027-02',
);
export const timeField = createParsedField(
  parseTime,
  { code: 'invalid_time' },
  'must be a time from 00:00 to 23:59',
);
export const wageField = createIntegerField(WAGE_RANGE);
export const radiusField = createIntegerField(RADIUS_KM_RANGE);
export const prefectureField = createIntegerField({ min: 1, max: PREFECTURE_CODES.length });
export const breakMinutesField = createIntegerField({ min: 0, max: 1440 });
export const reasonField = createRequiredTextField(MAX_REASON_LENGTH);
export const latitudeField = createNumberField(
  parseDecimal,
  { min: -90, max: 90 },
  'must be decimal degrees',
);
export const longitudeField = createNumberField(
  parseDecimal,
  { min: -180, max: 180 },
  'must be decimal degrees',
);

/** A latitude and longitude typed or pasted into one text box. */
export const coordinatesField = createParsedField(
  parseCoordinates,
  { code: 'invalid_coordinates' },
  'must be a latitude and longitude, such as 35.681, 139.767',
).refine(isInJapan, describeIssue({ code: 'outside_japan' }, 'must be in Japan'));
