import type { ActualHours, ShiftOutcome } from '@inlay/core/rules/shift-outcomes';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/Layout';
import type { SchemaForm } from '@/hooks/useSchemaForm';

export interface OutcomeFormValues {
  status: ShiftOutcome['status'];
  actualStart: string;
  actualEnd: string;
  breakMinutes: string;
  cancelReason: string;
}

export function toFormValues(
  hours: ActualHours,
  status: ShiftOutcome['status'] = 'completed',
  cancelReason: string | null = null,
): OutcomeFormValues {
  return {
    status,
    actualStart: hours.actualStart,
    actualEnd: hours.actualEnd,
    breakMinutes: String(hours.breakMinutes),
    cancelReason: cancelReason ?? '',
  };
}

export function HoursFields({ form }: { form: SchemaForm<OutcomeFormValues> }) {
  const { t } = useTranslation();
  return (
    <>
      <Row align="flex-start" gap="md">
        <Column fill>
          <form.AppField name="actualStart">
            {(field) => <field.Time label={t('common.start')} />}
          </form.AppField>
        </Column>
        <Column fill>
          <form.AppField name="actualEnd">
            {(field) => <field.Time label={t('common.end')} />}
          </form.AppField>
        </Column>
      </Row>
      <form.AppField name="breakMinutes">
        {(field) => (
          <field.Text
            label={t('common.break')}
            unit={t('common.units.minutes')}
            inputMode="numeric"
            selectTextOnFocus
          />
        )}
      </form.AppField>
    </>
  );
}
