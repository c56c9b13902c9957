import { parseInteger } from '@inlay/core/input/numbers';
import { getLegalBreakMinutes, isBreakLegal } from '@inlay/core/rules/breaks';
import { getMinimumWage } from '@inlay/core/rules/minimum-wages';
import { MAX_DUTIES_LENGTH } from '@inlay/core/rules/postings';
import { useStore } from '@tanstack/react-form';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useOwnClinic } from '@/hooks/useMe';
import type { PostingFormApi } from '@/hooks/usePostingForm';
import { formatDate, formatPrefecture, formatYen, listQualificationOptions } from '@/utils/format';

interface FormProps {
  form: PostingFormApi;
}

export function RoleField({ form }: FormProps) {
  const { t } = useTranslation();

  return (
    <form.AppField name="role" listeners={{ onChange: () => form.setFieldValue('inviteeIds', []) }}>
      {(field) => <field.Choice label={t('postings.role')} options={listQualificationOptions()} />}
    </form.AppField>
  );
}

function LegalBreakNotice({ form }: FormProps) {
  const { t } = useTranslation();
  const values = useStore(form.store, (state) => state.values);
  const minutes = getLegalBreakMinutes(values);
  if (minutes === 0) return null;
  const isLegal = isBreakLegal({ ...values, breakMinutes: parseInteger(values.breakMinutes) ?? 0 });
  return (
    <Notice
      tone={isLegal ? 'neutral' : 'warning'}
      message={t('postings.form.legalBreak', { minutes })}
    />
  );
}

/** The start, end, break and headcount. `children` appears under the start and end. */
export function PeriodFields({ form, children }: PropsWithChildren<FormProps>) {
  const { t } = useTranslation();
  const [hasCustomInitialBreak] = useState(
    () => form.state.values.breakMinutes !== String(getLegalBreakMinutes(form.state.values)),
  );

  /** The break follows the times until the clinic has chosen its own. */
  function fillLegalBreak() {
    if (hasCustomInitialBreak || form.getFieldMeta('breakMinutes')?.isDirty) return;
    const breakMinutes = String(getLegalBreakMinutes(form.state.values));
    form.setFieldValue('breakMinutes', breakMinutes, { dontUpdateMeta: true });
  }

  return (
    <>
      <Row align="flex-start" gap="md">
        {(['start', 'end'] as const).map((name) => (
          <Column fill key={name}>
            <form.AppField name={name} listeners={{ onChange: fillLegalBreak }}>
              {(field) => <field.Time label={t(`common.${name}`)} />}
            </form.AppField>
          </Column>
        ))}
      </Row>
      {children}
      <Row align="flex-start" gap="md">
        <Column fill>
          <form.AppField name="breakMinutes">
            {(field) => (
              <field.Text
                label={t('common.break')}
                unit={t('common.units.minutes')}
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
                unit={t('common.units.people')}
                inputMode="numeric"
              />
            )}
          </form.AppField>
        </Column>
      </Row>
      <LegalBreakNotice form={form} />
    </>
  );
}

export function WageField({ form }: FormProps) {
  const { t } = useTranslation();
  const { prefecture } = useOwnClinic();
  const { yen, effectiveFrom } = getMinimumWage(prefecture);
  const hint = t('postings.form.minimumWage', {
    prefecture: formatPrefecture(prefecture),
    minimum: formatYen(yen),
    month: formatDate(effectiveFrom, 'month'),
  });
  return (
    <form.AppField name="wage">
      {(field) => (
        <field.Text
          label={t('common.wage')}
          hint={hint}
          unit={t('common.units.yen')}
          inputMode="numeric"
        />
      )}
    </form.AppField>
  );
}

export function DutiesField({ form }: FormProps) {
  const { t } = useTranslation();
  return (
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
  );
}
