import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { radii, spacing, tones, type Tone } from '@/constants/theme';

interface StatusTagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** Place it in a `Row`; in a column it would stretch. */
export function StatusTag({ label, tone = 'brand', icon }: StatusTagProps) {
  const { text, fill } = tones[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <AppText variant="small" bold color={text}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
});
