import { bankAccountInputSchema, passbookInputSchema } from '@inlay/core/api/bank-accounts';
import { toFieldErrors, validateInput } from '@inlay/core/errors/field-errors';
import { parseZenginName } from '@inlay/core/input/zengin-text';
import { findBankBusinessDay } from '@inlay/core/rules/bank-accounts';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const HOLDER = { holderKana: 'ミホン', currentPassword: 'secret123' };
const ACCOUNT = {
  ...HOLDER,
  bankCode: '0001',
  branchCode: '001',
  accountType: 'ordinary',
  accountNumber: '1234567',
};

function getFieldErrors(schema, input) {
  return toFieldErrors(validateInput(schema, input).error);
}

function buildCharacterRange(first, last) {
  return fc
    .integer({ min: first.codePointAt(0), max: last.codePointAt(0) })
    .map((codePoint) => String.fromCodePoint(codePoint));
}

describe('holder names', () => {
  test.each([
    ['やまだ　はなこ', 'ﾔﾏﾀﾞ ﾊﾅｺ'],
    ['ヤマダ ハナコ', 'ﾔﾏﾀﾞ ﾊﾅｺ'],
    [' ﾔﾏﾀﾞ  ﾊﾅｺ\n', 'ﾔﾏﾀﾞ ﾊﾅｺ'],
    ['やまた゛ は゜ん', 'ﾔﾏﾀﾞ ﾊﾟﾝ'],
    ['はっとり きょうこ', 'ﾊﾂﾄﾘ ｷﾖｳｺ'],
    ['ﾊｯﾄﾘ ｷｮｰｺ', 'ﾊﾂﾄﾘ ｷﾖ-ｺ'],
    ['メアリー・ヴァン', 'ﾒｱﾘ-.ｳﾞｱﾝ'],
    ['かをる ゐゑゔヶ', 'ｶｵﾙ ｲｴｳﾞｹ'],
    ['Ｍａｒｙ smith', 'MARY SMITH'],
    ['（イ）ミホンカイ', '(ｲ)ﾐﾎﾝｶｲ'],
  ])('%j is sent as %j', (typed, expected) => {
    expect(parseZenginName(typed)).toBe(expected);
  });

  test.each(['山田 花子', 'ヤマダ😀', 'JOSÉ', 'A/B', 'ア゛', '---', '', 'ヤマダ\0'])(
    '%j cannot be sent',
    (typed) => {
      expect(parseZenginName(typed)).toBeNull();
    },
  );

  test('every kana has a spelling that the bank permits', () => {
    const kana = fc.oneof(buildCharacterRange('ぁ', 'ゖ'), buildCharacterRange('ァ', 'ヶ'));
    fc.assert(
      fc.property(fc.string({ unit: kana, minLength: 20 }), (typed) => {
        expect(parseZenginName(typed)).toMatch(/^[ｱ-ﾟ]+$/);
      }),
    );
  });

  test('a converted name converts to itself', () => {
    const character = fc.oneof(buildCharacterRange('ぁ', 'ー'), buildCharacterRange('･', 'ﾟ'));
    fc.assert(
      fc.property(fc.string({ unit: character }), (typed) => {
        const name = parseZenginName(typed);
        fc.pre(name !== null);
        expect(parseZenginName(name)).toBe(name);
      }),
    );
  });

  test('a voicing mark counts towards the 30 characters', () => {
    const longestName = 'ガ'.repeat(15);

    expect(
      bankAccountInputSchema.parse({ ...ACCOUNT, holderKana: longestName }).holderKana,
    ).toHaveLength(30);
    expect(
      getFieldErrors(bankAccountInputSchema, { ...ACCOUNT, holderKana: `${longestName}ア` }),
    ).toEqual({
      holderKana: { code: 'holder_name_too_long', max: 30 },
    });
  });
});

describe('account numbers', () => {
  test.each([
    ['１２３ー４５６７', '1234567'],
    ['12 345', '0012345'],
  ])('%j is read as %j', (accountNumber, expected) => {
    expect(bankAccountInputSchema.parse({ ...ACCOUNT, accountNumber }).accountNumber).toBe(
      expected,
    );
  });

  test.each(['12345678', '0000000', '123456A'])('%j is refused', (accountNumber) => {
    expect(getFieldErrors(bankAccountInputSchema, { ...ACCOUNT, accountNumber })).toEqual({
      accountNumber: { code: 'invalid_account_number' },
    });
  });
});

describe('Japan Post passbooks', () => {
  test.each([
    ['10530', '12345671', '058', 'ordinary', '1234567'],
    ['１０５３０－２', '１２３４５１', '058', 'ordinary', '0012345'],
    ['00130', '123456', '019', 'current', '0123456'],
  ])('%s %s becomes %s %s %s', (symbol, number, branchCode, accountType, accountNumber) => {
    expect(passbookInputSchema.parse({ ...HOLDER, symbol, number })).toMatchObject({
      bankCode: '9900',
      branchCode,
      accountType,
      accountNumber,
    });
  });

  test.each([
    ['20530', '12345671', { symbol: { code: 'invalid_passbook_symbol' } }],
    ['058', '12345671', { symbol: { code: 'invalid_passbook_symbol' } }],
    ['10530', '1234567', { number: { code: 'invalid_passbook_number' } }],
  ])('%s %s is refused', (symbol, number, expected) => {
    expect(getFieldErrors(passbookInputSchema, { ...HOLDER, symbol, number })).toEqual(expected);
  });
});

test.each([
  ['a Friday', '2027-02-05', '2027-02-05'],
  ['a Saturday', '2027-02-06', '2027-02-08'],
  ['a public holiday', '2027-02-11', '2027-02-12'],
  ['the New Year closure', '2027-12-31', '2028-01-04'],
])('the first bank business day from %s', (_name, date, expected) => {
  expect(findBankBusinessDay(date)).toBe(expected);
});
