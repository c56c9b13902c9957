import { saveProfileEndpoint } from '@inlay/core/api/profiles';
import { getVerificationStage } from '@inlay/core/rules/verification';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { WorkerLocationField } from '@/components/area/WorkerLocationField';
import { confirmReverification } from '@/components/profile/confirmReverification';
import { useFormDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMe, useSaveProfile } from '@/hooks/useMe';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { listQualificationOptions } from '@/utils/format';

const DEFAULT_RADIUS_KM = 10;

interface WorkerProfileFormProps {
  submitLabel: string;
  onSaved?(): void;
}

export function WorkerProfileForm({ submitLabel, onSaved }: WorkerProfileFormProps) {
  const { t } = useTranslation();
  const { profile } = useMe();
  const saveProfile = useSaveProfile();
  const form = useSchemaForm({
    defaultValues: {
      displayName: profile?.displayName ?? '',
      qualification: profile?.qualification ?? null,
      desiredWage: String(profile?.desiredWage ?? ''),
      homePrefecture: profile?.homePrefecture ?? null,
      radiusKm: String(profile?.radiusKm ?? DEFAULT_RADIUS_KM),
      lat: profile?.lat ?? null,
      lng: profile?.lng ?? null,
    },
    schema: saveProfileEndpoint.body,
    async onSubmit(body) {
      const resetsVerification =
        profile !== null &&
        profile.qualification !== body.qualification &&
        getVerificationStage(profile) !== 'not_sent';
      if (resetsVerification && !(await confirmReverification('qualification'))) return;
      await saveProfile.mutateAsync(body);
      onSaved?.();
    },
  });
  useFormDiscardGuard(form);
  const hasLocation = useStore(form.store, (state) => state.values.lat !== null);
  const homePrefecture = useStore(form.store, (state) => state.values.homePrefecture);

  return (
    <>
      <form.AppField name="displayName">
        {(field) => <field.Text label={t('profile.displayName')} autoComplete="name" />}
      </form.AppField>
      <form.AppField name="qualification">
        {(field) => (
          <field.Choice label={t('profile.qualification')} options={listQualificationOptions()} />
        )}
      </form.AppField>
      <form.AppField name="desiredWage">
        {(field) => (
          <field.Text
            label={t('profile.desiredWage')}
            unit={t('common.units.yen')}
            inputMode="numeric"
          />
        )}
      </form.AppField>
      <form.AppField name="homePrefecture">
        {(field) => <field.Prefecture label={t('profile.homePrefecture')} />}
      </form.AppField>
      <WorkerLocationField
        hasLocation={hasLocation}
        homePrefecture={homePrefecture}
        onChange={(coordinates) => {
          form.setFieldValue('lat', coordinates?.lat ?? null);
          form.setFieldValue('lng', coordinates?.lng ?? null);
        }}
      />
      <form.AppField name="radiusKm">
        {(field) => <field.Text label={t('calendar.area.radius')} unit="km" inputMode="numeric" />}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={submitLabel} />
      </form.AppForm>
    </>
  );
}
