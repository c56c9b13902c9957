import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Linking } from 'react-native';
import { App } from '@/App';
import { createCrashlyticsReporter } from '@/device/crashlyticsReporter';
import { deleteCachedFile } from '@/device/deleteCachedFile';
import { NativeDateTimePicker } from '@/device/NativeDateTimePicker';
import { NativeMap } from '@/device/NativeMap';
import { createNativePushService } from '@/device/nativePushService';
import { secureTokenStore } from '@/device/secureTokenStore';
import type { DeviceServices } from '@/device/types';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const services: DeviceServices = {
  tokenStore: secureTokenStore,
  crashReporter: createCrashlyticsReporter(),
  pushService: createNativePushService(),
  openSystemSettings: () => Linking.openSettings(),
  deleteLocalFile: deleteCachedFile,
  ClinicMap: NativeMap,
  DateTimePicker: NativeDateTimePicker,
  SheetTextInput: BottomSheetTextInput,
};

registerRootComponent(() => createElement(App, { apiUrl, services }));
