import type { Shift } from '@inlay/core/api/shifts';
import type { UserRole } from '@inlay/core/rules/enums';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Layout';
import { ScheduleText } from '@/components/ScheduleText';
import { useMe } from '@/hooks/useMe';
import { formatName } from '@/utils/format';

export function getCounterpartName(shift: Shift, viewerRole: UserRole): string | null {
  return viewerRole === 'worker' ? shift.clinic.name : shift.worker.displayName;
}

/** Identifies a shift by the other side and the posted schedule. */
export function ShiftHeading({ shift }: { shift: Shift }) {
  useTranslation();
  const { role } = useMe().user;
  const name = getCounterpartName(shift, role);
  return (
    <Row gap="md">
      <Avatar name={name} photoId={role === 'clinic' ? shift.worker.photoId : null} size={48} />
      <Column fill gap="none">
        <AppText bold numberOfLines={2}>
          {formatName(name)}
        </AppText>
        <ScheduleText variant="caption" color="secondary" bold={false} schedule={shift} />
      </Column>
    </Row>
  );
}
