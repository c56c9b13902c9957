import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { createDatabase, dropDatabase } from '@inlay/dev/database';
import { getDevEnvironment } from '@inlay/dev/server/settings';
import { TEST_PASSWORD } from '@inlay/dev/test-logins';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { generateDatabaseUrl } from '../support/database-url.ts';
import {
  buildCommandFailure,
  createOwedShift,
  setUpOperator,
  SHIFT_PAY,
} from '../support/operator.ts';
import { createProductionBuild, getNextPayDate, sendRequest } from '../support/production-build.ts';
import { setUpTestServer } from '../support/test-server.ts';

const WAIT_OPTIONS = { timeout: 30_000 };

const server = setUpTestServer();
const { createBatch, getPath } = setUpOperator(server);
let build;

beforeAll(() => {
  build = createProductionBuild();
});
afterEach(() => build.stopProcesses());
afterAll(() => build.dispose());

function requestCode({ url }, headers?) {
  return sendRequest(`${url}/auth/sms/request`, { body: { phone: '090-1234-5678' }, headers });
}

/** Blocks writes to `table` until `releaseLock` is called. */
async function lockTable(table) {
  const client = await server.context.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query(`begin; lock table ${table} in share mode`);
  return {
    waitForBlockedInsert: () =>
      vi.waitUntil(async () => {
        const blockedQueries = await server.runSql(
          `select from pg_stat_activity
           where datname = current_database() and wait_event_type = 'Lock' and query ~* 'insert'`,
        );
        return blockedQueries.length > 0;
      }, WAIT_OPTIONS),
    releaseLock: () => client.query('rollback'),
  };
}

describe.each(['main.js', 'operator.js'])('%s', (fileName) => {
  test('is built from server/ and core/ only', () => {
    const { sources } = JSON.parse(readFileSync(join(build.directory, `${fileName}.map`), 'utf8'));

    const workspaces = sources.map(
      (source) => relative('.', resolve(build.directory, source)).split('/')[0],
    );

    expect(new Set(workspaces)).toEqual(new Set(['server', 'core']));
  });

  test('holds no dev secret or route', () => {
    const code = readFileSync(join(build.directory, fileName), 'utf8');
    const { SECRET_KEY, BANK_DATA_KEY } = getDevEnvironment();

    const devValues = [SECRET_KEY, BANK_DATA_KEY, TEST_PASSWORD, '/dev/'];

    expect(devValues.filter((value) => code.includes(value))).toEqual([]);
  });
});

describe('starting', () => {
  test('lists every missing or invalid setting at once', async () => {
    const { result } = build.startProcess('main.js', {
      SECRET_KEY: '',
      BANK_DATA_KEY: 'too-short',
      GATEWAY_MODULE: '',
      TRUSTED_PROXIES: 'proxy',
      SMTP_URL: 'smtp://mail.invalid',
    });

    const { exitCode, output } = await result;

    expect(exitCode).toBe(1);
    expect(output.match(/(?<=^ {2})[A-Z_]+/gm)).toEqual([
      'DATABASE_URL',
      'SECRET_KEY',
      'BANK_DATA_KEY',
      'TRUSTED_PROXIES',
      'GATEWAY_MODULE',
      'MAIL_FROM',
    ]);
  });

  test.each([
    ['export const smsService = { send() {} };', 'must export pushSender'],
    ['throw new Error("No API key");', 'failed to load: No API key'],
  ])('refuses the gateway module %j', async (source, message) => {
    writeFileSync(getPath('gateways.mjs'), source);
    const environment = {
      DATABASE_URL: server.databaseUrl,
      GATEWAY_MODULE: getPath('gateways.mjs'),
    };

    expect(await build.startProcess('main.js', environment).result).toEqual(
      buildCommandFailure(message),
    );
  });

  test('explains a database that does not exist', async () => {
    const { result } = build.startProcess('main.js', { DATABASE_URL: generateDatabaseUrl() });

    expect(await result).toEqual(buildCommandFailure('Cannot connect to the database'));
  });

  test('two instances migrate an empty database together', async () => {
    const environment = { DATABASE_URL: generateDatabaseUrl() };
    await createDatabase(environment.DATABASE_URL);
    onTestFinished(() => dropDatabase(environment.DATABASE_URL));

    const instances = await Promise.all([
      build.startServer(environment),
      build.startServer(environment),
    ]);

    expect((await requestCode(instances[0])).status).toBe(200);
    expect((await requestCode(instances[1])).body.error.code).toBe('resend_too_soon');
  });

  test("the operator's help needs no settings", async () => {
    const { exitCode, output } = await build.startProcess('operator.js', {}, ['--help']).result;

    expect(exitCode).toBe(0);
    expect(output).toContain('payouts');
  });
});

test('SIGTERM finishes the request in progress and then exits', async () => {
  const instance = await build.startServer({ DATABASE_URL: server.databaseUrl });
  const { waitForBlockedInsert, releaseLock } = await lockTable('sms_challenges');
  const responsePromise = requestCode(instance);
  await waitForBlockedInsert();

  instance.child.kill('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${instance.url}/health`)).rejects.toThrow(), WAIT_OPTIONS);
  await releaseLock();

  expect((await responsePromise).status).toBe(200);
  expect((await instance.result).exitCode).toBe(0);
});

test.each([
  ['separates clients behind a trusted proxy', '127.0.0.1', 2],
  ['is ignored without a trusted proxy', '', 1],
])('X-Forwarded-For %s', async (_name, TRUSTED_PROXIES, expectedRequesterCount) => {
  const instance = await build.startServer({ DATABASE_URL: server.databaseUrl, TRUSTED_PROXIES });

  for (const [index, address] of ['203.0.113.1', '203.0.113.2'].entries()) {
    await sendRequest(`${instance.url}/auth/sms/request`, {
      body: { phone: `090-1234-000${index}` },
      headers: { 'x-forwarded-for': address },
    });
  }

  const requesters = await server.runSql('select distinct requester_hash from sms_challenges');
  expect(requesters).toHaveLength(expectedRequesterCount);
});

test('a kill in the middle of payouts create leaves no batch and no file', async () => {
  await createOwedShift(server);
  // The audit entry is the last write of the transaction.
  const { waitForBlockedInsert, releaseLock } = await lockTable('audit_entries');
  const { child, result } = build.startProcess(
    'operator.js',
    { DATABASE_URL: server.databaseUrl, BANK_DATA_KEY: server.context.settings.BANK_DATA_KEY },
    ['payouts', 'create', '--date', getNextPayDate(), '--out', getPath('killed.txt')],
  );
  await waitForBlockedInsert();

  child.kill('SIGKILL');
  await result;
  await releaseLock();

  expect(existsSync(getPath('killed.txt'))).toBe(false);
  const { amounts, output } = await createBatch();
  expect(amounts).toEqual([SHIFT_PAY]);
  expect(output).toContain('Batch 1 ');
});

test('a wrong BANK_DATA_KEY stops payouts create', async () => {
  await createOwedShift(server);
  const args = ['payouts', 'create', '--date', getNextPayDate(), '--out', getPath('pay.txt')];

  const { result } = build.startProcess('operator.js', { DATABASE_URL: server.databaseUrl }, args);

  expect(await result).toEqual(buildCommandFailure('BANK_DATA_KEY does not decrypt'));
});

test('an operator command that is refused before its first query exits', async () => {
  const args = ['payouts', 'create', '--date', getNextPayDate(), '--out', getPath('pay.txt')];
  const environment = { DATABASE_URL: server.databaseUrl, REMITTER_CODE: '' };

  const { result } = build.startProcess('operator.js', environment, args);

  expect(await result).toEqual(buildCommandFailure('REMITTER_CODE'));
});
