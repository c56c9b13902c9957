import { POSTING_SORTS, type PostingSort } from '@inlay/core/api/search';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { useWorkerProfile } from '@/hooks/useMe';

interface PostingSortChipsProps {
  value: PostingSort;
  onChange(sort: PostingSort): void;
}

/** Without a location there are no distances, and the server sorts `distance` by start. */
export function PostingSortChips({ value, onChange }: PostingSortChipsProps) {
  const { t } = useTranslation();
  const hasLocation = useWorkerProfile().lat !== null;
  const sorts = POSTING_SORTS.filter((sort) => hasLocation || sort !== 'distance');
  const selectedSort = sorts.includes(value) ? value : 'start';
  return (
    <Row wrap role="radiogroup" aria-label={t('calendar.sortBy')}>
      {sorts.map((sort) => (
        <Chip
          key={sort}
          role="radio"
          label={t(`calendar.sorts.${sort}`)}
          isSelected={sort === selectedSort}
          onPress={() => onChange(sort)}
        />
      ))}
    </Row>
  );
}
