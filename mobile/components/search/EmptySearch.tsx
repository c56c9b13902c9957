import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaSheet } from '@/components/area/AreaSheet';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import type { SearchFilterState } from '@/hooks/useSearchFilters';

export function EmptySearch({ filterState }: { filterState: SearchFilterState }) {
  const { t } = useTranslation();
  const [isAreaSheetOpen, setIsAreaSheetOpen] = useState(false);
  const { filters, hasChangedFilters, updateFilters, resetFilters } = filterState;
  return (
    <EmptyState icon="search" title={t('search.empty.title')}>
      <Column>
        {filters.prefecture === undefined && (
          <Button
            variant="secondary"
            icon="map-pin"
            label={t('search.empty.changeArea')}
            onPress={() => setIsAreaSheetOpen(true)}
          />
        )}
        {filters.date !== undefined && (
          <Button
            variant="secondary"
            icon="calendar"
            label={t('search.empty.searchAllDates')}
            onPress={() => updateFilters({ date: undefined })}
          />
        )}
        {hasChangedFilters && (
          <Button
            variant="secondary"
            icon="rotate-ccw"
            label={t('search.empty.clearFilters')}
            onPress={resetFilters}
          />
        )}
      </Column>
      {isAreaSheetOpen && <AreaSheet onClose={() => setIsAreaSheetOpen(false)} />}
    </EmptyState>
  );
}
