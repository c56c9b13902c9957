import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RootNavigator } from '@/app/navigation/root-navigator';
import { ConfirmDialogHost } from '@/components/shell/ConfirmDialogHost';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { SessionQueryProvider } from '@/components/shell/SessionQueryProvider';
import { ToastHost } from '@/components/shell/ToastHost';
import { colors } from '@/constants/theme';
import { DeviceServicesContext } from '@/device/DeviceServicesContext';
import type { DeviceServices } from '@/device/types';
import { useAppStartup } from '@/hooks/useAppStartup';

interface AppProps {
  apiUrl: string;
  services: DeviceServices;
}

export function App({ apiUrl, services }: AppProps) {
  const isReady = useAppStartup(apiUrl, services);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceServicesContext value={services}>
            <StatusBar style="dark" />
            <ErrorBoundary crashReporter={services.crashReporter}>
              <SessionQueryProvider>
                <RootNavigator />
              </SessionQueryProvider>
              <ToastHost />
              <ConfirmDialogHost />
            </ErrorBoundary>
          </DeviceServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
