import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CountBadge } from '@/components/CountBadge';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

export interface SegmentsProps<Value> {
  options: readonly { value: Value; label: string; badgeCount?: number }[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

export function Segments<Value extends string>({ options, value, onChange }: SegmentsProps<Value>) {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              bold={isSelected}
              color={isSelected ? 'onBrand' : 'secondary'}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </AppText>
            <CountBadge count={option.badgeCount ?? 0} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.brand },
  badge: { position: 'absolute', top: -2, right: 0 },
});
