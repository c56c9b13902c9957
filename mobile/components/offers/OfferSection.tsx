import type { Shift } from '@inlay/core/api/shifts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Card';
import { IconText } from '@/components/IconText';
import { Column } from '@/components/Layout';
import { OfferActions } from '@/components/offers/OfferActions';
import { OfferTags } from '@/components/offers/OfferTags';

type OfferSectionProps = Pick<Shift, 'worker' | 'offer' | 'canOffer'>;

/** A clinic's latest offer to a worker, and the button for a new one. Empty if there is neither. */
export function OfferSection({ worker, offer, canOffer }: OfferSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!offer && !canOffer) return null;
  return (
    <Column gap="md">
      {offer && (
        <>
          <Divider />
          <IconText icon="send" text={t('offers.cardTitle')} />
          <OfferTags offer={offer} />
          <OfferActions offer={offer} />
        </>
      )}
      {canOffer && (
        <Button
          isCompact
          needsConnection
          variant="secondary"
          icon="briefcase"
          label={t('offers.offer')}
          onPress={() =>
            navigation.navigate('SendOffer', {
              workerId: worker.userId,
              workerName: worker.displayName,
            })
          }
        />
      )}
    </Column>
  );
}
