import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';

const BRAND_COLOR = '#121358';
const APP_ID = process.env.APP_ID ?? 'jp.inlay.app';

const config: ExpoConfig = {
  name: 'Inlay',
  slug: 'inlay',
  scheme: 'inlay',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { ja: './locales/native/ja.json', en: './locales/native/en.json' },
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_COLOR },
  },
  plugins: [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    [
      'expo-location',
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
  ],
};

export default config;
