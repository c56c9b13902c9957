import type { OwnPosting } from '@inlay/core/api/postings';
import { listPostingActions } from '@inlay/core/rules/postings';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { PostAgainButton } from '@/components/postings/PostAgainButton';
import { ReasonSheet } from '@/components/ReasonSheet';
import { useCancelPosting, useClosePosting } from '@/hooks/usePostings';
import { useNow } from '@/store/clock';
import { requestConfirmation } from '@/store/confirmation';

export function OwnPostingActions({ posting }: { posting: OwnPosting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = listPostingActions(posting, useNow());
  const closePosting = useClosePosting();
  const cancelPosting = useCancelPosting(posting.id);
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);

  async function confirmClosing() {
    const isConfirmed = await requestConfirmation({
      icon: 'lock',
      title: t('postings.closeTitle'),
      message: t('postings.closeMessage'),
      confirmLabel: t('postings.closeConfirm'),
    });
    if (isConfirmed) closePosting.mutate(posting.id);
  }

  return (
    <Column>
      {actions.length > 0 && (
        <AppText role="heading" variant="title">
          {t('postings.manage')}
        </AppText>
      )}
      <PostAgainButton postingId={posting.id} />
      {actions.includes('edit') && (
        <Button
          isCompact
          variant="secondary"
          icon="edit-2"
          label={t('postings.edit')}
          onPress={() => navigation.navigate('EditPosting', { postingId: posting.id })}
        />
      )}
      {actions.includes('close') && (
        <Button
          isCompact
          needsConnection
          variant="secondary"
          icon="lock"
          label={t('postings.close')}
          isLoading={closePosting.isPending}
          onPress={confirmClosing}
        />
      )}
      {actions.includes('cancel') && (
        <Button
          isCompact
          variant="danger"
          icon="x-circle"
          label={t('postings.cancel')}
          onPress={() => setIsCancelSheetOpen(true)}
        />
      )}
      {isCancelSheetOpen && (
        <ReasonSheet
          title={t('postings.cancel')}
          fieldLabel={t('shifts.reason')}
          submitLabel={t('postings.cancelConfirm')}
          isDestructive
          onSubmit={(reason) => cancelPosting.mutateAsync(reason)}
          onClose={() => setIsCancelSheetOpen(false)}
        >
          {posting.bookedCount > 0 && (
            <Notice
              tone="warning"
              message={t('postings.cancelWarning', { count: posting.bookedCount })}
            />
          )}
        </ReasonSheet>
      )}
    </Column>
  );
}
