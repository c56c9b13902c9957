import type { MonthlyEarnings } from '@inlay/core/api/earnings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { colors, radii, spacing } from '@/constants/theme';
import { formatDate, formatYen } from '@/utils/format';

const CHART_HEIGHT = 72;

export function getEarnedAmount({ paidAmount, pendingAmount }: MonthlyEarnings): number {
  return paidAmount + pendingAmount;
}

interface EarningsChartProps {
  months: MonthlyEarnings[];
  selectedMonth: string;
}

/** One stacked bar a month. Paid is solid and pending is outlined, so colour alone means nothing. */
export function EarningsChart({ months, selectedMonth }: EarningsChartProps) {
  const { t } = useTranslation();
  const heightPerYen = CHART_HEIGHT / Math.max(1, ...months.map(getEarnedAmount));
  return (
    <Row gap="none" align="flex-end">
      {months.map(({ month, paidAmount, pendingAmount }) => (
        <Column
          key={month}
          fill
          gap="xs"
          accessible
          role="img"
          aria-label={t('payouts.earnings.chartBar', {
            month: formatDate(month, 'month'),
            paid: formatYen(paidAmount),
            pending: formatYen(pendingAmount),
          })}
        >
          <View style={styles.plot}>
            {pendingAmount > 0 && (
              <View
                style={[styles.bar, seriesStyles.pending, { height: pendingAmount * heightPerYen }]}
              />
            )}
            {paidAmount > 0 && (
              <View
                style={[styles.bar, seriesStyles.paid, { height: paidAmount * heightPerYen }]}
              />
            )}
          </View>
          <View style={[styles.label, month === selectedMonth && styles.selectedLabel]}>
            <AppText
              variant="small"
              align="center"
              bold={month === selectedMonth}
              color={month === selectedMonth ? 'brand' : 'onBrandMuted'}
              maxFontSizeMultiplier={1.2}
            >
              {formatDate(month, 'shortMonth')}
            </AppText>
          </View>
        </Column>
      ))}
    </Row>
  );
}

export const seriesStyles = StyleSheet.create({
  paid: { borderRadius: 3, backgroundColor: colors.money },
  pending: { borderRadius: 3, borderWidth: 1.5, borderColor: colors.money },
});

const styles = StyleSheet.create({
  plot: {
    alignItems: 'center',
    gap: 2,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderColor: colors.brandMuted,
  },
  bar: { width: spacing.xxl, minHeight: spacing.xs },
  label: { paddingVertical: 2, borderRadius: radii.pill },
  selectedLabel: { backgroundColor: colors.onBrand },
});
