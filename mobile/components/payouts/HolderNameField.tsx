import { parseZenginName } from '@inlay/core/input/zengin-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { useFieldBinding } from '@/components/form/formState';
import { TextField } from '@/components/form/TextField';
import { Column } from '@/components/Layout';
import { colors, radii, spacing } from '@/constants/theme';

/** The holder's name as typed, over the spelling that the bank receives. Use it in a `form.AppField`. */
export function HolderNameField() {
  const { t } = useTranslation();
  const binding = useFieldBinding<string>();
  const zenginName = parseZenginName(binding.value);
  return (
    <Column>
      <TextField
        {...binding}
        label={t('payouts.form.holder')}
        hint={zenginName === null ? t('payouts.form.holderHint') : undefined}
        placeholder={t('payouts.form.holderExample')}
        autoComplete="off"
      />
      {zenginName !== null && (
        <Column accessible gap="none" style={styles.preview}>
          <AppText variant="caption" color="secondary">
            {t('payouts.form.holderPreview')}
          </AppText>
          <AppText variant="title" color="brand">
            {zenginName}
          </AppText>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.brandTint },
});
