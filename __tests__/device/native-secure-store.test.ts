import { setItemAsync } from 'expo-secure-store';
import { nativeSecureStore } from '../../src/device/native-secure-store';

jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
}));

it('stores values so that a backup cannot move them to another phone', async () => {
  await nativeSecureStore.setItem('session', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'value', {
    keychainAccessible: 'this-device-only',
  });
});
