import { createContext, type ComponentType } from 'react';
import { useRequiredContext } from '../utils/required-context';
import type { FileServices } from './file-services';
import type { NotificationService, Unsubscribe } from './notification-service';

export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Without it, the dialog has a single button. */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DatePickerOptions {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
}

export interface InlineDatePickerProps extends DatePickerOptions {
  label: string;
  onChange: (value: Date) => void;
}

/** Android presents its own dialogs. iOS provides a view, which the app shows in a sheet. */
export type DatePicker =
  | { presentation: 'dialog'; pickDate: (options: DatePickerOptions) => Promise<Date | null> }
  | { presentation: 'inline'; InlinePicker: ComponentType<InlineDatePickerProps> };

/** The platform features that the app uses. Each entry point passes in its own implementation. */
export interface DeviceServices extends FileServices {
  secureStore: SecureStore;
  datePicker: DatePicker;
  showConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  notifications: NotificationService;
  /** Reports each link that opens the app, including one that launched it. */
  addLinkListener: (listener: (url: string) => void) => Unsubscribe;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  return useRequiredContext(DeviceServicesContext, 'DeviceServicesContext');
}
