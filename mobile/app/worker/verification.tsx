import { getDocumentType, getVerificationStage } from '@inlay/core/rules/verification';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { VerificationForm } from '@/components/profile/VerificationForm';
import { VerificationStatus } from '@/components/profile/VerificationStatus';
import { QueryFallback } from '@/components/QueryFallback';
import { ScrollContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useVerification, useWorkerProfile } from '@/hooks/useMe';

export function VerificationScreen() {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const profile = useWorkerProfile();
  const query = useVerification();
  const documentType = getDocumentType(profile.qualification);

  return (
    <StackScreen title={t(`profile.verification.screenTitles.${documentType}`)}>
      <ScrollContent>
        <Card>
          <VerificationStatus
            userRole="worker"
            stage={getVerificationStage(profile)}
            rejectionReason={profile.rejectionReason}
          />
        </Card>
        {query.data ? (
          <VerificationForm
            verification={query.data}
            onSent={() => closeScreen(t('profile.verification.sent'))}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
