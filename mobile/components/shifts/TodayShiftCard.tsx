import type { Shift } from '@inlay/core/api/shifts';
import { calculatePay } from '@inlay/core/rules/pay';
import { toWorkPeriod } from '@inlay/core/rules/shift-outcomes';
import { getExpectedHours } from '@inlay/core/rules/shifts';
import { MINUTE_MS, toInstant } from '@inlay/core/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconText } from '@/components/IconText';
import { Column, Row } from '@/components/Layout';
import { NavyCard } from '@/components/NavyCard';
import { MessageButton, ReportHoursButton } from '@/components/shifts/ShiftButtons';
import { getShiftPhase, ShiftTags } from '@/components/shifts/ShiftTags';
import { StatusTag } from '@/components/StatusTag';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { useNow } from '@/store/clock';
import { formatDuration, formatName, formatTimeRange, formatYen } from '@/utils/format';

export function TodayShiftCard({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const phase = getShiftPhase(shift, now);
  const period = toWorkPeriod(getExpectedHours(shift));
  const minutesUntilStart = Math.ceil(
    (toInstant(shift.date, shift.start).getTime() - now.getTime()) / MINUTE_MS,
  );

  return (
    <NavyCard>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
      >
        <Row wrap justify="space-between">
          <AppText variant="label" bold color="onBrandMuted">
            {t('shifts.today.title')}
          </AppText>
          {phase === 'booked' ? (
            <StatusTag
              icon="clock"
              label={t('shifts.today.startsIn', { duration: formatDuration(minutesUntilStart) })}
            />
          ) : (
            <ShiftTags shift={shift} />
          )}
        </Row>
        <AppText variant="display" color="onBrand" maxFontSizeMultiplier={1.2}>
          {formatTimeRange(period)}
        </AppText>
        <Row>
          <Column fill gap="xs">
            <AppText bold color="onBrand">
              {formatName(shift.clinic.name)}
            </AppText>
            {shift.clinic.addressText !== null && (
              <IconText icon="map-pin" color="onBrandMuted" text={shift.clinic.addressText} />
            )}
          </Column>
          <Icon name="chevron-right" color="onBrandMuted" />
        </Row>
        <Row wrap justify="space-between">
          <AppText variant="label" color="onBrandMuted">
            {t('common.expectedPay')}
          </AppText>
          <AppText variant="figure" color="money">
            {formatYen(calculatePay(shift.wage, period))}
          </AppText>
        </Row>
      </Touchable>
      {phase === 'unconfirmed' ? (
        <ReportHoursButton shift={shift} variant="secondary" />
      ) : (
        <MessageButton shift={shift} />
      )}
    </NavyCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});
