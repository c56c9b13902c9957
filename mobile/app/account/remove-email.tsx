import { removeEmailEndpoint } from '@inlay/core/api/account';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { StepCard } from '@/components/account/StepCard';
import { Notice } from '@/components/Notice';
import { ScrollContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { useRemoveEmail } from '@/hooks/useAccount';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';

export function RemoveEmailScreen({ route }: ScreenProps<'RemoveEmail'>) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const removeEmail = useRemoveEmail();
  const form = useSchemaForm({
    defaultValues: { currentPassword: '' },
    schema: removeEmailEndpoint.body,
    async onSubmit(values) {
      await removeEmail.mutateAsync(values);
      closeScreen(t('account.email.removed'));
    },
  });

  return (
    <StackScreen title={t('account.email.remove')}>
      <ScrollContent>
        <StepCard
          icon="shield"
          title={t('account.identityStep')}
          intro={t('account.email.removeIntro', { email: route.params.email })}
        >
          <form.AppField name="currentPassword">
            {(field) => <field.Password label={t('auth.currentPassword')} />}
          </form.AppField>
          <form.AppForm>
            <form.SubmitButton variant="danger" label={t('account.email.removeSubmit')} />
          </form.AppForm>
        </StepCard>
        <Notice tone="warning" message={t('account.email.removeWarning')} />
      </ScrollContent>
    </StackScreen>
  );
}
