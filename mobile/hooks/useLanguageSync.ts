import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { getLanguage } from '@/locales/i18n';
import { saveLanguage } from '@/services/account.service';
import { useIsOnline } from '@/store/connection';

/**
 * Tells the server the app's language, which pushes and notices use. It is sent at start, after a
 * change and after a reconnection, so a choice made offline arrives too.
 */
export function useLanguageSync(): void {
  const { i18n } = useTranslation();
  const isOnline = useIsOnline();
  const {
    mutate,
    variables: sentLanguage,
    isError,
  } = useMutation({
    mutationFn: saveLanguage,
    // Requests in one scope run in order, so the latest choice is stored last.
    scope: { id: 'language' },
    meta: { isErrorHandled: true },
  });
  const sendLanguage = useEffectEvent(() => {
    if (isError || sentLanguage !== getLanguage()) mutate(getLanguage());
  });

  useEffect(() => {
    if (isOnline) sendLanguage();
  }, [i18n.language, isOnline]);
}
