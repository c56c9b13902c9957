import { parseDate, parseTime } from '@inlay/core/input/date-time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/Layout';
import { colors, spacing } from '@/constants/theme';
import type { DateTimePickerProps } from '@/device/types';

/** Replaces the native pickers, which do nothing in a browser, with a text box. */
export function TypedDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  const [error, setError] = useState<string>();

  function confirmText() {
    const parsedValue = mode === 'date' ? parseDate(text) : parseTime(text);
    if (parsedValue) onConfirm(parsedValue);
    else setError(t(`errors.invalid_${mode}`));
  }

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Card>
          <TextField
            autoFocus
            selectTextOnFocus
            label={title}
            value={text}
            error={error}
            onChange={setText}
            onSubmitEditing={confirmText}
          />
          <Row>
            <Button fill variant="secondary" label={t('common.cancel')} onPress={onCancel} />
            <Button fill label={t('common.done')} onPress={confirmText} />
          </Row>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: spacing.md,
    backgroundColor: colors.backdrop,
  },
});
