import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useFieldBinding } from '@/components/form/formState';
import { Notice } from '@/components/Notice';
import { ServerImage } from '@/components/ServerImage';
import { colors, radii } from '@/constants/theme';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { requestPhotoLibraryAccess, type PickedImage } from '@/device/imagePicker';
import { usePickImage } from '@/hooks/usePhotos';

interface DocumentImageFieldProps {
  label: string;
  hint: string;
  /** Shown until another image is chosen. */
  storedImageId: string | null;
}

/** Chooses the image for the enclosing `form.AppField`. The only request for photo-library access. */
export function DocumentImageField({ label, hint, storedImageId }: DocumentImageFieldProps) {
  const { t } = useTranslation();
  const { openSystemSettings } = useDeviceServices();
  const { value, onChange, error } = useFieldBinding<PickedImage | null>();
  const [isAccessDenied, setIsAccessDenied] = useState(false);
  const pickImage = usePickImage('licence', onChange);

  async function chooseImage() {
    const isGranted = await requestPhotoLibraryAccess();
    setIsAccessDenied(!isGranted);
    if (isGranted) pickImage.mutate();
  }

  const previewProps = {
    accessibilityLabel: label,
    contentFit: 'contain',
    cachePolicy: 'none',
    style: styles.preview,
  } as const;

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {value && <Image {...previewProps} source={`data:image/jpeg;base64,${value.base64}`} />}
      {!value && storedImageId !== null && (
        <ServerImage {...previewProps} imageId={storedImageId} />
      )}
      {isAccessDenied && (
        <Notice
          tone="warning"
          message={t('profile.verification.accessDenied')}
          action={{ label: t('common.openSystemSettings'), onPress: openSystemSettings }}
        />
      )}
      <Button
        variant="secondary"
        icon="image"
        label={
          value || storedImageId
            ? t('profile.verification.replaceImage')
            : t('profile.verification.chooseImage')
        }
        isLoading={pickImage.isPending}
        onPress={chooseImage}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 4 / 3, borderRadius: radii.control, backgroundColor: colors.line },
});
