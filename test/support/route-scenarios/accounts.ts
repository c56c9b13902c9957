import { hash, randomUUID } from 'node:crypto';
import { OPTIONAL_CATEGORIES } from '@inlay/core/rules/notification-types';
import { issueRecoveryCode } from '@inlay/server/accounts/recovery';
import { bindAccountRequests, getLatestMailCode, NEW_PASSWORD } from '../account-requests.ts';
import { buildEmptyRequest, createUser, generatePhone } from './records.ts';

function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Gives `buildRequest` a new account with the caller's role and an e-mail address. */
function defineAccountScenario(buildRequest) {
  return async (server, { caller }) => {
    const account = await createUser(server, caller.role);
    await server.runSql('update users set email = $1 where id = $2', [
      generateEmail(),
      account.userId,
    ]);
    return buildRequest(account, bindAccountRequests(server), server);
  };
}

export const ACCOUNT_SCENARIOS = {
  'GET /health': buildEmptyRequest,
  'GET /service-links': buildEmptyRequest,
  'POST /auth/sms/request': () => ({
    body: { phone: generatePhone(), purpose: 'sign_in', language: 'en' },
  }),
  'POST /auth/sms/verify': defineAccountScenario(async ({ phone }, { receiveCode }) => ({
    body: await receiveCode(phone),
  })),
  'POST /auth/password': defineAccountScenario(async ({ phone, password }, { getTicket }) => ({
    body: { ticket: await getTicket(phone), password },
  })),
  'POST /auth/recovery/request': defineAccountScenario(async ({ phone }, { getTicket }) => ({
    body: { ticket: await getTicket(phone, 'reset_password') },
  })),
  'POST /auth/password/reset': defineAccountScenario(async (account, { getTicket }, server) => ({
    body: {
      ticket: await getTicket(account.phone, 'reset_password'),
      code: (await issueRecoveryCode(server.context, account.userId)).code,
      newPassword: NEW_PASSWORD,
    },
  })),
  'POST /auth/sign-out': defineAccountScenario((account) => ({ account })),
  'POST /auth/revoke': defineAccountScenario(({ token }) => ({
    body: { tokenHash: hash('sha256', token) },
  })),

  'GET /me/security': buildEmptyRequest,
  'PUT /me/password': defineAccountScenario(async (account, { preparePasswordChange }) => ({
    account,
    body: await preparePasswordChange(account),
  })),
  'PUT /me/phone': defineAccountScenario(async (account, { preparePhoneChange }) => ({
    account,
    body: await preparePhoneChange(account, generatePhone()),
  })),
  'DELETE /me/other-sessions': defineAccountScenario((account) => ({ account })),
  'POST /me/email/request': defineAccountScenario((account) => ({
    account,
    body: { email: generateEmail(), currentPassword: account.password },
  })),
  'POST /me/email/verify': defineAccountScenario(async (account, { requestEmailCode }, server) => {
    await requestEmailCode(account, { email: generateEmail() });
    return { account, body: { code: getLatestMailCode(server.context.outbox) } };
  }),
  'POST /me/email/remove': defineAccountScenario((account) => ({
    account,
    body: { currentPassword: account.password },
  })),
  'PUT /me/language': () => ({ body: { language: 'en' } }),
  'GET /me/deletion-preview': buildEmptyRequest,
  'DELETE /me': defineAccountScenario((account) => ({ account })),

  'GET /notifications': buildEmptyRequest,
  'GET /notifications/unread-count': buildEmptyRequest,
  'POST /notifications/:id/read': async (server, { caller }) => {
    const [params] = await server.runSql(
      `insert into notifications (user_id, type, created_at) values ($1, 'email_changed', $2) returning id`,
      [caller.userId, server.context.clock.now()],
    );
    return { params, body: { includeOlder: true } };
  },
  'GET /me/notification-settings': buildEmptyRequest,
  'PUT /me/notification-settings': () => ({ body: { [OPTIONAL_CATEGORIES[0]]: false } }),
  'POST /devices': () => ({ body: { token: `device-${randomUUID()}`, platform: 'ios' } }),
};
