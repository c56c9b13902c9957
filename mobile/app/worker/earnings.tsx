import { EARNINGS_MONTH_COUNT } from '@inlay/core/api/earnings';
import { addMonthsToMonth, getMonthOfDate } from '@inlay/core/rules/time';
import { differenceInCalendarMonths, parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { describeOwedPay } from '@/components/payouts/describeOwedPay';
import { EarningsCard } from '@/components/payouts/EarningsCard';
import { MonthStepper } from '@/components/payouts/MonthStepper';
import { StatementRow } from '@/components/payouts/StatementRow';
import { StackScreen } from '@/components/StackScreen';
import { useEarnings, useStatement } from '@/hooks/usePayouts';
import { useToday } from '@/store/clock';

/** The chart moves a whole page at a time, so its bars stay still while the selection moves. */
function getLastChartMonth(selectedMonth: string, currentMonth: string): string {
  const monthsAgo = differenceInCalendarMonths(parseISO(currentMonth), parseISO(selectedMonth));
  return addMonthsToMonth(selectedMonth, monthsAgo % EARNINGS_MONTH_COUNT);
}

export function EarningsScreen() {
  const { t } = useTranslation();
  const currentMonth = getMonthOfDate(useToday());
  const [month, setMonth] = useState(currentMonth);
  const earningsQuery = useEarnings(getLastChartMonth(month, currentMonth));
  const statementQuery = useStatement(month);
  const earnings = earningsQuery.data;
  const owedPayText = earnings && describeOwedPay(earnings);

  return (
    <StackScreen title={t('payouts.earnings.history')} dataUpdatedAt={statementQuery.dataUpdatedAt}>
      <PagedList
        query={statementQuery}
        onRefresh={() => Promise.all([earningsQuery.refetch(), statementQuery.refetch()])}
        getKey={(line) => line.id}
        renderItem={(line) => <StatementRow line={line} viewerRole="worker" />}
        header={
          <>
            <MonthStepper month={month} onChange={setMonth} />
            {earnings && <EarningsCard months={earnings.months} selectedMonth={month} />}
            {owedPayText && <Notice icon="clock" message={owedPayText} />}
          </>
        }
        emptyState={
          <EmptyState
            icon="bar-chart-2"
            title={t('payouts.earnings.empty')}
            hint={t('payouts.earnings.emptyHint')}
          />
        }
      />
    </StackScreen>
  );
}
