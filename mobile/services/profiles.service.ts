import { getClinicEndpoint } from '@inlay/core/api/clinics';
import type { EndpointInput } from '@inlay/core/api/endpoint';
import {
  getMeEndpoint,
  saveAreaEndpoint,
  saveClinicEndpoint,
  saveDesiredWageEndpoint,
  saveProfileEndpoint,
} from '@inlay/core/api/profiles';
import {
  getVerificationEndpoint,
  resubmitClinicEndpoint,
  submitVerificationEndpoint,
} from '@inlay/core/api/verification';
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

export function saveDesiredWage(desiredWage: number) {
  return callEndpoint(saveDesiredWageEndpoint, { body: { desiredWage } });
}

export function fetchClinic(clinicId: string) {
  return callEndpoint(getClinicEndpoint, { params: { id: clinicId } });
}

export function fetchVerification() {
  return callEndpoint(getVerificationEndpoint, {});
}

export function submitVerification(body: EndpointInput<typeof submitVerificationEndpoint>['body']) {
  return callEndpoint(submitVerificationEndpoint, { body });
}

export function resubmitClinic() {
  return callEndpoint(resubmitClinicEndpoint, {});
}
