import { getLatestCode } from './builders.ts';
import { getInput, pressButton, pressRow } from './page-actions.ts';
import { verifyPhone } from './sign-in-actions.ts';

/** Opens Settings from a tab, then the rows with these translation keys in turn. */
export async function openSettings({ page, t }, ...rowKeys) {
  await pressButton(page, t('common.settings'));
  for (const rowKey of rowKeys) await pressRow(page, t(rowKey));
}

export function pressDialogButton(page, name) {
  return pressButton(page.getByRole('dialog'), name);
}

/** Waits for the code field and returns the code that was texted to `phone`. */
export async function waitForSmsCode({ page, server, t }, phone) {
  await getInput(page, t('auth.code')).waitFor();
  return getLatestCode(server.context.outbox, phone);
}

/** Goes from the first screen to the recovery code of a forgotten password. */
export async function openPasswordReset(browser, phone) {
  const { page, t } = browser;
  await verifyPhone(browser, phone);
  await pressButton(page, t('auth.forgotPassword'));
  await getInput(page, t('auth.code')).fill(await waitForSmsCode(browser, phone));
}
