import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parsePhone } from '@inlay/core/input/phone';
import { dropDatabase, ensureDatabase, runStatement } from '@inlay/dev/database';
import { test as browserTest, expect } from '../support/browser-test.ts';
import { getLatestCode } from '../support/builders.ts';
import { generateDatabaseUrl } from '../support/database-url.ts';
import { enterBankAccount } from '../support/bank-account-actions.ts';
import { getText, pressButton, pressRow, selectTab } from '../support/page-actions.ts';
import {
  createProductionBuild,
  getNextPayDate,
  getRelativeDate,
  sendRequest,
} from '../support/production-build.ts';
import { parseZenginFile } from '../support/zengin-parser.ts';

const WORKER = { phone: '090-2222-0001', password: 'secret123', role: 'worker' };
const CLINIC = { phone: '090-2222-0002', password: 'secret123', role: 'clinic' };
const LOCATION = { lat: 35.671, lng: 139.765 };

const test = browserTest.extend({
  /** The built server and operator commands as separate processes, on an empty database. */
  async server({ appOrigin }, use) {
    const build = createProductionBuild();
    const environment = { DATABASE_URL: generateDatabaseUrl(), CORS_ORIGINS: appOrigin };
    await ensureDatabase(environment.DATABASE_URL);
    const { url } = await build.startServer(environment);
    await use({
      url,
      context: {
        get outbox() {
          return build.readOutbox();
        },
      },
      readFile: (name) => readFileSync(join(build.directory, name)),
      runSql: (statement, values) => runStatement(environment.DATABASE_URL, statement, values),
      async runCommand(commandLine) {
        const { result } = build.startProcess('operator.js', environment, commandLine.split(' '));
        const { exitCode, output } = await result;
        expect(exitCode, output).toBe(0);
      },
    });
    await build.dispose();
    await dropDatabase(environment.DATABASE_URL);
  },
});

/** Returns the new account, with a function that calls the API as that account. */
async function signUpOverHttp(server, { phone, password, role }) {
  const headers = {};
  async function callApi(method, path, body?) {
    const response = await sendRequest(server.url + path, { method, body, headers });
    expect(response.status, JSON.stringify(response.body)).toBe(200);
    return response.body;
  }
  const { challengeId } = await callApi('POST', '/auth/sms/request', { phone });
  const code = getLatestCode(server.context.outbox, parsePhone(phone));
  const { ticket } = await callApi('POST', '/auth/sms/verify', { challengeId, code });
  const { token, user } = await callApi('POST', '/auth/password', { ticket, password, role });
  headers.authorization = `Bearer ${token}`;
  return { token, userId: user.id, callApi };
}

test('on the production build, a new worker is approved, works a shift and is paid', async ({
  server,
  openApp,
  t,
}) => {
  const worker = await signUpOverHttp(server, WORKER);
  const clinic = await signUpOverHttp(server, CLINIC);
  const workDate = getRelativeDate(-1);

  await test.step('the operator approves both profiles', async () => {
    await worker.callApi('PUT', '/me/profile', {
      displayName: 'Hana Sample',
      qualification: 'hygienist',
      desiredWage: 1800,
      homePrefecture: 13,
      radiusKm: 10,
      ...LOCATION,
    });
    await clinic.callApi('PUT', '/me/clinic', {
      name: 'Ginza Dental',
      prefecture: 13,
      addressText: '1-2-3 Ginza, Chuo',
      ...LOCATION,
    });
    await server.runCommand(`workers approve ${WORKER.phone}`);
    await server.runCommand(`clinics approve ${CLINIC.phone}`);
  });

  await test.step('the shift is booked and completed', async () => {
    const { items } = await clinic.callApi('POST', '/postings', {
      role: 'hygienist',
      dates: [getRelativeDate(2)],
      start: '10:00',
      end: '13:00',
      wage: 1800,
      headcount: 1,
      duties: 'Scaling',
    });
    const application = await worker.callApi('POST', '/applications', { postingId: items[0].id });
    const shift = await clinic.callApi('POST', `/applications/${application.id}/accept`);
    // The production clock cannot be moved, so the shift moves into the past instead.
    await server.runSql(
      `with moved as (update postings set date = $1 returning starts_at, ends_at)
       update shifts set (starts_at, ends_at) = (select * from moved)`,
      [workDate],
    );
    await clinic.callApi('POST', `/shifts/${shift.id}/complete`, {
      actualStart: '10:00',
      actualEnd: '12:30',
    });
  });

  const page = await openApp(worker);
  await test.step('the worker adds a bank account', async () => {
    await selectTab(page, 'My Page');
    await expect(getText(page, '¥4,500 waiting to be paid')).toBeVisible();
    await enterBankAccount({ page, t }, WORKER.password);
    await pressButton(page, 'Save');
    await expect(getText(page, '****567')).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('the operator runs pay day', async () => {
    await server.runCommand(`payouts create --date ${getNextPayDate()} --out pay.txt`);
    expect(parseZenginFile(server.readFile('pay.txt')).transfers).toMatchObject([
      {
        bankCode: '0001',
        branchCode: '210',
        accountNumber: '1234567',
        payee: 'ﾐﾎﾝ ｼﾖｳｺ',
        amount: 4500,
      },
    ]);
    await server.runCommand('payouts paid 1');
  });

  await expect(page.getByRole('img', { name: '¥4,500 paid, ¥0 pending' })).toBeVisible();
  await pressRow(page, 'Earnings history');
  if (workDate.slice(0, 7) < getRelativeDate(0).slice(0, 7))
    await pressButton(page, 'Previous month');
  await expect(page.getByRole('button', { name: /Paid.*Ginza Dental.*¥4,500/ })).toBeVisible();
});
