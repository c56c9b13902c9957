import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes } from '@/constants/theme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Draws a white circle behind the icon, for use on the header. */
  isFilled?: boolean;
  hasDot?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isFilled,
  hasDot,
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon name={icon} size={isFilled ? 20 : 22} color={isDisabled ? 'brandMuted' : 'brand'} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  dot: {
    position: 'absolute',
    top: 9,
    right: 10,
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
});
