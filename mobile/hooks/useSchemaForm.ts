import { toFieldErrors, validateInput } from '@inlay/core/errors/field-errors';
import { createFormHook, revalidateLogic } from '@tanstack/react-form';
import { useEffect, useRef } from 'react';
import type { z } from 'zod';
import {
  FormChoice,
  FormCode,
  FormPassword,
  FormPhone,
  FormPrefecture,
  FormText,
  FormTime,
} from '@/components/form/FormFields';
import {
  fieldContext,
  formContext,
  groupByTopLevelField,
  setSubmitError,
} from '@/components/form/formState';
import { SubmitButton } from '@/components/form/SubmitButton';
import { showSaveFailure } from '@/utils/errorToasts';

const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    Text: FormText,
    Phone: FormPhone,
    Password: FormPassword,
    Code: FormCode,
    Choice: FormChoice,
    Prefecture: FormPrefecture,

    Time: FormTime,
  },
  formComponents: { SubmitButton },
});

interface SchemaFormOptions<Values, Output> {
  defaultValues: Values;
  /** The schema from core/ that the server also applies. */
  schema: z.ZodType<Output>;
  /** Receives the normalized values. If it rejects, the form shows why and keeps the input. */
  onSubmit(output: Output): Promise<unknown> | void;
}

/** A form that validates on submit and then on each change. Text is never rewritten while it is typed. */
export function useSchemaForm<Values, Output>({
  defaultValues,
  schema,
  onSubmit,
}: SchemaFormOptions<Values, Output>) {
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useAppForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic({ value }) {
        const result = validateInput(schema, value);
        return result.success
          ? undefined
          : { fields: groupByTopLevelField(toFieldErrors(result.error)) };
      },
    },
    async onSubmit({ value, formApi }) {
      try {
        await onSubmit(schema.parse(value));
      } catch (error) {
        if (isMountedRef.current) setSubmitError(formApi, error);
        else showSaveFailure(error);
      }
    },
  });
}

export type SchemaForm<Values> = ReturnType<typeof useSchemaForm<Values, unknown>>;
