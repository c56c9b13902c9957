import type { PostingSort } from '@inlay/core/api/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { PagedList } from '@/components/PagedList';
import { PostingCard } from '@/components/postings/PostingCard';
import { PostingSortChips } from '@/components/postings/PostingSortChips';
import { EmptySearch } from '@/components/search/EmptySearch';
import { useSearchResults } from '@/hooks/useSearch';
import type { SearchFilterState } from '@/hooks/useSearchFilters';
import { formatNumber } from '@/utils/format';

interface SearchListProps {
  controls: ReactNode;
  filterState: SearchFilterState;
  sort: PostingSort;
  onChangeSort(sort: PostingSort): void;
}

export function SearchList({ controls, filterState, sort, onChangeSort }: SearchListProps) {
  const { t } = useTranslation();
  const query = useSearchResults(filterState.filters, sort);
  const total = query.data?.pages[0]?.total;
  return (
    <PagedList
      query={query}
      getKey={(posting) => posting.id}
      renderItem={(posting) => <PostingCard showsDate posting={posting} />}
      emptyState={<EmptySearch filterState={filterState} />}
      header={
        <>
          {controls}
          {total !== 0 && <PostingSortChips value={sort} onChange={onChangeSort} />}
          {total !== undefined && total > 0 && (
            <AppText role="heading" aria-live="polite" bold>
              {t('search.shiftCount', { count: total, total: formatNumber(total) })}
            </AppText>
          )}
        </>
      }
    />
  );
}
