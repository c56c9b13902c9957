import { useTranslation } from 'react-i18next';
import { ClinicForm } from '@/components/profile/ClinicForm';
import { WorkerProfileForm } from '@/components/profile/WorkerProfileForm';
import { ScrollContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useMe } from '@/hooks/useMe';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { role } = useMe().user;
  const ProfileForm = role === 'worker' ? WorkerProfileForm : ClinicForm;

  return (
    <StackScreen title={t(`profile.edit.${role}`)}>
      <ScrollContent>
        <ProfileForm
          submitLabel={t('common.save')}
          onSaved={() => closeScreen(t('common.saved'))}
        />
      </ScrollContent>
    </StackScreen>
  );
}
