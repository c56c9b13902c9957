import { sendSecurityNotice } from '@inlay/server/accounts/security-notices';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import {
  bindAccountRequests,
  EMAIL,
  NEW_PASSWORD,
  NEW_PHONE,
  toWrongCode,
} from '../support/account-requests.ts';
import { runInLockOrder } from '../support/lock-queue.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer({ LOG_LEVEL: 'silent' });
const {
  addEmail,
  advanceSeconds,
  getMe,
  getTicket,
  preparePasswordChange,
  preparePhoneChange,
  receiveCode,
  signIn,
} = bindAccountRequests(server);
let worker;

beforeEach(async () => {
  worker = await server.createWorker();
});

const requestCode = (body, account = worker) =>
  server.request(account, 'POST', '/auth/sms/request', body);
const changePhone = (body) => server.request(worker, 'PUT', '/me/phone', body);
const changePassword = (body) => server.request(worker, 'PUT', '/me/password', body);

describe('phone change', () => {
  test('the account moves to the number that received the code', async () => {
    await changePhone(await preparePhoneChange(worker));
    expect((await getMe(worker)).body.user.phone).toBe(NEW_PHONE);
  });

  test('the old number is told', async () => {
    await changePhone(await preparePhoneChange(worker));
    expect(server.context.outbox.sms.at(-1)).toEqual({
      phone: worker.phone,
      text: expect.stringContaining('電話番号が変更されました'),
    });
  });

  test('a wrong current password is refused and the number is unchanged', async () => {
    const response = await changePhone({
      ...(await preparePhoneChange(worker)),
      currentPassword: 'mistyped1',
    });
    expect(response).toMatchObject(buildRefusal(422, 'wrong_password'));
    expect((await getMe(worker)).body.user.phone).toBe(worker.phone);
  });

  test('a wrong current password leaves the code usable', async () => {
    const body = await preparePhoneChange(worker);
    await changePhone({ ...body, currentPassword: 'mistyped1' });
    expect((await changePhone(body)).status).toBe(200);
  });

  test('a wrong code is 422 and the user stays signed in', async () => {
    const body = await preparePhoneChange(worker);
    expect(await changePhone({ ...body, code: toWrongCode(body.code) })).toMatchObject(
      buildRefusal(422, 'wrong_code'),
    );
    expect((await getMe(worker)).status).toBe(200);
  });

  test('a taken number is revealed only by the right code', async () => {
    const body = await preparePhoneChange(worker, (await server.createClinic()).phone);
    expect(await changePhone({ ...body, code: toWrongCode(body.code) })).toMatchObject(
      buildRefusal(422, 'wrong_code'),
    );
    expect(await changePhone(body)).toMatchObject(buildRefusal(409, 'phone_taken'));
  });

  test('the current number is refused as the new one', async () => {
    expect(await requestCode({ phone: worker.phone, purpose: 'change_phone' })).toMatchObject(
      buildRefusal(422, 'same_phone'),
    );
  });

  test('a sign-in code does not change a phone', async () => {
    const response = await changePhone({
      ...(await receiveCode(NEW_PHONE)),
      currentPassword: worker.password,
    });
    expect(response).toMatchObject(buildRefusal(422, 'code_expired'));
  });

  test("another account's code does not change a phone", async () => {
    const body = await preparePhoneChange(await server.createWorker());
    expect(await changePhone(body)).toMatchObject(buildRefusal(422, 'code_expired'));
  });

  test('one account gets at most ten codes an hour across numbers', async () => {
    for (let index = 0; index < 10; index++)
      await preparePhoneChange(worker, `+81901234000${index}`);
    expect(await requestCode({ phone: NEW_PHONE, purpose: 'change_phone' })).toMatchObject(
      buildRefusal(429, 'rate_limited'),
    );
  });
});

describe('password change', () => {
  test.each([undefined, NEW_PHONE])(
    "with phone=%s the code goes to the account's own number",
    async (phone) => {
      await requestCode({ phone, purpose: 'change_password' });
      expect(server.context.outbox.sms.map((message) => message.phone)).toEqual([worker.phone]);
    },
  );

  test('the code needs a token', async () => {
    expect(
      (await requestCode({ phone: worker.phone, purpose: 'change_password' }, null)).status,
    ).toBe(401);
  });

  test('the new password signs in', async () => {
    await changePassword(await preparePasswordChange(worker));
    expect((await signIn({ ...worker, password: NEW_PASSWORD })).status).toBe(200);
  });

  test('the old password no longer signs in', async () => {
    await changePassword(await preparePasswordChange(worker));
    expect(await signIn(worker)).toMatchObject(buildRefusal(422, 'wrong_password'));
  });

  test('a weak password is refused on its field', async () => {
    const { body } = await changePassword({
      ...(await preparePasswordChange(worker)),
      newPassword: 'abcdefgh',
    });
    expect(body.error.fields).toEqual({ newPassword: { code: 'weak_password' } });
  });

  test('the current password is refused as the new one', async () => {
    const { body } = await changePassword({
      ...(await preparePasswordChange(worker)),
      newPassword: worker.password,
    });
    expect(body.error.fields).toEqual({ newPassword: { code: 'same_password' } });
  });

  test('a code sent to the former number is refused', async () => {
    const body = await preparePasswordChange(worker);
    await changePhone(await preparePhoneChange(worker));
    expect(await changePassword(body)).toMatchObject(buildRefusal(422, 'code_expired'));
  });
});

describe.each([
  { name: 'phone', prepareChange: preparePhoneChange, sendChange: changePhone },
  { name: 'password', prepareChange: preparePasswordChange, sendChange: changePassword },
])('tokens and a $name change', ({ prepareChange, sendChange }) => {
  test('only the current token survives', async () => {
    const otherPhone = (await signIn(worker)).body;
    await sendChange(await prepareChange(worker));
    expect([(await getMe(worker)).status, (await getMe(otherPhone)).status]).toEqual([200, 401]);
  });

  test('a sign-in that checked the old credentials gets no token', async () => {
    const body = await prepareChange(worker);
    const credentials = { ticket: await getTicket(worker.phone), password: worker.password };
    const responses = await runInLockOrder(server, 'select from users', [
      () => sendChange(body),
      () => server.request(null, 'POST', '/auth/password', credentials),
    ]);
    expect(responses.map((response) => response.status)).toEqual([200, 422]);
  });
});

describe('other phones', () => {
  test('they are counted', async () => {
    await signIn(worker);
    expect((await server.request(worker, 'GET', '/me/security')).body.otherSessionCount).toBe(1);
  });

  test("signing them out ends only this account's other tokens", async () => {
    const accounts = [worker, (await signIn(worker)).body, await server.createClinic()];
    await server.request(worker, 'DELETE', '/me/other-sessions');
    const responses = await Promise.all(accounts.map(getMe));
    expect(responses.map((response) => response.status)).toEqual([200, 401, 200]);
  });
});

describe('security notices', () => {
  function mockSmsGateway(send) {
    return vi.spyOn(server.context.smsService, 'send').mockImplementation(send);
  }
  const rejectMessage = () => Promise.reject(new Error('Gateway down'));

  test.each([
    ['fails', rejectMessage],
    ['never answers', () => new Promise(() => {})],
  ])('a change stands when the SMS gateway %s', async (_, send) => {
    const body = await preparePhoneChange(worker);
    mockSmsGateway(send);
    expect((await changePhone(body)).status).toBe(200);
    expect((await getMe(worker)).body.user.phone).toBe(NEW_PHONE);
  });

  test('a change stands when the SMTP server fails', async () => {
    await addEmail(worker);
    vi.spyOn(server.context.mailService, 'send').mockImplementation(rejectMessage);
    expect((await changePassword(await preparePasswordChange(worker))).status).toBe(200);
  });

  test('a failed notice is delivered once after the gateway recovers', async () => {
    const body = await preparePhoneChange(worker);
    const gateway = mockSmsGateway(rejectMessage);
    await changePhone(body);
    gateway.mockRestore();
    for (let index = 0; index < 2; index++) {
      advanceSeconds(300);
      await server.runSweeps();
    }
    expect(
      server.context.outbox.sms.filter((message) => message.phone === worker.phone),
    ).toHaveLength(1);
  });

  test('a failed notice is dropped after a day', async () => {
    mockSmsGateway(rejectMessage);
    await sendSecurityNotice(server.context, worker.userId, 'bank_account_changed');
    advanceSeconds(24 * 3600);
    await server.runSweeps();
    expect(await server.runSql('select id from security_notices')).toEqual([]);
  });

  test('a notice also goes to the verified address', async () => {
    await addEmail(worker);
    await sendSecurityNotice(server.context, worker.userId, 'bank_account_changed');
    expect(server.context.outbox.mail.at(-1)).toMatchObject({
      to: EMAIL,
      subject: '【Inlay】振込先口座が変更されました',
    });
  });

  test('a notice uses the language saved from Settings', async () => {
    await server.request(worker, 'PUT', '/me/language', { language: 'en' });
    await sendSecurityNotice(server.context, worker.userId, 'bank_account_changed');
    expect(server.context.outbox.sms[0].text).toContain('Your bank account on Inlay was changed.');
  });
});
