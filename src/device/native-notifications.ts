import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import { createSerialQueue } from '../utils/serial-queue';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
  Unsubscribe,
} from './notification-service';

// The server sends its push messages to the `updates` channel.
const ANDROID_CHANNEL_IDS = ['updates', 'reminders'] as const;
// iOS rounds a trigger down to the second, and refuses one that isn't in the future.
const MIN_TRIGGER_DELAY_MS = 1000;

// Android shows its permission dialog only for an app that has a channel.
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  for (const channelId of ANDROID_CHANNEL_IDS) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: t(`notifications.channels.${channelId}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

// Android reports the status `denied` even before the app has asked.
function parsePermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  await createAndroidChannels();
  return parsePermission(await Notifications.requestPermissionsAsync());
}

async function getPushToken(): Promise<string | null> {
  const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;
  if (!projectId) {
    return null;
  }
  await createAndroidChannels();
  return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
}

async function replaceSchedule(notifications: LocalNotification[]): Promise<void> {
  await createAndroidChannels();
  const listedIds = new Set(notifications.map(({ id }) => id));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!listedIds.has(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  // Scheduling an identifier again replaces its notification.
  for (const { id, title, body, url, triggerAt } of notifications) {
    if (triggerAt.getTime() > Date.now() + MIN_TRIGGER_DELAY_MS) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { url }, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: triggerAt,
          channelId: 'reminders',
        },
      });
    }
  }
}

async function clearNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function addReceivedListener(listener: () => void): Unsubscribe {
  const subscription = Notifications.addNotificationReceivedListener(listener);
  return () => subscription.remove();
}

function addTapListener(listener: (data: unknown) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createNativeNotifications(): NotificationService {
  // Without a handler, a notification that arrives in the foreground isn't shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const runSerially = createSerialQueue();
  return {
    getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),
    requestPermission,
    openSystemSettings: () => Linking.openSettings(),
    getPushToken,
    replaceSchedule: (notifications) => runSerially(() => replaceSchedule(notifications)),
    clearNotifications: () => runSerially(clearNotifications),
    addReceivedListener,
    addTapListener,
  };
}
