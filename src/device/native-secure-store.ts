import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import { logFailure } from '../utils/app-error';
import type { SecureStore } from './device-services';

// A rotated refresh token must be writable when the response arrives after the screen has locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
// The iOS keychain survives an uninstall and AsyncStorage doesn't, so a marker in AsyncStorage
// identifies the values that this installation wrote.
const MARKER_KEY_PREFIX = 'secure-store-markers/';

async function getItem(key: string): Promise<string | null> {
  const hasMarker = (await AsyncStorage.getItem(MARKER_KEY_PREFIX + key)) !== null;
  try {
    if (hasMarker) {
      return await getItemAsync(key, OPTIONS);
    }
    await deleteItemAsync(key, OPTIONS);
  } catch (error) {
    // A value that Android's keystore can't decrypt fails on every launch. Signing in replaces it.
    logFailure(error);
  }
  return null;
}

async function setItem(key: string, value: string): Promise<void> {
  await setItemAsync(key, value, OPTIONS);
  await AsyncStorage.setItem(MARKER_KEY_PREFIX + key, 'true');
}

export const nativeSecureStore: SecureStore = {
  getItem,
  setItem,
  removeItem: (key) => deleteItemAsync(key, OPTIONS),
};
