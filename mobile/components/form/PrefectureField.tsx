import { useState } from 'react';
import type { FieldProps } from '@/components/form/FieldFrame';
import { PickerField } from '@/components/form/PickerField';
import { PrefectureSheet } from '@/components/PrefectureSheet';
import { formatPrefecture } from '@/utils/format';

interface PrefectureFieldProps extends FieldProps<number | null> {
  /** Offers a choice that clears the value. */
  emptyLabel?: string;
}

export function PrefectureField({
  label,
  hint,
  error,
  value,
  onChange,
  emptyLabel,
}: PrefectureFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        valueText={value === null ? emptyLabel : formatPrefecture(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PrefectureSheet
          title={label}
          value={value}
          emptyLabel={emptyLabel}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
