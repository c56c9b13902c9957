import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { colors, spacing } from '@/constants/theme';
import { formatYen } from '@/utils/format';

export function NavyCard({ children }: PropsWithChildren) {
  return <Card style={styles.card}>{children}</Card>;
}

/** The main amount on a `NavyCard`. */
export function NavyCardAmount({ label, amount }: { label: string; amount: number }) {
  return (
    <Column accessible gap="xs">
      <AppText variant="label" color="onBrandMuted">
        {label}
      </AppText>
      <AppText variant="display" color="money" maxFontSizeMultiplier={1.2}>
        {formatYen(amount)}
      </AppText>
    </Column>
  );
}

export function NavyCardDetail({ label, value }: { label: string; value: string }) {
  return (
    <Column accessible gap="none" style={styles.detail}>
      <AppText variant="caption" color="onBrandMuted">
        {label}
      </AppText>
      <AppText bold color="onBrand">
        {value}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, backgroundColor: colors.brand },
  detail: { flexShrink: 1 },
});
