import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';
import english from './locales/native/en.json';
import packageJson from './package.json';

const BRAND_COLOR = '#121358';

/** Each profile has its own identifier, so all three can be installed on one phone. */
const BUILD_PROFILES = {
  development: { name: 'Inlay Dev', idSuffix: '.dev' },
  preview: { name: 'Inlay Preview', idSuffix: '.preview' },
  production: { name: 'Inlay', idSuffix: '' },
};

const settingsSchema = z
  .object({
    BUILD_PROFILE: z.enum(['development', 'preview', 'production']).default('development'),
    BUILD_NUMBER: z.coerce.number().int().positive().default(1),
    APP_ID: z.string().min(1).default('jp.inlay.app'),
    EXPO_PUBLIC_API_URL: z.url({ protocol: /^https?$/ }).optional(),
    GOOGLE_SERVICES_JSON: z.string().optional(),
    GOOGLE_SERVICES_PLIST: z.string().optional(),
    GOOGLE_MAPS_API_KEY: z.string().optional(),
  })
  .refine(
    (values) =>
      values.BUILD_PROFILE === 'development' || values.EXPO_PUBLIC_API_URL?.startsWith('https://'),
    'EXPO_PUBLIC_API_URL must be an https:// URL unless BUILD_PROFILE is development',
  )
  .refine(
    (values) => !values.GOOGLE_SERVICES_JSON || values.GOOGLE_MAPS_API_KEY,
    'GOOGLE_MAPS_API_KEY must be set with GOOGLE_SERVICES_JSON: the Android map crashes without it',
  );

const { data: settings, error } = settingsSchema.safeParse(process.env);
if (error) throw new Error(`Invalid build settings:\n${z.prettifyError(error)}`);

const profile = BUILD_PROFILES[settings.BUILD_PROFILE];
const isDevelopment = settings.BUILD_PROFILE === 'development';
const appId = settings.APP_ID + profile.idSuffix;

const config: ExpoConfig = {
  name: profile.name,
  slug: 'inlay',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  locales: { ja: './locales/native/ja.json', en: './locales/native/en.json' },
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(settings.BUILD_NUMBER),
    googleServicesFile: settings.GOOGLE_SERVICES_PLIST,
    userInterfaceStyle: 'light',
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopment,
      },
    },
  },
  android: {
    package: appId,
    versionCode: settings.BUILD_NUMBER,
    googleServicesFile: settings.GOOGLE_SERVICES_JSON,
    allowBackup: false,
    // Only React Native's debug overlays draw over other apps.
    blockedPermissions: isDevelopment ? [] : ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_COLOR },
  },
  plugins: [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    [
      'expo-build-properties',
      // Firebase's Swift package requires dynamic frameworks; react-native-maps fails to link as one.
      { ios: { useFrameworks: 'dynamic', forceStaticLinking: ['react-native-maps'] } },
    ],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-image-picker',
      {
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never requested, but expo-location links Core Motion, so App Store Connect requires the text.
        motionUsagePermission: english.ios.NSMotionUsageDescription,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_COLOR,
        mode: isDevelopment ? 'development' : 'production',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: settings.GOOGLE_MAPS_API_KEY }],
  ],
};

export default config;
