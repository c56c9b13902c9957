import type { Clinic } from '@inlay/core/api/profiles';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ClinicLocationMap } from '@/components/map/ClinicLocationMap';
import { ClinicPhotosCard } from '@/components/profile/ClinicPhotosCard';
import { HERO_AVATAR_SIZE, ProfileHero } from '@/components/profile/ProfileHero';
import { VerificationStatus, VerificationTag } from '@/components/profile/VerificationStatus';
import { QueryFallback, RefreshFailureNotice } from '@/components/QueryFallback';
import { RecentReviewsCard } from '@/components/reviews/RecentReviewsCard';
import { RefreshableContent } from '@/components/ScrollContent';
import { TabScreen } from '@/components/TabScreen';
import { useClinicDetail } from '@/hooks/useClinicDetail';
import { useMeQuery, useOwnClinic, useResubmitClinic } from '@/hooks/useMe';
import { useTabRefresh } from '@/hooks/useTabRefresh';
import { formatAddress } from '@/utils/format';

const QUERY_ROOTS = ['me', 'reviews'] as const;

function ClinicVerificationCard({ clinic }: { clinic: Clinic }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resubmitClinic = useResubmitClinic();
  return (
    <Card>
      <VerificationStatus
        userRole="clinic"
        stage={clinic.verified}
        rejectionReason={clinic.rejectionReason}
      />
      {clinic.verified === 'rejected' && (
        <>
          <Button
            label={t('profile.verification.correctClinic')}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <Button
            needsConnection
            variant="secondary"
            label={t('profile.verification.resubmitClinic')}
            isLoading={resubmitClinic.isPending}
            onPress={resubmitClinic.mutate}
          />
        </>
      )}
    </Card>
  );
}

export function ClinicProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meQuery = useMeQuery();
  const clinic = useOwnClinic();
  const detailQuery = useClinicDetail(clinic.id);
  const refreshTab = useTabRefresh(QUERY_ROOTS);
  const detail = detailQuery.data;

  return (
    <TabScreen dataUpdatedAt={meQuery.dataUpdatedAt}>
      <RefreshableContent onRefresh={refreshTab}>
        <RefreshFailureNotice query={meQuery} />
        <ProfileHero
          name={clinic.name}
          avatar={
            <Avatar name={clinic.name} photoId={detail?.photoIds[0]} size={HERO_AVATAR_SIZE} />
          }
          tags={<VerificationTag stage={clinic.verified} />}
          rating={clinic}
        />
        {clinic.verified !== 'approved' && <ClinicVerificationCard clinic={clinic} />}
        <ListRow
          icon="heart"
          title={t('profile.favourites.title')}
          subtitle={t('profile.favourites.hint')}
          onPress={() => navigation.navigate('Favourites')}
        />
        <ListRow
          icon="briefcase"
          title={t('offers.title')}
          subtitle={t('offers.historyHint.clinic')}
          onPress={() => navigation.navigate('Offers')}
        />

        <Card title={t('profile.address')}>
          <AppText selectable variant="label">
            {formatAddress(clinic)}
          </AppText>
          <ClinicLocationMap clinic={clinic} />
          <Button
            isCompact
            variant="secondary"
            icon="edit-2"
            label={t('profile.edit.clinic')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </Card>
        {detail ? (
          <>
            <ClinicPhotosCard photoIds={detail.photoIds} />
            <RecentReviewsCard
              reviews={detail.recentReviews}
              onShowAll={() => navigation.navigate('ClinicReviews', { clinicId: clinic.id })}
            />
          </>
        ) : (
          <QueryFallback query={detailQuery} />
        )}
      </RefreshableContent>
    </TabScreen>
  );
}
