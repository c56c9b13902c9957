import { resetPasswordEndpoint } from '@inlay/core/api/auth';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { RecoveryCodeSource } from '@/components/auth/RecoveryCodeSource';
import { Divider } from '@/components/Card';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useResetPassword } from '@/hooks/useSignIn';

const resetSchema = resetPasswordEndpoint.body.pick({ code: true, newPassword: true });

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const { ticket, maskedEmail } = route.params;
  const resetPassword = useResetPassword();
  const form = useSchemaForm({
    defaultValues: { code: '', newPassword: '' },
    schema: resetSchema,
    onSubmit: (values) => resetPassword.mutateAsync({ ...values, ticket }),
  });

  return (
    <AuthScreen title={t('auth.reset.title')} intro={t('auth.reset.intro')}>
      <RecoveryCodeSource ticket={ticket} maskedEmail={maskedEmail} />
      <Divider />
      <form.AppField name="code">
        {(field) => <field.Code label={t('auth.reset.code')} />}
      </form.AppField>
      <form.AppField name="newPassword">
        {(field) => <field.Password isNew label={t('auth.newPassword')} />}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={t('auth.reset.submit')} />
      </form.AppForm>
    </AuthScreen>
  );
}
