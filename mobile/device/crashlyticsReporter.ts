import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '@/device/types';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, reason: unknown): void;
  }): void;
};

/** A rejection value that is not an `Error` may hold user data, so only its type is reported. */
function toReportedError(reason: unknown): Error {
  return reason instanceof Error
    ? reason
    : new Error(`Unhandled promise rejection with a value of type ${typeof reason}`);
}

export function createCrashlyticsReporter(): CrashReporter {
  // Creating the instance installs the handler for uncaught exceptions.
  const crashlytics = getCrashlytics();

  // The library tracks rejections of the `promise` polyfill, which Hermes does not use. Debug builds
  // collect nothing, and keep the tracker that React Native installs for its error overlay.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, reason) => recordError(crashlytics, toReportedError(reason)),
    });
  }

  return { recordError: (error) => recordError(crashlytics, error) };
}
