import { coordinatesField } from '@inlay/core/api/fields';
import { clinicDetailsShape } from '@inlay/core/api/profiles';
import type { Coordinates } from '@inlay/core/rules/geo';
import { hasVerifiedDetailChanged } from '@inlay/core/rules/verification';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CurrentLocationButton } from '@/components/area/CurrentLocationButton';
import { confirmReverification } from '@/components/profile/confirmReverification';
import { useFormDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMe, useSaveClinic } from '@/hooks/useMe';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const clinicFormSchema = z.object({ ...clinicDetailsShape, coordinates: coordinatesField });

function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat}, ${lng}`;
}

interface ClinicFormProps {
  submitLabel: string;
  onSaved?(): void;
}

export function ClinicForm({ submitLabel, onSaved }: ClinicFormProps) {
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
    async onSubmit({ coordinates, ...details }) {
      const body = { ...details, ...coordinates };
      const losesApproval =
        clinic?.verified === 'approved' && hasVerifiedDetailChanged(clinic, body);
      if (losesApproval && !(await confirmReverification('clinic'))) return;
      await saveClinic.mutateAsync(body);
      onSaved?.();
    },
  });
  useFormDiscardGuard(form);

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
