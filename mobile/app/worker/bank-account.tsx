import type { MaskedBankAccount } from '@inlay/core/api/bank-accounts';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { NavyCard, NavyCardDetail } from '@/components/NavyCard';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { useBankAccount } from '@/hooks/usePayouts';

function BankAccountCard({ account }: { account: MaskedBankAccount }) {
  const { t } = useTranslation();
  return (
    <NavyCard>
      <Row gap="md">
        <IconTile icon="credit-card" />
        <Column fill gap="none">
          <AppText variant="title" color="onBrand">
            {account.bankName}
          </AppText>
          <AppText variant="label" color="onBrandMuted">
            {account.branchName} ({account.branchCode})
          </AppText>
        </Column>
      </Row>
      <Row wrap gap="xxl">
        <NavyCardDetail
          label={t('payouts.form.accountType')}
          value={t(`payouts.account.types.${account.accountType}`)}
        />
        <NavyCardDetail label={t('payouts.form.accountNumber')} value={account.accountNumber} />
      </Row>
      <NavyCardDetail label={t('payouts.form.holder')} value={account.holderKana} />
    </NavyCard>
  );
}

export function BankAccountScreen({ navigation }: ScreenProps<'BankAccount'>) {
  const { t } = useTranslation();
  const query = useBankAccount();
  const openBankList = () => navigation.navigate('ChooseBank');

  function renderAccount(account: MaskedBankAccount | null) {
    if (!account) {
      return (
        <EmptyState
          icon="credit-card"
          title={t('payouts.account.empty')}
          hint={t('payouts.account.emptyHint')}
        >
          <Button needsConnection label={t('payouts.account.add')} onPress={openBankList} />
        </EmptyState>
      );
    }
    return (
      <>
        {account.hasBounced && <Notice tone="warning" message={t('payouts.account.bouncedHint')} />}
        <BankAccountCard account={account} />
        <Notice icon="lock" message={t('payouts.account.privacy')} />
        <Button needsConnection label={t('payouts.account.change')} onPress={openBankList} />
        <AppText variant="caption" color="secondary" align="center">
          {t('payouts.account.changeHint')}
        </AppText>
      </>
    );
  }

  return (
    <StackScreen title={t('payouts.account.title')} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryContent query={query}>{renderAccount}</QueryContent>
    </StackScreen>
  );
}
