import { saveAreaEndpoint } from '@inlay/core/api/profiles';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { WorkerLocationField } from '@/components/area/WorkerLocationField';
import { Sheet } from '@/components/Sheet';
import { useSaveArea, useWorkerProfile } from '@/hooks/useMe';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const COMMON_RADII_KM = [3, 5, 10, 20, 30, 50, 100];

export function AreaSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { lat, lng, radiusKm, selectedPrefecture, homePrefecture } = useWorkerProfile();
  const saveArea = useSaveArea();
  const form = useSchemaForm({
    defaultValues: { lat, lng, radiusKm, selectedPrefecture },
    schema: saveAreaEndpoint.body,
    async onSubmit(area) {
      await saveArea.mutateAsync(area);
      onClose();
    },
  });
  const hasLocation = useStore(form.store, (state) => state.values.lat !== null);
  const radii = [...new Set([...COMMON_RADII_KM, radiusKm])].sort(
    (first, second) => first - second,
  );

  return (
    <Sheet title={t('calendar.area.title')} onClose={onClose}>
      <WorkerLocationField
        hasLocation={hasLocation}
        homePrefecture={homePrefecture}
        onChange={(coordinates) => {
          form.setFieldValue('lat', coordinates?.lat ?? null);
          form.setFieldValue('lng', coordinates?.lng ?? null);
        }}
      />
      {hasLocation && (
        <form.AppField name="radiusKm">
          {(field) => (
            <field.Choice
              label={t('calendar.area.radius')}
              options={radii.map((value) => ({ value, label: `${value} km` }))}
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="selectedPrefecture">
        {(field) => (
          <field.Prefecture
            label={t('calendar.area.awayPrefecture')}
            hint={t('calendar.area.awayHint')}
            emptyLabel={t('common.none')}
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={t('common.save')} />
      </form.AppForm>
    </Sheet>
  );
}
