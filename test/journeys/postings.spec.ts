import { expect, test } from '../support/browser-test.ts';
import {
  getButton,
  getFebruaryCell,
  getInput,
  getText,
  pickDateTime,
  pressButton,
  pressRow,
  selectTab,
} from '../support/page-actions.ts';

test('a 45-minute posting is rejected and the form keeps its input', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createClinic());
  await pressButton(page, 'New posting');
  await pickDateTime(page, 'End', '09:45');
  await getInput(page, 'Hourly wage').fill('１８００');
  await pressButton(page, 'Post shift');

  await expect(getText(page, 'Shifts need at least 60 minutes.')).toBeVisible();
  await expect(getInput(page, 'Hourly wage')).toHaveValue('１８００');
});

test('accepting one of two applicants fills the posting and expires the other', async ({
  server,
  openApp,
}) => {
  const clinic = await server.createClinic();
  const posting = await server.createPosting(clinic, { headcount: 1 });
  await server.createApplication(await server.createWorker(), posting);
  await server.createApplication(await server.createWorker(), posting);
  const page = await openApp(clinic);

  await selectTab(page, 'Applicants');
  await getButton(page, 'Accept').first().click();
  await selectTab(page, 'Postings');
  await pressRow(page, 'Filled');

  await expect(getText(page, /^Accepted$/)).toBeVisible();
  await expect(getText(page, /^Expired$/)).toBeVisible();
});

test('a posting that fills while it is on screen says so', async ({ server, openApp }) => {
  const posting = await server.createPosting(await server.createClinic());
  const otherWorker = await server.createWorker();
  const page = await openApp(await server.createWorker());
  await getFebruaryCell(page, 12).click();
  await pressRow(page, 'Sample Dental');

  await page.route('**/applications', async (route) => {
    await server.createShift(otherWorker, posting);
    await route.continue();
  });
  await pressButton(page, 'Apply');

  await expect(getText(page, 'This shift has just been filled.')).toBeVisible();
});

test('leaving an edited posting form asks first', async ({ server, openApp }) => {
  const page = await openApp(await server.createClinic());
  await pressButton(page, 'New posting');
  await getInput(page, 'Duties').fill('Scaling');
  await pressButton(page, 'Back');
  await pressButton(page, 'Go back');

  await expect(getInput(page, 'Duties')).toHaveValue('Scaling');
});

test('a clinic cancels a posting with a reason', async ({ server, openApp }) => {
  const clinic = await server.createClinic();
  await server.createPosting(clinic);
  const page = await openApp(clinic);
  await pressRow(page, 'Fri 12 Feb');
  await pressButton(page, 'Cancel posting');
  await getInput(page, 'Reason').fill('Closed that day');
  await pressButton(page, 'Yes, cancel it');

  await expect(getText(page, /^Cancelled$/)).toBeVisible();
});
