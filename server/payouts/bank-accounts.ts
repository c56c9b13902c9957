import type { BankAccountInput, MaskedBankAccount } from '@inlay/core/api/bank-accounts';
import { maskAccountNumber } from '@inlay/core/rules/bank-accounts';
import { DAY_MS } from '@inlay/core/rules/time';
import { lockProvenUser, provePassword } from '../accounts/passwords.ts';
import { sendSecurityNotice } from '../accounts/security-notices.ts';
import type { AppContext } from '../context.ts';
import { createFieldError, createNotFoundError } from '../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../http/rate-limits.ts';
import { queueNotifications } from '../notifications/queue.ts';
import { decryptBankDetails, encryptBankDetails, type BankDetails } from './bank-details.ts';
import { findBranch } from './bank-directory.ts';

/** Each change sends the owner a security notice, which costs an SMS. */
const CHANGE_LIMIT: RateLimit = { name: 'bank_account_changes', maxCount: 20, windowMs: DAY_MS };

function maskBankAccount(details: BankDetails, hasBounced: boolean): MaskedBankAccount {
  return {
    bankCode: details.bank.code,
    bankName: details.bank.name,
    branchCode: details.branch.code,
    branchName: details.branch.name,
    accountType: details.accountType,
    accountNumber: maskAccountNumber(details.accountNumber),
    holderKana: details.holderKana,
    hasBounced,
  };
}

export async function getBankAccount(
  { db, settings }: AppContext,
  workerId: string,
): Promise<MaskedBankAccount> {
  const { encryptedDetails, hasBounced } = await db
    .selectFrom('bankAccounts')
    .select(['encryptedDetails', 'hasBounced'])
    .where('workerId', '=', workerId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Bank account of worker', workerId));
  return maskBankAccount(decryptBankDetails(settings, workerId, encryptedDetails), hasBounced);
}

/** Adds the directory's names to `account`. Throws 422 if its bank or branch does not exist. */
export async function resolveBankDetails(
  account: Omit<BankAccountInput, 'currentPassword'>,
): Promise<BankDetails> {
  const { bankCode, branchCode, accountType, accountNumber, holderKana } = account;
  const { bank, branch } = await findBranch(bankCode, branchCode);
  if (!bank) {
    throw createFieldError('bankCode', { code: 'unknown_bank' }, `${bankCode} is not a known bank`);
  }
  if (!branch) {
    throw createFieldError(
      'branchCode',
      { code: 'unknown_branch' },
      `${branchCode} is not a branch of bank ${bankCode}`,
    );
  }
  return { bank, branch, accountType, accountNumber, holderKana };
}

export async function saveBankAccount(
  context: AppContext,
  workerId: string,
  input: BankAccountInput,
): Promise<MaskedBankAccount> {
  const details = await resolveBankDetails(input);
  const proof = await provePassword(context, workerId, input.currentPassword);
  await consumeRateLimit(context, CHANGE_LIMIT, workerId);
  const columns = {
    encryptedDetails: encryptBankDetails(context.settings, workerId, details),
    hasBounced: false,
    updatedAt: context.clock.now(),
  };
  await context.db.transaction().execute(async (trx) => {
    await lockProvenUser(trx, proof);
    await trx
      .insertInto('bankAccounts')
      .values({ workerId, ...columns })
      .onConflict((conflict) => conflict.column('workerId').doUpdateSet(columns))
      .execute();
    await queueNotifications(
      trx,
      [{ userId: workerId, type: 'bank_account_changed' }],
      columns.updatedAt,
    );
  });
  await sendSecurityNotice(context, workerId, 'bank_account_changed');
  return maskBankAccount(details, false);
}
