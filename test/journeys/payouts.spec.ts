import { enterHolder, openBankList } from '../support/bank-account-actions.ts';
import { expect, test } from '../support/browser-test.ts';
import { getInput, getText, pressButton, pressRow, selectTab } from '../support/page-actions.ts';

test('a worker enters a Japan Post account from the passbook, and corrects its symbol', async ({
  server,
  openApp,
  t,
}) => {
  const worker = await server.createWorker();
  const page = await openApp(worker);
  await selectTab(page, 'My Page');
  await openBankList({ page, t });
  await pressRow(page, 'ゆうちょ銀行');

  await getInput(page, 'Code (記号)').fill('13930');
  await getInput(page, 'Number (番号)').fill('12345671');
  await enterHolder({ page, t }, worker.password);
  await pressButton(page, 'Save');
  await expect(getText(page, t('errors.invalid_passbook_symbol'))).toBeVisible();

  await getInput(page, 'Code (記号)').fill('10530');
  await pressButton(page, 'Save');

  await expect(getText(page, '〇五八 (058)')).toBeVisible();
  await expect(getText(page, '****567')).toBeVisible();
});

test("a clinic reads last month's statement from Worked shifts", async ({ server, openApp }) => {
  const clinic = await server.createClinic();
  for (const date of ['2027-01-12', '2027-01-19']) {
    const posting = await server.createPosting(clinic, { date });
    await server.createShift(await server.createWorker(), posting, { status: 'completed' });
  }
  const page = await openApp(clinic);

  await selectTab(page, 'Worked shifts');
  await pressRow(page, 'Monthly statement');
  await pressButton(page, 'Previous month');

  await expect(getText(page, '¥10,800')).toBeVisible();
  await expect(page.getByRole('button', { name: /Sample Worker.*¥5,400/ })).toHaveCount(2);
});
