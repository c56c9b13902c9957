import type { Shift } from '@inlay/core/api/shifts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { OfferSection } from '@/components/offers/OfferSection';
import { FavouriteButton } from '@/components/profile/FavouriteButton';
import { Rating } from '@/components/Rating';
import { Touchable } from '@/components/Touchable';

/** The shift's worker as the clinic sees them. A former user has no profile to open. */
export function ShiftWorkerCard({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { worker, isFavourite } = shift;
  if (worker.displayName === null) return null;
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('WorkerProfile', { workerId: worker.userId })}>
        <Row gap="md">
          <Avatar name={worker.displayName} photoId={worker.photoId} size={56} />
          <Column fill gap="none">
            <AppText bold>{worker.displayName}</AppText>
            <AppText variant="caption" color="secondary">
              {t(`common.qualifications.${worker.qualification}`)}
            </AppText>
            <Rating {...worker} />
          </Column>
          <Icon name="chevron-right" color="hint" />
        </Row>
      </Touchable>
      <FavouriteButton workerId={worker.userId} isFavourite={isFavourite} />
      <OfferSection shift={shift} />
    </Card>
  );
}
