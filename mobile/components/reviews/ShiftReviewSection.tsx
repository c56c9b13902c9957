import type { Shift } from '@inlay/core/api/shifts';
import { canReviewShift, getReviewDaysLeft } from '@inlay/core/rules/reviews';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryFallback';
import { ReviewItem } from '@/components/reviews/ReviewItem';
import { getCounterpartName } from '@/components/shifts/ShiftHeading';
import { StatusTag } from '@/components/StatusTag';
import { useMe } from '@/hooks/useMe';
import { useShiftReviews } from '@/hooks/useReviews';
import { useNow } from '@/store/clock';

function ReviewPrompt({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { role } = useMe().user;
  if (!canReviewShift(shift, now))
    return <Notice tone="neutral" icon="clock" message={t('errors.review_window_closed')} />;

  const targetName = getCounterpartName(shift, role);
  return (
    <>
      <Row>
        <StatusTag
          tone="warning"
          icon="clock"
          label={t('reviews.daysLeft', { count: getReviewDaysLeft(shift, now) })}
        />
      </Row>
      <AppText variant="label" color="secondary">
        {t(`reviews.prompt.${role}`)}
      </AppText>
      <Button
        needsConnection
        icon="star"
        label={t('reviews.write')}
        onPress={() => navigation.navigate('WriteReview', { shiftId: shift.id, targetName })}
      />
    </>
  );
}

function CompletedShiftReviews({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const query = useShiftReviews(shift.id);
  const { written, received } = query.data ?? {};
  return (
    <Card title={t('reviews.shiftTitle')}>
      {!shift.hasReviewed && <ReviewPrompt shift={shift} />}
      {shift.hasReviewed && !query.data && <QueryFallback query={query} />}
      {written && <ReviewItem review={written} />}
      {written?.isHidden && <Notice tone="warning" icon="eye-off" message={t('reviews.hidden')} />}
      {received && (
        <>
          <Divider />
          <ReviewItem review={received} />
        </>
      )}
    </Card>
  );
}

/** Both sides' reviews of a completed shift, or the prompt to write one. Empty for any other status. */
export function ShiftReviewSection({ shift }: { shift: Shift }) {
  return shift.status === 'completed' ? <CompletedShiftReviews shift={shift} /> : null;
}
