import { insertMessage } from '@inlay/dev/builders/messages';
import { test } from '../support/browser-test.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { getInput, getText, pressButton, pressRow, selectTab } from '../support/page-actions.ts';
import { loadSampleLogin, LONG_CLINIC_NAME } from '../support/sample-logins.ts';

function failRequests(page, urlPattern) {
  return page.route(urlPattern, (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal_error' } } }),
  );
}

test("a worker's notifications and messages", async ({ server, openApp, t }) => {
  const page = await openApp(await loadSampleLogin(server, 'worker'));
  await pressRow(page, t('notifications.title'));
  await getText(page, t('notifications.markAllRead')).waitFor();
  await captureScreen(page, 'notifications');

  await pressButton(page, t('common.back'));
  await selectTab(page, t('common.tabs.Messages'));
  await captureScreen(page, 'threads');

  await pressRow(page, 'エレベーター');
  await getText(page, 'スクラブ').waitFor();
  await captureScreen(page, 'thread');

  await page.context().setOffline(true);
  await getInput(page, t('messages.inputLabel')).fill('承知しました。');
  await getText(page, t('messages.offlineHint')).waitFor();
  await captureScreen(page, 'thread-offline');
});

test('a thread that is empty, fails and is closed', async ({ server, openApp, t }) => {
  const worker = await server.createWorker();
  const clinic = await server.createClinic({ name: LONG_CLINIC_NAME });
  const shift = await server.createShift(worker, await server.createPosting(clinic));
  const page = await openApp(worker);
  await selectTab(page, t('common.tabs.Messages'));
  await pressRow(page, t('messages.noMessages'));
  await captureScreen(page, 'thread-empty');

  await failRequests(page, '**/threads/*/messages');
  await getInput(page, t('messages.inputLabel')).fill(`https://inlay.example/${'a'.repeat(60)}`);
  await pressButton(page, t('messages.send'));
  await getInput(page, t('messages.inputLabel')).fill('あ'.repeat(1001));
  await getText(page, t('messages.resend')).waitFor();
  await captureScreen(page, 'thread-failed');

  await pressButton(page, t('messages.delete'));
  await captureScreen(page, 'thread-discard');

  await pressButton(page, t('common.discard.confirm'));
  await server.runSql(
    'update clinics set name = null, address_text = null, lat = null, lng = null',
  );
  await insertMessage(server.context, worker, shift, { body: 'ありがとうございました。' });
  await getText(page, t('errors.thread_closed')).waitFor();
  await captureScreen(page, 'thread-closed');
});

test('empty and failed lists, and denied permission', async ({ server, openApp, t }) => {
  const page = await openApp(await server.createWorker());
  await page.goto(`${page.url()}&push=denied`);
  await selectTab(page, t('common.tabs.Messages'));
  await captureScreen(page, 'threads-empty');

  await pressButton(page, t('notifications.title'));
  await captureScreen(page, 'notifications-empty');

  await failRequests(page, /\/notifications\?/);
  await selectTab(page, t('notifications.filters.unread'));
  await captureScreen(page, 'notifications-failed');

  await pressButton(page, t('notifications.openSettings'));
  await page.getByRole('switch', { name: t('notifications.categories.reminders') }).click();
  await captureScreen(page, 'notification-settings');
});
