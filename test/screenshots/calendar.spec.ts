import { test } from '../support/browser-test.ts';
import { getLocationAtDistance } from '../support/builders.ts';
import { captureScreen } from '../support/capture-screen.ts';
import {
  getButton,
  getFebruaryCell,
  getText,
  openPicker,
  pressRow,
  selectTab,
} from '../support/page-actions.ts';
import { loadSampleLogin, LONG_CLINIC_NAME, LONG_WORKER_NAME } from '../support/sample-logins.ts';

test('calendar with sample data', async ({ server, openApp, t }) => {
  const page = await openApp(await loadSampleLogin(server, 'worker'));
  await getFebruaryCell(page, 9).waitFor();
  await captureScreen(page, 'calendar-month');

  await getFebruaryCell(page, 16).click();
  await getButton(page, t('calendar.clear')).waitFor();
  await captureScreen(page, 'calendar-selected');

  await getFebruaryCell(page, 8).click();
  await selectTab(page, t('calendar.views.day'));
  await captureScreen(page, 'calendar-day');

  await openPicker(page, t('calendar.area.title'));
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'calendar-area');

  await openPicker(page, t('calendar.area.awayPrefecture'));
  await captureScreen(page, 'prefecture-sheet');
});

test('calendar with long names, an empty day and no network', async ({ server, openApp, t }) => {
  await server.createPosting(await server.createClinic({ name: LONG_CLINIC_NAME }), {
    wage: 20_000,
    end: '20:00',
  });
  await server.createPosting(await server.createClinic(getLocationAtDistance(15)), {
    date: '2027-02-11',
  });
  const page = await openApp(
    await server.createWorker({ displayName: LONG_WORKER_NAME, selectedPrefecture: 46 }),
  );

  await getFebruaryCell(page, 11).click();
  await selectTab(page, t('calendar.hours.morning'));
  await getButton(
    page,
    t('calendar.suggestions.widerRadius', { count: 1, radiusKm: 20 }),
  ).waitFor();
  await captureScreen(page, 'calendar-empty-day');

  await getFebruaryCell(page, 12).click();
  await getText(page, LONG_CLINIC_NAME).waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'calendar-offline');
});

test('a weekday and its hours', async ({ server, openApp, t }) => {
  const page = await openApp(await server.createWorker());
  await pressRow(page, /every Tuesday|残りの火曜日/);
  await captureScreen(page, 'calendar-weekday');

  await selectTab(page, t('calendar.hours.custom'));
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'calendar-hours');
});

test('a posting that an unverified worker opens', async ({ server, openApp, t }) => {
  await server.createPosting(await server.createClinic());
  const page = await openApp(await server.createWorker({ verified: 'pending' }));
  await getFebruaryCell(page, 12).click();
  await pressRow(page, 'Sample Dental');
  await getButton(page, t('postings.verifyFirst')).waitFor();
  await captureScreen(page, 'posting-unverified');
});

test('calendar that fails to load', async ({ server, openApp, t }) => {
  const page = await openApp(await server.createWorker());
  await getFebruaryCell(page, 9).waitFor();
  await page.route('**/me/calendar?*', (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal_error' } } }),
  );
  await getButton(page, t('calendar.next.month')).click({ clickCount: 2 });
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen(page, 'calendar-error');
});
