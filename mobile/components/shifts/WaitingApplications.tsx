import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { PostingCard } from '@/components/postings/PostingCard';
import { QueryFallback } from '@/components/QueryFallback';
import type { useAppliedPostings } from '@/hooks/useApplications';

export function WaitingApplications({ query }: { query: ReturnType<typeof useAppliedPostings> }) {
  const { t } = useTranslation();
  const postings = query.data?.pages.flatMap((page) => page.items) ?? [];
  if (postings.length === 0 && !query.isLoadingError) return null;
  return (
    <Column gap="md">
      <AppText role="heading" variant="label" bold color="secondary">
        {t('shifts.waitingApplications')}
      </AppText>
      {query.isLoadingError && <QueryFallback query={query} />}
      {postings.map((posting) => (
        <PostingCard key={posting.id} posting={posting} showsDate />
      ))}
      {query.hasNextPage && (
        <Button
          isCompact
          needsConnection
          variant="text"
          label={t('shifts.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Column>
  );
}
