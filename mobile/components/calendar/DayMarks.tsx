import type { ScheduleEntry } from '@inlay/core/api/calendar';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { colors, radii, spacing } from '@/constants/theme';

export function MatchDot() {
  return <View style={styles.dot} />;
}

/** Filled for a booked or completed shift, outlined for a waiting application. */
export function ScheduleChip({ kind, text }: { kind: ScheduleEntry['kind']; text: string }) {
  return (
    <View style={[styles.chip, entryStyles[kind]]}>
      <AppText
        variant="micro"
        bold
        color={kind === 'applied' ? 'warning' : 'onBrand'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {text}
      </AppText>
    </View>
  );
}

export const CalendarLegend = memo(function CalendarLegend() {
  const { t } = useTranslation();
  const items = [
    { label: t('calendar.legend.free'), style: [styles.swatch, styles.free] },
    { label: t('calendar.legend.booked'), style: [styles.swatch, entryStyles.booked] },
    { label: t('calendar.legend.applied'), style: [styles.swatch, entryStyles.applied] },
    { label: t('calendar.legend.hasMatches'), style: styles.dot },
  ];
  return (
    <Row wrap gap="md" rowGap="none" aria-hidden justify="center" style={styles.legend}>
      {items.map(({ label, style }) => (
        <Row key={label} gap="xs">
          <View style={style} />
          <AppText variant="small" color="secondary">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
});

export const entryStyles = StyleSheet.create({
  applied: { borderWidth: 1, borderColor: colors.warning, backgroundColor: colors.card },
  booked: { borderWidth: 1, borderColor: colors.success, backgroundColor: colors.success },
  completed: { borderWidth: 1, borderColor: colors.secondary, backgroundColor: colors.secondary },
});

const styles = StyleSheet.create({
  dot: {
    width: 6,
    height: 6,
    marginVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.brandMuted,
  },
  chip: { alignSelf: 'stretch', alignItems: 'center', marginHorizontal: 2, borderRadius: 6 },
  legend: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  swatch: { width: 12, height: 10, borderRadius: 3 },
  free: { backgroundColor: colors.onBrandMuted },
});
