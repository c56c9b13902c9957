import { addHours } from 'date-fns';
import { expect, test } from '../support/browser-test.ts';
import { TEST_NOW } from '../support/builders.ts';
import {
  getButton,
  getInput,
  getText,
  pickDateTime,
  pressButton,
  pressRow,
  selectOption,
  selectTab,
} from '../support/page-actions.ts';
import { AFTER_SHIFT, buildHours, createBooking } from '../support/shift-requests.ts';

async function createPendingRequest(server) {
  server.setTime('2027-02-12T07:00:00+09:00');
  const booking = await createBooking(server, { shift: { status: 'cancelled_worker' } });
  await booking.requestChange({ status: 'cancelled_clinic', cancelReason: 'We closed that day' });
  return booking;
}

async function openShiftsTab(openApp, account, options?) {
  const page = await openApp(account, options);
  await selectTab(page, account.role === 'worker' ? 'My shifts' : 'Worked shifts');
  return page;
}

test('confirming 150 minutes at 1,800 yen makes 4,500 yen pending', async ({ server, openApp }) => {
  const booking = await createBooking(server);
  server.setTime(AFTER_SHIFT);
  const clinicPage = await openShiftsTab(openApp, booking.clinic);
  await pressButton(clinicPage, 'Confirm completion');
  await expect(getText(clinicPage, '¥5,400')).toBeVisible();
  await pickDateTime(clinicPage, 'End', '12:30');
  await expect(getText(clinicPage, '¥4,500')).toBeVisible();
  await pressButton(clinicPage, 'Confirm these hours');
  await expect(getText(clinicPage, 'Confirmed. The pay is ¥4,500.')).toBeVisible();
  expect(await booking.getShift()).toMatchObject({ pay: 4500, payoutStatus: 'pending' });

  const workerPage = await openShiftsTab(openApp, booking.worker);
  await selectTab(workerPage, 'Completed');
  await pressRow(workerPage, /¥4,500.*Payout pending/);
  await expect(getText(workerPage, '¥1,800 × 150 min ÷ 60')).toBeVisible();
});

test('accepting a change request updates the status and clears the badge', async ({
  server,
  openApp,
}) => {
  const booking = await createPendingRequest(server);
  const page = await openShiftsTab(openApp, booking.worker);
  const tab = page.getByRole('tab', { name: 'My shifts' });
  await expect(tab).toHaveAccessibleName('My shifts, 1 waiting');
  await selectTab(page, 'Cancelled');
  await pressRow(page, 'Change requested');
  await expect(
    page.getByLabel('Status: before, Cancelled by worker; after, Cancelled by clinic'),
  ).toBeVisible();
  await pressButton(page, 'Accept');

  await expect(tab).toHaveAccessibleName('My shifts');
  await expect(getText(page, 'Cancelled by clinic')).toBeVisible();
  await expect(getText(page, 'Change request')).toBeHidden();
  expect((await booking.getShift()).status).toBe('cancelled_clinic');
});

test('a correction needs a note, which the clinic sees and answers', async ({
  server,
  openApp,
}) => {
  const booking = await createPendingRequest(server);
  const workerPage = await openShiftsTab(openApp, booking.worker);
  await pressRow(workerPage, 'Change request');
  await pressButton(workerPage, 'Request correction');
  await pressButton(workerPage, 'Send note');
  await expect(getText(workerPage, 'This is required.')).toBeVisible();
  expect((await booking.getShift()).changeRequest.state).toBe('pending');

  await getInput(workerPage, 'What should be corrected?').fill('It was a power cut');
  await pressButton(workerPage, 'Send note');
  await expect(getText(workerPage, 'Note sent to the clinic')).toBeVisible();
  await expect(workerPage.getByRole('dialog')).toBeHidden();
  expect((await booking.getShift()).changeRequest.state).toBe('correction_requested');

  const clinicPage = await openShiftsTab(openApp, booking.clinic);
  await expect(getText(clinicPage, 'It was a power cut')).toBeVisible();
  await pressButton(clinicPage, 'Send a new request');
  await getInput(clinicPage, 'Reason').fill('Power cut');
  await pressButton(clinicPage, 'Send change request');
  await expect
    .poll(async () => (await booking.getShift()).changeRequest)
    .toMatchObject({
      state: 'pending',
      proposed: { status: 'cancelled_clinic', cancelReason: 'Power cut' },
    });
});

for (const [instant, expectedNotice] of [
  ['2027-02-11T09:55:00+09:00', "Cancel by Thu 11 Feb 10:00 and it won't go on your record."],
  ['2027-02-11T10:01:00+09:00', 'this will go on your record'],
]) {
  test(`cancelling at ${instant} first says: ${expectedNotice}`, async ({ server, openApp }) => {
    const booking = await createBooking(server);
    server.setTime(instant);
    const page = await openShiftsTab(openApp, booking.worker);
    await pressRow(page, 'Sample Dental');
    await pressButton(page, 'Cancel shift');
    await expect(getText(page, expectedNotice)).toBeVisible();
    await getInput(page, 'Reason').fill('Fever');
    await pressButton(page, 'Yes, cancel it');

    await expect(getText(page, 'Cancelled by worker')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
}

test("the clinic confirms the worker's report in one tap", async ({ server, openApp }) => {
  const booking = await createBooking(server);
  server.setTime(AFTER_SHIFT);
  const workerPage = await openShiftsTab(openApp, booking.worker);
  await pressButton(workerPage, 'Report your hours');
  await pickDateTime(workerPage, 'End', '13:30');
  await getInput(workerPage, 'Break').fill('１０');
  await pressButton(workerPage, 'Send to clinic');
  await expect(getButton(workerPage, 'Change your report')).toBeVisible();

  const clinicPage = await openShiftsTab(openApp, booking.clinic);
  await pressButton(clinicPage, 'Confirm as reported');
  await expect(getText(clinicPage, 'Confirmed. The pay is ¥6,000.')).toBeVisible();
});

test('a worker sees a shortfall and objects, and the clinic sees the note', async ({
  server,
  openApp,
}) => {
  const booking = await createBooking(server);
  server.setTime(AFTER_SHIFT);
  await booking.reportHours(buildHours('10:00', '13:30'));
  await booking.completeShift(buildHours('10:00', '13:00'));
  const workerPage = await openShiftsTab(openApp, booking.worker);
  await selectTab(workerPage, 'Completed');
  await pressRow(workerPage, 'Sample Dental');
  await expect(
    getText(workerPage, '30 min less than you reported, a difference of ¥900'),
  ).toBeVisible();
  await pressButton(workerPage, 'Object to this record');
  await getInput(workerPage, 'What happened?').fill('I cleaned up until 13:30');
  await pressButton(workerPage, 'Send objection');
  await expect(getText(workerPage, 'The clinic and Inlay support have your note.')).toBeVisible();

  const clinicPage = await openShiftsTab(openApp, booking.clinic);
  await expect(getText(clinicPage, 'I cleaned up until 13:30')).toBeVisible();
});

test('editing a recorded no-show sends a change request', async ({ server, openApp }) => {
  const booking = await createBooking(server);
  server.setTime(AFTER_SHIFT);
  const page = await openShiftsTab(openApp, booking.clinic);
  await pressRow(page, 'Sample Worker');
  await pressButton(page, 'Record a no-show');
  await pressButton(page, 'Record');
  await pressButton(page, 'Edit record');
  await selectOption(page, 'Completed');
  await expect(getText(page, 'Pay goes up by ¥5,400.')).toBeVisible();
  await pressButton(page, 'Send change request');

  await expect(getText(page, "Waiting for the worker's answer.")).toBeVisible();
  expect(await booking.getShift()).toMatchObject({
    status: 'no_show',
    changeRequest: { proposed: { status: 'completed' } },
  });
});

test('My shifts and a shift open from a cold start with the server unreachable', async ({
  server,
  openApp,
}) => {
  const { worker, shift } = await createBooking(server);
  const pastBooking = await createBooking(server, {
    worker,
    posting: { date: '2027-01-28', wage: 2000 },
    shift: { status: 'completed' },
  });
  const page = await openApp(worker, { phoneTime: TEST_NOW });
  for (const { applicationId } of [shift, pastBooking.shift]) {
    await expect
      .poll(() => page.evaluate(() => localStorage.getItem('inlay.offlineCopy') ?? ''))
      .toContain(`"applicationId":"${applicationId}"`);
  }
  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.clock.setSystemTime(addHours(TEST_NOW, 25));
  await page.reload();

  await selectTab(page, 'My shifts');
  await expect(getText(page, /^Offline$/)).toBeVisible();
  await pressRow(page, 'Sample Dental');
  await expect(getText(page, 'Scaling and maintenance')).toBeVisible();
  await expect(getButton(page, 'Cancel shift')).toBeDisabled();
  await pressButton(page, 'Back');
  await selectTab(page, 'Completed');
  await expect(getText(page, '¥6,000')).toBeVisible();
});

test('a shift that ends while the app is open is listed first when Worked shifts is opened', async ({
  server,
  openApp,
}) => {
  const { clinic } = await createBooking(server);
  const page = await openShiftsTab(openApp, clinic);
  await expect(getText(page, 'No worked shifts yet')).toBeVisible();
  await selectTab(page, 'Postings');
  server.setTime('2027-02-12T13:00:00+09:00');
  await selectTab(page, 'Worked shifts');

  await expect(getButton(page, 'Confirm completion')).toBeVisible();
});
