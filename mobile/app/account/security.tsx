import type { SecurityOverview } from '@inlay/core/api/account';
import { formatPhone } from '@inlay/core/input/phone';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { SettingsSection } from '@/components/account/SettingsSection';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { useEndOtherSessions, useSecurity } from '@/hooks/useAccount';
import { useMe } from '@/hooks/useMe';
import { requestConfirmation } from '@/store/confirmation';
import { showToast } from '@/store/toast';

function EmailSection({ email, isMailAvailable }: SecurityOverview) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!isMailAvailable) return null;
  return (
    <SettingsSection title={t('account.security.recovery')}>
      <ListRow
        icon="mail"
        tone={email ? 'success' : 'warning'}
        title={t(email ? 'account.email.change' : 'account.email.add')}
        subtitle={email ?? t('account.email.benefit')}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
      {email !== null && (
        <ListRow
          icon="trash-2"
          tone="neutral"
          title={t('account.email.remove')}
          onPress={() => navigation.navigate('RemoveEmail', { email })}
        />
      )}
    </SettingsSection>
  );
}

function OtherPhonesSection({ otherSessionCount }: SecurityOverview) {
  const { t } = useTranslation();
  const endOtherSessions = useEndOtherSessions();

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      icon: 'log-out',
      title: t('account.otherPhones.confirmTitle'),
      message: t('account.otherPhones.confirmMessage'),
      confirmLabel: t('common.signOut'),
    });
    if (!isConfirmed) return;
    endOtherSessions.mutate(undefined, {
      onSuccess: () => showToast({ message: t('account.otherPhones.done') }),
    });
  }

  return (
    <SettingsSection title={t('account.otherPhones.title')}>
      <Card>
        <AppText variant="label">
          {otherSessionCount === 0
            ? t('account.otherPhones.none')
            : t('account.otherPhones.count', { count: otherSessionCount })}
        </AppText>
        {otherSessionCount > 0 && (
          <Button
            needsConnection
            variant="secondary"
            label={t('account.otherPhones.signOut')}
            isLoading={endOtherSessions.isPending}
            onPress={() => void confirmSignOut()}
          />
        )}
      </Card>
    </SettingsSection>
  );
}

export function SecurityScreen({ navigation }: ScreenProps<'Security'>) {
  const { t } = useTranslation();
  const { phone } = useMe().user;
  const securityQuery = useSecurity();
  return (
    <StackScreen title={t('account.security.title')}>
      <QueryContent query={securityQuery}>
        {(overview) => (
          <>
            <SettingsSection title={t('account.security.signIn')}>
              <ListRow
                icon="smartphone"
                title={t('account.phone.title')}
                subtitle={formatPhone(phone)}
                onPress={() => navigation.navigate('ChangePhone')}
              />
              <ListRow
                icon="lock"
                title={t('account.password.title')}
                onPress={() => navigation.navigate('ChangePassword')}
              />
            </SettingsSection>
            <EmailSection {...overview} />
            <OtherPhonesSection {...overview} />
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
