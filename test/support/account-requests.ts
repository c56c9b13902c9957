import { addSeconds } from 'date-fns';
import { getLatestCode } from './builders.ts';

export const NEW_PHONE = '+819087654321';
export const NEW_PASSWORD = 'changed456';
export const EMAIL = 'hanako@example.com';

export function getLatestMailCode(outbox) {
  return outbox.mail.at(-1).text.match(/\d{6}/)[0];
}

export function toWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** The calls of the sign-in and security flows, made as the app makes them. */
export function bindAccountRequests(server) {
  async function receiveCode(phone, purpose = 'sign_in', account = null) {
    const { body } = await server.request(account, 'POST', '/auth/sms/request', { phone, purpose });
    return { challengeId: body.challengeId, code: getLatestCode(server.context.outbox, phone) };
  }

  function verifyCode(attempt) {
    return server.request(null, 'POST', '/auth/sms/verify', attempt);
  }

  async function getTicket(phone, purpose?) {
    return (await verifyCode(await receiveCode(phone, purpose))).body.ticket;
  }

  function requestEmailCode(account, overrides = {}) {
    const body = { email: EMAIL, currentPassword: account.password, ...overrides };
    return server.request(account, 'POST', '/me/email/request', body);
  }

  return {
    receiveCode,
    verifyCode,
    getTicket,
    requestEmailCode,
    advanceSeconds: (seconds) => server.setTime(addSeconds(server.context.clock.now(), seconds)),
    getMe: (account) => server.request(account, 'GET', '/me'),
    async signIn({ phone, password }) {
      return server.request(null, 'POST', '/auth/password', {
        ticket: await getTicket(phone),
        password,
      });
    },
    /** Returns a valid body for `PUT /me/phone`. */
    async preparePhoneChange(account, phone = NEW_PHONE) {
      return {
        ...(await receiveCode(phone, 'change_phone', account)),
        currentPassword: account.password,
      };
    },
    /** Returns a valid body for `PUT /me/password`. */
    async preparePasswordChange(account) {
      const attempt = await receiveCode(account.phone, 'change_password', account);
      return { ...attempt, currentPassword: account.password, newPassword: NEW_PASSWORD };
    },
    async addEmail(account, email = EMAIL) {
      await requestEmailCode(account, { email });
      const code = getLatestMailCode(server.context.outbox);
      return server.request(account, 'POST', '/me/email/verify', { code });
    },
  };
}
