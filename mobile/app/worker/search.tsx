import type { PostingSort } from '@inlay/core/api/search';
import { getSearchArea } from '@inlay/core/rules/matching';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ViewControls } from '@/components/area/ViewControls';
import { HomePrefectureNotice } from '@/components/search/HomePrefectureNotice';
import { SearchFilterBar } from '@/components/search/SearchFilterBar';
import { SearchList } from '@/components/search/SearchList';
import { SearchMap } from '@/components/search/SearchMap';
import { TabScreen } from '@/components/TabScreen';
import { useWorkerProfile } from '@/hooks/useMe';
import { useSearchFilters } from '@/hooks/useSearchFilters';
import { useSearchLocation } from '@/hooks/useSearchLocation';
import { useTabRefresh } from '@/hooks/useTabRefresh';

const VIEWS = ['list', 'map'] as const;
const QUERY_ROOTS = ['postings'] as const;

export function SearchScreen() {
  const { t } = useTranslation();
  const profile = useWorkerProfile();
  const location = useSearchLocation();
  const filterState = useSearchFilters();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [sort, setSort] = useState<PostingSort>('start');
  // Live updates cover only the worker's own area.
  useTabRefresh(QUERY_ROOTS);

  // The prefecture filter replaces the profile's area.
  const { prefecture } = filterState.filters;
  const usesProfileArea = prefecture === undefined;
  // A new area remounts the map, which then opens on that area. Other filters keep its position.
  const areaKey = JSON.stringify(prefecture ?? getSearchArea(profile));

  const controls = (
    <>
      <ViewControls
        showsArea={usesProfileArea}
        options={VIEWS.map((value) => ({ value, label: t(`search.views.${value}`) }))}
        value={view}
        onChange={setView}
      />

      <SearchFilterBar filterState={filterState} />
      {usesProfileArea && <HomePrefectureNotice location={location} />}
    </>
  );

  return (
    <TabScreen>
      {view === 'list' ? (
        <SearchList
          controls={controls}
          filterState={filterState}
          sort={sort}
          onChangeSort={setSort}
        />
      ) : (
        <SearchMap key={areaKey} controls={controls} filterState={filterState} />
      )}
    </TabScreen>
  );
}
