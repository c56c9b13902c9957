import type { EndpointInput } from '@inlay/core/api/endpoint';
import {
  getMeEndpoint,
  saveAreaEndpoint,
  saveClinicEndpoint,
  saveProfileEndpoint,
} from '@inlay/core/api/profiles';
import { callEndpoint } from '@/utils/apiClient';

export function fetchMe() {
  return callEndpoint(getMeEndpoint, {});
}

export function saveProfile(body: EndpointInput<typeof saveProfileEndpoint>['body']) {
  return callEndpoint(saveProfileEndpoint, { body });
}

export function saveArea(body: EndpointInput<typeof saveAreaEndpoint>['body']) {
  return callEndpoint(saveAreaEndpoint, { body });
}

export function saveClinic(body: EndpointInput<typeof saveClinicEndpoint>['body']) {
  return callEndpoint(saveClinicEndpoint, { body });
}
