import type { DeviceServices } from './device-services';
import { showNativeConfirmation } from './native-confirmation';
import { createNativeDatePicker } from './native-date-picker';
import { nativeSecureStore } from './native-secure-store';

export function createNativeServices(): DeviceServices {
  return {
    secureStore: nativeSecureStore,
    datePicker: createNativeDatePicker(),
    showConfirmation: showNativeConfirmation,
  };
}
