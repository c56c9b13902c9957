import { z } from 'zod';
import { describeIssue } from '../errors/field-errors.ts';
import { removeDigitSeparators } from '../input/text.ts';
import { parseZenginName } from '../input/zengin-text.ts';
import {
  ACCOUNT_TYPES,
  convertPassbookAccount,
  isPassbookSymbol,
  JAPAN_POST_BANK_CODE,
  MAX_HOLDER_NAME_LENGTH,
  toAccountNumber,
} from '../rules/bank-accounts.ts';
import { passwordField } from './auth.ts';
import { createPageSchema, defineEndpoint, pageQuery } from './endpoint.ts';
import { createParsedField, createTextField } from './fields.ts';

export const MAX_BANK_SEARCH_LENGTH = 100;

function createDigitParser(isValid: (digits: string) => boolean) {
  return (text: string) => {
    const digits = removeDigitSeparators(text);
    return isValid(digits) ? digits : null;
  };
}

export const bankCodeField = createParsedField(
  createDigitParser((digits) => /^\d{4}$/.test(digits)),
  { code: 'unknown_bank' },
  'must be 4 digits',
);
export const branchCodeField = createParsedField(
  createDigitParser((digits) => /^\d{3}$/.test(digits)),
  { code: 'unknown_branch' },
  'must be 3 digits',
);
export const accountNumberField = createParsedField(
  (text) => toAccountNumber(removeDigitSeparators(text)),
  { code: 'invalid_account_number' },
  'must be 1 to 7 digits, not all zeros',
);

export function createZenginNameField(maxLength: number) {
  return createParsedField(
    parseZenginName,
    { code: 'invalid_holder_name' },
    'must be kana or the letters A-Z, with only digits, spaces and ( ) - . besides',
  ).refine(
    (name) => name.length <= maxLength,
    describeIssue(
      { code: 'holder_name_too_long', max: maxLength },
      `must be at most ${maxLength} half-width characters, counting each voicing mark`,
    ),
  );
}

const holderFields = {
  holderKana: createZenginNameField(MAX_HOLDER_NAME_LENGTH),
  currentPassword: passwordField,
};

export const bankAccountInputSchema = z.object({
  bankCode: bankCodeField,
  branchCode: branchCodeField,
  accountType: z.enum(ACCOUNT_TYPES),
  accountNumber: accountNumberField,
  ...holderFields,
});
export type BankAccountInput = z.output<typeof bankAccountInputSchema>;

/** A Japan Post account as its passbook shows it. The output is a `BankAccountInput`. */
export const passbookInputSchema = z
  .object({
    symbol: createParsedField(
      createDigitParser(isPassbookSymbol),
      { code: 'invalid_passbook_symbol' },
      'must be 5 digits that start with 0 or 1',
    ),
    number: createParsedField(
      createDigitParser((digits) => /^\d{1,8}$/.test(digits)),
      { code: 'invalid_passbook_number' },
      'must be 1 to 8 digits',
    ),
    ...holderFields,
  })
  .transform(({ symbol, number, ...holder }, context): BankAccountInput => {
    const account = convertPassbookAccount(symbol, number);
    if (account) return { bankCode: JAPAN_POST_BANK_CODE, ...account, ...holder };
    context.issues.push({
      code: 'custom',
      input: number,
      ...describeIssue({ code: 'invalid_passbook_number' }, 'does not fit symbol', 'number'),
    });
    return z.NEVER;
  });

const maskedBankAccountSchema = z.object({
  bankCode: z.string(),
  bankName: z.string(),
  branchCode: z.string(),
  branchName: z.string(),
  accountType: z.enum(ACCOUNT_TYPES),
  /** Only the last three digits show, as in `****567`. */
  accountNumber: z.string(),
  holderKana: z.string(),
  /** A transfer came back. No batch includes the account until it is saved again. */
  hasBounced: z.boolean(),
});
export type MaskedBankAccount = z.output<typeof maskedBankAccountSchema>;

export const getBankAccountEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/bank-account',
  summary: "Get the worker's masked bank account, or 404 if there is none.",
  access: 'worker',
  response: maskedBankAccountSchema,
});

export const saveBankAccountEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/me/bank-account',
  summary: 'Set the account that receives pay.',
  access: 'worker',
  body: bankAccountInputSchema,
  response: maskedBankAccountSchema,
});

const directoryEntrySchema = z.object({ code: z.string(), name: z.string(), kana: z.string() });
/** A bank or a branch. */
export type DirectoryEntry = z.output<typeof directoryEntrySchema>;

const directoryQuery = pageQuery.extend({
  search: createTextField(MAX_BANK_SEARCH_LENGTH).default(''),
});
export type DirectoryQuery = z.output<typeof directoryQuery>;

export const searchBanksEndpoint = defineEndpoint({
  method: 'GET',
  path: '/banks',
  summary: 'Find banks by name, kana, romaji or code.',
  access: 'worker',
  query: directoryQuery,
  response: createPageSchema(directoryEntrySchema),
});

export const searchBranchesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/banks/:bankCode/branches',
  summary: "Find a bank's branches by name, kana, romaji or code.",
  access: 'worker',
  params: z.object({ bankCode: bankCodeField }),
  query: directoryQuery,
  response: createPageSchema(directoryEntrySchema),
});
