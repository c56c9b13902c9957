import type { Shift } from '@inlay/core/api/shifts';
import {
  getConfirmedHours,
  isOnWorkerRecord,
  resolveOutcome,
  toWorkPeriod,
  type ShiftOutcome,
} from '@inlay/core/rules/shift-outcomes';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { colors, radii, spacing, tones } from '@/constants/theme';
import { useNow } from '@/store/clock';
import { formatBreak, formatTimeRange, formatYen } from '@/utils/format';

const FIELD_NAMES = ['status', 'hours', 'break', 'reason', 'record', 'pay'] as const;
type FieldName = (typeof FIELD_NAMES)[number];

/** A field that does not apply to the shift's status is null. */
function describeOutcome(shift: Shift, t: TFunction): Record<FieldName, string | null> {
  const hours = getConfirmedHours(shift);
  return {
    status: t(`shifts.statuses.${shift.status}`),
    hours: hours && formatTimeRange(toWorkPeriod(hours)),
    break: hours && formatBreak(hours.breakMinutes),
    reason: shift.cancelReason,
    record: isOnWorkerRecord(shift)
      ? t(shift.status === 'no_show' ? 'shifts.statuses.no_show' : 'shifts.record.lateCancellation')
      : null,
    pay: formatYen(shift.pay ?? 0),
  };
}

function ComparisonRow({ label, before, after }: { label: string; before: string; after: string }) {
  const { t } = useTranslation();
  const isChanged = before !== after;
  return (
    <Column
      accessible
      role="group"
      aria-label={t('shifts.change.comparison', { label, before, after })}
      gap="xs"
    >
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <Row align="stretch" gap="xs">
        <Column fill style={styles.cell}>
          <AppText variant="caption" color="secondary">
            {before}
          </AppText>
        </Column>
        <Column fill style={[styles.cell, isChanged && styles.changedCell]}>
          <AppText variant="caption" bold={isChanged} color={isChanged ? 'warning' : 'secondary'}>
            {after}
          </AppText>
        </Column>
      </Row>
    </Column>
  );
}

/** Sets the shift's record beside what `proposed` would make it, pay included. */
export function OutcomeComparison({ shift, proposed }: { shift: Shift; proposed: ShiftOutcome }) {
  const { t } = useTranslation();
  const changedShift = { ...shift, ...resolveOutcome(shift, proposed, useNow()) };
  const before = describeOutcome(shift, t);
  const after = describeOutcome(changedShift, t);
  const changedPay = changedShift.pay ?? 0;
  const payDifference = changedPay - (shift.pay ?? 0);
  const amount = formatYen(Math.abs(payDifference));

  return (
    <Column gap="md">
      <Row aria-hidden gap="xs">
        {(['before', 'after'] as const).map((side) => (
          <Column key={side} fill style={styles.heading}>
            <AppText variant="label" bold align="center">
              {t(`shifts.change.${side}`)}
            </AppText>
          </Column>
        ))}
      </Row>
      {FIELD_NAMES.filter((name) => before[name] !== null || after[name] !== null).map((name) => (
        <ComparisonRow
          key={name}
          label={t(`shifts.change.fields.${name}`)}
          before={before[name] ?? t('common.none')}
          after={after[name] ?? t('common.none')}
        />
      ))}
      {payDifference > 0 && (
        <Notice tone="info" icon="trending-up" message={t('shifts.change.payRises', { amount })} />
      )}
      {payDifference < 0 && (
        <Notice
          tone="warning"
          icon="trending-down"
          message={t('shifts.change.payFalls', { amount })}
        />
      )}
      {changedPay < shift.paidAmount && (
        <Notice message={t('shifts.change.paidStays', { amount: formatYen(shift.paidAmount) })} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.xs, borderBottomWidth: 2, borderColor: colors.line },
  cell: {
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.track,
  },
  changedCell: { backgroundColor: tones.warning.fill },
});
