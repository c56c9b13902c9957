import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { radii, spacing, type Tone } from '@/constants/theme';

interface ListRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;

  onPress?(): void;
}

export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  onPress,
  children,
}: PropsWithChildren<ListRowProps>) {
  return (
    <Card onPress={onPress} style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Column fill gap="none">
        <AppText bold>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        )}
        {children}
      </Column>
      {onPress && <Icon name="chevron-right" color="hint" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.lg,
    borderRadius: radii.control,
  },
});
