import { normalizeNumericText } from './text.ts';

// A Japanese keyboard types the yen sign as a backslash, and the comma as `、`.
const INTEGER_PATTERN = /^[¥\\]?\s*(-?\d+|\d{1,3}(?:[,、 ]\d{3})+)\s*(?:円|yen|分|人|名|km)?$/i;

/** Parses `１８００`, `1,800`, `¥1,800` or `1800円`. Returns null for anything else, such as `1.800`. */
export function parseInteger(text: string): number | null {
  const digits = INTEGER_PATTERN.exec(normalizeNumericText(text))?.[1];
  return digits === undefined ? null : Number(digits.replace(/[,、 ]/g, ''));
}

export function parseDecimal(text: string): number | null {
  const normalized = normalizeNumericText(text);
  return /^[+-]?\d+(\.\d+)?$/.test(normalized) ? Number(normalized) : null;
}
