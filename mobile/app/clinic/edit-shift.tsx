import { shiftOutcomeInput } from '@inlay/core/api/shift-outcomes';
import type { Shift } from '@inlay/core/api/shifts';
import { hasStarted, MAX_REASON_LENGTH } from '@inlay/core/rules/postings';
import {
  FINISHED_STATUSES,
  getConfirmedHours,
  hasOutcome,
  isCancelled,
  toOutcomeColumns,
} from '@inlay/core/rules/shift-outcomes';
import { getExpectedHours, hasOpenObjection, hasReturnedChange } from '@inlay/core/rules/shifts';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ScrollContent } from '@/components/ScrollContent';
import { HoursFields, toFormValues, type OutcomeFormValues } from '@/components/shifts/HoursFields';
import { OutcomeComparison } from '@/components/shifts/OutcomeComparison';
import { QuotedNote } from '@/components/shifts/QuotedNote';
import { ShiftFormScreen } from '@/components/shifts/ShiftFormScreen';
import { ShiftHeading } from '@/components/shifts/ShiftHeading';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useFormDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useCreateChangeRequest } from '@/hooks/useShifts';
import { useNow } from '@/store/clock';

/** Starts from a returned request, or from the report behind an objection, or from the record. */
function getInitialValues(shift: Shift): OutcomeFormValues {
  const returnedOutcome = hasReturnedChange(shift) ? shift.changeRequest?.proposed : undefined;
  if (!returnedOutcome && hasOpenObjection(shift) && shift.hourReport)
    return toFormValues(shift.hourReport);
  const { status, ...columns } = returnedOutcome ? toOutcomeColumns(returnedOutcome) : shift;
  const hours = getConfirmedHours(columns) ?? getExpectedHours(shift);
  return toFormValues(hours, status === 'booked' ? 'completed' : status, columns.cancelReason);
}

function getUnansweredNote(shift: Shift): string | null {
  if (shift.changeRequest && hasReturnedChange(shift)) return shift.changeRequest.workerNote;
  return hasOpenObjection(shift) ? shift.objectionNote : null;
}

function ChangeRequestForm({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const now = useNow();
  const createChangeRequest = useCreateChangeRequest(shift.id);
  const form = useSchemaForm({
    defaultValues: getInitialValues(shift),
    schema: shiftOutcomeInput,
    async onSubmit(outcome) {
      await createChangeRequest.mutateAsync(outcome);
      closeScreen();
    },
  });
  useFormDiscardGuard(form);
  const values = useStore(form.store, (state) => state.values);
  const proposed = shiftOutcomeInput.safeParse(values).data;
  const statusOptions = FINISHED_STATUSES.filter(
    (status) => isCancelled(status) || hasStarted(shift, now),
  ).map((value) => ({
    value,
    label: t(`shifts.statuses.${value}`),
  }));

  return (
    <ScrollContent>
      <ShiftHeading shift={shift} />
      <QuotedNote label={t('shifts.noteAuthor.clinic')} text={getUnansweredNote(shift)} />
      <form.AppField name="status">
        {(field) => (
          <field.Choice label={t('shifts.change.fields.status')} options={statusOptions} />
        )}
      </form.AppField>
      {values.status === 'completed' ? (
        <HoursFields form={form} />
      ) : (
        <form.AppField name="cancelReason">
          {(field) => (
            <field.Text multiline label={t('shifts.reason')} characterLimit={MAX_REASON_LENGTH} />
          )}
        </form.AppField>
      )}
      {proposed && !hasOutcome(shift, proposed) && (
        <Card>
          <OutcomeComparison shift={shift} proposed={proposed} />
        </Card>
      )}
      <AppText variant="caption" color="secondary">
        {t('shifts.change.editHint')}
      </AppText>
      <form.AppForm>
        <form.SubmitButton label={t('shifts.change.send')} />
      </form.AppForm>
    </ScrollContent>
  );
}

export function EditShiftScreen({ route }: ScreenProps<'EditShift'>) {
  const { t } = useTranslation();
  return (
    <ShiftFormScreen title={t('shifts.change.edit')} shiftId={route.params.shiftId}>
      {(shift) => <ChangeRequestForm shift={shift} />}
    </ShiftFormScreen>
  );
}
