import type { Offer } from '@inlay/core/api/offers';
import { listOfferActions, type OfferAction } from '@inlay/core/rules/offers';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { useMe } from '@/hooks/useMe';
import { useOfferAction } from '@/hooks/useOffers';
import { useNow } from '@/store/clock';
import { requestConfirmation } from '@/store/confirmation';

function OfferActionButton({ offerId, action }: { offerId: string; action: OfferAction }) {
  const { t } = useTranslation();
  const mutation = useOfferAction(offerId, action);
  const label = t(`offers.actions.${action}.label`);

  async function confirmAction() {
    const isConfirmed = await requestConfirmation({
      icon: 'briefcase',
      title: t(`offers.actions.${action}.title`),
      message: t(`offers.actions.${action}.message`),
      confirmLabel: label,
      isDestructive: action !== 'accept',
    });
    if (isConfirmed) mutation.mutate();
  }

  return (
    <Button
      fill
      isCompact
      needsConnection
      variant={action === 'accept' ? 'primary' : 'secondary'}
      label={label}
      isLoading={mutation.isPending}
      onPress={confirmAction}
    />
  );
}

/** The buttons that the account's role has for an open offer. */
export function OfferActions({ offer }: { offer: Pick<Offer, 'id' | 'state'> }) {
  const actions = listOfferActions(offer, useMe().user.role, useNow());
  if (actions.length === 0) return null;
  return (
    <Row align="flex-start">
      {/* Reversed so that Accept is on the right. */}
      {actions.reverse().map((action) => (
        <OfferActionButton key={action} offerId={offer.id} action={action} />
      ))}
    </Row>
  );
}
