import { insertBankAccount } from '@inlay/dev/builders/bank-accounts';
import { expect, test } from '../support/browser-test.ts';
import {
  getButton,
  getFebruaryCell,
  getInput,
  getText,
  pressButton,
  selectTab,
} from '../support/page-actions.ts';
import { openSettings, pressDialogButton } from '../support/settings-actions.ts';
import { signIn } from '../support/sign-in-actions.ts';

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Holds back the server's answers to `account`. The returned function delivers them and counts them. */
async function holdResponses(page, server, account) {
  const deliveries = [];
  await page.route(`${server.url}/**`, async (route) => {
    if (route.request().headers().authorization !== `Bearer ${account.token}`)
      return route.continue();
    const response = await route.fetch();
    deliveries.push(() => route.fulfill({ response }));
  });
  return async () => (await Promise.all(deliveries.map((deliver) => deliver()))).length;
}

test("the next user gets nothing of the last user's data, even from a late answer", async ({
  server,
  openApp,
  t,
}) => {
  const firstWorker = await server.createWorker({ displayName: 'First Worker' });
  const secondWorker = await server.createWorker({ displayName: 'Second Worker' });
  const clinic = await server.createClinic({ name: 'First Dental' });
  const shift = await server.createShift(firstWorker, await server.createPosting(clinic));
  const firstUserPattern = new RegExp(
    [
      'First Worker',
      'First Dental',
      firstWorker.userId,
      firstWorker.token,
      firstWorker.phone.slice(3),
      shift.id,
    ].join('|'),
  );
  const page = await openApp(firstWorker);
  await expect.poll(() => readStorage(page)).toContain('First Dental');

  // The reload refetches everything, and the sign-out gets no answer either.
  const deliverResponses = await holdResponses(page, server, firstWorker);
  await page.reload();
  await openSettings({ page, t });
  await pressButton(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');
  await signIn({ page, server, t }, secondWorker);
  await getText(page, 'Second Worker').waitFor();
  expect(await deliverResponses()).toBeGreaterThan(1);

  // A copy saved after the late answers would hold anything that they had leaked.
  const deliveredAtMs = await page.evaluate(() => Date.now());
  await getFebruaryCell(page, 20).click();
  await expect
    .poll(() =>
      page.evaluate(() => JSON.parse(localStorage.getItem('inlay.offlineCopy'))?.timestamp ?? 0),
    )
    .toBeGreaterThan(deliveredAtMs);
  await page.context().setOffline(true);
  await selectTab(page, 'My shifts');

  await expect(getText(page, /^Offline$/)).toBeVisible();
  await expect(getText(page, 'Second Worker')).toBeVisible();
  expect(await page.content()).not.toMatch(firstUserPattern);
  expect(await readStorage(page)).not.toMatch(firstUserPattern);
});

test('a sign-out made offline ends the session and its pushes once the connection returns', async ({
  server,
  openApp,
  t,
}) => {
  const page = await openApp(await server.createWorker());
  const listDevices = () => server.runSql('select token from device_tokens');
  await expect.poll(listDevices).toHaveLength(1);
  await openSettings({ page, t });
  await page.context().setOffline(true);
  await pressButton(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');
  await expect.poll(() => readStorage(page)).toContain('inlay.pendingSignOut');

  await page.context().setOffline(false);
  await expect.poll(listDevices).toEqual([]);
  await expect.poll(() => readStorage(page)).not.toContain('inlay.pendingSignOut');
});

test('a language chosen offline applies at once and reaches the server later', async ({
  server,
  openApp,
  t,
}) => {
  const page = await openApp(await server.createWorker({ language: 'en' }));
  await openSettings({ page, t });
  await page.context().setOffline(true);
  await selectTab(page, '日本語');
  await expect(getButton(page, 'ログアウト')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(() => server.runSql('select language from users'))
    .toEqual([{ language: 'ja' }]);
});

test('a booked shift blocks deletion and leads to the shifts', async ({ server, openApp, t }) => {
  const worker = await server.createWorker();
  await server.createShift(worker, await server.createPosting(await server.createClinic()));
  const page = await openApp(worker);
  await openSettings({ page, t }, 'account.deletion.title');

  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await pressButton(page, 'View shifts');
  await expect(page.getByRole('tab', { name: /^My shifts/, selected: true })).toBeVisible();
});

test('a worker who is owed pay can delete the account once it has a bank account', async ({
  server,
  openApp,
  t,
}) => {
  const worker = await server.createWorker();
  const posting = await server.createPosting(await server.createClinic(), { date: '2027-02-01' });
  await server.createShift(worker, posting, { status: 'completed' });
  const page = await openApp(worker);
  await openSettings({ page, t }, 'account.deletion.title');
  await expect(getText(page, '¥5,400')).toBeVisible();
  await expect(getButton(page, 'Delete my account')).toBeDisabled();

  await pressButton(page, 'Add bank account');
  await insertBankAccount(server.context, worker);
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete my account');
  await pressDialogButton(page, 'Delete');

  await expect(getText(page, 'Your account was deleted.')).toBeVisible();
  await expect(getInput(page, 'Mobile number')).toBeVisible();
  await expect(getText(page, 'Your session has ended.')).toBeHidden();
  expect(await server.runSql('select display_name from worker_profiles')).toEqual([
    { display_name: null },
  ]);
});
