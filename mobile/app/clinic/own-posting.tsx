import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { ApplicantCard } from '@/components/postings/ApplicantCard';
import { InviteButton } from '@/components/postings/InviteButton';
import { OwnPostingActions } from '@/components/postings/OwnPostingActions';
import { OwnPostingTags } from '@/components/postings/OwnPostingTags';
import { TermsCard } from '@/components/postings/TermsCard';
import { QueryFallback } from '@/components/QueryFallback';
import { StackScreen } from '@/components/StackScreen';
import { usePostingApplicants } from '@/hooks/useApplications';
import { useOwnPosting } from '@/hooks/usePostings';

export function OwnPostingScreen({ route }: ScreenProps<'OwnPosting'>) {
  const { t } = useTranslation();
  const postingQuery = useOwnPosting(route.params.postingId);
  const applicantsQuery = usePostingApplicants(route.params.postingId);
  const posting = postingQuery.data;

  return (
    <StackScreen title={t('postings.ownTitle')} dataUpdatedAt={postingQuery.dataUpdatedAt}>
      {posting ? (
        <PagedList
          query={applicantsQuery}
          onRefresh={() => Promise.all([postingQuery.refetch(), applicantsQuery.refetch()])}
          getKey={(applicant) => applicant.id}
          renderItem={(applicant) => <ApplicantCard applicant={applicant} />}
          emptyState={<EmptyState icon="users" title={t('postings.applicants.none')} />}
          footer={<OwnPostingActions posting={posting} />}
          header={
            <>
              <TermsCard terms={posting}>
                <OwnPostingTags posting={posting} />
                <InviteButton posting={posting} />
              </TermsCard>
              <AppText role="heading" variant="title">
                {t('postings.applicants.title')}
              </AppText>
            </>
          }
        />
      ) : (
        <QueryFallback query={postingQuery} />
      )}
    </StackScreen>
  );
}
