import { getAddressSubject } from '@inlay/server/http/rate-limits';
import { addDays } from 'date-fns';
import { describe, expect, test, vi } from 'vitest';
import { bindAccountRequests, toWrongCode } from '../support/account-requests.ts';
import { getLatestCode, TEST_NOW } from '../support/builders.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer({ LOG_LEVEL: 'silent' });
const { advanceSeconds, getTicket, receiveCode, verifyCode } = bindAccountRequests(server);
const PHONE = '+819012345678';

function requestCode(phone = PHONE) {
  return server.request(null, 'POST', '/auth/sms/request', { phone });
}

function submitPassword(body) {
  return server.request(null, 'POST', '/auth/password', body);
}

describe('SMS codes', () => {
  test('a full-width phone number and code are accepted', async () => {
    const { body } = await requestCode('０９０ー１２３４－５６７８');
    const code = getLatestCode(server.context.outbox, PHONE).replace(
      /\d/g,
      (digit) => '０１２３４５６７８９'[digit],
    );
    expect(await verifyCode({ challengeId: body.challengeId, code })).toMatchObject({
      status: 200,
      body: { isNew: true },
    });
  });

  test('a landline number is refused on the phone field', async () => {
    expect((await requestCode('03-1234-5678')).body.error.fields).toEqual({
      phone: { code: 'invalid_phone' },
    });
  });

  test('a code works once, even when sent concurrently', async () => {
    const attempt = await receiveCode(PHONE);
    const responses = await Promise.all([
      verifyCode(attempt),
      verifyCode(attempt),
      verifyCode(attempt),
    ]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 422, 422]);
  });

  test('a code expires after five minutes', async () => {
    const attempt = await receiveCode(PHONE);
    advanceSeconds(300);
    expect(await verifyCode(attempt)).toMatchObject(buildRefusal(422, 'code_expired'));
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong attempts the right code gives %i', async (wrongCount, expected) => {
    const attempt = await receiveCode(PHONE);
    for (let index = 0; index < wrongCount; index++)
      await verifyCode({ ...attempt, code: toWrongCode(attempt.code) });
    expect((await verifyCode(attempt)).status).toBe(expected);
  });

  test('a second request within 60 seconds is refused', async () => {
    await requestCode();
    advanceSeconds(59);
    expect(await requestCode()).toMatchObject(buildRefusal(429, 'resend_too_soon'));
  });

  test('a newer request ends the earlier code', async () => {
    const earlierAttempt = await receiveCode(PHONE);
    advanceSeconds(60);
    await requestCode();
    expect(await verifyCode(earlierAttempt)).toMatchObject(buildRefusal(422, 'code_expired'));
  });

  test("a request from another address does not end the owner's code", async () => {
    const attempt = await receiveCode(PHONE);
    await server.app.inject({
      method: 'POST',
      url: '/auth/sms/request',
      body: { phone: PHONE },
      remoteAddress: '127.0.0.2',
    });
    expect((await verifyCode(attempt)).status).toBe(200);
  });

  test('one number gets at most ten codes an hour', async () => {
    for (let index = 0; index < 10; index++) {
      await requestCode();
      advanceSeconds(60);
    }
    expect(await requestCode()).toMatchObject(buildRefusal(429, 'rate_limited'));
  });

  test('a request past the cap leaves the last code valid', async () => {
    let attempt;
    for (let index = 0; index < 10; index++) {
      attempt = await receiveCode(PHONE);
      advanceSeconds(60);
    }
    await requestCode();
    expect((await verifyCode(attempt)).status).toBe(200);
  });

  test('a request without a phone is refused on the phone field', async () => {
    const { body } = await server.request(null, 'POST', '/auth/sms/request', {});
    expect(body.error.fields).toEqual({ phone: { code: 'required' } });
  });

  test.each(['sign_in', 'reset_password'])(
    'a %s request does not reveal whether the number has an account',
    async (purpose) => {
      async function listResponses(phone) {
        const request = await server.request(null, 'POST', '/auth/sms/request', { phone, purpose });
        const { challengeId, ...otherFields } = request.body;
        const code = toWrongCode(getLatestCode(server.context.outbox, phone));
        return [request.status, otherFields, await verifyCode({ challengeId, code })];
      }
      const worker = await server.createWorker();
      expect(await listResponses(worker.phone)).toEqual(await listResponses(PHONE));
    },
  );

  test('addresses in one IPv6 prefix share a cap of 200 codes an hour', async () => {
    const statuses = [];
    for (let index = 0; index <= 200; index++) {
      const response = await server.app.inject({
        method: 'POST',
        url: '/auth/sms/request',
        body: { phone: `+8190${12_340_000 + index}` },
        remoteAddress: `2001:db8:0:${index.toString(16)}::1`,
      });
      statuses.push(response.statusCode);
    }
    expect(statuses.indexOf(429)).toBe(200);
  });

  test.each([
    ['192.0.2.7', '192.0.2.7'],
    ['::ffff:192.0.2.7', '192.0.2.7'],
    ['2001:DB8:0:1ff::1', '2001:db8:0:100::'],
    ['fe80::1%eth0', 'fe80::'],
    ['unknown', 'unknown'],
  ])('the address %s is counted as %s', (address, expected) => {
    expect(getAddressSubject(address)).toBe(expected);
  });

  test('a gateway failure is reported and can be retried at once', async () => {
    vi.spyOn(server.context.smsService, 'send').mockRejectedValueOnce(new Error('Gateway down'));
    expect(await requestCode()).toMatchObject(buildRefusal(503, 'sms_unavailable'));
    expect((await requestCode()).status).toBe(200);
  });
});

describe('passwords', () => {
  test('a new account gets a working token', async () => {
    const { body } = await submitPassword({
      ticket: await getTicket(PHONE),
      password: 'secret123',
      role: 'clinic',
    });
    expect((await server.request(body, 'GET', '/me')).body).toMatchObject({
      user: { role: 'clinic', phone: PHONE },
      clinic: null,
    });
  });

  test.each(['abc1234', 'abcdefgh', '12345678'])(
    '%s is too weak for a new account',
    async (password) => {
      const response = await submitPassword({
        ticket: await getTicket(PHONE),
        password,
        role: 'worker',
      });
      expect(response.body.error.fields).toEqual({ password: { code: 'weak_password' } });
    },
  );

  test('a wrong password leaves the ticket usable', async () => {
    const worker = await server.createWorker();
    const ticket = await getTicket(worker.phone);
    expect(await submitPassword({ ticket, password: 'mistyped1' })).toMatchObject(
      buildRefusal(422, 'wrong_password'),
    );
    expect((await submitPassword({ ticket, password: worker.password })).body.user.id).toBe(
      worker.userId,
    );
  });

  test('ten wrong passwords block further attempts', async () => {
    const worker = await server.createWorker();
    const ticket = await getTicket(worker.phone);
    await Promise.all(
      Array.from({ length: 10 }, () => submitPassword({ ticket, password: 'mistyped1' })),
    );
    expect(await submitPassword({ ticket, password: worker.password })).toMatchObject(
      buildRefusal(429, 'rate_limited'),
    );
  });

  test('a ticket signs in once', async () => {
    const body = { ticket: await getTicket(PHONE), password: 'secret123', role: 'worker' };
    await submitPassword(body);
    expect(await submitPassword(body)).toMatchObject(buildRefusal(422, 'ticket_expired'));
  });

  test('the password is stored as argon2id with the required cost', async () => {
    await submitPassword({ ticket: await getTicket(PHONE), password: 'secret123', role: 'worker' });
    const [user] = await server.runSql('select password_hash from users');
    expect(user.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });
});

describe('tokens', () => {
  async function getStatusOnDay(account, dayOffset) {
    server.setTime(addDays(TEST_NOW, dayOffset));
    return (await server.request(account, 'GET', '/me')).status;
  }

  test('a token ends after 60 days unused', async () => {
    expect(await getStatusOnDay(await server.createWorker(), 61)).toBe(401);
  });

  test('a token in use ends after 180 days', async () => {
    const worker = await server.createWorker();
    for (const dayOffset of [59, 118, 177])
      expect(await getStatusOnDay(worker, dayOffset)).toBe(200);
    expect(await getStatusOnDay(worker, 181)).toBe(401);
  });

  test('signing out ends the token', async () => {
    const worker = await server.createWorker();
    await server.request(worker, 'POST', '/auth/sign-out');
    expect(await server.request(worker, 'GET', '/me')).toMatchObject(
      buildRefusal(401, 'unauthenticated'),
    );
  });
});
