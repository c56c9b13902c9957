import type { PostingDetail } from '@inlay/core/api/postings';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { ApplyFooter } from '@/components/postings/ApplyFooter';
import { ApplyResultsSheet, BatchApplyFooter } from '@/components/postings/BatchApply';
import { OtherDatesCard } from '@/components/postings/OtherDatesCard';
import { PostingTags } from '@/components/postings/PostingTags';
import { TermsCard } from '@/components/postings/TermsCard';
import { ClinicFacts } from '@/components/profile/ClinicFacts';
import { ClinicOverview } from '@/components/profile/ClinicOverview';
import { QueryFallback, RefreshFailureNotice } from '@/components/QueryFallback';
import { RefreshableContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { useBatchApply } from '@/hooks/useApplications';
import { useOtherDateSelection } from '@/hooks/useOtherDateSelection';
import { usePosting } from '@/hooks/usePostings';
import { formatName } from '@/utils/format';

function PostingDetailView({ postingId }: { postingId: string }) {
  const { t } = useTranslation();
  const query = usePosting(postingId);
  const selection = useOtherDateSelection(postingId);
  const batchApply = useBatchApply();
  const posting = query.data;
  // One notification covers all the dates of an invitation, so they must be easy to find.
  const hasOtherInvitations = selection.postings.some(({ isInvited }) => isInvited);

  function applyForSelection(postings: PostingDetail[]) {
    batchApply.mutate(postings, {
      // The dates that failed stay selected for another attempt.
      onSuccess(results) {
        const failures = results.filter(({ outcome }) => outcome === 'failed');
        selection.setSelectedIds(failures.map((failure) => failure.posting.id));
      },
    });
  }

  function renderFooter() {
    if (!posting) return null;
    if (selection.selectedPostings.length === 0) return <ApplyFooter posting={posting} />;
    return (
      <BatchApplyFooter
        posting={posting}
        otherPostings={selection.selectedPostings}
        isPending={batchApply.isPending}
        onApply={applyForSelection}
      />
    );
  }

  return (
    <StackScreen
      title={t('postings.detailTitle')}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={renderFooter()}
    >
      <RefreshableContent
        onRefresh={() => Promise.all([query.refetch(), selection.query.refetch()])}
      >
        <RefreshFailureNotice query={query} />
        {posting ? (
          <>
            <TermsCard terms={posting}>
              <AppText bold>{formatName(posting.clinic.name)}</AppText>
              <Row wrap gap="md">
                <ClinicFacts clinic={posting.clinic} />
              </Row>
              <PostingTags posting={posting} />
            </TermsCard>
            {hasOtherInvitations && <OtherDatesCard selection={selection} />}
            <ClinicOverview clinic={posting.clinic} />
            {!hasOtherInvitations && <OtherDatesCard selection={selection} />}
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </RefreshableContent>
      {batchApply.data && (
        <ApplyResultsSheet results={batchApply.data} onClose={batchApply.reset} />
      )}
    </StackScreen>
  );
}

export function PostingDetailScreen({ route }: ScreenProps<'PostingDetail'>) {
  // A notification can change the parameters of an open screen; its selection must not carry over.
  return <PostingDetailView key={route.params.postingId} postingId={route.params.postingId} />;
}
