import type { Posting } from '@inlay/core/api/postings';
import { calculatePay } from '@inlay/core/rules/pay';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Card, Divider } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { Column } from '@/components/Layout';
import { formatBreak, formatDate, formatTimeRange, formatYen } from '@/utils/format';

type Terms = Pick<Posting, 'role' | 'date' | 'start' | 'end' | 'breakMinutes' | 'wage' | 'duties'>;

/** The posted terms of a posting or a shift. `children` appears under the date, for status tags. */
export function TermsCard({ terms, children }: PropsWithChildren<{ terms: Terms }>) {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="none">
        <AppText bold>{formatDate(terms.date, 'long')}</AppText>
        <AppText variant="display" color="brand" maxFontSizeMultiplier={1.2}>
          {formatTimeRange(terms)}
        </AppText>
      </Column>
      {children}
      <Divider />
      <DetailRow label={t('postings.role')} value={t(`common.qualifications.${terms.role}`)} />
      <DetailRow label={t('common.break')} value={formatBreak(terms.breakMinutes)} />
      <DetailRow label={t('common.wage')} value={formatYen(terms.wage)} />
      <DetailRow
        isEmphasized
        label={t('common.expectedPay')}
        value={formatYen(calculatePay(terms.wage, terms))}
      />
      {terms.duties !== '' && (
        <>
          <Divider />
          <AppText variant="label" color="secondary">
            {t('postings.duties')}
          </AppText>
          <AppText selectable>{terms.duties}</AppText>
        </>
      )}
    </Card>
  );
}
