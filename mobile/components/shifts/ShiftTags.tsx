import type { Shift } from '@inlay/core/api/shifts';
import { hasStarted } from '@inlay/core/rules/postings';
import {
  hasEnded,
  hasOpenObjection,
  hasPendingChange,
  hasReturnedChange,
} from '@inlay/core/rules/shifts';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { StatusTag } from '@/components/StatusTag';
import type { Tone } from '@/constants/theme';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/store/clock';

const PHASE_STYLES = {
  booked: { tone: 'success', icon: 'calendar' },
  in_progress: { tone: 'info', icon: 'activity' },
  unconfirmed: { tone: 'warning', icon: 'clock' },
  completed: { tone: 'brand', icon: 'check' },
  cancelled_worker: { tone: 'neutral', icon: 'x' },
  cancelled_clinic: { tone: 'neutral', icon: 'x' },
  no_show: { tone: 'error', icon: 'user-x' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

/** The shift's status, with `booked` divided by the clock. */
export function getShiftPhase(shift: Shift, now: Date): keyof typeof PHASE_STYLES {
  if (shift.status !== 'booked' || !hasStarted(shift, now)) return shift.status;
  return hasEnded(shift, now) || shift.hourReport ? 'unconfirmed' : 'in_progress';
}

/** `children` adds tags after the shift's own. */
export function ShiftTags({ shift, children }: PropsWithChildren<{ shift: Shift }>) {
  const { t } = useTranslation();
  const { role } = useMe().user;
  const phase = getShiftPhase(shift, useNow());
  return (
    <Row wrap gap="xs">
      <StatusTag {...PHASE_STYLES[phase]} label={t(`shifts.statuses.${phase}`)} />
      {hasPendingChange(shift) && (
        <StatusTag
          tone={role === 'worker' ? 'error' : 'info'}
          icon="edit-2"
          label={t(`shifts.tags.pendingChange.${role}`)}
        />
      )}
      {hasReturnedChange(shift) && (
        <StatusTag tone="warning" icon="corner-up-left" label={t('shifts.tags.returned')} />
      )}
      {hasOpenObjection(shift) && (
        <StatusTag tone="warning" icon="flag" label={t('shifts.tags.objection')} />
      )}
      {children}
    </Row>
  );
}
