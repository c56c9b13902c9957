import { z } from 'zod';
import { defineEndpoint, emptyResponse, idParams } from './endpoint.ts';
import { imageField, MAX_UPLOAD_BODY_BYTES } from './images.ts';

const photoUpload = {
  body: z.object({ image: imageField }),
  maxBodyBytes: MAX_UPLOAD_BODY_BYTES,
  response: z.object({ id: z.string() }),
};

export const saveWorkerPhotoEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/me/photo',
  summary: 'Set or replace the profile photo.',
  access: 'worker',
  ...photoUpload,
});

export const deleteWorkerPhotoEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/me/photo',
  summary: 'Remove the profile photo.',
  access: 'worker',
  response: emptyResponse,
});

export const addClinicPhotoEndpoint = defineEndpoint({
  method: 'POST',
  path: '/me/clinic/photos',
  summary: "Add one of the clinic's six photos. The same image sent again is stored once.",
  access: 'clinic',
  ...photoUpload,
});

export const deleteClinicPhotoEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/me/clinic/photos/:id',
  summary: 'Remove a photo of the clinic.',
  access: 'clinic',
  params: idParams,
  response: emptyResponse,
});
