import { expect, test } from '../support/browser-test.ts';
import { createFavouriteWorker } from '../support/favourite-workers.ts';
import { getButton, getText, pressButton, pressRow, selectTab } from '../support/page-actions.ts';
import { toggleCheckbox } from '../support/posting-actions.ts';

/** A clinic with three favourites and an earlier 09:00-13:00 posting, at `time` on 5 February. */
async function setUpMorning(server, time) {
  server.setTime(`2027-02-05T${time}:00+09:00`);
  const clinic = await server.createClinic();
  await server.createPosting(clinic, { date: '2027-01-29', start: '09:00', status: 'closed' });
  const favourites = await Promise.all(
    ['Aoi', 'Hana', 'Mei'].map((displayName) =>
      createFavouriteWorker(server, clinic, { displayName }),
    ),
  );
  return { clinic, favourites };
}

/** Returns a function that reads how many taps the page has received since this call. */
async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}

async function fillRepostForToday(page) {
  await selectTab(page, 'Past');
  await pressButton(page, 'Post again');
  await toggleCheckbox(page, 'Today');
  await toggleCheckbox(page, 'Invite all 3');
}

test('at 07:30 a 09:00 shift is reposted in at most 6 taps and booked in at most 2', async ({
  server,
  openApp,
}) => {
  const { clinic, favourites } = await setUpMorning(server, '07:30');
  const clinicPage = await openApp(clinic);
  // Every browser registers the same local token, and the last account to register it keeps it.
  const listTokenOwners = () => server.runSql('select user_id from device_tokens');
  await expect.poll(listTokenOwners).toEqual([{ user_id: clinic.userId }]);
  const workerPage = await openApp(favourites[0]);
  await expect.poll(listTokenOwners).toEqual([{ user_id: favourites[0].userId }]);
  const getClinicTapCount = await startTapCounter(clinicPage);
  const getWorkerTapCount = await startTapCounter(workerPage);

  await fillRepostForToday(clinicPage);
  await pressButton(clinicPage, 'Post and invite 3');
  await expect(getText(clinicPage, '3 invited')).toBeVisible();

  const findPush = () => server.context.outbox.push.find(({ data }) => data.type === 'invitation');
  await expect.poll(findPush).toBeDefined();
  await workerPage.evaluate((data) => {
    window.tapCount++;
    window.inlayPush.emitTap(data);
  }, findPush().data);
  await pressButton(workerPage, 'Book now');

  await expect(getText(workerPage, 'You are booked for this shift.')).toBeVisible();
  await expect(getText(clinicPage, '1 of 1 booked')).toBeVisible();
  expect(await getClinicTapCount()).toBe(5);
  expect(await getWorkerTapCount()).toBe(2);
});

test('at 08:42 the form offers the earliest start that can still be posted', async ({
  server,
  openApp,
}) => {
  const { clinic } = await setUpMorning(server, '08:42');
  const page = await openApp(clinic);
  await fillRepostForToday(page);
  await pressButton(page, 'Post and invite 3');
  await pressButton(page, 'Change to 09:20–13:00');
  await pressButton(page, 'Post and invite 3');

  await expect(
    page.getByRole('button', { name: /Fri 5 Feb 09:20–13:00.*3 invited/ }),
  ).toBeVisible();
});

test('a retry after a lost response posts once and keeps every invitation', async ({
  server,
  openApp,
}) => {
  const { clinic } = await setUpMorning(server, '07:30');
  const page = await openApp(clinic);
  await fillRepostForToday(page);
  await page.route(
    (url) => url.pathname === '/postings',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, 'Post and invite 3');
  await expect(getText(page, "Couldn't reach the server.")).toBeVisible();
  await pressButton(page, 'Post and invite 3');

  await expect(getText(page, '3 invited')).toHaveCount(1);
  expect(
    await server.runSql(`select id from notifications where type = 'invitation'`),
  ).toHaveLength(3);
});

test('inviting a favourite who has already applied books them', async ({ server, openApp }) => {
  const { clinic, favourites } = await setUpMorning(server, '07:30');
  await server.createApplication(favourites[0], await server.createPosting(clinic));
  const page = await openApp(clinic);
  await pressRow(page, 'Fri 12 Feb');
  await pressButton(page, 'Invite favourites');
  await toggleCheckbox(page, 'Aoi Has applied');
  await pressButton(page, 'Send invitations');

  await expect(getButton(page, 'View shift')).toBeVisible();
});
