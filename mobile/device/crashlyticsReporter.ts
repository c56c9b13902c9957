import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '@/device/types';

export function createCrashlyticsReporter(): CrashReporter {
  // Creating the instance installs the handlers for unhandled errors and promise rejections.
  const crashlytics = getCrashlytics();
  return { recordError: (error) => recordError(crashlytics, error) };
}
