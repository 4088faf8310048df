import { createFakeFileServices } from './fake-file-services';
import { createFakeNotificationServices } from './fake-notifications';

export function createFakeServices() {
  const secureValues = new Map();
  return {
    ...createFakeFileServices(),
    ...createFakeNotificationServices(),
    secureStore: {
      getItem: async (key) => secureValues.get(key) ?? null,
      setItem: async (key, value) => void secureValues.set(key, value),
      removeItem: async (key) => void secureValues.delete(key),
    },
    datePicker: { presentation: 'dialog', pickDate: jest.fn().mockResolvedValue(null) },
    showConfirmation: jest.fn().mockResolvedValue(true),
  };
}
