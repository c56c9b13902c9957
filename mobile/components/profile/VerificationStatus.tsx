import type { UserRole } from '@inlay/core/rules/enums';
import type { VerificationStage } from '@inlay/core/rules/verification';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { StatusTag } from '@/components/StatusTag';
import type { Tone } from '@/constants/theme';

export const STAGE_STYLES: Record<VerificationStage, { icon: IconName; tone: Tone }> = {
  not_sent: { icon: 'upload', tone: 'warning' },
  pending: { icon: 'clock', tone: 'warning' },
  rejected: { icon: 'alert-circle', tone: 'error' },
  approved: { icon: 'check-circle', tone: 'success' },
};

export function VerificationTag({ stage }: { stage: VerificationStage }) {
  const { t } = useTranslation();
  return <StatusTag {...STAGE_STYLES[stage]} label={t(`profile.verification.stages.${stage}`)} />;
}

interface VerificationStatusProps {
  userRole: UserRole;
  stage: VerificationStage;
  rejectionReason: string | null;
}

/** The stage's mark and title, what it means for the account, and a rejection's reason. */
export function VerificationStatus({ userRole, stage, rejectionReason }: VerificationStatusProps) {
  const { t } = useTranslation();
  const effect = stage === 'approved' ? 'allowed' : 'blocked';
  return (
    <Column gap="md">
      <Column align="center">
        <IconTile isRound size={64} {...STAGE_STYLES[stage]} />
        <AppText role="heading" variant="heading" align="center">
          {t(`profile.verification.titles.${stage}`)}
        </AppText>
        <AppText variant="label" color="secondary" align="center">
          {t(`profile.verification.${effect}.${userRole}`)}
        </AppText>
      </Column>
      {stage === 'rejected' && rejectionReason ? (
        <Notice tone="error" message={t('profile.verification.reason', { rejectionReason })} />
      ) : null}
    </Column>
  );
}
