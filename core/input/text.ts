/** Counts Unicode code points, as PostgreSQL's `char_length` does. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** PostgreSQL cannot store NUL or an unpaired surrogate. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);
}

/** Converts full-width characters and every dash to ASCII. For numeric input only: `ー` is a dash. */
export function normalizeNumericText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212ー]/g, '-')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

/** Normalizes a code or account number and removes its spaces and dashes. */
export function removeDigitSeparators(text: string): string {
  return normalizeNumericText(text).replace(/[\s-]/g, '');
}
