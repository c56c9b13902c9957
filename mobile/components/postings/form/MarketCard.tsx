import type { Market } from '@inlay/core/api/market';
import { costTermsSchema } from '@inlay/core/api/postings';
import { parseInteger } from '@inlay/core/input/numbers';
import { MIN_DISCLOSED_WORKER_COUNT } from '@inlay/core/rules/market';
import { calculatePay } from '@inlay/core/rules/pay';
import { calculateTotalCost } from '@inlay/core/rules/postings';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card, Divider } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { Column, Row } from '@/components/Layout';
import { RetryNotice } from '@/components/QueryFallback';
import { colors, radii, spacing } from '@/constants/theme';
import type { PostingFormApi } from '@/hooks/usePostingForm';
import { useMarket } from '@/hooks/usePostings';
import { formatDate, formatNumber, formatYen } from '@/utils/format';

type FormValues = PostingFormApi['state']['values'];

const LOADING_TEXT = '…';
const EMPTY_TEXT = '—';

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Column accessible gap="none" justify="space-between" style={styles.figure}>
      <AppText variant="small" color="secondary">
        {label}
      </AppText>
      <AppText variant="label" bold color="brand">
        {value}
      </AppText>
    </Column>
  );
}

function MarketFigures({ values, market }: { values: FormValues; market?: Market }) {
  const { t } = useTranslation();
  const postedWage = parseInteger(values.wage);
  const medianWage = market?.medianWage;
  const missingMedianText = market ? EMPTY_TEXT : LOADING_TEXT;

  function formatWorkerCount(date: string): string {
    const workerCount = market?.days.find((day) => day.date === date)?.workerCount;
    if (workerCount === undefined) return LOADING_TEXT;
    return workerCount === null
      ? t('postings.market.fewWorkers', { min: MIN_DISCLOSED_WORKER_COUNT })
      : t('postings.market.workerCount', { amount: formatNumber(workerCount) });
  }

  return (
    <>
      <Row wrap align="stretch">
        {values.dates.map((date) => (
          <Figure key={date} label={formatDate(date)} value={formatWorkerCount(date)} />
        ))}
      </Row>
      <Divider />
      <Row wrap align="stretch">
        <Figure
          label={t('postings.applicants.postedWage')}
          value={postedWage === null ? EMPTY_TEXT : formatYen(postedWage)}
        />
        <Figure
          label={t('postings.market.median')}
          value={medianWage ? formatYen(medianWage.yen) : missingMedianText}
        />
      </Row>
      <AppText variant="caption" color="secondary">
        {market ? t(`postings.market.scopes.${medianWage?.scope ?? 'none'}`) : t('common.loading')}
      </AppText>
    </>
  );
}

function TotalCost({ values }: { values: FormValues }) {
  const { t } = useTranslation();
  const terms = costTermsSchema.safeParse(values).data;
  const dateCount = values.dates.length;
  if (!terms || dateCount === 0) return null;
  const shiftCount = terms.headcount * dateCount;
  return (
    <>
      <Divider />
      <Column gap="none">
        <DetailRow
          isEmphasized
          label={t('postings.market.totalCost')}
          value={formatYen(calculateTotalCost(terms, dateCount))}
        />
        {shiftCount > 1 && (
          <AppText variant="caption" color="secondary" align="right">
            {t('postings.market.costBreakdown', {
              pay: formatYen(calculatePay(terms.wage, terms)),
              shiftCount,
            })}
          </AppText>
        )}
      </Column>
    </>
  );
}

/** A guide only: the form can be sent whether or not the figures have loaded. */
export function MarketCard({ form }: { form: PostingFormApi }) {
  const { t } = useTranslation();
  const values = useStore(form.store, (state) => state.values);
  const query = useMarket(values);
  const isUnavailable = !query.data && !query.isFetching && (query.isError || query.isPaused);

  return (
    <Card>
      <Column gap="none">
        <AppText bold role="heading">
          {t('postings.market.title')}
        </AppText>
        <AppText variant="caption" color="secondary">
          {t(query.isEnabled ? 'postings.market.explanation' : 'postings.market.needsDates')}
        </AppText>
      </Column>
      {isUnavailable && (
        <RetryNotice query={query} tone="neutral" message={t('postings.market.unavailable')} />
      )}
      {query.isEnabled && !isUnavailable && <MarketFigures values={values} market={query.data} />}
      <TotalCost values={values} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.brandTint,
  },
});
