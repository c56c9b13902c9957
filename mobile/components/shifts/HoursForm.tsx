import { actualHoursInput } from '@inlay/core/api/shift-outcomes';
import type { Shift } from '@inlay/core/api/shifts';
import { getWorkedMinutes } from '@inlay/core/rules/pay';
import { toWorkPeriod, type ActualHours } from '@inlay/core/rules/shift-outcomes';
import { getExpectedHours, hasEnded } from '@inlay/core/rules/shifts';
import { getJapanTime } from '@inlay/core/rules/time';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { ScrollContent } from '@/components/ScrollContent';
import { HoursFields, toFormValues } from '@/components/shifts/HoursFields';
import { PayBreakdown } from '@/components/shifts/PayBreakdown';
import { ShiftHeading } from '@/components/shifts/ShiftHeading';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useFormDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getNow } from '@/store/clock';
import { formatDuration } from '@/utils/format';

/** A shift that finishes early ends at the time the form was opened. */
function getInitialHours(shift: Shift, openedAt: Date): ActualHours {
  const hours = getExpectedHours(shift);
  const isOver = shift.hourReport !== null || hasEnded(shift, openedAt);
  return isOver ? hours : { ...hours, actualEnd: getJapanTime(openedAt) };
}

/** Makes a mistyped time visible before it becomes pay. */
function DifferenceNotice({ shift, hours }: { shift: Shift; hours: ActualHours }) {
  const { t } = useTranslation();
  const differenceMinutes =
    getWorkedMinutes(toWorkPeriod(hours)) - getWorkedMinutes(toWorkPeriod(getExpectedHours(shift)));
  if (differenceMinutes === 0) return null;
  const baseline = shift.hourReport ? 'reported' : 'posted';
  const direction = differenceMinutes > 0 ? 'longer' : 'shorter';
  const duration = formatDuration(Math.abs(differenceMinutes));
  return (
    <Notice tone="info" message={t(`shifts.difference.${baseline}.${direction}`, { duration })} />
  );
}

interface HoursFormProps {
  shift: Shift;
  hint: string;
  submitLabel: string;
  onSubmit(hours: ActualHours): Promise<unknown>;
}

/** Start, end and break, with the pay updating as they change. It leaves the screen on success. */
export function HoursForm({ shift, hint, submitLabel, onSubmit }: HoursFormProps) {
  const closeScreen = useCloseScreen();
  const [openedAt] = useState(getNow);
  const form = useSchemaForm({
    defaultValues: toFormValues(getInitialHours(shift, openedAt)),
    schema: actualHoursInput,
    async onSubmit(hours) {
      await onSubmit(hours);
      closeScreen();
    },
  });
  useFormDiscardGuard(form);
  const values = useStore(form.store, (state) => state.values);
  const hours = actualHoursInput.safeParse(values).data;

  return (
    <ScrollContent>
      <ShiftHeading shift={shift} />
      <HoursFields form={form} />
      {hours && (
        <Card>
          <PayBreakdown wage={shift.wage} hours={hours} />
          <DifferenceNotice shift={shift} hours={hours} />
        </Card>
      )}
      <AppText variant="caption" color="secondary">
        {hint}
      </AppText>
      <form.AppForm>
        <form.SubmitButton label={submitLabel} />
      </form.AppForm>
    </ScrollContent>
  );
}
