import type { WorkerProfile } from '@inlay/core/api/profiles';
import { getDocumentType, getVerificationStage } from '@inlay/core/rules/verification';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { VerificationStatus } from '@/components/profile/VerificationStatus';

function ChecklistItem({ label, isDone }: { label: string; isDone: boolean }) {
  const { t } = useTranslation();
  const color = isDone ? 'success' : 'secondary';
  return (
    <Row accessible gap="md">
      <Icon name={isDone ? 'check-circle' : 'circle'} color={color} />
      <Column fill>
        <AppText variant="label">{label}</AppText>
      </Column>
      <AppText variant="caption" bold color={color}>
        {isDone ? t('common.done') : t('profile.verification.notYet')}
      </AppText>
    </Row>
  );
}

/** What is left before the worker can apply. */
export function VerificationChecklist({ profile }: { profile: WorkerProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stage = getVerificationStage(profile);
  const isSent = stage === 'pending';
  const documentType = getDocumentType(profile.qualification);
  return (
    <Card>
      <VerificationStatus
        userRole="worker"
        stage={stage}
        rejectionReason={profile.rejectionReason}
      />
      <Divider />
      <ChecklistItem isDone label={t('profile.verification.steps.profile')} />
      <ChecklistItem isDone={isSent} label={t(`profile.verification.steps.${documentType}`)} />
      <ChecklistItem isDone={false} label={t('profile.verification.steps.approval')} />
      <Button
        variant={isSent ? 'secondary' : 'primary'}
        label={isSent ? t('profile.verification.showSent') : t('profile.verification.start')}
        onPress={() => navigation.navigate('Verification')}
      />
    </Card>
  );
}
