import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { ApplicantCard } from '@/components/postings/ApplicantCard';
import { TabScreen } from '@/components/TabScreen';
import { useWaitingApplicants } from '@/hooks/useApplications';
import { formatSchedule } from '@/utils/format';

export function ApplicantsScreen() {
  const { t } = useTranslation();
  const query = useWaitingApplicants();
  return (
    <TabScreen dataUpdatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        getKey={(applicant) => applicant.id}
        emptyState={
          <EmptyState
            icon="users"
            title={t('postings.applicants.empty')}
            hint={t('postings.applicants.emptyHint')}
          />
        }
        renderItem={(applicant, previousApplicant) => (
          <Column>
            {applicant.postingId !== previousApplicant?.postingId && (
              <AppText role="heading" bold>
                {formatSchedule(applicant.posting)} ·{' '}
                {t(`common.qualifications.${applicant.posting.role}`)}
              </AppText>
            )}
            <ApplicantCard applicant={applicant} />
          </Column>
        )}
      />
    </TabScreen>
  );
}
