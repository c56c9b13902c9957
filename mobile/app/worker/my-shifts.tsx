import { SHIFT_GROUPS, type Shift, type ShiftGroup } from '@inlay/core/api/shifts';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Segments } from '@/components/Segments';
import { MonthHeading } from '@/components/shifts/MonthHeading';
import { TodayShiftCard } from '@/components/shifts/TodayShiftCard';
import { WaitingApplications } from '@/components/shifts/WaitingApplications';
import { WorkerShiftCard } from '@/components/shifts/WorkerShiftCard';
import { TabScreen } from '@/components/TabScreen';
import { useAppliedPostings } from '@/hooks/useApplications';
import { isBookedOn, useActionableShifts, useShiftsWithTodayFirst } from '@/hooks/useShifts';
import { useToday } from '@/store/clock';
import { formatDate, formatName } from '@/utils/format';
import { listPageItems } from '@/utils/paging';

const EMPTY_ICONS = {
  upcoming: 'calendar',
  completed: 'check-circle',
  cancelled: 'x-circle',
} as const;

function EmptyGroup({ group }: { group: ShiftGroup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={EMPTY_ICONS[group]}
      title={t(`shifts.groups.${group}.empty`)}
      hint={t(`shifts.groups.${group}.emptyHint`)}
    >
      {group !== 'cancelled' && (
        <Button
          variant="secondary"
          icon="calendar"
          label={t('shifts.openCalendar')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' })}
        />
      )}
    </EmptyState>
  );
}

/** Listed above every group, because the shift itself can be pages down its own group. */
function ChangeRequestRow({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="edit-2"
      tone="error"
      title={t('shifts.change.received')}
      subtitle={`${formatDate(shift.date)}\n${formatName(shift.clinic.name)}`}
      onPress={() => navigation.navigate('ChangeRequest', { shiftId: shift.id })}
    />
  );
}

export function MyShiftsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [group, setGroup] = useState<ShiftGroup>('upcoming');
  const query = useShiftsWithTodayFirst(group, today);
  const appliedQuery = useAppliedPostings();
  const actionableQuery = useActionableShifts();
  const actionableShifts = listPageItems(actionableQuery.data);

  function renderShift(shift: Shift, previousShift: Shift | undefined) {
    if (isBookedOn(shift, today)) return <TodayShiftCard shift={shift} />;
    const followsTodayCard = previousShift && isBookedOn(previousShift, today);
    return (
      <Column gap="md">
        <MonthHeading shift={shift} previousShift={followsTodayCard ? undefined : previousShift} />
        <WorkerShiftCard shift={shift} />
      </Column>
    );
  }

  return (
    <TabScreen dataUpdatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        onRefresh={() =>
          Promise.all([query.refetch(), appliedQuery.refetch(), actionableQuery.refetch()])
        }
        getKey={(shift) => shift.id}
        renderItem={renderShift}
        emptyState={<EmptyGroup group={group} />}
        header={
          <>
            <Segments
              options={SHIFT_GROUPS.map((value) => ({
                value,
                label: t(`shifts.groups.${value}.label`),
              }))}
              value={group}
              onChange={setGroup}
            />
            {actionableShifts.map((shift) => (
              <ChangeRequestRow key={shift.id} shift={shift} />
            ))}
          </>
        }
        footer={group === 'upcoming' && query.data && <WaitingApplications query={appliedQuery} />}
      />
    </TabScreen>
  );
}
