import { test } from '../support/browser-test.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { createFavouriteWorker } from '../support/favourite-workers.ts';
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
import { loadSampleLogin, LONG_CLINIC_NAME, LONG_WORKER_NAME } from '../support/sample-logins.ts';

async function createClinicWithFavourites(server) {
  const clinic = await server.createClinic({ name: LONG_CLINIC_NAME });
  const favourites = [];
  for (const displayName of [LONG_WORKER_NAME, '見本 さくら', '見本 あおい'])
    favourites.push(
      await createFavouriteWorker(server, clinic, { displayName, ratingAvg: 4.8, ratingCount: 12 }),
    );
  return { clinic, favourites };
}

async function captureDialog(page, name) {
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, name);
}

function inviteWorker(server, clinic, posting, worker) {
  return server.request(clinic, 'POST', `/postings/${posting.id}/invitations`, {
    workerIds: [worker.userId],
  });
}

test("a clinic's postings and applicants", async ({ server, openApp, t }) => {
  const page = await openApp(await loadSampleLogin(server, 'clinic'));
  await getButton(page, t('postings.newPosting')).waitFor();
  await captureScreen(page, 'postings');

  await pressRow(page, t('postings.waitingCount', { count: 3 }));
  await captureScreen(page, 'own-posting');

  await pressButton(page, t('common.back'));
  await selectTab(page, t('postings.periods.past'));
  await captureScreen(page, 'postings-past');

  await selectTab(page, t('common.tabs.Applicants'));
  await captureScreen(page, 'applicants');
  await getButton(page, t('postings.applicants.decline')).first().click();
  await captureDialog(page, 'applicants-decline');
});

test('the posting form', async ({ server, openApp, t }) => {
  const page = await openApp(await loadSampleLogin(server, 'clinic'));
  await pressButton(page, t('postings.newPosting'));
  await pickDateTime(page, t('common.end'), '09:45');
  await pressButton(page, t('postings.post'));
  await captureScreen(page, 'new-posting-errors');

  await pressRow(page, /Saturday|土曜日/);
  await pickDateTime(page, t('common.end'), '18:00');
  await getInput(page, t('common.wage')).fill('1200');
  await getText(page, t('postings.market.scopes.matching')).waitFor();
  await captureScreen(page, 'new-posting');

  await pressButton(page, t('postings.postDates', { count: 4 }));
  await captureDialog(page, 'new-posting-below-minimum');
});

test('posting again when the start is too near', async ({ server, openApp, t }) => {
  const { clinic } = await createClinicWithFavourites(server);
  await server.createPosting(clinic, { date: '2027-01-29', start: '09:00' });
  server.setTime('2027-02-05T08:42:00+09:00');
  const page = await openApp(clinic);
  await selectTab(page, t('postings.periods.past'));
  await pressButton(page, t('postings.postAgain'));
  await toggleCheckbox(page, t('common.today'));
  await toggleCheckbox(page, t('postings.invitations.selectAll', { count: 3 }));
  await captureScreen(page, 'post-again');

  await page.context().setOffline(true);
  await toggleCheckbox(page, t('common.tomorrow'));
  await getText(page, t('postings.market.unavailable')).waitFor();
  await captureScreen(page, 'post-again-offline');
});

test('managing a posting', async ({ server, openApp, t }) => {
  const { clinic, favourites } = await createClinicWithFavourites(server);
  const posting = await server.createPosting(clinic, { headcount: 3 });
  await server.createShift(await server.createWorker(), posting);
  await server.createApplication(favourites[0], posting);
  await inviteWorker(server, clinic, posting, favourites[1]);
  const page = await openApp(clinic);
  await pressRow(page, t('postings.waitingCount', { count: 1 }));
  await captureScreen(page, 'own-posting-booked');

  await pressButton(page, t('postings.invitations.title'));
  await toggleCheckbox(page, '見本 あおい');
  await captureScreen(page, 'invite-sheet');

  await pressButton(page, t('common.close'));
  await pressButton(page, t('postings.cancel'));
  await getInput(page, t('shifts.reason')).waitFor();
  await captureScreen(page, 'cancel-posting-sheet');
});

test('editing and closing a posting', async ({ server, openApp, t }) => {
  const clinic = await server.createClinic();
  await server.createPosting(clinic);
  const page = await openApp(clinic);
  await pressRow(page, t('postings.statuses.open'));
  await pressButton(page, t('postings.edit'));
  await captureScreen(page, 'edit-posting');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('postings.close'));
  await captureDialog(page, 'close-posting-dialog');
});

test('a new clinic with nothing yet', async ({ server, openApp, t }) => {
  const page = await openApp(await server.createClinic({ verified: 'pending' }));
  await getText(page, t('postings.empty.upcoming.title')).waitFor();
  await captureScreen(page, 'postings-empty');
  await selectTab(page, t('common.tabs.Applicants'));
  await captureScreen(page, 'applicants-empty');
});

test('shift detail before and after applying', async ({ server, openApp, t }) => {
  const page = await openApp(await loadSampleLogin(server, 'worker'));
  await getFebruaryCell(page, 16).click();
  await pressRow(page, /\d\.\d km/);
  await captureScreen(page, 'posting-detail');

  await pressButton(page, t('postings.apply'));
  await pressButton(page, t('postings.withdraw'));
  await captureDialog(page, 'posting-withdraw-dialog');
});

test('an invitation with other dates', async ({ server, openApp, t }) => {
  const {
    clinic,
    favourites: [worker],
  } = await createClinicWithFavourites(server);
  const postings = [];
  for (const day of [12, 13, 20, 27])
    postings.push(await server.createPosting(clinic, { date: `2027-02-${day}` }));
  for (const posting of postings.slice(0, 2)) await inviteWorker(server, clinic, posting, worker);
  await server.request(worker, 'PUT', '/me/availability', { add: [{ date: '2027-02-13' }] });
  const page = await openApp(worker);
  await getFebruaryCell(page, 12).click();
  await pressRow(page, /\d\.\d km/);
  await getText(page, t('postings.otherDates.title')).waitFor();
  await captureScreen(page, 'posting-invited');

  await toggleCheckbox(page, t('postings.otherDates.selectAll', { count: 3 }));
  await captureScreen(page, 'posting-other-dates');

  await server.createShift(await server.createWorker(), postings[3]);
  await pressButton(page, t('postings.otherDates.apply', { count: 4 }));
  await getButton(page, t('common.done')).waitFor();
  await captureScreen(page, 'posting-apply-results');
});
