import type { Applicant } from '@inlay/core/api/applications';
import { getApplicationStatusAt, listApplicationActions } from '@inlay/core/rules/applications';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { IconText } from '@/components/IconText';
import { Column, Row } from '@/components/Layout';
import { WorkerLink } from '@/components/profile/WorkerLink';
import { StatusTag } from '@/components/StatusTag';
import { useAcceptApplication, useDeclineApplication } from '@/hooks/useApplications';
import { useNow } from '@/store/clock';
import { requestConfirmation } from '@/store/confirmation';
import { formatInstant, formatName, formatYen } from '@/utils/format';

function AnswerButtons({ applicant }: { applicant: Applicant }) {
  const { t } = useTranslation();
  const accept = useAcceptApplication();
  const decline = useDeclineApplication();

  async function confirmDecline() {
    const isConfirmed = await requestConfirmation({
      icon: 'user-x',
      title: t('postings.applicants.declineTitle', {
        name: formatName(applicant.worker.displayName),
      }),
      message: t('postings.applicants.declineMessage'),
      confirmLabel: t('postings.applicants.decline'),
      isDestructive: true,
    });
    if (isConfirmed) decline.mutate(applicant.id);
  }

  return (
    <>
      <IconText
        icon="clock"
        color="warning"
        text={t('postings.applicants.answerBy', { deadline: formatInstant(applicant.expiresAt) })}
      />
      <Row align="flex-start">
        <Button
          fill
          needsConnection
          variant="secondary"
          label={t('postings.applicants.decline')}
          isLoading={decline.isPending}
          onPress={confirmDecline}
        />
        <Button
          fill
          needsConnection
          label={t('postings.applicants.accept')}
          isLoading={accept.isPending}
          onPress={() => accept.mutate(applicant.id)}
        />
      </Row>
    </>
  );
}

export function ApplicantCard({ applicant }: { applicant: Applicant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { worker, posting, shiftId } = applicant;
  const status = getApplicationStatusAt(applicant, now);

  return (
    <Card>
      <WorkerLink worker={worker} />
      <Column gap="xs">
        <DetailRow
          label={t('postings.applicants.completedShifts')}
          value={t('postings.applicants.shiftCount', { count: applicant.completedShiftCount })}
        />
        <DetailRow
          label={t('postings.applicants.sharedShifts')}
          value={t('postings.applicants.shiftCount', { count: applicant.sharedShiftCount })}
        />
        <DetailRow label={t('profile.desiredWageShort')} value={formatYen(worker.desiredWage)} />
        <DetailRow label={t('postings.applicants.postedWage')} value={formatYen(posting.wage)} />
      </Column>
      {listApplicationActions(applicant, 'clinic', now).length > 0 ? (
        <AnswerButtons applicant={applicant} />
      ) : (
        <Row wrap justify="space-between">
          <StatusTag
            tone={status === 'accepted' ? 'success' : 'neutral'}
            label={t(`postings.applicants.statuses.${status}`)}
          />
          {shiftId !== null && (
            <Button
              isCompact
              variant="secondary"
              label={t('shifts.viewShift')}
              onPress={() => navigation.navigate('ShiftDetail', { shiftId })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
