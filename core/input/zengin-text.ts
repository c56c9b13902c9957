import jaconv from 'jaconv';

const KANA_WITHOUT_ZENGIN_FORM = 'ァィゥェォッャュョヮヵヶヰヱヲ';
const KANA_REPLACEMENTS = 'アイウエオツヤユヨワカケイエオ';
const ZENGIN_NAME_PATTERN = /^(?:[ｳｶ-ﾄﾊ-ﾎ]ﾞ|[ﾊ-ﾎ]ﾟ|[ｱ-ﾝ0-9A-Z ().-])+$/;

/**
 * Converts kana and Latin letters of either width to the half-width, upper-case spelling of bank
 * transfers. A character with no such spelling, such as a kanji, is kept.
 */
export function toZenginText(text: string): string {
  // NFKD would put a space before the standalone voicing marks U+309B and U+309C.
  const decomposed = text.replace(/゛/g, '\u3099').replace(/゜/g, '\u309A').normalize('NFKD');
  const katakana = Array.from(
    jaconv.toKatakana(decomposed),
    (character) => KANA_REPLACEMENTS[KANA_WITHOUT_ZENGIN_FORM.indexOf(character)] ?? character,
  )
    .join('')
    .replace(/[\u2010-\u2015\u2212ー]/g, '-')
    .replace(/・/g, '.');
  return jaconv
    .toHanKana(katakana)
    .replace(/\u3099/g, 'ﾞ')
    .replace(/\u309A/g, 'ﾟ')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
}

/** Returns the name as a bank receives it, one byte a character, or null if it cannot be sent. */
export function parseZenginName(text: string): string | null {
  const name = toZenginText(text);
  return ZENGIN_NAME_PATTERN.test(name) && /[ｱ-ﾝA-Z]/.test(name) ? name : null;
}
