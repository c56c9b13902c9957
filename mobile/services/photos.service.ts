import {
  addClinicPhotoEndpoint,
  deleteClinicPhotoEndpoint,
  deleteWorkerPhotoEndpoint,
  saveWorkerPhotoEndpoint,
} from '@inlay/core/api/photos';
import { callEndpoint } from '@/utils/apiClient';

export function saveWorkerPhoto(base64: string) {
  return callEndpoint(saveWorkerPhotoEndpoint, { body: { image: base64 } });
}

export function deleteWorkerPhoto() {
  return callEndpoint(deleteWorkerPhotoEndpoint, {});
}

export function addClinicPhoto(base64: string) {
  return callEndpoint(addClinicPhotoEndpoint, { body: { image: base64 } });
}

export function deleteClinicPhoto(id: string) {
  return callEndpoint(deleteClinicPhotoEndpoint, { params: { id } });
}
