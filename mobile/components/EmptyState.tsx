import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { spacing, type Tone } from '@/constants/theme';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint?: string;
}

/** `children` is the next step, usually one button. */
export function EmptyState({
  icon,
  tone = 'neutral',
  title,
  hint,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <Column align="center" gap="md" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={80} isRound />
      <AppText bold align="center">
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText variant="label" color="secondary" align="center">
          {hint}
        </AppText>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg },
});
