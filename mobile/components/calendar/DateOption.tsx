import { getHolidayName } from '@inlay/core/rules/holidays';
import { findDateViolation } from '@inlay/core/rules/postings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, type ColorName } from '@/constants/theme';
import { getLanguage } from '@/locales/i18n';
import { getDateColor } from '@/utils/calendarGrid';
import { formatDate } from '@/utils/format';

const MAX_FONT_SCALE = 1.3;
const CELL_MARGIN = 1.5;
export const DATE_OPTION_HEIGHT = sizes.touchTarget + 2 * CELL_MARGIN;

interface DateOptionProps {
  role: 'checkbox' | 'radio';
  date: string;
  today: string;
  isSelected: boolean;
  onPress(): void;
}

export function DateOption({ role, date, today, isSelected, onPress }: DateOptionProps) {
  const { t } = useTranslation();
  // A selected date that passed at midnight stays enabled, so that it can be removed.
  const isDisabled = !isSelected && findDateViolation(date, today) !== null;
  const holidayName = getHolidayName(date, getLanguage());
  const unselectedColor: ColorName = isDisabled ? 'brandMuted' : getDateColor(date);
  const color = isSelected ? 'onBrand' : unselectedColor;
  const labelParts = [formatDate(date, 'spoken'), date === today && t('common.today'), holidayName];

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(t('calendar.spoken.separator'))}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.cell, date === today && styles.today, isSelected && styles.selected]}>
        <AppText
          variant="label"
          bold={!isDisabled}
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </AppText>
        {holidayName !== null && (
          <AppText
            variant="micro"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t('calendar.holiday')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, padding: CELL_MARGIN },
  cell: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  today: { borderWidth: 2, borderColor: colors.brand },
  selected: { backgroundColor: colors.brand },
});
