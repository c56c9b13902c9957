import { test } from '../support/browser-test.ts';
import { captureScreen } from '../support/capture-screen.ts';
import {
  getButton,
  getText,
  pickDateTime,
  pressButton,
  pressRow,
  selectTab,
} from '../support/page-actions.ts';
import { loadSampleLogin, LONG_CLINIC_NAME, LONG_WORKER_NAME } from '../support/sample-logins.ts';
import {
  AFTER_SHIFT,
  buildCompletion,
  buildHours,
  createBooking,
} from '../support/shift-requests.ts';

/** A paid shift between long names, confirmed for fewer minutes than the worker reported. */
async function createShortfall(server) {
  const booking = await createBooking(server, {
    worker: await server.createWorker({ displayName: LONG_WORKER_NAME }),
    clinic: await server.createClinic({ name: LONG_CLINIC_NAME }),
    posting: { start: '09:00', end: '18:00', breakMinutes: 60, wage: 20_000 },
  });
  server.setTime(AFTER_SHIFT);
  await booking.reportHours(buildHours('09:00', '19:45', 75));
  await booking.completeShift(buildHours('09:00', '18:30', 75));
  await server.runSql(`update shifts set payout_status = 'paid'`);
  return booking;
}

test("a worker's shifts", async ({ server, openApp, t }) => {
  const page = await openApp(await loadSampleLogin(server, 'worker'));
  await selectTab(page, t('common.tabs.MyShifts'));
  await captureScreen(page, 'my-shifts');

  await pressRow(page, t('shifts.today.title'));
  await captureScreen(page, 'shift-booked');
  await pressButton(page, t('shifts.cancel.action'));
  await captureScreen(page, 'shift-cancel');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.back'));

  await pressRow(page, t('shifts.report.title'));
  await captureScreen(page, 'shift-unreported');
  await pressButton(page, t('shifts.report.title'));
  await captureScreen(page, 'report-hours');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));

  await selectTab(page, t('shifts.groups.completed.label'));
  await captureScreen(page, 'my-shifts-completed');
  await selectTab(page, t('shifts.groups.cancelled.label'));
  await captureScreen(page, 'my-shifts-cancelled');
  await pressRow(page, t('shifts.change.review'));
  await captureScreen(page, 'change-request');
  await pressButton(page, t('shifts.change.requestCorrection'));
  await pressButton(page, t('shifts.change.sendNote'));
  await captureScreen(page, 'change-request-correction');
});

test("a clinic's shifts", async ({ server, openApp, t }) => {
  const page = await openApp(await loadSampleLogin(server, 'clinic'));
  await selectTab(page, t('common.tabs.WorkedShifts'));
  await captureScreen(page, 'worked-shifts');

  await pressButton(page, t('shifts.confirm.title'));
  await pickDateTime(page, t('common.end'), '12:35');
  await captureScreen(page, 'confirm-hours');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.discard.confirm'));

  await pressRow(page, t('shifts.statuses.unconfirmed'));
  await captureScreen(page, 'shift-unconfirmed');
  await pressButton(page, t('shifts.noShow.action'));
  await captureScreen(page, 'shift-no-show');
  await pressButton(page, t('common.goBack'));
  await pressButton(page, t('common.back'));

  await pressRow(page, t('shifts.tags.returned'));
  await captureScreen(page, 'shift-returned');
  await pressButton(page, t('shifts.change.sendAgain'));
  await captureScreen(page, 'edit-shift');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));

  await selectTab(page, t('shifts.clinicViews.finished.label'));
  await captureScreen(page, 'worked-shifts-history');
});

test('a shortfall with long names and large amounts', async ({ server, openApp, t }) => {
  const page = await openApp((await createShortfall(server)).worker);
  await selectTab(page, t('common.tabs.MyShifts'));
  await captureScreen(page, 'my-shifts-empty');
  await selectTab(page, t('shifts.groups.completed.label'));
  await pressRow(page, t('payouts.statuses.paid'));
  await captureScreen(page, 'shift-shortfall');
  await pressButton(page, t('shifts.objection.action'));
  await captureScreen(page, 'shift-objection');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.back'));

  await page.context().setOffline(true);
  await getText(page, t('common.offline.title')).waitFor();
  await captureScreen(page, 'my-shifts-offline');
});

test('a request that lowers paid pay', async ({ server, openApp, t }) => {
  const booking = await createShortfall(server);
  await booking.requestChange(buildCompletion('09:00', '18:00', 75));
  const page = await openApp(booking.worker);
  await selectTab(page, t('common.tabs.MyShifts'));
  await pressRow(page, t('shifts.change.received'));
  await captureScreen(page, 'change-request-paid');
});

test('worked shifts that fail to load', async ({ server, openApp, t }) => {
  const page = await openApp(await server.createClinic());
  await page.route('**/me/actionable-shifts*', (route) =>
    route.fulfill({
      status: 500,
      headers: { 'access-control-allow-origin': '*' },
      json: { error: { code: 'internal_error', message: 'Simulated failure' } },
    }),
  );
  await page.addInitScript(() => localStorage.removeItem('inlay.offlineCopy'));
  await page.reload();
  await selectTab(page, t('common.tabs.WorkedShifts'));
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen(page, 'worked-shifts-error');
});
