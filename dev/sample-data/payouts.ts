import { insertBankAccount } from '../builders/bank-accounts.ts';
import type { SampleDataStep } from './accounts.ts';

// The branches are real. The account numbers and holders are made up.
const SAMPLE_ACCOUNTS = [
  { bankCode: '0001', branchCode: '210', holderKana: 'ﾐﾎﾝ ﾊﾅｺ' },
  { bankCode: '0005', branchCode: '001', holderKana: 'ﾐﾎﾝ ﾕｳｺ' },
  { bankCode: '0036', branchCode: '201', holderKana: 'ﾐﾎﾝ ﾒｸﾞﾐ' },
  { bankCode: '9900', branchCode: '058', holderKana: 'ﾐﾎﾝ ｼﾖｳｺ' },
];

/** Two workers stay without an account, so that pay day has someone to leave out. */
const WORKER_COUNT_WITHOUT_ACCOUNT = 2;

export const insertSamplePayouts: SampleDataStep = async (context, { worker, otherHygienists }) => {
  await insertBankAccount(context, worker, { branchCode: '210' });
  for (const [index, hygienist] of otherHygienists.slice(WORKER_COUNT_WITHOUT_ACCOUNT).entries()) {
    await insertBankAccount(context, hygienist, {
      ...SAMPLE_ACCOUNTS[index % SAMPLE_ACCOUNTS.length],
      accountNumber: String(9_990_001 + index),
    });
  }
};
