import type { Shift } from '@inlay/core/api/shifts';
import { hasReturnedChange } from '@inlay/core/rules/shifts';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PayoutTag } from '@/components/payouts/PayoutTag';
import { TermsCard } from '@/components/postings/TermsCard';
import { ClinicOverview } from '@/components/profile/ClinicOverview';
import { ShiftReviewSection } from '@/components/reviews/ShiftReviewSection';
import { QueryContent } from '@/components/ScrollContent';
import { CancelShiftButton } from '@/components/shifts/CancelShiftButton';
import { ChangeRequestCard } from '@/components/shifts/ChangeRequestCard';
import { ConfirmationPanel } from '@/components/shifts/ConfirmationPanel';
import { HourReportCard } from '@/components/shifts/HourReportCard';
import {
  hasDiscrepancy,
  ObjectionButton,
  ObjectionSection,
} from '@/components/shifts/ObjectionSection';
import { OutcomeCard } from '@/components/shifts/OutcomeCard';
import { EditShiftButton, MessageButton, NoShowButton } from '@/components/shifts/ShiftButtons';
import { getCounterpartName } from '@/components/shifts/ShiftHeading';
import { ShiftTags } from '@/components/shifts/ShiftTags';
import { ShiftWorkerCard } from '@/components/shifts/ShiftWorkerCard';
import { StackScreen } from '@/components/StackScreen';
import { useMe } from '@/hooks/useMe';
import { useShiftActions } from '@/hooks/useShiftActions';
import { useShift } from '@/hooks/useShifts';
import { formatName } from '@/utils/format';

function ShiftSections({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const { role } = useMe().user;
  const actions = useShiftActions(shift);
  const summary = (
    <>
      <AppText bold>{formatName(getCounterpartName(shift, role))}</AppText>
      <ShiftTags shift={shift}>
        {role === 'worker' && <PayoutTag payoutStatus={shift.payoutStatus} />}
      </ShiftTags>
    </>
  );

  return (
    <>
      {shift.status === 'booked' ? (
        <TermsCard terms={shift}>{summary}</TermsCard>
      ) : (
        <OutcomeCard shift={shift}>{summary}</OutcomeCard>
      )}
      {actions.includes('reportHours') && <HourReportCard shift={shift} />}
      {actions.includes('complete') && (
        <Card title={t('shifts.hoursTitle')}>
          <ConfirmationPanel shift={shift} />
          <NoShowButton shift={shift} />
        </Card>
      )}
      <ChangeRequestCard shift={shift} />
      <ObjectionSection shift={shift} />
      {!hasReturnedChange(shift) && <EditShiftButton shift={shift} variant="secondary" />}
      <ShiftReviewSection shift={shift} />
      <MessageButton shift={shift} />
      <CancelShiftButton shift={shift} />
      {!hasDiscrepancy(shift) && <ObjectionButton shift={shift} variant="text" />}
      {role === 'worker' ? (
        <ClinicOverview clinic={shift.clinic} />
      ) : (
        <ShiftWorkerCard shift={shift} />
      )}
    </>
  );
}

export function ShiftDetailScreen({ route }: ScreenProps<'ShiftDetail'>) {
  const { t } = useTranslation();
  const query = useShift(route.params.shiftId);
  return (
    <StackScreen title={t('shifts.detailTitle')} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryContent query={query}>
        {(shift) => <ShiftSections key={shift.id} shift={shift} />}
      </QueryContent>
    </StackScreen>
  );
}
