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
import type { EndpointInput } from '@inlay/core/api/endpoint';
import type { Language } from '@inlay/core/rules/enums';
import { callEndpoint } from '@/utils/apiClient';

export function fetchServiceLinks() {
  return callEndpoint(getServiceLinksEndpoint, {});
}

export function saveLanguage(language: Language) {
  return callEndpoint(saveLanguageEndpoint, { body: { language } });
}

export function fetchSecurity() {
  return callEndpoint(getSecurityEndpoint, {});
}

export function changePassword(body: EndpointInput<typeof changePasswordEndpoint>['body']) {
  return callEndpoint(changePasswordEndpoint, { body });
}

export function changePhone(body: EndpointInput<typeof changePhoneEndpoint>['body']) {
  return callEndpoint(changePhoneEndpoint, { body });
}

export function endOtherSessions() {
  return callEndpoint(endOtherSessionsEndpoint, {});
}

export function requestEmailCode(body: EndpointInput<typeof requestEmailCodeEndpoint>['body']) {
  return callEndpoint(requestEmailCodeEndpoint, { body });
}

export function verifyEmail(body: EndpointInput<typeof verifyEmailEndpoint>['body']) {
  return callEndpoint(verifyEmailEndpoint, { body });
}

export function removeEmail(body: EndpointInput<typeof removeEmailEndpoint>['body']) {
  return callEndpoint(removeEmailEndpoint, { body });
}

export function fetchDeletionPreview() {
  return callEndpoint(getDeletionPreviewEndpoint, {});
}

export function deleteAccount() {
  return callEndpoint(deleteAccountEndpoint, {});
}
