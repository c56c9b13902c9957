import type { Offer } from '@inlay/core/api/offers';
import type { OfferState } from '@inlay/core/rules/enums';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Layout';
import { StatusTag } from '@/components/StatusTag';
import type { Tone } from '@/constants/theme';

const STATE_TONES: Record<OfferState, Tone> = {
  sent: 'warning',
  accepted: 'success',
  declined: 'neutral',
  withdrawn: 'neutral',
};

export function OfferTags({ offer }: { offer: Pick<Offer, 'type' | 'state'> }) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <StatusTag icon="briefcase" label={t(`offers.types.${offer.type}`)} />
      <StatusTag tone={STATE_TONES[offer.state]} label={t(`offers.states.${offer.state}`)} />
    </Row>
  );
}
