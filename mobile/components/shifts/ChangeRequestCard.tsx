import type { Shift } from '@inlay/core/api/shifts';
import { hasPendingChange, hasReturnedChange } from '@inlay/core/rules/shifts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { OutcomeComparison } from '@/components/shifts/OutcomeComparison';
import { QuotedNote } from '@/components/shifts/QuotedNote';
import { EditShiftButton } from '@/components/shifts/ShiftButtons';
import { useMe } from '@/hooks/useMe';
import { useShiftActions } from '@/hooks/useShiftActions';
import { useCloseChangeRequest } from '@/hooks/useShifts';

/** The note on a returned request, with the clinic's two ways to answer it. */
export function ReturnedChangePanel({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const { role } = useMe().user;
  const actions = useShiftActions(shift);
  const closeRequest = useCloseChangeRequest();
  const { changeRequest } = shift;
  if (!changeRequest || !hasReturnedChange(shift)) return null;
  return (
    <>
      <QuotedNote label={t(`shifts.noteAuthor.${role}`)} text={changeRequest.workerNote} />
      <EditShiftButton shift={shift} />
      {actions.includes('closeChange') && (
        <Button
          isCompact
          needsConnection
          variant="secondary"
          label={t('shifts.change.keep')}
          isLoading={closeRequest.isPending}
          onPress={() => closeRequest.mutate(changeRequest.id)}
        />
      )}
    </>
  );
}

/** A pending or returned change request on the shift's screen. */
export function ChangeRequestCard({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMe().user;
  const canAnswer = useShiftActions(shift).includes('acceptChange');
  const isPending = hasPendingChange(shift);
  if (!shift.changeRequest || !(isPending || hasReturnedChange(shift))) return null;
  return (
    <Card title={t('shifts.change.title')}>
      <AppText variant="label" color="secondary">
        {t(`shifts.change.${isPending ? 'pending' : 'returned'}.${role}`)}
      </AppText>
      {canAnswer ? (
        <Button
          isCompact
          label={t('shifts.change.review')}
          onPress={() => navigation.navigate('ChangeRequest', { shiftId: shift.id }, { pop: true })}
        />
      ) : (
        <OutcomeComparison shift={shift} proposed={shift.changeRequest.proposed} />
      )}
      <ReturnedChangePanel shift={shift} />
    </Card>
  );
}
