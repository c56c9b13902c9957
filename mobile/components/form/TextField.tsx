import { countCodePoints } from '@inlay/core/input/text';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from '@/components/AppText';
import { FieldFrame, inputBoxStyles, type FieldProps } from '@/components/form/FieldFrame';
import { InsideSheetContext } from '@/components/Sheet';
import { colors, spacing, typography } from '@/constants/theme';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { formatNumber } from '@/utils/format';

export interface TextFieldProps
  extends FieldProps<string>, Omit<TextInputProps, 'value' | 'onChange' | 'maxLength'> {
  /** Shows a counter. The native `maxLength` is never set: it breaks Japanese input. */
  characterLimit?: number;
  unit?: string;
  accessory?: ReactNode;
}

export function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const length = countCodePoints(text);
  return (
    <AppText variant="small" color={length > limit ? 'error' : 'secondary'}>
      {formatNumber(length)} / {formatNumber(limit)}
    </AppText>
  );
}

export function TextField({
  label,
  hint,
  error,
  value,
  onChange,
  characterLimit,
  unit,
  accessory,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { SheetTextInput } = useDeviceServices();
  const Input = use(InsideSheetContext) ? SheetTextInput : TextInput;
  const counter = characterLimit !== undefined && (
    <CharacterCounter text={value} limit={characterLimit} />
  );

  return (
    <FieldFrame label={label} hint={hint} error={error} labelAccessory={counter}>
      <View
        style={[
          inputBoxStyles.box,
          isFocused && inputBoxStyles.focused,
          error !== undefined && inputBoxStyles.invalid,
        ]}
      >
        <Input
          aria-label={label}
          placeholderTextColor={colors.hint}
          {...inputProps}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {unit !== undefined && (
          <AppText variant="label" color="secondary">
            {unit}
          </AppText>
        )}
        {accessory}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    color: colors.text,
    fontSize: typography.body.fontSize,
    fontFamily: typography.body.fontFamily,
  },
  multiline: { minHeight: 112, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
});
