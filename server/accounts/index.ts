import {
  changePasswordEndpoint,
  changePhoneEndpoint,
  deleteAccountEndpoint,
  endOtherSessionsEndpoint,
  getDeletionPreviewEndpoint,
  getSecurityEndpoint,
  getServiceLinksEndpoint,
  removeEmailEndpoint,
  requestEmailCodeEndpoint,
  saveLanguageEndpoint,
  verifyEmailEndpoint,
} from '@inlay/core/api/account';
import {
  requestCodeEndpoint,
  requestRecoveryCodeEndpoint,
  resetPasswordEndpoint,
  revokeTokenEndpoint,
  signInEndpoint,
  signOutEndpoint,
  verifyCodeEndpoint,
} from '@inlay/core/api/auth';
import type { Feature } from '../feature.ts';
import { authenticateRequest } from '../http/access.ts';
import { deleteExpiredRateLimits } from '../http/rate-limits.ts';
import { defineRoute } from '../http/route.ts';
import { anonymiseDeletedAccounts } from './anonymisation.ts';
import { requestCode } from './challenges.ts';
import { changePassword, changePhone } from './credential-changes.ts';
import { deleteAccount, getDeletionPreview } from './deletion.ts';
import { removeEmail, requestEmailCode, verifyEmail } from './email.ts';
import { requestRecoveryCode, resetPassword } from './recovery.ts';
import { retrySecurityNotices } from './security-notices.ts';
import {
  countOtherSessions,
  deleteOtherSessions,
  deleteSession,
  deleteSessionByHash,
} from './sessions.ts';
import { exchangeCodeForTicket, signIn } from './sign-in.ts';
import { deleteExpiredCredentials } from './sweeps.ts';
import { getUser, saveLanguage } from './users.ts';

const signInRoutes = [
  defineRoute(requestCodeEndpoint, async ({ context, request, body }) => {
    const needsToken = body.purpose === 'change_password' || body.purpose === 'change_phone';
    const session = needsToken ? await authenticateRequest(context, request) : null;
    return requestCode(context, {
      ...body,
      userId: session?.userId ?? null,
      clientAddress: request.ip,
    });
  }),
  defineRoute(verifyCodeEndpoint, ({ context, body }) => exchangeCodeForTicket(context, body)),
  defineRoute(signInEndpoint, ({ context, body }) => signIn(context, body)),
  defineRoute(requestRecoveryCodeEndpoint, ({ context, body }) =>
    requestRecoveryCode(context, body),
  ),
  defineRoute(resetPasswordEndpoint, ({ context, body }) => resetPassword(context, body)),
  defineRoute(signOutEndpoint, ({ context, session }) => deleteSession(context.db, session.id)),
  defineRoute(revokeTokenEndpoint, ({ context, body }) =>
    deleteSessionByHash(context.db, Buffer.from(body.tokenHash, 'hex')),
  ),
];

const securityRoutes = [
  defineRoute(getSecurityEndpoint, async ({ context: { db, clock, mailService }, session }) => ({
    email: (await getUser(db, session.userId)).email,
    isMailAvailable: mailService !== null,
    otherSessionCount: await countOtherSessions(db, session, clock.now()),
  })),
  defineRoute(changePasswordEndpoint, ({ context, session, body }) =>
    changePassword(context, session, body),
  ),
  defineRoute(changePhoneEndpoint, ({ context, session, body }) =>
    changePhone(context, session, body),
  ),
  defineRoute(endOtherSessionsEndpoint, ({ context, session }) =>
    deleteOtherSessions(context.db, session),
  ),
  defineRoute(requestEmailCodeEndpoint, ({ context, session, body }) =>
    requestEmailCode(context, session.userId, body),
  ),
  defineRoute(verifyEmailEndpoint, ({ context, session, body }) =>
    verifyEmail(context, session.userId, body.code),
  ),
  defineRoute(removeEmailEndpoint, ({ context, session, body }) =>
    removeEmail(context, session.userId, body.currentPassword),
  ),
];

const settingsRoutes = [
  defineRoute(getServiceLinksEndpoint, ({ context: { settings } }) => ({
    terms: settings.TERMS_URL ?? null,
    privacy: settings.PRIVACY_URL ?? null,
    support: settings.SUPPORT_URL ?? null,
  })),
  defineRoute(saveLanguageEndpoint, ({ context, session, body }) =>
    saveLanguage(context.db, session.userId, body.language),
  ),
  defineRoute(getDeletionPreviewEndpoint, ({ context, session }) =>
    getDeletionPreview(context.db, session),
  ),
  defineRoute(deleteAccountEndpoint, ({ context, session }) => deleteAccount(context, session)),
];

export const accountsFeature: Feature = {
  routes: [...signInRoutes, ...securityRoutes, ...settingsRoutes],
  sweeps: [
    deleteExpiredCredentials,
    deleteExpiredRateLimits,
    retrySecurityNotices,
    anonymiseDeletedAccounts,
  ],
};
