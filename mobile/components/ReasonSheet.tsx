import { reasonField } from '@inlay/core/api/fields';
import { MAX_REASON_LENGTH } from '@inlay/core/rules/postings';
import { useStore } from '@tanstack/react-form';
import type { PropsWithChildren } from 'react';
import { z } from 'zod';
import { Sheet } from '@/components/Sheet';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const reasonSchema = z.object({ reason: reasonField });

interface ReasonSheetProps {
  title: string;
  fieldLabel: string;
  submitLabel: string;
  isDestructive?: boolean;
  onSubmit(reason: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for a required reason or note. `children` appears above the input. */
export function ReasonSheet({
  title,
  fieldLabel,
  submitLabel,
  isDestructive,
  onSubmit,
  onClose,
  children,
}: PropsWithChildren<ReasonSheetProps>) {
  const form = useSchemaForm({
    defaultValues: { reason: '' },
    schema: reasonSchema,
    async onSubmit({ reason }) {
      await onSubmit(reason);
      onClose();
    },
  });
  const hasUnsavedInput = useStore(form.store, (state) => !state.isDefaultValue);
  return (
    <Sheet title={title} hasUnsavedInput={hasUnsavedInput} onClose={onClose}>
      {children}
      <form.AppField name="reason">
        {(field) => <field.Text multiline label={fieldLabel} characterLimit={MAX_REASON_LENGTH} />}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton variant={isDestructive ? 'danger' : 'primary'} label={submitLabel} />
      </form.AppForm>
    </Sheet>
  );
}
