import type { ImageKind } from '@inlay/core/rules/images';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { pickImage, type PickedImage } from '@/device/imagePicker';
import {
  addClinicPhoto,
  deleteClinicPhoto,
  deleteWorkerPhoto,
  saveWorkerPhoto,
} from '@/services/photos.service';
import { showToast } from '@/store/toast';

/** `onPick` is not called if the user cancels or the file is no image. */
export function usePickImage(kind: ImageKind, onPick: (image: PickedImage) => void) {
  const { deleteLocalFile } = useDeviceServices();
  return useMutation({
    mutationFn: () => pickImage(kind, deleteLocalFile),
    meta: { isErrorHandled: true },
    onSuccess(image) {
      if (image) onPick(image);
    },
    onError: () => showToast({ message: t('errors.image_unreadable'), isError: true }),
  });
}

export function useSaveWorkerPhoto() {
  return useMutation({ mutationFn: saveWorkerPhoto, meta: { invalidates: ['me'] } });
}

export function useDeleteWorkerPhoto() {
  return useMutation({ mutationFn: deleteWorkerPhoto, meta: { invalidates: ['me'] } });
}

// A clinic's photos arrive with its latest reviews; see useClinicDetail.

export function useAddClinicPhoto() {
  return useMutation({ mutationFn: addClinicPhoto, meta: { invalidates: ['reviews'] } });
}

export function useDeleteClinicPhoto() {
  return useMutation({ mutationFn: deleteClinicPhoto, meta: { invalidates: ['reviews'] } });
}
