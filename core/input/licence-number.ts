import { normalizeNumericText } from './text.ts';

/**
 * Parses a registration number such as `123456`, `第１２３４５６号` or `No. 123456`. Letters stay,
 * for a number that has a prefix or names its issuer. Returns null for text without a digit.
 */
export function parseLicenceNumber(text: string): string | null {
  const licenceNumber = normalizeNumericText(text)
    .replace(/[\s第号]/g, '')
    .toUpperCase()
    .replace(/^NO\./, '');
  return /^(?=.*\d)[\p{L}\d-]{1,30}$/u.test(licenceNumber) ? licenceNumber : null;
}
