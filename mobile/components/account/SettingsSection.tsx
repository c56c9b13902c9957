import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/Layout';
import { SectionHeading } from '@/components/SectionHeading';
import { spacing } from '@/constants/theme';

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column style={styles.section}>
      <SectionHeading title={title} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs },
});
