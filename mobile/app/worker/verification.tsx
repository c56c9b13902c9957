import { getDocumentType, getVerificationStage } from '@inlay/core/rules/verification';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { Card } from '@/components/Card';
import { VerificationForm } from '@/components/profile/VerificationForm';
import { VerificationStatus } from '@/components/profile/VerificationStatus';
import { QueryFallback } from '@/components/QueryFallback';
import { ScrollContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { useVerification, useWorkerProfile } from '@/hooks/useMe';
import { showToast } from '@/store/toast';

export function VerificationScreen({ navigation }: ScreenProps<'Verification'>) {
  const { t } = useTranslation();
  const profile = useWorkerProfile();
  const query = useVerification();
  const documentType = getDocumentType(profile.qualification);

  function closeScreen() {
    showToast({ message: t('profile.verification.sent') });
    navigation.goBack();
  }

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
          <VerificationForm verification={query.data} onSent={closeScreen} />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
