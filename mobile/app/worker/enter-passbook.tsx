import { passbookInputSchema, type BankAccountInput } from '@inlay/core/api/bank-accounts';
import { removeDigitSeparators } from '@inlay/core/input/text';
import { convertPassbookAccount } from '@inlay/core/rules/bank-accounts';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { HolderNameField } from '@/components/payouts/HolderNameField';
import { ScrollContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { useBankAccountSubmit } from '@/hooks/useBankAccountSubmit';
import { useFormDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { hasErrorCode, RequestError } from '@/utils/requestError';

/** A Japan Post account, entered as its passbook shows it. */
export function EnterPassbookScreen({ navigation, route }: ScreenProps<'EnterPassbook'>) {
  const { t } = useTranslation();
  const { bank } = route.params;
  const submitAccount = useBankAccountSubmit();

  async function submitPassbook(input: BankAccountInput) {
    try {
      await submitAccount(input);
    } catch (error) {
      if (!hasErrorCode(error, 'unknown_branch')) throw error;
      // The branch code comes from the symbol, so that is the field to correct.
      const code = 'invalid_passbook_symbol';
      throw new RequestError('PUT /me/bank-account', code, { symbol: { code } });
    }
  }

  const form = useSchemaForm({
    defaultValues: { symbol: '', number: '', holderKana: '', currentPassword: '' },
    schema: passbookInputSchema,
    onSubmit: submitPassbook,
  });
  useFormDiscardGuard(form);
  const { symbol, number } = useStore(form.store, (state) => state.values);
  const account = convertPassbookAccount(
    removeDigitSeparators(symbol),
    removeDigitSeparators(number),
  );

  return (
    <StackScreen title={t('payouts.form.title')}>
      <ScrollContent>
        <ListRow icon="credit-card" title={bank.name} />
        <form.AppField name="symbol">
          {(field) => (
            <field.Text
              label={t('payouts.form.symbol')}
              hint={t('payouts.form.symbolHint')}
              keyboardType="number-pad"
              autoComplete="off"
            />
          )}
        </form.AppField>
        <form.AppField name="number">
          {(field) => (
            <field.Text
              label={t('payouts.form.number')}
              hint={
                account ? t('payouts.form.converted', { ...account }) : t('payouts.form.numberHint')
              }
              keyboardType="number-pad"
              autoComplete="off"
            />
          )}
        </form.AppField>
        <form.AppField name="holderKana">{() => <HolderNameField />}</form.AppField>
        <form.AppField name="currentPassword">
          {(field) => (
            <field.Password
              label={t('payouts.form.password')}
              hint={t('payouts.form.passwordHint')}
            />
          )}
        </form.AppField>
        <form.AppForm>
          <form.SubmitButton label={t('common.save')} />
        </form.AppForm>
        <Button
          isCompact
          variant="text"
          label={t('payouts.form.useBranch')}
          onPress={() => navigation.replace('ChooseBranch', { bank })}
        />
      </ScrollContent>
    </StackScreen>
  );
}
