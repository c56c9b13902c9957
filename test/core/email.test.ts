import { maskEmail, parseEmail } from '@inlay/core/input/email';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toFullWidth } from '../support/full-width.ts';

const emailArbitrary = fc.stringMatching(
  /^[a-z0-9]{2,8}([._+-][a-z0-9]{1,8})?@[a-z]{1,8}\.(com|ne\.jp)$/,
);

test('an address typed in full-width capitals gives the plain address', () => {
  fc.assert(
    fc.property(emailArbitrary, (email) => {
      expect(parseEmail(` ${toFullWidth(email.toUpperCase())}\u3000`)).toBe(email);
    }),
  );
});

test('the dash and full stop of kana input are accepted', () => {
  expect(parseEmail('hanaーko＠example。com')).toBe('hana-ko@example.com');
});

test.each([
  'hanako',
  'hanako@example',
  'hanako@example.com, taro@example.com',
  'Hanako <hanako@example.com>',
  'hanako@example.com\r\nBcc: taro@example.com',
])('%j is not one address', (text) => {
  expect(parseEmail(text)).toBeNull();
});

test('a masked address shows one character of the local part', () => {
  fc.assert(
    fc.property(emailArbitrary, (email) => {
      expect(maskEmail(email).split('@')).toEqual([`${email[0]}***`, email.split('@')[1]]);
    }),
  );
});
