import { expect, test } from '../support/browser-test.ts';
import {
  getButton,
  getFebruaryCell,
  getInput,
  getText,
  openPicker,
  pressButton,
  pressRow,
  selectOption,
  selectTab,
} from '../support/page-actions.ts';
import { toggleCheckbox } from '../support/posting-actions.ts';
import { signUp } from '../support/sign-in-actions.ts';

async function setUpClinic(page) {
  await getInput(page, 'Clinic name').fill('Ginza Dental');
  await openPicker(page, 'Prefecture');
  await selectOption(page, 'Tokyo');
  await getInput(page, 'Address').fill('1-2-3 Ginza, Chuo');
  await getInput(page, 'Latitude and longitude').fill('３５．６７１、１３９．７６５');
  await pressButton(page, 'Get started');
}

async function setUpWorker(page) {
  await getInput(page, 'Name').fill('Hana Sample');
  await selectOption(page, 'Hygienist');
  await getInput(page, 'Desired hourly wage').fill('１，８００');
  await openPicker(page, 'Home prefecture');
  await selectOption(page, 'Tokyo');
  await pressButton(page, 'Use my current location');
  await expect(getText(page, 'Location set.')).toBeVisible();
  await pressButton(page, 'Get started');
}

test('a new clinic posts, and a new worker marks the day, applies and is booked', async ({
  server,
  openApp,
  t,
}) => {
  const clinicPage = await openApp(null);
  await signUp({ page: clinicPage, server, t }, '090-2222-0001', 'clinic');
  await setUpClinic(clinicPage);
  await expect(getButton(clinicPage, 'New posting')).toBeDisabled();

  const workerPage = await openApp(null, {
    permissions: ['geolocation'],
    geolocation: { latitude: 35.69, longitude: 139.7 },
  });
  await signUp({ page: workerPage, server, t }, '090-2222-0002', 'worker');
  await setUpWorker(workerPage);
  await expect(getFebruaryCell(workerPage, 12)).toBeVisible();

  await server.runSql(`update worker_profiles set verified = 'approved'`);
  await server.runSql(`update clinics set verified = 'approved'`);

  await pressButton(clinicPage, 'New posting');
  await toggleCheckbox(clinicPage, 'Friday 12 February');
  await getInput(clinicPage, 'Hourly wage').fill('2000');
  await pressButton(clinicPage, 'Post shift');
  await expect(getText(clinicPage, '0 of 1 booked')).toBeVisible();

  await getFebruaryCell(workerPage, 12).click();
  await expect(getFebruaryCell(workerPage, 12)).toHaveAccessibleName(/1 matching shift/);
  await pressRow(workerPage, 'Ginza Dental');
  await pressButton(workerPage, 'Apply');
  await expect(getButton(workerPage, 'Withdraw application')).toBeVisible();

  await selectTab(clinicPage, 'Applicants');
  await pressButton(clinicPage, 'Accept');
  await expect(getText(clinicPage, 'Hana Sample is booked')).toBeVisible();

  await expect(getButton(workerPage, 'View shift')).toBeVisible();
  await pressButton(workerPage, 'Back');
  await expect(getFebruaryCell(workerPage, 12)).toHaveAccessibleName(/Booked 09:00–13:00/);
});
