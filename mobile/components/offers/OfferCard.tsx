import type { Offer } from '@inlay/core/api/offers';
import { getJapanDate } from '@inlay/core/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { OfferActions } from '@/components/offers/OfferActions';
import { OfferTags } from '@/components/offers/OfferTags';
import { useMe } from '@/hooks/useMe';
import { formatDate, formatName } from '@/utils/format';

export function OfferCard({ offer, title }: { offer: Offer; title?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMe().user;
  const name = formatName(role === 'worker' ? offer.clinic.name : offer.worker.displayName);
  const { threadShiftId } = offer;
  return (
    <Card title={title}>
      <OfferTags offer={offer} />
      <Row>
        <Column fill gap="none">
          <AppText bold>{name}</AppText>
          <AppText variant="caption" color="secondary">
            {formatDate(getJapanDate(new Date(offer.createdAt)), 'long')}
          </AppText>
        </Column>
        {threadShiftId !== null && (
          <IconButton
            isFilled
            icon="message-circle"
            label={t('offers.openThread', { name })}
            onPress={() => navigation.navigate('Thread', { shiftId: threadShiftId })}
          />
        )}
      </Row>
      {offer.note !== '' && (
        <AppText selectable variant="label">
          {offer.note}
        </AppText>
      )}
      <OfferActions offer={offer} />
    </Card>
  );
}
