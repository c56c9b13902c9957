import { getImageEndpoint } from '@inlay/core/api/images';
import {
  addClinicPhotoEndpoint,
  deleteClinicPhotoEndpoint,
  deleteWorkerPhotoEndpoint,
  saveWorkerPhotoEndpoint,
} from '@inlay/core/api/photos';
import { defineRoute } from '../http/route.ts';
import { addClinicPhoto, deleteClinicPhoto, deleteWorkerPhoto, saveWorkerPhoto } from './photos.ts';
import { readImage } from './storage.ts';

export const imageRoutes = [
  defineRoute(getImageEndpoint, ({ context, session, params }) =>
    readImage(context.db, session, params.id),
  ),
  defineRoute(saveWorkerPhotoEndpoint, ({ context, session, body }) =>
    saveWorkerPhoto(context, session.userId, body.image),
  ),
  defineRoute(deleteWorkerPhotoEndpoint, ({ context, session }) =>
    deleteWorkerPhoto(context.db, session.userId),
  ),
  defineRoute(addClinicPhotoEndpoint, ({ context, session, body }) =>
    addClinicPhoto(context, session.userId, body.image),
  ),
  defineRoute(deleteClinicPhotoEndpoint, ({ context, session, params }) =>
    deleteClinicPhoto(context.db, session.userId, params.id),
  ),
];
