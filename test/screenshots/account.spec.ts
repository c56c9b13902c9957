import { insertBankAccount } from '@inlay/dev/builders/bank-accounts';
import { bindAccountRequests, NEW_PHONE } from '../support/account-requests.ts';
import { test } from '../support/browser-test.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { getButton, getInput, getText, pressButton, pressRow } from '../support/page-actions.ts';
import { openPasswordReset, openSettings, waitForSmsCode } from '../support/settings-actions.ts';

const LONG_EMAIL = 'alexandra.montgomery-featherstonehaugh@mail.example.com';

async function openAccountScreen({ openApp, t }, account, ...rowKeys) {
  const page = await openApp(account);
  await openSettings({ page, t }, ...rowKeys);
  return page;
}

test('settings', async ({ server, openApp, t }) => {
  const page = await openAccountScreen({ openApp, t }, await server.createWorker());
  await getText(page, t('account.links.terms')).waitFor();
  await captureScreen(page, 'settings');
  await page.context().setOffline(true);
  await getText(page, t('common.offline.actionDisabled')).waitFor();
  await pressButton(page, t('common.signOut'));
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'settings-sign-out-offline');
});

test('security', async ({ server, openApp, t }) => {
  const worker = await server.createWorker();
  const { addEmail, signIn } = bindAccountRequests(server);
  await addEmail(worker, LONG_EMAIL);
  await signIn(worker);
  const page = await openAccountScreen({ openApp, t }, worker, 'account.security.title');
  await captureScreen(page, 'security');
  await pressRow(page, t('account.email.remove'));
  await captureScreen(page, 'security-remove-email');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('account.otherPhones.signOut'));
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'security-other-phones');
});

test('security fails to load', async ({ server, openApp, t }) => {
  const page = await openApp(await server.createWorker());
  await page.route('**/me/security', (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal_error' } } }),
  );
  await openSettings({ page, t }, 'account.security.title');
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen(page, 'security-error');
});

test('phone change', async ({ server, openApp, t }) => {
  const page = await openAccountScreen(
    { openApp, t },
    await server.createWorker(),
    'account.security.title',
  );
  await captureScreen(page, 'security-new-account');
  await pressRow(page, t('account.phone.title'));
  await getInput(page, t('account.phone.newPhone')).fill('090-8765-4321');
  await captureScreen(page, 'security-phone-number');
  await pressButton(page, t('auth.sendCode'));
  await getInput(page, t('auth.code')).fill(await waitForSmsCode({ page, server, t }, NEW_PHONE));
  await getInput(page, t('auth.currentPassword')).fill('mistyped1');
  await pressButton(page, t('account.phone.submit'));
  await getText(page, t('errors.wrong_password')).waitFor();
  await captureScreen(page, 'security-phone-confirm');
});

test('password change', async ({ server, openApp, t }) => {
  const page = await openAccountScreen(
    { openApp, t },
    await server.createClinic(),
    'account.security.title',
    'account.password.title',
  );
  await captureScreen(page, 'security-password-start');
  await pressButton(page, t('auth.sendCode'));
  await pressButton(page, t('account.password.submit'));
  await captureScreen(page, 'security-password-errors');
});

test('e-mail address', async ({ server, openApp, t }) => {
  const worker = await server.createWorker();
  const page = await openAccountScreen(
    { openApp, t },
    worker,
    'account.security.title',
    'account.email.add',
  );
  await getInput(page, t('account.email.address')).fill(LONG_EMAIL);
  await getInput(page, t('auth.currentPassword')).fill(worker.password);
  await captureScreen(page, 'security-email-address');
  await pressButton(page, t('account.email.sendCode'));
  await getInput(page, t('account.email.code')).waitFor();
  await captureScreen(page, 'security-email-code');
});

test('password reset', async ({ server, openApp, t }) => {
  const worker = await server.createWorker();
  await bindAccountRequests(server).addEmail(worker, LONG_EMAIL);
  const page = await openApp(null);
  await openPasswordReset({ page, server, t }, worker.phone);
  await getButton(page, t('auth.reset.sendMail')).waitFor();
  await captureScreen(page, 'auth-reset-password');
});

test('deletion with owed pay', async ({ server, openApp, t }) => {
  const worker = await server.createWorker();
  const posting = await server.createPosting(await server.createClinic(), { date: '2027-02-01' });
  await server.createShift(worker, posting, { status: 'completed' });
  const page = await openAccountScreen({ openApp, t }, worker, 'account.deletion.title');
  await captureScreen(page, 'deletion-no-bank-account');

  await insertBankAccount(server.context, worker);
  await pressButton(page, t('common.back'));
  await pressRow(page, t('account.deletion.title'));
  await pressButton(page, t('account.deletion.submit'));
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'deletion-confirm');
});

test('deletion with booked shifts', async ({ server, openApp, t }) => {
  const clinic = await server.createClinic();
  await server.createShift(await server.createWorker(), await server.createPosting(clinic));
  const page = await openAccountScreen({ openApp, t }, clinic);
  await page.context().setOffline(true);
  await pressRow(page, t('account.deletion.title'));
  await captureScreen(page, 'deletion-offline');

  await page.context().setOffline(false);
  await getButton(page, t('account.deletion.viewShifts')).waitFor();
  await captureScreen(page, 'deletion-blocked');
});
