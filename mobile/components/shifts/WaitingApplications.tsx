import { useTranslation } from 'react-i18next';
import { Column } from '@/components/Layout';
import { PostingCard } from '@/components/postings/PostingCard';
import { QueryFallback } from '@/components/QueryFallback';
import { SectionHeading } from '@/components/SectionHeading';
import { ShowMoreButton } from '@/components/ShowMoreButton';
import type { useAppliedPostings } from '@/hooks/useApplications';
import { listPageItems } from '@/utils/paging';

export function WaitingApplications({ query }: { query: ReturnType<typeof useAppliedPostings> }) {
  const { t } = useTranslation();
  const postings = listPageItems(query.data);
  if (postings.length === 0 && !query.isLoadingError) return null;
  return (
    <Column gap="md">
      <SectionHeading title={t('shifts.waitingApplications')} />
      {query.isLoadingError && <QueryFallback query={query} />}
      {postings.map((posting) => (
        <PostingCard key={posting.id} posting={posting} showsDate />
      ))}
      <ShowMoreButton query={query} />
    </Column>
  );
}
