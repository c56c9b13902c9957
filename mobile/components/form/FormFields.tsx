import type { ComponentProps } from 'react';
import { ChoiceField, type ChoiceFieldProps } from '@/components/form/ChoiceField';
import { CodeField } from '@/components/form/CodeField';
import { TimeField } from '@/components/form/DateTimeFields';
import { useFieldBinding } from '@/components/form/formState';
import { PasswordField } from '@/components/form/PasswordField';
import { PrefectureField } from '@/components/form/PrefectureField';
import { TextField, type TextFieldProps } from '@/components/form/TextField';

// The kit's inputs bound to a form. Screens use them as `<field.Text />` inside `form.AppField`.

type UnboundProps<Props> = Omit<Props, 'value' | 'onChange' | 'error'>;

export function FormText(props: UnboundProps<TextFieldProps>) {
  return <TextField {...props} {...useFieldBinding<string>()} />;
}

export function FormPhone(props: UnboundProps<TextFieldProps>) {
  return <FormText placeholder="090-1234-5678" inputMode="tel" autoComplete="tel" {...props} />;
}

export function FormPassword(props: UnboundProps<ComponentProps<typeof PasswordField>>) {
  return <PasswordField {...props} {...useFieldBinding<string>()} />;
}

export function FormCode(props: UnboundProps<ComponentProps<typeof CodeField>>) {
  return <CodeField {...props} {...useFieldBinding<string>()} />;
}

export function FormChoice<Value extends string | number>(
  props: UnboundProps<ChoiceFieldProps<Value>>,
) {
  return <ChoiceField {...props} {...useFieldBinding<Value | null>()} />;
}

export function FormPrefecture(props: UnboundProps<ComponentProps<typeof PrefectureField>>) {
  return <PrefectureField {...props} {...useFieldBinding<number | null>()} />;
}

export function FormTime(props: UnboundProps<ComponentProps<typeof TimeField>>) {
  return <TimeField {...props} {...useFieldBinding<string>()} />;
}
