import type { PostingSort } from '@inlay/core/api/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { PostingCard } from '@/components/postings/PostingCard';
import { SortButton } from '@/components/postings/SortButton';
import { EmptySearch } from '@/components/search/EmptySearch';
import { spacing } from '@/constants/theme';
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
          {total !== 0 && (
            <Row style={styles.summary}>
              {total !== undefined && (
                <AppText role="heading" aria-live="polite" bold>
                  {t('search.shiftCount', { count: total, total: formatNumber(total) })}
                </AppText>
              )}
              <SortButton value={sort} onChange={onChangeSort} />
            </Row>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { marginVertical: -spacing.sm },
});
