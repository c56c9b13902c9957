import type { FieldError, FieldErrors } from '@inlay/core/errors/field-errors';
import { createFormHookContexts, useStore, type AnyFormApi } from '@tanstack/react-form';
import { getFieldErrorMessage, RequestError } from '@/utils/requestError';

export const { fieldContext, formContext, useFieldContext, useFormContext } =
  createFormHookContexts();

/** Shows an error on `dates.0` beside the field `dates`. */
export function groupByTopLevelField(fieldErrors: FieldErrors): FieldErrors {
  return Object.fromEntries(
    Object.entries(fieldErrors).map(([path, error]) => [path.split('.')[0], error]),
  );
}

/** `handleSubmit` would start a second submission while one is running. */
export function submitForm(form: Pick<AnyFormApi, 'store' | 'handleSubmit'>): void {
  if (!form.store.state.isSubmitting) void form.handleSubmit();
}

/** The form clears its `onServer` error on the next change or submission. */
export function setSubmitError(form: AnyFormApi, submitError: unknown): void {
  form.setErrorMap({ onServer: { submitError } });
}

export function useSubmitError(form: Pick<AnyFormApi, 'store'>): unknown {
  return useStore(form.store, (state) => state.errorMap.onServer?.submitError);
}

/** Returns the props that bind an input to the enclosing `form.AppField`. */
export function useFieldBinding<Value>() {
  const field = useFieldContext<Value>();
  const value = useStore(field.store, (state) => state.value);
  const validationError = useStore(
    field.store,
    (state) => state.meta.errors[0] as FieldError | undefined,
  );
  const submitError = useSubmitError(field.form);
  const serverErrors =
    submitError instanceof RequestError ? groupByTopLevelField(submitError.fields) : {};
  const error = validationError ?? serverErrors[field.name];
  return {
    value,
    onChange: (nextValue: Value) => field.handleChange(nextValue),
    error: error && getFieldErrorMessage(error),
  };
}
