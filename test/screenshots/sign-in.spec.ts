import { test } from '../support/browser-test.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { getButton, getInput, getText, pressButton } from '../support/page-actions.ts';
import { verifyPhone } from '../support/sign-in-actions.ts';

test('phone and code', async ({ openApp, t }) => {
  const page = await openApp(null);
  await getInput(page, t('auth.phone')).fill('090-1234-5678');
  await captureScreen(page, 'auth-phone');

  await pressButton(page, t('auth.sendCode'));
  await getInput(page, t('auth.code')).fill('123');
  await captureScreen(page, 'auth-code');
});

test('password', async ({ server, openApp, t }) => {
  const page = await openApp(null);
  await verifyPhone({ page, server, t }, (await server.createWorker()).phone);
  await getInput(page, t('auth.password')).fill('mistyped1');
  await pressButton(page, t('auth.signIn'));
  await getText(page, t('errors.wrong_password')).waitFor();
  await captureScreen(page, 'auth-password');
});

test('sign-up', async ({ server, openApp, t }) => {
  const page = await openApp(null);
  await verifyPhone({ page, server, t }, '090-1234-5678');
  await getButton(page, t('auth.signUp')).waitFor();
  await captureScreen(page, 'auth-sign-up');
});

for (const role of ['worker', 'clinic']) {
  test(`${role} profile set-up`, async ({ server, openApp, t }) => {
    const page = await openApp(await server.createAccount({ role }));
    await pressButton(page, t('profile.getStarted'));
    await captureScreen(page, `setup-${role}`);
  });
}
