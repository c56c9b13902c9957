import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { loadNextPage, type PagedQuery } from '@/utils/paging';

/** Loads the next page of a list that is part of a larger screen. */
export function ShowMoreButton({ query }: { query: PagedQuery }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      isCompact
      needsConnection
      variant="text"
      label={t('common.showMore')}
      isLoading={query.isFetchingNextPage}
      onPress={() => void loadNextPage(query)}
    />
  );
}
