import type { Shift } from '@inlay/core/api/shifts';
import { calculatePay } from '@inlay/core/rules/pay';
import { canReviewShift, getReviewDaysLeft } from '@inlay/core/rules/reviews';
import { getConfirmedHours, toWorkPeriod } from '@inlay/core/rules/shift-outcomes';
import { getExpectedHours, getShortfallMinutes, hasPendingChange } from '@inlay/core/rules/shifts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card, Divider } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { PayoutTag } from '@/components/payouts/PayoutTag';
import { ShiftTags } from '@/components/shifts/ShiftTags';
import { colors, radii, spacing } from '@/constants/theme';
import { useShiftActions } from '@/hooks/useShiftActions';
import { useNow } from '@/store/clock';
import { formatDate, formatDuration, formatName, formatTimeRange, formatYen } from '@/utils/format';

function DateTile({ date }: { date: string }) {
  return (
    <Column
      accessible
      role="img"
      aria-label={formatDate(date, 'spoken')}
      gap="none"
      align="center"
      style={styles.dateTile}
    >
      <AppText variant="heading" color="brand" maxFontSizeMultiplier={1.3}>
        {Number(date.slice(-2))}
      </AppText>
      <AppText variant="small" color="secondary" maxFontSizeMultiplier={1.3}>
        {formatDate(date, 'shortWeekday')}
      </AppText>
    </Column>
  );
}

function NextStep({ icon, label }: { icon: IconName; label: string }) {
  return (
    <>
      <Divider />
      <Row>
        <Icon name={icon} size={16} />
        <Column fill>
          <AppText variant="label" bold color="brand">
            {label}
          </AppText>
        </Column>
        <Icon name="chevron-right" color="hint" />
      </Row>
    </>
  );
}

/** A row of My shifts. It opens the change request if one is pending, and otherwise the shift. */
export function WorkerShiftCard({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const actions = useShiftActions(shift);
  const period = toWorkPeriod(getConfirmedHours(shift) ?? getExpectedHours(shift));
  const amount = shift.status === 'booked' ? calculatePay(shift.wage, period) : shift.pay;
  const screenName = hasPendingChange(shift) ? 'ChangeRequest' : 'ShiftDetail';

  function renderNextStep() {
    if (actions.includes('acceptChange'))
      return <NextStep icon="edit-2" label={t('shifts.change.review')} />;
    if (actions.includes('reportHours') && !shift.hourReport)
      return <NextStep icon="clock" label={t('shifts.report.title')} />;
    const shortfallMinutes = shift.hourReport ? getShortfallMinutes(shift) : 0;
    if (actions.includes('raiseObjection') && shortfallMinutes > 0) {
      const duration = formatDuration(shortfallMinutes);
      return <NextStep icon="flag" label={t('shifts.shortfallPrompt', { duration })} />;
    }
    if (!canReviewShift(shift, now)) return null;
    return (
      <NextStep
        icon="star"
        label={t('shifts.reviewPrompt', { count: getReviewDaysLeft(shift, now) })}
      />
    );
  }

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate(screenName, { shiftId: shift.id })}
    >
      <Row gap="md">
        <DateTile date={shift.date} />
        <Column fill gap="none">
          <AppText bold numberOfLines={2}>
            {formatName(shift.clinic.name)}
          </AppText>
          <Row wrap justify="space-between">
            <AppText variant="label" color="secondary">
              {formatTimeRange(period)}
            </AppText>
            {amount !== null && (
              <AppText bold color="brand">
                {formatYen(amount)}
              </AppText>
            )}
          </Row>
        </Column>
      </Row>
      <ShiftTags shift={shift}>
        <PayoutTag payoutStatus={shift.payoutStatus} />
      </ShiftTags>
      {renderNextStep()}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  dateTile: {
    minWidth: 52,
    padding: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.brandTint,
  },
});
