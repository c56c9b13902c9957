import type { DirectoryEntry } from '@inlay/core/api/bank-accounts';
import { JAPAN_POST_BANK_CODE } from '@inlay/core/rules/bank-accounts';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { DirectoryList } from '@/components/payouts/DirectoryList';
import { StackScreen } from '@/components/StackScreen';

export function ChooseBankScreen({ navigation }: ScreenProps<'ChooseBank'>) {
  const { t } = useTranslation();

  function selectBank(bank: DirectoryEntry) {
    if (bank.code === JAPAN_POST_BANK_CODE) navigation.navigate('EnterPassbook', { bank });
    else navigation.navigate('ChooseBranch', { bank });
  }

  return (
    <StackScreen title={t('payouts.directory.bankTitle')}>
      <DirectoryList onSelect={selectBank} />
    </StackScreen>
  );
}
