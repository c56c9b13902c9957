import type { DaySuggestion } from '@inlay/core/api/calendar';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useAvailabilityActions } from '@/hooks/useAvailabilityActions';
import { useDaySuggestions } from '@/hooks/useCalendar';
import { useSaveArea, useWorkerProfile } from '@/hooks/useMe';
import { HOUR_PRESETS } from '@/utils/availability';
import { showErrorToast } from '@/utils/errorToasts';
import { formatDate } from '@/utils/format';

interface EmptyDayProps {
  date: string;
  onSelectDate(date: string): void;
}

function WiderRadiusButton({ count, radiusKm }: { count: number; radiusKm: number }) {
  const { t } = useTranslation();
  const { lat, lng } = useWorkerProfile();
  const saveArea = useSaveArea();

  return (
    <Button
      needsConnection
      variant="secondary"
      icon="maximize-2"
      label={t('calendar.suggestions.widerRadius', { count, radiusKm })}
      isLoading={saveArea.isPending}
      onPress={() => saveArea.mutate({ lat, lng, radiusKm }, { onError: showErrorToast })}
    />
  );
}

function SuggestionButton({
  suggestion,
  date,
  onSelectDate,
}: EmptyDayProps & { suggestion: DaySuggestion }) {
  const { t } = useTranslation();
  const { markDays } = useAvailabilityActions();
  if (suggestion.kind === 'wider_radius') return <WiderRadiusButton {...suggestion} />;

  const isOtherDate = suggestion.kind === 'other_date';
  const targetDate = isOtherDate ? suggestion.date : date;
  return (
    <Button
      needsConnection
      variant="secondary"
      icon={isOtherDate ? 'calendar' : 'clock'}
      label={t(isOtherDate ? 'calendar.suggestions.otherDate' : 'calendar.suggestions.wholeDay', {
        count: suggestion.count,
        date: formatDate(targetDate),
      })}
      onPress={() => {
        markDays([{ date: targetDate, ...HOUR_PRESETS.allDay }]);
        onSelectDate(targetDate);
      }}
    />
  );
}

/** A marked day without matches. Each button makes a change that the server has found to help. */
export function EmptyDay(props: EmptyDayProps) {
  const { t } = useTranslation();
  const { data: suggestions = [] } = useDaySuggestions(props.date);
  return (
    <Card title={t('calendar.empty.title')}>
      <AppText variant="label" color="secondary">
        {t('calendar.empty.hint')}
      </AppText>
      {suggestions.map((suggestion) => (
        <SuggestionButton key={suggestion.kind} suggestion={suggestion} {...props} />
      ))}
    </Card>
  );
}
