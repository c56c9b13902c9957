import { coordinatesField } from '@inlay/core/api/fields';
import { clinicDetailsShape } from '@inlay/core/api/profiles';
import type { Coordinates } from '@inlay/core/rules/geo';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CurrentLocationButton } from '@/components/area/CurrentLocationButton';
import { useMe, useSaveClinic } from '@/hooks/useMe';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const clinicFormSchema = z.object({ ...clinicDetailsShape, coordinates: coordinatesField });

function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat}, ${lng}`;
}

export function ClinicForm({ submitLabel }: { submitLabel: string }) {
  const { t } = useTranslation();
  const { clinic } = useMe();
  const saveClinic = useSaveClinic();
  const form = useSchemaForm({
    defaultValues: {
      name: clinic?.name ?? '',
      prefecture: clinic?.prefecture ?? null,
      addressText: clinic?.addressText ?? '',
      coordinates: clinic ? formatCoordinates(clinic) : '',
    },
    schema: clinicFormSchema,
    onSubmit: ({ coordinates, ...details }) =>
      saveClinic.mutateAsync({ ...details, ...coordinates }),
  });

  return (
    <>
      <form.AppField name="name">
        {(field) => <field.Text label={t('profile.clinicName')} />}
      </form.AppField>
      <form.AppField name="prefecture">
        {(field) => <field.Prefecture label={t('profile.prefecture')} />}
      </form.AppField>
      <form.AppField name="addressText">
        {(field) => (
          <field.Text
            label={t('profile.address')}
            hint={t('profile.addressHint')}
            autoComplete="street-address"
          />
        )}
      </form.AppField>
      <form.AppField name="coordinates">
        {(field) => (
          <field.Text
            label={t('profile.coordinates')}
            hint={t('profile.coordinatesHint')}
            placeholder="35.681, 139.767"
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
          />
        )}
      </form.AppField>
      <CurrentLocationButton
        onLocated={(coordinates) =>
          form.setFieldValue('coordinates', formatCoordinates(coordinates))
        }
      />
      <form.AppForm>
        <form.SubmitButton label={submitLabel} />
      </form.AppForm>
    </>
  );
}
