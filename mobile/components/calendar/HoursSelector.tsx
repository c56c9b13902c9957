import { availableDayField } from '@inlay/core/api/calendar';
import type { AvailableDay } from '@inlay/core/rules/matching';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/Layout';
import { Segments } from '@/components/Segments';
import { Sheet } from '@/components/Sheet';
import { useAvailabilityActions } from '@/hooks/useAvailabilityActions';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getHoursName, HOUR_PRESETS, type Hours, type HoursName } from '@/utils/availability';

const HOURS_NAMES: HoursName[] = ['allDay', 'morning', 'afternoon', 'custom'];
const DEFAULT_CUSTOM_HOURS = { start: '09:00', end: '17:00' };

interface HoursSheetProps {
  day: AvailableDay;
  onSubmit(hours: Hours): void;
  onClose(): void;
}

function HoursSheet({ day, onSubmit, onClose }: HoursSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    defaultValues: getHoursName(day) === 'custom' ? day : { ...day, ...DEFAULT_CUSTOM_HOURS },
    schema: availableDayField,
    onSubmit({ start, end }) {
      onSubmit({ start, end });
      onClose();
    },
  });
  return (
    <Sheet title={t('calendar.chooseHours')} onClose={onClose}>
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
      <form.AppForm>
        <form.SubmitButton label={t('common.save')} />
      </form.AppForm>
    </Sheet>
  );
}

/** Narrows one marked day, or a set of them, to part of the day. */
export function HoursSelector({ days }: { days: AvailableDay[] }) {
  const { t } = useTranslation();
  const { markDays } = useAvailabilityActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [firstDay] = days;
  if (!firstDay) return null;

  const hasUniformHours = days.every(
    (day) => day.start === firstDay.start && day.end === firstDay.end,
  );
  const setHours = (hours: Hours) => markDays(days.map((day) => ({ ...day, ...hours })));

  return (
    <>
      <Segments
        options={HOURS_NAMES.map((name) => ({ value: name, label: t(`calendar.hours.${name}`) }))}
        value={hasUniformHours ? getHoursName(firstDay) : null}
        onChange={(name) =>
          name === 'custom' ? setIsSheetOpen(true) : setHours(HOUR_PRESETS[name])
        }
      />
      {isSheetOpen && (
        <HoursSheet day={firstDay} onSubmit={setHours} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
