import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { revokeToken } from '@/services/signIn.service';

// A session that the server was not told to end keeps sending its pushes to this phone. Its token's
// hash is stored until the server has been told: it can end the session, and can do nothing else.

const KEY_PREFIX = 'inlay.pendingSignOut.';

export async function savePendingSignOut(token: string): Promise<void> {
  const tokenHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
  await AsyncStorage.setItem(KEY_PREFIX + tokenHash, 'true');
}

export async function sendPendingSignOuts(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  for (const key of keys) {
    await revokeToken(key.slice(KEY_PREFIX.length));
    await AsyncStorage.removeItem(key);
  }
}
