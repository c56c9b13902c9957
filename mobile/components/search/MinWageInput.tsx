import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { filterBoxStyles, MAX_FILTER_FONT_SCALE } from '@/components/search/FilterButton';
import { colors, fonts, typography } from '@/constants/theme';

interface MinWageInputProps {
  text: string;
  isInvalid: boolean;
  onChangeText(text: string): void;
}

export function MinWageInput({ text, isInvalid, onChangeText }: MinWageInputProps) {
  const { t } = useTranslation();
  const isSet = text !== '';
  return (
    <View
      style={[filterBoxStyles.box, isSet && filterBoxStyles.active, isInvalid && styles.invalid]}
    >
      <AppText
        aria-hidden
        color="brand"
        align="center"
        maxFontSizeMultiplier={1}
        style={styles.currency}
      >
        ¥
      </AppText>
      <TextInput
        aria-label={t('search.minWage.label')}
        placeholder={t('search.minWage.placeholder')}
        placeholderTextColor={colors.secondary}
        inputMode="numeric"
        enterKeyHint="done"
        inputAccessoryViewButtonLabel={t('common.done')}
        maxFontSizeMultiplier={MAX_FILTER_FONT_SCALE}
        value={text}
        onChangeText={onChangeText}
        style={[styles.input, isSet && styles.filledInput]}
      />
      {isSet && (
        <AppText variant="small" color="secondary" maxFontSizeMultiplier={MAX_FILTER_FONT_SCALE}>
          {t('search.minWage.unit')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  invalid: { borderColor: colors.danger },
  currency: { minWidth: 16 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.brand,
    fontSize: typography.caption.fontSize,
    fontFamily: fonts.regular,
  },
  filledInput: { fontFamily: fonts.bold },
});
