import type { BankAccountInput } from '@inlay/core/api/bank-accounts';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSaveBankAccount } from '@/hooks/usePayouts';
import { showToast } from '@/store/toast';

/** Returns a submit handler that saves the account and closes the screens that entered it. */
export function useBankAccountSubmit() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveBankAccount = useSaveBankAccount();
  return async (input: BankAccountInput) => {
    await saveBankAccount.mutateAsync(input);
    showToast({ message: t('payouts.account.saved') });
    if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('BankAccount'));
  };
}
