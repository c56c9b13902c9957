import { expect, test } from '../support/browser-test.ts';
import { getLocationAtDistance } from '../support/builders.ts';
import {
  getInput,
  getText,
  openPicker,
  pressButton,
  pressRow,
  selectOption,
  selectTab,
} from '../support/page-actions.ts';

const OSAKA = { prefecture: 27, lat: 34.69, lng: 135.5 };

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

/** Waits for the sheet to close, because `fill` would type into a field that it still covers. */
async function selectFilter(page, filterName, optionName) {
  await pressButton(page, filterName);
  await selectOption(page, optionName);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('each filter narrows the list', async ({ server, openApp }) => {
  await server.createPosting(await server.createClinic());
  const clinic = await server.createClinic({ name: 'Osaka Dental', ...OSAKA });
  await server.createPosting(clinic, { wage: 2400, date: '2027-02-13' });
  await server.createPosting(clinic, { wage: 1800 });
  await server.createPosting(clinic, { wage: 2200 });
  await server.createPosting(clinic, { wage: 5000, role: 'dentist' });
  const page = await openApp(await server.createWorker());
  await selectTab(page, 'Search');
  await expect(getHeading(page, '1 shift')).toBeVisible();

  await selectFilter(page, 'Prefecture', 'Osaka');
  await expect(getHeading(page, '3 shifts')).toBeVisible();

  await selectFilter(page, 'Date', 'Friday 12 February');
  await expect(getHeading(page, '2 shifts')).toBeVisible();

  await getInput(page, 'Minimum hourly wage').fill('２，０００円');
  await expect(getHeading(page, '1 shift')).toBeVisible();
  await expect(getText(page, '¥2,200/h')).toBeVisible();
  await expect(getInput(page, 'Minimum hourly wage')).toBeFocused();

  await openPicker(page, 'Role');
  await selectOption(page, 'Dentist');
  await expect(getText(page, '¥5,000/h')).toBeVisible();
});

test('an empty search leads to a wider radius', async ({ server, openApp }) => {
  await server.createPosting(await server.createClinic(getLocationAtDistance(15)));
  const page = await openApp(await server.createWorker({ radiusKm: 10 }));
  await selectTab(page, 'Search');
  await expect(getText(page, 'No shifts match. Widen the radius or add days.')).toBeVisible();

  await pressButton(page, 'Change search area');
  await selectOption(page, '20 km');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Sample Dental' })).toContainText('15.0 km');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test("a pin leads to the clinic's shifts under the same filters", async ({ server, openApp }) => {
  const clinic = await server.createClinic({ name: 'North Dental', ...getLocationAtDistance(5) });
  await server.createPosting(clinic, { wage: 1800 });
  await server.createPosting(clinic, { wage: 2200, duties: 'Fluoride varnish' });
  await server.createPosting(await server.createClinic(), { wage: 2500 });
  const page = await openApp(await server.createWorker());
  await selectTab(page, 'Search');
  await selectTab(page, 'Map');
  await expect(getText(page, '3 shifts at 2 clinics')).toBeVisible();

  await getInput(page, 'Minimum hourly wage').fill('2000');
  await pressButton(page, 'North Dental, 1 shift, ¥2,200/h');

  await expect(getHeading(page, '1 shift')).toBeVisible();
  await pressRow(page, '¥2,200/h');
  await expect(getText(page, 'Fluoride varnish')).toBeVisible();
});

test('the map loads the visible region after a zoom and a pan', async ({ server, openApp }) => {
  for (const distanceKm of [-8, 0, 8])
    await server.createPosting(await server.createClinic(getLocationAtDistance(distanceKm)));
  const page = await openApp(await server.createWorker());
  await selectTab(page, 'Search');
  await selectTab(page, 'Map');

  await pressButton(page, 'Zoom in');
  await expect(getText(page, '1 shift at 1 clinic')).toBeVisible();

  await page.mouse.move(20, 600);
  await page.mouse.down();
  await page.mouse.move(320, 600, { steps: 20 });
  await page.mouse.up();
  await expect(getText(page, 'No results in this part of the map')).toBeVisible();

  await pressButton(page, 'Show all results');
  await expect(getText(page, '3 shifts at 3 clinics')).toBeVisible();
});

test.describe('a worker with no location', () => {
  async function createWorkerFromOsaka(server) {
    await server.createPosting(await server.createClinic({ name: 'Osaka Dental', ...OSAKA }));
    await server.createPosting(await server.createClinic({ name: 'Tokyo Dental' }));
    return server.createWorker({ lat: null, lng: null, homePrefecture: OSAKA.prefecture });
  }

  test('sees the home prefecture when location is denied', async ({ server, openApp }) => {
    const page = await openApp(await createWorkerFromOsaka(server), { permissions: [] });
    await selectTab(page, 'Search');

    await expect(
      getText(page, 'Location access is off, so this shows your home prefecture, Osaka.'),
    ).toBeVisible();
    await expect(page.getByRole('button', { name: 'Dental' })).toContainText('Osaka Dental');
  });

  test("searches around the phone's position on request", async ({ server, openApp }) => {
    const page = await openApp(await createWorkerFromOsaka(server), {
      permissions: ['geolocation'],
      geolocation: { latitude: 35.69, longitude: 139.77 },
    });
    await selectTab(page, 'Search');

    await pressButton(page, 'Use my current location');

    await expect(page.getByRole('button', { name: 'Dental' })).toContainText('Tokyo Dental');
  });
});
