import type { Shift } from '@inlay/core/api/shifts';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { OfferSection } from '@/components/offers/OfferSection';
import { PagedList } from '@/components/PagedList';
import { FavouriteButton } from '@/components/profile/FavouriteButton';
import { Segments } from '@/components/Segments';
import { ClinicShiftCard } from '@/components/shifts/ClinicShiftCard';
import { MonthHeading } from '@/components/shifts/MonthHeading';
import { TabScreen } from '@/components/TabScreen';
import { useActionableShiftCount, useActionableShifts, useShifts } from '@/hooks/useShifts';
import { listPageItems } from '@/utils/paging';

const VIEWS = ['actionable', 'upcoming', 'finished'] as const;
type ShiftView = (typeof VIEWS)[number];

const EMPTY_ICONS = {
  actionable: 'check-circle',
  upcoming: 'calendar',
  finished: 'archive',
} as const;

function WorkerActions({ shift }: { shift: Shift }) {
  const canAddFavourite = !shift.isFavourite && shift.worker.displayName !== null;
  return (
    <>
      {canAddFavourite && <FavouriteButton workerId={shift.workerId} isFavourite={false} />}
      <OfferSection {...shift} />
    </>
  );
}

/** Favourites and offers belong to the worker, so only their latest completed shift shows them. */
function isLatestCompletedShift(shift: Shift, finishedShifts: Shift[]): boolean {
  return (
    shift ===
    finishedShifts.find(
      ({ workerId, status }) => workerId === shift.workerId && status === 'completed',
    )
  );
}

export function WorkedShiftsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actionableQuery = useActionableShifts();
  const actionableCount = useActionableShiftCount();
  const [selectedView, setSelectedView] = useState<ShiftView | null>(null);
  const defaultView = actionableQuery.data && actionableCount === 0 ? 'finished' : 'actionable';
  const view = selectedView ?? defaultView;
  const listQuery = useShifts(view === 'upcoming' ? 'upcoming' : 'finished');
  const query = view === 'actionable' ? actionableQuery : listQuery;
  const listedShifts = listPageItems(listQuery.data);

  // A shift becomes actionable when its end passes, and no live update announces that.
  const { refetch: refetchActionable } = actionableQuery;
  useFocusEffect(useCallback(() => void refetchActionable(), [refetchActionable]));

  return (
    <TabScreen dataUpdatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        onRefresh={() => Promise.all([actionableQuery.refetch(), listQuery.refetch()])}
        getKey={(shift) => shift.id}
        renderItem={(shift, previousShift) => (
          <Column gap="md">
            {view !== 'actionable' && <MonthHeading shift={shift} previousShift={previousShift} />}
            <ClinicShiftCard shift={shift}>
              {view === 'finished' && isLatestCompletedShift(shift, listedShifts) && (
                <WorkerActions shift={shift} />
              )}
            </ClinicShiftCard>
          </Column>
        )}
        emptyState={
          <EmptyState
            icon={EMPTY_ICONS[view]}
            title={t(`shifts.clinicViews.${view}.empty`)}
            hint={t(`shifts.clinicViews.${view}.emptyHint`)}
          />
        }
        header={
          <>
            <Segments
              options={VIEWS.map((value) => ({
                value,
                label: t(`shifts.clinicViews.${value}.label`),
                badgeCount: value === 'actionable' ? actionableCount : 0,
              }))}
              value={view}
              onChange={setSelectedView}
            />
            {view === 'finished' && (
              <ListRow
                icon="file-text"
                title={t('payouts.statement.title')}
                subtitle={t('shifts.statementHint')}
                onPress={() => navigation.navigate('Statement')}
              />
            )}
          </>
        }
      />
    </TabScreen>
  );
}
