import type { Shift } from '@inlay/core/api/shifts';
import { getFreeCancellationDeadline, isLateCancellation } from '@inlay/core/rules/shift-outcomes';
import { CANCEL_ACTIONS } from '@inlay/core/rules/shifts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ReasonSheet } from '@/components/ReasonSheet';
import { useMe } from '@/hooks/useMe';
import { useShiftActions } from '@/hooks/useShiftActions';
import { useCancelShift } from '@/hooks/useShifts';
import { refreshClock, useNow } from '@/store/clock';
import { formatInstant } from '@/utils/format';

function RecordNotice({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  if (isLateCancellation(shift, useNow()))
    return <Notice tone="warning" message={t('shifts.cancel.late')} />;
  const deadline = formatInstant(getFreeCancellationDeadline(shift).toISOString());
  return <Notice tone="success" message={t('shifts.cancel.free', { deadline })} />;
}

export function CancelShiftButton({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const { role } = useMe().user;
  const cancelShift = useCancelShift(shift.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!useShiftActions(shift).includes(CANCEL_ACTIONS[role])) return null;

  function openSheet() {
    // The clock store can lag by one tick, which matters just after the deadline.
    refreshClock();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Button
        isCompact
        needsConnection
        variant="danger"
        icon="x-circle"
        label={t('shifts.cancel.action')}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <ReasonSheet
          isDestructive
          title={t('shifts.cancel.action')}
          fieldLabel={t('shifts.reason')}
          submitLabel={t('shifts.cancel.confirm')}
          onSubmit={cancelShift.mutateAsync}
          onClose={() => setIsSheetOpen(false)}
        >
          {role === 'worker' ? (
            <RecordNotice shift={shift} />
          ) : (
            <Notice tone="warning" message={t('shifts.cancel.asClinic')} />
          )}
        </ReasonSheet>
      )}
    </>
  );
}
