import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { insertMessage } from '@inlay/dev/builders/messages';
import { loadHeldTime, storeHeldTime } from '@inlay/dev/server/clock';
import { expect, test as base } from '../support/browser-test.ts';
import { TEST_NOW } from '../support/builders.ts';
import {
  getButton,
  getInput,
  getText,
  pressButton,
  pressRow,
  selectTab,
} from '../support/page-actions.ts';

const DEV_SERVER_PATH = fileURLToPath(new URL('../../dev/server/main.ts', import.meta.url));

const test = base.extend({
  /** The URL of a second server process on the same database. */
  async secondServerUrl({ server, appOrigin }, use) {
    await loadHeldTime(server.databaseUrl);
    await storeHeldTime(server.databaseUrl, TEST_NOW);
    const settings = { DATABASE_URL: server.databaseUrl, CORS_ORIGINS: appOrigin };
    const child = spawn(process.execPath, ['--import', 'tsx', DEV_SERVER_PATH], {
      env: { ...process.env, ...settings, PORT: '0', SEED: '0', LOG_LEVEL: 'silent' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exit = once(child, 'exit');
    const [firstLine] = await once(createInterface(child.stdout), 'line');
    await use(/http:\S+/.exec(firstLine)[0]);
    child.kill();
    await exit;
  },

  async booking({ server }, use) {
    const worker = await server.createWorker();
    const clinic = await server.createClinic();
    const shift = await server.createShift(worker, await server.createPosting(clinic));
    await use({ worker, clinic, shift });
  },
});

async function openThread(page, counterpartName = 'Sample Dental') {
  await selectTab(page, 'Messages');
  await pressRow(page, new RegExp(`^${counterpartName}, `));
  return page;
}

async function sendMessage(page, text) {
  await getInput(page, 'Message').fill(text);
  await pressButton(page, 'Send');
}

test('an acceptance and messages cross two server processes without a refresh', async ({
  server,
  secondServerUrl,
  openApp,
}) => {
  const worker = await server.createWorker();
  const clinic = await server.createClinic();
  await server.createApplication(worker, await server.createPosting(clinic));
  const workerPage = await openApp(worker, { serverUrl: secondServerUrl });
  await selectTab(workerPage, 'Messages');
  await expect(getText(workerPage, 'No conversations yet')).toBeVisible();
  const clinicPage = await openApp(clinic);

  await selectTab(clinicPage, 'Applicants');
  await pressButton(clinicPage, 'Accept');
  await expect(getButton(workerPage, 'Notifications, 1 unread')).toBeVisible();

  await openThread(workerPage);
  await openThread(clinicPage, 'Sample Worker');
  await sendMessage(clinicPage, '裏口からお入りください');
  await expect(getText(workerPage, '裏口からお入りください')).toBeVisible();
  await expect(getText(clinicPage, /^Read/)).toBeVisible();

  await sendMessage(workerPage, '承知しました');
  await expect(getText(clinicPage, '承知しました')).toBeVisible();
});

test('Enter that confirms a Japanese conversion sends nothing', async ({
  server,
  booking,
  openApp,
}) => {
  const page = await openThread(await openApp(booking.worker));
  const devTools = await page.context().newCDPSession(page);
  await getInput(page, 'Message').click();

  await devTools.send('Input.imeSetComposition', {
    text: 'しか',
    selectionStart: 2,
    selectionEnd: 2,
  });
  await devTools.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await page.keyboard.insertText('歯科');
  await page.keyboard.insertText('衛生士です');
  await pressButton(page, 'Send');

  await expect
    .poll(() => server.runSql('select body from messages'))
    .toEqual([{ body: '歯科衛生士です' }]);
});

test('a message whose response is lost is stored and shown once', async ({
  server,
  booking,
  openApp,
}) => {
  const page = await openThread(await openApp(booking.worker));
  await expect(getText(page, 'No messages yet')).toBeVisible();
  await page.route('**/threads/*/messages*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, status: 500, json: { error: { code: 'internal_error' } } });
  });
  await sendMessage(page, 'On my way');
  await expect(getText(page, "Couldn't refresh")).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });

  await pressButton(page, 'Send again');

  await expect(page.getByLabel('You: On my way, 09:00')).toBeVisible();
  await expect(getText(page, 'On my way')).toHaveCount(1);
  expect(await server.runSql('select body from messages')).toEqual([{ body: 'On my way' }]);
});

test('scrolling up loads older messages', async ({ server, booking, openApp }) => {
  for (let number = 1; number <= 90; number++) {
    await insertMessage(server.context, booking.clinic, booking.shift, { body: `Note ${number}.` });
  }
  const page = await openThread(await openApp(booking.worker));
  await getText(page, 'Note 90.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getText(page, 'Note 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 60_000 });
});

test('a thread leads to its shift', async ({ booking, openApp }) => {
  const page = await openThread(await openApp(booking.worker));

  await pressRow(page, 'View the shift');

  await expect(getText(page, 'Scaling and maintenance')).toBeVisible();
});
