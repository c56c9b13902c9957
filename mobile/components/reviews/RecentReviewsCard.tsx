import type { Review } from '@inlay/core/api/reviews';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { ReviewItem } from '@/components/reviews/ReviewItem';

interface RecentReviewsCardProps {
  reviews: Review[];
  onShowAll(): void;
}

export function RecentReviewsCard({ reviews, onShowAll }: RecentReviewsCardProps) {
  const { t } = useTranslation();
  return (
    <Card title={t('reviews.recent')}>
      {reviews.map((review, index) => (
        <Fragment key={review.id}>
          {index > 0 && <Divider />}
          <ReviewItem review={review} />
        </Fragment>
      ))}
      {reviews.length === 0 ? (
        <AppText variant="label" color="secondary">
          {t('reviews.emptyHint')}
        </AppText>
      ) : (
        <Button isCompact variant="secondary" label={t('reviews.showAll')} onPress={onShowAll} />
      )}
    </Card>
  );
}
