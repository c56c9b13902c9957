import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ClinicForm } from '@/components/profile/ClinicForm';
import { WorkerProfileForm } from '@/components/profile/WorkerProfileForm';
import { ScrollContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { useMe } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignIn';

export function ProfileSetupScreen({ navigation }: ScreenProps<'ProfileSetup'>) {
  const { t } = useTranslation();
  const { role } = useMe().user;
  const signOut = useSignOut();
  const ProfileForm = role === 'worker' ? WorkerProfileForm : ClinicForm;
  return (
    <StackScreen title={t(`profile.setupTitle.${role}`)}>
      <ScrollContent>
        <Notice message={t(`profile.setupIntro.${role}`)} />
        <ProfileForm submitLabel={t('profile.getStarted')} />
        <Button
          variant="text"
          label={t('common.signOut')}
          isLoading={signOut.isPending}
          onPress={signOut.mutate}
        />
        <Button
          variant="text"
          label={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ScrollContent>
    </StackScreen>
  );
}
