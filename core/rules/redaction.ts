import { countCodePoints } from '../input/text.ts';

/** No longer than any name that it replaces, so redacted text stays within its length limit. */
const MASK = '**';
const LATIN_LETTER = '[A-Za-zÀ-ž]';

function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/**
 * Masks `name`, with any spacing, and each of its words. Matching is case-sensitive, and skips single
 * characters and parts of longer Latin words, which are usually ordinary text.
 */
export function redactName(text: string, name: string): string {
  const words = name.split(/\s+/);
  const patterns = [words, ...words.map((word) => [word])]
    .filter((parts) => countCodePoints(parts.join('')) >= MASK.length)
    .map((parts) => parts.map(escapePattern).join('\\s*'));
  if (patterns.length === 0) return text;

  const wordBoundary = `(?!(?<=${LATIN_LETTER})${LATIN_LETTER})`;
  const pattern = new RegExp(`${wordBoundary}(?:${patterns.join('|')})${wordBoundary}`, 'gu');
  return text.replace(pattern, MASK);
}
