import { getMonthOfDate } from '@inlay/core/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { describeOwedPay } from '@/components/payouts/describeOwedPay';
import { EarningsCard } from '@/components/payouts/EarningsCard';
import { QueryFallback } from '@/components/QueryFallback';
import { useBankAccount, useEarnings } from '@/hooks/usePayouts';
import { useToday } from '@/store/clock';

function BankAccountRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: account } = useBankAccount();

  function getSubtitle(): string | undefined {
    if (account === undefined) return undefined;
    if (account === null) return t('payouts.account.missing');
    if (account.hasBounced) return t('payouts.account.bounced');
    return `${account.bankName} ${account.accountNumber}`;
  }

  return (
    <ListRow
      icon="credit-card"
      tone={account === null || account?.hasBounced ? 'warning' : 'brand'}
      title={t('payouts.account.title')}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('BankAccount')}
    />
  );
}

export function EarningsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const month = getMonthOfDate(useToday());
  const query = useEarnings(month);
  return (
    <Column gap="md">
      {query.data ? (
        <EarningsCard months={query.data.months} selectedMonth={month} />
      ) : (
        <Card title={t('payouts.earnings.title')}>
          <QueryFallback query={query} />
        </Card>
      )}
      <ListRow
        icon="bar-chart-2"
        title={t('payouts.earnings.history')}
        subtitle={(query.data && describeOwedPay(query.data)) ?? t('payouts.earnings.nothingOwed')}
        onPress={() => navigation.navigate('Earnings')}
      />
      <BankAccountRow />
    </Column>
  );
}
