import type { Shift } from '@inlay/core/api/shifts';
import { calculatePay } from '@inlay/core/rules/pay';
import { toWorkPeriod } from '@inlay/core/rules/shift-outcomes';
import { getExpectedHours, getShortfallMinutes, hasOpenObjection } from '@inlay/core/rules/shifts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { ReasonSheet } from '@/components/ReasonSheet';
import { HoursRows } from '@/components/shifts/HoursRows';
import { QuotedNote } from '@/components/shifts/QuotedNote';
import { useMe } from '@/hooks/useMe';
import { useShiftActions } from '@/hooks/useShiftActions';
import { useRaiseObjection } from '@/hooks/useShifts';
import { formatDuration, formatYen } from '@/utils/format';

/** Whether the record gives the worker less than they reported or were booked for. */
export function hasDiscrepancy(shift: Shift): boolean {
  return shift.status === 'no_show' || getShortfallMinutes(shift) > 0;
}

export function ObjectionButton({
  shift,
  variant,
}: { shift: Shift } & Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const raiseObjection = useRaiseObjection(shift.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!useShiftActions(shift).includes('raiseObjection')) return null;
  return (
    <>
      <Button
        isCompact
        needsConnection
        variant={variant}
        icon="flag"
        label={t('shifts.objection.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReasonSheet
          title={t('shifts.objection.action')}
          fieldLabel={t('shifts.objection.noteLabel')}
          submitLabel={t('shifts.objection.send')}
          onSubmit={raiseObjection.mutateAsync}
          onClose={() => setIsSheetOpen(false)}
        >
          <Notice message={t('shifts.objection.hint')} />
        </ReasonSheet>
      )}
    </>
  );
}

function DiscrepancyCard({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const expectedHours = getExpectedHours(shift);
  const baseline = shift.hourReport ? 'reportedHours' : 'postedHours';
  const shortfall = {
    duration: formatDuration(getShortfallMinutes(shift)),
    amount: formatYen(calculatePay(shift.wage, toWorkPeriod(expectedHours)) - (shift.pay ?? 0)),
  };
  return (
    <Card>
      <Notice
        tone="warning"
        message={
          shift.status === 'no_show'
            ? t('shifts.objection.noShow')
            : t(`shifts.objection.shortfall.${baseline}`, shortfall)
        }
      />
      <HoursRows label={t(`shifts.${baseline}`)} hours={expectedHours} />
      <ObjectionButton shift={shift} variant="secondary" />
    </Card>
  );
}

/** The worker's objection, or before that the difference to which they can object. */
export function ObjectionSection({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const { role } = useMe().user;
  const canObject = useShiftActions(shift).includes('raiseObjection');
  if (canObject && hasDiscrepancy(shift)) return <DiscrepancyCard shift={shift} />;
  if (shift.objectedAt === null) return null;
  return (
    <Card title={t('shifts.objection.title')}>
      <QuotedNote label={t(`shifts.noteAuthor.${role}`)} text={shift.objectionNote} />
      {shift.hourReport && <HoursRows label={t('shifts.reportedHours')} hours={shift.hourReport} />}
      <AppText variant="label" color="secondary">
        {t(hasOpenObjection(shift) ? `shifts.objection.open.${role}` : 'shifts.objection.resolved')}
      </AppText>
    </Card>
  );
}
