import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { ClinicForm } from '@/components/profile/ClinicForm';
import { WorkerProfileForm } from '@/components/profile/WorkerProfileForm';
import { ScrollContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { useMe } from '@/hooks/useMe';
import { showToast } from '@/store/toast';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const { role } = useMe().user;
  const ProfileForm = role === 'worker' ? WorkerProfileForm : ClinicForm;

  function closeScreen() {
    showToast({ message: t('common.saved') });
    navigation.goBack();
  }

  return (
    <StackScreen title={t(`profile.edit.${role}`)}>
      <ScrollContent>
        <ProfileForm submitLabel={t('common.save')} onSaved={closeScreen} />
      </ScrollContent>
    </StackScreen>
  );
}
