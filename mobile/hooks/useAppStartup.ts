import { BIZUDPGothic_400Regular } from '@expo-google-fonts/biz-udpgothic/400Regular';
import { BIZUDPGothic_700Bold } from '@expo-google-fonts/biz-udpgothic/700Bold';
import Feather from '@expo/vector-icons/Feather';
import * as Font from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { fonts } from '@/constants/theme';
import type { DeviceServices } from '@/device/types';
import { initializeLanguage } from '@/locales/i18n';
import { answerConfirmation } from '@/store/confirmation';
import { startSession, useSessionStore } from '@/store/session';
import { dismissToast } from '@/store/toast';
import { configureApiClient } from '@/utils/apiClient';
import { startConnectionMonitor } from '@/utils/connectionMonitor';
import { startForegroundMonitor } from '@/utils/foregroundMonitor';
import { deleteSessionData, loadSession, saveSession } from '@/utils/sessionStorage';

void SplashScreen.preventAutoHideAsync();

function subscribeToSession({ tokenStore, crashReporter }: DeviceServices): () => void {
  return useSessionStore.subscribe(({ session }) => {
    dismissToast();
    answerConfirmation(false);
    const update = session ? saveSession(tokenStore, session) : deleteSessionData(tokenStore);
    update.catch((error: Error) => crashReporter.recordError(error));
  });
}

/** A step that fails is reported, and the app starts without its result. */
async function loadStoredState({ tokenStore, crashReporter }: DeviceServices): Promise<void> {
  const steps = [
    Font.loadAsync({
      [fonts.regular]: BIZUDPGothic_400Regular,
      [fonts.bold]: BIZUDPGothic_700Bold,
      ...Feather.font,
    }),
    initializeLanguage(),
    loadSession(tokenStore).then((session) => session && startSession(session)),
  ];
  await Promise.all(
    steps.map((step) => step.catch((error: Error) => crashReporter.recordError(error))),
  );
}

/** Returns true once fonts, language and session are loaded. The splash screen shows until then. */
export function useAppStartup(apiUrl: string, services: DeviceServices): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    configureApiClient({ apiUrl, crashReporter: services.crashReporter });
    const stopFunctions = [
      startConnectionMonitor(),
      startForegroundMonitor(),
      subscribeToSession(services),
    ];
    void loadStoredState(services).then(() => setIsReady(true));
    return () => stopFunctions.forEach((stop) => stop());
  }, [apiUrl, services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
