import { expect, test } from '../support/browser-test.ts';
import { createCompletedShift, createCompletedShifts } from '../support/completed-shifts.ts';
import {
  getButton,
  getFebruaryCell,
  getInput,
  getText,
  pressButton,
  pressRow,
  selectOption,
  selectTab,
} from '../support/page-actions.ts';

const WINDOW_CLOSED_MESSAGE = 'Reviews close 14 days after the shift.';
let clinic;
let worker;

test.beforeEach(async ({ server }) => {
  clinic = await server.createClinic();
  worker = await server.createWorker();
});

async function openCompletedShift(page) {
  await selectTab(page, 'My shifts');
  await selectTab(page, 'Completed');
  await pressRow(page, 'Sample Dental');
}

async function fillReview(page) {
  await openCompletedShift(page);
  await pressButton(page, 'Write a review');
  await selectOption(page, '4 stars');
  await getInput(page, 'Message (optional)').fill('A kind team.');
}

test('a shift from 15 days ago cannot be reviewed', async ({ server, openApp }) => {
  await createCompletedShift(server, worker, clinic, 15);
  const page = await openApp(worker);
  await openCompletedShift(page);

  await expect(getText(page, WINDOW_CLOSED_MESSAGE)).toBeVisible();
  await expect(getButton(page, 'Write a review')).toHaveCount(0);
});

test('a review begun on day 14 and posted on day 15 is refused', async ({ server, openApp }) => {
  await createCompletedShift(server, worker, clinic, 14);
  const page = await openApp(worker);
  await fillReview(page);
  server.setTime('2027-02-06T09:00:00+09:00');
  await pressButton(page, 'Post review');

  await expect(getText(page, WINDOW_CLOSED_MESSAGE)).toBeVisible();
  expect(await server.runSql('select id from reviews')).toEqual([]);
});

test('another worker reads a review before applying', async ({ server, openApp }) => {
  await createCompletedShift(server, worker, clinic);
  await server.createPosting(clinic);
  const page = await openApp(worker);
  await fillReview(page);
  await pressButton(page, 'Post review');
  await getText(page, 'Your review is posted.').waitFor();

  const readerPage = await openApp(await server.createWorker());
  await getFebruaryCell(readerPage, 12).click();
  await pressRow(readerPage, 'Rated 4.0 out of 5 from 1 review');

  await expect(getText(readerPage, 'A kind team.')).toBeVisible();
});

test('the Offer button appears with the third completed shift', async ({ server, openApp }) => {
  for (const daysAgo of [2, 3]) await createCompletedShift(server, worker, clinic, daysAgo);
  await server.createShift(worker, await server.createPosting(clinic, { date: '2027-02-04' }));
  const page = await openApp(clinic);
  const offerButton = getButton(page, 'Offer direct employment');
  await selectTab(page, 'Worked shifts');
  await selectTab(page, 'History');
  await expect(getText(page, 'Sample Worker')).toHaveCount(2);
  await expect(offerButton).toHaveCount(0);

  await selectTab(page, 'To do');
  await pressButton(page, 'Confirm completion');
  await pressButton(page, 'Confirm these hours');
  await selectTab(page, 'History');

  await expect(offerButton).toBeVisible();
});

test('a worker accepts an offer and the clinic sees the answer', async ({ server, openApp }) => {
  await createCompletedShifts(server, worker, clinic, 3);
  const clinicPage = await openApp(clinic);
  await selectTab(clinicPage, 'Worked shifts');
  await selectTab(clinicPage, 'History');
  await pressButton(clinicPage, 'Offer direct employment');
  await selectOption(clinicPage, 'Part-time');
  await getInput(clinicPage, 'Message (optional)').fill('Tuesdays and Fridays');
  await pressButton(clinicPage, 'Send offer');
  await getButton(clinicPage, 'Withdraw').waitFor();

  const page = await openApp(worker);
  await selectTab(page, 'My Page');
  await expect(getText(page, 'Tuesdays and Fridays')).toBeVisible();
  await pressButton(page, 'Accept');
  await pressButton(page.getByRole('dialog'), 'Accept');

  await expect(getText(clinicPage, /^Accepted$/)).toBeVisible();
});
