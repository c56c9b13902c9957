import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/Button';
import {
  groupByTopLevelField,
  submitForm,
  useFormContext,
  useSubmitError,
} from '@/components/form/formState';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { getErrorMessage, RequestError } from '@/utils/requestError';

/** Submits the enclosing `form.AppForm`, and says above itself why a submission failed. */
export function SubmitButton(props: Omit<ButtonProps, 'onPress' | 'isLoading'>) {
  const { t } = useTranslation();
  const form = useFormContext();
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const isFieldsValid = useStore(form.store, (state) => state.isFieldsValid);
  const submitError = useSubmitError(form);

  const fieldNames = Object.keys(form.state.values);
  const serverErrors =
    submitError instanceof RequestError ? groupByTopLevelField(submitError.fields) : {};
  const hasFieldError = !isFieldsValid || fieldNames.some((name) => name in serverErrors);
  // In a longer form the field with the error can be scrolled out of view.
  const isLongForm = fieldNames.length > 3;

  return (
    <Column gap="md">
      {hasFieldError && isLongForm && <Notice tone="error" message={t('errors.invalid_input')} />}
      {!hasFieldError && submitError !== undefined && (
        <Notice tone="error" message={getErrorMessage(submitError)} />
      )}
      <Button
        needsConnection
        {...props}
        isLoading={isSubmitting}
        onPress={() => submitForm(form)}
      />
    </Column>
  );
}
