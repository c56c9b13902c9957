import { expect, test } from '../support/browser-test.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { createCompletedShifts } from '../support/completed-shifts.ts';
import { chooseFile, createImage } from '../support/images.ts';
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
import { loadSampleLogin, LONG_CLINIC_NAME, LONG_WORKER_NAME } from '../support/sample-logins.ts';

test("My Page and the worker's screens", async ({ server, openApp, t }) => {
  const page = await openApp(await loadSampleLogin(server, 'worker'));
  await getFebruaryCell(page, 16).click();
  await pressRow(page, /\d\.\d km/);
  await getButton(page, t('reviews.showAll')).waitFor();
  await captureScreen(page, 'clinic-overview');

  await pressButton(page, t('common.back'));
  await selectTab(page, t('common.tabs.MyPage'));
  await captureScreen(page, 'my-page');
  await page.setViewportSize({ width: 390, height: 400 });
  await page.getByRole('button', { name: t('offers.title') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'my-page-end');

  await pressButton(page, t('offers.actions.accept.label'));
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'offer-accept');
  await pressButton(page, t('common.goBack'));

  await pressButton(page, t('profile.photo.change'));
  await captureScreen(page, 'profile-photo');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('reviews.showAll'));
  await captureScreen(page, 'reviews');
  await pressButton(page, t('common.back'));

  await pressRow(page, t('profile.edit.worker'));
  await captureScreen(page, 'edit-profile');
  await selectOption(page, t('common.qualifications.dentist'));
  await pressButton(page, t('common.save'));
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'qualification-warning');
});

test('a rejected worker sending a licence again', async ({ server, openApp, t }) => {
  const worker = await server.createWorker({
    displayName: LONG_WORKER_NAME,
    verified: 'rejected',
    rejectionReason: '画像がぼやけていて、登録番号を読み取れませんでした。',
  });
  const page = await openApp(worker);
  await selectTab(page, t('common.tabs.MyPage'));
  await captureScreen(page, 'my-page-rejected');

  await pressButton(page, t('profile.verification.start'));
  await pressButton(page, t('profile.verification.submit'));
  await chooseFile(
    getButton(page, t('profile.verification.chooseImage')),
    await createImage({ background: 'wheat' }).png().toBuffer(),
  );
  await captureScreen(page, 'verification');
});

test('a new assistant, with a failed request and offline', async ({ server, openApp, t }) => {
  const page = await openApp(
    await server.createWorker({ qualification: 'assistant', verified: 'pending' }),
  );
  await page.route('**/me/stats', (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal_error' } } }),
  );
  await selectTab(page, t('common.tabs.MyPage'));
  await captureScreen(page, 'my-page-error');

  await pressRow(page, t('offers.title'));
  await captureScreen(page, 'offers-empty');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('profile.verification.start'));
  await getInput(page, t('profile.verification.legalName')).waitFor();
  await page.context().setOffline(true);
  await expect(getButton(page, t('profile.verification.submit'))).toBeDisabled();
  await captureScreen(page, 'verification-offline');
});

test("the clinic's profile, favourites and offers", async ({ server, openApp, t }) => {
  const page = await openApp(await loadSampleLogin(server, 'clinic'));
  await selectTab(page, t('common.tabs.ClinicProfile'));
  await captureScreen(page, 'clinic-profile');

  await pressButton(page, t('profile.clinicPhotos.remove', { position: 1 }));
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'clinic-photo-remove');
  await pressButton(page, t('common.goBack'));

  await pressRow(page, t('offers.title'));
  await captureScreen(page, 'offers');
  await pressButton(page, t('common.back'));

  await pressRow(page, t('profile.favourites.hint'));
  await captureScreen(page, 'favourites');
  await pressRow(page, '見本 さくら');
  await captureScreen(page, 'worker-profile');
});

test('a rejected clinic', async ({ server, openApp, t }) => {
  const clinic = await server.createClinic({
    name: LONG_CLINIC_NAME,
    verified: 'rejected',
    rejectionReason: 'ご登録の住所で、診療所の開設届を確認できませんでした。',
  });
  const page = await openApp(clinic);
  await selectTab(page, t('common.tabs.ClinicProfile'));
  await captureScreen(page, 'clinic-profile-rejected');

  await pressRow(page, t('profile.favourites.hint'));
  await captureScreen(page, 'favourites-empty');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('profile.verification.correctClinic'));
  await captureScreen(page, 'edit-clinic');
});

test('writing a review and an offer', async ({ server, openApp, t }) => {
  const clinic = await server.createClinic();
  const worker = await server.createWorker({ displayName: LONG_WORKER_NAME });
  await createCompletedShifts(server, worker, clinic, 3);
  const page = await openApp(clinic);
  await selectTab(page, t('common.tabs.WorkedShifts'));
  await pressRow(page, LONG_WORKER_NAME);
  await getText(page, t('reviews.shiftTitle')).waitFor();

  await pressButton(page, t('offers.offer'));
  await captureScreen(page, 'send-offer');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('reviews.write'));
  await selectOption(page, t('reviews.stars', { count: 4 }));
  await captureScreen(page, 'write-review');
});
