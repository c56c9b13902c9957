import { parsePhone } from '@inlay/core/input/phone';
import { getLatestCode } from './builders.ts';
import { getInput, pressButton } from './page-actions.ts';

/** Goes from the first screen to the password or sign-up screen. */
export async function verifyPhone({ page, server, t }, phone) {
  await getInput(page, t('auth.phone')).fill(phone);
  await pressButton(page, t('auth.sendCode'));
  const codeInput = getInput(page, t('auth.code'));
  await codeInput.waitFor();
  await codeInput.fill(getLatestCode(server.context.outbox, parsePhone(phone)));
}

export async function signUp({ page, server, t }, phone, role) {
  await verifyPhone({ page, server, t }, phone);
  await page.getByRole('radio', { name: t(`auth.roleHints.${role}`) }).click();
  await getInput(page, t('auth.password')).fill('secret123');
  await pressButton(page, t('auth.signUp'));
}

export async function signIn({ page, server, t }, account) {
  await verifyPhone({ page, server, t }, account.phone);
  await getInput(page, t('auth.password')).fill(account.password);
  await pressButton(page, t('auth.signIn'));
}
