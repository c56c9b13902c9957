import { once } from 'node:events';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import { dropDatabase, ensureDatabase } from '@inlay/dev/database';
import { buildApp } from '@inlay/server/app';
import { migrateDatabase } from '@inlay/server/db/migrate';
import { startServer } from '@inlay/server/server';
import { test as base } from '@playwright/test';
import i18next from 'i18next';
import sirv from 'sirv';
import { generateDatabaseUrl } from './database-url.ts';
import { WEB_APP_DIRECTORY } from './export-web-app.ts';
import { addServerControls, createTestContext } from './server-controls.ts';

export { expect } from '@playwright/test';

// Node loads the mobile workspace as CommonJS.
const { CATALOG } = createRequire(import.meta.url)('../../mobile/locales/catalog.ts');

function buildStorageState(origin, account) {
  const localStorage = [
    { name: 'inlay.dev.token', value: account.token },
    { name: 'inlay.userId', value: account.userId },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const test = base.extend({
  appOrigin: [
    async ({}, use) => {
      const staticServer = createServer(sirv(WEB_APP_DIRECTORY, { dotfiles: true })).listen(
        0,
        '127.0.0.1',
      );
      await once(staticServer, 'listening');
      await use(`http://127.0.0.1:${staticServer.address().port}`);
      staticServer.close();
    },
    { scope: 'worker' },
  ],

  /** The real server with its job runner, on a new database, with the clock held at TEST_NOW. */
  async server({ appOrigin }, use) {
    const databaseUrl = generateDatabaseUrl();
    await ensureDatabase(databaseUrl);
    await migrateDatabase(databaseUrl);
    const context = createTestContext({ DATABASE_URL: databaseUrl, CORS_ORIGINS: appOrigin });
    const app = await buildApp(context);
    const { url, stop } = await startServer(app, context);
    await use(addServerControls({ url, databaseUrl, context, app }));
    await stop();
    await dropDatabase(databaseUrl);
  },

  /** Opens the app in its own browser context, signed in as `account`, or signed out for null. */
  async openApp({ browser, appOrigin, server }, use) {
    const browserContexts = [];
    const pageErrors = [];
    await use(async (account, { serverUrl = server.url, phoneTime, ...contextOptions } = {}) => {
      const storageState = account ? buildStorageState(appOrigin, account) : undefined;
      const browserContext = await browser.newContext({ storageState, ...contextOptions });
      browserContexts.push(browserContext);
      // Online, the app follows the server's clock. Only an offline start needs the phone's.
      if (phoneTime) await browserContext.clock.setSystemTime(phoneTime);
      const page = await browserContext.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(`${appOrigin}/?server=${new URL(serverUrl).port}`);
      return page;
    });
    await Promise.all(browserContexts.map((browserContext) => browserContext.close()));
    base.expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  /** The app's own translations, in the browser's language. */
  async t({ locale }, use) {
    const language = locale === 'ja-JP' ? 'ja' : 'en';
    const translation = Object.fromEntries(
      Object.entries(CATALOG).map(([name, messages]) => [name, messages[language]]),
    );
    await use(
      await i18next.createInstance().init({
        lng: language,
        resources: { [language]: { translation } },
        interpolation: { escapeValue: false },
      }),
    );
  },
});
