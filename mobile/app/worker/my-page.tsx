import { getDocumentType, getVerificationStage } from '@inlay/core/rules/verification';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { OfferCard } from '@/components/offers/OfferCard';
import { EarningsSection } from '@/components/payouts/EarningsSection';
import { EditableAvatar } from '@/components/profile/EditableAvatar';
import { ProfileHero } from '@/components/profile/ProfileHero';
import { RecordCard } from '@/components/profile/RecordCard';
import { VerificationChecklist } from '@/components/profile/VerificationChecklist';
import { STAGE_STYLES, VerificationTag } from '@/components/profile/VerificationStatus';
import { WageSuggestionCard } from '@/components/profile/WageSuggestionCard';
import { QueryFallback, RefreshFailureNotice } from '@/components/QueryFallback';
import { RecentReviewsCard } from '@/components/reviews/RecentReviewsCard';
import { RefreshableContent } from '@/components/ScrollContent';
import { StatTile } from '@/components/StatTile';
import { StatusTag } from '@/components/StatusTag';
import { TabScreen } from '@/components/TabScreen';
import { useMeQuery, useWorkerProfile } from '@/hooks/useMe';
import { useOpenOffers } from '@/hooks/useOffers';
import { useTabRefresh } from '@/hooks/useTabRefresh';
import { useStats } from '@/hooks/useWorkers';
import { formatNumber } from '@/utils/format';

const QUERY_ROOTS = ['me', 'offers', 'earnings'] as const;

/** The sections that need a connection. Without one they share a single fallback. */
function ActivitySections({ workerId }: { workerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useStats();
  if (!query.data) return <QueryFallback query={query} />;
  const { views, favouriteCount, record, recentReviews } = query.data;
  return (
    <>
      <Row wrap align="stretch" gap="md">
        <StatTile icon="eye" label={t('profile.views')} value={formatNumber(views)} />
        <StatTile
          icon="heart"
          label={t('profile.favouriteCount')}
          value={formatNumber(favouriteCount)}
        />
      </Row>
      <WageSuggestionCard />
      <EarningsSection />
      <RecordCard record={record} />
      <RecentReviewsCard
        reviews={recentReviews}
        onShowAll={() => navigation.navigate('WorkerReviews', { workerId })}
      />
    </>
  );
}

export function MyPageScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meQuery = useMeQuery();
  const profile = useWorkerProfile();
  const openOffers = useOpenOffers();
  const refreshTab = useTabRefresh(QUERY_ROOTS);
  const stage = getVerificationStage(profile);

  return (
    <TabScreen dataUpdatedAt={meQuery.dataUpdatedAt}>
      <RefreshableContent onRefresh={refreshTab}>
        <RefreshFailureNotice query={meQuery} />
        <ProfileHero
          name={profile.displayName}
          avatar={<EditableAvatar />}
          tags={
            <>
              <StatusTag label={t(`common.qualifications.${profile.qualification}`)} />
              <VerificationTag stage={stage} />
            </>
          }
          desiredWage={profile.desiredWage}
          rating={profile}
        />
        {stage !== 'approved' && <VerificationChecklist profile={profile} />}
        {openOffers.map((offer) => (
          <OfferCard key={offer.id} offer={offer} title={t('offers.cardTitle')} />
        ))}
        <ListRow
          icon="edit-2"
          title={t('profile.edit.worker')}
          subtitle={t('profile.editHint')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ActivitySections workerId={profile.userId} />
        <ListRow
          {...STAGE_STYLES[stage]}
          title={t(`profile.verification.screenTitles.${getDocumentType(profile.qualification)}`)}
          subtitle={t(`profile.verification.stages.${stage}`)}
          onPress={() => navigation.navigate('Verification')}
        />
        <ListRow
          icon="briefcase"
          title={t('offers.title')}
          subtitle={t('offers.historyHint.worker')}
          onPress={() => navigation.navigate('Offers')}
        />
      </RefreshableContent>
    </TabScreen>
  );
}
