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
import { toggleCheckbox } from '../support/posting-actions.ts';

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

test('nine Saturdays are posted from one form', async ({ server, openApp }) => {
  const page = await openApp(await server.createClinic());
  await pressButton(page, 'New posting');
  await pressRow(page, 'Saturday');
  await pressButton(page, 'Next month');
  await pressRow(page, 'Saturday');
  await pressButton(page, 'Next month');
  await toggleCheckbox(page, 'Saturday 3 April');
  await getInput(page, 'Hourly wage').fill('2000');
  await expect(getText(page, '¥72,000')).toBeVisible();
  await pressButton(page, 'Post 9 dates');

  await expect(getText(page, 'Posted 9 shifts')).toBeVisible();
  const rows = await server.runSql(
    `select to_char(date, 'MM-DD') as day from postings order by date`,
  );
  expect(rows.map(({ day }) => day).join(' ')).toBe(
    '02-06 02-13 02-20 02-27 03-06 03-13 03-20 03-27 04-03',
  );
});

test('the legal break follows the times until the clinic types its own', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createClinic());
  await pressButton(page, 'New posting');
  await pickDateTime(page, 'End', '16:00');
  await expect(getInput(page, 'Break')).toHaveValue('45');
  await pickDateTime(page, 'End', '18:00');
  await expect(getInput(page, 'Break')).toHaveValue('60');

  await getInput(page, 'Break').fill('90');
  await pickDateTime(page, 'End', '16:00');
  await expect(getInput(page, 'Break')).toHaveValue('90');
});

test('a clinic moves a posting to another date', async ({ server, openApp }) => {
  const clinic = await server.createClinic();
  await server.createPosting(clinic);
  const page = await openApp(clinic);
  await pressRow(page, 'Fri 12 Feb');
  await pressButton(page, 'Edit');
  await pickDateTime(page, 'Date', '2027-02-19');
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Edit')).toBeVisible();
  await expect(getText(page, 'Fri 19 Feb 2027')).toBeVisible();
});

test('a worker applies for several dates at once and gets a result for each', async ({
  server,
  openApp,
}) => {
  const clinic = await server.createClinic();
  await server.createPosting(clinic);
  await server.createPosting(clinic, { date: '2027-02-19' });
  const lastPosting = await server.createPosting(clinic, { date: '2027-02-26' });
  const page = await openApp(await server.createWorker());
  await getFebruaryCell(page, 12).click();
  await pressRow(page, 'Sample Dental');
  await toggleCheckbox(page, 'Select all 2');
  await server.createShift(await server.createWorker(), lastPosting);
  await pressButton(page, 'Apply for 3 shifts');

  await expect(getText(page, 'Applied. Waiting for the clinic.')).toHaveCount(2);
  await expect(getText(page, 'This shift has just been filled.')).toHaveCount(1);
});
