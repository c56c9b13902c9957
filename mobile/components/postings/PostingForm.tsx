import { updatePostingEndpoint, type Posting } from '@inlay/core/api/postings';
import type { ParsedInput } from '@inlay/core/api/endpoint';
import { QUALIFICATIONS } from '@inlay/core/rules/enums';
import { MAX_DUTIES_LENGTH } from '@inlay/core/rules/postings';
import { addDaysToDate } from '@inlay/core/rules/time';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/Layout';
import { ScrollContent } from '@/components/ScrollContent';
import { useFormDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToday } from '@/store/clock';

export type PostingTerms = ParsedInput<typeof updatePostingEndpoint>['body'];

interface PostingFormProps {
  posting?: Posting;
  submitLabel: string;
  onSubmit(terms: PostingTerms): Promise<void>;
}

export function PostingForm({ posting, submitLabel, onSubmit }: PostingFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useSchemaForm({
    defaultValues: {
      role: posting?.role ?? 'hygienist',
      date: posting?.date ?? addDaysToDate(today, 1),
      start: posting?.start ?? '09:00',
      end: posting?.end ?? '13:00',
      breakMinutes: String(posting?.breakMinutes ?? 0),
      wage: String(posting?.wage ?? ''),
      headcount: String(posting?.headcount ?? 1),
      duties: posting?.duties ?? '',
    },
    schema: updatePostingEndpoint.body,
    onSubmit,
  });
  useFormDiscardGuard(form);

  return (
    <ScrollContent>
      <form.AppField name="role">
        {(field) => (
          <field.Choice
            label={t('postings.role')}
            options={QUALIFICATIONS.map((value) => ({
              value,
              label: t(`common.qualifications.${value}`),
            }))}
          />
        )}
      </form.AppField>
      <form.AppField name="date">
        {(field) => <field.Date label={t('postings.date')} />}
      </form.AppField>
      <Row align="flex-start" gap="md">
        <Column fill>
          <form.AppField name="start">
            {(field) => <field.Time label={t('common.start')} />}
          </form.AppField>
        </Column>
        <Column fill>
          <form.AppField name="end">
            {(field) => <field.Time label={t('common.end')} />}
          </form.AppField>
        </Column>
      </Row>
      <Row align="flex-start" gap="md">
        <Column fill>
          <form.AppField name="breakMinutes">
            {(field) => (
              <field.Text
                label={t('postings.break')}
                unit={t('postings.units.minutes')}
                inputMode="numeric"
              />
            )}
          </form.AppField>
        </Column>
        <Column fill>
          <form.AppField name="headcount">
            {(field) => (
              <field.Text
                label={t('postings.headcount')}
                unit={t('postings.units.people')}
                inputMode="numeric"
              />
            )}
          </form.AppField>
        </Column>
      </Row>
      <form.AppField name="wage">
        {(field) => (
          <field.Text
            label={t('postings.wage')}
            unit={t('postings.units.yen')}
            inputMode="numeric"
          />
        )}
      </form.AppField>
      <form.AppField name="duties">
        {(field) => (
          <field.Text
            multiline
            label={t('postings.duties')}
            placeholder={t('postings.dutiesPlaceholder')}
            characterLimit={MAX_DUTIES_LENGTH}
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={submitLabel} />
      </form.AppForm>
    </ScrollContent>
  );
}
