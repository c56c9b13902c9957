import type { Shift } from '@inlay/core/api/shifts';
import { hasReturnedChange } from '@inlay/core/rules/shifts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/Button';
import { useShiftActions } from '@/hooks/useShiftActions';
import { useRecordNoShow } from '@/hooks/useShifts';
import { requestConfirmation } from '@/store/confirmation';
import { formatName } from '@/utils/format';

// A button for an action renders nothing unless the transition table allows that action.

interface ShiftButtonProps extends Pick<ButtonProps, 'variant'> {
  shift: Shift;
}

export function MessageButton({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      variant="secondary"
      icon="message-circle"
      label={t('shifts.openThread')}
      onPress={() => navigation.navigate('Thread', { shiftId: shift.id }, { pop: true })}
    />
  );
}

export function ReportHoursButton({ shift, variant }: ShiftButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useShiftActions(shift).includes('reportHours')) return null;
  return (
    <Button
      isCompact
      variant={variant}
      icon="clock"
      label={t(shift.hourReport ? 'shifts.report.edit' : 'shifts.report.title')}
      onPress={() => navigation.navigate('ReportHours', { shiftId: shift.id })}
    />
  );
}

export function EditShiftButton({ shift, variant }: ShiftButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useShiftActions(shift).includes('requestChange')) return null;
  return (
    <Button
      isCompact
      variant={variant}
      icon="edit-2"
      label={t(hasReturnedChange(shift) ? 'shifts.change.sendAgain' : 'shifts.change.edit')}
      onPress={() => navigation.navigate('EditShift', { shiftId: shift.id })}
    />
  );
}

export function NoShowButton({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const recordNoShow = useRecordNoShow();
  if (!useShiftActions(shift).includes('recordNoShow')) return null;

  async function confirmNoShow() {
    const isConfirmed = await requestConfirmation({
      icon: 'user-x',
      title: t('shifts.noShow.title'),
      message: t('shifts.noShow.message', { name: formatName(shift.worker.displayName) }),
      confirmLabel: t('shifts.noShow.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) recordNoShow.mutate(shift.id);
  }

  return (
    <Button
      isCompact
      needsConnection
      variant="danger"
      icon="user-x"
      label={t('shifts.noShow.action')}
      isLoading={recordNoShow.isPending}
      onPress={confirmNoShow}
    />
  );
}
