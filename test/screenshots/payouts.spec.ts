import { insertBankAccount } from '@inlay/dev/builders/bank-accounts';
import { enterBankAccount, enterHolder, openBankList } from '../support/bank-account-actions.ts';
import { test } from '../support/browser-test.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { getInput, getText, pressButton, pressRow, selectTab } from '../support/page-actions.ts';
import { loadSampleLogin, LONG_CLINIC_NAME, LONG_WORKER_NAME } from '../support/sample-logins.ts';

async function openMyPage({ openApp, t }, worker) {
  const page = await openApp(worker);
  await selectTab(page, t('common.tabs.MyPage'));
  return page;
}

test('earnings', async ({ server, openApp, t }) => {
  const worker = await loadSampleLogin(server, 'worker');
  const clinic = await server.createClinic({ name: LONG_CLINIC_NAME });
  const posting = await server.createPosting(clinic, {
    date: '2027-02-01',
    start: '20:00',
    end: '22:30',
  });
  await server.createShift(worker, posting, {
    status: 'completed',
    payoutStatus: 'paid',
    paidAmount: 5400,
  });
  const page = await openMyPage({ openApp, t }, worker);

  await pressRow(page, t('payouts.earnings.history'));
  await captureScreen(page, 'earnings');

  await page.route('**/me/statement*', (route) => route.abort());
  await page.route('**/health', (route) => route.abort());
  await pressButton(page, t('calendar.previous.month'));
  await getText(page, t('common.offline.noCopy')).waitFor();
  await captureScreen(page, 'earnings-offline');
});

test('no earnings or bank account yet', async ({ server, openApp, t }) => {
  const page = await openMyPage({ openApp, t }, await server.createWorker());
  await pressRow(page, t('payouts.earnings.history'));
  await captureScreen(page, 'earnings-empty');

  await pressButton(page, t('common.back'));
  await pressRow(page, t('payouts.account.title'));
  await captureScreen(page, 'bank-account-empty');
});

test('entering a bank account', async ({ server, openApp, t }) => {
  const worker = await server.createWorker();
  const page = await openMyPage({ openApp, t }, worker);
  await enterBankAccount({ page, t }, worker.password);
  await captureScreen(page, 'bank-account-form');

  await pressButton(page, t('common.save'));
  await getText(page, t('payouts.account.privacy')).waitFor();
  await captureScreen(page, 'bank-account');
});

test('the bank list and the passbook form', async ({ server, openApp, t }) => {
  const page = await openMyPage({ openApp, t }, await server.createWorker());
  await openBankList({ page, t });
  await getInput(page, t('payouts.directory.bankSearch')).fill('ゆうち');
  await getText(page, 'みずほ銀行').waitFor({ state: 'hidden' });
  await getText(page, 'ゆうちょ銀行').waitFor();
  await captureScreen(page, 'bank-list');

  await pressRow(page, 'ゆうちょ銀行');
  await getInput(page, t('payouts.form.symbol')).fill('10530');
  await getInput(page, t('payouts.form.number')).fill('12345671');
  await enterHolder({ page, t }, '');
  await getInput(page, t('payouts.form.holder')).fill('見本 翔子');
  await pressButton(page, t('common.save'));
  await captureScreen(page, 'passbook-form-errors');
});

test('a bounced account with long names', async ({ server, openApp, t }) => {
  const worker = await server.createWorker();
  await insertBankAccount(server.context, worker, {
    bankCode: '0038',
    branchCode: '101',
    holderKana: 'ﾃｼｶﾞﾜﾗ ｱﾚｸｻﾝﾄﾞﾗ MONTGOMERY',
  });
  await server.runSql('update bank_accounts set has_bounced = true');
  const page = await openMyPage({ openApp, t }, worker);

  await pressRow(page, t('payouts.account.title'));
  await captureScreen(page, 'bank-account-bounced');

  await pressButton(page, t('payouts.account.change'));
  await pressRow(page, 'みずほ銀行');
  await getInput(page, t('payouts.directory.branchSearch')).fill('ぬぬぬ');
  await getText(page, t('payouts.directory.empty')).waitFor();
  await captureScreen(page, 'branch-list-empty');
});

test("a clinic's statement", async ({ server, openApp, t }) => {
  const clinic = await server.createClinic();
  for (const [displayName, options] of [
    ['見本 さくら', { date: '2027-02-01' }],
    [
      LONG_WORKER_NAME,
      { date: '2027-02-02', role: 'dentist', wage: 12_000, end: '20:45', breakMinutes: 60 },
    ],
  ]) {
    const posting = await server.createPosting(clinic, options);
    await server.createShift(await server.createWorker({ displayName }), posting, {
      status: 'completed',
    });
  }
  const page = await openApp(clinic);
  await selectTab(page, t('common.tabs.WorkedShifts'));

  await pressRow(page, t('payouts.statement.title'));
  await captureScreen(page, 'statement');

  await pressButton(page, t('calendar.previous.month'));
  await captureScreen(page, 'statement-empty');

  await page.route('**/me/statement*', (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal_error' } } }),
  );
  await pressButton(page, t('calendar.previous.month'));
  await captureScreen(page, 'statement-error');
});
