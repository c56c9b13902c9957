import type { PostingDetail } from '@inlay/core/api/postings';
import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useApply, useWithdrawApplication } from '@/hooks/useApplications';
import { requestConfirmation } from '@/store/confirmation';
import { formatInstant } from '@/utils/format';
import { getErrorMessage } from '@/utils/requestError';

function WaitingFooter({
  application,
}: {
  application: NonNullable<PostingDetail['application']>;
}) {
  const { t } = useTranslation();
  const withdraw = useWithdrawApplication();

  async function confirmWithdrawal() {
    const isConfirmed = await requestConfirmation({
      icon: 'corner-up-left',
      title: t('postings.withdrawTitle'),
      message: t('postings.withdrawMessage'),
      confirmLabel: t('postings.withdrawConfirm'),
    });
    if (isConfirmed) withdraw.mutate(application.id);
  }

  return (
    <>
      <Notice
        tone="success"
        message={t('postings.applied', { deadline: formatInstant(application.expiresAt) })}
      />
      <Button
        needsConnection
        variant="secondary"
        label={t('postings.withdraw')}
        isLoading={withdraw.isPending}
        onPress={confirmWithdrawal}
      />
    </>
  );
}

export function ApplyFooter({ posting }: { posting: PostingDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const apply = useApply();
  const { application, applyBlock, shiftId, isInvited } = posting;

  if (application?.status === 'applied') return <WaitingFooter application={application} />;
  if (shiftId)
    return (
      <>
        <Notice tone="success" message={t('errors.already_booked')} />
        <Button
          label={t('shifts.viewShift')}
          onPress={() => navigation.navigate('ShiftDetail', { shiftId })}
        />
      </>
    );

  const playSuccessHaptic = () =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  return (
    <>
      {apply.error && !applyBlock && <Notice tone="error" message={getErrorMessage(apply.error)} />}
      {isInvited && !applyBlock && !apply.error && (
        <Notice icon="zap" message={t('postings.invitedNote')} />
      )}
      <Button
        needsConnection
        label={t(isInvited ? 'postings.bookNow' : 'postings.apply')}
        isLoading={apply.isPending}
        disabledReason={applyBlock ? t(`errors.${applyBlock}`) : undefined}
        onPress={() => apply.mutate(posting, { onSuccess: playSuccessHaptic })}
      />
      {applyBlock === 'worker_not_verified' && (
        <Button
          isCompact
          variant="text"
          label={t('postings.verifyFirst')}
          onPress={() => navigation.navigate('Verification')}
        />
      )}
    </>
  );
}
