import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { OfferSection } from '@/components/offers/OfferSection';
import { FavouriteButton } from '@/components/profile/FavouriteButton';
import { HERO_AVATAR_SIZE, ProfileHero } from '@/components/profile/ProfileHero';
import { RecordCard } from '@/components/profile/RecordCard';
import { VerificationTag } from '@/components/profile/VerificationStatus';
import { RecentReviewsCard } from '@/components/reviews/RecentReviewsCard';
import { QueryContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { StatusTag } from '@/components/StatusTag';
import { useWorker } from '@/hooks/useWorkers';
import { formatName } from '@/utils/format';

export function WorkerProfileScreen({ navigation, route }: ScreenProps<'WorkerProfile'>) {
  const { workerId } = route.params;
  const { t } = useTranslation();
  const query = useWorker(workerId);
  return (
    <StackScreen title={t('profile.workerTitle')} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryContent query={query}>
        {(worker) => (
          <>
            <ProfileHero
              name={formatName(worker.displayName)}
              avatar={
                <Avatar
                  name={worker.displayName}
                  photoId={worker.photoId}
                  size={HERO_AVATAR_SIZE}
                />
              }
              tags={
                <>
                  <StatusTag label={t(`common.qualifications.${worker.qualification}`)} />
                  <VerificationTag stage={worker.isVerified ? 'approved' : 'pending'} />
                </>
              }
              desiredWage={worker.desiredWage}
              rating={worker}
            />
            <Card title={t('profile.atYourClinic')}>
              <DetailRow
                label={t('profile.record.completed')}
                value={t('profile.record.times', { count: worker.clinicShiftCount })}
              />
              <FavouriteButton workerId={workerId} isFavourite={worker.isFavourite} />
              <OfferSection worker={worker} offer={worker.offer} canOffer={worker.canOffer} />
            </Card>
            <RecordCard record={worker.record} />
            <RecentReviewsCard
              reviews={worker.recentReviews}
              onShowAll={() => navigation.navigate('WorkerReviews', { workerId })}
            />
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
