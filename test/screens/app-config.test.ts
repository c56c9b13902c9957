import english from '@/locales/native/en.json';
import japanese from '@/locales/native/ja.json';

const HTTPS_URL = 'https://api.inlay.example';

function loadConfig(environment) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', environment);
  return jest.requireActual('@/app.config').default;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['development', 'Inlay Dev', 'jp.inlay.app.dev'],
  ['preview', 'Inlay Preview', 'jp.inlay.app.preview'],
  ['production', 'Inlay', 'jp.inlay.app'],
])('the %s profile builds %s as %s', (profile, name, appId) => {
  expect(loadConfig({ BUILD_PROFILE: profile, EXPO_PUBLIC_API_URL: HTTPS_URL })).toMatchObject({
    name,
    ios: { bundleIdentifier: appId },
    android: { package: appId },
  });
});

test.each([
  [{ BUILD_PROFILE: 'staging' }, 'BUILD_PROFILE'],
  [{ BUILD_PROFILE: 'production' }, 'EXPO_PUBLIC_API_URL'],
  [{ BUILD_PROFILE: 'preview', EXPO_PUBLIC_API_URL: 'http://127.0.0.1' }, 'EXPO_PUBLIC_API_URL'],
  [{ GOOGLE_SERVICES_JSON: './google-services.json' }, 'GOOGLE_MAPS_API_KEY'],
])('%j is refused with a message that names %s', (environment, settingName) => {
  expect(() => loadConfig(environment)).toThrow(settingName);
});

test('every permission text exists in both languages', () => {
  expect(Object.keys(japanese.ios)).toEqual(Object.keys(english.ios));
});
