import type { ScheduleEntry } from '@inlay/core/api/calendar';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { formatName, formatTimeRange } from '@/utils/format';

const APPEARANCE = {
  applied: { icon: 'clock', tone: 'warning' },
  booked: { icon: 'check-circle', tone: 'success' },
  completed: { icon: 'check', tone: 'neutral' },
} as const;

export function ScheduleRows({ entries }: { entries: ScheduleEntry[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openEntry({ shiftId, postingId }: ScheduleEntry) {
    if (shiftId) navigation.navigate('ShiftDetail', { shiftId });
    else navigation.navigate('PostingDetail', { postingId });
  }

  return entries.map((entry) => (
    <ListRow
      key={entry.postingId}
      {...APPEARANCE[entry.kind]}
      title={formatName(entry.clinicName)}
      subtitle={`${t(`calendar.legend.${entry.kind}`)} ${formatTimeRange(entry)}`}
      onPress={() => openEntry(entry)}
    />
  ));
}
