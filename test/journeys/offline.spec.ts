import { addHours } from 'date-fns';
import { expect, test } from '../support/browser-test.ts';
import { POSTING_DATE, TEST_NOW } from '../support/builders.ts';
import {
  getButton,
  getFebruaryCell,
  getText,
  pressButton,
  pressRow,
} from '../support/page-actions.ts';

/** Opens the calendar with one marked day and waits until that day's list is in the offline copy. */
async function openCachedCalendar(server, openApp, contextOptions?) {
  const worker = await server.createWorker();
  const posting = await server.createPosting(await server.createClinic());
  await server.request(worker, 'PUT', '/me/availability', { add: [{ date: POSTING_DATE }] });
  const page = await openApp(worker, { phoneTime: TEST_NOW, ...contextOptions });
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('inlay.offlineCopy') ?? ''))
    .toContain(posting.id);
  return page;
}

function blockServer(page, server) {
  return page.route(`${server.url}/**`, (route) => route.abort());
}

for (const timezoneId of ['Asia/Tokyo', 'America/Los_Angeles']) {
  test(`with no network in ${timezoneId}, cached data shows and Apply is disabled`, async ({
    server,
    openApp,
  }) => {
    const page = await openCachedCalendar(server, openApp, { timezoneId });
    await page.context().setOffline(true);

    await expect(getText(page, /^Offline$/)).toBeVisible();
    await getFebruaryCell(page, 12).click();
    await pressRow(page, 'Sample Dental');
    await expect(getButton(page, 'Apply')).toBeDisabled();
  });
}

test('the calendar opens from a cold start 25 hours later with the server unreachable', async ({
  server,
  openApp,
}) => {
  const page = await openCachedCalendar(server, openApp);
  await blockServer(page, server);
  await page.clock.setSystemTime(addHours(TEST_NOW, 25));
  await page.reload();

  await expect(getText(page, 'Saved 1 day ago')).toBeVisible();
  await expect(getFebruaryCell(page, 12)).toHaveAccessibleName(/1 matching shift/);
});

test('the offline copy survives a failed refresh', async ({ server, openApp }) => {
  const page = await openCachedCalendar(server, openApp);
  await blockServer(page, server);
  await page.reload();
  await expect(getText(page, /^Offline$/)).toBeVisible();
  const failedAt = await page.evaluate(() => Date.now());
  await expect
    .poll(() =>
      page.evaluate(() => JSON.parse(localStorage.getItem('inlay.offlineCopy')).timestamp),
    )
    .toBeGreaterThan(failedAt);
  await page.reload();

  await expect(getFebruaryCell(page, 12)).toHaveAccessibleName(/1 matching shift/);
});

test('an Apply that loses its connection is not sent after the app recovers', async ({
  server,
  openApp,
}) => {
  const page = await openCachedCalendar(server, openApp);
  await getFebruaryCell(page, 12).click();
  await pressRow(page, 'Sample Dental');
  await page.route('**/applications', (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Apply');

  await expect(getText(page, "Couldn't reach the server.")).toBeVisible();
  await expect(getText(page, /^Offline$/)).toBeHidden();
  await expect(getButton(page, 'Apply')).toBeEnabled();
  expect(await server.runSql('select id from applications')).toEqual([]);
});
