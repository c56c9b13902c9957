import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { radii, sizes, spacing, tones, type Tone } from '@/constants/theme';

const TONE_ICONS: Record<Tone, IconName> = {
  brand: 'info',
  neutral: 'info',
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  error: 'alert-circle',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Notice({ message, tone = 'brand', icon = TONE_ICONS[tone], action }: NoticeProps) {
  const { text, fill } = tones[tone];
  return (
    <Row align="flex-start" style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon} size={20} color={text} />
      <Column fill gap="none">
        <AppText variant="label" color={text} role={tone === 'error' ? 'alert' : undefined}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" bold color={text} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.input },
  action: { minHeight: sizes.touchTarget, marginBottom: -spacing.sm, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
