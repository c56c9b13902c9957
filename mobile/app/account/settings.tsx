import { LANGUAGES } from '@inlay/core/rules/enums';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { ServiceLinksFailureNotice } from '@/components/account/ServiceLinksFailureNotice';
import { SettingsSection } from '@/components/account/SettingsSection';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { NotificationSettings } from '@/components/notifications/NotificationSettings';
import { ScrollContent } from '@/components/ScrollContent';
import { Segments } from '@/components/Segments';
import { StackScreen } from '@/components/StackScreen';
import { useServiceLinks } from '@/hooks/useAccount';
import { useSignOut } from '@/hooks/useSignIn';
import { getLanguage, setLanguage } from '@/locales/i18n';
import { requestConfirmation } from '@/store/confirmation';
import { useIsOnline } from '@/store/connection';
import { openLink } from '@/utils/openLink';

/** Each language is named in itself, so that someone who cannot read the current one finds theirs. */
const LANGUAGE_NAMES = { ja: '日本語', en: 'English' };
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

const LINK_ROWS = [
  { name: 'support', icon: 'life-buoy', tone: 'success' },
  { name: 'terms', icon: 'file-text', tone: 'warning' },
  { name: 'privacy', icon: 'eye', tone: 'info' },
] as const;

function AboutSection() {
  const { t } = useTranslation();
  const linksQuery = useServiceLinks();
  return (
    <SettingsSection title={t('account.about')}>
      <ServiceLinksFailureNotice query={linksQuery} />
      {LINK_ROWS.map(({ name, ...appearance }) => {
        const url = linksQuery.data?.[name];
        if (!url) return null;
        return (
          <ListRow
            key={name}
            {...appearance}
            title={t(`account.links.${name}`)}
            onPress={() => openLink(url)}
          />
        );
      })}
      <ListRow
        icon="info"
        tone="neutral"
        title={t('account.version')}
        subtitle={Constants.expoConfig?.version}
      />
    </SettingsSection>
  );
}

function SignOutButton() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const signOut = useSignOut();

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      icon: 'log-out',
      title: t('account.signOut.title'),
      message: t(isOnline ? 'account.signOut.message' : 'account.signOut.offlineMessage'),
      confirmLabel: t('common.signOut'),
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <Button
      variant="secondary"
      icon="log-out"
      label={t('common.signOut')}
      onPress={() => void confirmSignOut()}
    />
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('common.settings')}>
      <ScrollContent>
        <Card title={t('account.language')}>
          <Segments
            options={LANGUAGE_OPTIONS}
            value={getLanguage()}
            onChange={(language) => void setLanguage(language)}
          />
        </Card>
        <NotificationSettings />
        <SettingsSection title={t('account.title')}>
          <ListRow
            icon="shield"
            title={t('account.security.title')}
            subtitle={t('account.security.summary')}
            onPress={() => navigation.navigate('Security')}
          />
          <ListRow
            icon="user-x"
            tone="error"
            title={t('account.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </SettingsSection>
        <AboutSection />
        <SignOutButton />
      </ScrollContent>
    </StackScreen>
  );
}
