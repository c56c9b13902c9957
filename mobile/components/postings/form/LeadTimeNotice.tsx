import { findScheduleViolation, suggestSameDayRange } from '@inlay/core/rules/postings';
import { addDaysToDate, getJapanDate } from '@inlay/core/rules/time';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import type { PostingFormApi } from '@/hooks/usePostingForm';
import { useNow } from '@/store/clock';
import { formatTimeRange } from '@/utils/format';

/** Appears as soon as the start is too near to post for today, with a correction in one tap. */
export function LeadTimeNotice({ form }: { form: PostingFormApi }) {
  const { t } = useTranslation();
  const now = useNow();
  const today = getJapanDate(now);
  const { dates, start, end } = useStore(form.store, (state) => state.values);
  if (!dates.includes(today) || !findScheduleViolation({ date: today, start }, now)) return null;

  function buildCorrection() {
    const range = suggestSameDayRange(end, now);
    // All dates share the times, so later times would change the other dates too.
    if (dates.length > 1) {
      return {
        label: t('postings.form.removeToday'),
        onPress: () =>
          form.setFieldValue(
            'dates',
            dates.filter((date) => date !== today),
          ),
      };
    }
    if (!range) {
      return {
        label: t('postings.form.moveToTomorrow'),
        onPress: () => form.setFieldValue('dates', [addDaysToDate(today, 1)]),
      };
    }
    return {
      label: t('postings.form.changeTimes', { range: formatTimeRange(range) }),
      onPress() {
        form.setFieldValue('end', range.end);
        form.setFieldValue('start', range.start);
      },
    };
  }

  return (
    <Notice
      tone="warning"
      icon="clock"
      message={t('postings.form.tooSoon', { start })}
      action={buildCorrection()}
    />
  );
}
