import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Column, Row } from '@/components/Layout';
import { PrefectureSheet } from '@/components/PrefectureSheet';
import { DateFilterSheet } from '@/components/search/DateFilterSheet';
import { FilterButton } from '@/components/search/FilterButton';
import { MinWageInput } from '@/components/search/MinWageInput';
import { Sheet } from '@/components/Sheet';
import type { SearchFilterState } from '@/hooks/useSearchFilters';
import { formatDate, formatPrefecture, listQualificationOptions } from '@/utils/format';
import { getFieldErrorMessage } from '@/utils/requestError';

function PrefectureFilter({ filters: { prefecture }, updateFilters }: SearchFilterState) {
  const { t } = useTranslation();
  return (
    <FilterButton
      icon="map"
      label={t('search.prefecture')}
      valueText={prefecture === undefined ? undefined : formatPrefecture(prefecture)}
      renderSheet={(closeSheet) => (
        <PrefectureSheet
          title={t('search.prefecture')}
          value={prefecture ?? null}
          emptyLabel={t('search.ownArea')}
          onChange={(code) => updateFilters({ prefecture: code ?? undefined })}
          onClose={closeSheet}
        />
      )}
    />
  );
}

function DateFilter({ filters: { date }, updateFilters }: SearchFilterState) {
  const { t } = useTranslation();
  return (
    <FilterButton
      icon="calendar"
      label={t('search.date')}
      valueText={date === undefined ? undefined : formatDate(date)}
      renderSheet={(closeSheet) => (
        <DateFilterSheet
          value={date}
          onChange={(nextDate) => updateFilters({ date: nextDate })}
          onClose={closeSheet}
        />
      )}
    />
  );
}

function RoleFilter({ filters: { role }, updateFilters }: SearchFilterState) {
  const { t } = useTranslation();
  return (
    <FilterButton
      icon="briefcase"
      label={t('search.role.title')}
      valueText={t(`common.qualifications.${role}`)}
      renderSheet={(closeSheet) => (
        <Sheet title={t('search.role.title')} onClose={closeSheet}>
          <ChoiceField
            label={t('search.role.label')}
            hint={t('search.role.hint')}
            value={role}
            options={listQualificationOptions()}
            onChange={(nextRole) => {
              updateFilters({ role: nextRole });
              closeSheet();
            }}
          />
        </Sheet>
      )}
    />
  );
}

export function SearchFilterBar({ filterState }: { filterState: SearchFilterState }) {
  useTranslation();
  const { text, error, changeText } = filterState.minWageInput;
  return (
    <Column>
      <Row align="stretch">
        <PrefectureFilter {...filterState} />
        <DateFilter {...filterState} />
      </Row>
      <Row align="stretch">
        <MinWageInput text={text} isInvalid={error !== undefined} onChangeText={changeText} />
        <RoleFilter {...filterState} />
      </Row>
      {error && (
        <AppText role="alert" variant="caption" color="error">
          {getFieldErrorMessage(error)}
        </AppText>
      )}
    </Column>
  );
}
