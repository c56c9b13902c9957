import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { createCrashlyticsReporter } from '@/device/crashlyticsReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const crashlytics = { isCrashlyticsCollectionEnabled: true };
const enablePromiseRejectionTracker = jest.fn();

function emitUnhandledRejection(reason) {
  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, reason);
}

beforeEach(() => {
  jest.clearAllMocks();
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  getCrashlytics.mockReturnValue(crashlytics);
});

test('records a handled error', () => {
  const error = new Error('GET /postings failed with code=timeout');
  createCrashlyticsReporter().recordError(error);
  expect(recordError.mock.calls).toEqual([[crashlytics, error]]);
});

test('records an unhandled rejection', () => {
  const error = new TypeError('undefined is not a function');
  createCrashlyticsReporter();
  emitUnhandledRejection(error);
  expect(recordError.mock.calls).toEqual([[crashlytics, error]]);
});

test('records only the type of a rejection value that is not an Error', () => {
  createCrashlyticsReporter();
  emitUnhandledRejection('+819012345678');
  expect(recordError.mock.lastCall[1].message).toBe(
    'Unhandled promise rejection with a value of type string',
  );
});

test("keeps React Native's rejection tracker while collection is disabled", () => {
  getCrashlytics.mockReturnValue({ isCrashlyticsCollectionEnabled: false });
  createCrashlyticsReporter();
  expect(enablePromiseRejectionTracker).not.toHaveBeenCalled();
});
