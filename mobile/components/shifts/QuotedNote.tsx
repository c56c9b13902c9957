import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';
import { colors, radii, spacing } from '@/constants/theme';

/** Text that one side wrote. It is null if none was given or its author's data has been erased. */
export function QuotedNote({ label, text }: { label: string; text: string | null }) {
  if (text === null) return null;
  return (
    <Column gap="xs" style={styles.note}>
      <AppText variant="caption" bold color="secondary">
        {label}
      </AppText>
      <AppText selectable variant="label">
        {text}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.track },
});
