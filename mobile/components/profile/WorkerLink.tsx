import type { WorkerSummary } from '@inlay/core/api/profiles';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Rating } from '@/components/Rating';
import { Touchable } from '@/components/Touchable';
import { sizes } from '@/constants/theme';
import { formatName } from '@/utils/format';

/** A worker's photo, name and rating, which open their profile. */
export function WorkerLink({ worker, caption }: { worker: WorkerSummary; caption?: string }) {
  useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable onPress={() => navigation.navigate('WorkerProfile', { workerId: worker.userId })}>
      <Row gap="md">
        <Avatar name={worker.displayName} photoId={worker.photoId} size={sizes.iconTile} />
        <Column fill gap="none">
          <AppText bold numberOfLines={2}>
            {formatName(worker.displayName)}
          </AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="secondary">
              {caption}
            </AppText>
          )}
          <Rating {...worker} />
        </Column>
        <Icon name="chevron-right" color="hint" />
      </Row>
    </Touchable>
  );
}
