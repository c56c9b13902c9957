import type { BankAccountInput } from '@inlay/core/api/bank-accounts';
import type { AppContext } from '@inlay/server/context';
import { resolveBankDetails } from '@inlay/server/payouts/bank-accounts';
import { encryptBankDetails } from '@inlay/server/payouts/bank-details';

/** A made-up account at a real branch. */
export const SAMPLE_BANK_ACCOUNT = {
  bankCode: '0001',
  branchCode: '001',
  accountType: 'ordinary',
  accountNumber: '1234567',
  holderKana: 'ﾐﾎﾝ ｻｸﾗ',
} as const;

export async function insertBankAccount(
  { db, clock, settings }: Pick<AppContext, 'db' | 'clock' | 'settings'>,
  { userId }: { userId: string },
  overrides: Partial<BankAccountInput> = {},
): Promise<void> {
  const details = await resolveBankDetails({ ...SAMPLE_BANK_ACCOUNT, ...overrides });
  await db
    .insertInto('bankAccounts')
    .values({
      workerId: userId,
      encryptedDetails: encryptBankDetails(settings, userId, details),
      updatedAt: clock.now(),
    })
    .execute();
}
