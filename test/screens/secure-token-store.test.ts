import { secureTokenStore } from '@/device/secureTokenStore';

const mockEntries = new Map();

// The library's own key and value validation runs. Only its native module is replaced.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getValueWithKeyAsync: async (key) => mockEntries.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => mockEntries.set(key, { value, options }),
  deleteValueWithKeyAsync: async (key) => mockEntries.delete(key),
}));

beforeEach(() => secureTokenStore.setToken('token-1'));

test('returns the stored token', async () => {
  expect(await secureTokenStore.getToken()).toBe('token-1');
});

test('returns null after the token is deleted', async () => {
  await secureTokenStore.deleteToken();
  expect(await secureTokenStore.getToken()).toBeNull();
});

test('binds the token to this device', () => {
  expect([...mockEntries.values()]).toMatchObject([
    { options: { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' } },
  ]);
});
