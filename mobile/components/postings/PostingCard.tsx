import type { PostingDetail } from '@inlay/core/api/postings';
import { calculatePay } from '@inlay/core/rules/pay';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { PostingTags } from '@/components/postings/PostingTags';
import { ClinicFacts } from '@/components/profile/ClinicFacts';
import { spacing } from '@/constants/theme';
import { getDateColor } from '@/utils/calendarGrid';
import { formatDate, formatName, formatTimeRange, formatWage, formatYen } from '@/utils/format';

interface PostingCardProps {
  posting: PostingDetail;
  /** Set it in lists that span several days. */
  showsDate?: boolean;
}

/** A posting in a worker's list. A tap opens its detail. */
export const PostingCard = memo(function PostingCard({ posting, showsDate }: PostingCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clinic } = posting;
  const expectedPay = formatYen(calculatePay(posting.wage, posting));

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('PostingDetail', { postingId: posting.id })}
    >
      <Column gap="none">
        {showsDate && (
          <AppText variant="label" bold color={getDateColor(posting.date)}>
            {formatDate(posting.date)}
          </AppText>
        )}
        <Row wrap rowGap="none" justify="space-between">
          <AppText bold color="brand">
            {formatTimeRange(posting)}
          </AppText>
          <Row gap="xs" align="baseline">
            <AppText variant="small" color="secondary">
              {t('postings.total')}
            </AppText>
            <AppText variant="title" color="brand">
              {expectedPay}
            </AppText>
          </Row>
        </Row>
      </Column>
      <AppText bold numberOfLines={2}>
        {formatName(clinic.name)}
      </AppText>
      <Row wrap rowGap="xs">
        <AppText variant="caption" bold>
          {formatWage(posting.wage)}
        </AppText>
        <ClinicFacts clinic={clinic} />
      </Row>
      <PostingTags posting={posting} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
});
