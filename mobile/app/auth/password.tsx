import { signInEndpoint } from '@inlay/core/api/auth';
import { formatPhone } from '@inlay/core/input/phone';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSignIn } from '@/hooks/useSignIn';

const passwordSchema = signInEndpoint.body.pick({ password: true });

export function PasswordScreen({ route }: ScreenProps<'Password'>) {
  const { t } = useTranslation();
  const { ticket, phone } = route.params;
  const signIn = useSignIn();
  const form = useSchemaForm({
    defaultValues: { password: '' },
    schema: passwordSchema,
    onSubmit: ({ password }) => signIn.mutateAsync({ ticket, password }),
  });

  return (
    <AuthScreen
      title={t('auth.passwordTitle')}
      intro={t('auth.passwordIntro', { phone: formatPhone(phone) })}
    >
      <form.AppField name="password">
        {(field) => (
          <field.Password
            autoFocus
            label={t('auth.password')}
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={t('auth.signIn')} />
      </form.AppForm>
    </AuthScreen>
  );
}
