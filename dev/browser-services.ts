import type { DeviceServices } from '../src/device/device-services';
import { nativeFilePickers } from '../src/device/native-file-pickers';
import { showBrowserConfirmation } from './browser-confirmation';
import { browserFileStore } from './browser-file-store';
import { addBrowserLinkListener } from './browser-links';
import { browserNotifications } from './browser-notifications';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserPdfView } from './BrowserPdfView';

const SECURE_KEY_PREFIX = 'secure/';

export const browserServices: DeviceServices = {
  secureStore: {
    getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
  },
  fileStore: browserFileStore,
  // Expo's pickers and image manipulator work in a browser as they are.
  filePickers: nativeFilePickers,
  shareFile: async (uri, name) =>
    Object.assign(document.createElement('a'), { href: uri, download: name }).click(),
  PdfView: BrowserPdfView,
  datePicker: { presentation: 'inline', InlinePicker: BrowserDatePicker },
  showConfirmation: showBrowserConfirmation,
  notifications: browserNotifications,
  addLinkListener: addBrowserLinkListener,
};
