import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { HoursForm } from '@/components/shifts/HoursForm';
import { ShiftFormScreen } from '@/components/shifts/ShiftFormScreen';
import { useCompleteShift, useReportHours } from '@/hooks/useShifts';

export function ReportHoursScreen({ route }: ScreenProps<'ReportHours'>) {
  const { t } = useTranslation();
  const { shiftId } = route.params;
  const reportHours = useReportHours(shiftId);
  return (
    <ShiftFormScreen title={t('shifts.report.title')} shiftId={shiftId}>
      {(shift) => (
        <HoursForm
          shift={shift}
          hint={t('shifts.report.hint')}
          submitLabel={t('shifts.report.submit')}
          onSubmit={reportHours.mutateAsync}
        />
      )}
    </ShiftFormScreen>
  );
}

export function ConfirmHoursScreen({ route }: ScreenProps<'ConfirmHours'>) {
  const { t } = useTranslation();
  const { shiftId } = route.params;
  const completeShift = useCompleteShift(shiftId, { isErrorHandled: true });
  return (
    <ShiftFormScreen title={t('shifts.confirm.title')} shiftId={shiftId}>
      {(shift) => (
        <HoursForm
          shift={shift}
          hint={t('shifts.confirm.hint')}
          submitLabel={t('shifts.confirm.submit')}
          onSubmit={completeShift.mutateAsync}
        />
      )}
    </ShiftFormScreen>
  );
}
