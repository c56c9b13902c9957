import { Chip } from '@/components/Chip';
import { FieldFrame, type FieldProps } from '@/components/form/FieldFrame';
import { Row } from '@/components/Layout';

export interface ChoiceFieldProps<Value> extends Omit<FieldProps<NoInfer<Value>>, 'value'> {
  value: Value | null;
  options: readonly { value: Value; label: string }[];
}

export function ChoiceField<Value extends string | number>({
  label,
  hint,
  error,
  value,
  onChange,
  options,
}: ChoiceFieldProps<Value>) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
