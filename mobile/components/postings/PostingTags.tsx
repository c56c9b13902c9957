import type { PostingDetail } from '@inlay/core/api/postings';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Layout';
import { StatusTag } from '@/components/StatusTag';
import { useWorkerProfile } from '@/hooks/useMe';
import { formatYen } from '@/utils/format';

const BLOCK_TAGS = [
  { block: 'overlap', tone: 'error', icon: 'alert-triangle' },
  { block: 'already_applied', tone: 'warning', icon: 'clock' },
  { block: 'already_booked', tone: 'success', icon: 'check' },
  { block: 'application_declined', tone: 'neutral', icon: 'minus-circle' },
] as const;

function WageComparisonTag({ difference }: { difference: number }) {
  const { t } = useTranslation();
  const amount = formatYen(Math.abs(difference));
  if (difference < 0)
    return (
      <StatusTag tone="neutral" icon="arrow-down" label={t('postings.belowDesired', { amount })} />
    );
  if (difference > 0)
    return (
      <StatusTag tone="success" icon="arrow-up" label={t('postings.aboveDesired', { amount })} />
    );
  return <StatusTag tone="success" icon="check" label={t('postings.atDesired')} />;
}

/** The worker's invitation, application or clash. Place it in a `Row`. */
export function BookingStateTags({ posting }: { posting: PostingDetail }) {
  const { t } = useTranslation();
  const blockTag = BLOCK_TAGS.find(({ block }) => block === posting.applyBlock);
  return (
    <>
      {posting.isInvited && <StatusTag tone="info" icon="zap" label={t('postings.tags.invited')} />}
      {blockTag && (
        <StatusTag
          tone={blockTag.tone}
          icon={blockTag.icon}
          label={t(`postings.tags.${blockTag.block}`)}
        />
      )}
    </>
  );
}

/** How a posting relates to the signed-in worker. */
export function PostingTags({ posting }: { posting: PostingDetail }) {
  const { t } = useTranslation();
  const { desiredWage, qualification } = useWorkerProfile();
  return (
    <Row wrap gap="xs">
      <BookingStateTags posting={posting} />
      {posting.role === qualification ? (
        <WageComparisonTag difference={posting.wage - desiredWage} />
      ) : (
        <StatusTag label={t(`common.qualifications.${posting.role}`)} />
      )}
    </Row>
  );
}
