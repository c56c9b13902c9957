import type { Shift } from '@inlay/core/api/shifts';
import { getWorkedMinutes } from '@inlay/core/rules/pay';
import { canReviewShift } from '@inlay/core/rules/reviews';
import { getConfirmedHours, toWorkPeriod } from '@inlay/core/rules/shift-outcomes';
import { hasOpenObjection, hasReturnedChange } from '@inlay/core/rules/shifts';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { ReturnedChangePanel } from '@/components/shifts/ChangeRequestCard';
import { ConfirmationPanel } from '@/components/shifts/ConfirmationPanel';
import { QuotedNote } from '@/components/shifts/QuotedNote';
import { EditShiftButton } from '@/components/shifts/ShiftButtons';
import { ShiftHeading } from '@/components/shifts/ShiftHeading';
import { ShiftTags } from '@/components/shifts/ShiftTags';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { useShiftActions } from '@/hooks/useShiftActions';
import { useNow } from '@/store/clock';
import { formatDuration, formatYen } from '@/utils/format';

function ReviewButton({ shift: { id, worker } }: { shift: Shift }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (worker.displayName === null) return null;
  return (
    <Button
      isCompact
      needsConnection
      icon="star"
      label={t('reviews.write')}
      onPress={() =>
        navigation.navigate('WriteReview', { shiftId: id, targetName: worker.displayName })
      }
    />
  );
}

/** A row of Worked shifts, with the buttons for whatever the shift is waiting for. */
export function ClinicShiftCard({ shift, children }: PropsWithChildren<{ shift: Shift }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const actions = useShiftActions(shift);
  const confirmedHours = getConfirmedHours(shift);
  const isDisputed = hasOpenObjection(shift) || hasReturnedChange(shift);

  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
      >
        <Row>
          <Column fill>
            <ShiftHeading shift={shift} />
          </Column>
          {shift.isFavourite && (
            <Row accessible role="img" aria-label={t('profile.favourites.tag')}>
              <Icon name="heart" size={16} color="danger" />
            </Row>
          )}
          <Icon name="chevron-right" color="hint" />
        </Row>
        <ShiftTags shift={shift} />
        {confirmedHours && (
          <DetailRow
            isEmphasized
            label={t('shifts.workedFor', {
              duration: formatDuration(getWorkedMinutes(toWorkPeriod(confirmedHours))),
            })}
            value={formatYen(shift.pay ?? 0)}
          />
        )}
      </Touchable>
      {actions.includes('complete') && <ConfirmationPanel shift={shift} />}
      {hasOpenObjection(shift) && !hasReturnedChange(shift) && (
        <>
          <QuotedNote label={t('shifts.noteAuthor.clinic')} text={shift.objectionNote} />
          <EditShiftButton shift={shift} />
        </>
      )}
      <ReturnedChangePanel shift={shift} />
      {canReviewShift(shift, now) && !isDisputed && <ReviewButton shift={shift} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  summary: { gap: spacing.md },
});
