import type { PostingDetail } from '@inlay/core/api/postings';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { ScheduleText } from '@/components/ScheduleText';
import { Sheet } from '@/components/Sheet';
import type { ApplyResult } from '@/services/applications.service';
import { formatDate } from '@/utils/format';
import { getErrorMessage } from '@/utils/requestError';

interface BatchApplyFooterProps {
  /** The posting on screen. It joins the batch if the worker can apply for it. */
  posting: PostingDetail;
  otherPostings: PostingDetail[];
  isPending: boolean;
  onApply(postings: PostingDetail[]): void;
}

export function BatchApplyFooter({
  posting,
  otherPostings,
  isPending,
  onApply,
}: BatchApplyFooterProps) {
  const { t } = useTranslation();
  const includesPosting = posting.applyBlock === null;
  const postings = includesPosting ? [posting, ...otherPostings] : otherPostings;
  const invitedCount = postings.filter(({ isInvited }) => isInvited).length;
  const action = invitedCount === postings.length ? 'book' : 'apply';
  return (
    <>
      {invitedCount > 0 && <Notice icon="zap" message={t('postings.otherDates.invitedNote')} />}
      {includesPosting && (
        <AppText variant="caption" color="secondary" align="center">
          {t('postings.otherDates.includesThis', { date: formatDate(posting.date) })}
        </AppText>
      )}
      <Button
        needsConnection
        label={t(`postings.otherDates.${action}`, { count: postings.length })}
        isLoading={isPending}
        onPress={() => onApply(postings)}
      />
    </>
  );
}

const OUTCOME_MARKS = {
  booked: { icon: 'check', tone: 'success' },
  applied: { icon: 'send', tone: 'brand' },
  failed: { icon: 'x', tone: 'error' },
} as const;

function ResultRow({ result }: { result: ApplyResult }) {
  const { t } = useTranslation();
  const { posting, outcome, error } = result;
  return (
    <Row accessible gap="md">
      <IconTile isRound size={36} {...OUTCOME_MARKS[outcome]} />
      <Column fill gap="none">
        <ScheduleText variant="label" schedule={posting} />
        <AppText variant="caption" color={outcome === 'failed' ? 'error' : 'secondary'}>
          {outcome === 'failed'
            ? getErrorMessage(error)
            : t(`postings.otherDates.outcomes.${outcome}`)}
        </AppText>
      </Column>
    </Row>
  );
}

export function ApplyResultsSheet({
  results,
  onClose,
}: {
  results: ApplyResult[];
  onClose(): void;
}) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('postings.otherDates.resultsTitle')} onClose={onClose}>
      {results.map((result) => (
        <ResultRow key={result.posting.id} result={result} />
      ))}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
