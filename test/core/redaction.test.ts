import { countCodePoints } from '@inlay/core/input/text';
import { redactName } from '@inlay/core/rules/redaction';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['山田 花子', '衛生士の山田です。山田花子', '衛生士の**です。**'],
  ['林　愛', '林 愛です。愛想のよい小林先生', '**です。愛想のよい小林先生'],
  ['Ann May', 'Annual checks may suit Ann May. Annさん', 'Annual checks may suit **. **さん'],
  ['A+ (Dental)', 'Thanks, A+ (Dental)! AA', 'Thanks, **! AA'],
  ['K', 'OK, K', 'OK, K'],
])('the name %s in %s gives %s', (name, text, expected) => {
  expect(redactName(text, name)).toBe(expected);
});

test('redaction never lengthens a text', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'aB山😀 \n*\\(.-/'), maxLength: 6 });
  fc.assert(
    fc.property(texts, texts, (name, prefix) => {
      const text = prefix + name;
      expect(countCodePoints(redactName(text, name))).toBeLessThanOrEqual(countCodePoints(text));
    }),
  );
});
