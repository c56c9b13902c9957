import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { MapPin } from '@/device/mapTypes';

/** Draws a pin, centered on its coordinates. The transparent frame is its touch target. */
export function PinMarker({ label, icon }: Pick<MapPin, 'label' | 'icon'>) {
  const isDot = label === undefined && icon === undefined;
  return (
    // Android sizes a marker's bitmap from its first native child, so the frame must not be flattened.
    <View collapsable={false} style={isDot ? styles.dotFrame : styles.badgeFrame}>
      <View style={[styles.shape, isDot ? styles.dot : styles.badge]}>
        {icon !== undefined && <Icon name={icon} color="onBrand" />}
        {label !== undefined && (
          <AppText variant="small" bold color="onBrand" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badgeFrame: { height: sizes.touchTarget, justifyContent: 'center' },
  dotFrame: { padding: spacing.sm },
  shape: {
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.card,
    backgroundColor: colors.brand,
  },
  badge: { paddingHorizontal: spacing.sm - 1, paddingVertical: spacing.xs + 2 },
  dot: { width: 14, height: 14 },
});
