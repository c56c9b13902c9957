import { MIN_SHIFTS_FOR_OFFER } from '@inlay/core/rules/offers';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { OfferCard } from '@/components/offers/OfferCard';
import { PagedList } from '@/components/PagedList';
import { StackScreen } from '@/components/StackScreen';
import { useMe } from '@/hooks/useMe';
import { useOffers } from '@/hooks/useOffers';

export function OffersScreen() {
  const { t } = useTranslation();
  const { role } = useMe().user;
  const query = useOffers();
  return (
    <StackScreen title={t('offers.title')} dataUpdatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        getKey={(offer) => offer.id}
        renderItem={(offer) => <OfferCard offer={offer} />}
        emptyState={
          <EmptyState
            icon="briefcase"
            title={t('offers.empty')}
            hint={t(`offers.emptyHint.${role}`, { shiftCount: MIN_SHIFTS_FOR_OFFER })}
          />
        }
      />
    </StackScreen>
  );
}
