import {
  accountNumberField,
  bankCodeField,
  branchCodeField,
  createZenginNameField,
} from '@inlay/core/api/bank-accounts';
import { ACCOUNT_TYPES } from '@inlay/core/rules/bank-accounts';
import { z } from 'zod';
import { parseEnvironment, SettingsError } from '../settings.ts';
import { findBranch } from './bank-directory.ts';
import type { Remitter } from './zengin-file.ts';

const MAX_REMITTER_NAME_LENGTH = 40;

const remitterSchema = z.object({
  REMITTER_CODE: z.string().regex(/^\d{10}$/, 'must be 10 digits'),
  REMITTER_NAME: createZenginNameField(MAX_REMITTER_NAME_LENGTH),
  REMITTER_BANK_CODE: bankCodeField,
  REMITTER_BRANCH_CODE: branchCodeField,
  REMITTER_ACCOUNT_TYPE: z.enum(ACCOUNT_TYPES).default('ordinary'),
  REMITTER_ACCOUNT_NUMBER: accountNumberField,
});

/** Reads the `REMITTER_*` settings, which only the creation of a batch needs. */
export async function loadRemitter(environment: NodeJS.ProcessEnv): Promise<Remitter> {
  const settings = parseEnvironment(remitterSchema, environment);
  const { REMITTER_BANK_CODE: bankCode, REMITTER_BRANCH_CODE: branchCode } = settings;
  const { bank, branch } = await findBranch(bankCode, branchCode);
  if (!bank || !branch) {
    throw new SettingsError(
      `No branch has REMITTER_BANK_CODE=${bankCode} and REMITTER_BRANCH_CODE=${branchCode}`,
    );
  }
  return {
    code: settings.REMITTER_CODE,
    holderKana: settings.REMITTER_NAME,
    bank,
    branch,
    accountType: settings.REMITTER_ACCOUNT_TYPE,
    accountNumber: settings.REMITTER_ACCOUNT_NUMBER,
  };
}
