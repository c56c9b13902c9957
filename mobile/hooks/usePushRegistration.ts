import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { registerDevice } from '@/services/notifications.service';

export const PUSH_QUERY_ROOT = 'push';

/** The device's push token: null if permission is denied, and undefined until that is known. */
export function usePushToken(): string | null | undefined {
  const { pushService } = useDeviceServices();
  const { i18n } = useTranslation();
  return useQuery({
    // Registering names Android's notification channels in the current language.
    queryKey: [PUSH_QUERY_ROOT, 'token', i18n.language],
    queryFn: () => pushService.register(),
    networkMode: 'always',
    // The permission and the token can both change while the app is in the background.
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: true,
  }).data;
}

/** Sends the token to the server. The call is idempotent, and as a query it repeats after a failure. */
export function usePushRegistration(): void {
  const token = usePushToken();
  useQuery({
    queryKey: [PUSH_QUERY_ROOT, 'registration', token],
    queryFn: token ? () => registerDevice(token) : skipToken,
    staleTime: Infinity,
  });
}
