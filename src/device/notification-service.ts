/** `undetermined` means that the system still lets the app ask. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export type Unsubscribe = () => void;

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The `worklane://` link that a tap opens. */
  url: string;
  triggerAt: Date;
}

export interface NotificationService {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  openSystemSettings: () => Promise<void>;
  /** Returns null if this build can't receive push messages. */
  getPushToken: () => Promise<string | null>;
  /** Cancels the notifications that aren't listed, and schedules the listed future ones. */
  replaceSchedule: (notifications: LocalNotification[]) => Promise<void>;
  /** Removes every scheduled and every displayed notification. */
  clearNotifications: () => Promise<void>;
  /** Reports a notification that arrives while the app is in the foreground. */
  addReceivedListener: (listener: () => void) => Unsubscribe;
  /** Reports the data of each tapped notification, including one that launched the app. */
  addTapListener: (listener: (data: unknown) => void) => Unsubscribe;
}
