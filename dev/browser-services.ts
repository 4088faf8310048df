import type { DeviceServices } from '../src/device/device-services';
import { showBrowserConfirmation } from './browser-confirmation';
import { BrowserDatePicker } from './BrowserDatePicker';

const SECURE_KEY_PREFIX = 'secure/';

export const browserServices: DeviceServices = {
  secureStore: {
    getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
  },
  datePicker: { presentation: 'inline', InlinePicker: BrowserDatePicker },
  showConfirmation: showBrowserConfirmation,
};
