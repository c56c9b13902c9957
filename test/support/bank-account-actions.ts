import { getInput, pressButton, pressRow } from './page-actions.ts';

/** Goes from My Page to the list of banks, for a worker without an account. */
export async function openBankList({ page, t }) {
  await pressRow(page, t('payouts.account.title'));
  await pressButton(page, t('payouts.account.add'));
}

export async function enterHolder({ page, t }, password) {
  await getInput(page, t('payouts.form.holder')).fill('みほん　しょうこ');
  await getInput(page, t('payouts.form.password')).fill(password);
}

/** Goes from My Page to a filled-in form for an account at Mizuho's Shibuya branch. */
export async function enterBankAccount({ page, t }, password) {
  await openBankList({ page, t });
  await pressRow(page, 'みずほ銀行');
  await getInput(page, t('payouts.directory.branchSearch')).fill('しぶや');
  await pressRow(page, /渋谷.*210/);
  await getInput(page, t('payouts.form.accountNumber')).fill('１２３４５６７');
  await enterHolder({ page, t }, password);
}
