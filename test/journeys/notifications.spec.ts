import { expect, test } from '../support/browser-test.ts';
import { POSTING_DATE } from '../support/builders.ts';
import {
  getButton,
  getFebruaryCell,
  getInput,
  getText,
  pressButton,
  pressRow,
} from '../support/page-actions.ts';

async function openCalendarWithMarkedDay({ server, openApp }) {
  const worker = await server.createWorker();
  await server.request(worker, 'PUT', '/me/availability', { add: [{ date: POSTING_DATE }] });
  const page = await openApp(worker);
  await expect
    .poll(() => server.runSql('select language from device_tokens join users on id = user_id'))
    .toEqual([{ language: 'en' }]);
  return { page, worker };
}

function tapPush(page, data) {
  return page.evaluate((pushData) => globalThis.inlayPush.emitTap(pushData), data);
}

test("a new posting raises the open calendar's count and is listed behind the bell", async ({
  server,
  openApp,
}) => {
  const { page } = await openCalendarWithMarkedDay({ server, openApp });
  await expect(getFebruaryCell(page, 12)).toBeVisible();

  await server.createPosting(await server.createClinic());

  await expect(getFebruaryCell(page, 12)).toHaveAccessibleName(/\b1 (matching )?shift/);
  await pressButton(page, 'Notifications, 1 unread');
  await pressRow(page, 'New shift on a day you marked');
  await expect(getButton(page, 'Apply')).toBeVisible();
});

test("a tap on the server's new-posting push opens the posting", async ({ server, openApp }) => {
  const { page } = await openCalendarWithMarkedDay({ server, openApp });
  await server.createPosting(await server.createClinic());
  const pushes = server.context.outbox.push;
  await expect.poll(() => pushes).toMatchObject([{ title: 'New shift on a day you marked' }]);

  await tapPush(page, pushes[0].data);

  await expect(getButton(page, 'Apply')).toBeVisible();
});

test('a cold start from a message push opens the thread', async ({ server, openApp }) => {
  const worker = await server.createWorker();
  const posting = await server.createPosting(await server.createClinic());
  const shift = await server.createShift(worker, posting);
  const page = await openApp(worker);
  const openedFrom = JSON.stringify({ type: 'message', shiftId: shift.id });

  await page.goto(`${page.url()}&${new URLSearchParams({ openedFrom })}`);

  await expect(getInput(page, 'Message')).toBeVisible();
});

test('denied permission shows the banner in Settings', async ({ server, openApp, t }) => {
  const page = await openApp(await server.createWorker());
  await page.goto(`${page.url()}&push=denied`);

  await pressButton(page, 'Settings');

  await expect(getText(page, t('notifications.settings.permissionDenied'))).toBeVisible();
});

test('a switch in Settings is stored on the server', async ({ server, openApp }) => {
  const page = await openApp(await server.createWorker());
  await pressButton(page, 'Settings');

  await page.getByRole('switch', { name: 'New shifts' }).click();

  await expect
    .poll(() => server.runSql('select category from muted_categories'))
    .toEqual([{ category: 'newPostings' }]);
  await expect(page.getByRole('switch', { name: 'New shifts' })).not.toBeChecked();
});

test('an ended session returns the open app to sign-in', async ({ server, openApp, t }) => {
  const { page } = await openCalendarWithMarkedDay({ server, openApp });

  await server.runSql('delete from sessions');

  await expect(getInput(page, t('auth.phone'))).toBeVisible();
});
