import {
  requestCodeEndpoint,
  requestRecoveryCodeEndpoint,
  resetPasswordEndpoint,
  revokeTokenEndpoint,
  signInEndpoint,
  signOutEndpoint,
  verifyCodeEndpoint,
} from '@inlay/core/api/auth';
import type { EndpointInput } from '@inlay/core/api/endpoint';
import { getLanguage } from '@/locales/i18n';
import { callEndpoint } from '@/utils/apiClient';

export function requestCode(body: EndpointInput<typeof requestCodeEndpoint>['body']) {
  return callEndpoint(requestCodeEndpoint, { body: { ...body, language: getLanguage() } });
}

export function verifyCode(body: EndpointInput<typeof verifyCodeEndpoint>['body']) {
  return callEndpoint(verifyCodeEndpoint, { body });
}

export function signIn(body: EndpointInput<typeof signInEndpoint>['body']) {
  return callEndpoint(signInEndpoint, { body: { ...body, language: getLanguage() } });
}

export function requestRecoveryCode({ ticket }: { ticket: string }) {
  return callEndpoint(requestRecoveryCodeEndpoint, { body: { ticket, language: getLanguage() } });
}

export function resetPassword(body: EndpointInput<typeof resetPasswordEndpoint>['body']) {
  return callEndpoint(resetPasswordEndpoint, { body: { ...body, language: getLanguage() } });
}

export function signOut() {
  return callEndpoint(signOutEndpoint, {});
}

export function revokeToken(tokenHash: string) {
  return callEndpoint(revokeTokenEndpoint, { body: { tokenHash } });
}
