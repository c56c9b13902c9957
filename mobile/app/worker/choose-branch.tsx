import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { DirectoryList } from '@/components/payouts/DirectoryList';
import { StackScreen } from '@/components/StackScreen';

export function ChooseBranchScreen({ navigation, route }: ScreenProps<'ChooseBranch'>) {
  const { t } = useTranslation();
  const { bank } = route.params;
  return (
    <StackScreen title={t('payouts.directory.branchTitle')}>
      <DirectoryList
        bank={bank}
        onSelect={(branch) => navigation.navigate('EnterBankAccount', { bank, branch })}
      />
    </StackScreen>
  );
}
