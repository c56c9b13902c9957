import type { ParsedInput } from '@inlay/core/api/endpoint';
import type { Posting, updatePostingEndpoint } from '@inlay/core/api/postings';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/DateTimeFields';
import { useFieldBinding } from '@/components/form/formState';
import { MarketCard } from '@/components/postings/form/MarketCard';
import {
  DutiesField,
  PeriodFields,
  RoleField,
  WageField,
} from '@/components/postings/form/PostingFields';
import { ScrollContent } from '@/components/ScrollContent';
import { usePostingForm } from '@/hooks/usePostingForm';

export type PostingTerms = ParsedInput<typeof updatePostingEndpoint>['body'];

function SingleDateField() {
  const { t } = useTranslation();
  const { value, onChange, error } = useFieldBinding<[string]>();
  return (
    <DateField
      label={t('postings.date')}
      value={value[0]}
      error={error}
      onChange={(date) => onChange([date])}
    />
  );
}

interface EditPostingFormProps {
  posting: Posting;

  onSubmit(terms: PostingTerms): Promise<void>;
}

export function EditPostingForm({ posting, onSubmit }: EditPostingFormProps) {
  const { t } = useTranslation();
  const form = usePostingForm({
    template: posting,
    savedSchedule: posting,
    onSubmit: ({ dates: [date = posting.date], ...terms }) => onSubmit({ ...terms, date }),
  });
  return (
    <ScrollContent>
      <RoleField form={form} />
      <form.AppField name="dates">{() => <SingleDateField />}</form.AppField>
      <PeriodFields form={form} />
      <WageField form={form} />
      <MarketCard form={form} />
      <DutiesField form={form} />
      <form.AppForm>
        <form.SubmitButton label={t('common.save')} />
      </form.AppForm>
    </ScrollContent>
  );
}
