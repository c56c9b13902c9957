import type { OwnPosting } from '@inlay/core/api/postings';
import { getPostingStatusAt } from '@inlay/core/rules/postings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { InviteSheet } from '@/components/postings/InviteSheet';
import { useNow } from '@/store/clock';

export function InviteButton({ posting }: { posting: OwnPosting }) {
  const { t } = useTranslation();
  const isPostingOpen = getPostingStatusAt(posting, useNow()) === 'open';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {isPostingOpen && (
        <Button
          isCompact
          variant={posting.waitingCount > 0 ? 'secondary' : 'primary'}
          icon="send"
          label={t('postings.invitations.title')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <InviteSheet posting={posting} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
