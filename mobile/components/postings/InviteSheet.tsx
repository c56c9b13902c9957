import type { Posting } from '@inlay/core/api/postings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { InviteeSelector } from '@/components/postings/InviteeSelector';
import { Sheet } from '@/components/Sheet';
import { useInviteWorkers } from '@/hooks/useInvitations';
import { showToast } from '@/store/toast';
import { getAcceptErrorMessage } from '@/utils/acceptError';

export function InviteSheet({ posting, onClose }: { posting: Posting; onClose(): void }) {
  const { t } = useTranslation();
  const invite = useInviteWorkers(posting.id);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  function sendInvitations() {
    invite.mutate(selectedIds, {
      onSuccess({ invitedCount, bookedCount }) {
        const messages = [
          bookedCount > 0 && t('postings.invitations.booked', { count: bookedCount }),
          invitedCount > 0 && t('postings.invitations.sent', { count: invitedCount }),
        ];
        showToast({
          message: messages.filter(Boolean).join(' ') || t('postings.invitations.noneSent'),
        });
        onClose();
      },
    });
  }

  return (
    <Sheet title={t('postings.invitations.title')} onClose={onClose}>
      <InviteeSelector
        role={posting.role}
        postingId={posting.id}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
      />
      {invite.error && <Notice tone="error" message={getAcceptErrorMessage(invite.error)} />}
      <Button
        needsConnection
        icon="send"
        label={t('postings.invitations.send')}
        isLoading={invite.isPending}
        disabledReason={
          selectedIds.length === 0 ? t('postings.invitations.needsSelection') : undefined
        }
        onPress={sendInvitations}
      />
    </Sheet>
  );
}
