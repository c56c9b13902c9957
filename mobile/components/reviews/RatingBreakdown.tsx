import { STAR_VALUES } from '@inlay/core/rules/reviews';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Star } from '@/components/Rating';
import { colors, radii, spacing } from '@/constants/theme';

/** `starCounts` holds the number of reviews with 1 to 5 stars. At least one is above zero. */
export function RatingBreakdown({ starCounts }: { starCounts: number[] }) {
  const { t } = useTranslation();
  const rows = STAR_VALUES.map((stars) => ({ stars, count: starCounts[stars - 1] ?? 0 })).reverse();
  const reviewCount = rows.reduce((total, row) => total + row.count, 0);
  const starTotal = rows.reduce((total, row) => total + row.stars * row.count, 0);

  return (
    <Card style={styles.card}>
      <Column align="center" gap="none">
        <Row gap="xs">
          <Star size={22} />
          <AppText variant="display" color="brand">
            {(starTotal / reviewCount).toFixed(1)}
          </AppText>
        </Row>
        <AppText variant="caption" color="secondary">
          {t('reviews.count', { count: reviewCount })}
        </AppText>
      </Column>
      <Column fill gap="none">
        {rows.map(({ stars, count }) => (
          <Row
            key={stars}
            accessible
            role="img"
            aria-label={`${t('reviews.stars', { count: stars })}: ${t('reviews.count', { count })}`}
          >
            <AppText variant="caption" color="secondary" align="center" style={styles.starLabel}>
              {stars}
            </AppText>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(count / reviewCount) * 100}%` }]} />
            </View>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
  starLabel: { minWidth: spacing.md },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.brandTintStrong },
  bar: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.brand },
});
