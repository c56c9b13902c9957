import { MAX_CLINIC_PHOTOS } from '@inlay/core/rules/images';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { ServerImage } from '@/components/ServerImage';
import { colors, radii, spacing } from '@/constants/theme';
import { useAddClinicPhoto, useDeleteClinicPhoto, usePickImage } from '@/hooks/usePhotos';
import { requestConfirmation } from '@/store/confirmation';

function RemovablePhoto({ photoId, position }: { photoId: string; position: number }) {
  const { t } = useTranslation();
  const deletePhoto = useDeleteClinicPhoto();

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-2',
      title: t('profile.clinicPhotos.removeTitle'),
      message: t('profile.clinicPhotos.removeMessage'),
      confirmLabel: t('profile.photo.remove'),
      isDestructive: true,
    });
    if (isConfirmed) deletePhoto.mutate(photoId);
  }

  return (
    <View style={styles.cell}>
      <ServerImage
        imageId={photoId}
        accessibilityLabel={t('profile.clinicPhotos.photo', { position })}
        style={styles.photo}
      />
      <View style={styles.removeButton}>
        <IconButton
          isFilled
          icon="trash-2"
          label={t('profile.clinicPhotos.remove', { position })}
          isDisabled={deletePhoto.isPending}
          onPress={confirmRemoval}
        />
      </View>
    </View>
  );
}

/** The clinic's own photos, with adding and removing. */
export function ClinicPhotosCard({ photoIds }: { photoIds: string[] }) {
  const { t } = useTranslation();
  const addPhoto = useAddClinicPhoto();
  const pickPhoto = usePickImage('clinic_photo', (image) => addPhoto.mutate(image.base64));
  const isFull = photoIds.length >= MAX_CLINIC_PHOTOS;
  return (
    <Card title={t('profile.clinicPhotos.title')}>
      <AppText variant="label" color="secondary">
        {t('profile.clinicPhotos.hint', { max: MAX_CLINIC_PHOTOS })}
      </AppText>
      {photoIds.length > 0 && (
        <Row wrap gap="none" style={styles.grid}>
          {photoIds.map((photoId, index) => (
            <RemovablePhoto key={photoId} photoId={photoId} position={index + 1} />
          ))}
        </Row>
      )}
      <Button
        isCompact
        needsConnection
        variant="secondary"
        icon="plus"
        label={t('profile.clinicPhotos.add')}
        disabledReason={isFull ? t('errors.photo_limit_reached') : undefined}
        isLoading={pickPhoto.isPending || addPhoto.isPending}
        onPress={pickPhoto.mutate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  photo: { aspectRatio: 1, borderRadius: radii.input, backgroundColor: colors.track },
  removeButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
