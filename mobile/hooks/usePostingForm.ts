import type { ParsedInput } from '@inlay/core/api/endpoint';
import { createPostingsEndpoint, type Posting } from '@inlay/core/api/postings';
import { describeIssue } from '@inlay/core/errors/field-errors';
import { getMinimumWage } from '@inlay/core/rules/minimum-wages';
import { findScheduleViolation } from '@inlay/core/rules/postings';
import { t } from 'i18next';
import { useFormDiscardGuard } from '@/hooks/useDiscardGuard';
import { useOwnClinic } from '@/hooks/useMe';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getNow } from '@/store/clock';
import { requestConfirmation } from '@/store/confirmation';
import { formatPrefecture, formatYen } from '@/utils/format';

export type PostingDraft = ParsedInput<typeof createPostingsEndpoint>['body'];

interface PostingFormOptions {
  /** The posting whose terms the form starts from. */
  template?: Posting;
  /** The date and start of the posting being edited, which stay valid however near they are. */
  savedSchedule?: Pick<Posting, 'date' | 'start'>;
  onSubmit(draft: PostingDraft): Promise<void>;
}

function buildFormSchema(savedSchedule: PostingFormOptions['savedSchedule']) {
  return createPostingsEndpoint.body.superRefine(({ dates, start }, context) => {
    for (const date of dates) {
      if (date === savedSchedule?.date && start === savedSchedule.start) continue;
      const code = findScheduleViolation({ date, start }, getNow());
      if (!code) continue;
      const field = code === 'start_too_soon' ? 'start' : 'dates';
      context.addIssue({ code: 'custom', ...describeIssue({ code }, `${code}: ${date}`, field) });
    }
  });
}

async function confirmWage(wage: number, prefecture: number): Promise<boolean> {
  const minimumWage = getMinimumWage(prefecture);
  if (wage >= minimumWage.yen) return true;
  return requestConfirmation({
    icon: 'alert-triangle',
    title: t('postings.form.belowMinimumTitle'),
    message: t('postings.form.belowMinimumMessage', {
      wage: formatYen(wage),
      minimum: formatYen(minimumWage.yen),
      prefecture: formatPrefecture(prefecture),
    }),
    confirmLabel: t('postings.form.belowMinimumConfirm'),
    isDestructive: true,
  });
}

export function usePostingForm({ template, savedSchedule, onSubmit }: PostingFormOptions) {
  const { prefecture } = useOwnClinic();
  const form = useSchemaForm({
    defaultValues: {
      role: template?.role ?? 'hygienist',
      dates: savedSchedule ? [savedSchedule.date] : [],
      start: template?.start ?? '09:00',
      end: template?.end ?? '13:00',
      breakMinutes: String(template?.breakMinutes ?? 0),
      wage: String(template?.wage ?? ''),
      headcount: String(template?.headcount ?? 1),
      duties: template?.duties ?? '',
      inviteeIds: [] as string[],
    },
    schema: buildFormSchema(savedSchedule),
    async onSubmit(draft) {
      if (await confirmWage(draft.wage, prefecture)) await onSubmit(draft);
    },
  });
  useFormDiscardGuard(form);
  return form;
}

export type PostingFormApi = ReturnType<typeof usePostingForm>;
