import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';
import { spacing } from '@/constants/theme';

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column>
      <AppText role="heading" variant="label" bold color="secondary" style={styles.title}>
        {title}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
