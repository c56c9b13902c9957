import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

interface CheckboxRowProps {
  isChecked: boolean;
  /** `children` must then show why. */
  isDisabled?: boolean;
  onPress(): void;
}

export function CheckboxRow({
  isChecked,
  isDisabled,
  onPress,
  children,
}: PropsWithChildren<CheckboxRowProps>) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checked, isDisabled && styles.disabled]}>
        {isChecked && <Icon name="check" size={16} color="onBrand" />}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
  disabled: { borderColor: colors.line, backgroundColor: colors.track },
});
