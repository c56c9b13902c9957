import {
  legalNameField,
  licenceNumberField,
  type Verification,
} from '@inlay/core/api/verification';
import { getDocumentType } from '@inlay/core/rules/verification';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Notice } from '@/components/Notice';
import { confirmReverification } from '@/components/profile/confirmReverification';
import { DocumentImageField } from '@/components/profile/DocumentImageField';
import type { PickedImage } from '@/device/imagePicker';
import { useFormDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmitVerification, useWorkerProfile } from '@/hooks/useMe';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const pickedImageSchema = z.object({ base64: z.string() });

interface VerificationFormProps {
  verification: Verification;
  onSent(): void;
}

export function VerificationForm({ verification, onSent }: VerificationFormProps) {
  const { t } = useTranslation();
  const profile = useWorkerProfile();
  const submitVerification = useSubmitVerification();
  const documentType = getDocumentType(profile.qualification);
  const needsLicenceNumber = documentType === 'licence';
  const form = useSchemaForm({
    defaultValues: {
      legalName: verification.legalName ?? '',
      licenceNumber: needsLicenceNumber ? (verification.licenceNumber ?? '') : null,
      image: null as PickedImage | null,
    },
    schema: z.object({
      legalName: legalNameField,
      licenceNumber: licenceNumberField.nullable(),
      image: verification.licenceImageId ? pickedImageSchema.nullable() : pickedImageSchema,
    }),
    async onSubmit({ image, ...details }) {
      if (profile.verified === 'approved' && !(await confirmReverification('document'))) return;
      await submitVerification.mutateAsync({ ...details, image: image?.base64 });
      onSent();
    },
  });
  useFormDiscardGuard(form);

  return (
    <>
      <form.AppField name="legalName">
        {(field) => (
          <field.Text
            label={t('profile.verification.legalName')}
            hint={t('profile.verification.legalNameHint')}
            autoComplete="name"
          />
        )}
      </form.AppField>
      {needsLicenceNumber && (
        <form.AppField name="licenceNumber">
          {(field) => (
            <field.Text
              label={t('profile.verification.licenceNumber')}
              keyboardType="numbers-and-punctuation"
              autoCorrect={false}
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="image">
        {() => (
          <DocumentImageField
            label={t(`profile.verification.imageLabels.${documentType}`)}
            hint={t(`profile.verification.imageHints.${documentType}`)}
            storedImageId={verification.licenceImageId}
          />
        )}
      </form.AppField>
      <Notice icon="lock" message={t('profile.verification.privacy')} />
      <form.AppForm>
        <form.SubmitButton label={t('profile.verification.submit')} />
      </form.AppForm>
    </>
  );
}
