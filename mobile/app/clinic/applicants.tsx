import type { Posting } from '@inlay/core/api/postings';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { ApplicantCard } from '@/components/postings/ApplicantCard';
import { ScheduleText } from '@/components/ScheduleText';
import { TabScreen } from '@/components/TabScreen';
import { Touchable } from '@/components/Touchable';
import { useWaitingApplicants } from '@/hooks/useApplications';

function PostingHeading({ posting }: { posting: Posting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('OwnPosting', { postingId: posting.id })}>
      <Row>
        <Column fill gap="none">
          <ScheduleText color="brand" schedule={posting} />
          <AppText variant="label" color="secondary">
            {t(`common.qualifications.${posting.role}`)} ·{' '}
            {t('postings.seatCount', { count: posting.headcount })}
          </AppText>
        </Column>
        <Icon name="chevron-right" color="hint" />
      </Row>
    </Touchable>
  );
}

export function ApplicantsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
          >
            <Button
              variant="secondary"
              label={t('messages.noThreadsAction.clinic')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Postings' })}
            />
          </EmptyState>
        }
        renderItem={(applicant, previousApplicant) => (
          <Column>
            {applicant.postingId !== previousApplicant?.postingId && (
              <PostingHeading posting={applicant.posting} />
            )}
            <ApplicantCard applicant={applicant} />
          </Column>
        )}
      />
    </TabScreen>
  );
}
