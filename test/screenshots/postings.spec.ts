import { test } from '../support/browser-test.ts';
import { captureScreen } from '../support/capture-screen.ts';
import {
  getButton,
  getFebruaryCell,
  pressButton,
  pressRow,
  selectTab,
} from '../support/page-actions.ts';
import { loadSampleLogin } from '../support/sample-logins.ts';

test("a clinic's postings and applicants", async ({ server, openApp, t }) => {
  const page = await openApp(await loadSampleLogin(server, 'clinic'));
  await getButton(page, t('postings.newPosting')).waitFor();
  await captureScreen(page, 'postings');

  await pressRow(page, t('postings.waitingCount', { count: 3 }));
  await captureScreen(page, 'own-posting');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('postings.newPosting'));
  await captureScreen(page, 'new-posting');

  await pressButton(page, t('common.back'));
  await selectTab(page, t('common.tabs.Applicants'));
  await captureScreen(page, 'applicants');
});

test('shift detail before applying', async ({ server, openApp }) => {
  const page = await openApp(await loadSampleLogin(server, 'worker'));
  await getFebruaryCell(page, 16).click();
  await pressRow(page, /\d\.\d km/);
  await captureScreen(page, 'posting-detail');
});
