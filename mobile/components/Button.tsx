import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing, tones, type ColorName } from '@/constants/theme';
import { useIsOnline } from '@/store/connection';

const VARIANTS = {
  primary: { text: 'onBrand', fill: colors.brand },
  secondary: tones.brand,
  danger: tones.error,
  text: { text: 'brand', fill: colors.transparent },
} as const satisfies Record<string, { text: ColorName; fill: string }>;

const DISABLED_COLORS = { text: 'secondary', fill: colors.line } as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  /** Disables the button and is shown under it. */
  disabledReason?: string;
  /** Disables the button while offline. Set it on every button that writes. */
  needsConnection?: boolean;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading = false,
  disabledReason,
  needsConnection,
  fill,
}: ButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const reason =
    disabledReason ??
    (needsConnection && !isOnline ? t('common.offline.actionDisabled') : undefined);
  const palette = reason === undefined ? VARIANTS[variant] : DISABLED_COLORS;

  return (
    <Column fill={fill}>
      <Touchable
        aria-label={label}
        aria-busy={isLoading}
        disabled={isLoading || reason !== undefined}
        onPress={() => onPress()}
        style={[styles.button, isCompact && styles.compact, { backgroundColor: palette.fill }]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[palette.text]} />}
        {!isLoading && icon && <Icon name={icon} size={18} color={palette.text} />}
        <AppText variant={isCompact ? 'label' : 'body'} bold color={palette.text} align="center">
          {label}
        </AppText>
      </Touchable>
      {reason !== undefined && (
        <AppText variant="caption" color="secondary" align="center">
          {reason}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
});
