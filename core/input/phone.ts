import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { normalizeNumericText } from './text.ts';

/** Returns the E.164 form of a Japanese mobile number, or null for any other text. */
export function parsePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(normalizeNumericText(text), {
    defaultCountry: 'JP',
    extract: false,
  });
  return phone?.country === 'JP' && phone.isValid() && !phone.ext ? phone.number : null;
}

/** Formats `+819012345678` as `090-1234-5678`. */
export function formatPhone(e164Phone: string): string {
  return parsePhoneNumberFromString(e164Phone)?.formatNational() ?? e164Phone;
}
