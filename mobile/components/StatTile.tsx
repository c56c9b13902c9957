import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconText } from '@/components/IconText';
import { radii, spacing } from '@/constants/theme';

interface StatTileProps {
  icon: IconName;
  label: string;
  value: string;
}

const MAX_FIGURE_LENGTH = 6;

/** Two share a `<Row wrap align="stretch">`. */
export function StatTile({ icon, label, value }: StatTileProps) {
  return (
    <Card style={styles.tile}>
      <IconText icon={icon} text={label} />
      <AppText
        variant={value.length > MAX_FIGURE_LENGTH ? 'title' : 'figure'}
        color="brand"
        maxFontSizeMultiplier={1.3}
      >
        {value}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 132,
    gap: spacing.sm,
    justifyContent: 'space-between',
    padding: spacing.lg,
    borderRadius: radii.control,
  },
});
