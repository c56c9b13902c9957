import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { QueryFallback } from '@/components/QueryFallback';
import { EmptySearch } from '@/components/search/EmptySearch';
import { ResultsMap } from '@/components/search/ResultsMap';
import { spacing } from '@/constants/theme';
import { useClinicPins } from '@/hooks/useSearch';
import type { SearchFilterState } from '@/hooks/useSearchFilters';

interface SearchMapProps {
  controls: ReactNode;
  filterState: SearchFilterState;
}

export function SearchMap({ controls, filterState }: SearchMapProps) {
  const overviewQuery = useClinicPins(filterState.filters, null);
  const overview = overviewQuery.data;
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.panel}
        contentContainerStyle={styles.panelContent}
      >
        {controls}
        {!overview && <QueryFallback query={overviewQuery} />}
        {overview?.clinicCount === 0 && <EmptySearch filterState={filterState} />}
      </ScrollView>
      {overview?.extent && <ResultsMap filters={filterState.filters} extent={overview.extent} />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0 },
  panelContent: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
});
