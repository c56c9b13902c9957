import { issueRecoveryCode } from '@inlay/server/accounts/recovery';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  bindAccountRequests,
  getLatestMailCode,
  NEW_PASSWORD,
  toWrongCode,
} from '../support/account-requests.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const {
  addEmail,
  advanceSeconds,
  getMe,
  getTicket,
  preparePasswordChange,
  receiveCode,
  signIn,
  verifyCode,
} = bindAccountRequests(server);
let worker;
let ticket;

beforeEach(async () => {
  worker = await server.createWorker();
  ticket = await getTicket(worker.phone, 'reset_password');
});

function resetPassword(code, overrides = {}) {
  return server.request(null, 'POST', '/auth/password/reset', {
    ticket,
    code,
    newPassword: NEW_PASSWORD,
    ...overrides,
  });
}

function requestRecoveryMail() {
  return server.request(null, 'POST', '/auth/recovery/request', { ticket });
}

async function receiveMailCode() {
  await requestRecoveryMail();
  return getLatestMailCode(server.context.outbox);
}

async function receiveOperatorCode() {
  return (await issueRecoveryCode(server.context, worker.userId)).code;
}

test('the SMS code alone resets nothing', async () => {
  expect(await resetPassword('123456')).toMatchObject(buildRefusal(422, 'code_expired'));
});

test('a reset ticket does not sign in', async () => {
  const response = await server.request(null, 'POST', '/auth/password', {
    ticket,
    password: worker.password,
  });
  expect(response).toMatchObject(buildRefusal(422, 'ticket_expired'));
});

test('without an address no recovery mail can be requested', async () => {
  expect(await requestRecoveryMail()).toMatchObject(buildRefusal(409, 'no_recovery_email'));
});

describe("with the operator's code", () => {
  test('the new password signs in', async () => {
    await resetPassword(await receiveOperatorCode());
    expect((await signIn({ ...worker, password: NEW_PASSWORD })).status).toBe(200);
  });

  test('only the returned token works afterwards', async () => {
    const { body } = await resetPassword(await receiveOperatorCode());
    expect([(await getMe(body)).status, (await getMe(worker)).status]).toEqual([200, 401]);
  });

  test('the code works once', async () => {
    const code = await receiveOperatorCode();
    await resetPassword(code);
    advanceSeconds(60);
    ticket = await getTicket(worker.phone, 'reset_password');
    expect(await resetPassword(code)).toMatchObject(buildRefusal(422, 'code_expired'));
  });

  test('the code expires after 24 hours', async () => {
    const code = await receiveOperatorCode();
    advanceSeconds(24 * 3600);
    ticket = await getTicket(worker.phone, 'reset_password');
    expect(await resetPassword(code)).toMatchObject(buildRefusal(422, 'code_expired'));
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong attempts the right code gives %i', async (wrongCount, expected) => {
    const code = await receiveOperatorCode();
    for (let index = 0; index < wrongCount; index++) await resetPassword(toWrongCode(code));
    expect((await resetPassword(code)).status).toBe(expected);
  });

  test('the code does not open another account', async () => {
    const otherTicket = await getTicket((await server.createClinic()).phone, 'reset_password');
    expect((await resetPassword(await receiveOperatorCode(), { ticket: otherTicket })).status).toBe(
      422,
    );
  });

  test('a suspended account stays closed', async () => {
    await server.runSql('update users set suspended_at = now()');
    expect(await resetPassword(await receiveOperatorCode())).toMatchObject(
      buildRefusal(403, 'account_suspended'),
    );
  });
});

describe('with a verified address', () => {
  beforeEach(async () => {
    await addEmail(worker);
  });

  test('the SMS code reveals only a masked address', async () => {
    advanceSeconds(60);
    const { body } = await verifyCode(await receiveCode(worker.phone, 'reset_password'));
    expect(body.maskedEmail).toBe('h***@example.com');
  });

  test('the mailed code resets the password', async () => {
    expect((await resetPassword(await receiveMailCode())).body.user.id).toBe(worker.userId);
  });

  test("a mail request leaves the operator's code valid", async () => {
    const code = await receiveOperatorCode();
    await requestRecoveryMail();
    expect((await resetPassword(code)).status).toBe(200);
  });

  test('new mails give no more than ten guesses a day', async () => {
    for (let mailIndex = 0; mailIndex < 2; mailIndex++) {
      const code = await receiveMailCode();
      for (let index = 0; index < 5; index++) await resetPassword(toWrongCode(code));
      advanceSeconds(60);
    }
    expect(await resetPassword(await receiveMailCode())).toMatchObject(
      buildRefusal(429, 'rate_limited'),
    );
  });

  test('a password change revokes a mailed code', async () => {
    const code = await receiveMailCode();
    await server.request(worker, 'PUT', '/me/password', await preparePasswordChange(worker));
    expect(await resetPassword(code)).toMatchObject(buildRefusal(422, 'code_expired'));
  });

  test('an address change revokes a code sent to the former address', async () => {
    const code = await receiveMailCode();
    await addEmail(worker, 'second@example.com');
    expect(await resetPassword(code)).toMatchObject(buildRefusal(422, 'code_expired'));
  });
});
