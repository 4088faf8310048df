import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { nativeSecureStore } from '../../src/device/native-secure-store';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key) => values.delete(key),
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  };
});

beforeEach(() => nativeSecureStore.setItem('session', 'value'));

it('stores values so that a backup cannot move them to another phone', () => {
  expect(setItemAsync).toHaveBeenCalledWith('session', 'value', {
    keychainAccessible: 'this-device-only',
  });
});

it('returns a value that this installation stored', async () => {
  expect(await nativeSecureStore.getItem('session')).toBe('value');
});

it('deletes a value that survived an uninstall', async () => {
  await AsyncStorage.clear();

  expect(await nativeSecureStore.getItem('session')).toBeNull();
  expect(await getItemAsync('session')).toBeNull();
});

it('returns null for a value that cannot be decrypted', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));

  expect(await nativeSecureStore.getItem('session')).toBeNull();
});
