import AsyncStorage from '@react-native-async-storage/async-storage';
import { storageKeys } from '@/constants/storage';
import type { TokenStore } from '@/device/types';
import type { Session } from '@/store/session';

// On iOS the keychain outlives an uninstall and AsyncStorage does not. Requiring the user id from
// AsyncStorage keeps a reinstalled app from resuming the previous session.

export async function loadSession(tokenStore: TokenStore): Promise<Session | null> {
  const [token, userId] = await Promise.all([
    tokenStore.getToken(),
    AsyncStorage.getItem(storageKeys.userId),
  ]);
  return token && userId ? { token, userId } : null;
}

export async function saveSession(tokenStore: TokenStore, session: Session): Promise<void> {
  await Promise.all([
    tokenStore.setToken(session.token),
    AsyncStorage.setItem(storageKeys.userId, session.userId),
  ]);
}

export async function deleteSessionData(tokenStore: TokenStore): Promise<void> {
  await Promise.all([
    tokenStore.deleteToken(),
    AsyncStorage.multiRemove([storageKeys.userId, storageKeys.offlineCopy]),
  ]);
}
