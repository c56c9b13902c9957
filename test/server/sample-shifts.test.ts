import { expect, test } from 'vitest';
import { loadSampleLogin } from '../support/sample-logins.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

test('the sample data gives both test logins shifts to act on', async () => {
  const totals = [];
  for (const loginName of ['worker', 'clinic']) {
    const account = await loadSampleLogin(server, loginName);
    totals.push((await server.request(account, 'GET', '/me/actionable-shifts')).body.total);
  }
  expect(totals).toEqual([1, 4]);
});
