import { getHolidayName } from '@inlay/core/rules/holidays';
import { findDateViolation } from '@inlay/core/rules/postings';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { HoursSelector } from '@/components/calendar/HoursSelector';
import { Column, Row } from '@/components/Layout';
import { useAvailabilityActions } from '@/hooks/useAvailabilityActions';
import { getLanguage } from '@/locales/i18n';
import { useToday } from '@/store/clock';
import { formatHours, type DayState } from '@/utils/availability';
import { formatDate } from '@/utils/format';

/** A day's date and state, with the controls that change its availability. */
export function DayHeading({ day }: { day: DayState }) {
  const { t } = useTranslation();
  const { markDays, clearDays } = useAvailabilityActions();
  const violation = findDateViolation(day.date, useToday());
  const holidayName = getHolidayName(day.date, getLanguage());
  const isMarked = day.available && !violation;

  return (
    <Column>
      <Row>
        <Column fill gap="none">
          <AppText role="heading" variant="title">
            {formatDate(day.date)}
          </AppText>
          {holidayName !== null && (
            <AppText variant="caption" color="error">
              {holidayName}
            </AppText>
          )}
          <AppText variant="caption" color="secondary">
            {isMarked
              ? formatHours(day)
              : t(violation ? `calendar.unmarkable.${violation}` : 'calendar.notMarked')}
          </AppText>
        </Column>
        {isMarked && (
          <Button
            isCompact
            variant="text"
            label={t('calendar.clear')}
            onPress={() => clearDays([day])}
          />
        )}
      </Row>
      {isMarked && <HoursSelector days={[day]} />}
      {!day.available && !violation && (
        <Button
          needsConnection
          icon="plus"
          label={t(day.hasMatches ? 'calendar.markToSee' : 'calendar.markDay')}
          onPress={() => markDays([day])}
        />
      )}
    </Column>
  );
}
