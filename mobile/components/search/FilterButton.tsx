import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

export const MAX_FILTER_FONT_SCALE = 1.4;

interface FilterButtonProps {
  icon: IconName;
  label: string;
  /** Undefined while the filter is not set. The button then shows `label`. */
  valueText: string | undefined;
  renderSheet(closeSheet: () => void): ReactNode;
}

/** Shows one filter's value, and opens the sheet that changes it. */
export function FilterButton({ icon, label, valueText, renderSheet }: FilterButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSet = valueText !== undefined;

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={isSet ? `${label}: ${valueText}` : label}
        onPress={openSheet}
        style={[filterBoxStyles.box, isSet && filterBoxStyles.active]}
      >
        <Icon name={icon} size={16} />
        <AppText
          variant="caption"
          bold={isSet}
          color={isSet ? 'brand' : 'secondary'}
          maxFontSizeMultiplier={MAX_FILTER_FONT_SCALE}
          style={styles.text}
        >
          {valueText ?? label}
        </AppText>
        <Icon name="chevron-down" size={14} />
      </Touchable>
      {isSheetOpen && renderSheet(() => setIsSheetOpen(false))}
    </>
  );
}

export const filterBoxStyles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.brand, backgroundColor: colors.brandTint },
});

const styles = StyleSheet.create({
  text: { flex: 1 },
});
