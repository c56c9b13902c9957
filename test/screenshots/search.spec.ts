import { createRandom } from '@inlay/dev/random';
import { test } from '../support/browser-test.ts';
import { captureScreen } from '../support/capture-screen.ts';
import {
  getButton,
  getInput,
  getText,
  openPicker,
  pressButton,
  pressRow,
  selectOption,
  selectTab,
} from '../support/page-actions.ts';
import { loadSampleLogin, LONG_CLINIC_NAME } from '../support/sample-logins.ts';

function waitForSheetToClose(page) {
  return page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('search with sample data', async ({ server, openApp, t }) => {
  const page = await openApp(await loadSampleLogin(server, 'worker'));
  await selectTab(page, t('common.tabs.Search'));
  await captureScreen(page, 'search-list');

  await openPicker(page, t('calendar.sortBy'));
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'search-sort');
  await selectOption(page, t('calendar.sorts.wage'));
  await waitForSheetToClose(page);

  await selectTab(page, t('search.views.map'));
  await captureScreen(page, 'search-map');

  await openPicker(page, t('search.role.title'));
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'search-role');
  await selectOption(page, t('common.qualifications.technician'));
  await waitForSheetToClose(page);

  await pressButton(page, t('search.date'));
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'search-date');
  await selectOption(page, t('common.tomorrow'));
  await waitForSheetToClose(page);

  await getInput(page, t('search.minWage.label')).fill('20,000');
  await getText(page, t('search.empty.title')).waitFor();
  await captureScreen(page, 'search-empty');
});

test('a map with more clinics than pins', async ({ server, openApp, t }) => {
  const random = createRandom(1);
  for (let index = 0; index < 120; index++) {
    const clinic = await server.createClinic({
      lat: random.pickDecimal(35.6, 35.76),
      lng: random.pickDecimal(139.67, 139.86),
    });
    await server.createPosting(clinic, { wage: random.pickInteger(30, 50) * 50 });
  }
  const page = await openApp(await server.createWorker());
  await selectTab(page, t('common.tabs.Search'));
  await selectTab(page, t('search.views.map'));
  await captureScreen(page, 'search-map-dense');

  await page.route('**/clinic-pins?*', (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal_error' } } }),
  );
  await pressButton(page, 'Zoom in');
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen(page, 'search-map-error');
});

test('search with long names, no location and no network', async ({ server, openApp, t }) => {
  const clinic = await server.createClinic({ name: LONG_CLINIC_NAME });
  await server.createPosting(clinic, { wage: 20_000, end: '20:00' });
  await server.createPosting(clinic, { date: '2027-12-22' });
  const worker = await server.createWorker({ lat: null, lng: null, selectedPrefecture: 46 });
  const page = await openApp(worker, { permissions: [] });
  await selectTab(page, t('common.tabs.Search'));
  await getButton(page, t('common.openSystemSettings')).waitFor();
  await getInput(page, t('search.minWage.label')).fill('1.800');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'search-no-location');

  await getInput(page, t('search.minWage.label')).fill('1800');
  await page.getByRole('alert').waitFor({ state: 'detached' });
  await selectTab(page, t('search.views.map'));
  await captureScreen(page, 'search-map-no-location');

  await pressRow(page, LONG_CLINIC_NAME);
  await getText(page, t('search.clinic.title')).waitFor();
  await captureScreen(page, 'search-clinic');

  await pressButton(page, t('common.back'));
  await page.context().setOffline(true);
  await getInput(page, t('search.minWage.label')).fill('1900');
  await getText(page, t('common.offline.noCopy')).waitFor();
  await captureScreen(page, 'search-offline');
});
