import { shareAsync } from 'expo-sharing';
import type { DeviceServices } from './device-services';
import { showNativeConfirmation } from './native-confirmation';
import { createNativeDatePicker } from './native-date-picker';
import { nativeFilePickers } from './native-file-pickers';
import { nativeFileStore } from './native-file-store';
import { addNativeLinkListener } from './native-links';
import { createNativeNotifications } from './native-notifications';
import { nativeSecureStore } from './native-secure-store';
import { NativePdfView } from './NativePdfView';

export function createNativeServices(): DeviceServices {
  return {
    secureStore: nativeSecureStore,
    fileStore: nativeFileStore,
    filePickers: nativeFilePickers,
    shareFile: (uri, name) => shareAsync(uri, { dialogTitle: name }),
    PdfView: NativePdfView,
    datePicker: createNativeDatePicker(),
    showConfirmation: showNativeConfirmation,
    notifications: createNativeNotifications(),
    addLinkListener: addNativeLinkListener,
  };
}
