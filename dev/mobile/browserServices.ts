import { TextInput } from 'react-native';
import type { DeviceServices } from '@/device/types';
import { localPushService } from './localPushService';
import { PlottedMap } from './PlottedMap';
import { TypedDateTimePicker } from './TypedDateTimePicker';

const TOKEN_KEY = 'inlay.dev.token';

/** Stand-ins for the services that work only on a phone. */
export const browserServices: DeviceServices = {
  tokenStore: {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  crashReporter: { recordError: (error) => console.warn('Crash report:', error) },
  pushService: localPushService,
  openSystemSettings: async () => console.info("On a phone this opens the app's system settings."),
  deleteLocalFile: (uri) => URL.revokeObjectURL(uri),
  ClinicMap: PlottedMap,
  DateTimePicker: TypedDateTimePicker,
  SheetTextInput: TextInput,
};
