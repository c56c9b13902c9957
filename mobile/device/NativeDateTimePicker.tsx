import { lightFormat, parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '@/constants/theme';
import type { DateTimePickerProps } from '@/device/types';

// Values pass through the picker as the phone's wall-clock time, so its zone never shifts them.
const REFERENCE_DATE = '2027-01-15';

export function NativeDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  // A new Date on each render would reset the open picker.
  const [initialDate] = useState(() =>
    parseISO(mode === 'date' ? value : `${REFERENCE_DATE}T${value}`),
  );
  return (
    <DateTimePickerModal
      isVisible
      is24Hour
      mode={mode}
      date={initialDate}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
      locale={i18n.language === 'ja' ? 'ja_JP' : 'en_GB'}
      isDarkModeEnabled={false}
      // The library detects the home indicator from a list of screen sizes that omits newer iPhones.
      modalStyleIOS={{ marginBottom: Math.max(insets.bottom, spacing.md) }}
      buttonTextColorIOS={colors.brand}
      confirmTextIOS={t('common.done')}
      cancelTextIOS={t('common.cancel')}
      // Android's own labels follow the phone's language, not the app's.
      positiveButton={{ label: t('common.done') }}
      negativeButton={{ label: t('common.cancel') }}
      onConfirm={(date) => onConfirm(lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'))}
      onCancel={onCancel}
    />
  );
}
