import type { AvailableDay } from '@inlay/core/rules/matching';
import * as Haptics from 'expo-haptics';
import { t } from 'i18next';
import { useMemo } from 'react';
import { useUpdateAvailability } from '@/hooks/useCalendar';
import { selectIsOnline, useConnectionStore } from '@/store/connection';
import { showToast } from '@/store/toast';
import type { AvailabilityChange } from '@/utils/availability';
import { formatDate } from '@/utils/format';

/** The actions keep their identity across renders, so day cells that receive them stay memoized. */
export function useAvailabilityActions() {
  const { mutate } = useUpdateAvailability();

  return useMemo(() => {
    /** Returns false, and says why, when the change cannot be sent. */
    function submitChange(change: AvailabilityChange): boolean {
      if (!selectIsOnline(useConnectionStore.getState())) {
        showToast({ message: t('calendar.offlineChange') });
        return false;
      }
      mutate(change);
      void Haptics.selectionAsync();
      return true;
    }

    function markDays(days: AvailableDay[]): void {
      submitChange({ add: days.map(({ date, start, end }) => ({ date, start, end })), remove: [] });
    }

    function clearDays(days: AvailableDay[]): void {
      const [firstDay] = days;
      if (!firstDay || !submitChange({ add: [], remove: days.map((day) => day.date) })) return;
      showToast({
        message:
          days.length === 1
            ? t('calendar.clearedDay', { date: formatDate(firstDay.date) })
            : t('calendar.clearedDays', { count: days.length }),
        action: { label: t('common.undo'), onPress: () => markDays(days) },
      });
    }

    return { markDays, clearDays };
  }, [mutate]);
}
