import { MAX_IMAGE_SIDES, type ImageKind } from '@inlay/core/rules/images';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import type { DeviceServices } from '@/device/types';

const JPEG_QUALITY = 0.8;

/** A JPEG. */
export interface PickedImage {
  base64: string;
}

/** iPhones hand over HEIC, which the server cannot decode. Scaling down keeps the upload short. */
async function encodeJpeg(sourceUri: string, maxSide: number) {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > maxSide) {
    const size = image.width > image.height ? { width: maxSide } : { height: maxSide };
    image = await context.resize(size).renderAsync();
  }
  const { uri, base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  if (!base64) throw new Error('saveAsync returned no data for base64=true');
  return { uri, base64 };
}

/** Opens the system picker, which needs no permission. Returns null if the user cancels. */
export async function pickImage(
  kind: ImageKind,
  deleteLocalFile: DeviceServices['deleteLocalFile'],
): Promise<PickedImage | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    ...(kind === 'worker_photo' && { allowsEditing: true, aspect: [1, 1] }),
  });
  const asset = assets?.[0];
  if (!asset) return null;
  // The picker and the encoder each leave a copy in the app's cache, which would outlive sign-out.
  try {
    const { uri, base64 } = await encodeJpeg(asset.uri, MAX_IMAGE_SIDES[kind]);
    deleteLocalFile(uri);
    return { base64 };
  } finally {
    deleteLocalFile(asset.uri);
  }
}

export async function requestPhotoLibraryAccess(): Promise<boolean> {
  return (await requestMediaLibraryPermissionsAsync()).granted;
}
