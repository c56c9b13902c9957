import { t } from 'i18next';
import { Linking } from 'react-native';
import { showToast } from '@/store/toast';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ message: t('account.linkFailed', { url }), isError: true }),
  );
}
