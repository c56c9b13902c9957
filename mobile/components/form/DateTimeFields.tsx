import { MAX_LEAD_DAYS } from '@inlay/core/rules/postings';
import { addDaysToDate } from '@inlay/core/rules/time';
import { useState } from 'react';
import type { FieldProps } from '@/components/form/FieldFrame';
import { PickerField } from '@/components/form/PickerField';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import type { DateTimePickerProps } from '@/device/types';
import { useToday } from '@/store/clock';
import { formatDate } from '@/utils/format';

type DateTimeFieldProps = FieldProps<string> &
  Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'>;

function DateTimeField({
  label,
  hint,
  error,
  value,
  onChange,
  ...pickerProps
}: DateTimeFieldProps) {
  const { DateTimePicker } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = pickerProps.mode === 'date';

  function handleConfirm(nextValue: string) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        icon={isDate ? 'calendar' : 'clock'}
        valueText={isDate ? formatDate(value, 'long') : value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          value={value}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Picks a date from today up to the last day that can be posted. */
export function DateField(props: FieldProps<string>) {
  const today = useToday();
  return (
    <DateTimeField
      {...props}
      mode="date"
      minimumDate={today}
      maximumDate={addDaysToDate(today, MAX_LEAD_DAYS)}
    />
  );
}

export function TimeField(props: FieldProps<string>) {
  return <DateTimeField {...props} mode="time" />;
}
