import { signUpSchema } from '@inlay/core/api/auth';
import type { UserRole } from '@inlay/core/rules/enums';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { RoleField } from '@/components/auth/RoleField';
import { TermsConsent } from '@/components/auth/TermsConsent';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSignIn } from '@/hooks/useSignIn';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const form = useSchemaForm({
    defaultValues: { role: null as UserRole | null, password: '' },
    schema: signUpSchema,
    onSubmit: (account) => signIn.mutateAsync({ ...account, ticket: route.params.ticket }),
  });

  return (
    <AuthScreen title={t('auth.signUpTitle')}>
      <form.AppField name="role">{() => <RoleField />}</form.AppField>
      <form.AppField name="password">
        {(field) => <field.Password isNew label={t('auth.password')} />}
      </form.AppField>
      <TermsConsent />
      <form.AppForm>
        <form.SubmitButton label={t('auth.signUp')} />
      </form.AppForm>
    </AuthScreen>
  );
}
