import type { Statement } from '@inlay/core/api/earnings';
import { getMonthOfDate } from '@inlay/core/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Layout';
import { NavyCard, NavyCardAmount, NavyCardDetail } from '@/components/NavyCard';
import { PagedList } from '@/components/PagedList';
import { MonthStepper } from '@/components/payouts/MonthStepper';
import { StatementRow } from '@/components/payouts/StatementRow';
import { StackScreen } from '@/components/StackScreen';
import { useStatement } from '@/hooks/usePayouts';
import { useToday } from '@/store/clock';
import { formatDuration, formatNumber } from '@/utils/format';

function StatementTotals({ statement }: { statement: Statement }) {
  const { t } = useTranslation();
  return (
    <NavyCard>
      <NavyCardAmount label={t('payouts.statement.total')} amount={statement.totalAmount} />
      <Row wrap gap="xxl">
        <NavyCardDetail
          label={t('payouts.statement.shiftCount')}
          value={formatNumber(statement.shiftCount)}
        />
        <NavyCardDetail
          label={t('payouts.statement.workedTime')}
          value={formatDuration(statement.workedMinutes)}
        />
      </Row>
      <AppText variant="caption" color="onBrandMuted">
        {t('payouts.statement.note')}
      </AppText>
    </NavyCard>
  );
}

export function StatementScreen() {
  const { t } = useTranslation();
  const [month, setMonth] = useState(getMonthOfDate(useToday()));
  const query = useStatement(month);
  const statement = query.data?.pages[0];
  return (
    <StackScreen title={t('payouts.statement.title')} dataUpdatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        getKey={(line) => line.id}
        renderItem={(line) => <StatementRow line={line} viewerRole="clinic" />}
        header={
          <>
            <MonthStepper month={month} onChange={setMonth} />
            {statement && <StatementTotals statement={statement} />}
          </>
        }
        emptyState={
          <EmptyState
            icon="file-text"
            title={t('payouts.statement.empty')}
            hint={t('payouts.statement.emptyHint')}
          />
        }
      />
    </StackScreen>
  );
}
