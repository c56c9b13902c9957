import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { HERO_AVATAR_SIZE } from '@/components/profile/ProfileHero';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { useWorkerProfile } from '@/hooks/useMe';
import { useDeleteWorkerPhoto, usePickImage, useSaveWorkerPhoto } from '@/hooks/usePhotos';

function PhotoSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { displayName, photoId } = useWorkerProfile();
  const savePhoto = useSaveWorkerPhoto();
  const deletePhoto = useDeleteWorkerPhoto();
  const pickPhoto = usePickImage('worker_photo', (image) =>
    savePhoto.mutate(image.base64, { onSuccess: onClose }),
  );
  return (
    <Sheet title={t('profile.photo.title')} onClose={onClose}>
      <Column align="center" gap="md">
        <Avatar name={displayName} photoId={photoId} size={120} />
        <AppText variant="label" color="secondary" align="center">
          {t('profile.photo.hint')}
        </AppText>
      </Column>
      <Button
        needsConnection
        icon="image"
        label={t('profile.photo.choose')}
        isLoading={pickPhoto.isPending || savePhoto.isPending}
        onPress={pickPhoto.mutate}
      />
      {photoId !== null && (
        <Button
          needsConnection
          variant="danger"
          label={t('profile.photo.remove')}
          isLoading={deletePhoto.isPending}
          onPress={deletePhoto.mutate}
        />
      )}
    </Sheet>
  );
}

/** The worker's own photo. Pressing it opens a sheet to change or remove it. */
export function EditableAvatar() {
  const { t } = useTranslation();
  const { displayName, photoId } = useWorkerProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('profile.photo.change')} onPress={() => setIsSheetOpen(true)}>
        <Avatar name={displayName} photoId={photoId} size={HERO_AVATAR_SIZE} />
        <View style={styles.badge}>
          <IconTile isRound icon="camera" size={28} />
        </View>
      </Touchable>
      {isSheetOpen && <PhotoSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', right: -spacing.sm, bottom: -spacing.xs },
});
