import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { colors, radii, sizes, spacing } from '@/constants/theme';

export interface FieldProps<Value> {
  label: string;
  hint?: string;
  error?: string;
  value: Value;
  onChange(value: Value): void;
}

interface FieldFrameProps extends Pick<FieldProps<unknown>, 'label' | 'hint' | 'error'> {
  labelAccessory?: ReactNode;
}

/** Puts a label above an input, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  labelAccessory,
  children,
}: PropsWithChildren<FieldFrameProps>) {
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <AppText variant="label" bold>
          {label}
        </AppText>
        {labelAccessory}
      </Row>
      {children}
      {error !== undefined && (
        <AppText variant="caption" color="error" role="alert">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

export const inputBoxStyles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md + 1,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderWidth: 2, paddingHorizontal: spacing.md, borderColor: colors.brand },
  invalid: { borderWidth: 2, paddingHorizontal: spacing.md, borderColor: colors.danger },
});
