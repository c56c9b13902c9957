import type { MonthlyEarnings } from '@inlay/core/api/earnings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/Layout';
import { NavyCard, NavyCardAmount, NavyCardDetail } from '@/components/NavyCard';
import { EarningsChart, getEarnedAmount, seriesStyles } from '@/components/payouts/EarningsChart';
import { spacing } from '@/constants/theme';
import { formatDate, formatYen } from '@/utils/format';

const SERIES = ['paid', 'pending'] as const;

interface EarningsCardProps {
  months: MonthlyEarnings[];
  selectedMonth: string;
}

export function EarningsCard({ months, selectedMonth }: EarningsCardProps) {
  const { t } = useTranslation();
  const earnings = months.find(({ month }) => month === selectedMonth);
  if (!earnings) return null;
  return (
    <NavyCard>
      <NavyCardAmount
        label={t('payouts.earnings.monthTitle', { month: formatDate(selectedMonth, 'month') })}
        amount={getEarnedAmount(earnings)}
      />
      <EarningsChart months={months} selectedMonth={selectedMonth} />
      <Row wrap>
        {SERIES.map((series) => (
          <Row key={series} align="flex-start" style={styles.legendItem}>
            <View style={[styles.swatch, seriesStyles[series]]} />
            <NavyCardDetail
              label={t(`payouts.statuses.${series}`)}
              value={formatYen(earnings[`${series}Amount`])}
            />
          </Row>
        ))}
      </Row>
    </NavyCard>
  );
}

const styles = StyleSheet.create({
  legendItem: { flexGrow: 1 },
  swatch: { width: spacing.md, height: spacing.md, marginTop: spacing.xs },
});
