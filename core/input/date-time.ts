import { isExists } from 'date-fns';
import { normalizeNumericText } from './text.ts';

const YEAR_RANGE = { min: 2000, max: 2099 };
const REIWA_YEAR_OFFSET = 2018;

const SEPARATED_DATE_PATTERN = /^(\d{4})\s*[-/.年]\s*(\d{1,2})\s*[-/.月]\s*(\d{1,2})\s*日?$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const COLON_TIME_PATTERN = /^(\d{1,2}):(\d{2})(?::00)?$/;
const KANJI_TIME_PATTERN = /^(\d{1,2})時(?:(\d{1,2})分?)?$/;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/**
 * Parses a year-first date: `2027-02-12`, `2027/2/12`, `20270212`, `2027年2月12日` or `令和9年2月12日`.
 * Returns null for a date that does not exist and for an ambiguous order such as `02/12/2027`.
 */
export function parseDate(text: string): string | null {
  const normalized = normalizeNumericText(text).replace(/^(?:令和|R)\s*(\d{1,2})/i, (_, eraYear) =>
    String(REIWA_YEAR_OFFSET + Number(eraYear)),
  );
  const match = SEPARATED_DATE_PATTERN.exec(normalized) ?? COMPACT_DATE_PATTERN.exec(normalized);
  if (!match) return null;
  const [year, month, day] = [Number(match[1]), Number(match[2]), Number(match[3])];
  if (year < YEAR_RANGE.min || year > YEAR_RANGE.max || !isExists(year, month - 1, day))
    return null;
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

/** Parses `2027-02`, `2027/2` or `2027年2月`. */
export function parseMonth(text: string): string | null {
  return parseDate(`${text.trim().replace(/月$/, '')}-01`)?.slice(0, 7) ?? null;
}

/** Parses a 24-hour time: `09:00`, `９：００`, `9時`, `9時30分` or `9時半`. */
export function parseTime(text: string): string | null {
  const normalized = normalizeNumericText(text).replace(/時半$/, '時30分');
  const match = COLON_TIME_PATTERN.exec(normalized) ?? KANJI_TIME_PATTERN.exec(normalized);
  if (!match) return null;
  const [hour, minute] = [Number(match[1]), Number(match[2] ?? 0)];
  return hour < 24 && minute < 60 ? `${padTwoDigits(hour)}:${padTwoDigits(minute)}` : null;
}
