import type { Posting } from '@inlay/core/api/postings';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { DatesField } from '@/components/postings/form/DatesField';
import { LeadTimeNotice } from '@/components/postings/form/LeadTimeNotice';
import { MarketCard } from '@/components/postings/form/MarketCard';
import {
  DutiesField,
  PeriodFields,
  RoleField,
  WageField,
} from '@/components/postings/form/PostingFields';
import { InviteeSelector } from '@/components/postings/InviteeSelector';
import { ScrollContent } from '@/components/ScrollContent';
import { usePostingForm, type PostingDraft, type PostingFormApi } from '@/hooks/usePostingForm';
import { formatWage } from '@/utils/format';

function TemplateSummary({ template, onEdit }: { template: Posting; onEdit(): void }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Column fill gap="none">
          <AppText bold>{t(`common.qualifications.${template.role}`)}</AppText>
          <AppText variant="title" color="brand">
            {formatWage(template.wage)}
          </AppText>
        </Column>
        <Button
          isCompact
          variant="secondary"
          label={t('postings.form.changeTerms')}
          onPress={onEdit}
        />
      </Row>
      {template.duties !== '' && (
        <AppText variant="caption" color="secondary" numberOfLines={2}>
          {template.duties}
        </AppText>
      )}
    </Card>
  );
}

function InviteesCard({ form }: { form: PostingFormApi }) {
  const { t } = useTranslation();
  const role = useStore(form.store, (state) => state.values.role);
  return (
    <Card title={t('postings.invitations.title')}>
      <form.AppField name="inviteeIds">
        {(field) => (
          <InviteeSelector
            role={role}
            selectedIds={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.AppField>
    </Card>
  );
}

function PostButton({ form }: { form: PostingFormApi }) {
  const { t } = useTranslation();
  const dateCount = useStore(form.store, (state) => state.values.dates.length);
  const inviteeCount = useStore(form.store, (state) => state.values.inviteeIds.length);
  const postLabel =
    dateCount > 1 ? t('postings.postDates', { count: dateCount }) : t('postings.post');
  return (
    <form.AppForm>
      <form.SubmitButton
        label={inviteeCount > 0 ? t('postings.postAndInvite', { count: inviteeCount }) : postLabel}
      />
    </form.AppForm>
  );
}

interface NewPostingFormProps {
  /** An earlier posting to post again. Its terms start collapsed, so that only the date is asked. */
  template?: Posting;
  onSubmit(draft: PostingDraft): Promise<void>;
}

export function NewPostingForm({ template, onSubmit }: NewPostingFormProps) {
  const form = usePostingForm({ template, onSubmit });
  const [isEditingTerms, setIsEditingTerms] = useState(template === undefined);
  // After a refused submission the times are out of view, so their notice moves beside the button.
  const wasSubmitted = useStore(form.store, (state) => state.submissionAttempts > 0);
  return (
    <ScrollContent>
      {template && !isEditingTerms ? (
        <TemplateSummary template={template} onEdit={() => setIsEditingTerms(true)} />
      ) : (
        <RoleField form={form} />
      )}
      <form.AppField name="dates">
        {() => <DatesField isCollapsed={template !== undefined} />}
      </form.AppField>
      <PeriodFields form={form}>{!wasSubmitted && <LeadTimeNotice form={form} />}</PeriodFields>
      {isEditingTerms && <WageField form={form} />}
      <MarketCard form={form} />
      {isEditingTerms && <DutiesField form={form} />}
      <InviteesCard form={form} />
      {wasSubmitted && <LeadTimeNotice form={form} />}
      <PostButton form={form} />
    </ScrollContent>
  );
}
