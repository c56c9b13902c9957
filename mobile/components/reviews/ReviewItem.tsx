import type { Review } from '@inlay/core/api/reviews';
import { STAR_VALUES } from '@inlay/core/rules/reviews';
import { getJapanDate } from '@inlay/core/rules/time';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Layout';
import { Star } from '@/components/Rating';
import { formatDate, formatName } from '@/utils/format';

export function ReviewItem({ review }: { review: Review }) {
  const { t } = useTranslation();
  return (
    <Column>
      <Row gap="md">
        <Avatar name={review.authorName} size={36} />
        <Column fill gap="none">
          <AppText variant="label" bold>
            {formatName(review.authorName)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {review.targetType === 'clinic' && `${t(`common.qualifications.${review.role}`)} · `}
            {formatDate(getJapanDate(new Date(review.createdAt)), 'month')}
          </AppText>
        </Column>
      </Row>
      <Row accessible role="img" aria-label={t('reviews.stars', { count: review.stars })} gap="xs">
        {STAR_VALUES.map((stars) => (
          <Star key={stars} isFilled={stars <= review.stars} />
        ))}
      </Row>
      {review.text !== '' && <AppText variant="label">{review.text}</AppText>}
    </Column>
  );
}
