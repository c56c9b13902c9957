import { removeDigitSeparators } from '@inlay/core/input/text';
import { CODE_LENGTH } from '@inlay/core/rules/credentials';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { FieldFrame, inputBoxStyles, type FieldProps } from '@/components/form/FieldFrame';
import { colors, spacing } from '@/constants/theme';

const PASTED_CODE_PATTERN = new RegExp(`\\d{${CODE_LENGTH}}`);

/** Keeps the digits typed so far, or the code inside a pasted message. */
function extractDigits(text: string): string {
  const normalized = removeDigitSeparators(text);
  return (
    PASTED_CODE_PATTERN.exec(normalized)?.[0] ?? normalized.replace(/\D/g, '').slice(0, CODE_LENGTH)
  );
}

interface CodeFieldProps extends FieldProps<string> {
  autoFocus?: boolean;
  onComplete?(): void;
}

/** One transparent input lies over the boxes, so that paste and SMS autofill work. */
export function CodeField({
  label,
  hint,
  error,
  value,
  onChange,
  autoFocus,
  onComplete,
}: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  function handleTextChange(text: string) {
    const digits = extractDigits(text);
    onChange(digits);
    if (digits.length === CODE_LENGTH && digits !== value) onComplete?.();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              inputBoxStyles.box,
              index === activeIndex && inputBoxStyles.focused,
              error !== undefined && inputBoxStyles.invalid,
              styles.box,
            ]}
          >
            <AppText variant="figure" maxFontSizeMultiplier={1.3}>
              {value[index]}
            </AppText>
          </View>
        ))}
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleTextChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  box: { flex: 1, maxWidth: 42, paddingHorizontal: 0, justifyContent: 'center' },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
});
