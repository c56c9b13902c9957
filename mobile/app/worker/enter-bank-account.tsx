import { bankAccountInputSchema } from '@inlay/core/api/bank-accounts';
import { ACCOUNT_TYPES } from '@inlay/core/rules/bank-accounts';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { ListRow } from '@/components/ListRow';
import { HolderNameField } from '@/components/payouts/HolderNameField';
import { ScrollContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { useBankAccountSubmit } from '@/hooks/useBankAccountSubmit';
import { useFormDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';

export function EnterBankAccountScreen({ route }: ScreenProps<'EnterBankAccount'>) {
  const { t } = useTranslation();
  const { bank, branch } = route.params;
  const submitAccount = useBankAccountSubmit();
  const form = useSchemaForm({
    defaultValues: {
      bankCode: bank.code,
      branchCode: branch.code,
      accountType: 'ordinary',
      accountNumber: '',
      holderKana: '',
      currentPassword: '',
    },
    schema: bankAccountInputSchema,
    onSubmit: submitAccount,
  });
  useFormDiscardGuard(form);

  return (
    <StackScreen title={t('payouts.form.title')}>
      <ScrollContent>
        <ListRow
          icon="credit-card"
          title={bank.name}
          subtitle={`${branch.name} (${branch.code})`}
        />
        <form.AppField name="accountType">
          {(field) => (
            <field.Choice
              label={t('payouts.form.accountType')}
              options={ACCOUNT_TYPES.map((value) => ({
                value,
                label: t(`payouts.account.types.${value}`),
              }))}
            />
          )}
        </form.AppField>
        <form.AppField name="accountNumber">
          {(field) => (
            <field.Text
              label={t('payouts.form.accountNumber')}
              hint={t('payouts.form.accountNumberHint')}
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
      </ScrollContent>
    </StackScreen>
  );
}
