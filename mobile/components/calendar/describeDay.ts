import type { ScheduleEntry } from '@inlay/core/api/calendar';
import { getHolidayName } from '@inlay/core/rules/holidays';
import { t } from 'i18next';
import { getLanguage } from '@/locales/i18n';
import { formatHours, type DayState } from '@/utils/availability';
import { formatDate, formatTimeRange } from '@/utils/format';

interface DayDescriptionInput {
  day: DayState;
  entries: ScheduleEntry[];
  today: string;
  isSelected: boolean;
}

function describeAvailability(day: DayState, today: string): string[] {
  if (day.date < today) return [t('calendar.spoken.past')];
  if (day.available)
    return [
      formatHours(day),
      day.progress ? t('common.loading') : t('calendar.matchCount', { count: day.count }),
    ];
  return day.hasMatches
    ? [t('calendar.notMarked'), t('calendar.legend.hasMatches')]
    : [t('calendar.notMarked')];
}

/** What a screen reader says for a day cell. */
export function describeDay({ day, entries, today, isSelected }: DayDescriptionInput): string {
  const parts = [
    formatDate(day.date, 'spoken'),
    day.date === today && t('common.today'),
    getHolidayName(day.date, getLanguage()),
    ...describeAvailability(day, today),
    ...entries.map((entry) => `${t(`calendar.legend.${entry.kind}`)} ${formatTimeRange(entry)}`),
    isSelected && t('calendar.spoken.selected'),
  ];
  return parts.filter(Boolean).join(t('calendar.spoken.separator'));
}
