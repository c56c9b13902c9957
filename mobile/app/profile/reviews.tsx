import type { UserRole } from '@inlay/core/rules/enums';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { RatingBreakdown } from '@/components/reviews/RatingBreakdown';
import { ReviewItem } from '@/components/reviews/ReviewItem';
import { StackScreen } from '@/components/StackScreen';
import { useReviews } from '@/hooks/useReviews';

function ReviewsScreen({ targetType, targetId }: { targetType: UserRole; targetId: string }) {
  const { t } = useTranslation();
  const query = useReviews(targetType, targetId);
  const firstPage = query.data?.pages[0];
  return (
    <StackScreen title={t('reviews.title')} dataUpdatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        getKey={(review) => review.id}
        header={
          firstPage?.items.length ? <RatingBreakdown starCounts={firstPage.starCounts} /> : null
        }
        renderItem={(review) => (
          <Card>
            <ReviewItem review={review} />
          </Card>
        )}
        emptyState={
          <EmptyState icon="star" title={t('common.noRatings')} hint={t('reviews.emptyHint')} />
        }
      />
    </StackScreen>
  );
}

export function ClinicReviewsScreen({ route }: ScreenProps<'ClinicReviews'>) {
  return <ReviewsScreen targetType="clinic" targetId={route.params.clinicId} />;
}

export function WorkerReviewsScreen({ route }: ScreenProps<'WorkerReviews'>) {
  return <ReviewsScreen targetType="worker" targetId={route.params.workerId} />;
}
