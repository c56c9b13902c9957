import type { OwnPosting } from '@inlay/core/api/postings';
import type { PostingStatus } from '@inlay/core/rules/enums';
import { getPostingStatusAt } from '@inlay/core/rules/postings';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Layout';
import { StatusTag } from '@/components/StatusTag';
import type { Tone } from '@/constants/theme';
import { useNow } from '@/store/clock';

const STATUS_TONES: Record<PostingStatus, Tone> = {
  open: 'info',
  filled: 'success',
  closed: 'neutral',
  cancelled: 'error',
};

export function OwnPostingTags({ posting }: { posting: OwnPosting }) {
  const { t } = useTranslation();
  const status = getPostingStatusAt(posting, useNow());
  const { bookedCount, headcount, waitingCount, invitedCount } = posting;
  return (
    <Row wrap gap="xs">
      <StatusTag tone={STATUS_TONES[status]} label={t(`postings.statuses.${status}`)} />
      <StatusTag
        tone="neutral"
        icon="users"
        label={t('postings.seats', { bookedCount, headcount })}
      />
      {waitingCount > 0 && (
        <StatusTag
          tone="warning"
          icon="clock"
          label={t('postings.waitingCount', { count: waitingCount })}
        />
      )}
      {status === 'open' && invitedCount > 0 && (
        <StatusTag icon="send" label={t('postings.invitedCount', { count: invitedCount })} />
      )}
    </Row>
  );
}
