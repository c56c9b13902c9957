import type { PostingDetail } from '@inlay/core/api/postings';
import { calculatePay } from '@inlay/core/rules/pay';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { PostingTags } from '@/components/postings/PostingTags';
import { ScheduleText } from '@/components/postings/ScheduleText';
import { ClinicFacts } from '@/components/profile/ClinicFacts';
import { spacing } from '@/constants/theme';
import { formatName, formatTimeRange, formatWage, formatYen } from '@/utils/format';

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
      <Row wrap justify="space-between" style={styles.line}>
        {showsDate ? (
          <ScheduleText color="brand" schedule={posting} />
        ) : (
          <AppText bold color="brand">
            {formatTimeRange(posting)}
          </AppText>
        )}
        <AppText variant="title" color="brand">
          {t('postings.total', { amount: expectedPay })}
        </AppText>
      </Row>
      <AppText bold numberOfLines={2}>
        {formatName(clinic.name)}
      </AppText>
      <Row wrap style={styles.line}>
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
  line: { columnGap: spacing.md, rowGap: 2 },
});
