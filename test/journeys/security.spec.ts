import { formatPhone } from '@inlay/core/input/phone';
import { issueRecoveryCode } from '@inlay/server/accounts/recovery';
import {
  bindAccountRequests,
  EMAIL,
  getLatestMailCode,
  NEW_PASSWORD,
  NEW_PHONE,
  toWrongCode,
} from '../support/account-requests.ts';
import { expect, test } from '../support/browser-test.ts';
import { getButton, getInput, getText, pressButton } from '../support/page-actions.ts';
import {
  openPasswordReset,
  openSettings,
  pressDialogButton,
  waitForSmsCode,
} from '../support/settings-actions.ts';
import { verifyPhone } from '../support/sign-in-actions.ts';

async function openSecurity({ server, openApp, t }, ...rowKeys) {
  const worker = await server.createWorker();
  const page = await openApp(worker);
  await openSettings({ page, t }, 'account.security.title', ...rowKeys);
  return { worker, page };
}

async function startPhoneChange({ server, openApp, t }) {
  const { worker, page } = await openSecurity({ server, openApp, t }, 'account.phone.title');
  await getInput(page, 'New mobile number').fill('090-8765-4321');
  await pressButton(page, 'Send code');
  return { worker, page, code: await waitForSmsCode({ page, server, t }, NEW_PHONE) };
}

async function submitPhoneChange(page, code, password) {
  await getInput(page, 'SMS code').fill(code);
  await getInput(page, 'Current password').fill(password);
  await pressButton(page, 'Change number');
}

async function submitPasswordReset(page, code) {
  await getInput(page, 'Recovery code').fill(code);
  await getInput(page, 'New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Save and sign in');
}

test('a phone change with a wrong current password is refused and the number is unchanged', async ({
  server,
  openApp,
  t,
}) => {
  const { worker, page, code } = await startPhoneChange({ server, openApp, t });
  await submitPhoneChange(page, code, 'mistyped1');

  await expect(getText(page, "That password isn't right.")).toBeVisible();
  await pressButton(page, 'Back');
  await pressDialogButton(page, 'Discard');
  await expect(getText(page, formatPhone(worker.phone))).toBeVisible();
  expect(await server.runSql('select phone from users')).toEqual([{ phone: worker.phone }]);
});

test('a typo in the code keeps the user signed in, and the right code then changes the number', async ({
  server,
  openApp,
  t,
}) => {
  const { worker, page, code } = await startPhoneChange({ server, openApp, t });
  await submitPhoneChange(page, toWrongCode(code), worker.password);
  await expect(getText(page, "That code isn't right.")).toBeVisible();

  await submitPhoneChange(page, code, worker.password);
  await expect(page.getByRole('button', { name: '090-8765-4321' })).toBeVisible();
});

test('a password change signs out the other phone', async ({ server, openApp, t }) => {
  const { worker, page } = await openSecurity({ server, openApp, t }, 'account.password.title');
  const { token } = (await bindAccountRequests(server).signIn(worker)).body;
  const otherPage = await openApp({ ...worker, token });
  await getButton(otherPage, 'Settings').waitFor();

  await pressButton(page, 'Send code');
  await getInput(page, 'SMS code').fill(await waitForSmsCode({ page, server, t }, worker.phone));
  await getInput(page, 'Current password').fill(worker.password);
  await getInput(page, 'New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Save new password');

  await expect(getText(page, 'Your password was changed.')).toBeVisible();
  await expect(getText(otherPage, 'Your session has ended.')).toBeVisible();
});

test('an e-mail address added in Security recovers a forgotten password', async ({
  server,
  openApp,
  t,
}) => {
  const { worker, page } = await openSecurity({ server, openApp, t }, 'account.email.add');
  await getInput(page, 'E-mail address').fill(EMAIL);
  await getInput(page, 'Current password').fill(worker.password);
  await pressButton(page, 'Send code');
  await getInput(page, 'E-mail code').waitFor();
  await getInput(page, 'E-mail code').fill(getLatestMailCode(server.context.outbox));
  await expect(page.getByRole('button', { name: EMAIL })).toBeVisible();

  const resetPage = await openApp(null);
  await openPasswordReset({ page: resetPage, server, t }, worker.phone);
  await pressButton(resetPage, 'E-mail me the code');
  await getText(resetPage, 'We sent a 6-digit code to h***@example.com.').waitFor();
  await submitPasswordReset(resetPage, getLatestMailCode(server.context.outbox));

  await expect(getText(resetPage, 'Sample Worker')).toBeVisible();
});

test("without an address, the operator's code recovers a forgotten password", async ({
  server,
  openApp,
  t,
}) => {
  const worker = await server.createWorker();
  const page = await openApp(null);
  await openPasswordReset({ page, server, t }, worker.phone);
  await expect(page.getByRole('link', { name: 'Contact support' })).toBeVisible();
  await submitPasswordReset(page, (await issueRecoveryCode(server.context, worker.userId)).code);

  await expect(getText(page, 'Sample Worker')).toBeVisible();
});

test('going back and continuing with the same number resumes the code already sent', async ({
  server,
  openApp,
  t,
}) => {
  const page = await openApp(null);
  await getInput(page, 'Mobile number').fill('090-1234-5678');
  await pressButton(page, 'Send code');
  await pressButton(page, 'Back');
  await verifyPhone({ page, server, t }, '09012345678');

  await expect(getButton(page, 'Create account')).toBeVisible();
  expect(server.context.outbox.sms).toHaveLength(1);
});
